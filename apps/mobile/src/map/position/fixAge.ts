import { MINUTE_MS } from "@lavina/domain";
import type { Fix, Locale } from "../../providers";

const OLD_FROM_MINUTES = 2;
const CLOCK_TIME_FROM_MINUTES = 60;

/** Rounds up, since `nowMs` is the start of the minute. */
function ageMinutes(fix: Fix, nowMs: number): number {
  return Math.ceil((nowMs - fix.atMs) / MINUTE_MS);
}

export function isOld(fix: Fix, nowMs: number): boolean {
  return ageMinutes(fix, nowMs) >= OLD_FROM_MINUTES;
}

/** "just now", "12 min ago" or "yesterday at 17:00". */
export function fixAgeText(
  fix: Fix,
  nowMs: number,
  { t, format }: Locale,
): string {
  if (!isOld(fix, nowMs)) return t("map.position.justNow");
  const minutes = ageMinutes(fix, nowMs);
  return minutes < CLOCK_TIME_FROM_MINUTES
    ? t("map.position.minutesAgo", { minutes })
    : format.zoned(format.dayAndTime(fix.atMs, nowMs), nowMs);
}
