import type { ProblemType } from "@lavina/domain";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../providers";

const SLOPE = "M3 18 29 29H3z";

/** Each problem as it acts on a slope: the ground, the snow that matters, and the cause. */
const DRAWINGS: Record<
  ProblemType,
  { ground: string; snow?: string; lines: string }
> = {
  new_snow: {
    ground: "M3 22l20 7H3z",
    snow: "M3 15.5l26 9V29L3 20z",
    lines: "M21 3v14M15 6.5l12 7M27 6.5l-12 7M7 5v.1M10 11v.1",
  },
  wind_slab: {
    ground: "M2 29l9-13 13 13z",
    snow: "M12 14.5c8-1 14 4 17 14h-3z",
    lines: "M3 7h12a2.2 2.2 0 1 0-2-3M6 11h18a2.5 2.5 0 1 0-2.3-3.5",
  },
  persistent_weak_layers: {
    ground: "M3 21l20 8H3z",
    snow: "M3 4l26 10v7L3 11z",
    lines:
      "M3.5 17.5l3-2.5 1.5 4 3.5-2.2 1.5 4.2 3.5-2.2 1.5 4.2 3.5-2.2L23 25l3.5-2.2L28 27",
  },
  wet_snow: {
    ground: SLOPE,
    snow: "M22 7c3 4.5 5 7 5 10a5 5 0 0 1-10 0c0-3 2-5.5 5-10z",
    lines: "M10 3c1.8 2.7 3 4.2 3 6a3 3 0 0 1-6 0c0-1.8 1.2-3.3 3-6z",
  },
  gliding_snow: {
    ground: SLOPE,
    snow: "M3 9l7 3-2.5 6L3 16zM16 14.5l13 5.5v7l-15.5-6.5z",
    lines: "M17 6l10 4.5M24.5 6l2.5 4.5-5 1",
  },
  cornices: {
    ground: "M2 29 14 16l4 13z",
    snow: "M2 25C7 14 13 7 21 7c5 0 8 3 8 7-4-3-9-2-11 4l-3-5z",
    lines: "M25 20v2M27 26v2",
  },
  no_distinct_avalanche_problem: {
    ground: "M2 28 13 8l7 12 3-4 7 12z",
    lines: "M2 28 13 8l7 12 3-4 7 12M21 7v.1M25 7v.1M29 7v.1",
  },
  favourable_situation: {
    ground: "M2 28 12 12l10 16z",
    lines: "M2 28 12 12l10 16M24 5a4 4 0 1 0 0 8 4 4 0 0 0 0-8z",
  },
  other: { ground: "M16 4 30 28H2z", lines: "M16 4 30 28H2zM16 13v7M16 24v.1" },
};

type ProblemPictogramProps = { type: ProblemType; size?: number };

export function ProblemPictogram({
  type,
  size = 32,
}: ProblemPictogramProps): ReactNode {
  const { accent } = useTheme().colors;
  const { ground, snow, lines } = DRAWINGS[type];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Path d={ground} fill={accent} opacity={0.3} />
      {snow && <Path d={snow} fill={accent} />}
      <Path
        d={lines}
        fill="none"
        stroke={accent}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
