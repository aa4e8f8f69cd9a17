import { aspectAt, ASPECTS, type Aspect } from "../bulletin";
import { latToTileY, lonToTileX, type LatLon } from "../geo";
import type { Tile } from "../tiles";
import type { TerrainReading } from "./slope";

export const GRID_SIDE_CELLS = 128;
/** The finest grids. In the Alps, their cells are about 13 m wide. */
export const GRID_MAX_ZOOM = 14;
/** The sector of a cell that has no downhill direction. Sectors 0 to 7 index `ASPECTS`. */
export const UNKNOWN_SECTOR = ASPECTS.length;

// Values beyond these limits mean "no data".
export const MAX_SLOPE_DEG = 90;
export const MIN_ELEVATION_M = -500;

const SECTOR_DEG = 360 / ASPECTS.length;
const TAN_HALF_SECTOR = Math.tan(Math.PI / ASPECTS.length);

/** One tile's cells, row by row from the north-west. A slope is the steepest in its cell. */
export type ElevationGrid = {
  elevationsM: ArrayLike<number>;
  slopesDeg: ArrayLike<number>;
};

export type TerrainCell = TerrainReading & {
  /** The downhill direction, clockwise from north. Null if there is none. */
  aspectDeg: number | null;
  aspect: Aspect | null;
};

export function getAspect(aspectDeg: number): Aspect {
  return aspectAt(Math.round(aspectDeg / SECTOR_DEG));
}

/** The tile at `zoom` that contains the point, and the index of the point's cell in its grid. */
export function locateCell(
  { lat, lon }: LatLon,
  zoom: number,
): { tile: Tile; index: number } {
  const [x, y] = [lonToTileX(lon, zoom), latToTileY(lat, zoom)];
  const column = Math.floor((x % 1) * GRID_SIDE_CELLS);
  const row = Math.floor((y % 1) * GRID_SIDE_CELLS);
  return {
    tile: { z: zoom, x: Math.floor(x), y: Math.floor(y) },
    index: row * GRID_SIDE_CELLS + column,
  };
}

/**
 * The rise over two cell widths along one axis, on which the cell has `position` and neighbours
 * are `stride` indices apart. At a tile's edge or beside missing data the difference is one-sided,
 * so a cell's aspect never depends on which other tiles are on the phone.
 */
function getRiseM(
  elevationsM: ArrayLike<number>,
  index: number,
  stride: number,
  position: number,
): number {
  const beforeM = position > 0 ? (elevationsM[index - stride] ?? NaN) : NaN;
  const afterM =
    position < GRID_SIDE_CELLS - 1 ? (elevationsM[index + stride] ?? NaN) : NaN;
  const hasBefore = beforeM >= MIN_ELEVATION_M;
  const hasAfter = afterM >= MIN_ELEVATION_M;
  if (hasBefore && hasAfter) return afterM - beforeM;
  const centreM = elevationsM[index] ?? NaN;
  if (hasAfter) return 2 * (afterM - centreM);
  return hasBefore ? 2 * (centreM - beforeM) : 0;
}

/** Null where the grid has no data. */
export function readCell(
  { elevationsM, slopesDeg }: ElevationGrid,
  index: number,
): TerrainCell | null {
  const elevationM = elevationsM[index] ?? NaN;
  const slopeDeg = slopesDeg[index] ?? NaN;
  const hasData = elevationM >= MIN_ELEVATION_M && slopeDeg <= MAX_SLOPE_DEG;
  if (!hasData) return null;

  const column = index % GRID_SIDE_CELLS;
  const row = (index - column) / GRID_SIDE_CELLS;
  const fallEastM = -getRiseM(elevationsM, index, 1, column);
  const fallNorthM = getRiseM(elevationsM, index, GRID_SIDE_CELLS, row);
  if (fallEastM === 0 && fallNorthM === 0)
    return { elevationM, slopeDeg, aspectDeg: null, aspect: null };
  const aspectDeg =
    ((Math.atan2(fallEastM, fallNorthM) * 180) / Math.PI + 360) % 360;
  return { elevationM, slopeDeg, aspectDeg, aspect: getAspect(aspectDeg) };
}

/** The sector of `readCell(grid, index).aspect`, without trigonometry or allocation. */
export function getCellSector(
  { elevationsM }: ElevationGrid,
  index: number,
): number {
  const column = index % GRID_SIDE_CELLS;
  const row = (index - column) / GRID_SIDE_CELLS;
  const fallEastM = -getRiseM(elevationsM, index, 1, column);
  const fallNorthM = getRiseM(elevationsM, index, GRID_SIDE_CELLS, row);
  if (fallEastM === 0 && fallNorthM === 0) return UNKNOWN_SECTOR;

  const eastWestM = fallEastM < 0 ? -fallEastM : fallEastM;
  const northSouthM = fallNorthM < 0 ? -fallNorthM : fallNorthM;
  if (eastWestM < northSouthM * TAN_HALF_SECTOR) return fallNorthM > 0 ? 0 : 4;
  if (northSouthM < eastWestM * TAN_HALF_SECTOR) return fallEastM > 0 ? 2 : 6;
  if (fallEastM > 0) return fallNorthM > 0 ? 1 : 3;
  return fallNorthM > 0 ? 7 : 5;
}
