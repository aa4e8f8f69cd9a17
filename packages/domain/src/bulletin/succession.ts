import { DAY_MS, HOUR_MS } from "../time";
import { freshnessOf } from "./freshness";
import type { Issue } from "./types";

/** The evening issue is published a little before it takes effect. */
const EARLY_PUBLICATION_MS = 2 * HOUR_MS;

/** Whether a reply may take the place of the issue that is held. */
export function mayReplace(held: Issue, reply: Issue, nowMs: number): boolean {
  if (!held.validity) return true;
  const heldIsValid = freshnessOf(held.validity, nowMs, nowMs) !== "outdated";
  if (!reply.validity) return !heldIsValid;

  // A misdated issue must not shut out every later one.
  if (Date.parse(held.validity.issuedAt) > nowMs + DAY_MS) return true;
  // `validFrom` takes precedence: a late correction can have a later `issuedAt` than its successor.
  if (reply.validity.validFrom > held.validity.validFrom)
    return (
      !heldIsValid ||
      Date.parse(reply.validity.validFrom) <= nowMs + EARLY_PUBLICATION_MS
    );

  if (reply.validity.issuedAt < held.validity.issuedAt) return false;
  if (!heldIsValid) return true;
  return (
    reply.validity.issuedAt > held.validity.issuedAt ||
    countUnreadable(reply) <= countUnreadable(held)
  );
}

function countUnreadable(issue: Issue): number {
  return issue.unrated.filter((region) => region.reason === "unreadable")
    .length;
}
