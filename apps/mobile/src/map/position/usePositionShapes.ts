import { useMemo } from "react";
import { TestIds } from "../../constants";
import { useNow, usePosition } from "../../hooks";
import type { MapCircle, MapMarker } from "../../providers";
import { MapColors } from "../colors";
import { isOld } from "./fixAge";

type PositionShapes = { markers: MapMarker[]; circles: MapCircle[] };

/** The dot and its circle of accuracy: blue, or grey once the fix is old. */
export function usePositionShapes(): PositionShapes {
  const fix = usePosition((state) => state.fix);
  const nowMs = useNow();
  return useMemo(() => {
    if (!fix) return { markers: [], circles: [] };
    const [dotColor, circleColor] = isOld(fix, nowMs)
      ? [MapColors.oldPosition, MapColors.oldAccuracy]
      : [MapColors.position, MapColors.accuracy];
    const dot = {
      id: TestIds.positionDot,
      point: fix,
      color: dotColor,
      ringColor: MapColors.halo,
    };
    return {
      markers: [dot],
      circles: fix.accuracyM
        ? [{ centre: fix, radiusM: fix.accuracyM, color: circleColor }]
        : [],
    };
  }, [fix, nowMs]);
}
