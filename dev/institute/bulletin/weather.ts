import {
  DAY_MS,
  HOUR_MS,
  isoTime,
  swissClock,
  type Aspect,
} from "@lavina/domain";
import { PARTS, type SampleRegion } from "../geography";
import type { Story } from "./situations";
import type texts from "./texts/en.json";

/** `snowCm` is for the higher elevation, in a region at level 4. */
type Day = { snowCm: number; maxC: number; windKmh: number; from: Aspect };

/** Two past days, then the forecast. */
export const WEATHER_DAYS: Record<Story, Day[]> = {
  normal: [
    { snowCm: 14, maxC: 1, windKmh: 48, from: "SW" },
    { snowCm: 52, maxC: -3, windKmh: 72, from: "NW" },
    { snowCm: 24, maxC: -5, windKmh: 55, from: "W" },
  ],
  spring: [
    { snowCm: 4, maxC: 3, windKmh: 22, from: "NW" },
    { snowCm: 0, maxC: 6, windKmh: 14, from: "NE" },
    { snowCm: 0, maxC: 8, windKmh: 10, from: "W" },
  ],
  level5: [
    { snowCm: 34, maxC: -6, windKmh: 85, from: "NW" },
    { snowCm: 48, maxC: -1, windKmh: 110, from: "W" },
    { snowCm: 45, maxC: -4, windKmh: 100, from: "W" },
  ],
};

// The gaps that SLF's own data has.
const WITHOUT_FIGURES = ["Luganese", "Weissenstein"];
const WITHOUT_UPPER_SNOW = ["Lauterbrunnen", "Flumserberg", "Ybrig"];
const WITHOUT_TEMPERATURE = ["Zermatt", "Aletsch", "Bernina"];

const STRONG_WIND_KMH = 50;

type Situation = {
  region: SampleRegion;
  story: Story;
  level: number;
  /** The end of the forecast period. */
  endMs: number;
};

type NewSnow = {
  elevationM: number;
  snowCm?: number;
  precipitationType?: string;
};

type Figures = Omit<Day, "snowCm"> & {
  endMs: number;
  /** Null if below the region. */
  snowfallLimitM: number | null;
  newSnow: NewSnow[];
};

function getElevationsM({ part }: SampleRegion): [number, number] {
  if (part === PARTS.jura) return [1000, 1500];
  return part === PARTS.valais ? [2000, 3000] : [1500, 2500];
}

function computeFigures({ region, story, level, endMs }: Situation): Figures[] {
  const variation = Math.sin(region.lon * 5) * Math.cos(region.lat * 7);
  const [lowM, highM] = getElevationsM(region);
  return WEATHER_DAYS[story].map((day, index, days) => {
    const maxC = Math.round((day.maxC + variation) * 10) / 10;
    const limitM = Math.round(170 + maxC * 15) * 10;
    const snowCm = day.snowCm * ((level - 1) / 3) ** 2 * (1 + variation / 4);
    const measureSnow = (elevationM: number, share: number): NewSnow =>
      snowCm > 0 && elevationM < limitM
        ? { elevationM, snowCm: 0, precipitationType: "rain" }
        : { elevationM, snowCm: Math.round(snowCm * share) };
    return {
      endMs: endMs - (days.length - 1 - index) * DAY_MS,
      maxC,
      windKmh: Math.round(day.windKmh * (1 + variation / 8)),
      from: day.from,
      snowfallLimitM: limitM < lowM - 300 ? null : limitM,
      newSnow: [
        measureSnow(lowM, 0.6),
        WITHOUT_UPPER_SNOW.includes(region.name)
          ? { elevationM: highM }
          : measureSnow(highM, 1),
      ],
    };
  });
}

function toWirePeriod(figures: Figures, region: SampleRegion): object {
  const { endMs, maxC, windKmh, from, snowfallLimitM, newSnow } = figures;
  const timestamps = Array.from({ length: 24 }, (_, hour) =>
    isoTime(endMs - (23 - hour) * HOUR_MS),
  );
  return {
    period: { start: isoTime(endMs - DAY_MS), end: isoTime(endMs) },
    wind: {
      speedKmh: windKmh,
      direction: from,
      ...(windKmh >= STRONG_WIND_KMH && { highlight: "medium" }),
    },
    newSnow,
    timeSeries: {
      temperatures: WITHOUT_TEMPERATURE.includes(region.name)
        ? []
        : timestamps.map((timestamp, hour) => ({
            timestamp,
            elevationM: 2000,
            valueC: Math.round(maxC * 10 - Math.abs(hour - 20) * 2) / 10,
          })),
      snowfallLimit: timestamps.map((timestamp) => ({
        timestamp,
        elevationM: snowfallLimitM,
        ...(snowfallLimitM === null && { reasonForNull: "BELOW_REGION" }),
      })),
    },
  };
}

function formatPeriodEnd(timeMs: number): string {
  const clock = swissClock(timeMs);
  return `${clock.getUTCDate()}.${clock.getUTCMonth() + 1}. ${clock.getUTCHours()}:00`;
}

function toHtmlList(
  { endMs, maxC, windKmh, newSnow }: Figures,
  labels: typeof texts.weather,
): string {
  const items = [
    `${labels.temperature} 2000&nbsp;m: ${maxC}&nbsp;°C`,
    ...newSnow.map(
      ({ elevationM, snowCm = "-" }) =>
        `${labels.newSnow} ${elevationM}&nbsp;m: ${snowCm}&nbsp;cm`,
    ),
    `${labels.wind}: ${windKmh}&nbsp;km/h`,
  ];
  const heading = [endMs - DAY_MS, endMs].map(formatPeriodEnd).join(" – ");
  return `<h2>${heading}</h2><ul><li>${items.join("</li><li>")}</li></ul>`;
}

type SampleWeather = { periods?: object[]; review: string; forecast: string };

/** A region's structured weather, and the two lists that repeat it. */
export function createSampleWeather(
  situation: Situation,
  labels: typeof texts.weather,
): SampleWeather {
  const { region } = situation;
  const days = computeFigures(situation);
  const lists = days.map((figures) => toHtmlList(figures, labels));
  return {
    periods: WITHOUT_FIGURES.includes(region.name)
      ? undefined
      : days.map((figures) => toWirePeriod(figures, region)),
    review: lists.slice(0, -1).join(""),
    forecast: lists.slice(-1).join(""),
  };
}
