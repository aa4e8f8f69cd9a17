import type { Validity } from "./types";

export type Freshness = "current" | "updateDue" | "outdated";

/** The one rule for how far a bulletin can be relied on. Only a successor ends "updateDue". */
export function getFreshness(validity: Validity, nowMs: number): Freshness {
  if (nowMs >= Date.parse(validity.validUntil)) return "outdated";
  return nowMs >= getSuccessorDueMs(validity) ? "updateDue" : "current";
}

export function getSuccessorDueMs({
  nextUpdate,
  validUntil,
}: Validity): number {
  return Math.min(Date.parse(nextUpdate ?? validUntil), Date.parse(validUntil));
}
