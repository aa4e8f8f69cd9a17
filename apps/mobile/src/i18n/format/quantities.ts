import type { Language, Units } from "@lavina/domain";
import type { Translate } from "../translate";

type Unit = {
  symbol: string;
  factor: number;
  offset?: number;
  decimals?: number;
};

const FEET_PER_METRE = 1 / 0.3048;
const SHORT_DISTANCE_M = 1000;
const ROUNDING_BY_SIDE = {
  above: Math.floor,
  below: Math.ceil,
  at: Math.round,
};
const NO_BREAK_SPACE = "\u00A0";

/** Each quantity is named after the unit that it is passed in. */
const UNITS = {
  elevationM: {
    metric: { symbol: "m", factor: 1 },
    imperial: { symbol: "ft", factor: FEET_PER_METRE },
  },
  distanceM: {
    metric: { symbol: "km", factor: 1 / 1000, decimals: 1 },
    imperial: { symbol: "mi", factor: 1 / 1609.344, decimals: 1 },
  },
  snowCm: {
    metric: { symbol: "cm", factor: 1 },
    imperial: { symbol: "in", factor: 1 / 2.54 },
  },
  tempC: {
    metric: { symbol: "°C", factor: 1 },
    imperial: { symbol: "°F", factor: 1.8, offset: 32 },
  },
  windKmh: {
    metric: { symbol: "km/h", factor: 1 },
    imperial: { symbol: "mph", factor: 1 / 1.609344 },
  },
} satisfies Record<string, Record<Units, Unit>>;

export type Quantity = keyof typeof UNITS;

export type QuantityFormatter = {
  /** With thousands separators: "4,000". */
  number(value: number, decimals?: number): string;
  /** Without them, as on maps and axes: "2200". */
  figure(value: number, decimals?: number): string;
  /** In the user's units: "2200 m". */
  quantity(quantity: Quantity, value: number, decimals?: number): string;
  /** The bare value in the user's units, for charts. */
  convert(quantity: Quantity, value: number): number;
  unit(quantity: Quantity): string;
  /** A bulletin's elevation. Feet are rounded to a hundred: for a bound, the one that widens its zone. */
  bulletinElevation(
    elevationM: number,
    side?: keyof typeof ROUNDING_BY_SIDE,
  ): string;
  /** "420 m" or "4.1 km". */
  distance(metres: number): string;
  percent(share: number): string;
  bytes(bytes: number): string;
};

export function createQuantityFormatter(
  lang: Language,
  units: Units,
  t: Translate,
): QuantityFormatter {
  // Making a NumberFormat is slow on Hermes, so each one is kept.
  const formats = new Map<string, Intl.NumberFormat>();
  function digits(
    value: number,
    decimals: number,
    useGrouping: boolean,
  ): string {
    const key = `${decimals}${useGrouping}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(lang === "en" ? "en-GB" : `${lang}-CH`, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
        useGrouping,
      });
    formats.set(key, format);
    const text = format.format(Math.abs(value));
    return value < 0 && /[1-9]/.test(text) ? `−${text}` : text;
  }
  const unitOf = (quantity: Quantity): Unit => UNITS[quantity][units];
  const withSymbol = (
    value: number,
    decimals: number,
    symbol: string,
  ): string => digits(value, decimals, false) + NO_BREAK_SPACE + symbol;

  const formatter: QuantityFormatter = {
    number: (value, decimals = 0) => digits(value, decimals, true),
    figure: (value, decimals = 0) => digits(value, decimals, false),
    convert: (quantity, value) =>
      value * unitOf(quantity).factor + (unitOf(quantity).offset ?? 0),
    unit: (quantity) => unitOf(quantity).symbol,
    quantity: (quantity, value, decimals = unitOf(quantity).decimals ?? 0) =>
      withSymbol(
        formatter.convert(quantity, value),
        decimals,
        formatter.unit(quantity),
      ),
    bulletinElevation(elevationM, side = "at") {
      if (units === "metric")
        return formatter.quantity("elevationM", elevationM);
      const round = ROUNDING_BY_SIDE[side];
      const feet = round((elevationM * FEET_PER_METRE) / 100) * 100;
      return (
        formatter.number(feet) + NO_BREAK_SPACE + formatter.unit("elevationM")
      );
    },
    distance: (metres) =>
      formatter.quantity(
        metres < SHORT_DISTANCE_M ? "elevationM" : "distanceM",
        metres,
      ),
    // A short steep stretch must not round away to none.
    percent: (share) =>
      share > 0 && share < 0.01
        ? `<${withSymbol(1, 0, "%")}`
        : withSymbol(share * 100, 0, "%"),
    bytes(bytes) {
      if (bytes >= 1e9)
        return withSymbol(bytes / 1e9, 1, t("common.gigabytes"));
      if (bytes >= 1e6)
        return withSymbol(
          bytes / 1e6,
          bytes < 1e7 ? 1 : 0,
          t("common.megabytes"),
        );
      return withSymbol(Math.ceil(bytes / 1e3), 0, t("common.kilobytes"));
    },
  };
  return formatter;
}
