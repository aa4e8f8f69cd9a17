import {
  HOUR_MS,
  isoTime,
  WEATHER_HOURS,
  type HourlyValues,
  type HourlyWeather,
} from "@lavina/domain";
import * as v from "valibot";
import { orNull, WireTime } from "../wire";

/** What nature cannot produce, such as a sensor's −9999, counts as missing. */
function between(
  min: number,
  max: number,
): v.GenericSchema<unknown, number | null> {
  return orNull(v.pipe(v.number(), v.minValue(min), v.maxValue(max)));
}

/** Lays the values on consecutive hours, so that one the reply skips becomes a gap. */
function onConsecutiveHours(wire: HourlyWeather): HourlyWeather {
  const startMs = wire.time.reduce(
    (earliest, time) => Math.min(earliest, Date.parse(time)),
    Infinity,
  );
  const time = Array.from({ length: WEATHER_HOURS }, (_, hour) =>
    isoTime(startMs + hour * HOUR_MS),
  );
  const sources = time.map((start) => wire.time.indexOf(start));
  const align = (values: HourlyValues): HourlyValues =>
    sources.map((source) => values[source] ?? null);
  return {
    time,
    tempC: align(wire.tempC),
    snowfallCm: align(wire.snowfallCm),
    snowDepthM: align(wire.snowDepthM),
    windKmh: align(wire.windKmh),
  };
}

export const WireWeather = v.object({
  elevationM: between(-500, 9000),
  hourly: v.pipe(
    v.object({
      time: v.pipe(v.array(WireTime), v.nonEmpty()),
      tempC: v.array(between(-90, 60)),
      snowfallCm: v.array(between(0, 100)),
      snowDepthM: v.array(between(0, 50)),
      windKmh: v.array(between(0, 500)),
    }),
    // With lists of unequal length, no value can be trusted to belong to its hour.
    v.check(({ time, ...measures }) =>
      Object.values(measures).every(({ length }) => length === time.length),
    ),
    v.transform(onConsecutiveHours),
    // A reply without a single value must not replace the snapshot that is held.
    v.check(({ time, ...measures }) =>
      Object.values(measures)
        .flat()
        .some((value) => value !== null),
    ),
  ),
});
