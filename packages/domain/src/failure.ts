export const FAILURE_CAUSES = [
  "unreachable",
  "timeout",
  "notFound",
  "busy",
  "refused",
  "serverError",
  "loginPage",
  "badReply",
  "staleReply",
  "cancelled",
  "notSaved",
  "unreadable",
  "newerVersion",
  "unexpected",
] as const;
export type FailureCause = (typeof FAILURE_CAUSES)[number];

/** A screen translates `reason`. `message` is logged verbatim, so it must hold no user data. */
export class Failure extends Error {
  readonly reason: FailureCause;

  constructor(reason: FailureCause, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = "Failure";
    this.reason = reason;
  }
}

export function getFailureCause(error: unknown): FailureCause {
  return error instanceof Failure ? error.reason : "unexpected";
}
