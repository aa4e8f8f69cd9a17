import { SnowClasses } from "../../constants";
import type { Locale } from "../../providers";

type SnowClass = (typeof SnowClasses)[number];

export function getSnowClass(snowCm: number): SnowClass {
  const reached = SnowClasses.filter(({ fromCm }) => snowCm >= fromCm);
  return reached.at(-1) ?? SnowClasses[0];
}

/** In the user's unit, without its symbol. Little snow never rounds to none. */
export function formatSnowFigure(snowCm: number, { format }: Locale): string {
  const value = format.convert("snowCm", snowCm);
  return value > 0 && value < 1 ? "<1" : format.figure(value);
}

/** "28 cm" */
export function formatSnowAmount(snowCm: number, locale: Locale): string {
  return `${formatSnowFigure(snowCm, locale)}\u00A0${locale.format.unit("snowCm")}`;
}
