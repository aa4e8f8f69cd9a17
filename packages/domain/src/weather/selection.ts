import { HOUR_MS, type IsoTime } from "../time";
import {
  countPastHours,
  getWeatherStartMs,
  isWeatherExpired,
  type WeatherSnapshot,
} from "./snapshot";

/** Snapshots fetched this close together count as equally recent. */
const SAME_AGE_MS = 6 * HOUR_MS;
/** Allows for a response that starts at the next full hour, and for a slow clock. */
const MAX_START_DELAY_MS = 3 * HOUR_MS;
const MUCH_NEWER_HOURS = 24;

type Candidate = { snapshot: WeatherSnapshot; distanceM: number };

/** The nearest of the most recent candidates that have not expired. */
export function selectBestWeather<Item extends Candidate>(
  candidates: Item[],
  nowMs: number,
): Item | null {
  const getFetchedMs = ({ snapshot }: Item): number =>
    Date.parse(snapshot.fetchedAt);
  const unexpired = candidates.filter(
    ({ snapshot }) => !isWeatherExpired(snapshot.hourly, nowMs),
  );
  const newestMs = Math.max(...unexpired.map(getFetchedMs));
  const [nearest] = unexpired
    .filter((candidate) => newestMs - getFetchedMs(candidate) <= SAME_AGE_MS)
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest ?? null;
}

function hasFutureValues({ hourly }: WeatherSnapshot, nowMs: number): boolean {
  const { time: _time, ...measures } = hourly;
  const pastHours = countPastHours(hourly, nowMs);
  return Object.values(measures).some((values) =>
    values.slice(pastHours).some((value) => value !== null),
  );
}

function coversPresent(snapshot: WeatherSnapshot, nowMs: number): boolean {
  return (
    getWeatherStartMs(snapshot) <= nowMs + MAX_START_DELAY_MS &&
    hasFutureValues(snapshot, nowMs)
  );
}

/** A snapshot that covers the present is replaced only by another that does, and starts no earlier. */
export function canReplaceWeather(
  fetched: WeatherSnapshot,
  cached: WeatherSnapshot,
  nowMs: number,
): boolean {
  if (!coversPresent(cached, nowMs)) return hasFutureValues(fetched, nowMs);
  return (
    coversPresent(fetched, nowMs) &&
    getWeatherStartMs(fetched) >= getWeatherStartMs(cached)
  );
}

/** Whether the bulletin was issued at least a day after the snapshot's first hour. */
export function isBulletinMuchNewer(
  issuedAt: IsoTime,
  { hourly }: WeatherSnapshot,
): boolean {
  return countPastHours(hourly, Date.parse(issuedAt)) >= MUCH_NEWER_HOURS;
}
