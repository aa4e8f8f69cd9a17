import type { ReactNode } from "react";
import { Defs, Path } from "react-native-svg";
import { Palettes, TestIds } from "../../constants";
import { useBulletin } from "../BulletinProvider";
import { Chequer, Hatching, usePatternId } from "../symbols/patterns";
import type { Camera } from "./camera";
import type { FittedMap } from "./fittedMap";
import type { ShadedRegion } from "./placeLabels";

const PATTERN_SIZE = 8;

type MapPatternsProps = {
  map: FittedMap;
  regions: ShadedRegion[];
  camera: Camera;
};

/**
 * Level 5's chequer and the outdated hatching, in the view's own points. Inside a scaled group,
 * iOS leaves a pattern unscaled and Android enlarges its few pixels: both give a flat tint.
 */
export function MapPatterns({
  map,
  regions,
  camera,
}: MapPatternsProps): ReactNode {
  const id = usePatternId();
  const isOutdated = useBulletin().freshness === "outdated";
  const pathWhere = (isMeant: (level: number) => boolean): string =>
    regions
      .filter(({ level }) => level !== null && isMeant(level))
      .map(({ polygon }) => map.pathOf(polygon, camera))
      .join("");
  const levelFive = pathWhere((level) => level === 5);
  const fills = [
    { pattern: "five", testID: TestIds.chequer, d: levelFive },
    { pattern: "oldFive", d: isOutdated ? levelFive : "" },
    {
      pattern: "old",
      testID: TestIds.hatching,
      d: isOutdated ? pathWhere((level) => level < 5) : "",
    },
  ];

  return (
    <>
      <Defs>
        <Chequer id={`${id}five`} size={PATTERN_SIZE} />
        <Hatching id={`${id}oldFive`} size={PATTERN_SIZE} color="white" />
        <Hatching
          id={`${id}old`}
          size={PATTERN_SIZE}
          color={Palettes.light.ink}
        />
      </Defs>
      {fills
        .filter(({ d }) => d !== "")
        .map(({ pattern, ...path }) => (
          <Path
            key={pattern}
            {...path}
            fillRule="evenodd"
            fill={`url(#${id}${pattern})`}
          />
        ))}
    </>
  );
}
