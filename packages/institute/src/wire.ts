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

/** A list in which an unreadable item does not hide the others. */
export function readableItems<Item>(
  item: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(orNull(item)),
    v.transform((items) => items.filter((entry) => entry !== null)),
  );
}
