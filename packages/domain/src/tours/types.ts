import type { Aspect } from "../bulletin";
import type { Track, TrackPoint } from "../gpx";
import type { SlopeClass, SteepFace } from "../terrain";
import type { TileSet } from "../tiles";
import type { IsoTime } from "../time";
import type { Checklist } from "./checklist";

export const ACTIVITIES = ["skiTour", "snowshoe", "freeride"] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const TOUR_SOURCES = ["platformCode", "gpx"] as const;

/** The institute samples no longer track: wider steps would miss steep slopes. */
export const MAX_SAMPLED_TRACK_M = 500_000;

/** The ground at the middle of a piece of track, `lengthM` long. Null is unknown, never flat. */
export type TrackSample = TrackPoint & {
  lengthM: number;
  slope: SlopeClass | null;
  aspect: Aspect | null;
};

/** `fromM` and `toM` are distances from the start of the track. Gaps add no distance. */
export type TrackRange = { fromM: number; toM: number };

export type PositionedSample = TrackSample &
  TrackRange & { followsGap: boolean };

/** "steeperBeside": the track is steep, and the ground beside it is in a steeper class. */
export const CRUX_PLACEMENTS = ["on", "steeperBeside", "beside"] as const;

/** A crux's steep ground of one aspect in one region. `regionId` is null outside all regions. */
export type CruxFace = SteepFace & { regionId: string | null };

/** A stretch of track with steep ground on or beside it. */
export type Crux = TrackRange & {
  steepestDeg: number;
  /** Part of its surroundings is unknown, so it may be steeper than `steepestDeg`. */
  isLowerBound: boolean;
  placement: (typeof CRUX_PLACEMENTS)[number];
  faces: CruxFace[];
};

/** Shares of the whole track's length. `unknown` lies outside the elevation model. */
export type SlopeShares = {
  over30: number;
  over35: number;
  over40: number;
  unknown: number;
};

export type TrackTerrain = {
  slopeShares: SlopeShares;
  segments: TrackSample[][];
};

export type SharedTour = Track & { activity: Activity | null };

/** The regions of a track and of its cruxes, going by the borders with that fingerprint. */
export type Crossing = {
  bordersId: string;
  regionIds: string[];
  leavesRegions: boolean;
};

export type TourHeights = {
  ascentM: number;
  descentM: number;
  maxEleM: number;
  /** Part of the track has no elevations, so the true figures may be higher. */
  isPartial: boolean;
};

/** Derived from the track, the institute's samples and the grids. It holds for any bulletin. */
export type TourAnalysis = {
  /** `packCruxes`, with the region ids of the tour's `crossing`. */
  cruxes: string;
  /** The start, if no elevation is known. */
  highestPoint: TrackPoint;
  hasGaps: boolean;
  /** The length of track whose surroundings are not, or not all, in the available grids. */
  unknownNearbyM: number;
  /** The grids that the tour keeps on the phone. */
  gridTiles: TileSet;
  hasAllGrids: boolean;
};

/** All of a tour but its track and samples, which are stored apart. */
export type Tour = {
  id: string;
  name: string;
  activity: Activity;
  source: (typeof TOUR_SOURCES)[number];
  createdAt: IsoTime;
  distanceM: number;
  /** Null while neither the track nor the institute has given elevations. */
  heights: TourHeights | null;
  /** Null until the institute has answered. */
  slopeShares: SlopeShares | null;
  /** Null until the regions' borders are known. */
  crossing: Crossing | null;
  /** Null until it has been derived. */
  analysis: TourAnalysis | null;
  /** A packed track of a few dozen points, for the tour's card. */
  outline: string;
  checklist: Checklist;
};
