import { viewPointOf, type ViewPoint } from "@lavina/domain";
import type { MapMarker } from "../../providers";
import type { Viewport } from "../plan/viewport";

const MIN_SPACING_PT = 27;

/** Leaves out each numbered marker that a later one would overlap at this zoom. */
export function omitOverlappedMarkers(
  markers: MapMarker[],
  { camera, size }: Viewport,
): MapMarker[] {
  const occupied: ViewPoint[] = [];
  const kept: MapMarker[] = [];
  for (const marker of [...markers].reverse()) {
    if (marker.kind === "numbered") {
      const position = viewPointOf(camera, size, marker.point);
      const isOverlapped = occupied.some(
        ({ x, y }) =>
          Math.hypot(x - position.x, y - position.y) < MIN_SPACING_PT,
      );
      if (isOverlapped) continue;
      occupied.push(position);
    }
    kept.unshift(marker);
  }
  return kept;
}
