import {
  MINUTE_MS,
  swissClock,
  swissDaysBetween,
  swissOffsetMs,
  type IsoTime,
} from "@lavina/domain";
import type { Translate } from "../translate";

type Instant = IsoTime | number;

/** All in Swiss time, wherever the phone is. */
export type TimeFormatter = {
  /** "17:00" */
  clock(time: Instant): string;
  /** "Thu" */
  weekday(time: Instant): string;
  /** "Thu 7 Jan", with the year if it is not this one. */
  date(time: Instant, nowMs: number): string;
  /** "Thursday 7 January" */
  longDate(time: Instant): string;
  /** "Thu 7 Jan, 17:00" */
  dateTime(time: Instant, nowMs: number): string;
  /** "yesterday at 17:00", or "on Tue 5 Jan at 17:00". */
  dayAndTime(time: Instant, nowMs: number): string;
  /** "08:00" if that is today, else with its date. */
  since(time: Instant, nowMs: number): string;
  /** Adds "(Swiss time)" to a text when the phone's clock shows another time. */
  zoned(text: string, nowMs: number): string;
};

const NEAR_DAYS = [
  "common.time.yesterdayAt",
  "common.time.todayAt",
  "common.time.tomorrowAt",
] as const;

export function createTimeFormatter(t: Translate): TimeFormatter {
  const weekdays = t("common.time.weekdays").split(" ");
  const months = t("common.time.months").split(" ");
  const toMs = (time: Instant): number => new Date(time).getTime();

  const formatter: TimeFormatter = {
    clock: (time) => swissClock(toMs(time)).toISOString().slice(11, 16),
    weekday: (time) => weekdays[swissClock(toMs(time)).getUTCDay()] ?? "",
    date(time, nowMs) {
      const clock = swissClock(toMs(time));
      const date = t("common.time.date", {
        weekday: formatter.weekday(time),
        day: clock.getUTCDate(),
        month: months[clock.getUTCMonth()] ?? "",
      });
      const year = clock.getUTCFullYear();
      return year === swissClock(nowMs).getUTCFullYear()
        ? date
        : `${date} ${year}`;
    },
    longDate(time) {
      const clock = swissClock(toMs(time));
      return t("common.time.longDate", {
        weekday:
          t("common.time.longWeekdays").split(" ")[clock.getUTCDay()] ?? "",
        day: clock.getUTCDate(),
        month:
          t("common.time.longMonths").split(" ")[clock.getUTCMonth()] ?? "",
      });
    },
    dateTime: (time, nowMs) =>
      `${formatter.date(time, nowMs)}, ${formatter.clock(time)}`,
    dayAndTime: (time, nowMs) =>
      t(
        NEAR_DAYS[swissDaysBetween(nowMs, toMs(time)) + 1] ??
          "common.time.dateAt",
        { date: formatter.date(time, nowMs), time: formatter.clock(time) },
      ),
    since: (time, nowMs) =>
      swissDaysBetween(nowMs, toMs(time)) === 0
        ? formatter.clock(time)
        : formatter.dateTime(time, nowMs),
    zoned(text, nowMs) {
      const phoneOffsetMs = -new Date(nowMs).getTimezoneOffset() * MINUTE_MS;
      return phoneOffsetMs === swissOffsetMs(nowMs)
        ? text
        : t("common.time.swiss", { text });
    },
  };
  return formatter;
}
