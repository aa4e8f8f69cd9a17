import {
  coordinateAt,
  viewPointOf,
  type LatLon,
  type ViewPoint,
  type ViewSize,
} from "@lavina/domain";
import type { Viewport } from "../../map";
import type { MapMarker } from "../../providers";

const MIN_SPACING_PT = 27;
const DIRECTION_COUNT = 12;
/** Clear of the track's halo first, and further out if that spot is taken. */
const OFFSETS: ViewPoint[] = [21, 42].flatMap((radiusPt) =>
  Array.from({ length: DIRECTION_COUNT }, (_, index) => ({
    x: radiusPt * Math.sin((2 * Math.PI * index) / DIRECTION_COUNT),
    y: -radiusPt * Math.cos((2 * Math.PI * index) / DIRECTION_COUNT),
  })),
);
const TRACK_CLEARANCE_PT = 16;
/** The map's credit takes up to three lines. */
const CREDIT_HEIGHT_PT = 46;

function getClearancePt(point: ViewPoint, others: ViewPoint[]): number {
  return others.reduce(
    (minPt, { x, y }) => Math.min(minPt, Math.hypot(x - point.x, y - point.y)),
    Infinity,
  );
}

function isInView({ x, y }: ViewPoint, { width, height }: ViewSize): boolean {
  const marginPt = Math.min(x, y, width - x, height - CREDIT_HEIGHT_PT - y);
  return marginPt >= MIN_SPACING_PT / 2;
}

/**
 * For a still map: moves each marker beside the track, so that it hides neither its crux nor
 * another marker. Earlier markers choose first, and one that finds no room is left out.
 */
export function spreadMarkers(
  markers: MapMarker[],
  obstacles: { trackPoints: LatLon[]; markers: MapMarker[] },
  { camera, size }: Viewport,
): MapMarker[] {
  const project = (point: LatLon): ViewPoint =>
    viewPointOf(camera, size, point);
  const track = obstacles.trackPoints.map(project);
  const occupied = obstacles.markers.map(({ point }) => project(point));
  return markers.flatMap((marker) => {
    const origin = project(marker.point);
    const besideTrack = OFFSETS.map(({ x, y }) => ({
      x: origin.x + x,
      y: origin.y + y,
    }));
    const position = [...besideTrack, origin].find(
      (candidate) =>
        isInView(candidate, size) &&
        getClearancePt(candidate, occupied) >= MIN_SPACING_PT &&
        (candidate === origin ||
          getClearancePt(candidate, track) >= TRACK_CLEARANCE_PT),
    );
    if (!position) return [];
    occupied.push(position);
    return { ...marker, point: coordinateAt(camera, size, position) };
  });
}
