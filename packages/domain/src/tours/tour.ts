import {
  GpxRefusal,
  measureTrack,
  withoutFalseElevations,
  type TrackMeasures,
  type TrackPoint,
} from "../gpx";
import { EMPTY_CHECKLIST } from "./checklist";
import { thinTrack, trackLengthM, trackOutline } from "./line";
import { packTrack, trackId } from "./packing";
import {
  MAX_SAMPLED_TRACK_M,
  type Activity,
  type Tour,
  type TourHeights,
} from "./types";

const MAX_NAME_LENGTH = 120;
/** Bounds the number of long steps, each of which takes an iterative geodesic solution. */
const MAX_TRACK_M = 10_000_000;

export const ASCENT_PER_HOUR_M = 400;
export const DISTANCE_PER_HOUR_M = 4000;
const DURATION_STEP_MINUTES = 5;

/** Going by the word that a GPX file has for its activity, such as "Snowshoe" or "resort_skiing". */
export function activityOf(word: string | null): Activity {
  if (/snow.?shoe/i.test(word ?? "")) return "snowshoe";
  return /freeride|resort|alpine.?ski|downhill/i.test(word ?? "")
    ? "freeride"
    : "skiTour";
}

export function getHeights(
  { ascentM, descentM, maxEleM }: TrackMeasures,
  isPartial: boolean,
): TourHeights | null {
  if (ascentM === null || descentM === null || maxEleM === null) return null;
  return {
    ascentM: Math.round(ascentM),
    descentM: Math.round(descentM),
    maxEleM: Math.round(maxEleM),
    isPartial,
  };
}

export type TourOrigin = Pick<Tour, "name" | "activity" | "source">;

/** The figures come from every point. Only then is the track thinned for storing. */
export function newTour(
  segments: TrackPoint[][],
  origin: TourOrigin & Pick<Tour, "createdAt">,
): { tour: Tour; track: TrackPoint[][] } {
  const track = thinTrack(segments.map(withoutFalseElevations));
  if (track.length === 0) throw new GpxRefusal("tooFewPoints");
  if (trackLengthM(track) > MAX_TRACK_M) throw new GpxRefusal("tooLong");
  const measures = measureTrack({ segments });
  const tour: Tour = {
    ...origin,
    id: trackId(track),
    name: origin.name.trim().slice(0, MAX_NAME_LENGTH).replace(/\s+/g, " "),
    distanceM: Math.round(measures.distanceM),
    heights: getHeights(measures, false),
    slopeShares: null,
    crossing: null,
    analysis: null,
    outline: packTrack(trackOutline(track)),
    checklist: EMPTY_CHECKLIST,
  };
  return { tour, track };
}

export function isTooLongToSample({
  distanceM,
}: Pick<Tour, "distanceM">): boolean {
  return distanceM > MAX_SAMPLED_TRACK_M;
}

/** The track has no gap, and all terrain on and beside it is known. */
export function isFullyExamined({ analysis }: Tour): boolean {
  return analysis?.unknownNearbyM === 0 && !analysis.hasGaps;
}

/** The time for the ascent plus the time for the distance, without breaks, rounded up. */
export function estimateDurationMinutes(
  distanceM: number,
  ascentM: number,
): number {
  const minutes =
    (60 * ascentM) / ASCENT_PER_HOUR_M + (60 * distanceM) / DISTANCE_PER_HOUR_M;
  return Math.ceil(minutes / DURATION_STEP_MINUTES) * DURATION_STEP_MINUTES;
}
