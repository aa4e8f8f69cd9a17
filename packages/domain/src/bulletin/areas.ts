import {
  innerPoint,
  mergeShapes,
  type InnerPoint,
  type MultiPolygon,
} from "../geo";
import { memoizeByIdentity } from "../memoize";
import { headlineRating } from "./levels";
import type { Region } from "./regions";
import { SUBDIVISIONS, type Forecast, type Rating } from "./types";

/** About one point on the overview map. */
const LABEL_PRECISION_M = 1000;

export type ForecastGroup = {
  regionIds: string[];
  /** The first region's. Its ratings and problems hold for all; its weather does not. */
  forecast: Forecast;
};

export type ForecastArea = ForecastGroup & {
  /** `mergeRegions` turns these into the area's shape. */
  regions: Region[];
};

/** For sorting only: a level without a subdivision ranks as its middle. */
export function getRatingRank({ level, subdivision }: Rating): number {
  return (
    level * SUBDIVISIONS.length + SUBDIVISIONS.indexOf(subdivision ?? "neutral")
  );
}

function compareGroups(a: ForecastGroup, b: ForecastGroup): number {
  return (
    getRatingRank(headlineRating(b.forecast)) -
      getRatingRank(headlineRating(a.forecast)) ||
    b.regionIds.length - a.regionIds.length
  );
}

/** Equal for equal items in any order. Regions often share one array, which is then read once. */
const getContentKey = memoizeByIdentity((items: object[]) =>
  items
    .map((item) => JSON.stringify(item))
    .sort()
    .join(),
);

/** Groups the regions with equal ratings and problems, texts included. The highest level is first. */
export function groupForecasts(regions: Forecast[]): ForecastGroup[] {
  const groups = new Map<string, ForecastGroup>();
  for (const forecast of regions) {
    const key =
      getContentKey(forecast.ratings) + getContentKey(forecast.problemDetails);
    const group = groups.get(key) ?? { regionIds: [], forecast };
    group.regionIds.push(forecast.id);
    groups.set(key, group);
  }
  return [...groups.values()].sort(compareGroups);
}

/** The regions as one shape. Those without a shape are omitted. */
export const mergeRegions = memoizeByIdentity(
  (regions: Region[]): MultiPolygon =>
    mergeShapes(regions.flatMap(({ polygon }) => polygon ?? [])),
);

/** One point for each contiguous part of `shape`, the largest clearance first. */
export const getLabelPoints = memoizeByIdentity(
  (shape: MultiPolygon): InnerPoint[] =>
    shape.coordinates
      .map((rings) =>
        innerPoint({ ...shape, coordinates: [rings] }, LABEL_PRECISION_M),
      )
      .sort((a, b) => b.clearanceM - a.clearanceM),
);

/** The forecast areas, the highest level first. Computed once for each `regions` array. */
export const getForecastAreas = memoizeByIdentity(
  (regions: Region[]): ForecastArea[] =>
    groupForecasts(regions.flatMap(({ forecast }) => forecast ?? [])).map(
      (group) => ({
        ...group,
        regions: regions.filter(({ id }) => group.regionIds.includes(id)),
      }),
    ),
);

export function findForecastArea(
  regions: Region[],
  regionId: string,
): ForecastArea | undefined {
  return getForecastAreas(regions).find(({ regionIds }) =>
    regionIds.includes(regionId),
  );
}
