import { isoTime } from "@lavina/domain";
import * as v from "valibot";

/** A time with its zone. Digits past milliseconds are cut, since Hermes may misread them. */
export const WireTime = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT.+(Z|[+-]\d\d:?\d\d)$/),
  v.transform((text) => Date.parse(text.replace(/(\.\d{3})\d+/, "$1"))),
  v.finite(),
  v.transform(isoTime),
);

/** A part that we can do without: absent, null or unreadable, it becomes null. */
export function orNull<Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Value | null> {
  return v.fallback(v.nullable(schema), null);
}

/** Checks the length before the items, so that an oversized array is rejected in constant time. */
export function limitArray<Item>(
  item: v.GenericSchema<unknown, Item>,
  maxLength: number,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.custom<unknown[]>(Array.isArray),
    v.maxLength(maxLength),
    v.array(item),
  );
}

/** An array in which an invalid item does not hide the others. */
export function readableItems<Item>(
  item: v.GenericSchema<unknown, Item>,
  maxLength: number,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    limitArray(orNull(item), maxLength),
    v.transform((items) => items.filter((entry) => entry !== null)),
  );
}

/** Whether `root` contains at most `maxCount` arrays and objects. Stops counting at the limit. */
function hasMaxContainers(root: unknown, maxCount: number): boolean {
  const containers: object[] = [[root]];
  for (const container of containers) {
    for (const child of Array.isArray(container)
      ? container
      : Object.values(container)) {
      if (typeof child === "object" && child !== null) containers.push(child);
      if (containers.length > maxCount + 1) return false;
    }
  }
  return true;
}

/** Bounds nested data, where a limit on each array would still allow their product. */
export function limitContainers<Value>(
  schema: v.GenericSchema<unknown, Value>,
  maxCount: number,
): v.GenericSchema<unknown, Value> {
  return v.pipe(
    v.unknown(),
    v.check((input) => hasMaxContainers(input, maxCount)),
    schema,
  );
}

/** Names the failing field and check. Valibot's own message quotes values, which may be user data. */
export function describeSchemaIssue(issue: v.BaseIssue<unknown>): string {
  const field = v.getDotPath(issue) ?? "(root)";
  const inputType = issue.input === null ? "null" : typeof issue.input;
  const description = `field ${field} (${inputType}) fails check "${issue.type}"`;
  const [unionIssue] = issue.issues ?? [];
  return unionIssue
    ? `${description}: ${describeSchemaIssue(unionIssue)}`
    : description;
}
