import type { HourlyValues, WeatherMeasure } from "@lavina/domain";
import type { Formatter, Quantity } from "../i18n";

type Presentation = {
  quantity: Quantity;
  /** From the snapshot's unit to the quantity's. */
  factor: number;
  mark: "line" | "bars" | "area";
  /** The least that the axis covers, in the snapshot's unit, so that a breeze never looks like a storm. */
  leastSpan: number;
};

export const MEASURES: Record<WeatherMeasure, Presentation> = {
  tempC: { quantity: "tempC", factor: 1, mark: "line", leastSpan: 10 },
  snowfallCm: { quantity: "snowCm", factor: 1, mark: "bars", leastSpan: 2 },
  snowDepthM: { quantity: "snowCm", factor: 100, mark: "area", leastSpan: 1 },
  windKmh: { quantity: "windKmh", factor: 1, mark: "area", leastSpan: 60 },
};

export const CHART_ORDER = Object.keys(MEASURES) as WeatherMeasure[];

export function inUserUnits(
  measure: WeatherMeasure,
  value: number,
  format: Formatter,
): number {
  const { quantity, factor } = MEASURES[measure];
  return format.convert(quantity, value * factor);
}

/** A little snow must not round away to none. */
function snowfallDecimals(shown: number): number {
  if (shown === 0 || shown >= 3) return 0;
  return shown < 0.05 ? 2 : 1;
}

export function formatMeasure(
  measure: WeatherMeasure,
  value: number,
  format: Formatter,
): string {
  const { quantity, factor } = MEASURES[measure];
  const decimals =
    measure === "snowfallCm"
      ? snowfallDecimals(inUserUnits(measure, value, format))
      : 0;
  return format.quantity(quantity, value * factor, decimals);
}

/** With missing hours the sum is a lower bound, and null if that bound is zero. */
export function formatSnowTotal(
  snowfallCm: HourlyValues,
  format: Formatter,
): string | null {
  const totalCm = snowfallCm.reduce<number>((sum, cm) => sum + (cm ?? 0), 0);
  const total = formatMeasure("snowfallCm", totalCm, format);
  if (!snowfallCm.includes(null)) return total;
  return totalCm > 0 ? `≥${total}` : null;
}
