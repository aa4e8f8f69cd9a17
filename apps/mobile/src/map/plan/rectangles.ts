import type { BBox, Position } from "@lavina/domain";

/** Stands in for the whole map. Google's view cannot fill a polygon as wide as the world. */
export const EUROPE: BBox = [-30, 20, 50, 70];

export function toRing([west, south, east, north]: BBox): Position[] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}
