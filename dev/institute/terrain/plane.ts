import {
  latToTileY,
  lonShrink,
  lonToTileX,
  tileXToLon,
  tileYToLat,
  type BBox,
  type LatLon,
  type Position,
} from "@lavina/domain";

/** Web Mercator, east and south, in metres that are true at Switzerland's latitude. */
export type Point = { x: number; y: number };
export type Box = { left: number; top: number; right: number; bottom: number };
export type Tile = { z: number; x: number; y: number };

export const TILE_PX = 256;

const TRUE_LAT = 46.5;
export const WORLD_M = 40_075_017 * lonShrink(TRUE_LAT);

export function toPoint({ lat, lon }: LatLon): Point {
  return { x: lonToTileX(lon, 0) * WORLD_M, y: latToTileY(lat, 0) * WORLD_M };
}

export function toPoints(line: Position[]): Point[] {
  return line.map(([lon, lat]) => toPoint({ lat, lon }));
}

export function toLatLon({ x, y }: Point): LatLon {
  return { lat: tileYToLat(y / WORLD_M, 0), lon: tileXToLon(x / WORLD_M, 0) };
}

/** Metres on the ground for one metre on the plane. */
export function groundScale(y: number): number {
  return lonShrink(tileYToLat(y / WORLD_M, 0)) / lonShrink(TRUE_LAT);
}

export function pixelSizeM(zoom: number): number {
  return WORLD_M / TILE_PX / 2 ** zoom;
}

export function distanceM(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function boxOfTile({ z, x, y }: Tile): Box {
  const sideM = WORLD_M / 2 ** z;
  return {
    left: x * sideM,
    top: y * sideM,
    right: (x + 1) * sideM,
    bottom: (y + 1) * sideM,
  };
}

export function boxOfPoints(points: Point[]): Box {
  const box = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const { x, y } of points) {
    if (x < box.left) box.left = x;
    if (x > box.right) box.right = x;
    if (y < box.top) box.top = y;
    if (y > box.bottom) box.bottom = y;
  }
  return box;
}

export function boxOfBBox([west, south, east, north]: BBox): Box {
  return boxOfPoints([
    toPoint({ lat: south, lon: west }),
    toPoint({ lat: north, lon: east }),
  ]);
}

export function grown({ left, top, right, bottom }: Box, margin: number): Box {
  return {
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  };
}

export function overlaps(a: Box, b: Box): boolean {
  return (
    a.left <= b.right &&
    b.left <= a.right &&
    a.top <= b.bottom &&
    b.top <= a.bottom
  );
}

export function contains(box: Box, { x, y }: Point): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function tilesIn(box: Box, z: number): Tile[] {
  const sideM = WORLD_M / 2 ** z;
  const tiles: Tile[] = [];
  for (let y = Math.floor(box.top / sideM); y * sideM < box.bottom; y++)
    for (let x = Math.floor(box.left / sideM); x * sideM < box.right; x++)
      tiles.push({ z, x, y });
  return tiles;
}

/** Drops the points that make no difference inside the box. A continent has thousands. */
export function thinnedOutside(
  line: Point[],
  { left, top, right, bottom }: Box,
): Point[] {
  const sectorOf = (point: Point | undefined): number =>
    point
      ? (point.x < left ? 1 : point.x > right ? 2 : 0) +
        (point.y < top ? 3 : point.y > bottom ? 6 : 0)
      : 0;
  let [before, sector] = [0, sectorOf(line[0])];
  return line.filter((_, at) => {
    const after = sectorOf(line[at + 1]);
    const matters = sector === 0 || sector !== before || sector !== after;
    before = sector;
    sector = after;
    return matters;
  });
}

/** The whole Alps. Its edges are those of tiles, so from zoom 9 on a tile is wholly inside or outside. */
export const COVERAGE: BBox = [
  tileXToLon(262, 9),
  tileYToLat(188, 9),
  tileXToLon(281, 9),
  tileYToLat(175, 9),
];

export const MODEL_BOX = boxOfBBox(COVERAGE);

export function isModelled(box: Box): boolean {
  return overlaps(grown(box, -1), MODEL_BOX);
}
