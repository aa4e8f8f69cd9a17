import * as v from "valibot";

/** `fetchedAtMs` is the start of the last request that returned or confirmed `value`. */
export type CacheEntry<Value> = { value: Value; fetchedAtMs: number };

export function createCacheSchema<Schema extends v.GenericSchema>(
  value: Schema,
): v.ObjectSchema<
  { value: Schema; fetchedAtMs: v.NumberSchema<undefined> },
  undefined
> {
  return v.object({ value, fetchedAtMs: v.number() });
}
