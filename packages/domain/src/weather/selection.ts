import { HOUR_MS, type IsoTime } from "../time";
import {
  countPastHours,
  isWeatherExpired,
  type WeatherSnapshot,
} from "./snapshot";

/** Snapshots fetched this close together count as equally recent. */
const SAME_AGE_MS = 6 * HOUR_MS;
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

/** Whether `fetched` has no hours to come, or fewer than `cached`. */
export function isWeatherOlder(
  fetched: WeatherSnapshot,
  cached: WeatherSnapshot,
  nowMs: number,
): boolean {
  return (
    isWeatherExpired(fetched.hourly, nowMs) ||
    countPastHours(fetched.hourly, nowMs) > countPastHours(cached.hourly, nowMs)
  );
}

/** Whether the bulletin was issued at least a day after the snapshot's first hour. */
export function isBulletinMuchNewer(
  issuedAt: IsoTime,
  { hourly }: WeatherSnapshot,
): boolean {
  return countPastHours(hourly, Date.parse(issuedAt)) >= MUCH_NEWER_HOURS;
}
