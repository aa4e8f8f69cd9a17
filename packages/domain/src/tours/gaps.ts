import { stepLengthM, type LatLon } from "../geo";
import { findJumps, type TrackPoint } from "../gpx";

/** The terrain along a shorter break lies within the examined radius of its two ends. */
export const MIN_GAP_M = 50;
const MIN_JUMP_M = 500;

/** A part of the way that the track does not show. `atM` is its distance from the start. */
export type TrackGap = {
  from: LatLon;
  to: LatLon;
  atM: number;
  lengthM: number;
  /**
   * One long straight step inside a segment. It may be a pause or a drawn leg, so unlike a gap
   * between segments it is measured and analyzed as part of the track.
   */
  isJump: boolean;
};

/** `distanceScale` converts lengths along the stored track to the tour's measured distance. */
export function findTrackGaps(
  track: TrackPoint[][],
  distanceScale: number,
): TrackGap[] {
  const gaps: TrackGap[] = [];
  let atM = 0;
  let from: TrackPoint | undefined;
  for (const points of track) {
    const jumpIndices = new Set(findJumps(points, MIN_JUMP_M));
    points.forEach((to, index) => {
      const lengthM = stepLengthM(from ?? to, to);
      const isJump = jumpIndices.has(index);
      if (from && (isJump || (index === 0 && lengthM >= MIN_GAP_M)))
        gaps.push({ from, to, atM, lengthM, isJump });
      if (index > 0) atM += lengthM * distanceScale;
      from = to;
    });
  }
  return gaps;
}

/** Joins the segments that no gap separates. */
export function joinSegments(track: TrackPoint[][]): TrackPoint[][] {
  const groups: TrackPoint[][][] = [];
  let end: TrackPoint | undefined;
  for (const points of track) {
    const [start] = points;
    if (!end || !start || stepLengthM(end, start) >= MIN_GAP_M) groups.push([]);
    groups.at(-1)?.push(points);
    end = points.at(-1);
  }
  return groups.map((group) => group.flat());
}
