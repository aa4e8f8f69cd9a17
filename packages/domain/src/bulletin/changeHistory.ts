import { DAY_MS } from "../time";
import {
  compareChanges,
  compareForecasts,
  type ForecastChange,
} from "./changes";
import { groupByDanger, type DangerGroup } from "./identity";
import { getForecastDay } from "./levels";
import type { Danger, Issue } from "./types";

/** An unseen change from longer ago is dropped. The previous issue is a baseline at any age. */
const MAX_BASELINE_AGE_MS = 7 * DAY_MS;

/** As much of an issue as a later one is compared with. */
export type IssueDigest = {
  /** The day that the issue was for. */
  day: string;
  /** False for a digest from release 1.0.0, which stored only the problems' types. */
  hasProblemDetails: boolean;
  groups: DangerGroup[];
};

export type ChangeHistory = {
  issueId: string;
  current: IssueDigest;
  /** The regions that were in view under the current issue. */
  seenRegionIds: string[];
  /** Oldest first. The last is the previous issue; the others hold only regions not seen since. */
  baselines: IssueDigest[];
};

/** Keeps each unseen region in its oldest digest only. */
function retainUnseen(
  digests: IssueDigest[],
  seenRegionIds: string[],
): IssueDigest[] {
  const excludedIds = new Set(seenRegionIds);
  return digests.flatMap((digest) => {
    const groups = digest.groups.flatMap((group) => {
      const regionIds = group.regionIds.filter((id) => !excludedIds.has(id));
      regionIds.forEach((id) => excludedIds.add(id));
      return regionIds.length > 0 ? [{ ...group, regionIds }] : [];
    });
    return groups.length > 0 ? [{ ...digest, groups }] : [];
  });
}

/** Returns `history` itself if it already holds `issue` in full. */
export function recordIssue(
  history: ChangeHistory | null,
  issue: Issue,
): ChangeHistory | null {
  const isRecorded = history?.issueId === issue.id;
  if (!issue.validity || (isRecorded && history.current.hasProblemDetails))
    return history;
  const day = getForecastDay(issue.validity);
  const groups = groupByDanger(issue.regions);
  const current = { day, hasProblemDetails: true, groups };
  if (isRecorded) return { ...history, current };
  const recentBaselines = (history?.baselines ?? []).filter(
    (digest) => Date.parse(day) - Date.parse(digest.day) <= MAX_BASELINE_AGE_MS,
  );
  return {
    issueId: issue.id,
    current,
    seenRegionIds: [],
    baselines: history
      ? [
          ...retainUnseen(recentBaselines, history.seenRegionIds),
          history.current,
        ]
      : [],
  };
}

export function markRegionSeen(
  history: ChangeHistory,
  regionId: string,
): ChangeHistory {
  return history.seenRegionIds.includes(regionId)
    ? history
    : { ...history, seenRegionIds: [...history.seenRegionIds, regionId] };
}

export type RegionComparison = {
  /** The day that `previous` was for. */
  day: string;
  /** Null if the region was not rated. */
  previous: Danger | null;
  /** Empty only if the region gained or lost its rating. */
  changes: ForecastChange[];
};

function findDanger({ groups }: IssueDigest, regionId: string): Danger | null {
  return (
    groups.find((group) => group.regionIds.includes(regionId))?.danger ?? null
  );
}

function compareLevelsAndTypes(
  previous: Danger,
  current: Danger,
): ForecastChange[] {
  return [
    ...compareForecasts(
      { ...previous, problemDetails: [] },
      { ...current, problemDetails: [] },
    ),
    ...compareForecasts(previous, current).filter(
      ({ type }) => type === "problem",
    ),
  ].sort(compareChanges);
}

/**
 * Compares a region with the forecast that the user last saw and with the previous issue's, and
 * returns the comparison with the worse leading change. Null if nothing changed.
 */
export function compareWithBaselines(
  baselines: IssueDigest[],
  regionId: string,
  current: Danger | null,
): RegionComparison | null {
  const previousIssue = baselines.at(-1);
  if (!previousIssue) return null;
  const previousDanger = findDanger(previousIssue, regionId);
  let worst: (RegionComparison & { leading: ForecastChange }) | null = null;
  for (const digest of baselines) {
    const previous = findDanger(digest, regionId);
    if (!previous || !current) continue;
    const changes = digest.hasProblemDetails
      ? compareForecasts(previous, current)
      : compareLevelsAndTypes(previous, current);
    const [leading] = changes;
    if (leading && (!worst || compareChanges(leading, worst.leading) < 0))
      worst = { day: digest.day, previous, changes, leading };
  }
  const isRatingGainedOrLost = !previousDanger !== !current;
  return (
    worst ??
    (isRatingGainedOrLost
      ? { day: previousIssue.day, previous: previousDanger, changes: [] }
      : null)
  );
}
