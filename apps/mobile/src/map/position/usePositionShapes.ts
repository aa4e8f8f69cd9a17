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
    const isFixOld = isOld(fix, nowMs);
    const circleColor = isFixOld ? MapColors.oldAccuracy : MapColors.accuracy;
    const dot: MapMarker = {
      id: TestIds.positionDot,
      point: fix,
      kind: isFixOld ? "oldPosition" : "position",
    };
    return {
      markers: [dot],
      circles: fix.accuracyM
        ? [{ centre: fix, radiusM: fix.accuracyM, color: circleColor }]
        : [],
    };
  }, [fix, nowMs]);
}
