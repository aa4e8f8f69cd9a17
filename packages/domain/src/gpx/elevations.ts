import { memoizeByIdentity } from "../memoize";
import { geodesicM } from "./geodesic";
import type { TrackPoint } from "./track";

const LOWEST_LAND_M = -450;
const HIGHEST_LAND_M = 8900;
/** No ground rises by this much more than the distance covered, and no receiver drifts so far. */
const IMPOSSIBLE_JUMP_M = 300;
/** A longer run is an altimeter that was set anew, and its climbing is real. */
const LONGEST_GLITCH_POINTS = 30;

type Reading = TrackPoint & { eleM: number };

/** Readings in a row with no impossible jump among them. */
type Run = Reading[];

function isOnLand(point: TrackPoint): point is Reading {
  const { eleM } = point;
  return eleM !== null && eleM >= LOWEST_LAND_M && eleM <= HIGHEST_LAND_M;
}

function isImpossibleJump(from: Reading, to: Reading): boolean {
  const excessM = Math.abs(to.eleM - from.eleM) - IMPOSSIBLE_JUMP_M;
  if (excessM <= 0) return false;
  // Writers put 0 for "unknown", so no distance makes a jump to it believable.
  return from.eleM === 0 || to.eleM === 0 || excessM > geodesicM(from, to);
}

function splitAtJumps(readings: Reading[]): Run[] {
  const starts = [0];
  readings.forEach((reading, index) => {
    const next = readings[index + 1];
    if (next && isImpossibleJump(reading, next)) starts.push(index + 1);
  });
  return starts.map((start, index) => readings.slice(start, starts[index + 1]));
}

function isStuckAt(eleM: number, run: Run): boolean {
  return run.every((reading) => reading.eleM === eleM);
}

/** Walks on from the first run, which is trusted, and gives the readings that don't fit. */
function glitchesAlong(runs: Run[]): Reading[] {
  let trusted: Reading | undefined;
  return runs.flatMap((run) => {
    const first = run[0];
    const isGlitch =
      trusted &&
      first &&
      isImpossibleJump(trusted, first) &&
      (run.length <= LONGEST_GLITCH_POINTS || isStuckAt(first.eleM, run));
    if (isGlitch) return run;
    trusted = run[run.length - 1];
    return [];
  });
}

/** Trusts the run with the median elevation, and judges the others from there, both ways. */
function believableReadings(runs: Run[]): Set<TrackPoint> {
  const readings = runs.flat();
  const sortedM = Float64Array.from(readings, ({ eleM }) => eleM).sort();
  const medianM = sortedM[Math.floor(sortedM.length / 2)];
  const anchor = runs.findIndex((run) =>
    run.some(({ eleM }) => eleM === medianM),
  );
  const backwards = runs
    .slice(0, anchor + 1)
    .map((run) => run.slice().reverse())
    .reverse();
  const glitches = [runs.slice(anchor), backwards].flatMap(glitchesAlong);

  const believable = new Set(readings);
  // Without a majority, nothing tells which side of a jump is the false one.
  if (glitches.length < readings.length / 2) {
    for (const glitch of glitches) believable.delete(glitch);
  }
  return believable;
}

/** The same points, with null in place of each impossible elevation. */
export const withoutFalseElevations = memoizeByIdentity(
  (segment: TrackPoint[]): TrackPoint[] => {
    const runs = splitAtJumps(segment.filter(isOnLand)).filter(
      (run) => !isStuckAt(0, run),
    );
    if (runs[0]?.length === segment.length) return segment;
    const believable = believableReadings(runs);
    return segment.map((point) =>
      point.eleM === null || believable.has(point)
        ? point
        : { ...point, eleM: null },
    );
  },
);
