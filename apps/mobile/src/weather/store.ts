import {
  Failure,
  innerPoint,
  MINUTE_MS,
  weatherPoint,
  type LatLon,
  type WeatherSnapshot,
} from "@lavina/domain";
import pLimit from "p-limit";
import type { BulletinStore } from "../bulletin";
import {
  createQuery,
  refreshIfOlder,
  type Query,
  type StoreContext,
} from "../lib";
import { requiredContext } from "../providers";
import { WEATHER_ROW } from "./storedSnapshot";

/** Pinned regions are kept besides these. */
const MAX_RECENT_PLACES = 50;
/** Spares the other pinned regions a request each time that one more is pinned. */
const JUST_FETCHED_MS = MINUTE_MS;
const PARALLEL_REQUESTS = 4;
const REGION_PREFIX = "region/";

export type WeatherPlace = { regionId: string } | LatLon;
export type KeptWeather = { place: WeatherPlace; snapshot: WeatherSnapshot };

export type WeatherStore = {
  at(place: WeatherPlace): Query<WeatherSnapshot>;
  /** All that can be shown without signal. Never rejects. */
  kept(): Promise<KeptWeather[]>;
  refreshPinned(): Promise<void>;
  clear(): Promise<void>;
};

/** A region is kept under its id, so that its weather outlives a change of its shape. */
function rowIdOf(place: WeatherPlace): string {
  return "regionId" in place
    ? REGION_PREFIX + place.regionId
    : weatherPoint(place).id;
}

function placeOf(rowId: string): WeatherPlace {
  if (rowId.startsWith(REGION_PREFIX))
    return { regionId: rowId.slice(REGION_PREFIX.length) };
  const [lat, lon] = rowId.split(",");
  return { lat: Number(lat), lon: Number(lon) };
}

export function createWeatherStore(
  { institute, storage, logger }: StoreContext,
  { bulletin }: { bulletin: BulletinStore },
): WeatherStore {
  const queries = new Map<string, Query<WeatherSnapshot>>();
  const fewAtATime = pLimit(PARALLEL_REQUESTS);

  const pinnedRowIds = (): string[] =>
    bulletin.pinned.getState().map(({ id }) => rowIdOf({ regionId: id }));

  function pointOf(place: WeatherPlace): LatLon {
    if (!("regionId" in place)) return place;
    const region = bulletin.index.getState().regionById.get(place.regionId);
    if (!region?.polygon)
      throw new Failure("notFound", "Weather: the region has no polygon");
    return innerPoint(region.polygon);
  }

  function createRowQuery(rowId: string): Query<WeatherSnapshot> {
    const row = storage.openRow(WEATHER_ROW, rowId);
    return createQuery({
      row: {
        ...row,
        write: (entry) => row.write(entry).then(() => dropOldest(rowId)),
      },
      logger,
      fetchValue: (_, signal) =>
        institute.getWeather(pointOf(placeOf(rowId)), { signal }),
    });
  }

  function getRowQuery(rowId: string): Query<WeatherSnapshot> {
    const query = queries.get(rowId) ?? createRowQuery(rowId);
    queries.set(rowId, query);
    return query;
  }

  async function restore(rowIds: string[]): Promise<void> {
    await Promise.all(rowIds.map((rowId) => getRowQuery(rowId).restore()));
  }

  // The rows themselves say how old they are, so there is no index that a kill could leave behind.
  async function dropOldest(newRowId: string): Promise<void> {
    if (!(await bulletin.pinned.restore())) return;
    const stored = await storage.listIds("weather");
    const pinned = new Set(pinnedRowIds());
    const recent = stored.filter((rowId) => !pinned.has(rowId));
    if (recent.length <= MAX_RECENT_PLACES) return;
    await restore(recent);
    const fetchedAtMs = (rowId: string): number =>
      getRowQuery(rowId).getState().cached?.fetchedAtMs ?? 0;
    const oldest = recent
      .filter((rowId) => rowId !== newRowId)
      .filter((rowId) => !getRowQuery(rowId).getState().isRefreshing)
      .sort((a, b) => fetchedAtMs(a) - fetchedAtMs(b))
      .slice(0, recent.length - MAX_RECENT_PLACES);
    await Promise.all(oldest.map((rowId) => getRowQuery(rowId).clear()));
  }

  return {
    at: (place) => getRowQuery(rowIdOf(place)),
    async kept() {
      // Storage has told the user if this fails.
      const rowIds = await storage.listIds("weather").catch(() => []);
      await restore(rowIds);
      return rowIds.flatMap((rowId) => {
        const snapshot = getRowQuery(rowId).getState().cached?.value;
        return snapshot ? [{ place: placeOf(rowId), snapshot }] : [];
      });
    },
    async refreshPinned() {
      await fewAtATime.map(pinnedRowIds(), (rowId) =>
        refreshIfOlder(getRowQuery(rowId), JUST_FETCHED_MS),
      );
    },
    async clear() {
      const stored = await storage.listIds("weather");
      const rowIds = new Set([...stored, ...queries.keys()]);
      await Promise.all([...rowIds].map((rowId) => getRowQuery(rowId).clear()));
    },
  };
}

export const [WeatherProvider, useWeatherStore] =
  requiredContext<WeatherStore>("Weather");
