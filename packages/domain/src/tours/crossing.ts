import { SUBDIVISIONS, type Region, type RegionShape } from "../bulletin";
import {
  bboxOfPositions,
  type BBox,
  type LatLon,
  type Locator,
  type MultiPolygon,
} from "../geo";
import { fingerprint } from "./packing";
import type { Crossing } from "./types";

const POINTS_PER_LOOK_UP = 32;

export function bboxOfPoints(points: LatLon[]): BBox {
  return bboxOfPositions(points.map(({ lat, lon }) => [lon, lat]));
}

function borderMayCross(shape: MultiPolygon, box: BBox): boolean {
  const [west, south, east, north] = box;
  for (const ring of shape.coordinates.flat()) {
    let from = ring[ring.length - 1];
    for (const to of ring) {
      const passesBy =
        from &&
        ((from[0] < west && to[0] < west) ||
          (from[0] > east && to[0] > east) ||
          (from[1] < south && to[1] < south) ||
          (from[1] > north && to[1] > north));
      if (!passesBy) return true;
      from = to;
    }
  }
  return false;
}

/** The region of each point. Away from borders, one look-up serves many neighbours. */
export function regionsAlong(
  points: LatLon[],
  regionAt: Locator<Region>,
): (Region | null)[] {
  const regions: (Region | null)[] = [];
  for (let at = 0; at < points.length; at += POINTS_PER_LOOK_UP) {
    const neighbours = points.slice(at, at + POINTS_PER_LOOK_UP);
    const region = neighbours[0] && regionAt(neighbours[0]);
    const holdsAll =
      region?.polygon &&
      !borderMayCross(region.polygon, bboxOfPoints(neighbours));
    for (const point of neighbours)
      regions.push(holdsAll ? region : regionAt(point));
  }
  return regions;
}

/** Changes whenever a region is added, renumbered or redrawn. */
export function bordersIdOf(shapes: RegionShape[]): string {
  const figures: number[] = [];
  for (const { id, polygon } of shapes) {
    for (const letter of id) figures.push(letter.charCodeAt(0));
    for (const ring of polygon.coordinates.flat())
      for (const corner of ring) figures.push(corner[0], corner[1]);
  }
  return fingerprint(figures);
}

function dangerRank(region: Region | null): number {
  if (!region?.forecast) return region ? 0 : -1;
  const { dangerLevel, subdivision } = region.forecast;
  return (
    dangerLevel * SUBDIVISIONS.length +
    SUBDIVISIONS.indexOf(subdivision ?? "neutral")
  );
}

/** Sorts the highest level first, then unrated regions, then what lies in none. */
export function byDanger(a: Region | null, b: Region | null): number {
  return dangerRank(b) - dangerRank(a);
}

export type DangerOnTheWay = {
  highest: Region["forecast"];
  /** Some of the way is abroad or unrated. */
  hasGap: boolean;
};

export function dangerOnTheWay(
  { regionIds, leavesRegions }: Crossing,
  regionById: Map<string, Region>,
): DangerOnTheWay {
  const regions = regionIds
    .map((id) => regionById.get(id) ?? null)
    .sort(byDanger);
  return {
    highest: regions[0]?.forecast ?? null,
    hasGap: leavesRegions || regions.some((region) => !region?.forecast),
  };
}
