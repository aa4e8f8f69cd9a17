import type { Position } from "@lavina/domain";
import * as v from "valibot";

export const StoredTime = v.pipe(v.string(), v.isoTimestamp());

function isPosition(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    typeof value[0] === "number" &&
    typeof value[1] === "number"
  );
}

// A launch reads thousands of positions, and a tuple schema would copy each one.
const StoredRing = v.custom<Position[]>(
  (value) => Array.isArray(value) && value.every(isPosition),
);

export const StoredShape = v.object({
  type: v.literal("MultiPolygon"),
  coordinates: v.pipe(
    v.array(v.pipe(v.array(StoredRing), v.nonEmpty())),
    v.nonEmpty(),
  ),
});

export const StoredBBox = v.tuple([
  v.number(),
  v.number(),
  v.number(),
  v.number(),
]);

/** For a `salvageSchema`: an array without its invalid items. */
export function dropInvalidItems<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.transform((items) => items.filter((item) => item !== null)),
  );
}

/** For a `salvageSchema`: an object whose invalid or missing fields take their value in `defaults`. */
export function resetInvalidFields<Entries extends v.ObjectEntries>(
  entries: Entries,
  defaults: Partial<v.InferOutput<v.ObjectSchema<Entries, undefined>>>,
): v.ObjectSchema<Entries, undefined> {
  const fallbacks = Object.entries(entries)
    .filter(([field]) => field in defaults)
    .map(([field, schema]) => [
      field,
      v.fallback(schema, defaults[field as keyof typeof defaults]),
    ]);
  return v.object<Entries>({ ...entries, ...Object.fromEntries(fallbacks) });
}
