// `customData.CH.weather` of SLF's v5 dialect. A figure that can't be read is unknown.
import {
  ASPECTS,
  PRECIPITATION_TYPES,
  type IsoTime,
  type WeatherPeriod,
} from "@lavina/domain";
import * as v from "valibot";
import { orNull, readableItems, WireTime } from "../wire";

const MAX_PERIODS = 6;
const MAX_ELEVATIONS = 4;
const MAX_HOURS = 100;

type WireHour = Partial<Record<string, unknown>> | null;

/** An issue has 19,000 hours, so they are checked as they are reduced, not by a schema each. */
const WireHours = v.fallback(
  v.pipe(v.custom<WireHour[]>(Array.isArray), v.maxLength(MAX_HOURS)),
  [],
);

const WirePeriod = v.object({
  period: v.object({ end: WireTime }),
  newSnow: orNull(
    readableItems(
      v.object({
        elevationM: v.number(),
        snowCm: orNull(v.pipe(v.number(), v.minValue(0))),
        precipitationType: orNull(v.picklist(PRECIPITATION_TYPES)),
      }),
      MAX_ELEVATIONS,
    ),
  ),
  wind: orNull(
    v.object({
      speedKmh: v.number(),
      direction: orNull(v.picklist(ASPECTS)),
      highlight: orNull(v.picklist(["medium", "high"])),
    }),
  ),
  timeSeries: orNull(
    v.object({ temperatures: WireHours, snowfallLimit: WireHours }),
  ),
});

const WireWeather = v.fallback(readableItems(WirePeriod, MAX_PERIODS), []);

function findMaxTemperature(
  hours: WireHour[],
): WeatherPeriod["maxTemperature"] {
  let valueC = -Infinity;
  let elevationM: unknown;
  for (const hour of hours) {
    if (typeof hour?.valueC === "number" && hour.valueC > valueC) {
      valueC = hour.valueC;
      elevationM = hour.elevationM;
    }
  }
  return typeof elevationM === "number" ? { valueC, elevationM } : null;
}

function findMaxSnowfallLimit(
  hours: WireHour[],
): WeatherPeriod["maxSnowfallLimitM"] {
  let maxM = -Infinity;
  for (const hour of hours) {
    if (typeof hour?.elevationM === "number" && hour.elevationM > maxM)
      maxM = hour.elevationM;
  }
  if (maxM > -Infinity) return maxM;
  return hours.some((hour) => hour?.reasonForNull === "BELOW_REGION")
    ? "belowRegion"
    : null;
}

export function createWeatherReader() {
  return (json: unknown, validFrom: IsoTime): WeatherPeriod[] =>
    v
      .parse(WireWeather, json)
      .map(({ period, newSnow, wind, timeSeries }) => ({
        endsAt: period.end,
        isForecast: period.end > validFrom,
        newSnow: (newSnow ?? [])
          .map(({ elevationM, snowCm, precipitationType }) => ({
            elevationM,
            snowCm,
            precipitation: precipitationType,
          }))
          .sort((a, b) => b.elevationM - a.elevationM),
        wind: wind && {
          speedKmh: wind.speedKmh,
          direction: wind.direction,
          isHighlighted: wind.highlight !== null,
        },
        maxTemperature: findMaxTemperature(timeSeries?.temperatures ?? []),
        maxSnowfallLimitM: findMaxSnowfallLimit(
          timeSeries?.snowfallLimit ?? [],
        ),
      }))
      .sort((a, b) => (a.endsAt < b.endsAt ? -1 : 1));
}
