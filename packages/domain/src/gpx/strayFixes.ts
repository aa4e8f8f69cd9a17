import { stepLengthM } from "../geo";
import type { TrackPoint } from "./track";

/** A jump is a step of at least this many median steps. Drawn routes have long steps throughout. */
const JUMP_TO_MEDIAN_RATIO = 25;
/** With fewer points, the median step does not tell a recording from a drawn route. */
const MIN_RECORDING_POINT_COUNT = 10;
const MAX_STRAY_POINT_COUNT = 5;

export const MIN_STRAY_JUMP_M = 1000;
/** No planner draws one leg this long into an otherwise detailed track. */
const MAX_DRAWN_LEG_M = 10_000;
const MAX_RESUME_DISTANCE_M = 200;

/** The index of each point that follows a jump of at least `minJumpM`. */
export function findJumps(points: TrackPoint[], minJumpM: number): number[] {
  if (points.length < MIN_RECORDING_POINT_COUNT) return [];
  const stepsM = points.map((point, index) =>
    stepLengthM(points[index - 1] ?? point, point),
  );
  if (stepsM.every((stepM) => stepM < minJumpM)) return [];
  const medianM = Float64Array.from(stepsM).sort()[stepsM.length >> 1] ?? 0;
  const thresholdM = Math.max(minJumpM, medianM * JUMP_TO_MEDIAN_RATIO);
  return stepsM.flatMap((stepM, index) => (stepM >= thresholdM ? index : []));
}

/** `point` starts a short run. `before` and `after` adjoin that run, each across a jump. */
function isStray(
  point: TrackPoint,
  before: TrackPoint | undefined,
  after: TrackPoint | undefined,
): boolean {
  const isFarFrom = (neighbour: TrackPoint | undefined): boolean =>
    !neighbour || stepLengthM(neighbour, point) > MAX_DRAWN_LEG_M;
  if (isFarFrom(before) && isFarFrom(after)) return true;
  if (!before || !after) return false;
  // A recording resumes a few steps on. A drawn detour returns to the very point that it left.
  const resumeDistanceM = stepLengthM(before, after);
  return resumeDistanceM > 0 && resumeDistanceM <= MAX_RESUME_DISTANCE_M;
}

/** A doubtful point is kept, since removing a real one would hide the slopes around it. */
export function removeStrayFixes(segment: TrackPoint[]): TrackPoint[] {
  const starts = [0, ...findJumps(segment, MIN_STRAY_JUMP_M)];
  const runs = starts.map((start, index) =>
    segment.slice(start, starts[index + 1]),
  );
  const isLong = (run: TrackPoint[]): boolean =>
    run.length > MAX_STRAY_POINT_COUNT;

  let trustedPoint = runs.find(isLong)?.[0];
  return runs.flatMap((run, index) => {
    const [first] = run;
    const isCandidate =
      first &&
      trustedPoint &&
      !isLong(run) &&
      stepLengthM(trustedPoint, first) >= MIN_STRAY_JUMP_M;
    const [before, after] = [runs[index - 1]?.at(-1), runs[index + 1]?.[0]];
    if (isCandidate && isStray(first, before, after)) return [];
    trustedPoint = run.at(-1);
    return run;
  });
}
