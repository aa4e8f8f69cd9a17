import type { MapCamera, TileCatalogue, ViewSize } from "@lavina/domain";
import {
  DOWNLOAD_ZOOMS,
  zoomsOf,
  type MapSources,
  type ZoomRange,
} from "./sources";
import { someTileInView } from "./tileGrid";

/** From the whole of the Alps to a single slope. */
const USEFUL_ZOOMS: ZoomRange = { minZoom: 6, maxZoom: 16 };

/** iOS draws nothing past a layer's last level, and slope must not vanish on zooming in. */
function servedZooms(catalogue: TileCatalogue): ZoomRange {
  const base = zoomsOf("base", catalogue) ?? USEFUL_ZOOMS;
  const slope = zoomsOf("slope", catalogue) ?? base;
  return {
    minZoom: Math.max(base.minZoom, USEFUL_ZOOMS.minZoom),
    maxZoom: Math.min(base.maxZoom, slope.maxZoom),
  };
}

/** Offline, the zoom stops where the files around the camera do. */
export function planZoomRange(
  { catalogue, held, reach }: MapSources,
  camera: MapCamera,
  size: ViewSize,
): ZoomRange {
  const served = catalogue ? servedZooms(catalogue) : USEFUL_ZOOMS;
  if (reach.status === "online" || !held) return served;

  const levels: number[] = [];
  for (
    let zoom = DOWNLOAD_ZOOMS.minZoom;
    zoom <= DOWNLOAD_ZOOMS.maxZoom;
    zoom++
  ) {
    const hasFiles = someTileInView(
      { ...camera, zoom },
      size,
      (z, x, y) => held.layersAt(z, x, y).length > 0,
    );
    if (hasFiles) levels.push(zoom);
  }
  return levels.length > 0
    ? { minZoom: Math.min(...levels), maxZoom: Math.max(...levels) }
    : served;
}

/** The same object if its zoom is within the range. */
export function clampZoom(
  camera: MapCamera,
  { minZoom, maxZoom }: ZoomRange,
): MapCamera {
  const zoom = Math.min(Math.max(camera.zoom, minZoom), maxZoom);
  return zoom === camera.zoom ? camera : { ...camera, zoom };
}
