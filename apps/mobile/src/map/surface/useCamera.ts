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
/** The rest of the view is margin, where buttons and the panel float. */
const FRAME_SHARE = { width: 0.85, height: 0.75 };
const CREDIT_HEIGHT_PT = 32;
/** A phone reports level 15 as 15.000001, which must not count as needing level 16. */
const ZOOM_DECIMALS = 4;

function getFramingCamera(
  frame: BBox | MapCamera,
  size: ViewSize,
  sources: MapSources,
): MapCamera {
  if (!Array.isArray(frame)) return { ...frame };
  const frameSize = {
    width: size.width * FRAME_SHARE.width,
    height: (size.height - CREDIT_HEIGHT_PT) * FRAME_SHARE.height,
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
  // The frame is centred above the credit, so the camera's centre lies below the frame's.
  const centre = { x: size.width / 2, y: (size.height + CREDIT_HEIGHT_PT) / 2 };
  return { ...coordinateAt({ ...centred, zoom }, size, centre), zoom };
}

/** Each of these follows from an action of the user's. Nothing else moves the camera. */
export type CameraOptions = {
  /** Shown at first and whenever its values change. Without one, the map opens where the Map tab was left. */
  frame?: BBox | MapCamera | null;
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
  { frame, reframeOn, centre, isInteractive = true }: CameraOptions,
): CameraControl {
  const { view } = useMapStore();
  const [target, setTarget] = useState(() =>
    frame ? getFramingCamera(frame, size, sources) : view.getState().camera,
  );
  const [camera, setCamera] = useState(target);

  function moveCamera(next: MapCamera): void {
    setTarget(next);
    setCamera(next);
  }

  const showFrame = useEffectEvent(() => {
    if (frame) moveCamera(getFramingCamera(frame, size, sources));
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
