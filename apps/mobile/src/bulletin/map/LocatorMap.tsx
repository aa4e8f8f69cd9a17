import { findForecastArea, headlineRating, mergeRegions } from "@lavina/domain";
import { memo, type ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { DangerColors, Palettes } from "../../constants";
import { useTheme } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { COUNTRY_ASPECT_RATIO, fitCountry } from "./framing";
import { LevelPatterns } from "./LevelPatterns";
import {
  formatTransform,
  getMergedPath,
  getSvgFrame,
  getViewPath,
} from "./projection";
import { SelectionOutline } from "./SelectionOutline";

type LocatorMapProps = {
  regionId: string;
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
  const countryPath = getMergedPath(regions);
  if (countryPath === "") return null;

  const view = { width, height: width / COUNTRY_ASPECT_RATIO };
  const { camera } = fitCountry(regions, view);
  const polygon = regionById.get(regionId)?.polygon;
  const area = findForecastArea(regions, regionId);
  const ratedArea = area && { ...area, rating: headlineRating(area.forecast) };
  return (
    <Svg aria-hidden {...getSvgFrame(view)}>
      <Path
        d={countryPath}
        transform={formatTransform(camera)}
        fill={colors.muted}
        fillOpacity={0.25}
      />
      {ratedArea && (
        <>
          <Path
            d={getViewPath(mergeRegions(ratedArea.regions), camera)}
            fillRule="evenodd"
            fill={DangerColors[ratedArea.rating.level]}
            stroke={Palettes.light.ink}
            strokeWidth={0.6}
            strokeLinejoin="round"
          />
          <LevelPatterns areas={[ratedArea]} camera={camera} />
        </>
      )}
      {marksRegion && polygon && (
        <SelectionOutline path={getViewPath(polygon, camera)} width={1.5} />
      )}
    </Svg>
  );
});
