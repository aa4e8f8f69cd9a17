import { withoutFalseElevations } from "./elevations";
import { geodesicM } from "./geodesic";
import type { Track, TrackPoint } from "./track";

const ASCENT_THRESHOLD_M = 3;

/** Not rounded. The heights are null when no point has a believable elevation. */
export type TrackMeasures = {
  distanceM: number;
  ascentM: number | null;
  descentM: number | null;
  maxEleM: number | null;
};

export function measureTrack({
  segments,
}: Pick<Track, "segments">): TrackMeasures {
  let distanceM = 0;
  let ascentM = 0;
  let descentM = 0;
  let maxEleM: number | null = null;

  for (const segment of segments) {
    let previous: TrackPoint | null = null;
    let countedEleM: number | null = null;
    for (const point of withoutFalseElevations(segment)) {
      if (previous) distanceM += geodesicM(previous, point);
      previous = point;

      const { eleM } = point;
      if (eleM === null) continue;
      if (maxEleM === null || eleM > maxEleM) maxEleM = eleM;
      // From the last counted elevation: point to point, a slow climb would add up to nothing.
      countedEleM ??= eleM;
      const stepM = eleM - countedEleM;
      if (stepM > ASCENT_THRESHOLD_M) ascentM += stepM;
      else if (stepM < -ASCENT_THRESHOLD_M) descentM -= stepM;
      else continue;
      countedEleM = eleM;
    }
  }
  return maxEleM === null
    ? { distanceM, ascentM: null, descentM: null, maxEleM }
    : { distanceM, ascentM, descentM, maxEleM };
}
