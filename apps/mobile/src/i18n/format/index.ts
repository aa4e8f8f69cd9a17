import type { Language, Units } from "@lavina/domain";
import type { Translate } from "../translate";
import { coordinateFormatter } from "./coordinates";
import { createQuantityFormatter, type QuantityFormatter } from "./quantities";
import { createTimeFormatter, type TimeFormatter } from "./times";

export type { Quantity } from "./quantities";

/** Every figure and time on screen comes from here. */
export type Formatter = QuantityFormatter &
  TimeFormatter &
  typeof coordinateFormatter;

export function createFormatter(
  lang: Language,
  units: Units,
  t: Translate,
): Formatter {
  return {
    ...createQuantityFormatter(lang, units, t),
    ...createTimeFormatter(t),
    ...coordinateFormatter,
  };
}
