import type { Region } from "../bulletin";
import type { Locator } from "../geo";
import { measureTrack, type TrackPoint } from "../gpx";
import { NO_TILES, sizeOf, type TileSet } from "../tiles";
import { regionsAlong } from "./crossing";
import { findCruxes } from "./cruxes";
import { trackLengthM, trackOutline } from "./line";
import { packCruxes, packTrack } from "./packing";
import { createSampledTrack, type SampledTrack } from "./sampledTrack";
import { getHeights, isTooLongToSample } from "./tour";
import {
  createSampleAnalyzer,
  getGridTiles,
  type GetGrid,
} from "./trackTerrain";
import type { Tour, TourAnalysis, TrackTerrain } from "./types";

/** 20 MB. Only a track of some 400 km, or of many scattered segments, needs more. */
const MAX_GRID_COUNT = 400;

/** The grids to keep for a track. Empty if it is too long to be examined. */
export function planTourGrids(track: TrackPoint[][]): TileSet {
  if (isTooLongToSample({ distanceM: trackLengthM(track) })) return NO_TILES;
  const tiles = getGridTiles(track);
  return sizeOf(tiles) > MAX_GRID_COUNT ? NO_TILES : tiles;
}

export type AnalysisInputs = Pick<TourAnalysis, "gridTiles" | "hasAllGrids"> & {
  track: TrackPoint[][];
  /** Null until the institute has answered. */
  terrain: TrackTerrain | null;
  /** Null if there is no grid at all. */
  getGrid: GetGrid | null;
  /** Null until the regions' borders are known. */
  borders: { id: string; regionAt: Locator<Region> } | null;
};

function findHighestPoint({ track, profile }: SampledTrack): TrackPoint {
  const points: TrackPoint[] = (
    profile.parts.length > 0 ? profile.parts : track
  ).flat();
  const { lat, lon, eleM } = points.reduce((highest, point) =>
    (point.eleM ?? 0) > (highest.eleM ?? 0) ? point : highest,
  );
  return { lat, lon, eleM };
}

/** Derives all that a tour stores about its terrain. Also restores a lost distance or outline. */
export function analyzeTour(
  tour: Tour,
  { track, terrain, getGrid, borders, gridTiles, hasAllGrids }: AnalysisInputs,
): Tour {
  const distanceM =
    tour.distanceM || Math.round(measureTrack({ segments: track }).distanceM);
  const sampledTrack = createSampledTrack(
    track,
    terrain?.segments ?? null,
    distanceM,
  );
  const { samples, profile, gaps } = sampledTrack;
  const regionAt = borders?.regionAt ?? (() => null);

  const nearby = getGrid ? samples.map(createSampleAnalyzer(getGrid)) : [];
  const cruxes = findCruxes(samples, nearby, regionAt);
  const unknownNearbyM = samples
    .filter((_, index) => (nearby[index]?.steepestNearbyDeg ?? null) === null)
    .reduce((sumM, { lengthM }) => sumM + lengthM, 0);

  const trackRegions = new Set(regionsAlong(samples, regionAt));
  const regionIds = Array.from(
    new Set([
      ...Array.from(trackRegions, (region) => region?.id ?? null),
      ...cruxes.flatMap(({ faces }) => faces.map(({ regionId }) => regionId)),
    ]),
  ).filter((id) => id !== null);

  return {
    ...tour,
    distanceM,
    outline: tour.outline || packTrack(trackOutline(track)),
    // Figures measured at import come from every point, so they stay unless elevations were missing.
    heights:
      tour.heights && !profile.needsSamples
        ? tour.heights
        : getHeights(
            measureTrack({ segments: profile.parts }),
            profile.isPartial,
          ),
    slopeShares: terrain?.slopeShares ?? null,
    crossing: borders && {
      bordersId: borders.id,
      regionIds,
      leavesRegions: trackRegions.has(null),
    },
    analysis: {
      cruxes: packCruxes(cruxes, regionIds),
      highestPoint: findHighestPoint(sampledTrack),
      hasGaps: gaps.length > 0,
      unknownNearbyM: Math.round(unknownNearbyM),
      gridTiles,
      hasAllGrids,
    },
  };
}
