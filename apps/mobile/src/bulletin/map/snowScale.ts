import { SnowClasses } from "../../constants";
import type { Locale } from "../../providers";

type SnowClass = (typeof SnowClasses)[number];

export function getSnowClass(snowCm: number): SnowClass {
  const reached = SnowClasses.filter(({ fromCm }) => snowCm >= fromCm);
  return reached.at(-1) ?? SnowClasses[0];
}

/** In the user's unit, without its symbol. Little snow never rounds to none, and unknown is "?". */
export function formatSnowFigure(
  snowCm: number | null,
  { format }: Locale,
): string {
  if (snowCm === null) return "?";
  const value = format.convert("snowCm", snowCm);
  return value > 0 && value < 1 ? "<1" : format.figure(value);
}
