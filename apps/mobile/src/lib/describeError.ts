import { Failure } from "@lavina/domain";

const MAX_CAUSE_DEPTH = 4;
const MAX_STACK_FRAMES = 5;
/** Words and class names. Anything with a digit, quote or slash can be a position, name or code. */
const PLAIN_WORD = /^[A-Za-z_.:,]+$/;

/** A library's message can quote user data, so it is cut at the first token that is not a plain word. */
function redactMessage(message: string): string {
  const tokens = message.trim().split(/\s+/);
  const index = tokens.findIndex((token) => !PLAIN_WORD.test(token));
  return (index === -1 ? tokens : [...tokens.slice(0, index), "…"]).join(" ");
}

function getStackFrames({ message, stack = "" }: Error): string[] {
  return stack
    .replace(message, "")
    .split("\n")
    .filter((line) => /^\s+at /.test(line))
    .slice(0, MAX_STACK_FRAMES)
    .map((line) => line.replace(/[^\s(]*\//, ""));
}

/** Formats `error` and its chain of causes without user data. */
export function describeError(error: unknown, depth = 0): string {
  if (!(error instanceof Error)) return redactMessage(String(error));
  const lines =
    error instanceof Failure
      ? [`${error.reason}: ${error.message}`]
      : [
          `${error.name}: ${redactMessage(error.message)}`,
          ...getStackFrames(error),
        ];
  if (error.cause !== undefined && depth < MAX_CAUSE_DEPTH)
    lines.push(`  caused by ${describeError(error.cause, depth + 1)}`);
  return lines.join("\n");
}
