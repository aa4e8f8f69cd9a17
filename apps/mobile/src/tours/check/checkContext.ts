import type { CheckContext, Issue } from "@lavina/domain";

export function createCheckContext(
  issue: Issue | null,
  nowMs: number,
): CheckContext {
  if (!issue?.validity) return { nowMs, issue: null };
  const { validUntil } = issue.validity;
  return { nowMs, issue: { id: issue.id, validUntil } };
}
