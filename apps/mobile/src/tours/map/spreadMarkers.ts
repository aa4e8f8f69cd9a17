import {
  coordinateAt,
  viewPointOf,
  type MapCamera,
  type ViewPoint,
  type ViewSize,
} from "@lavina/domain";
import type { MapMarker } from "../../providers";

const MIN_SPACING_PT = 25;
const DIRECTION_COUNT = 12;
/** Clear of the track's halo first, and further out if that spot is taken. */
const OFFSETS: ViewPoint[] = [21, 42].flatMap((radiusPt) =>
  Array.from({ length: DIRECTION_COUNT }, (_, index) => ({
    x: radiusPt * Math.sin((2 * Math.PI * index) / DIRECTION_COUNT),
    y: -radiusPt * Math.cos((2 * Math.PI * index) / DIRECTION_COUNT),
  })),
);
const TRACK_CLEARANCE_PT = 16;

function getClearancePt(point: ViewPoint, others: ViewPoint[]): number {
  return others.reduce(
    (minPt, { x, y }) => Math.min(minPt, Math.hypot(x - point.x, y - point.y)),
    Infinity,
  );
}

/** For a still map: moves each marker beside the track, so that it hides neither its crux nor another marker. */
export function spreadMarkers(
  markers: MapMarker[],
  trackPoints: MapMarker["point"][],
  camera: MapCamera,
  size: ViewSize,
): MapMarker[] {
  const track = trackPoints.map((point) => viewPointOf(camera, size, point));
  const placed: ViewPoint[] = [];
  return markers.map((marker) => {
    const origin = viewPointOf(camera, size, marker.point);
    const position =
      OFFSETS.map(({ x, y }) => ({ x: origin.x + x, y: origin.y + y })).find(
        (candidate) =>
          getClearancePt(candidate, placed) >= MIN_SPACING_PT &&
          getClearancePt(candidate, track) >= TRACK_CLEARANCE_PT &&
          Math.min(candidate.x, candidate.y, size.width - candidate.x) >=
            MIN_SPACING_PT / 2,
      ) ?? origin;
    placed.push(position);
    return { ...marker, point: coordinateAt(camera, size, position) };
  });
}
