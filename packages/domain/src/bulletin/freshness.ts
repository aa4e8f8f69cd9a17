import type { Validity } from "./types";

export type Freshness = "current" | "updateDue" | "outdated";

/** The one rule for how far a bulletin can be relied on. Everything that shows a level asks it. */
export function freshnessOf(
  validity: Validity,
  checkedAtMs: number,
  nowMs: number,
): Freshness {
  if (nowMs >= Date.parse(validity.validUntil)) return "outdated";
  if (validity.nextUpdate === null) return "current";
  const nextUpdateMs = Date.parse(validity.nextUpdate);
  return nowMs >= nextUpdateMs && checkedAtMs < nextUpdateMs
    ? "updateDue"
    : "current";
}

/** When the successor is expected. */
export function successorDueMs({ nextUpdate, validUntil }: Validity): number {
  return Math.min(Date.parse(nextUpdate ?? validUntil), Date.parse(validUntil));
}
