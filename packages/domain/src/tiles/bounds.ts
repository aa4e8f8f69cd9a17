import { tileXToLon, tileYToLat, type BBox } from "../geo";
import type { Tile } from "./tileSet";

export function getTileBBox({ z, x, y }: Tile): BBox {
  return [
    tileXToLon(x, z),
    tileYToLat(y + 1, z),
    tileXToLon(x + 1, z),
    tileYToLat(y, z),
  ];
}

/** The tile at `zoom` that contains `tile`. `zoom` must not exceed the tile's own. */
export function getAncestorTile({ z, x, y }: Tile, zoom: number): Tile {
  return { z: zoom, x: x >> (z - zoom), y: y >> (z - zoom) };
}

export function containsBBox(outer: BBox, inner: BBox): boolean {
  return (
    outer[0] <= inner[0] &&
    outer[1] <= inner[1] &&
    outer[2] >= inner[2] &&
    outer[3] >= inner[3]
  );
}

export function overlapsBBox(a: BBox, b: BBox): boolean {
  return a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];
}
