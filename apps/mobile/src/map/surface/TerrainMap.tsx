import type { LatLon, ViewSize } from "@lavina/domain";
import {
  useEffect,
  useEffectEvent,
  useMemo,
  type ComponentType,
  type ReactNode,
} from "react";
import { ScrollView, View } from "react-native";
import { FloatingCard, PassThrough } from "../../components";
import { TestIds } from "../../constants";
import { useSize } from "../../hooks";
import { useLocale, useServices, type MapViewProps } from "../../providers";
import { findGaps, type Gaps } from "../plan/gaps";
import { planOverlays } from "../plan/overlays";
import { CAMERA_ZOOMS } from "../plan/sources";
import type { Viewport } from "../plan/viewport";
import { useMapStore } from "../store";
import { useMapSources, type LayerOptions } from "../useMapSources";
import { CentreAction } from "./CentreAction";
import { Credit } from "./Credit";
import { Crosshair } from "./Crosshair";
import { NoMapKey } from "./NoMapKey";
import { ScaleBar } from "./ScaleBar";
import { useBackdrop } from "./useBackdrop";
import { useCamera, type CameraOptions } from "./useCamera";
import { useFileRevision } from "./useFileRevision";
import { useMapNames } from "./useMapNames";

const NONE: never[] = [];

type Shapes = Pick<
  MapViewProps,
  "tiles" | "polygons" | "circles" | "lines" | "markers"
>;

export type PanelContext = { gaps: Gaps; onZoom: (zoom: number) => void };

type TerrainMapProps = CameraOptions &
  LayerOptions &
  Partial<Shapes> & {
    /** Marks the centre. */
    hasCrosshair?: boolean;
    hasScaleBar?: boolean;
    /** Float at the top. */
    buttons?: ReactNode;
    /** The content of the panel at the bottom. Without one, a missing map is said in the small print. */
    renderPanel?: (context: PanelContext) => ReactNode;
    /** Called at first, and whenever the map has come to rest or changed its size. */
    onViewportChange?: (viewport: Viewport) => void;
    onLongPress?: (point: LatLon) => void;
  };

type SurfaceProps = TerrainMapProps & {
  Map: ComponentType<MapViewProps>;
  size: ViewSize;
};

function Surface({
  Map,
  size,
  isPlain,
  showsSlope,
  hasCrosshair = false,
  hasScaleBar = true,
  tiles = NONE,
  polygons = NONE,
  circles = NONE,
  lines = NONE,
  markers = NONE,
  buttons,
  renderPanel,
  onViewportChange,
  onLongPress,
  ...cameraOptions
}: SurfaceProps): ReactNode {
  const { t } = useLocale();
  const { catalogue } = useMapStore();
  const sources = useMapSources({ isPlain, showsSlope });
  const { camera, target, moveCamera, followView } = useCamera(
    sources,
    size,
    cameraOptions,
  );
  const viewport = useMemo(() => ({ camera, size }), [camera, size]);
  const mapNames = useMapNames(sources, camera, size);
  const backdrop = useBackdrop(viewport);
  const fileRevision = useFileRevision(sources, viewport);
  const overlays = useMemo(
    () => planOverlays(sources, viewport, fileRevision),
    [sources, viewport, fileRevision],
  );
  const gaps = useMemo(() => findGaps(sources, viewport), [sources, viewport]);

  const handleViewportChange = useEffectEvent(() => {
    onViewportChange?.(viewport);
    // Its back-off would leave "not answering" on a map that loads again.
    if (sources.server.status === "unanswered") void catalogue.refresh();
  });
  useEffect(() => handleViewportChange(), [viewport]);

  const map = (
    <Map
      camera={target}
      {...CAMERA_ZOOMS}
      isInteractive={cameraOptions.isInteractive ?? true}
      tiles={[...overlays, ...tiles]}
      polygons={[...backdrop, ...polygons]}
      circles={circles}
      lines={lines}
      markers={markers}
      onCameraChange={followView}
      onLongPress={onLongPress}
    />
  );
  return (
    <>
      {onLongPress ? (
        <CentreAction
          onActivate={() => onLongPress({ lat: camera.lat, lon: camera.lon })}
        >
          {map}
        </CentreAction>
      ) : (
        map
      )}
      {hasCrosshair && <Crosshair viewport={viewport} markers={markers} />}
      <PassThrough className="grow">
        {hasScaleBar && <ScaleBar camera={camera} />}
        {buttons}
      </PassThrough>
      {renderPanel && (
        <FloatingCard className="mx-4 mb-1.5 mt-2 shrink">
          <ScrollView
            alwaysBounceVertical={false}
            className="grow-0 rounded-2xl"
          >
            {renderPanel({
              gaps,
              onZoom: (zoom) => moveCamera({ ...camera, zoom }),
            })}
          </ScrollView>
        </FloatingCard>
      )}
      <Credit
        note={!renderPanel && gaps.map ? t(`map.mapGap.${gaps.map}`) : mapNames}
        credit={sources.catalogue?.credit}
      />
    </>
  );
}

/** The app's one map. It fills its parent and decides for itself which tiles to draw, and from where. */
export function TerrainMap(props: TerrainMapProps): ReactNode {
  const { Map } = useServices().mapView;
  const [size, onLayout] = useSize();
  return (
    <View
      testID={TestIds.terrainMap}
      onLayout={onLayout}
      className="flex-1 overflow-hidden bg-ground"
    >
      {Map ? (
        size && <Surface {...props} Map={Map} size={size} />
      ) : (
        <>
          {props.buttons}
          <NoMapKey hasRoom={props.isInteractive ?? true} />
        </>
      )}
    </View>
  );
}
