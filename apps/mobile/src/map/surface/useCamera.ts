import {
  cameraFraming,
  coordinateAt,
  type BBox,
  type LatLon,
  type MapCamera,
  type ViewSize,
} from "@lavina/domain";
import { useEffect, useEffectEvent, useState } from "react";
import { findDownloadedZoom } from "../plan/gaps";
import { CAMERA_ZOOMS, type MapSources } from "../plan/sources";
import { useMapStore } from "../store";

const MIN_CENTRING_ZOOM = 13;
/** The share of the view on each side of a frame, where buttons and the panel float. */
const MARGIN_SHARE = { x: 0.075, y: 0.125 };
const CREDIT_HEIGHT_PT = 32;
/** A phone reports level 15 as 15.000001, which must not count as needing level 16. */
const ZOOM_DECIMALS = 4;

type VerticalInsets = { top: number; bottom: number };

const NO_INSETS: VerticalInsets = { top: 0, bottom: 0 };

function getFramingCamera(
  frame: BBox | MapCamera,
  size: ViewSize,
  sources: MapSources,
  minInsets: VerticalInsets,
): MapCamera {
  if (!Array.isArray(frame)) return { ...frame };
  const margin = (size.height - CREDIT_HEIGHT_PT) * MARGIN_SHARE.y;
  const top = Math.max(margin, minInsets.top);
  const bottom = Math.max(margin + CREDIT_HEIGHT_PT, minInsets.bottom);
  const frameSize = {
    width: size.width * (1 - 2 * MARGIN_SHARE.x),
    height: size.height - top - bottom,
  };
  const centred = cameraFraming(frame, frameSize, CAMERA_ZOOMS.maxZoom);
  const offlineZoom =
    sources.server.status === "online"
      ? null
      : findDownloadedZoom(sources, centred);
  const zoom = Math.max(
    Math.min(centred.zoom, offlineZoom ?? Infinity),
    CAMERA_ZOOMS.minZoom,
  );
  // The frame is centred between the insets, so the camera's centre lies below the frame's.
  const centre = { x: size.width / 2, y: (size.height + bottom - top) / 2 };
  return { ...coordinateAt({ ...centred, zoom }, size, centre), zoom };
}

/** Each of these follows from an action of the user's. Nothing else moves the camera. */
export type CameraOptions = {
  /** Shown at first and whenever its values change. Without one, the map opens where the Map tab was left. */
  frame?: BBox | MapCamera | null;
  /** In points. A change of these alone does not move the camera. */
  minFrameInsets?: VerticalInsets;
  /** A new value shows the same frame again. */
  reframeOn?: unknown;
  /** The map centres on it, at zoom 13 or closer, whenever it is a new object. */
  centre?: LatLon | null;
  isInteractive?: boolean;
};

type CameraControl = {
  camera: MapCamera;
  /** Where the app last sent the map view. */
  target: MapCamera;
  moveCamera: (camera: MapCamera) => void;
  followView: (camera: MapCamera) => void;
};

export function useCamera(
  sources: MapSources,
  size: ViewSize,
  {
    frame,
    minFrameInsets = NO_INSETS,
    reframeOn,
    centre,
    isInteractive = true,
  }: CameraOptions,
): CameraControl {
  const { view } = useMapStore();
  const [target, setTarget] = useState(() =>
    frame
      ? getFramingCamera(frame, size, sources, minFrameInsets)
      : view.getState().camera,
  );
  const [camera, setCamera] = useState(target);

  function moveCamera(next: MapCamera): void {
    setTarget(next);
    setCamera(next);
  }

  const showFrame = useEffectEvent(() => {
    if (frame)
      moveCamera(getFramingCamera(frame, size, sources, minFrameInsets));
  });
  const frameValues = JSON.stringify(frame);
  const fittedSize = isInteractive ? null : size;
  useEffect(() => showFrame(), [frameValues, reframeOn, fittedSize]);

  const centreOn = useEffectEvent(({ lat, lon }: LatLon) =>
    moveCamera({ lat, lon, zoom: Math.max(camera.zoom, MIN_CENTRING_ZOOM) }),
  );
  useEffect(() => {
    if (centre) centreOn(centre);
  }, [centre]);

  function followView({ lat, lon, zoom }: MapCamera): void {
    if (isInteractive)
      setCamera({ lat, lon, zoom: Number(zoom.toFixed(ZOOM_DECIMALS)) });
  }

  return { camera, target, moveCamera, followView };
}
