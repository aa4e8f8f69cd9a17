import {
  ASPECTS,
  highestRating,
  problemBehind,
  swissDay,
  type AvalancheProblem,
  type ElevationBand,
  type Forecast,
  type PeriodRating,
  type Rating,
  type TextBlock,
  type TrendDay,
} from "@lavina/domain";
import {
  LEVEL_BY_WORD,
  type WireBulletin,
  type WireProblem,
  type WireRating,
  type WireTexts,
} from "./caaml";
import { htmlToBlocks } from "./html";
import { toWeatherPeriods } from "./weather";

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

function toProblem(wire: WireProblem): AvalancheProblem {
  return {
    type: wire.problemType,
    rating: toRating(wire.dangerRatingValue, wire.customData),
    period: wire.validTimePeriod,
    aspects: ASPECTS.filter((aspect) => wire.aspects?.includes(aspect)),
    band: toBand(wire.elevation),
    text: htmlToBlocks(wire.comment ?? ""),
  };
}

function toBlocks(...sections: (WireTexts | null)[]): TextBlock[] {
  return sections
    .flatMap((section) => [section?.highlights, section?.comment])
    .flatMap((html) => (html ? htmlToBlocks(html) : []));
}

function toTrend(wire: WireBulletin): TrendDay[] {
  return (wire.customData?.CH.dangerRatingEvolution ?? [])
    .map(({ date, dangerRating }) => ({
      day: date.includes("T") ? swissDay(Date.parse(date)) : date,
      rating:
        dangerRating &&
        toRating(dangerRating.mainValue, dangerRating.customData),
    }))
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day));
}

export type SharedForecast = Omit<Forecast, "id" | "name">;

/** What a bulletin says of each of its regions, or null if it gives no level. */
export function toForecast(wire: WireBulletin): SharedForecast | null {
  const ratings = wire.dangerRatings.flatMap(
    ({ mainValue, customData, validTimePeriod }): PeriodRating[] => {
      const rating = toRating(mainValue, customData);
      return rating ? [{ ...rating, period: validTimePeriod }] : [];
    },
  );
  const headline = highestRating(ratings);
  if (!headline) return null;

  const problemDetails = (wire.avalancheProblems ?? []).map(toProblem);
  const leading = problemBehind(headline, problemDetails);
  const above = leading?.band?.above;
  const weatherPeriods = toWeatherPeriods(
    wire.customData?.CH.weather ?? [],
    wire.validTime.startTime,
  );
  return {
    dangerLevel: headline.level,
    subdivision: headline.subdivision,
    problems: problemDetails.map((problem) => problem.type),
    aspects: leading?.aspects ?? [],
    elevationMin: typeof above === "number" ? above : null,
    issuedAt: wire.publicationTime ?? wire.validTime.startTime,
    validUntil: wire.validTime.endTime,
    ratings,
    problemDetails,
    summary: toBlocks(
      { highlights: wire.highlights, comment: null },
      wire.avalancheActivity,
      wire.travelAdvisory,
    ),
    snowpack: toBlocks(wire.snowpackStructure),
    weatherPeriods,
    weatherReview: weatherPeriods.some((period) => !period.isForecast)
      ? []
      : toBlocks(wire.weatherReview),
    weatherForecast: weatherPeriods.some((period) => period.isForecast)
      ? []
      : toBlocks(wire.weatherForecast),
    outlook: toBlocks(...[wire.tendency].flat()),
    trend: toTrend(wire),
  };
}
