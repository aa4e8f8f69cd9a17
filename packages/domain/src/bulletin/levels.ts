import { HOUR_MS, swissDay } from "../time";
import {
  SUBDIVISIONS,
  type Forecast,
  type Period,
  type PeriodRating,
  type Rating,
  type Subdivision,
} from "./types";

const SIGNS: Record<Subdivision, string> = {
  minus: "−",
  neutral: "=",
  plus: "+",
};

/** As the bulletin writes it: "3+", or "2" where there is no subdivision. */
export function ratingLabel({ level, subdivision }: Rating): string {
  return `${level}${subdivision ? SIGNS[subdivision] : ""}`;
}

/** Positive when `a` is higher. A missing subdivision is neither above nor below another. */
export function compareRatings(a: Rating, b: Rating): number {
  if (a.level !== b.level || !a.subdivision || !b.subdivision)
    return a.level - b.level;
  return (
    SUBDIVISIONS.indexOf(a.subdivision) - SUBDIVISIONS.indexOf(b.subdivision)
  );
}

/** On a tie the all-day rating wins, since it carries the subdivision. */
export function highestRating(ratings: PeriodRating[]): PeriodRating | null {
  return ratings.reduce<PeriodRating | null>((best, next) => {
    const order = best ? compareRatings(next, best) : 1;
    const winsTie =
      next.period === "allDay" &&
      (best?.period !== "allDay" || !best.subdivision);
    return order > 0 || (order === 0 && winsTie) ? next : best;
  }, null);
}

export function headlineRating({ dangerLevel, subdivision }: Forecast): Rating {
  return { level: dangerLevel, subdivision };
}

/** An all-day rating holds in every period, so "later" never lowers it. */
export function ratingDuring(
  forecast: Forecast,
  period: Period,
): Rating | null {
  return highestRating(
    forecast.ratings.filter(
      (rating) =>
        period === "allDay" ||
        rating.period === "allDay" ||
        rating.period === period,
    ),
  );
}

export type DayCourse = { earlier: Rating; later: Rating };

/** How the level moves during the day, or null if it stays. */
export function dayCourse(forecast: Forecast): DayCourse | null {
  const earlier = ratingDuring(forecast, "earlier");
  const later = ratingDuring(forecast, "later");
  return earlier && later && earlier.level !== later.level
    ? { earlier, later }
    : null;
}

/** The day that a forecast is for: the last one whose daylight it covers. */
export function forecastDay({
  validUntil,
}: Pick<Forecast, "validUntil">): string {
  return swissDay(Date.parse(validUntil) - HOUR_MS);
}
