import {
  bboxContains,
  bboxInView,
  type LatLon,
  type MultiPolygon,
  type ProblemType,
} from "@lavina/domain";
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import { useStore } from "zustand";
import { useBulletin } from "../../bulletin";
import { TestIds } from "../../constants";
import { useHaptics } from "../../hooks";
import type { MapLine, MapMarker } from "../../providers";
import { useBulletinLayer } from "../bulletin/useBulletinLayer";
import { LayersSheet } from "../layers/LayersSheet";
import type { Viewport } from "../plan/viewport";
import { PointCard } from "../point/PointCard";
import { PressTip } from "../point/PressTip";
import { PositionHint } from "../position/PositionHint";
import { useLocate } from "../position/useLocate";
import { usePositionShapes } from "../position/usePositionShapes";
import { useMapStore } from "../store";
import { TerrainMap, type PanelContext } from "../surface/TerrainMap";
import type { CameraOptions } from "../surface/useCamera";
import { Legend } from "./Legend";
import { MapButtons } from "./MapButtons";
import { MapNotes } from "./MapNotes";
import { outlineOf } from "./outline";
import { omitOverlappedMarkers } from "./overlappedMarkers";
import { ProblemFilter } from "./ProblemFilter";
import { RegionChip } from "./RegionChip";
import { useOnTheWayInsets } from "./useOnTheWayInsets";

/** On a narrower map, the chip has no room for a summary or a rose. */
const FULL_CHIP_MIN_WIDTH_PT = 360;

type FullMapProps = Pick<CameraOptions, "frame" | "reframeOn"> & {
  /** A region to outline, and a problem to paint alone. Switching the Bulletin layer off clears it. */
  focus?: {
    polygon: MultiPolygon;
    problemType?: ProblemType;
    onClear: () => void;
  } | null;
  /** Asks the user to long-press a point for its weather. */
  isPickingWeather?: boolean;
  /** For a tour's own screen: the map stays below the status bar, and always shows the tour. */
  isBelowHeader?: boolean;
  tour: {
    name: string;
    lines: MapLine[];
    markers: MapMarker[];
    hasUnknownSlope: boolean;
    /** The panel's first row while no point is open. It brings its own padding, and on the Map tab says when the fix is old. */
    panelRow?: ReactNode;
  } | null;
  onDownload?: () => void;
  onOpenAreas: () => void;
  onOpenEmergency: () => void;
  onOpenRegion: (id: string) => void;
  onOpenWeather: (point: LatLon) => void;
};

/** The map with the user's layers, position and point card. */
export function FullMap({
  frame,
  reframeOn,
  focus,
  isPickingWeather = false,
  isBelowHeader = false,
  tour,
  onDownload,
  onOpenAreas,
  onOpenEmergency,
  onOpenRegion,
  onOpenWeather,
}: FullMapProps): ReactNode {
  const store = useMapStore();
  const playHaptic = useHaptics();
  const position = usePositionShapes();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const locating = useLocate(viewport);
  const [point, setPoint] = useState<LatLon | null>(null);
  const [isLayersOpen, setLayersOpen] = useState(false);
  const bulletin = useBulletinLayer(viewport, focus?.problemType);
  const filterType =
    bulletin.mode === "slopes" ? focus?.problemType : undefined;

  const clearFocus = useEffectEvent(() => focus?.onClear());
  useEffect(
    () =>
      store.view.subscribe(({ choices }, previous) => {
        if (previous.choices.bulletin && !choices.bulletin) clearFocus();
      }),
    [store],
  );

  const [isRestored, setRestored] = useState(false);
  useEffect(
    () => void store.view.restore().then(() => setRestored(true)),
    [store],
  );

  // A card left open would pass for the slope and danger of the place now in view.
  useEffect(() => setPoint(null), [reframeOn]);
  function handleViewportChange(next: Viewport): void {
    setViewport(next);
    if (point && !bboxContains(bboxInView(next.camera, next.size), point))
      setPoint(null);
    void store.rememberCamera(next.camera);
  }

  // The point card names its own region, and two levels at once would invite a mix-up.
  const { regionAt } = useBulletin();
  const centreRegion = viewport && !point ? regionAt(viewport.camera) : null;

  const isTourChosen = useStore(store.view, ({ choices }) => choices.tour);
  const shownTour = isTourChosen || isBelowHeader ? tour : null;
  const tourRow = point ? null : shownTour?.panelRow;
  const onTheWayInsets = useOnTheWayInsets(
    shownTour !== null && !isBelowHeader && !focus,
  );
  const polygon = focus?.polygon;
  const tourLines = shownTour?.lines;
  const lines = useMemo(
    () => [...(polygon ? outlineOf(polygon) : []), ...(tourLines ?? [])],
    [polygon, tourLines],
  );
  const markers: MapMarker[] = [
    ...(bulletin.markers ?? []),
    ...(viewport
      ? omitOverlappedMarkers(shownTour?.markers ?? [], viewport)
      : []),
    ...position.markers,
  ];
  if (point) markers.push({ id: TestIds.pressedPoint, kind: "pressed", point });

  function renderPanel({ gaps, onZoom }: PanelContext): ReactNode {
    if (!viewport) return null;
    return (
      <>
        {tourRow}
        <PositionHint
          locating={locating}
          saysFixAge={!tourRow || isBelowHeader}
        />
        {!point && <PressTip isPickingWeather={isPickingWeather} />}
        <MapNotes
          gaps={gaps}
          zoom={viewport.camera.zoom}
          mode={bulletin.mode}
          isPointOpen={point !== null}
          hasTourRow={Boolean(tourRow)}
          hasUnknownTrackSlope={shownTour?.hasUnknownSlope ?? false}
          onZoom={onZoom}
        />
        {point ? (
          <PointCard
            point={point}
            onOpenRegion={onOpenRegion}
            onOpenWeather={onOpenWeather}
            onClose={() => setPoint(null)}
          />
        ) : (
          <Legend
            mode={bulletin.mode}
            viewport={viewport}
            problemType={focus?.problemType}
            slopeGap={gaps.slope}
          />
        )}
      </>
    );
  }

  if (!isRestored) return null;
  return (
    <>
      <TerrainMap
        frame={frame}
        minFrameInsets={onTheWayInsets}
        reframeOn={reframeOn}
        centre={locating.centre}
        showsSlope={bulletin.showsSlope}
        hasCrosshair={centreRegion !== null}
        tiles={bulletin.tiles}
        polygons={bulletin.polygons}
        circles={position.circles}
        lines={lines}
        markers={markers}
        onViewportChange={handleViewportChange}
        onLongPress={(pressed) => {
          playHaptic("longPress");
          setPoint(pressed);
        }}
        renderPanel={renderPanel}
        buttons={
          <MapButtons
            isBelowHeader={isBelowHeader}
            isLocating={locating.isWaitingForFix}
            onDownload={onDownload}
            onLayers={() => setLayersOpen(true)}
            onLocate={() => {
              setPoint(null);
              locating.locate();
            }}
            onEmergency={onOpenEmergency}
          >
            {viewport && centreRegion && (
              <RegionChip
                region={centreRegion}
                isNarrow={viewport.size.width < FULL_CHIP_MIN_WIDTH_PT}
                hasRose={!filterType}
                onPress={() => onOpenRegion(centreRegion.id)}
              />
            )}
            {focus && filterType && (
              <ProblemFilter type={filterType} onClear={focus.onClear} />
            )}
          </MapButtons>
        }
      />
      {isLayersOpen && (
        <LayersSheet
          tourName={tour?.name ?? null}
          hasTourSwitch={!isBelowHeader}
          onOpenAreas={onOpenAreas}
          onClose={() => setLayersOpen(false)}
        />
      )}
    </>
  );
}
