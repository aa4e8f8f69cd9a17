import { DAY_MS, HOUR_MS, isoTime, swissDay } from "../time";
import {
  SUBDIVISIONS,
  type Forecast,
  type Period,
  type PeriodRating,
  type Rating,
  type Subdivision,
  type Validity,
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
  forecast: Pick<Forecast, "ratings">,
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

type Expiry = Pick<Validity, "validUntil">;

/** The Swiss day (YYYY-MM-DD) that an issue or forecast is for: the last whose daylight it covers. */
export function getForecastDay({ validUntil }: Expiry): string {
  return swissDay(Date.parse(validUntil) - HOUR_MS);
}

/** The day after the forecast day. */
export function getOutlookDay(expiry: Expiry): string {
  return isoTime(Date.parse(getForecastDay(expiry)) + DAY_MS).slice(0, 10);
}

/** Not a bulletin's level: no tour or check may use it. */
export function getOutlookRating(forecast: Forecast): Rating | null {
  const outlookDay = getOutlookDay(forecast);
  return forecast.trend.find(({ day }) => day === outlookDay)?.rating ?? null;
}
