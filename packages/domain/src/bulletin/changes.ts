import type { IsoTime } from "../time";
import { compareRatings, headlineRating, ratingDuring } from "./levels";
import type { Forecast, Issue, ProblemType, Rating } from "./types";

type RegionDigest = Rating & {
  earlyLevel: Rating["level"];
  problems: ProblemType[];
};

/** As much of an issue as a later one is compared with. */
export type IssueDigest = {
  issuedAt: IsoTime;
  regions: Record<string, RegionDigest>;
};

/** The last two issues that the user saw, newest first. */
export type SeenIssues = IssueDigest[];

export type RegionChange = {
  since: IsoTime;
  /** Null if the region was not rated then. */
  was: Rating | null;
  /** Null if the region is not rated now. */
  now: Rating | null;
  /** With "earlyLevel", `was` and `now` are the levels at the start of the day. */
  moved: "level" | "earlyLevel" | "subdivision" | null;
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
    (issuedAt && seen.find((digest) => digest.issuedAt !== issuedAt)) || null
  );
}

function getEarlyLevel(forecast: Forecast): Rating["level"] {
  return ratingDuring(forecast, "earlier")?.level ?? forecast.dangerLevel;
}

export function withSeen(seen: SeenIssues, issue: Issue): SeenIssues {
  if (!issue.validity || seen[0]?.issuedAt === issue.validity.issuedAt)
    return seen;
  const regions = Object.fromEntries(
    issue.regions.map((forecast) => [
      forecast.id,
      {
        ...headlineRating(forecast),
        earlyLevel: getEarlyLevel(forecast),
        problems: forecast.problems,
      },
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
  const now = forecast && headlineRating(forecast);
  if (!before && !forecast) return null;
  if (!before || !forecast)
    return {
      since,
      was,
      now,
      moved: "level",
      direction: null,
      newProblems: [],
    };

  const newProblems = [...new Set(forecast.problems)].filter(
    (type) => namesADanger(type) && !before.problems.includes(type),
  );
  const isSameLevel = forecast.dangerLevel === before.level;
  const earlyLevel = getEarlyLevel(forecast);
  // From "2, then 3" to 3 all day, the highest level is constant but the morning is more dangerous.
  if (isSameLevel && earlyLevel !== before.earlyLevel)
    return {
      since,
      was: { level: before.earlyLevel, subdivision: null },
      now: { level: earlyLevel, subdivision: null },
      moved: "earlyLevel",
      direction: earlyLevel > before.earlyLevel ? "up" : "down",
      newProblems,
    };

  const order = compareRatings(headlineRating(forecast), before);
  if (order === 0)
    return newProblems.length > 0
      ? { since, was, now, moved: null, direction: null, newProblems }
      : null;
  return {
    since,
    was,
    now,
    moved: isSameLevel ? "subdivision" : "level",
    direction: order > 0 ? "up" : "down",
    newProblems,
  };
}
