import {
  bboxOfShape,
  getCellSector,
  getTileBBox,
  GRID_SIDE_CELLS,
  latToTileY,
  lonToTileX,
  MAX_SLOPE_DEG,
  memoizeByIdentity,
  MIN_ELEVATION_M,
  overlapsBBox,
  STEEP_FROM_DEG,
  tileYToLat,
  type ElevationGrid,
  type MultiPolygon,
  type SlopeClassifier,
  type Tile,
} from "@lavina/domain";

/** A cell's class, which is also its palette index. Where two meet, the higher one wins. */
export const CellClass = {
  clear: 0,
  borderline: 1,
  noZone: 2,
  named: 3,
  unknown: 4,
} as const;

export type RatedRegion = {
  polygon: MultiPolygon;
  createClassifier: () => SlopeClassifier;
};

export const getShapeBBox = memoizeByIdentity(bboxOfShape);

/** For each row of the tile's grid, the columns at which its cell centres enter or leave `shape`. */
function findCrossings(shape: MultiPolygon, tile: Tile): number[][] {
  const [, south, , north] = getTileBBox(tile);
  const toColumn = (lon: number): number =>
    (lonToTileX(lon, tile.z) - tile.x) * GRID_SIDE_CELLS - 0.5;
  const toRow = (lat: number): number =>
    (latToTileY(lat, tile.z) - tile.y) * GRID_SIDE_CELLS - 0.5;
  const toIndex = (position: number): number =>
    Math.max(0, Math.min(Math.ceil(position), GRID_SIDE_CELLS));

  const crossings = Array.from({ length: GRID_SIDE_CELLS }, (): number[] => []);
  for (const ring of shape.coordinates.flat()) {
    ring.forEach((to, index) => {
      const from = ring.at(index - 1) ?? to;
      if (from[1] > north && to[1] > north) return;
      if (from[1] < south && to[1] < south) return;
      const [fromRow, endRow] = [toRow(from[1]), toRow(to[1])];
      const lastRow = toIndex(Math.max(fromRow, endRow));
      for (let row = toIndex(Math.min(fromRow, endRow)); row < lastRow; row++) {
        const lat = tileYToLat(tile.y + (row + 0.5) / GRID_SIDE_CELLS, tile.z);
        const share = (lat - from[1]) / (to[1] - from[1]);
        const lon = from[0] + share * (to[0] - from[0]);
        crossings[row]?.push(toIndex(toColumn(lon)));
      }
    });
  }
  return crossings.map((columns) => columns.sort((a, b) => a - b));
}

function classifyCells(
  classes: Uint8Array,
  grid: ElevationGrid,
  classify: SlopeClassifier,
  startIndex: number,
  endIndex: number,
): void {
  const { elevationsM, slopesDeg } = grid;
  for (let index = startIndex; index < endIndex; index++) {
    const slopeDeg = slopesDeg[index] ?? Infinity;
    const elevationM = elevationsM[index] ?? -Infinity;
    if (slopeDeg > MAX_SLOPE_DEG || elevationM < MIN_ELEVATION_M) continue;
    const kind =
      slopeDeg >= STEEP_FROM_DEG &&
      classify(getCellSector(grid, index), elevationM);
    classes[index] = kind ? CellClass[kind] : CellClass.clear;
  }
}

/** Each cell's class by its own region's forecast. A cell with no data or no rated region is unknown. */
export function classifyGrid(
  tile: Tile,
  grid: ElevationGrid,
  regions: RatedRegion[],
): Uint8Array {
  const classes = new Uint8Array(GRID_SIDE_CELLS ** 2).fill(CellClass.unknown);
  const tileBBox = getTileBBox(tile);
  const overlapping = regions.filter(({ polygon }) =>
    overlapsBBox(getShapeBBox(polygon), tileBBox),
  );
  // Where shapes overlap the first one wins, as it does in `regionAt`.
  for (const { polygon, createClassifier } of overlapping.reverse()) {
    const classify = createClassifier();
    findCrossings(polygon, tile).forEach((columns, row) => {
      const rowStart = row * GRID_SIDE_CELLS;
      for (let index = 0; index < columns.length; index += 2) {
        const startIndex = rowStart + (columns[index] ?? 0);
        const endIndex = rowStart + (columns[index + 1] ?? 0);
        classifyCells(classes, grid, classify, startIndex, endIndex);
      }
    });
  }
  return classes;
}
