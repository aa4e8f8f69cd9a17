import {
  findForecastArea,
  headlineRating,
  memoizeByIdentity,
  mergeShapes,
  type Region,
} from "@lavina/domain";
import { memo, type ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { DangerColors, Palettes } from "../../constants";
import { useTheme } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { LevelPatterns } from "./LevelPatterns";
import {
  fitBox,
  formatTransform,
  getBounds,
  getMapPath,
  getViewPath,
} from "./projection";
import { SelectionOutline } from "./SelectionOutline";

const ASPECT_RATIO = 1.55;
const MARGIN = 2;

const getCountry = memoizeByIdentity((regions: Region[]) => ({
  bounds: getBounds(regions),
  path: getMapPath(
    mergeShapes(regions.flatMap(({ polygon }) => polygon ?? [])),
  ),
}));

type LocatorMapProps = {
  regionId: string;
  /** The height is `width` / 1.55. */
  width: number;
  /** False shows only the region's forecast area. */
  marksRegion?: boolean;
};

/** A static map of where a region is, and of the regions that share its forecast. */
export const LocatorMap = memo(function LocatorMap({
  regionId,
  width,
  marksRegion = true,
}: LocatorMapProps): ReactNode {
  const { colors } = useTheme();
  const { regions, regionById } = useBulletin();
  const country = getCountry(regions);
  if (country.path === "") return null;

  const height = width / ASPECT_RATIO;
  const camera = fitBox(country.bounds, { width, height }, MARGIN);
  const polygon = regionById.get(regionId)?.polygon;
  const area = findForecastArea(regions, regionId);
  const ratedPath = area && {
    rating: headlineRating(area.forecast),
    path: getViewPath(area.polygon, camera),
  };
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
    >
      <Path
        d={country.path}
        transform={formatTransform(camera)}
        fill={colors.muted}
        fillOpacity={0.25}
      />
      {ratedPath && (
        <>
          <Path
            d={ratedPath.path}
            fillRule="evenodd"
            fill={DangerColors[ratedPath.rating.level]}
            stroke={Palettes.light.ink}
            strokeWidth={0.6}
            strokeLinejoin="round"
          />
          <LevelPatterns areas={[ratedPath]} />
        </>
      )}
      {marksRegion && polygon && (
        <SelectionOutline path={getViewPath(polygon, camera)} width={1.5} />
      )}
    </Svg>
  );
});
