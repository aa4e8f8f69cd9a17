import { ratingDuring } from "./levels";
import { leadingProblems, type LeadingProblem } from "./problems";
import {
  ASPECTS,
  type Aspect,
  type Forecast,
  type Period,
  type Rating,
} from "./types";

export type ForecastSummary = {
  rating: Rating | null;
  /** The dry and the wet problems at the rating's level, each kind as one entry. */
  topProblems: LeadingProblem[];
  /** The leading problems of a kind that stays below the rating's level. */
  lowerProblems: LeadingProblem[];
  /** The aspects of all top problems. Empty when any of them states none. */
  aspects: Aspect[];
};

/** What a row or a card says of a forecast during `period`. */
export function summarizeForecast(
  forecast: Forecast,
  period: Period,
): ForecastSummary {
  const rating = ratingDuring(forecast, period);
  const problems = leadingProblems(
    forecast.problemDetails.filter(
      (problem) =>
        period === "allDay" ||
        problem.period === "allDay" ||
        problem.period === period,
    ),
  );
  const isLower = (problem: LeadingProblem): boolean =>
    (problem.rating?.level ?? Infinity) < (rating?.level ?? 0);
  const topProblems = problems.filter((problem) => !isLower(problem));
  const hasAspects = topProblems.every(({ aspects }) => aspects.length > 0);
  return {
    rating,
    topProblems,
    lowerProblems: problems.filter(isLower),
    aspects: ASPECTS.filter(
      (aspect) =>
        hasAspects &&
        topProblems.some(({ aspects }) => aspects.includes(aspect)),
    ),
  };
}
