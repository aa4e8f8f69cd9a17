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
  createRemote,
  heldSchema,
  refreshIfOlder,
  type Remote,
  type StoreContext,
} from "../lib";
import { requiredContext } from "../providers";
import { StoredSnapshot } from "./storedSnapshot";

/** Pinned regions are kept besides these. */
const MAX_RECENT_PLACES = 50;
/** Spares the other pinned regions a request each time that one more is pinned. */
const JUST_FETCHED_MS = MINUTE_MS;
const PARALLEL_REQUESTS = 4;
const REGION_PREFIX = "region/";

export type WeatherPlace = { regionId: string } | LatLon;
export type KeptWeather = { place: WeatherPlace; snapshot: WeatherSnapshot };

export type WeatherStore = {
  at(place: WeatherPlace): Remote<WeatherSnapshot>;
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
  { institute, storage }: StoreContext,
  { bulletin }: { bulletin: BulletinStore },
): WeatherStore {
  const remotes = new Map<string, Remote<WeatherSnapshot>>();
  const fewAtATime = pLimit(PARALLEL_REQUESTS);

  const pinnedRowIds = (): string[] =>
    bulletin.pinned.getState().map(({ id }) => rowIdOf({ regionId: id }));

  function pointOf(place: WeatherPlace): LatLon {
    if (!("regionId" in place)) return place;
    const region = bulletin.index.getState().regionById.get(place.regionId);
    if (!region?.polygon) throw new Failure("notFound");
    return innerPoint(region.polygon);
  }

  function createRemoteFor(rowId: string): Remote<WeatherSnapshot> {
    const row = storage.row("weather", heldSchema(StoredSnapshot), rowId);
    return createRemote(
      {
        ...row,
        write: (held) => row.write(held).then(() => dropOldest(rowId)),
      },
      (_, signal) => institute.getWeather(pointOf(placeOf(rowId)), { signal }),
    );
  }

  function remoteFor(rowId: string): Remote<WeatherSnapshot> {
    const remote = remotes.get(rowId) ?? createRemoteFor(rowId);
    remotes.set(rowId, remote);
    return remote;
  }

  async function restore(rowIds: string[]): Promise<void> {
    await Promise.all(rowIds.map((rowId) => remoteFor(rowId).restore()));
  }

  // The rows themselves say how old they are, so there is no index that a kill could leave behind.
  async function dropOldest(newRowId: string): Promise<void> {
    if (!(await bulletin.pinned.restore())) return;
    const stored = await storage.ids("weather");
    const pinned = new Set(pinnedRowIds());
    const recent = stored.filter((rowId) => !pinned.has(rowId));
    if (recent.length <= MAX_RECENT_PLACES) return;
    await restore(recent);
    const fetchedAtMs = (rowId: string): number =>
      remoteFor(rowId).getState().held?.fetchedAtMs ?? 0;
    const oldest = recent
      .filter((rowId) => rowId !== newRowId)
      .filter((rowId) => !remoteFor(rowId).getState().isRefreshing)
      .sort((a, b) => fetchedAtMs(a) - fetchedAtMs(b))
      .slice(0, recent.length - MAX_RECENT_PLACES);
    await Promise.all(oldest.map((rowId) => remoteFor(rowId).clear()));
  }

  return {
    at: (place) => remoteFor(rowIdOf(place)),
    async kept() {
      // Storage has told the user if this fails.
      const rowIds = await storage.ids("weather").catch(() => []);
      await restore(rowIds);
      return rowIds.flatMap((rowId) => {
        const snapshot = remoteFor(rowId).getState().held?.value;
        return snapshot ? [{ place: placeOf(rowId), snapshot }] : [];
      });
    },
    async refreshPinned() {
      await fewAtATime.map(pinnedRowIds(), (rowId) =>
        refreshIfOlder(remoteFor(rowId), JUST_FETCHED_MS),
      );
    },
    async clear() {
      const stored = await storage.ids("weather");
      const rowIds = new Set([...stored, ...remotes.keys()]);
      await Promise.all([...rowIds].map((rowId) => remoteFor(rowId).clear()));
    },
  };
}

export const [WeatherProvider, useWeatherStore] =
  requiredContext<WeatherStore>("Weather");
