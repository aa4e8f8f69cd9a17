import {
  countPastHours,
  getWeatherStartMs,
  HOUR_MS,
  nightsBetween,
  swissDay,
  WEATHER_HOURS,
  type WeatherSnapshot,
} from "@lavina/domain";

/** In hours from the start of the snapshot. */
export type Span = { from: number; to: number };

/** What the four charts share. */
export type TimeAxis = {
  startMs: number;
  /** Each with its Swiss calendar day. */
  days: (Span & { value: string })[];
  nights: Span[];
  pastHours: number;
  /** Null when the present lies outside the snapshot. */
  now: number | null;
};

/** The stretches of equal values in a list of hours. */
export function spansOf<Value>(values: Value[]): (Span & { value: Value })[] {
  const spans: (Span & { value: Value })[] = [];
  values.forEach((value, hour) => {
    const last = spans[spans.length - 1];
    if (last && last.value === value) last.to = hour + 1;
    else spans.push({ value, from: hour, to: hour + 1 });
  });
  return spans;
}

export function timeAxisOf(snapshot: WeatherSnapshot, nowMs: number): TimeAxis {
  const timesMs = snapshot.hourly.time.map(Date.parse);
  const startMs = getWeatherStartMs(snapshot);
  const endMs = startMs + WEATHER_HOURS * HOUR_MS;
  const hourOf = (timeMs: number): number => (timeMs - startMs) / HOUR_MS;
  return {
    startMs,
    days: spansOf(timesMs.map(swissDay)),
    nights: nightsBetween(snapshot, startMs, endMs).map((night) => ({
      from: hourOf(night.sunsetMs),
      to: hourOf(night.sunriseMs),
    })),
    pastHours: countPastHours(snapshot.hourly, nowMs),
    now: nowMs >= startMs && nowMs < endMs ? hourOf(nowMs) : null,
  };
}
