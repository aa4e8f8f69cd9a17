import { HOUR_MS } from "../time";
import type { HourlyValues, WeatherSnapshot } from "./snapshot";

/** New snow is judged by its sum over three days. */
const MAX_PAST_HOURS = 72;

function getStartMs({ hourly }: WeatherSnapshot): number {
  return Math.min(...hourly.time.map(Date.parse));
}

/**
 * The snowfall of each hour that ended by `timeMs`, from the first snowy one in the three days
 * before. Hours after the snapshot's end are null.
 */
export function listPastSnowfall(
  snapshot: WeatherSnapshot,
  timeMs: number,
): HourlyValues {
  const { earlierSnowfallCm = [], hourly } = snapshot;
  const knownCm = [...earlierSnowfallCm, ...hourly.snowfallCm];
  const endIndex =
    earlierSnowfallCm.length +
    Math.floor((timeMs - getStartMs(snapshot)) / HOUR_MS);
  const pastCm = Array.from(
    { length: MAX_PAST_HOURS },
    (_, index) => knownCm[endIndex - MAX_PAST_HOURS + index] ?? null,
  );
  const firstSnowIndex = pastCm.findIndex(Boolean);
  return firstSnowIndex < 0 ? [] : pastCm.slice(firstSnowIndex);
}

/** A response starts at the current hour, so it lacks the snow that `previous` had before then. */
export function keepEarlierSnowfall(
  fetched: WeatherSnapshot,
  previous: WeatherSnapshot,
): WeatherSnapshot {
  return {
    ...fetched,
    earlierSnowfallCm: listPastSnowfall(previous, getStartMs(fetched)),
  };
}
