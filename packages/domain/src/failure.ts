export const FAILURE_CAUSES = [
  "unreachable",
  "timeout",
  "notFound",
  "busy",
  "refused",
  "serverError",
  "badReply",
  "cancelled",
  "notSaved",
  "unreadable",
  "unexpected",
] as const;
export type FailureCause = (typeof FAILURE_CAUSES)[number];

/** A failure that a screen can put into the user's words. */
export class Failure extends Error {
  readonly reason: FailureCause;

  constructor(reason: FailureCause, cause?: unknown) {
    super(reason, { cause });
    this.name = "Failure";
    this.reason = reason;
  }
}

export function causeOf(error: unknown): FailureCause {
  return error instanceof Failure ? error.reason : "unexpected";
}
