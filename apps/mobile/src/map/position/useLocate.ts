import { viewPointOf, type LatLon } from "@lavina/domain";
import { useState } from "react";
import { useGps, usePosition } from "../../hooks";
import { usePositionStore } from "../../lib";
import type { Viewport } from "../plan/viewport";

/** A map view reports an unmoved camera again, rounded differently. */
const MIN_MOVE_PT = 8;

export type Locating = {
  /** A new object for each time that the map should centre on the user. */
  centre: LatLon | null;
  isWaitingForFix: boolean;
  isHintClosed: boolean;
  locate(): void;
  closeHint(): void;
};

function hasCentreMoved({ camera, size }: Viewport, centre: LatLon): boolean {
  const { x, y } = viewPointOf(camera, size, centre);
  return Math.hypot(x - size.width / 2, y - size.height / 2) >= MIN_MOVE_PT;
}

/**
 * A tap asks for permission, and centres the map as soon as there is a fix, even after a trip to
 * the settings. Moving the map meanwhile cancels that, since a first fix can take minutes.
 */
export function useLocate(viewport: Viewport | null): Locating {
  const position = usePositionStore();
  const { access, fix } = usePosition((state) => state);
  const [centre, setCentre] = useState<LatLon | null>(null);
  const [viewportAtTap, setViewportAtTap] = useState<Viewport | null>(null);
  const [isHintClosed, setHintClosed] = useState(false);
  useGps();

  if (viewportAtTap && viewport) {
    if (fix) setCentre({ lat: fix.lat, lon: fix.lon });
    if (fix || hasCentreMoved(viewportAtTap, viewport.camera))
      setViewportAtTap(null);
  }

  return {
    centre,
    isWaitingForFix: viewportAtTap !== null && access === "granted",
    isHintClosed,
    locate() {
      setViewportAtTap(viewport);
      setHintClosed(false);
      void position.requestAccess();
    },
    closeHint: () => setHintClosed(true),
  };
}
