import {
  latToTileY,
  lonToTileX,
  tileXToLon,
  tileYToLat,
  type LatLon,
} from "../geo";
import {
  GRID_MAX_ZOOM,
  GRID_SIDE_CELLS,
  MAX_SLOPE_DEG,
  readCell,
  STEEP_FROM_DEG,
  type ElevationGrid,
  type TerrainCell,
} from "../terrain";
import { collectTiles, tileSideM, type Tile, type TileSet } from "../tiles";
import { blankSamples, trackLengthM } from "./line";

/** Slopes this close to a track count as the track's own. */
export const NEARBY_RADIUS_M = 40;

const TILE_SEARCH_STEP_M = 50;

/** At this zoom a tile is one grid cell, so tile coordinates are world-wide columns and rows. */
const CELL_ZOOM = GRID_MAX_ZOOM + Math.log2(GRID_SIDE_CELLS);

export type GetGrid = (tile: Tile) => ElevationGrid | null;

export type SteepCell = TerrainCell & LatLon;

/** A piece of track, `lengthM` long, with the terrain around its middle. */
export type TerrainSample = LatLon & {
  lengthM: number;
  /** The aspect under the line. */
  aspectDeg: number | null;
  /** Null unless every cell within `NEARBY_RADIUS_M` has data. */
  steepestNearbyDeg: number | null;
  /** The cell under the line. */
  cell: TerrainCell | null;
  /** The known steep cells within `NEARBY_RADIUS_M`. Samples share the object of a cell. */
  steepCells: SteepCell[];
};

/** The circle of `NEARBY_RADIUS_M` around a point, in cells. */
function getNearbyCircle({ lat, lon }: LatLon): {
  x: number;
  y: number;
  radius: number;
} {
  return {
    x: lonToTileX(lon, CELL_ZOOM),
    y: latToTileY(lat, CELL_ZOOM),
    radius: NEARBY_RADIUS_M / tileSideM(lat, CELL_ZOOM),
  };
}

function getTile(column: number, row: number): Tile {
  return {
    z: GRID_MAX_ZOOM,
    x: Math.floor(column / GRID_SIDE_CELLS),
    y: Math.floor(row / GRID_SIDE_CELLS),
  };
}

function getTileKey(column: number, row: number): number {
  return (
    Math.floor(row / GRID_SIDE_CELLS) * 2 ** GRID_MAX_ZOOM +
    Math.floor(column / GRID_SIDE_CELLS)
  );
}

function getIndex(column: number, row: number): number {
  return (row % GRID_SIDE_CELLS) * GRID_SIDE_CELLS + (column % GRID_SIDE_CELLS);
}

/** Cells shrink to nothing towards the poles, where the map has no tiles. */
function isOnMap({ lat }: LatLon): boolean {
  return Math.abs(lat) < 80;
}

/** The tiles whose grids hold the terrain along a track. */
export function getGridTiles(segments: LatLon[][]): TileSet {
  const pointCount = trackLengthM(segments) / TILE_SEARCH_STEP_M;
  const points = blankSamples(segments, pointCount).flat();
  const tiles = new Map<number, Tile>();
  for (const point of points.filter(isOnMap)) {
    const { x, y, radius } = getNearbyCircle(point);
    const reach = radius * (1 + TILE_SEARCH_STEP_M / NEARBY_RADIUS_M);
    for (let corner = 0; corner < 4; corner++) {
      const column = corner % 2 === 0 ? x - reach : x + reach;
      const row = corner < 2 ? y - reach : y + reach;
      const key = getTileKey(column, row);
      if (!tiles.has(key)) tiles.set(key, getTile(column, row));
    }
  }
  return collectTiles([...tiles.values()]);
}

/** Returns a function that analyzes one sample. It calls `getGrid` once for each tile. */
export function createSampleAnalyzer(
  getGrid: GetGrid,
): (sample: LatLon & { lengthM: number }) => TerrainSample {
  const grids = new Map<number, ElevationGrid | null>();
  const steepCellCache = new Map<number, SteepCell | null>();

  function getGridAt(column: number, row: number): ElevationGrid | null {
    const key = getTileKey(column, row);
    let grid = grids.get(key);
    if (grid === undefined)
      grids.set(key, (grid = getGrid(getTile(column, row))));
    return grid;
  }

  function getSlopeDeg(column: number, row: number): number {
    return getGridAt(column, row)?.slopesDeg[getIndex(column, row)] ?? NaN;
  }

  function getCell(column: number, row: number): TerrainCell | null {
    const grid = getGridAt(column, row);
    return grid && readCell(grid, getIndex(column, row));
  }

  function getSteepCell(column: number, row: number): SteepCell | null {
    const key = row * 2 ** CELL_ZOOM + column;
    let steepCell = steepCellCache.get(key);
    if (steepCell === undefined) {
      const cell = getCell(column, row);
      steepCell = cell && {
        ...cell,
        lat: tileYToLat(row + 0.5, CELL_ZOOM),
        lon: tileXToLon(column + 0.5, CELL_ZOOM),
      };
      steepCellCache.set(key, steepCell);
    }
    return steepCell;
  }

  return ({ lat, lon, lengthM }) => {
    const sample: TerrainSample = {
      lat,
      lon,
      lengthM,
      aspectDeg: null,
      steepestNearbyDeg: null,
      cell: null,
      steepCells: [],
    };
    if (!isOnMap(sample)) return sample;

    const { x, y, radius } = getNearbyCircle(sample);
    // NaN and the no-data value both survive `Math.max`, and fail the check after the loop.
    let steepestDeg = 0;
    for (
      let row = Math.ceil(y - radius - 0.5);
      row + 0.5 <= y + radius;
      row++
    ) {
      const halfChord = Math.sqrt(radius ** 2 - (row + 0.5 - y) ** 2);
      const lastColumn = Math.floor(x + halfChord - 0.5);
      for (
        let column = Math.ceil(x - halfChord - 0.5);
        column <= lastColumn;
        column++
      ) {
        const slopeDeg = getSlopeDeg(column, row);
        steepestDeg = Math.max(steepestDeg, slopeDeg);
        const steepCell =
          slopeDeg >= STEEP_FROM_DEG && getSteepCell(column, row);
        if (steepCell) sample.steepCells.push(steepCell);
      }
    }
    if (steepestDeg <= MAX_SLOPE_DEG) sample.steepestNearbyDeg = steepestDeg;
    sample.cell = getCell(Math.floor(x), Math.floor(y));
    sample.aspectDeg = sample.cell?.aspectDeg ?? null;
    return sample;
  };
}

/** Samples each segment about every 10 m, and reads the terrain on and beside it. */
export function analyzeTrackTerrain(
  segments: LatLon[][],
  getGrid: GetGrid,
): TerrainSample[][] {
  const analyzeSample = createSampleAnalyzer(getGrid);
  return blankSamples(segments).map((samples) => samples.map(analyzeSample));
}
