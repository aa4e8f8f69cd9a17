import { mergeRegions, type Rating } from "@lavina/domain";
import type { ReactNode } from "react";
import { Defs, Path } from "react-native-svg";
import { Palettes, TestIds } from "../../constants";
import { OutdatedHatching } from "../symbols/OutdatedHatching";
import { Chequer, Dots, usePatternId } from "../symbols/patterns";
import { useIsBulletinOutdated } from "../useForecastFormat";
import type { Camera } from "./camera";
import type { MapArea } from "./layers";
import { getViewPath } from "./projection";

export const PATTERN_SIZE = 8;
export const DOT_SPACING = 6;

type LevelPatternsProps = {
  areas: Pick<MapArea, "rating" | "regions">[];
  camera: Camera;
};

/** Goes over any level colours on a map: the dots of a "+", level 5's chequer, and outdated hatching. */
export function LevelPatterns({
  areas,
  camera,
}: LevelPatternsProps): ReactNode {
  const id = usePatternId();
  const isOutdated = useIsBulletinOutdated();
  const joinPaths = (isMatch: (rating: Rating) => boolean): string =>
    areas
      .map(({ rating, regions }) =>
        rating && isMatch(rating)
          ? getViewPath(mergeRegions(regions), camera)
          : "",
      )
      .join("");
  const levelFive = joinPaths(({ level }) => level === 5);
  const outdatedBelowFive = joinPaths(({ level }) => isOutdated && level < 5);
  const upperEnd = joinPaths(({ subdivision }) => subdivision === "plus");

  return (
    <>
      <Defs>
        {levelFive !== "" && <Chequer id={`${id}five`} size={PATTERN_SIZE} />}
        {upperEnd !== "" && <Dots id={`${id}plus`} size={DOT_SPACING} />}
      </Defs>
      {levelFive !== "" && (
        <>
          <Path
            testID={TestIds.chequer}
            d={levelFive}
            fillRule="evenodd"
            fill={`url(#${id}five)`}
          />
          <OutdatedHatching
            d={levelFive}
            fillRule="evenodd"
            size={PATTERN_SIZE}
            color="white"
          />
        </>
      )}
      {upperEnd !== "" && (
        <Path
          testID={TestIds.dots}
          d={upperEnd}
          fillRule="evenodd"
          fill={`url(#${id}plus)`}
        />
      )}
      {outdatedBelowFive !== "" && (
        <OutdatedHatching
          testID={TestIds.hatching}
          d={outdatedBelowFive}
          fillRule="evenodd"
          size={PATTERN_SIZE}
          color={Palettes.light.ink}
        />
      )}
    </>
  );
}
