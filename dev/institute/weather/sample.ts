import {
  createLocator,
  HOUR_MS,
  isoTime,
  swissClock,
  WEATHER_HOURS,
  type HourlyValues,
  type HourlyWeather,
  type LatLon,
} from "@lavina/domain";
import type { Switches } from "../../switches";
import { problemsAt, type Story } from "../bulletin/situations";
import { sampleRegions } from "../geography";

/** At 2000 m. Highest temperature and wind are those of the sample bulletin's forecast. */
type Plot = {
  /** By the region's danger level, from 1 to 5. */
  newSnowCm: number[];
  highestC: number;
  dailyRangeC: number;
  /** How much colder it gets once the sky clears. */
  coolingC: number;
  strongestKmh: number;
  depthM: number;
  stormPeakHour: number;
};

const PLOTS: Record<Story, Plot> = {
  normal: {
    newSnowCm: [10, 14, 24, 30, 30],
    highestC: -5,
    dailyRangeC: 5,
    coolingC: 4,
    strongestKmh: 55,
    depthM: 1.1,
    stormPeakHour: 14,
  },
  spring: {
    newSnowCm: [0, 0, 0, 0, 0],
    highestC: 8,
    dailyRangeC: 11,
    coolingC: 0,
    strongestKmh: 10,
    depthM: 0.9,
    stormPeakHour: 30,
  },
  level5: {
    newSnowCm: [50, 50, 55, 68, 80],
    highestC: -4,
    dailyRangeC: 3,
    coolingC: 7,
    strongestKmh: 100,
    depthM: 2.9,
    stormPeakHour: 6,
  },
};

const COOLING_C_PER_KM = 6.5;
const SETTLING_PER_HOUR = 0.0015;
const HOURS = Array.from({ length: WEATHER_HOURS }, (_, hour) => hour);

const regionAt = createLocator(sampleRegions);
const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);
const bell = (x: number): number => Math.exp(-x * x);

/** Two gaps, the second with a lone hour of data in it. */
function isMissing(hour: number): boolean {
  return (hour >= 12 && hour < 18) || (hour >= 44 && hour < 53 && hour !== 48);
}

/** The story of the sample bulletin, told from the current hour on. */
export function sampleWeather(
  point: LatLon & { elevationM: number },
  { bulletin, weather }: Switches,
  nowMs: number,
): HourlyWeather {
  const story =
    bulletin === "spring" || bulletin === "level5" ? bulletin : "normal";
  const plot = PLOTS[story];
  const region = regionAt(point);
  const level = (region && problemsAt(region, story)[0]?.level) ?? 1;
  const aboveKm = (point.elevationM - 2000) / 1000;
  const startMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  const startOfClock = swissClock(startMs).getUTCHours();
  const sincePeak = (hour: number): number => hour - plot.stormPeakHour;
  const gusts = (hour: number): number =>
    1 +
    0.12 * Math.sin(hour * 0.9 + point.lat * 40) +
    0.1 * Math.sin(hour * 0.37 + point.lon * 40);

  const warmth = HOURS.map(
    (hour) =>
      (plot.dailyRangeC / 2) *
        Math.cos(((startOfClock + hour - 14) / 12) * Math.PI) -
      (plot.coolingC / 2) * Math.tanh((sincePeak(hour) - 16) / 10),
  );
  const tempC = warmth.map(
    (value) =>
      value - Math.max(...warmth) + plot.highestC - COOLING_C_PER_KM * aboveKm,
  );

  const showers = HOURS.map((hour) => bell(sincePeak(hour) / 7) * gusts(hour));
  const newSnowCm = (plot.newSnowCm[level - 1] ?? 0) * (1 + 0.25 * aboveKm);
  const snowfallCm = showers.map((share, hour) =>
    (tempC[hour] ?? 0) > 1 ? 0 : (share / sum(showers)) * newSnowCm,
  );

  let depthM = plot.depthM * Math.max(0, 1 + 0.7 * aboveKm);
  const snowDepthM = snowfallCm.map(
    (cm) => (depthM = depthM * (1 - SETTLING_PER_HOUR) + cm / 100),
  );

  const blow = HOURS.map(
    (hour) => 0.3 * gusts(hour) ** 2 + bell((sincePeak(hour) + 2) / 10),
  );
  const windKmh = blow.map(
    (value) =>
      (value / Math.max(...blow)) * plot.strongestKmh * (1 + 0.3 * aboveKm),
  );

  function report(values: number[], decimals: number): HourlyValues {
    return values.map((value, hour) => {
      if (weather === "missingHours" && isMissing(hour)) return null;
      return weather === "flat" ? 0 : Number(value.toFixed(decimals));
    });
  }
  return {
    time: HOURS.map((hour) => isoTime(startMs + hour * HOUR_MS)),
    tempC: report(tempC, 1),
    snowfallCm: report(snowfallCm, 1),
    snowDepthM: report(snowDepthM, 3),
    windKmh: report(windKmh, 1),
  };
}
