import type { IsoTime } from "../time";
import type { HourlyWeather, WeatherMeasure } from "./snapshot";

type Reading = { time: IsoTime; value: number };

/** Indexes into a snapshot's hours. `to` is exclusive. */
export type HourRange = { from: number; to: number };

export type MeasureSummary = {
  first: Reading;
  last: Reading;
  lowest: Reading;
  highest: Reading;
  total: number;
  missingHours: number;
};

/** Null if no hour in the range has a value. */
export function summariseHours(
  hourly: HourlyWeather,
  measure: WeatherMeasure,
  { from, to }: HourRange,
): MeasureSummary | null {
  const hours = hourly.time
    .map((time, hour) => ({ time, value: hourly[measure][hour] ?? null }))
    .slice(from, to);
  const readings = hours.filter((hour): hour is Reading => hour.value !== null);
  const first = readings[0];
  const last = readings[readings.length - 1];
  if (!first || !last) return null;
  return {
    first,
    last,
    lowest: readings.reduce((a, b) => (b.value < a.value ? b : a)),
    highest: readings.reduce((a, b) => (b.value > a.value ? b : a)),
    total: readings.reduce((sum, { value }) => sum + value, 0),
    missingHours: hours.length - readings.length,
  };
}
