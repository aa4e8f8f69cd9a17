import type { IsoTime } from "../time";
import {
  countPastHours,
  type HourlyWeather,
  type WeatherMeasure,
} from "./snapshot";

type Reading = { time: IsoTime; value: number };

export type MeasureSummary = {
  first: Reading;
  last: Reading;
  lowest: Reading;
  highest: Reading;
  total: number;
  missingHours: number;
};

/** What a measure does in the hours to come. Null when none of them has a value. */
export function summariseComing(
  hourly: HourlyWeather,
  measure: WeatherMeasure,
  nowMs: number,
): MeasureSummary | null {
  const coming = hourly.time
    .map((time, hour) => ({ time, value: hourly[measure][hour] ?? null }))
    .slice(countPastHours(hourly, nowMs));
  const readings = coming.filter(
    (hour): hour is Reading => hour.value !== null,
  );
  const first = readings[0];
  const last = readings[readings.length - 1];
  if (!first || !last) return null;
  return {
    first,
    last,
    lowest: readings.reduce((a, b) => (b.value < a.value ? b : a)),
    highest: readings.reduce((a, b) => (b.value > a.value ? b : a)),
    total: readings.reduce((sum, { value }) => sum + value, 0),
    missingHours: coming.length - readings.length,
  };
}
