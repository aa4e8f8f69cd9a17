import hash from "@emotion/hash";
import { plainText } from "../text";
import type { Danger, Forecast, Issue, ProblemFacts } from "./types";

export type DangerGroup = { regionIds: string[]; danger: Danger };

type IssueContent = Pick<Issue, "validity" | "regions">;

function sortById(regions: Forecast[]): Forecast[] {
  return [...regions].sort((a, b) => (a.id < b.id ? -1 : 1));
}

function omitText({
  type,
  rating,
  period,
  aspects,
  band,
}: ProblemFacts): ProblemFacts {
  return { type, rating, period, aspects, band };
}

/** Groups regions by their danger. The result does not depend on language or on the regions' order. */
export function groupByDanger(regions: Forecast[]): DangerGroup[] {
  const groups = new Map<string, DangerGroup>();
  // The regions of one forecast share its arrays, which saves stringifying them.
  const groupByProblems = new Map<object, DangerGroup>();
  for (const { id, ratings, problemDetails } of sortById(regions)) {
    let group = groupByProblems.get(problemDetails);
    if (group?.danger.ratings !== ratings) {
      const danger = { ratings, problemDetails: problemDetails.map(omitText) };
      const key = JSON.stringify(danger);
      group = groups.get(key) ?? { regionIds: [], danger };
      groups.set(key, group);
      groupByProblems.set(problemDetails, group);
    }
    group.regionIds.push(id);
  }
  return [...groups.values()];
}

/** A hash of the period and of every region's danger. It ignores texts and the publication time. */
export function computeIssueId({ validity, regions }: IssueContent): string {
  return hash(
    JSON.stringify([
      validity?.validFrom,
      validity?.validUntil,
      groupByDanger(regions),
    ]),
  );
}

/** Snowpack and weather are left out: their translations arrive up to an hour after the issue. */
function joinDangerTexts({ regions }: IssueContent): string {
  return plainText(
    sortById(regions).flatMap(({ summary, problemDetails }) => [
      ...summary,
      ...problemDetails.flatMap((problem) => problem.text),
    ]),
  );
}

/**
 * The id of `issue` when it replaces `predecessor`. A refetch or a translation keeps the id. A
 * corrected text changes it, but can only be detected within one language.
 */
export function deriveIssueId(issue: Issue, predecessor: Issue): string {
  if (issue.id !== computeIssueId(predecessor)) return issue.id;
  const isTextCorrected =
    issue.lang === predecessor.lang &&
    joinDangerTexts(issue) !== joinDangerTexts(predecessor);
  return isTextCorrected ? hash(predecessor.id) : predecessor.id;
}
