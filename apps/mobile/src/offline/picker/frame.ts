import {
  coordinateAt,
  type BBox,
  type MapCamera,
  type ViewPoint,
  type ViewSize,
} from "@lavina/domain";

/** Two opposite corners, in points from the map's centre, which stays put when its size changes. */
export type Frame = [ViewPoint, ViewPoint];

export type Edges = {
  left: number;
  top: number;
  right: number;
  bottom: number;
};

/** Until the map has a size. */
export const NO_FRAME: Frame = [
  { x: 0, y: 0 },
  { x: 0, y: 0 },
];

/** Keeps the handles whole, and within reach. */
const MARGIN = 20;

export function suggestedFrame({ width, height }: ViewSize): Frame {
  const x = Math.round(Math.min(width, height) * 0.34);
  const y = Math.min(x, Math.round(height * 0.26));
  return [
    { x: -x, y: -y },
    { x, y },
  ];
}

export function keptInView(
  { x, y }: ViewPoint,
  { width, height }: ViewSize,
): ViewPoint {
  const within = (value: number, length: number): number =>
    Math.max(MARGIN - length / 2, Math.min(value, length / 2 - MARGIN));
  return { x: within(x, width), y: within(y, height) };
}

/** In points from the map's top left corner. */
export function edgesOf([a, b]: Frame, { width, height }: ViewSize): Edges {
  return {
    left: width / 2 + Math.min(a.x, b.x),
    right: width / 2 + Math.max(a.x, b.x),
    top: height / 2 + Math.min(a.y, b.y),
    bottom: height / 2 + Math.max(a.y, b.y),
  };
}

export function bboxOfFrame(
  frame: Frame,
  camera: MapCamera,
  size: ViewSize,
): BBox {
  const { left, top, right, bottom } = edgesOf(frame, size);
  const northWest = coordinateAt(camera, size, { x: left, y: top });
  const southEast = coordinateAt(camera, size, { x: right, y: bottom });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}
