// Paths are relative to the directory of downloaded maps. Released versions rely on them.
import type { TileLayer } from "../terrain";
import type { Tile } from "./tileSet";

export function fillTemplate(template: string, { z, x, y }: Tile): string {
  return template
    .replace("{z}", `${z}`)
    .replace("{x}", `${x}`)
    .replace("{y}", `${y}`);
}

export function getTileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function getLayerPathTemplate(layer: TileLayer): string {
  return `${layer}/{z}/{x}/{y}.png`;
}

export function getLayerPath(layer: TileLayer, tile: Tile): string {
  return fillTemplate(getLayerPathTemplate(layer), tile);
}

/** A grid that belongs to an offline area, and is deleted with it. */
export function getGridPath(tile: Tile): string {
  return `grid/${getTileKey(tile)}.bin`;
}

/** A free grid that belongs to a tour. */
export function getTourGridPath(tile: Tile): string {
  return `tourGrid/${getTileKey(tile)}.bin`;
}
