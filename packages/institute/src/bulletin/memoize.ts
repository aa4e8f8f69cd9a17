import { Failure } from "@lavina/domain";

function stringify(json: unknown): string {
  try {
    return JSON.stringify(json);
  } catch (error) {
    throw new Failure("badReply", "Bulletin JSON is nested too deeply", error);
  }
}

/** v5 repeats most of a bulletin for each region, and stringifying is far cheaper than validating. */
export function memoizeByJson<Output>(
  read: (json: unknown) => Output,
): (json: unknown) => Output {
  const results = new Map<string, { output: Output }>();
  return (json) => {
    const key = stringify(json);
    const result = results.get(key) ?? { output: read(json) };
    results.set(key, result);
    return result.output;
  };
}
