import {
  getLayerPathTemplate,
  isEssentialLayer,
  type TileLayer,
} from "@lavina/domain";
import type { TileOverlay } from "../../providers";
import { getLayerZooms, hasLayerFiles, type MapSources } from "./sources";
import { getZIndex } from "./stack";
import { listTilesInView, type Viewport } from "./viewport";

const DEFAULT_TILE_SIZE_PX = 256;

/** `fileRevision` changes when the files must be read again. While it is null, none are drawn. */
export function planOverlays(
  sources: MapSources,
  viewport: Viewport,
  fileRevision: number | null,
): TileOverlay[] {
  const { catalogue, countries, server } = sources;
  const tileSizePx = catalogue?.tileSizePx ?? DEFAULT_TILE_SIZE_PX;
  const tiles = listTilesInView(viewport);
  const layers = sources.layers.filter((layer) => {
    const zooms = getLayerZooms(layer, catalogue);
    return zooms && viewport.camera.zoom >= zooms.minZoom;
  });
  const essentialLayers = layers.filter(isEssentialLayer);

  function planServerOverlay(group: TileLayer[]): TileOverlay[] {
    const [bottomLayer] = group;
    if (!bottomLayer || server.status === "disconnected") return [];
    const isDownloaded = tiles.every((tile) =>
      hasLayerFiles(sources, tile, group),
    );
    if (isDownloaded) return [];
    const urlTemplate = sources.getServerTemplate(group, countries);
    const key = `${urlTemplate}#${server.recoveryCount}`;
    const zIndex = getZIndex(`server/${bottomLayer}`);
    return [{ key, urlTemplate, zIndex, tileSizePx }];
  }

  function planFileOverlay(layer: TileLayer): TileOverlay[] {
    if (fileRevision === null) return [];
    if (!tiles.some((tile) => hasLayerFiles(sources, tile, [layer]))) return [];
    const urlTemplate = sources.getFileUrl(getLayerPathTemplate(layer));
    // These layers reload together, or an opaque one could show a new tile before slope does.
    const key = `${urlTemplate}#${fileRevision}/${essentialLayers.join()}`;
    return [
      { key, urlTemplate, zIndex: getZIndex(`file/${layer}`), tileSizePx },
    ];
  }

  // One image holds the ground and its slope, so a tile that fails leaves no ground without slope.
  const serverGroups = [
    essentialLayers,
    ...layers
      .filter((layer) => !isEssentialLayer(layer))
      .map((layer) => [layer]),
  ];
  return [
    ...serverGroups.flatMap(planServerOverlay),
    ...layers.flatMap(planFileOverlay),
  ];
}
