import simplify from "simplify-js";
import TinyQueue from "tinyqueue";
import {
  indexOf,
  pointOf,
  sampleSurface,
  slopesDegOf,
  type Surface,
} from "../land/surface";
import type { Box, Point } from "../plane";

const { ceil, fround, max, sqrt } = Math;

export type RouteKind = "ski" | "snowshoe";

/** The least effort from one start to every sample of a surface. */
export type Survey = {
  surface: Surface;
  efforts: Float32Array;
  cameFrom: Int32Array;
};

const SURVEY_ZOOM = 11;
const STEP_M = 75;
/** Ground steeper than `slopeDeg` is avoided, and so is a track that climbs more than `grade`. */
const COMFORT = {
  ski: { slopeDeg: 26, grade: 0.36 },
  snowshoe: { slopeDeg: 18, grade: 0.24 },
};
const MOVES = [-1, 0, 1]
  .flatMap((east) =>
    [-1, 0, 1].map((south) => ({
      east,
      south,
      lengthM: STEP_M * sqrt(east ** 2 + south ** 2),
    })),
  )
  .filter(({ lengthM }) => lengthM > 0);

/** Dijkstra's search over the box. It stops early once it reaches `goal`. */
export function survey(
  box: Box,
  kind: RouteKind,
  start: Point,
  goal?: Point,
): Survey {
  // All searches share one lattice, so routes that share a stretch lie on each other.
  const first = {
    x: ceil(box.left / STEP_M) * STEP_M,
    y: ceil(box.top / STEP_M) * STEP_M,
  };
  const columns = ceil((box.right - first.x) / STEP_M);
  const rows = ceil((box.bottom - first.y) / STEP_M);
  const size = max(columns, rows);
  const surface = sampleSurface({ first, stepM: STEP_M, size }, SURVEY_ZOOM);
  const { heightsM } = surface;
  const { slopeDeg, grade } = COMFORT[kind];
  const tolls = slopesDegOf(surface).map(
    (degrees) => 1 + (max(degrees - slopeDeg, 0) / 5) ** 2,
  );
  const efforts = new Float32Array(size * size).fill(Infinity);
  const cameFrom = new Int32Array(size * size).fill(-1);
  const end = goal && indexOf(surface, goal);
  const front = new TinyQueue(
    [{ at: indexOf(surface, start), effort: 0 }],
    (a, b) => a.effort - b.effort,
  );
  efforts[indexOf(surface, start)] = 0;

  for (let here = front.pop(); here && here.at !== end; here = front.pop()) {
    const { at, effort } = here;
    if (effort > (efforts[at] ?? 0)) continue;
    for (const { east, south, lengthM } of MOVES) {
      const column = (at % size) + east;
      const next = at + south * size + east;
      if (column < 0 || column >= columns || next < 0 || next >= rows * size)
        continue;
      const climb =
        ((heightsM[next] ?? 0) - (heightsM[at] ?? 0)) / lengthM / grade;
      const total = fround(
        effort + lengthM * ((tolls[next] ?? 0) + climb * climb),
      );
      if (total >= (efforts[next] ?? 0)) continue;
      efforts[next] = total;
      cameFrom[next] = at;
      front.push({ at: next, effort: total });
    }
  }
  return { surface, efforts, cameFrom };
}

function withCutCorners(line: Point[]): Point[] {
  const inner = line.flatMap((from, index) => {
    const to = line[index + 1];
    return to
      ? [0.25, 0.75].map((share) => ({
          x: from.x + share * (to.x - from.x),
          y: from.y + share * (to.y - from.y),
        }))
      : [];
  });
  return [...line.slice(0, 1), ...inner, ...line.slice(-1)];
}

/** A smooth line from the survey's start to the goal. */
export function wayTo({ surface, cameFrom }: Survey, goal: Point): Point[] {
  const steps = [goal];
  for (
    let at = cameFrom[indexOf(surface, goal)] ?? -1;
    at >= 0;
    at = cameFrom[at] ?? -1
  )
    steps.push(pointOf(surface, at));
  return withCutCorners(
    withCutCorners(simplify(steps.reverse(), STEP_M / 2, true)),
  );
}
