import type { MapCamera, TileLayer, ViewSize } from "@lavina/domain";
import type { TileOverlay } from "../../providers";
import { zoomsOf, type MapSources } from "./sources";
import { someTileInView, type TileTest } from "./tileGrid";

const USUAL_TILE_SIZE_PX = 256;

/**
 * Bottom first. A downloaded tile's opaque base hides the server's tiles beneath it. So its slope
 * is drawn once, from the file, however weak the signal, and the server fills in around it.
 */
const STACK: ["server" | "file", TileLayer][] = [
  ["server", "base"],
  ["server", "topo"],
  ["server", "slope"],
  ["file", "base"],
  ["file", "topo"],
  ["file", "slope"],
  // Older downloads have no routes, so the server's lie above them.
  ["server", "skiRoutes"],
  ["file", "skiRoutes"],
  ["server", "snowshoeRoutes"],
  ["file", "snowshoeRoutes"],
];

export function planOverlays(
  { layers, countries, catalogue, held, reach, serverTemplate }: MapSources,
  camera: MapCamera,
  size: ViewSize,
): TileOverlay[] {
  return STACK.flatMap(([source, layer], index) => {
    const zooms = zoomsOf(layer, catalogue);
    if (!layers.includes(layer) || !zooms || camera.zoom < zooms.minZoom)
      return [];

    const isHeld: TileTest = (z, x, y) =>
      held?.layersAt(z, x, y).includes(layer) ?? false;
    const overlay = (urlTemplate: string, revision: string): TileOverlay => ({
      key: `${urlTemplate}#${revision}`,
      urlTemplate,
      depth: STACK.length - index,
      tileSizePx: catalogue?.tileSizePx ?? USUAL_TILE_SIZE_PX,
      maxZoom: zooms.maxZoom,
    });

    // Enabling topo during a download loads newer files, so the key must reload the slope layer too.
    if (source === "file")
      return held && someTileInView(camera, size, isHeld)
        ? overlay(
            held.urlTemplate(layer),
            `${held.revision}/${layers.includes("topo")}`,
          )
        : [];
    return catalogue &&
      reach.status !== "disconnected" &&
      someTileInView(camera, size, (z, x, y) => !isHeld(z, x, y))
      ? overlay(serverTemplate(layer, countries), `${reach.recoveries}`)
      : [];
  });
}
