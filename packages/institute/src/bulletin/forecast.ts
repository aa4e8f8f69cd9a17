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
  WireDanger,
  WireSections,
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

function parseSections(json: unknown, readHtml: HtmlReader): TextBlock[] {
  return v
    .parse(WireSections, json)
    .flatMap(({ highlights, comment }) => [
      ...readHtml(highlights),
      ...readHtml(comment),
    ]);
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
) => Omit<Forecast, "id" | "name"> | UnratedReason;

/** For one reply. Equal parts of its bulletins are converted once, and shared by reference. */
export function createForecastReader(): ForecastReader {
  const readHtml = createHtmlReader();
  const readDanger = memoizeByJson((json) => parseDanger(json, readHtml));
  const readSections = memoizeByJson((json) => parseSections(json, readHtml));
  const readTrend = memoizeByJson(parseTrend);
  const readWeather = createWeatherReader();

  return (raw, validity) => {
    const { dangerRatings, avalancheProblems, highlights, customData } = raw;
    const assessment = readDanger({ dangerRatings, avalancheProblems });
    if (typeof assessment === "string") return assessment;
    const weatherPeriods = readWeather(
      customData?.CH?.weather,
      validity.validFrom,
    );
    return {
      ...assessment,
      ...validity,
      summary: readSections([
        { highlights },
        raw.avalancheActivity,
        raw.travelAdvisory,
      ]),
      snowpack: readSections(raw.snowpackStructure),
      weatherPeriods,
      weatherReview: weatherPeriods.some((period) => !period.isForecast)
        ? []
        : readSections(raw.weatherReview),
      weatherForecast: weatherPeriods.some((period) => period.isForecast)
        ? []
        : readSections(raw.weatherForecast),
      outlook: readSections(raw.tendency),
      trend: readTrend(customData?.CH?.dangerRatingEvolution),
    };
  };
}
