import { valleys } from "../../geography/landmarks";
import { lazy } from "../memo";
import {
  boxOfPoints,
  distanceM,
  toPoint,
  type Box,
  type Point,
} from "../plane";
import { randomAt } from "../random";

export type Spot = Point & { elevationM: number };

/** A stretch of river or shore from which the land rises. */
export type Course = { spots: Spot[]; box: Box; floorWidthM: number };

const { max } = Math;

const RIVER_STEP_M = 600;
export const FINEST_BEND_M = 40;
const SPOTS_PER_COURSE = 12;

export function spotAt({ x, y }: Point, elevationM: number): Spot {
  return { x, y, elevationM };
}

/** Halfway from `from` to `to` on a curve through all four, pushed aside by up to `sway` of the distance. */
export function midway(
  before: Point,
  from: Spot,
  to: Spot,
  after: Point,
  sway: number,
): Spot {
  const lengthM = distanceM(from, to);
  const leaving = lengthM / 8 / (distanceM(before, to) || 1);
  const arriving = lengthM / 8 / (distanceM(from, after) || 1);
  const aside = sway * (2 * randomAt(from.x | 0, to.y | 0, 2) - 1);
  return {
    x:
      (from.x + to.x) / 2 +
      (to.x - before.x) * leaving -
      (after.x - from.x) * arriving +
      (to.y - from.y) * aside,
    y:
      (from.y + to.y) / 2 +
      (to.y - before.y) * leaving -
      (after.y - from.y) * arriving -
      (to.x - from.x) * aside,
    elevationM: (from.elevationM + to.elevationM) / 2,
  };
}

/** A winding line through the spots, in steps of at most `stepM`. */
export function winding(spots: Spot[], stepM: number, sway: number): Spot[] {
  const finer: Spot[] = [];
  spots.forEach((from, index) => {
    const to = spots[index + 1];
    finer.push(from);
    if (to && distanceM(from, to) > stepM)
      finer.push(
        midway(
          spots[max(index - 1, 0)] ?? from,
          from,
          to,
          spots[index + 2] ?? to,
          sway,
        ),
      );
  });
  return finer.length > spots.length ? winding(finer, stepM, sway) : spots;
}

/** Cuts a long line up, so that a tile looks only at the pieces near it. */
export function coursesAlong(line: Spot[], floorWidthM: number): Course[] {
  const courses: Course[] = [];
  for (let start = 0; start < line.length - 1; start += SPOTS_PER_COURSE) {
    const spots = line.slice(start, start + SPOTS_PER_COURSE + 1);
    courses.push({ spots, box: boxOfPoints(spots), floorWidthM });
  }
  return courses;
}

/** Those whose floor touches the box. */
export function coursesNear(
  lists: Course[][],
  { left, top, right, bottom }: Box,
): Course[] {
  return lists.flatMap((courses) =>
    courses.filter(
      ({ box, floorWidthM }) =>
        max(
          left - box.right,
          box.left - right,
          top - box.bottom,
          box.top - bottom,
        ) <
        floorWidthM / 2,
    ),
  );
}

/** The rivers as they are drawn, with bends too small to shape the land. */
export function riverLinesIn(box: Box, stepM: number): Point[][] {
  return coursesNear([rivers()], box).map(({ spots }) =>
    winding(spots, max(stepM, FINEST_BEND_M), 0.1),
  );
}

export const rivers = lazy(() =>
  valleys.flatMap(({ course, floorWidthM }) => {
    const spots = course.map((landmark) =>
      spotAt(toPoint(landmark), landmark.elevationM),
    );
    return coursesAlong(winding(spots, RIVER_STEP_M, 0.11), floorWidthM);
  }),
);
