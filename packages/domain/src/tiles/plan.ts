import { latToTileY, lonToTileX, type BBox } from "../geo";
import { tileSetOf, type TileRun, type TileSet } from "./tileSet";

export const AREA_MIN_ZOOM = 10;
export const AREA_MAX_ZOOM = 16;
export const MAX_AREA_TILES = 20_000;

/** The ground that a download would cover. */
export type AreaPlan = { bbox: BBox; maxZoom: number; tiles: TileSet };

/** The column or row at a fraction of a tile, kept on the map. */
export function tileIndex(fraction: number, zoom: number): number {
  return Math.max(0, Math.min(Math.floor(fraction), 2 ** zoom - 1));
}

type Block = { x: number; endX: number; y: number; endY: number };

function blockOf([west, south, east, north]: BBox, zoom: number): Block {
  return {
    x: tileIndex(lonToTileX(west, zoom), zoom),
    endX: tileIndex(lonToTileX(east, zoom), zoom) + 1,
    y: tileIndex(latToTileY(north, zoom), zoom),
    endY: tileIndex(latToTileY(south, zoom), zoom) + 1,
  };
}

export function tilesOfBBox(
  bbox: BBox,
  minZoom: number,
  maxZoom: number,
): TileSet {
  const runs: TileRun[] = [];
  for (let z = minZoom; z <= maxZoom; z++) {
    const { x, endX, y: firstY, endY } = blockOf(bbox, z);
    for (let y = firstY; y < endY && x < endX; y++)
      runs.push({ z, x, y, endX });
  }
  return tileSetOf(runs);
}

export function planRectangle(bbox: BBox, maxZoom: number): AreaPlan {
  return { bbox, maxZoom, tiles: tilesOfBBox(bbox, AREA_MIN_ZOOM, maxZoom) };
}
