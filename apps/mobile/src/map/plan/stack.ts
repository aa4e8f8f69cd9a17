import { isEssentialLayer, TILE_LAYERS, type TileLayer } from "@lavina/domain";

type StackEntry = "bulletin" | "unknown" | `${"server" | "file"}/${TileLayer}`;

/**
 * Bottom first. The server's one opaque tile lies beneath a downloaded tile's opaque base, so
 * slope is drawn once, and from the file if there is one. The server's routes lie above the files,
 * since an older download has none.
 */
const STACK: StackEntry[] = [
  "server/base",
  ...TILE_LAYERS.filter(isEssentialLayer).map(
    (layer) => `file/${layer}` as const,
  ),
  "bulletin",
  "unknown",
  ...TILE_LAYERS.filter((layer) => !isEssentialLayer(layer)).flatMap(
    (layer) => [`server/${layer}`, `file/${layer}`] as const,
  ),
];

/** Positive, so that the backdrop lies beneath. */
export function getZIndex(entry: StackEntry): number {
  return STACK.indexOf(entry) + 1;
}
