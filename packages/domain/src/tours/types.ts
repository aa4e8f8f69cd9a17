import type { Aspect } from "../bulletin";
import type { Track, TrackPoint } from "../gpx";
import type { SlopeClass } from "../terrain";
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

/** The regions that a track crosses, going by the borders with that fingerprint. */
export type Crossing = {
  bordersId: string;
  regionIds: string[];
  leavesRegions: boolean;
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
  heights: { ascentM: number; descentM: number; maxEleM: number } | null;
  /** Null until the institute has answered. */
  slopeShares: SlopeShares | null;
  /** Null until the regions' borders are known. */
  crossing: Crossing | null;
  /** A packed track of a few dozen points, for the tour's card. */
  outline: string;
  checklist: Checklist;
};
