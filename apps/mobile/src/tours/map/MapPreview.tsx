import type { RatedCrux, SampledTrack } from "@lavina/domain";
import { useMemo, useState, type ReactNode } from "react";
import { Card, Touchable } from "../../components";
import { TerrainMap, type Viewport } from "../../map";
import { useLocale } from "../../providers";
import { groupCruxesByColor } from "../cruxes/cruxColors";
import { selectCruxes } from "../cruxes/selectCruxes";
import { spreadMarkers } from "./spreadMarkers";
import {
  createCruxMarker,
  createHalos,
  createTrackOverlay,
} from "./trackOverlay";

const MAX_MARKER_COUNT = 14;
const TRACK_POINT_COUNT = 100;

type MapPreviewProps = {
  sampledTrack: SampledTrack;
  cruxes: RatedCrux[];
  onPress: () => void;
};

export function MapPreview({
  sampledTrack,
  cruxes,
  onPress,
}: MapPreviewProps): ReactNode {
  const { t } = useLocale();
  const { samples } = sampledTrack;
  const [view, setView] = useState<Viewport>();
  const overlay = useMemo(
    () => createTrackOverlay(sampledTrack),
    [sampledTrack],
  );
  const lines = useMemo(
    () =>
      groupCruxesByColor(cruxes)
        .flatMap((group) => createHalos(samples, group.cruxes, group.color))
        .concat(overlay.lines),
    [samples, cruxes, overlay],
  );
  const markers = useMemo(() => {
    if (!view) return overlay.markers;
    const stride = Math.ceil(samples.length / TRACK_POINT_COUNT);
    const cruxMarkers = spreadMarkers(
      selectCruxes(cruxes, MAX_MARKER_COUNT).map((crux) =>
        createCruxMarker(samples, crux, (crux.fromM + crux.toM) / 2),
      ),
      {
        trackPoints: samples.filter((_, index) => index % stride === 0),
        markers: overlay.markers,
      },
      view,
    );
    return [...overlay.markers, ...cruxMarkers];
  }, [samples, cruxes, overlay, view]);

  return (
    <Card className="h-[256px]">
      <TerrainMap
        isPlain
        hasScaleBar={false}
        isInteractive={false}
        frame={overlay.bbox}
        lines={lines}
        markers={markers}
        onViewportChange={setView}
      />
      <Touchable
        aria-label={t("tours.map")}
        onPress={() => onPress()}
        className="absolute inset-0 active:bg-black/10"
      />
    </Card>
  );
}
