/** An instant in ISO 8601, in UTC with milliseconds, so that two of them compare as text. */
export type IsoTime = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function isoTime(timeMs: number): IsoTime {
  return new Date(timeMs).toISOString();
}

// Only the hour is asked of Intl: its other output differs between Android and iOS.
const swissHour = new Intl.DateTimeFormat("en-GB", {
  timeZone: "Europe/Zurich",
  hour: "2-digit",
  hour12: false,
});

export function swissOffsetMs(timeMs: number): number {
  const hour = parseInt(swissHour.format(timeMs), 10);
  return ((hour - new Date(timeMs).getUTCHours() + 24) % 24) * HOUR_MS;
}

/** A date whose UTC fields read what Swiss clocks show at that instant. */
export function swissClock(timeMs: number): Date {
  return new Date(timeMs + swissOffsetMs(timeMs));
}

/** The Swiss calendar day, as YYYY-MM-DD. */
export function swissDay(timeMs: number): string {
  return swissClock(timeMs).toISOString().slice(0, 10);
}

export function swissDaysBetween(fromMs: number, toMs: number): number {
  return (Date.parse(swissDay(toMs)) - Date.parse(swissDay(fromMs))) / DAY_MS;
}
