import { mergeRegions, type Region } from "@lavina/domain";
import { memo, type ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";
import { useStore } from "zustand";
import { Deferred } from "../../components";
import { Palettes, TestIds } from "../../constants";
import type { Size } from "../../hooks";
import { useTheme } from "../../providers";
import { useBulletin, useBulletinStore } from "../BulletinProvider";
import { OutdatedHatching } from "../symbols/OutdatedHatching";
import { useIsBulletinOutdated } from "../useForecastFormat";
import type { Camera } from "./camera";
import type { MapLayer } from "./layers";
import { LevelPatterns, PATTERN_SIZE } from "./LevelPatterns";
import { MapLabels } from "./MapLabels";
import { PositionDot } from "./PositionDot";
import {
  formatTransform,
  getMapPath,
  getMergedPath,
  getSvgFrame,
  getViewPath,
} from "./projection";
import { SelectionOutline } from "./SelectionOutline";

const { ink } = Palettes.light;

type LayerProps = { layer: MapLayer };
/** `camera` takes map units to the view's points. */
type CameraProps = { camera: Camera };

/** Independent of the camera, so a pan or zoom renders none of them again. */
const RegionPaths = memo(function RegionPaths({
  layer,
}: LayerProps): ReactNode {
  const { colors } = useTheme();
  const fillById = new Map(
    layer.areas.flatMap(({ regions, fill }) =>
      regions.map(({ id }) => [id, fill]),
    ),
  );
  return useBulletin().regions.map(
    ({ id, polygon }) =>
      polygon && (
        <Path
          key={id}
          testID={TestIds.region(id)}
          d={getMapPath(polygon)}
          fill={fillById.get(id) ?? colors.unrated}
        />
      ),
  );
});

function Lakes({ camera }: CameraProps): ReactNode {
  const { colors } = useTheme();
  const lakes = useStore(
    useBulletinStore().lakes,
    (state) => state.cached?.value.lakes,
  );
  if (!lakes?.length) return null;
  return (
    <Path
      d={lakes.map(getMapPath).join("")}
      transform={formatTransform(camera)}
      fillRule="evenodd"
      fill={colors.water}
    />
  );
}

function AreaBorders({ layer, camera }: LayerProps & CameraProps): ReactNode {
  const unitsPerPoint = 1 / camera.zoom;
  const dashes = [2 * unitsPerPoint, 4 * unitsPerPoint];
  return (
    <Path
      key={layer.view}
      d={layer.areas.map(({ regions }) => getMergedPath(regions)).join("")}
      transform={formatTransform(camera)}
      fill="none"
      stroke={ink}
      strokeWidth={1.3 * unitsPerPoint}
      strokeDasharray={layer.view === "outlook" ? dashes : undefined}
      strokeLinejoin="round"
    />
  );
}

/** The patterns and borders over the regions' fills. */
const AreaOverlay = memo(function AreaOverlay({
  layer,
  camera,
}: LayerProps & CameraProps): ReactNode {
  const isOutdated = useIsBulletinOutdated();
  // No lakes here: they would read as snow.
  if (layer.view === "newSnow") {
    if (!isOutdated) return null;
    const shape = mergeRegions(layer.areas.flatMap(({ regions }) => regions));
    return (
      <OutdatedHatching
        testID={TestIds.hatching}
        d={getViewPath(shape, camera)}
        fillRule="evenodd"
        size={PATTERN_SIZE}
        color={ink}
      />
    );
  }
  return (
    <>
      <LevelPatterns areas={layer.areas} camera={camera} />
      <Deferred>
        <Lakes camera={camera} />
        <AreaBorders layer={layer} camera={camera} />
      </Deferred>
    </>
  );
});

type MapPictureProps = LayerProps &
  CameraProps & { view: Size; outlinedRegions?: Region[] };

export function MapPicture({
  layer,
  camera,
  view,
  outlinedRegions = [],
}: MapPictureProps): ReactNode {
  const outlinePath = getViewPath(mergeRegions(outlinedRegions), camera);

  return (
    <Svg aria-hidden {...getSvgFrame(view)}>
      <G
        transform={formatTransform(camera)}
        fillRule="evenodd"
        stroke={ink}
        strokeOpacity={0.22}
        strokeWidth={0.6 / camera.zoom}
        strokeLinejoin="round"
      >
        <RegionPaths layer={layer} />
      </G>
      <G pointerEvents="none">
        <AreaOverlay layer={layer} camera={camera} />
        {outlinePath !== "" && (
          <SelectionOutline path={outlinePath} width={3} />
        )}
        <Deferred>
          <MapLabels layer={layer} camera={camera} view={view} />
        </Deferred>
        <PositionDot camera={camera} />
      </G>
    </Svg>
  );
}
