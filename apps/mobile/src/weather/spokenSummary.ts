import {
  countPastHours,
  summariseHours,
  type HourlyWeather,
  type WeatherMeasure,
} from "@lavina/domain";
import type { Locale } from "../providers";
import { formatMeasure } from "./measures";

/** What a screen reader says in place of a chart. It leaves out past hours. */
export function spokenSummary(
  hourly: HourlyWeather,
  measure: WeatherMeasure,
  nowMs: number,
  { t, format }: Locale,
): string {
  const title = t(`weather.measure.${measure}`);
  const summary = summariseHours(hourly, measure, {
    from: countPastHours(hourly, nowMs),
    to: hourly.time.length,
  });
  if (!summary) return `${title}. ${t("weather.spoken.nothing")}`;

  const { first, last, lowest, highest, total, missingHours } = summary;
  const figure = (value: number): string =>
    formatMeasure(measure, value, format);
  const isSteady =
    measure === "snowfallCm"
      ? total === 0
      : figure(lowest.value) === figure(highest.value);
  const course = t(`weather.spoken.${isSteady ? "steady" : measure}`, {
    first: figure(first.value),
    last: figure(last.value),
    lowest: figure(lowest.value),
    highest: figure(highest.value),
    total: figure(total),
    whenLowest: format.dayAndTime(lowest.time, nowMs),
    whenHighest: format.dayAndTime(highest.time, nowMs),
  });
  return missingHours > 0
    ? `${title}. ${t("weather.spoken.missing", { count: missingHours })} ${course}`
    : `${title}. ${course}`;
}
