import type { Rating } from "@lavina/domain";
import type { ReactNode } from "react";
import { Defs, Path } from "react-native-svg";
import { Palettes, TestIds } from "../../constants";
import { OutdatedHatching } from "../symbols/OutdatedHatching";
import { Chequer, Dots, usePatternId } from "../symbols/patterns";

export const PATTERN_SIZE = 8;
export const DOT_SPACING = 6;

/** `path` is in the view's points. */
export type RatedPath = { rating: Rating; path: string };

type LevelPatternsProps = { areas: RatedPath[] };

/** Goes over any level colours on a map: the dots of a "+", level 5's chequer, and outdated hatching. */
export function LevelPatterns({ areas }: LevelPatternsProps): ReactNode {
  const id = usePatternId();
  const joinPaths = (isMatch: (rating: Rating) => boolean): string =>
    areas.map(({ rating, path }) => (isMatch(rating) ? path : "")).join("");
  const levelFive = joinPaths(({ level }) => level === 5);
  const belowFive = joinPaths(({ level }) => level < 5);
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
      {belowFive !== "" && (
        <OutdatedHatching
          testID={TestIds.hatching}
          d={belowFive}
          fillRule="evenodd"
          size={PATTERN_SIZE}
          color={Palettes.light.ink}
        />
      )}
    </>
  );
}
