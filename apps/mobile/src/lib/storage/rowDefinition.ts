import type * as v from "valibot";
import type { TranslationKey } from "../../i18n";
import type { RowName } from "./rowNames";

/** A pure function from one version's data to the next version's. It may throw on damaged data. */
type Migration = (data: unknown) => unknown;

export type RowDefinition<Value> = {
  name: RowName;
  /** Stored as `format`. Raise it when a released shape changes. */
  version: number;
  /** One for each earlier version, keyed by the version that it reads. */
  migrations?: Record<number, Migration>;
  schema: v.GenericSchema<unknown, Value>;
  /** Recovers the valid parts of data that fails `schema`. */
  salvageSchema?: v.GenericSchema<unknown, Value>;
  /** Tells the user what a failed write costs. Null: the failure is only logged. */
  notSavedNotice?: TranslationKey | null;
};

type DeepRequired<Type> = Type extends object
  ? { [Key in keyof Type]-?: DeepRequired<Type[Key]> }
  : Type;

/** Assignability alone overlooks an optional field that only one side has. */
type IsEqual<A, B> = [A, B, DeepRequired<A>, DeepRequired<B>] extends [
  B,
  A,
  DeepRequired<B>,
  DeepRequired<A>,
]
  ? true
  : false;

type SchemaCheck<Schema extends v.GenericSchema, Value> =
  IsEqual<v.InferOutput<Schema>, Value> extends true
    ? unknown
    : "The output of `schema` must equal the row's type.";

/**
 * `defineRow<Tour>()({ schema, … })` compiles only if `schema` has exactly the fields of `Tour`.
 * Leave the schema and its parts unannotated: a `GenericSchema` annotation hides a difference.
 */
export function defineRow<Value>() {
  return <Schema extends v.GenericSchema<unknown, Value>>(
    definition: Omit<RowDefinition<Value>, "schema"> & {
      schema: Schema & SchemaCheck<Schema, Value>;
    },
  ): RowDefinition<Value> => {
    for (let version = 1; version < definition.version; version++) {
      if (!definition.migrations?.[version])
        throw new Error(
          `Row ${definition.name} has no migration from version ${version}.`,
        );
    }
    return definition;
  };
}
