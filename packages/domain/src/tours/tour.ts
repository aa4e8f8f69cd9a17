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
import type { Activity, Tour, TrackTerrain } from "./types";

const MAX_NAME_LENGTH = 120;
/** Tracks are stored to about a metre, so a shorter one is a single point. */
const MIN_TRACK_M = 2;

/** Going by the word that a GPX file has for its activity, such as "Snowshoe" or "resort_skiing". */
export function activityOf(word: string | null): Activity {
  if (/snow.?shoe/i.test(word ?? "")) return "snowshoe";
  return /freeride|resort|alpine.?ski|downhill/i.test(word ?? "")
    ? "freeride"
    : "skiTour";
}

function heightsOf({
  ascentM,
  descentM,
  maxEleM,
}: TrackMeasures): Tour["heights"] {
  if (ascentM === null || descentM === null || maxEleM === null) return null;
  return {
    ascentM: Math.round(ascentM),
    descentM: Math.round(descentM),
    maxEleM: Math.round(maxEleM),
  };
}

export type TourOrigin = Pick<Tour, "name" | "activity" | "source">;

/** The figures come from every point. Only then is the track thinned for storing. */
export function newTour(
  segments: TrackPoint[][],
  origin: TourOrigin & Pick<Tour, "createdAt">,
): { tour: Tour; track: TrackPoint[][] } {
  const track = thinTrack(segments.map(withoutFalseElevations));
  if (trackLengthM(track) < MIN_TRACK_M) throw new GpxRefusal("tooFewPoints");
  const measures = measureTrack({ segments });
  const tour: Tour = {
    ...origin,
    id: trackId(track),
    name: origin.name.trim().slice(0, MAX_NAME_LENGTH).replace(/\s+/g, " "),
    distanceM: Math.round(measures.distanceM),
    heights: heightsOf(measures),
    slopeShares: null,
    crossing: null,
    outline: packTrack(trackOutline(track)),
    checklist: EMPTY_CHECKLIST,
  };
  return { tour, track };
}

/** The institute's elevations count only for a track that has none. */
export function withTerrain(tour: Tour, terrain: TrackTerrain): Tour {
  return {
    ...tour,
    slopeShares: terrain.slopeShares,
    heights: tour.heights ?? heightsOf(measureTrack(terrain)),
  };
}

/** The highest point, or the first if none has an elevation. */
export function highestPoint(points: TrackPoint[]): TrackPoint | undefined {
  let highest = points[0];
  for (const point of points)
    if ((point.eleM ?? -Infinity) > (highest?.eleM ?? -Infinity))
      highest = point;
  return highest;
}
