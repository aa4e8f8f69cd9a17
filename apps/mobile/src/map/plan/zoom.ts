import type { MapCamera, ViewSize } from "@lavina/domain";
import {
  DOWNLOAD_ZOOMS,
  zoomsOf,
  type MapSources,
  type ZoomRange,
} from "./sources";
import { someTileInView } from "./tileGrid";

const USUAL_ZOOMS: ZoomRange = { minZoom: 6, maxZoom: 16 };

/** Offline, the zoom stops where the files around the camera do. */
export function planZoomRange(
  { catalogue, held, reach }: MapSources,
  camera: MapCamera,
  size: ViewSize,
): ZoomRange {
  const { minZoom, maxZoom } =
    (catalogue && zoomsOf("base", catalogue)) ?? USUAL_ZOOMS;
  // iOS draws nothing past a layer's last level, and slope must not vanish on zooming in.
  const served = {
    minZoom,
    maxZoom: Math.min(maxZoom, zoomsOf("slope", catalogue)?.maxZoom ?? maxZoom),
  };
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
