import {
  AREA_MAX_ZOOM,
  AREA_MIN_ZOOM,
  bboxInView,
  containsBBox,
  hasTile,
  isEssentialLayer,
  LAYERS,
  listTiles,
  tilesOfBBox,
  type MapCamera,
} from "@lavina/domain";
import { getLayerZooms, hasLayerFiles, type MapSources } from "./sources";
import { listTilesInView, type Viewport } from "./viewport";

/** What the view lacks, and the legend must say. */
export type Gaps = {
  /** Why a part of the view may have no map at all. */
  map: "disconnected" | "unanswered" | null;
  /** Why ground that has a map may have no slope colour, whatever its steepness. */
  slope: "switchedOff" | "zoomedOut" | "notCovered" | null;
  /** Downloaded ground lacks a route layer that is switched on. */
  lacksRoutes: boolean;
  /** The zoom to offer, if the centre is downloaded at that one and not at the camera's. */
  downloadedZoom: number | null;
};

function findSlopeGap(
  { layers, catalogue }: MapSources,
  { camera, size }: Viewport,
): Gaps["slope"] {
  const zooms = getLayerZooms("slope", catalogue);
  if (!zooms) return "notCovered";
  if (!layers.includes("slope")) return "switchedOff";
  if (camera.zoom < zooms.minZoom) return "zoomedOut";
  return !catalogue ||
    containsBBox(catalogue.slopeCoverage, bboxInView(camera, size))
    ? null
    : "notCovered";
}

export function findDownloadedZoom(
  sources: MapSources,
  { lat, lon, zoom }: MapCamera,
): number | null {
  const centreTiles = listTiles(
    tilesOfBBox([lon, lat, lon, lat], AREA_MIN_ZOOM, AREA_MAX_ZOOM),
  )
    .filter((tile) => hasLayerFiles(sources, tile, ["slope"]))
    .sort((a, b) => Math.abs(a.z - zoom) - Math.abs(b.z - zoom));
  const [nearest] = centreTiles;
  const isZoomDownloaded = [Math.floor(zoom), Math.ceil(zoom)].every((level) =>
    centreTiles.some(({ z }) => z === level),
  );
  if (!nearest || isZoomDownloaded) return null;
  // A weak signal counts as online, so the offer also stands past an area's finest zoom.
  const isPastArea = sources.areas.some(
    ({ maxZoom, tiles }) => maxZoom === nearest.z && hasTile(tiles, nearest),
  );
  return sources.server.status !== "online" || isPastArea ? nearest.z : null;
}

export function findGaps(sources: MapSources, viewport: Viewport): Gaps {
  const { layers, server } = sources;
  const tiles = listTilesInView(viewport);
  const downloadedTiles = tiles.filter((tile) =>
    hasLayerFiles(sources, tile, layers.filter(isEssentialLayer)),
  );
  const routeLayers = layers.filter((layer) => LAYERS[layer].isRoute);
  return {
    map:
      server.status !== "online" && downloadedTiles.length < tiles.length
        ? server.status
        : null,
    slope: findSlopeGap(sources, viewport),
    lacksRoutes: downloadedTiles.some(
      (tile) => !hasLayerFiles(sources, tile, routeLayers),
    ),
    downloadedZoom: findDownloadedZoom(sources, viewport.camera),
  };
}
