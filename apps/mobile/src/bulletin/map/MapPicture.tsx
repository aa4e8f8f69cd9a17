import { ratingDuring, type Period } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";
import { useStore } from "zustand";
import { DangerColors, Palettes, TestIds } from "../../constants";
import type { Size } from "../../hooks";
import { useTheme } from "../../providers";
import { useBulletin, useBulletinStore } from "../BulletinProvider";
import type { Camera } from "./camera";
import type { FittedMap } from "./fittedMap";
import { MapLabels } from "./MapLabels";
import { MapPatterns } from "./MapPatterns";
import type { ShadedRegion } from "./placeLabels";

type MapPictureProps = {
  map: FittedMap;
  camera: Camera;
  view: Size;
  period: Period;
};

export function MapPicture({
  map,
  camera,
  view,
  period,
}: MapPictureProps): ReactNode {
  const { colors } = useTheme();
  const { regionById } = useBulletin();
  const lakes = useStore(
    useBulletinStore().lakes,
    (state) => state.cached?.value.lakes,
  );

  const regions = useMemo(
    () =>
      map.outlines
        .map((outline): ShadedRegion => {
          const region = regionById.get(outline.id);
          const rating =
            region?.forecast && ratingDuring(region.forecast, period);
          return {
            ...outline,
            name: region?.name ?? "",
            level: rating?.level ?? null,
          };
        })
        .sort((a, b) => (a.level ?? 0) - (b.level ?? 0)),
    [map, regionById, period],
  );
  const regionPaths = useMemo(
    () =>
      regions.map(({ id, path, level }) => (
        <Path
          key={id}
          testID={TestIds.region(id)}
          d={path}
          fillRule="evenodd"
          fill={level ? DangerColors[level] : colors.unrated}
          stroke={level ? Palettes.light.ink : colors.muted}
          strokeOpacity={0.3}
        />
      )),
    [regions, colors],
  );
  const lakesPath = useMemo(
    () => lakes?.map((lake) => map.pathOf(lake)).join(""),
    [lakes, map],
  );

  const { width, height } = view;
  const transform = `translate(${camera.x} ${camera.y}) scale(${camera.zoom})`;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
    >
      <G
        transform={transform}
        strokeWidth={0.5 / Math.sqrt(camera.zoom)}
        strokeLinejoin="round"
      >
        {regionPaths}
      </G>
      <G pointerEvents="none">
        <MapPatterns map={map} regions={regions} camera={camera} />
        {lakesPath ? (
          <Path
            d={lakesPath}
            transform={transform}
            fillRule="evenodd"
            fill={colors.water}
          />
        ) : null}
      </G>
      <MapLabels map={map} regions={regions} camera={camera} view={view} />
    </Svg>
  );
}
