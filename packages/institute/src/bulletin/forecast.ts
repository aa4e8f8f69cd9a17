import {
  ASPECTS,
  highestRating,
  problemBehind,
  swissDay,
  type Assessment,
  type AvalancheProblem,
  type ElevationBand,
  type Forecast,
  type PeriodRating,
  type Rating,
  type TextBlock,
  type TrendDay,
  type UnratedReason,
  type Validity,
} from "@lavina/domain";
import * as v from "valibot";
import {
  LEVEL_BY_WORD,
  MAX_ITEMS,
  WireDanger,
  WireTrend,
  type RawBulletin,
  type WireProblem,
  type WireRating,
} from "./caaml";
import { createHtmlReader, type HtmlReader } from "./html";
import { memoizeByJson } from "./memoize";
import { createWeatherReader } from "./weather";

function toRating(
  word: WireRating["mainValue"] | null,
  customData: WireRating["customData"],
): Rating | null {
  const level = word && LEVEL_BY_WORD[word];
  return level
    ? { level, subdivision: customData?.CH.subdivision ?? null }
    : null;
}

function toBand(elevation: WireProblem["elevation"]): ElevationBand | null {
  if (!elevation || (elevation.lowerBound === null && !elevation.upperBound))
    return null;
  // v3 writes "all elevations" as a lower bound of 0.
  return {
    above: elevation.lowerBound || null,
    below: elevation.upperBound || null,
  };
}

function toProblem(wire: WireProblem, readHtml: HtmlReader): AvalancheProblem {
  return {
    type: wire.problemType,
    rating: toRating(wire.dangerRatingValue, wire.customData),
    period: wire.validTimePeriod,
    aspects: ASPECTS.filter((aspect) => wire.aspects?.includes(aspect)),
    band: toBand(wire.elevation),
    text: readHtml(wire.comment),
  };
}

/** A section is `{ highlights, comment }`. Anything but a string counts as no text. */
function readSections(json: unknown, readHtml: HtmlReader): TextBlock[] {
  const sections = Array.isArray(json) ? json.slice(0, MAX_ITEMS) : [json];
  let blocks: TextBlock[] = [];
  for (const section of sections) {
    if (!section) continue;
    for (const html of [section.highlights, section.comment]) {
      if (typeof html !== "string") continue;
      blocks =
        blocks.length === 0 ? readHtml(html) : blocks.concat(readHtml(html));
    }
  }
  return blocks;
}

function parseTrend(json: unknown): TrendDay[] {
  return v
    .parse(WireTrend, json)
    .map(({ date, dangerRating }) => ({
      day: date.includes("T") ? swissDay(Date.parse(date)) : date,
      rating:
        dangerRating &&
        toRating(dangerRating.mainValue, dangerRating.customData),
    }))
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day));
}

function parseDanger(
  json: unknown,
  readHtml: HtmlReader,
): Assessment | UnratedReason {
  const wire = v.parse(WireDanger, json);
  if (!wire) return "unreadable";
  const ratings = wire.dangerRatings.flatMap(
    ({ mainValue, customData, validTimePeriod }): PeriodRating[] => {
      const rating = toRating(mainValue, customData);
      return rating ? [{ ...rating, period: validTimePeriod }] : [];
    },
  );
  const headline = highestRating(ratings);
  if (!headline)
    return wire.dangerRatings.some(({ mainValue }) => mainValue === "no_snow")
      ? "noSnow"
      : "noRating";

  const problemDetails = wire.avalancheProblems.map((problem) =>
    toProblem(problem, readHtml),
  );
  const leading = problemBehind(headline, problemDetails);
  const above = leading?.band?.above;
  return {
    dangerLevel: headline.level,
    subdivision: headline.subdivision,
    problems: problemDetails.map((problem) => problem.type),
    aspects: leading?.aspects ?? [],
    elevationMin: typeof above === "number" ? above : null,
    ratings,
    problemDetails,
  };
}

/** What a bulletin says of each of its regions, or why it gives no level. */
type ForecastReader = (
  raw: RawBulletin,
  validity: Validity,
  regions: Pick<Forecast, "id" | "name">[],
) => Forecast[] | UnratedReason;

/** For one reply. Equal parts of its bulletins are converted once, and shared by reference. */
export function createForecastReader(): ForecastReader {
  const readHtml = createHtmlReader();
  const readDanger = memoizeByJson((json) => parseDanger(json, readHtml));
  const readText = (json: unknown): TextBlock[] => readSections(json, readHtml);
  const readTrend = memoizeByJson(parseTrend);
  const readWeather = createWeatherReader();

  return (raw, validity, regions) => {
    const { dangerRatings, avalancheProblems, highlights, customData } = raw;
    const assessment = readDanger({ dangerRatings, avalancheProblems });
    if (typeof assessment === "string") return assessment;
    const weatherPeriods = readWeather(
      customData?.CH?.weather,
      validity.validFrom,
    );
    const details = {
      summary: readText([
        { highlights },
        raw.avalancheActivity,
        raw.travelAdvisory,
      ]),
      snowpack: readText(raw.snowpackStructure),
      weatherPeriods,
      weatherReview: weatherPeriods.some((period) => !period.isForecast)
        ? []
        : readText(raw.weatherReview),
      weatherForecast: weatherPeriods.some((period) => period.isForecast)
        ? []
        : readText(raw.weatherForecast),
      outlook: readText(raw.tendency),
      trend: readTrend(customData?.CH?.dangerRatingEvolution),
    };
    // Without a JIT, spreading these four takes several times as long.
    return regions.map(({ id, name }) =>
      Object.assign({ id, name }, assessment, validity, details),
    );
  };
}
