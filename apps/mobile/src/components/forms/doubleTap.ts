const DOUBLE_TAP_TIMEOUT_MS = 500;
const DOUBLE_TAP_RADIUS_PT = 60;

export type Tap = {
  /** On the clock of `performance.now()`. */
  timeMs: number;
  pageX: number;
  pageY: number;
  isInSheet?: boolean;
  /** Identifies the control. */
  controlId?: string;
  /** A "stepper" may be tapped repeatedly, and one "toggle" straight after another. */
  kind?: "stepper" | "toggle";
};

let lastAcceptedTap: Tap | undefined;

function isSamePosition(first: Tap, second: Tap): boolean {
  // A native sheet has its own coordinate origin, so its taps cannot be compared with a screen's.
  if (Boolean(first.isInSheet) !== Boolean(second.isInSheet)) return true;
  return (
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <=
    DOUBLE_TAP_RADIUS_PT
  );
}

function isDeliberateRepeat(first: Tap, second: Tap): boolean {
  if (first.kind !== second.kind) return false;
  return (
    second.kind === "stepper" ||
    (second.kind === "toggle" && first.controlId !== second.controlId)
  );
}

/**
 * Returns false for the second tap of a double tap, whichever control it hits: the first one may
 * have put another screen under the finger.
 */
export function acceptTap(tap: Tap): boolean {
  const isSecondTap =
    lastAcceptedTap &&
    Math.abs(tap.timeMs - lastAcceptedTap.timeMs) < DOUBLE_TAP_TIMEOUT_MS &&
    isSamePosition(lastAcceptedTap, tap) &&
    !isDeliberateRepeat(lastAcceptedTap, tap);
  if (isSecondTap) return false;
  lastAcceptedTap = tap;
  return true;
}
