import { Failure } from "@lavina/domain";

function stringify(json: unknown): string {
  try {
    return JSON.stringify(json);
  } catch (error) {
    throw new Failure("badReply", "Bulletin JSON is nested too deeply", error);
  }
}

/** Calls `read` once for each distinct key. By default, a value is its own key. */
export function memoize<Output extends NonNullable<unknown> | null>(
  read: (json: unknown) => Output,
  getKey?: (json: unknown) => unknown,
): (json: unknown) => Output {
  const outputs = new Map<unknown, Output>();
  return (json) => {
    const key = getKey ? getKey(json) : json;
    let output = outputs.get(key);
    if (output === undefined) outputs.set(key, (output = read(json)));
    return output;
  };
}

/** v5 repeats most of a bulletin for each region, and stringifying is far cheaper than validating. */
export function memoizeByJson<Output extends NonNullable<unknown> | null>(
  read: (json: unknown) => Output,
): (json: unknown) => Output {
  return memoize(read, stringify);
}
