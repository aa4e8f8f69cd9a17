import { ratingDuring, type Period } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import Svg, { Defs, G, Path } from "react-native-svg";
import { useStore } from "zustand";
import { DangerColors, Palettes, TestIds } from "../../constants";
import type { Size } from "../../hooks";
import { useTheme } from "../../providers";
import { useBulletin, useBulletinStore } from "../BulletinProvider";
import { Chequer, Hatching, usePatternId } from "../symbols/patterns";
import type { Camera } from "./camera";
import type { FittedMap } from "./fittedMap";
import { MapLabels } from "./MapLabels";
import type { ShadedRegion } from "./placeLabels";

const PATTERN_SIZE = 8;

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
  const { regionById, freshness } = useBulletin();
  const lakes = useStore(
    useBulletinStore().lakes,
    (state) => state.held?.value.lakes,
  );
  const id = usePatternId();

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
  const regionPaths = useMemo(() => {
    const fills = { ...DangerColors, 5: `url(#${id}five)` };
    return regions.map(({ id: regionId, path, level }) => (
      <Path
        key={regionId}
        testID={TestIds.region(regionId)}
        d={path}
        fillRule="evenodd"
        fill={level ? fills[level] : colors.unrated}
        stroke={level ? Palettes.light.ink : colors.muted}
        strokeOpacity={0.3}
      />
    ));
  }, [regions, colors, id]);
  const lakesPath = useMemo(
    () => lakes?.map(map.pathOf).join(""),
    [lakes, map],
  );

  const { width, height } = view;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
    >
      <Defs>
        <Chequer id={`${id}five`} size={PATTERN_SIZE / camera.zoom} />
        <Hatching
          id={`${id}old`}
          size={PATTERN_SIZE / camera.zoom}
          color={Palettes.light.ink}
        />
      </Defs>
      <G
        transform={`translate(${camera.x} ${camera.y}) scale(${camera.zoom})`}
        strokeWidth={0.5 / Math.sqrt(camera.zoom)}
        strokeLinejoin="round"
      >
        {regionPaths}
        <G pointerEvents="none">
          {freshness === "outdated" && (
            <Path
              testID={TestIds.hatching}
              d={regions
                .map((region) => (region.level ? region.path : ""))
                .join("")}
              fillRule="evenodd"
              fill={`url(#${id}old)`}
            />
          )}
          {lakesPath ? (
            <Path d={lakesPath} fillRule="evenodd" fill={colors.water} />
          ) : null}
        </G>
      </G>
      <MapLabels map={map} regions={regions} camera={camera} view={view} />
    </Svg>
  );
}
