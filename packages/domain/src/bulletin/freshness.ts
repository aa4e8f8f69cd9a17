import { MINUTE_MS } from "../time";
import type { Validity } from "./types";

/** The refresh timer fires at `nextUpdate` itself, and can precede the publication by seconds. */
const PUBLICATION_TOLERANCE_MS = MINUTE_MS;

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
  return nowMs >= nextUpdateMs &&
    checkedAtMs < nextUpdateMs + PUBLICATION_TOLERANCE_MS
    ? "updateDue"
    : "current";
}

/** When the successor is expected. */
export function successorDueMs({ nextUpdate, validUntil }: Validity): number {
  return Math.min(Date.parse(nextUpdate ?? validUntil), Date.parse(validUntil));
}
