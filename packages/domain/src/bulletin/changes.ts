import type { IsoTime } from "../time";
import { compareRatings, headlineRating } from "./levels";
import type { Forecast, Issue, ProblemType, Rating } from "./types";

/** As much of an issue as a later one is compared with. */
export type IssueDigest = {
  issuedAt: IsoTime;
  regions: Record<string, Rating & { problems: ProblemType[] }>;
};

/** The last two issues that the user saw, newest first. */
export type SeenIssues = IssueDigest[];

export type RegionChange = {
  since: IsoTime;
  /** Null if the region was not rated then. */
  was: Rating | null;
  moved: "level" | "subdivision" | null;
  direction: "up" | "down" | null;
  newProblems: ProblemType[];
};

/** The last issue that the user saw before this one. */
export function baselineFor(
  seen: SeenIssues,
  issue: Issue,
): IssueDigest | null {
  const issuedAt = issue.validity?.issuedAt;
  return (
    (issuedAt && seen.find((digest) => digest.issuedAt < issuedAt)) || null
  );
}

export function withSeen(seen: SeenIssues, issue: Issue): SeenIssues {
  if (!issue.validity || seen[0]?.issuedAt === issue.validity.issuedAt)
    return seen;
  const regions = Object.fromEntries(
    issue.regions.map((forecast) => [
      forecast.id,
      { ...headlineRating(forecast), problems: forecast.problems },
    ]),
  );
  return [{ issuedAt: issue.validity.issuedAt, regions }, ...seen.slice(0, 1)];
}

function namesADanger(type: ProblemType): boolean {
  return (
    type !== "no_distinct_avalanche_problem" && type !== "favourable_situation"
  );
}

export function changeSince(
  baseline: IssueDigest,
  regionId: string,
  forecast: Forecast | null,
): RegionChange | null {
  const before = baseline.regions[regionId];
  const since = baseline.issuedAt;
  const was = before
    ? { level: before.level, subdivision: before.subdivision }
    : null;
  if (!before && !forecast) return null;
  if (!before || !forecast)
    return { since, was, moved: "level", direction: null, newProblems: [] };

  const order = compareRatings(headlineRating(forecast), before);
  const newProblems = [...new Set(forecast.problems)].filter(
    (type) => namesADanger(type) && !before.problems.includes(type),
  );
  if (order === 0)
    return newProblems.length > 0
      ? { since, was, moved: null, direction: null, newProblems }
      : null;
  return {
    since,
    was,
    moved: forecast.dangerLevel === before.level ? "subdivision" : "level",
    direction: order > 0 ? "up" : "down",
    newProblems,
  };
}
