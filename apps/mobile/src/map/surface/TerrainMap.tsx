import type { LatLon, MapCamera, ViewSize } from "@lavina/domain";
import {
  useEffect,
  useEffectEvent,
  useMemo,
  type ComponentType,
  type ReactNode,
} from "react";
import { ScrollView, View } from "react-native";
import { TestIds } from "../../constants";
import { useSize } from "../../hooks";
import {
  useLocale,
  useServices,
  type MapCircle,
  type MapLine,
  type MapMarker,
  type MapViewProps,
} from "../../providers";
import { MapColors } from "../colors";
import { mapGapIn, planShade, slopeGapIn } from "../plan/gaps";
import { planOverlays } from "../plan/overlays";
import { useMapSources } from "../useMapSources";
import { isRouteLayer } from "../view";
import { CentreAction } from "./CentreAction";
import { Credit } from "./Credit";
import { Legend } from "./Legend";
import { NoMapKey } from "./NoMapKey";
import { PassThrough } from "./PassThrough";
import { useCamera, type CameraOptions } from "./useCamera";
import { useMapNames } from "./useMapNames";
import { useReachCheck } from "./useReachCheck";

const NONE: never[] = [];

type TerrainMapProps = CameraOptions & {
  /** The topo map alone, whatever layers the user has chosen. */
  isPlain?: boolean;
  circles?: MapCircle[];
  lines?: MapLine[];
  markers?: MapMarker[];
  hasUnknownTrackSlope?: boolean;
  /** Float at the top. */
  buttons?: ReactNode;
  /** Float above the legend. */
  cards?: ReactNode;
  /** Called at first, and whenever the map has come to rest or changed its size. */
  onCameraChange?: (camera: MapCamera, size: ViewSize) => void;
  onLongPress?: (point: LatLon) => void;
};

type SurfaceProps = TerrainMapProps & {
  Map: ComponentType<MapViewProps>;
  size: ViewSize;
};

function Surface({
  Map,
  size,
  isPlain = false,
  circles = NONE,
  lines = NONE,
  markers = NONE,
  hasUnknownTrackSlope = false,
  buttons,
  cards,
  onCameraChange,
  onLongPress,
  ...cameraOptions
}: SurfaceProps): ReactNode {
  const { t } = useLocale();
  const { isInteractive = true } = cameraOptions;
  const sources = useMapSources(isPlain);
  const [uncovered, onUncoveredLayout] = useSize();
  const { camera, target, zoomRange, followView } = useCamera(
    sources,
    size,
    (uncovered ?? size).height,
    cameraOptions,
  );
  const mapNames = useMapNames(sources, camera, size);
  useReachCheck(camera, sources.layers);

  const reportCamera = useEffectEvent(() => onCameraChange?.(camera, size));
  useEffect(() => void reportCamera(), [camera, size]);

  const { tiles, shade, mapGap, slopeGap } = useMemo(
    () => ({
      tiles: planOverlays(sources, camera, size),
      shade: planShade(sources, camera, size).map((bbox) => ({
        bbox,
        color: MapColors.shade,
      })),
      mapGap: mapGapIn(sources, camera, size),
      slopeGap: slopeGapIn(sources, camera, size),
    }),
    [sources, camera, size],
  );

  const map = (
    <Map
      camera={target}
      {...zoomRange}
      isInteractive={isInteractive}
      tiles={tiles}
      rectangles={shade}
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
      <PassThrough className="grow" onLayout={onUncoveredLayout}>
        {buttons}
      </PassThrough>
      <ScrollView
        tabIndex={cards ? 0 : undefined}
        alwaysBounceVertical={false}
        className="grow-0"
        contentContainerClassName="gap-2 px-4 py-2"
      >
        {cards}
        <Legend
          hasSlope={sources.layers.includes("slope")}
          hasRoutes={sources.layers.some(isRouteLayer)}
          hasUnknownTrackSlope={hasUnknownTrackSlope}
          mapGap={isInteractive ? mapGap : null}
          slopeGap={isPlain ? null : slopeGap}
        />
      </ScrollView>
      {/* A still map cannot be moved out from under a card, so its gap goes into the small print. */}
      <Credit
        note={isInteractive ? mapNames : mapGap && t(`map.mapGap.${mapGap}`)}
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
