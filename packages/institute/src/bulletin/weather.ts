// `customData.CH.weather` of SLF's v5 dialect. A figure that can't be read is unknown.
// It is 80 % of a reply and differs in every region. A schema takes longer than JSON.parse does
// for the whole reply, so each figure is checked where it is read.
import {
  ASPECTS,
  PRECIPITATION_TYPES,
  type IsoTime,
  type NewSnow,
  type WeatherPeriod,
} from "@lavina/domain";
import * as v from "valibot";
import { orNull, WireTime } from "../wire";
import { memoize } from "./memoize";

const MAX_PERIODS = 6;
const MAX_ELEVATIONS = 4;
const MAX_HOURS = 100;

/** Any JSON value. Reading a field of one that is not an object gives undefined. */
type Json = { [field: string]: Json } | null | undefined;

function toArray(json: unknown, maxLength: number): Json[] {
  return Array.isArray(json) && json.length <= maxLength ? json : [];
}

function toOption<Option>(
  json: unknown,
  options: readonly Option[],
): Option | null {
  return options.includes(json as Option) ? (json as Option) : null;
}

function readNewSnow(json: Json): NewSnow[] {
  const newSnow: NewSnow[] = [];
  for (const item of toArray(json, MAX_ELEVATIONS)) {
    const elevationM: unknown = item?.elevationM;
    const snowCm: unknown = item?.snowCm;
    if (typeof elevationM !== "number") continue;
    newSnow.push({
      elevationM,
      snowCm: typeof snowCm === "number" && snowCm >= 0 ? snowCm : null,
      precipitation: toOption(item?.precipitationType, PRECIPITATION_TYPES),
    });
  }
  return newSnow.sort((a, b) => b.elevationM - a.elevationM);
}

function readWind(json: Json): WeatherPeriod["wind"] {
  const speedKmh: unknown = json?.speedKmh;
  if (typeof speedKmh !== "number") return null;
  return {
    speedKmh,
    direction: toOption(json?.direction, ASPECTS),
    isHighlighted: Boolean(json?.highlight),
  };
}

function readMaxTemperature(json: Json): WeatherPeriod["maxTemperature"] {
  const hours = toArray(json, MAX_HOURS);
  let maxC = -Infinity;
  let elevationM: unknown;
  for (let index = 0; index < hours.length; index++) {
    const valueC: unknown = hours[index]?.valueC;
    if (typeof valueC === "number" && valueC > maxC) {
      maxC = valueC;
      elevationM = hours[index]?.elevationM;
    }
  }
  return typeof elevationM === "number" ? { valueC: maxC, elevationM } : null;
}

function readMaxSnowfallLimit(json: Json): WeatherPeriod["maxSnowfallLimitM"] {
  const hours = toArray(json, MAX_HOURS);
  let maxM = -1;
  for (let index = 0; index < hours.length; index++) {
    const elevationM: unknown = hours[index]?.elevationM;
    if (typeof elevationM === "number" && elevationM > maxM) maxM = elevationM;
  }
  if (maxM >= 0) return maxM;
  const isBelowRegion = hours.some(
    (hour) => (hour?.reasonForNull as unknown) === "BELOW_REGION",
  );
  return isBelowRegion ? "belowRegion" : null;
}

type WeatherReader = (json: unknown, validFrom: IsoTime) => WeatherPeriod[];

export function createWeatherReader(): WeatherReader {
  const readTime = memoize(v.parser(orNull(WireTime)));
  return (json, validFrom) => {
    const periods: WeatherPeriod[] = [];
    for (const item of toArray(json, MAX_PERIODS)) {
      const endsAt = readTime(item?.period?.end);
      if (!item || !endsAt) continue;
      periods.push({
        endsAt,
        isForecast: endsAt > validFrom,
        newSnow: readNewSnow(item.newSnow),
        wind: readWind(item.wind),
        maxTemperature: readMaxTemperature(item.timeSeries?.temperatures),
        maxSnowfallLimitM: readMaxSnowfallLimit(item.timeSeries?.snowfallLimit),
      });
    }
    return periods.sort((a, b) => (a.endsAt < b.endsAt ? -1 : 1));
  };
}
