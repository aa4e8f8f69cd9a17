import type { LatLon } from "../geo";
import { HOUR_MS, type IsoTime } from "../time";

export const WEATHER_HOURS = 72;
/** About 100 m, which is finer than any weather model. */
export const WEATHER_POINT_DECIMALS = 3;

export type WeatherMeasure = "tempC" | "snowfallCm" | "snowDepthM" | "windKmh";

/** One value an hour. Null is an hour without data, which is not zero. */
export type HourlyValues = (number | null)[];

/** Consecutive hours. Each value is for the hour that starts at its `time`. */
export type HourlyWeather = Record<WeatherMeasure, HourlyValues> & {
  time: IsoTime[];
};

export type WeatherSnapshot = LatLon & {
  id: string;
  /** The elevation that the figures are for. Null when the institute names none. */
  elevationM: number | null;
  fetchedAt: IsoTime;
  hourly: HourlyWeather;
  /** For the hours directly before `hourly`, from the snapshots that this one replaced. */
  earlierSnowfallCm?: HourlyValues;
};

/** The rounded point that weather is asked and kept for. */
export function weatherPoint(point: LatLon): LatLon & { id: string } {
  const lat = Number(point.lat.toFixed(WEATHER_POINT_DECIMALS));
  const lon = Number(point.lon.toFixed(WEATHER_POINT_DECIMALS));
  return { id: `${lat},${lon}`, lat, lon };
}

export function getWeatherStartMs({ hourly }: WeatherSnapshot): number {
  return Math.min(...hourly.time.map(Date.parse));
}

/** How many of the hours are over. The current one is not. */
export function countPastHours({ time }: HourlyWeather, nowMs: number): number {
  return time.filter((start) => Date.parse(start) + HOUR_MS <= nowMs).length;
}

export function isWeatherExpired(
  hourly: HourlyWeather,
  nowMs: number,
): boolean {
  return countPastHours(hourly, nowMs) === hourly.time.length;
}
