import type { Size } from "../../hooks";

/** In points from the centre of the view. */
export type Point = { x: number; y: number };

/** A point shows at `point × zoom + (x, y)`. */
export type Camera = Point & { zoom: number };

export const WHOLE_COUNTRY: Camera = { zoom: 1, x: 0, y: 0 };
export const MAX_ZOOM = 12;

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** `extent` is the size of the fitted map, which never leaves the view. */
export function panBy(camera: Camera, shift: Point, extent: Size): Camera {
  "worklet";
  const slackX = (extent.width * (camera.zoom - 1)) / 2;
  const slackY = (extent.height * (camera.zoom - 1)) / 2;
  return {
    zoom: camera.zoom,
    x: clamp(camera.x + shift.x, -slackX, slackX),
    y: clamp(camera.y + shift.y, -slackY, slackY),
  };
}

/** Whatever lies under `focus` stays there. */
export function zoomAbout(
  camera: Camera,
  factor: number,
  focus: Point,
  extent: Size,
): Camera {
  "worklet";
  const zoom = clamp(camera.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / camera.zoom - 1;
  return panBy(
    { ...camera, zoom },
    { x: (camera.x - focus.x) * growth, y: (camera.y - focus.y) * growth },
    extent,
  );
}

/** The camera that applies `inner` and then `outer`. */
export function composeCameras(inner: Camera, outer: Camera): Camera {
  return { ...toView(inner, outer), zoom: inner.zoom * outer.zoom };
}

export function toView({ x, y }: Point, camera: Camera): Point {
  return { x: x * camera.zoom + camera.x, y: y * camera.zoom + camera.y };
}

export function fromView({ x, y }: Point, camera: Camera): Point {
  return { x: (x - camera.x) / camera.zoom, y: (y - camera.y) / camera.zoom };
}
