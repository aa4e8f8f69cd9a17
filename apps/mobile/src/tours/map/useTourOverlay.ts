import type { RatedCrux, SampledTrack } from "@lavina/domain";
import { useMemo } from "react";
import { useLocale } from "../../providers";
import { selectCruxes } from "../cruxes/selectCruxes";
import { getTourFrame } from "./frames";
import {
  createCruxMarker,
  createTrackOverlay,
  MAX_CRUX_MARKER_COUNT,
  type TrackOverlay,
} from "./trackOverlay";

/** For an interactive map: the track, with a button at each crux. `onOpenCrux` must be stable. */
export function useTourOverlay(
  sampledTrack: SampledTrack | null,
  cruxes: RatedCrux[],
  onOpenCrux: (cruxNumber: number) => void,
): TrackOverlay | null {
  const { t } = useLocale();
  const overlay = useMemo(
    () => sampledTrack && createTrackOverlay(sampledTrack),
    [sampledTrack],
  );
  return useMemo(() => {
    if (!sampledTrack || !overlay) return null;
    const cruxMarkers = selectCruxes(cruxes, MAX_CRUX_MARKER_COUNT).map(
      (crux) => ({
        ...createCruxMarker(sampledTrack.samples, crux),
        action: {
          label: t("tours.crux.number", { number: crux.number }),
          onPress: () => onOpenCrux(crux.number),
        },
      }),
    );
    return {
      ...overlay,
      bbox: getTourFrame(overlay.bbox),
      // The last marker lies on top, and that should be the most severe crux's.
      markers: [...overlay.markers, ...cruxMarkers.reverse()],
    };
  }, [sampledTrack, overlay, cruxes, onOpenCrux, t]);
}
