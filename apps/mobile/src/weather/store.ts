import {
  canReplaceWeather,
  Failure,
  geodesicM,
  innerPoint,
  keepEarlierSnowfall,
  MINUTE_MS,
  selectBestWeather,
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

/** Prefetched places do not count towards this. */
const MAX_RECENT_PLACES = 50;
/** Without it, pinning one region would refetch all the others. */
const PREFETCH_MAX_AGE_MS = MINUTE_MS;
const PARALLEL_REQUESTS = 4;
const NEARBY_DISTANCE_M = 15_000;
const REGION_PREFIX = "region/";

export type WeatherPlace = { regionId: string } | LatLon;

export type NearbyWeather = {
  place: WeatherPlace;
  snapshot: WeatherSnapshot;
  distanceM: number;
  isSamePlace: boolean;
};

export type WeatherStore = {
  at(place: WeatherPlace): Query<WeatherSnapshot>;
  /** Searches the region of `place` and its surroundings. Never rejects. */
  findBestCached(
    place: WeatherPlace,
    nowMs: number,
  ): Promise<NearbyWeather | null>;
  /** Fetches the pinned regions and the tour's point. */
  prefetch(): Promise<void>;
  /** The active tour's point is prefetched, and exempt from eviction. */
  setTourPoint(point: LatLon | null): void;
  /** Removes every snapshot, and starts to prefetch again. */
  clear(): Promise<void>;
};

/** A region is stored under its id, so that its weather outlives a change of its shape. */
function toRowId(place: WeatherPlace): string {
  return "regionId" in place
    ? REGION_PREFIX + place.regionId
    : weatherPoint(place).id;
}

function parseRowId(rowId: string): WeatherPlace {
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
  const requestLimit = pLimit(PARALLEL_REQUESTS);
  let tourPoint: LatLon | null = null;

  function listPrefetchedRowIds(): string[] {
    const regions = bulletin.pinned
      .getState()
      .map(({ id }) => ({ regionId: id }));
    return [...regions, ...(tourPoint ? [tourPoint] : [])].map(toRowId);
  }

  function findPoint(place: WeatherPlace): LatLon | null {
    if (!("regionId" in place)) return place;
    const region = bulletin.index.getState().regionById.get(place.regionId);
    return region?.polygon ? innerPoint(region.polygon) : null;
  }

  function findRegionId(place: WeatherPlace): string | undefined {
    return "regionId" in place
      ? place.regionId
      : bulletin.index.getState().regionAt(place)?.id;
  }

  function createRowQuery(rowId: string): Query<WeatherSnapshot> {
    const row = storage.openRow(WEATHER_ROW, rowId);
    return createQuery({
      row: {
        ...row,
        write: (entry) => row.write(entry).then(() => evictOldest(rowId)),
      },
      logger,
      async fetchValue(cached, signal) {
        const point = findPoint(parseRowId(rowId));
        if (!point)
          throw new Failure("notFound", "Weather: the region has no polygon");
        const fetched = await institute.getWeather(point, { signal });
        if (!cached) return fetched;
        if (!canReplaceWeather(fetched, cached, Date.now()))
          throw new Failure(
            "badReply",
            "Weather: the response does not cover the present, or starts before the cached snapshot",
          );
        return keepEarlierSnowfall(fetched, cached);
      },
    });
  }

  function getRowQuery(rowId: string): Query<WeatherSnapshot> {
    const query = queries.get(rowId) ?? createRowQuery(rowId);
    queries.set(rowId, query);
    return query;
  }

  async function restoreRows(rowIds: string[]): Promise<void> {
    await Promise.all(rowIds.map((rowId) => getRowQuery(rowId).restore()));
  }

  // Each row holds its own age, so there is no index that a kill could leave stale.
  async function evictOldest(newRowId: string): Promise<void> {
    if (!(await bulletin.pinned.restore())) return;
    const stored = await storage.listIds("weather");
    const prefetched = new Set(listPrefetchedRowIds());
    const recent = stored.filter((rowId) => !prefetched.has(rowId));
    if (recent.length <= MAX_RECENT_PLACES) return;
    await restoreRows(recent);
    const getFetchedMs = (rowId: string): number =>
      getRowQuery(rowId).getState().cached?.fetchedAtMs ?? 0;
    const oldest = recent
      .filter((rowId) => rowId !== newRowId)
      .filter((rowId) => !getRowQuery(rowId).getState().isRefreshing)
      .sort((a, b) => getFetchedMs(a) - getFetchedMs(b))
      .slice(0, recent.length - MAX_RECENT_PLACES);
    await Promise.all(oldest.map((rowId) => getRowQuery(rowId).clear()));
  }

  async function listNearby(origin: WeatherPlace): Promise<NearbyWeather[]> {
    // Storage reports a failure to the user.
    const rowIds = await storage.listIds("weather").catch(() => []);
    await restoreRows(rowIds);
    const point = findPoint(origin);
    const regionId = findRegionId(origin);
    return [...queries].flatMap(([rowId, query]) => {
      const snapshot = query.getState().cached?.value;
      if (!snapshot || !point) return [];
      const place = parseRowId(rowId);
      const distanceM = geodesicM(point, snapshot);
      const isSamePlace = rowId === toRowId(origin);
      const isNearby =
        distanceM <= NEARBY_DISTANCE_M ||
        (regionId !== undefined && findRegionId(place) === regionId);
      return isNearby ? [{ place, snapshot, distanceM, isSamePlace }] : [];
    });
  }

  function prefetchRow(rowId: string): Promise<void> {
    return requestLimit(() =>
      refreshIfOlder(getRowQuery(rowId), PREFETCH_MAX_AGE_MS),
    );
  }

  async function prefetch(): Promise<void> {
    await Promise.all(listPrefetchedRowIds().map(prefetchRow));
  }

  return {
    at: (place) => getRowQuery(toRowId(place)),
    findBestCached: async (place, nowMs) =>
      selectBestWeather(await listNearby(place), nowMs),
    prefetch,
    setTourPoint(point) {
      tourPoint = point;
      if (point) void prefetchRow(toRowId(point));
    },
    async clear() {
      const stored = await storage.listIds("weather");
      const rowIds = new Set([...stored, ...queries.keys()]);
      await Promise.all([...rowIds].map((rowId) => getRowQuery(rowId).clear()));
      void prefetch();
    },
  };
}

export const [WeatherProvider, useWeatherStore] =
  requiredContext<WeatherStore>("Weather");
