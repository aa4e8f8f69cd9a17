import type { TileFiles } from "../providers";

export function createTileFiles(): TileFiles {
  return {};
}
