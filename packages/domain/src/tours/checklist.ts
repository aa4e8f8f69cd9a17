import type { Freshness, Issue } from "../bulletin";
import {
  DAY_MS,
  HOUR_MS,
  isoTime,
  swissDay,
  swissOffsetMs,
  type IsoTime,
} from "../time";

/** The three factors of the 3×3 method. */
export const CHECK_STEPS = ["conditions", "terrain", "people"] as const;
export type CheckStep = (typeof CHECK_STEPS)[number];

export const CHECK_ITEMS = {
  conditions: ["bulletin", "weather", "localReports"],
  terrain: [
    "route",
    "cruxes",
    "slopesAbove",
    "traps",
    "decisionPoints",
    "alternatives",
    "wildlife",
  ],
  people: ["group", "leader", "ability", "equipment", "schedule", "contact"],
} as const;
export type CheckItem = (typeof CHECK_ITEMS)[CheckStep][number];

export const ALL_CHECK_ITEMS: CheckItem[] = Object.values(CHECK_ITEMS).flat();

export const CLEAR_REASONS = ["newIssue", "expired"] as const;

export type Checklist = {
  ticked: CheckItem[];
  /** For the ticks that belong to one outing. Those stored by release 1.0.0 have none yet. */
  expiresAt: Partial<Record<CheckItem, IsoTime>>;
  /** The issue under which the conditions were ticked. */
  issueId: string | null;
  /** Why ticks were last cleared, until one of their kind is ticked again. */
  clearReason: (typeof CLEAR_REASONS)[number] | null;
};

export const EMPTY_CHECKLIST: Checklist = {
  ticked: [],
  expiresAt: {},
  issueId: null,
  clearReason: null,
};

export type CheckContext = {
  nowMs: number;
  /** `id` identifies the issue's content, whatever its language. */
  issue: { id: string; validUntil: IsoTime } | null;
};

export function createCheckContext(
  issue: Issue | null,
  freshness: Freshness | null,
  phoneNowMs: number,
): CheckContext {
  if (!issue?.validity) return { nowMs: phoneNowMs, issue: null };
  const { validUntil } = issue.validity;
  // The freshness corrects a phone clock that is behind.
  const minNowMs = freshness === "outdated" ? Date.parse(validUntil) : 0;
  return {
    nowMs: Math.max(phoneNowMs, minNowMs),
    issue: { id: issue.id, validUntil },
  };
}

function isInStep(item: CheckItem, step: CheckStep): boolean {
  return CHECK_ITEMS[step].some((other) => other === item);
}

/** A morning's ticks are for that day's outing, and later ones for the next day's. */
function getOutingEndMs(nowMs: number): number {
  const utcMidnightMs = Date.parse(swissDay(nowMs + 12 * HOUR_MS)) + DAY_MS;
  return utcMidnightMs - swissOffsetMs(utcMidnightMs);
}

/** Gives each undated tick its expiry. Terrain stays the same, so its ticks have none. */
function addExpiries(
  checklist: Checklist,
  { nowMs, issue }: CheckContext,
): Checklist {
  const undated = checklist.ticked.filter(
    (item) => !checklist.expiresAt[item] && !isInStep(item, "terrain"),
  );
  if (undated.length === 0) return checklist;
  const expiresAt = { ...checklist.expiresAt };
  for (const item of undated)
    expiresAt[item] =
      issue && isInStep(item, "conditions")
        ? issue.validUntil
        : isoTime(getOutingEndMs(nowMs));
  return { ...checklist, expiresAt };
}

function removeTicks(checklist: Checklist, items: CheckItem[]): Checklist {
  const expiresAt = { ...checklist.expiresAt };
  for (const item of items) delete expiresAt[item];
  const ticked = checklist.ticked.filter((item) => !items.includes(item));
  return { ...checklist, ticked, expiresAt };
}

function clearForNewIssue(
  checklist: Checklist,
  { issue }: CheckContext,
): Checklist {
  const conditions = checklist.ticked.filter((item) =>
    isInStep(item, "conditions"),
  );
  if (!issue || conditions.length === 0 || checklist.issueId === issue.id)
    return checklist;
  return { ...removeTicks(checklist, conditions), clearReason: "newIssue" };
}

/** Clears the ticks of an earlier issue or outing. Returns the same object if nothing changes. */
export function clearStaleChecks(
  checklist: Checklist,
  context: CheckContext,
): Checklist {
  const dated = addExpiries(clearForNewIssue(checklist, context), context);
  const expired = dated.ticked.filter(
    (item) => Date.parse(dated.expiresAt[item] ?? "") <= context.nowMs,
  );
  return expired.length > 0
    ? { ...removeTicks(dated, expired), clearReason: "expired" }
    : dated;
}

export function toggleCheck(
  checklist: Checklist,
  item: CheckItem,
  context: CheckContext,
): Checklist {
  const current = clearStaleChecks(checklist, context);
  if (current.ticked.includes(item)) return removeTicks(current, [item]);

  const next = { ...current, ticked: [...current.ticked, item] };
  const { nowMs, issue } = context;
  if (isInStep(item, "conditions")) next.issueId = issue?.id ?? null;
  if (isInStep(item, "conditions") || current.clearReason === "expired")
    next.clearReason = null;
  // The current bulletin can be read elsewhere, so an expired one must not block a new tick.
  const isIssueValid = issue && Date.parse(issue.validUntil) > nowMs;
  return addExpiries(next, { nowMs, issue: isIssueValid ? issue : null });
}
