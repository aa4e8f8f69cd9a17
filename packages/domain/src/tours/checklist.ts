import type { IsoTime } from "../time";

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

export type Checklist = {
  ticked: CheckItem[];
  /** The issue that was held when the conditions were ticked, if any was. */
  issuedAt: IsoTime | null;
  /** A new issue cleared the conditions, and none has been ticked since. */
  wasCleared: boolean;
};

export const EMPTY_CHECKLIST: Checklist = {
  ticked: [],
  issuedAt: null,
  wasCleared: false,
};

function isCondition(item: CheckItem): boolean {
  return CHECK_ITEMS.conditions.some((condition) => condition === item);
}

/** Ticks under conditions hold for one issue only. Returns the same object if none is cleared. */
export function checklistUnder(
  checklist: Checklist,
  issuedAt: IsoTime | null,
): Checklist {
  const isNewIssue = issuedAt !== null && issuedAt !== checklist.issuedAt;
  if (!isNewIssue || !checklist.ticked.some(isCondition)) return checklist;
  return {
    ticked: checklist.ticked.filter((item) => !isCondition(item)),
    issuedAt,
    wasCleared: true,
  };
}

export function toggleCheck(
  checklist: Checklist,
  item: CheckItem,
  issuedAt: IsoTime | null,
): Checklist {
  const current = checklistUnder(checklist, issuedAt);
  const ticked = current.ticked.includes(item)
    ? current.ticked.filter((other) => other !== item)
    : [...current.ticked, item];
  return isCondition(item)
    ? { ticked, issuedAt, wasCleared: false }
    : { ...current, ticked };
}
