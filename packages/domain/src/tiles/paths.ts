// Paths are relative to the directory of downloaded maps. Released versions rely on them.
import type { Tile } from "./tileSet";

export function fillTemplate(template: string, { z, x, y }: Tile): string {
  return template
    .replace("{z}", `${z}`)
    .replace("{x}", `${x}`)
    .replace("{y}", `${y}`);
}

/** A grid that belongs to an offline area, and is deleted with it. */
export function getGridPath({ z, x, y }: Tile): string {
  return `grid/${z}/${x}/${y}.bin`;
}

/** A free grid that belongs to a tour. */
export function getTourGridPath({ z, x, y }: Tile): string {
  return `tourGrid/${z}/${x}/${y}.bin`;
}
