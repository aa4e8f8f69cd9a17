import type { LatLon } from "@lavina/domain";
import {
  boxOfPoints,
  distanceM,
  grown,
  toLatLon,
  toPoint,
  type Point,
} from "./plane";
import { routesIn } from "./touring/network";
import type { RouteKind } from "./touring/wayfinding";

const SEARCH_M = 7000;

/** The lines of a route layer around a position, each from the valley upward, nearest first. */
export function ascentsNear(position: LatLon, kind: RouteKind): LatLon[][] {
  const centre = toPoint(position);
  const gapM = (line: Point[]): number =>
    Math.min(...line.map((point) => distanceM(point, centre)));
  return routesIn(grown(boxOfPoints([centre]), SEARCH_M), kind)
    .sort((a, b) => gapM(a) - gapM(b))
    .map((line) => line.map(toLatLon));
}
