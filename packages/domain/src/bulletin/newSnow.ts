import { DAY_MS, isoTime, type IsoTime } from "../time";
import type { Forecast, NewSnow, WeatherPeriod } from "./types";

export const SNOW_SPANS = ["past", "forecast"] as const;
export type SnowSpan = (typeof SNOW_SPANS)[number];

const PAST_PERIOD_COUNT = 2;

export type SnowTotal = Pick<NewSnow, "elevationM" | "snowCm">;

/** The last two past periods, or the first forecast one. Empty if any of them is missing. */
function getSpanPeriods(forecast: Forecast, span: SnowSpan): WeatherPeriod[] {
  const periods = forecast.weatherPeriods.filter(
    ({ isForecast }) => isForecast === (span === "forecast"),
  );
  if (span === "forecast") return periods.slice(0, 1);
  return periods.length < PAST_PERIOD_COUNT
    ? []
    : periods.slice(-PAST_PERIOD_COUNT);
}

/** The span's new snow at each elevation, the highest first. A sum with an unknown part is unknown. */
export function sumNewSnow(forecast: Forecast, span: SnowSpan): SnowTotal[] {
  const periods = getSpanPeriods(forecast, span);
  return (periods[0]?.newSnow ?? []).map(({ elevationM }) => {
    const amountsCm = periods.flatMap(
      ({ newSnow }) =>
        newSnow.find((snow) => snow.elevationM === elevationM)?.snowCm ?? [],
    );
    const isKnown = amountsCm.length === periods.length;
    return {
      elevationM,
      snowCm: isKnown ? amountsCm.reduce((sum, cm) => sum + cm) : null,
    };
  });
}

/** Null if no region has a figure for the span. */
export function getSnowInterval(
  forecasts: Forecast[],
  span: SnowSpan,
): { startsAt: IsoTime; endsAt: IsoTime } | null {
  const forecast = forecasts.find(
    (candidate) => typeof sumNewSnow(candidate, span)[0]?.snowCm === "number",
  );
  const [first, last = first] = forecast ? getSpanPeriods(forecast, span) : [];
  if (!first || !last) return null;
  return {
    startsAt: isoTime(Date.parse(first.endsAt) - DAY_MS),
    endsAt: last.endsAt,
  };
}
