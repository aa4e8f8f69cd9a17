import { GRID_SIDE_CELLS, type Tile } from "@lavina/domain";
import { SlopeMatchColors } from "../../constants";
import { MapColors } from "../colors";
import { CellClass } from "./classifyGrid";
import { encodePng, IMAGE_SIDE_PX, SCANLINE_BYTES } from "./png";

/** Outweighs the slope colours beneath, and lets contours and names show through. */
const ALPHA = "C4";

const CELL_COLORS: Record<keyof typeof CellClass, string> = {
  clear: `${SlopeMatchColors.borderline}00`,
  borderline: SlopeMatchColors.borderline + ALPHA,
  noZone: SlopeMatchColors.noZone + ALPHA,
  named: SlopeMatchColors.named + ALPHA,
  unknown: MapColors.unknownOverlay,
};
/** In the order of `CellClass`. */
const PALETTE = Object.values(CELL_COLORS);

/** Smaller cells have no corner to cut. */
const MIN_SMOOTHED_CELL_PX = 4;

type ClassifiedGrid = { tile: Tile; classes: Uint8Array };

/** The first cell on the image, and the first beyond it, along one axis. */
type CellRange = { first: number; end: number };

/** Where a grid lies on an image. An offset is negative if the grid starts outside it. */
type Placement = {
  cellPx: number;
  leftPx: number;
  topPx: number;
  rows: CellRange;
  columns: CellRange;
};

function setPixel(
  scanlines: Uint8Array,
  x: number,
  y: number,
  value: number,
): void {
  if (x < 0 || y < 0 || x >= IMAGE_SIDE_PX || y >= IMAGE_SIDE_PX) return;
  const index = y * SCANLINE_BYTES + 1 + (x >> 1);
  const byte = scanlines[index] ?? 0;
  scanlines[index] =
    x & 1 ? (byte & 0xf0) | value : (byte & 0x0f) | (value << 4);
}

function getCellRange(offsetPx: number, cellPx: number): CellRange {
  return {
    first: Math.max(0, -offsetPx / cellPx),
    end: Math.min(GRID_SIDE_CELLS, (IMAGE_SIDE_PX - offsetPx) / cellPx),
  };
}

function getPlacement(gridTile: Tile, imageTile: Tile): Placement {
  const gridSidePx = IMAGE_SIDE_PX * 2 ** (imageTile.z - gridTile.z);
  const cellPx = gridSidePx / GRID_SIDE_CELLS;
  const leftPx = gridTile.x * gridSidePx - imageTile.x * IMAGE_SIDE_PX;
  const topPx = gridTile.y * gridSidePx - imageTile.y * IMAGE_SIDE_PX;
  return {
    cellPx,
    leftPx,
    topPx,
    rows: getCellRange(topPx, cellPx),
    columns: getCellRange(leftPx, cellPx),
  };
}

function fillCells(
  scanlines: Uint8Array,
  classes: Uint8Array,
  { cellPx, leftPx, topPx, rows, columns }: Placement,
): void {
  const widthPx = (columns.end - columns.first) * cellPx;
  const shift = Math.log2(cellPx);
  for (let row = rows.first; row < rows.end; row++) {
    const firstCell = row * GRID_SIDE_CELLS + columns.first;
    const start =
      (topPx + row * cellPx) * SCANLINE_BYTES + 1 + Math.max(leftPx, 0) / 2;
    for (let x = 0; x < widthPx; x += 2) {
      const leftClass = classes[firstCell + (x >> shift)] ?? 0;
      const rightClass = classes[firstCell + ((x + 1) >> shift)] ?? 0;
      scanlines[start + (x >> 1)] = (leftClass << 4) | rightClass;
    }
    for (let line = 1; line < cellPx; line++)
      scanlines.copyWithin(
        start + line * SCANLINE_BYTES,
        start,
        start + widthPx / 2,
      );
  }
}

/** A right triangle in the corner of a cell, which lies in the directions `stepX` and `stepY` from (x, y). */
function fillCorner(
  scanlines: Uint8Array,
  { x, y, stepX, stepY }: Record<"x" | "y" | "stepX" | "stepY", number>,
  legPx: number,
  value: number,
): void {
  const firstX = stepX > 0 ? x : x - 1;
  const firstY = stepY > 0 ? y : y - 1;
  for (let down = 0; down < legPx; down++)
    for (let across = 0; across < legPx - down; across++)
      setPixel(
        scanlines,
        firstX + across * stepX,
        firstY + down * stepY,
        value,
      );
}

/** Turns steps into diagonals: where three of four cells agree, they take the fourth one's corner. */
function smoothCorners(
  scanlines: Uint8Array,
  classes: Uint8Array,
  { cellPx, leftPx, topPx, rows, columns }: Placement,
): void {
  const lastRow = Math.min(rows.end, GRID_SIDE_CELLS - 1);
  const lastColumn = Math.min(columns.end, GRID_SIDE_CELLS - 1);
  for (let row = Math.max(rows.first, 1); row <= lastRow; row++) {
    for (
      let column = Math.max(columns.first, 1);
      column <= lastColumn;
      column++
    ) {
      const index = row * GRID_SIDE_CELLS + column;
      const southEast = classes[index] ?? 0;
      const southWest = classes[index - 1] ?? 0;
      const northEast = classes[index - GRID_SIDE_CELLS] ?? 0;
      const northWest = classes[index - GRID_SIDE_CELLS - 1] ?? 0;
      const isOddInSouth = southWest !== southEast;
      const isOddInEast = northEast !== southEast;
      // Exactly one row and one column hold the odd cell.
      if (isOddInSouth === (northWest !== northEast)) continue;
      if (isOddInEast === (northWest !== southWest)) continue;

      const majority = isOddInSouth ? northWest : southWest;
      const isMajorityHigher =
        Math.max(southEast, southWest, northEast, northWest) === majority;
      const corner = {
        x: leftPx + column * cellPx,
        y: topPx + row * cellPx,
        stepX: isOddInEast ? 1 : -1,
        stepY: isOddInSouth ? 1 : -1,
      };
      fillCorner(
        scanlines,
        corner,
        cellPx / 2 - (isMajorityHigher ? 0 : 1),
        majority,
      );
    }
  }
}

/**
 * The PNG image of a tile from zoom 13 to 16. Later grids are drawn over earlier ones, and a part
 * that none covers stays clear.
 */
export function drawTile(tile: Tile, grids: ClassifiedGrid[]): Uint8Array {
  const scanlines = new Uint8Array(IMAGE_SIDE_PX * SCANLINE_BYTES);
  for (const grid of grids) {
    const placement = getPlacement(grid.tile, tile);
    fillCells(scanlines, grid.classes, placement);
    if (placement.cellPx >= MIN_SMOOTHED_CELL_PX)
      smoothCorners(scanlines, grid.classes, placement);
  }
  return encodePng(scanlines, PALETTE);
}
