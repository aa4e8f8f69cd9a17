import {
  coordinateAt,
  type BBox,
  type ViewPoint,
  type ViewSize,
} from "@lavina/domain";
import type { Viewport } from "../../map";

/** In points from the map's centre, which stays put when the map's size changes. */
export type Frame = {
  left: number;
  top: number;
  right: number;
  bottom: number;
};

export type Corner = { xEdge: "left" | "right"; yEdge: "top" | "bottom" };

/** Keeps the handles whole, and within reach. */
const MARGIN_PT = 20;
const MIN_SIDE_PT = 24;

export function getSuggestedFrame({ width, height }: ViewSize): Frame {
  const right = Math.round(Math.min(width, height) * 0.34);
  const bottom = Math.min(right, Math.round(height * 0.26));
  return { left: -right, top: -bottom, right, bottom };
}

function clampToView(
  { x, y }: ViewPoint,
  { width, height }: ViewSize,
): ViewPoint {
  "worklet";
  const maxX = width / 2 - MARGIN_PT;
  const maxY = height / 2 - MARGIN_PT;
  return {
    x: Math.max(-maxX, Math.min(x, maxX)),
    y: Math.max(-maxY, Math.min(y, maxY)),
  };
}

/** Null for a flat or upright stroke, which was probably meant to move the map. */
export function spanFrame(
  from: ViewPoint,
  to: ViewPoint,
  size: ViewSize,
): Frame | null {
  "worklet";
  const a = clampToView(from, size);
  const b = clampToView(to, size);
  if (Math.min(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) < MIN_SIDE_PT)
    return null;
  return {
    left: Math.min(a.x, b.x),
    top: Math.min(a.y, b.y),
    right: Math.max(a.x, b.x),
    bottom: Math.max(a.y, b.y),
  };
}

/** The corner stops short of the opposite edges. */
export function moveCorner(
  frame: Frame,
  { xEdge, yEdge }: Corner,
  offset: ViewPoint,
  size: ViewSize,
): Frame {
  "worklet";
  const { left, top, right, bottom } = frame;
  const { x, y } = clampToView(
    { x: frame[xEdge] + offset.x, y: frame[yEdge] + offset.y },
    size,
  );
  return {
    left: xEdge === "left" ? Math.min(x, right - MIN_SIDE_PT) : left,
    right: xEdge === "right" ? Math.max(x, left + MIN_SIDE_PT) : right,
    top: yEdge === "top" ? Math.min(y, bottom - MIN_SIDE_PT) : top,
    bottom: yEdge === "bottom" ? Math.max(y, top + MIN_SIDE_PT) : bottom,
  };
}

export function getFrameBBox(
  { left, top, right, bottom }: Frame,
  { camera, size }: Viewport,
): BBox {
  const [x, y] = [size.width / 2, size.height / 2];
  const northWest = coordinateAt(camera, size, { x: x + left, y: y + top });
  const southEast = coordinateAt(camera, size, { x: x + right, y: y + bottom });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}
