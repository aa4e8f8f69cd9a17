import {
  cameraFraming,
  coordinateAt,
  viewPointOf,
  type BBox,
  type LatLon,
  type MapCamera,
  type ViewSize,
} from "@lavina/domain";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import type { MapSources, ZoomRange } from "../plan/sources";
import { clampZoom, planZoomRange } from "../plan/zoom";
import { useMapStore } from "../store";

const CLOSEST_FRAMING_ZOOM = 16;
const WIDEST_CENTRING_ZOOM = 13;
/** The rest of the view is margin, where buttons and cards float. */
const FRAME_SHARE = { width: 0.85, height: 0.75 };
const CREDIT_HEIGHT_PT = 32;
/** A phone reports level 15 as 15.000001, which must not count as needing level 16. */
const ZOOM_DECIMALS = 4;
const CLEARANCE_PT = 24;

/** Moves what the map shows up the screen. */
function raised(camera: MapCamera, size: ViewSize, byPt: number): MapCamera {
  const centre = { x: size.width / 2, y: size.height / 2 + byPt };
  return { ...camera, ...coordinateAt(camera, size, centre) };
}

function framing(bbox: BBox, size: ViewSize): MapCamera {
  const room = {
    width: size.width * FRAME_SHARE.width,
    height: (size.height - CREDIT_HEIGHT_PT) * FRAME_SHARE.height,
  };
  const centred = cameraFraming(bbox, room, CLOSEST_FRAMING_ZOOM);
  return raised(centred, size, CREDIT_HEIGHT_PT / 2);
}

export type CameraOptions = {
  /** Shown whole, at first and whenever its values change. */
  frame?: BBox | null;
  /** A new value shows the same frame again. */
  reframeOn?: unknown;
  /** The map centres on it whenever it is a new object. */
  centre?: LatLon | null;
  /** The map moves up if a card comes to cover this point. */
  keptInSight?: LatLon | null;
  /** Without it, or a frame, the map opens where the Map tab was left. */
  initialCamera?: MapCamera;
  isInteractive?: boolean;
};

type CameraControl = {
  camera: MapCamera;
  /** Where the app last sent the map view. */
  target: MapCamera;
  zoomRange: ZoomRange;
  followView: (camera: MapCamera) => void;
};

export function useCamera(
  sources: MapSources,
  size: ViewSize,
  uncoveredHeight: number,
  {
    frame,
    reframeOn,
    centre,
    keptInSight,
    initialCamera,
    isInteractive = true,
  }: CameraOptions,
): CameraControl {
  const { view } = useMapStore();
  const [wanted, setWanted] = useState(() =>
    frame ? framing(frame, size) : (initialCamera ?? view.getState().camera),
  );

  const range = planZoomRange(sources, wanted, size);
  const { maxZoom } = range;
  // A map that cannot be moved must show its whole frame, even without tiles.
  const minZoom = isInteractive
    ? range.minZoom
    : Math.min(range.minZoom, wanted.zoom);
  const camera = useMemo(
    () => clampZoom(wanted, { minZoom, maxZoom }),
    [wanted, minZoom, maxZoom],
  );

  const [reported, setReported] = useState<MapCamera | null>(null);
  const [target, setTarget] = useState(camera);
  if (camera !== reported && camera !== target) setTarget(camera);

  const showFrame = useEffectEvent(() => {
    if (frame) setWanted(framing(frame, size));
  });
  const frameValues = frame?.join();
  const fittedSize = isInteractive ? null : size;
  useEffect(() => showFrame(), [frameValues, reframeOn, fittedSize]);

  useEffect(() => {
    if (!centre) return;
    setWanted(({ zoom }) => ({
      lat: centre.lat,
      lon: centre.lon,
      zoom: Math.max(zoom, WIDEST_CENTRING_ZOOM),
    }));
  }, [centre]);

  const uncover = useEffectEvent((point: LatLon) => {
    const { y } = viewPointOf(camera, size, point);
    const hiddenBy = y + CLEARANCE_PT - uncoveredHeight;
    if (hiddenBy > 0 && y <= size.height)
      setWanted(raised(camera, size, hiddenBy));
  });
  useEffect(() => {
    if (keptInSight) uncover(keptInSight);
  }, [keptInSight, uncoveredHeight]);

  function followView({ lat, lon, zoom }: MapCamera): void {
    if (!isInteractive) return;
    const atRest = { lat, lon, zoom: Number(zoom.toFixed(ZOOM_DECIMALS)) };
    setReported(atRest);
    setWanted(atRest);
  }

  return { camera, target, zoomRange: { minZoom, maxZoom }, followView };
}
