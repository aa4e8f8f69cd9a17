import { useId, type ReactNode } from "react";
import { Circle, Path, Pattern, Rect } from "react-native-svg";
import { DangerColors, Palettes } from "../../constants";

/** On the web all pictures share one set of ids, and those of a hidden screen draw nothing. */
export function usePatternId(): string {
  return `pattern${useId().replace(/\W/g, "")}`;
}

type PatternProps = { id: string; size: number };

/** Level 5. */
export function Chequer({ id, size }: PatternProps): ReactNode {
  const half = size / 2;
  return (
    <Pattern id={id} width={size} height={size} patternUnits="userSpaceOnUse">
      <Rect width={size} height={size} fill={DangerColors[4]} />
      <Path d={`M0 0h${half}v${size}h${half}v-${half}H0z`} fill="black" />
    </Pattern>
  );
}

/** The upper end of a level: "3+". */
export function Dots({ id, size }: PatternProps): ReactNode {
  const dot = { r: size / 8, fill: Palettes.light.ink };
  return (
    <Pattern id={id} width={size} height={size} patternUnits="userSpaceOnUse">
      <Circle {...dot} cx={size * 0.25} cy={size * 0.25} />
      <Circle {...dot} cx={size * 0.75} cy={size * 0.75} />
    </Pattern>
  );
}

/** Outdated. The colour beneath stays whole, since faded red would read as a lower level. */
export function Hatching({
  id,
  size,
  color,
}: PatternProps & { color: string }): ReactNode {
  const stripes = [-size, 0, size].map(
    (shift) => `M${shift - size} ${2 * size}l${3 * size} ${-3 * size}`,
  );
  return (
    <Pattern id={id} width={size} height={size} patternUnits="userSpaceOnUse">
      <Path
        d={stripes.join("")}
        stroke={color}
        strokeWidth={size / 4.5}
        strokeOpacity={0.65}
      />
    </Pattern>
  );
}
