import {
  getAncestorTile,
  getTileBBox,
  getTileKey,
  GRID_MAX_ZOOM,
  listTiles,
  runsOf,
  collectTiles,
  tilesOfBBox,
  type BBox,
  type Tile,
  type TileSet,
} from "@lavina/domain";
import type { MapPolygon } from "../../providers";
import { MapColors } from "../colors";
import { EUROPE, toRing } from "../plan/rectangles";
import { getZIndex } from "../plan/stack";
import { getSurroundings, type Viewport } from "../plan/viewport";
import { NO_GRID, type GridZooms } from "./tilePainter";

/** The state of each image that the overlay can load, by `getTileKey`. */
export type PaintedTiles = ReadonlyMap<string, GridZooms>;

/** Whether the image at `zoom` has a grid for `tile`, which is no larger than one grid. */
function isPaintedAt(painted: PaintedTiles, tile: Tile, zoom: number): boolean {
  const gridZooms = painted.get(getTileKey(getAncestorTile(tile, zoom)));
  const { x, y } = getAncestorTile(tile, GRID_MAX_ZOOM);
  const index = zoom < GRID_MAX_ZOOM ? 2 * (y % 2) + (x % 2) : 0;
  return (gridZooms?.[index] ?? NO_GRID) !== NO_GRID;
}

/** Rectangles that cover all but `tiles`, which are of one zoom, without overlapping. */
function coverOutside(tiles: TileSet): BBox[] {
  const [farWest, farSouth, farEast, farNorth] = EUROPE;
  const rectangles: BBox[] = [];
  function addRectangle(box: BBox): void {
    const above = rectangles.find(
      ([west, south, east]) =>
        west === box[0] && east === box[2] && south === box[3],
    );
    if (above) above[1] = box[1];
    else if (box[1] < box[3]) rectangles.push(box);
  }

  // The runs come row by row, so `rest` is always the ground east of the last one.
  let rest: BBox = [farWest, farNorth, farEast, farNorth];
  for (const run of runsOf(tiles)) {
    const [west, south, , north] = getTileBBox(run);
    const [east] = getTileBBox({ ...run, x: run.endX });
    if (south !== rest[1]) {
      addRectangle(rest);
      addRectangle([farWest, north, farEast, rest[1]]);
      rest = [farWest, south, farEast, north];
    }
    addRectangle([rest[0], south, west, north]);
    rest = [east, south, farEast, north];
  }
  addRectangle(rest);
  addRectangle([farWest, farSouth, farEast, rest[1]]);
  return rectangles;
}

/** Grey over all ground that lacks an image at either zoom level that the view may draw. */
export function planUnknownGround(
  painted: PaintedTiles,
  viewport: Viewport,
): MapPolygon[] {
  const { zoom } = viewport.camera;
  const zooms = [Math.floor(zoom), Math.ceil(zoom)];
  const finestZoom = Math.max(GRID_MAX_ZOOM, ...zooms);
  const knownTiles = listTiles(
    tilesOfBBox(getSurroundings(viewport), finestZoom, finestZoom),
  ).filter((tile) => zooms.every((each) => isPaintedAt(painted, tile, each)));
  return coverOutside(collectTiles(knownTiles)).map((bbox) => ({
    key: `unknown/${bbox.join()}`,
    rings: [toRing(bbox)],
    zIndex: getZIndex("unknown"),
    color: MapColors.unknownOverlay,
  }));
}
