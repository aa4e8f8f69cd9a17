import {
  bboxContains,
  bboxInView,
  type BBox,
  type LatLon,
  type MapCamera,
  type Region,
  type ViewSize,
} from "@lavina/domain";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { regionName } from "../../bulletin";
import { TestIds } from "../../constants";
import { useLocale, type MapLine, type MapMarker } from "../../providers";
import { LayersSheet } from "../layers/LayersSheet";
import { PointCard } from "../point/PointCard";
import { PressTip } from "../point/PressTip";
import { EmergencySheet } from "../position/EmergencySheet";
import { PositionHint } from "../position/PositionHint";
import { useLocate } from "../position/useLocate";
import { usePositionShapes } from "../position/usePositionShapes";
import { useMapStore } from "../store";
import { FloatingCard } from "../surface/FloatingCard";
import { TerrainMap } from "../surface/TerrainMap";
import { MapButtons } from "./MapButtons";
import { outlineOf } from "./outline";

function pointMarker(point: LatLon): MapMarker {
  return {
    id: TestIds.pressedPoint,
    point,
    kind: "pressed",
  };
}

type FullMapProps = {
  frame: BBox | null;
  /** A new value shows the same frame again. */
  reframeOn?: unknown;
  outlined?: Region | null;
  /** Without a header, the map reaches under the status bar. */
  isBelowHeader?: boolean;
  tour: {
    name: string;
    lines: MapLine[];
    markers: MapMarker[];
    hasUnknownSlope: boolean;
    /** The panel's first row while the tour is shown and no point is open. It brings its own padding. */
    panelRow?: ReactNode;
  } | null;
  onClearOutline?: () => void;
  onDownload?: () => void;
  onOpenAreas: () => void;
  onOpenRegion: (id: string) => void;
  onOpenWeather: (point: LatLon) => void;
};

export function FullMap({
  frame,
  reframeOn,
  outlined = null,
  isBelowHeader = false,
  tour,
  onClearOutline,
  onDownload,
  onOpenAreas,
  onOpenRegion,
  onOpenWeather,
}: FullMapProps): ReactNode {
  const locale = useLocale();
  const store = useMapStore();
  const locating = useLocate();
  const position = usePositionShapes();
  const [point, setPoint] = useState<LatLon | null>(null);
  const [sheet, setSheet] = useState<"layers" | "emergency" | null>(null);
  const closeSheet = (): void => setSheet(null);

  const [isRestored, setRestored] = useState(false);
  useEffect(
    () => void store.view.restore().then(() => setRestored(true)),
    [store],
  );

  // A card left open would pass for the slope and danger of the place now in view.
  useEffect(() => setPoint(null), [reframeOn]);
  function followCamera(camera: MapCamera, size: ViewSize): void {
    if (point && !bboxContains(bboxInView(camera, size), point)) setPoint(null);
    void store.rememberCamera(camera);
  }

  const shownTour = useStore(store.view, ({ choices }) =>
    choices.tour ? tour : null,
  );
  const polygon = outlined?.polygon;
  const lines = useMemo(
    () => [...(polygon ? outlineOf(polygon) : []), ...(shownTour?.lines ?? [])],
    [polygon, shownTour],
  );
  const markers = useMemo(
    () => [
      ...(shownTour?.markers ?? []),
      ...position.markers,
      ...(point ? [pointMarker(point)] : []),
    ],
    [shownTour, position, point],
  );

  if (!isRestored) return null;
  return (
    <>
      <TerrainMap
        frame={frame}
        reframeOn={reframeOn}
        centre={locating.centre}
        keptInSight={point}
        circles={position.circles}
        lines={lines}
        markers={markers}
        hasUnknownTrackSlope={shownTour?.hasUnknownSlope}
        onCameraChange={followCamera}
        onLongPress={setPoint}
        buttons={
          <MapButtons
            outlinedName={outlined && regionName(outlined, locale)}
            isBelowHeader={isBelowHeader}
            isLocating={locating.isWaitingForFix}
            onClearOutline={onClearOutline}
            onDownload={onDownload}
            onLayers={() => setSheet("layers")}
            onLocate={locating.locate}
            onEmergency={() => setSheet("emergency")}
          />
        }
        cards={
          point ? (
            <PointCard
              point={point}
              onOpenRegion={onOpenRegion}
              onOpenWeather={onOpenWeather}
              onClose={() => setPoint(null)}
            />
          ) : (
            <>
              {shownTour?.panelRow && (
                <FloatingCard>{shownTour.panelRow}</FloatingCard>
              )}
              <PositionHint locating={locating} />
              <PressTip />
            </>
          )
        }
      />
      {sheet === "layers" && (
        <LayersSheet
          tourName={tour?.name ?? null}
          onOpenAreas={onOpenAreas}
          onClose={closeSheet}
        />
      )}
      {sheet === "emergency" && <EmergencySheet onClose={closeSheet} />}
    </>
  );
}
