import { HOUR_MS } from "../time";
import { isWeatherExpired, type WeatherSnapshot } from "./snapshot";

/** Snapshots fetched this close together count as equally recent. */
const SAME_AGE_MS = 6 * HOUR_MS;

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
