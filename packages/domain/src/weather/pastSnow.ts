import { HOUR_MS } from "../time";
import {
  getWeatherStartMs,
  type HourlyValues,
  type WeatherSnapshot,
} from "./snapshot";

/** New snow is judged by its sum over three days. */
const MAX_PAST_HOURS = 72;

/**
 * The hourly snowfall of the three days before `timeMs`, as far back as the snapshot reaches and
 * without leading dry hours. Hours after the snapshot's end are null.
 */
export function listPastSnowfall(
  snapshot: WeatherSnapshot,
  timeMs: number,
): HourlyValues {
  const { earlierSnowfallCm = [], hourly } = snapshot;
  const knownCm = [...earlierSnowfallCm, ...hourly.snowfallCm];
  const endIndex =
    earlierSnowfallCm.length +
    Math.floor((timeMs - getWeatherStartMs(snapshot)) / HOUR_MS);
  const startIndex = Math.max(endIndex - MAX_PAST_HOURS, 0);
  const pastCm = Array.from(
    { length: endIndex - startIndex },
    (_, offset) => knownCm[startIndex + offset] ?? null,
  );
  const firstIndex = pastCm.findIndex((snowfallCm) => snowfallCm !== 0);
  return firstIndex < 0 ? [] : pastCm.slice(firstIndex);
}

/** A response starts at the current hour, so it lacks the snow that `previous` had before then. */
export function keepEarlierSnowfall(
  fetched: WeatherSnapshot,
  previous: WeatherSnapshot,
): WeatherSnapshot {
  return {
    ...fetched,
    earlierSnowfallCm: listPastSnowfall(previous, getWeatherStartMs(fetched)),
  };
}
