import type { ElevationBand } from "@lavina/domain";
import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { Palettes } from "../../constants";
import { SeeTextMark } from "./SeeTextMark";

const { card, ink, line } = Palettes.light;

/** The part of the mountain between two depths below its summit, from 0 to 1. */
function slice(from: number, to: number): string {
  const corner = (depth: number, side: number): string =>
    `${50 + side * depth * 34} ${16 + depth * 58}`;
  return `M${corner(from, -1)}L${corner(from, 1)}L${corner(to, 1)}L${corner(to, -1)}z`;
}

function criticalSlice(band: ElevationBand): string {
  if (band.above && band.below) return slice(0.4, 0.72);
  return slice(band.below ? 0.52 : 0, band.above ? 0.58 : 1);
}

type ElevationMountainProps = { band: ElevationBand | null; size: number };

/** Dark is critical, on white in both themes. With no band stated, it refers to the text. */
export function ElevationMountain({
  band,
  size,
}: ElevationMountainProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={card} />
      {band ? (
        <G stroke={card} strokeWidth={3}>
          <Path d={slice(0, 1)} fill={line} />
          <Path d={criticalSlice(band)} fill={ink} />
        </G>
      ) : (
        <SeeTextMark x={50} y={57} outline={slice(0, 1)} />
      )}
    </Svg>
  );
}
