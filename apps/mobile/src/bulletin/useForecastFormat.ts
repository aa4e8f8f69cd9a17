import {
  dayCourse,
  headlineRating,
  leadingProblems,
  ratingLabel,
  summarizeForecast,
  type Forecast,
  type Rating,
  type Region,
} from "@lavina/domain";
import { useMemo } from "react";
import { useLocale, type Locale } from "../providers";
import { useBulletin } from "./BulletinProvider";
import {
  capitalize,
  courseText,
  formatProblems,
  regionName,
  speakProblem,
  spokenRating,
} from "./wording";

/** Texts about the bulletin's content. Each one says so when the bulletin is outdated. */
export type ForecastFormat = {
  /** For any text derived from the bulletin: "Outdated · <text>". */
  markText(text: string): string;
  /** "Considerable". `template` puts it into a longer text. */
  formatLevel(rating: Rating, template?: (level: string) => string): string;
  /** "level 3+" */
  formatLevelNumber(
    rating: Rating,
    template?: (level: string) => string,
  ): string;
  /** "Wind slab and weak layers above 2000 m", or why the region has no rating. */
  formatSummary(region: Region): string;
  /** For screen readers: "level 3 plus, Considerable". */
  speakLevel(rating: Rating, template?: (level: string) => string): string;
  /** For screen readers: name, level, problems and their slopes. */
  speakRegion(region: Region): string;
};

function keepText(text: string): string {
  return text;
}

function speakForecast(forecast: Forecast, locale: Locale): string {
  const course = dayCourse(forecast);
  return [
    spokenRating(headlineRating(forecast), locale),
    course && courseText(course, locale),
    ...leadingProblems(forecast.problemDetails).map((problem) =>
      speakProblem(problem, locale),
    ),
  ]
    .filter(Boolean)
    .join(", ");
}

function createForecastFormat(
  isOutdated: boolean,
  locale: Locale,
): ForecastFormat {
  const { t } = locale;
  const mark = (text: string, separator: string): string =>
    isOutdated ? t("bulletin.outdated.short") + separator + text : text;
  const markText = (text: string): string => mark(text, " · ");
  return {
    markText,
    formatLevel: ({ level }, template = keepText) =>
      markText(template(t(`bulletin.level.${level}`))),
    formatLevelNumber: (rating, template = keepText) =>
      markText(
        template(t("bulletin.levelNumber", { level: ratingLabel(rating) })),
      ),
    formatSummary({ forecast, unratedReason }) {
      if (!forecast) return markText(t(`bulletin.unrated.${unratedReason}`));
      const { topProblems } = summarizeForecast(forecast, "allDay");
      return markText(
        topProblems
          .map((problem) => capitalize(formatProblems(problem, locale)))
          .join(". ") || t(`bulletin.level.${forecast.dangerLevel}`),
      );
    },
    speakLevel: (rating, template = keepText) =>
      mark(template(spokenRating(rating, locale)), ", "),
    speakRegion(region) {
      const content = region.forecast
        ? speakForecast(region.forecast, locale)
        : t(`bulletin.unrated.${region.unratedReason}`);
      return mark(`${regionName(region, locale)}, ${content}`, ", ");
    },
  };
}

/** For content that an outdated bulletin withholds or rewords. Levels need no such test. */
export function useIsBulletinOutdated(): boolean {
  return useBulletin().freshness === "outdated";
}

/** The only source of a level's text: ESLint rejects the unmarked forms elsewhere. */
export function useForecastFormat(): ForecastFormat {
  const isOutdated = useIsBulletinOutdated();
  const locale = useLocale();
  return useMemo(
    () => createForecastFormat(isOutdated, locale),
    [isOutdated, locale],
  );
}
