import {
  bboxOfPositions,
  latToTileY,
  lonShrink,
  lonToTileX,
  METRES_PER_DEGREE_LAT,
  tileXToLon,
  tileYToLat,
  type LatLon,
  type Position,
} from "../geo";
import {
  AREA_MAX_ZOOM,
  AREA_MIN_ZOOM,
  MAX_AREA_TILES,
  tileIndex,
  type AreaPlan,
} from "./plan";
import {
  NO_TILES,
  runsOf,
  sizeOf,
  tileSetOf,
  uniteTiles,
  type TileRun,
  type TileSet,
} from "./tileSet";

export const CORRIDOR_REACH_M = 500;
/** Points this close to the one before are skipped, and the reach grows by as much. */
const SKIPPED_STEP_M = 25;
const RUNS_PER_MERGE = 2000;
const MERCATOR_MAX_LAT = 85;

/** The side of a tile on the ground. */
export function tileSideM(lat: number, zoom: number): number {
  return (360 * METRES_PER_DEGREE_LAT * lonShrink(lat)) / 2 ** zoom;
}

/** In tiles of the highest zoom. */
type Spot = { x: number; y: number; reach: number };

function spotsOf(points: LatLon[]): Spot[] {
  const spots: Spot[] = [];
  let last: Spot | undefined;
  for (const point of points) {
    const lat = Math.max(
      -MERCATOR_MAX_LAT,
      Math.min(point.lat, MERCATOR_MAX_LAT),
    );
    const x = lonToTileX(point.lon, AREA_MAX_ZOOM);
    const y = latToTileY(lat, AREA_MAX_ZOOM);
    const sideM = tileSideM(lat, AREA_MAX_ZOOM);
    if (last && Math.hypot(x - last.x, y - last.y) * sideM < SKIPPED_STEP_M)
      continue;
    last = { x, y, reach: (CORRIDOR_REACH_M + SKIPPED_STEP_M) / sideM };
    spots.push(last);
  }
  return spots;
}

/** How far east (side 1) or west (side −1) the ground within reach of a leg gets in a row. */
function furthestX(
  from: Spot,
  to: Spot,
  reach: number,
  row: number,
  side: 1 | -1,
): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  // The furthest point is beside one of the ends, or where the leg's flank leaves the row.
  const flankY = (-side * Math.sign(dy) * reach * dx) / Math.hypot(dx, dy);
  const shares = [
    0,
    1,
    (row - flankY - from.y) / dy,
    (row + 1 - flankY - from.y) / dy,
  ];
  let furthest = -Infinity;
  for (const share of shares) {
    const y = from.y + share * dy;
    const gap = Math.max(row - y, y - row - 1, 0);
    if (share >= 0 && share <= 1 && gap <= reach + Number.EPSILON * y) {
      const beside = Math.sqrt(Math.max(reach ** 2 - gap ** 2, 0));
      furthest = Math.max(furthest, side * (from.x + share * dx) + beside);
    }
  }
  return side * furthest;
}

function addRunsBeside(from: Spot, to: Spot, runs: TileRun[]): void {
  const z = AREA_MAX_ZOOM;
  const reach = Math.max(from.reach, to.reach);
  const lastRow = tileIndex(Math.max(from.y, to.y) + reach, z);
  for (
    let y = tileIndex(Math.min(from.y, to.y) - reach, z);
    y <= lastRow;
    y++
  ) {
    const x = tileIndex(furthestX(from, to, reach, y, -1), z);
    const endX = tileIndex(furthestX(from, to, reach, y, 1), z) + 1;
    if (x < endX) runs.push({ z, x, y, endX });
  }
}

function finestTiles(segments: LatLon[][]): TileSet {
  let tiles = NO_TILES;
  const runs: TileRun[] = [];
  for (const spots of segments.map(spotsOf)) {
    for (const [index, spot] of spots.entries()) {
      addRunsBeside(spots[index - 1] ?? spot, spot, runs);
      if (runs.length < RUNS_PER_MERGE) continue;
      tiles = uniteTiles([tiles, tileSetOf(runs.splice(0))]);
      // A track that jumps about the globe will be refused, and must not freeze the app first.
      if (sizeOf(tiles) > MAX_AREA_TILES) return tiles;
    }
  }
  return uniteTiles([tiles, tileSetOf(runs)]);
}

function parentsOf(tiles: TileSet): TileSet {
  return tileSetOf(
    runsOf(tiles).map(({ z, x, y, endX }) => ({
      z: z - 1,
      x: x >> 1,
      y: y >> 1,
      endX: (endX + 1) >> 1,
    })),
  );
}

/** The tiles within 500 m of a track, at every zoom. The gaps between segments are left out. */
export function planCorridor(segments: LatLon[][]): AreaPlan {
  let level = finestTiles(segments);
  const bbox = bboxOfPositions(
    runsOf(level).flatMap(({ z, x, y, endX }): Position[] => [
      [tileXToLon(x, z), tileYToLat(y, z)],
      [tileXToLon(endX, z), tileYToLat(y + 1, z)],
    ]),
  );
  const levels = [level];
  for (let zoom = AREA_MAX_ZOOM; zoom > AREA_MIN_ZOOM; zoom--) {
    level = parentsOf(level);
    levels.push(level);
  }
  return { bbox, maxZoom: AREA_MAX_ZOOM, tiles: uniteTiles(levels) };
}
