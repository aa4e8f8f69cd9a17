import { Failure } from "@lavina/domain";
import { describeSchemaIssue } from "@lavina/institute";
import * as v from "valibot";
import type { RowDefinition } from "./rowDefinition";

const Envelope = v.object({
  format: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  data: v.unknown(),
});

type ParsedRow<Value> =
  | { status: "valid"; value: Value }
  | { status: "newer"; failure: Failure }
  | { status: "damaged"; failure: Failure; salvaged: Value | null };

export function serializeRow<Value>(
  { version }: RowDefinition<Value>,
  data: Value,
): string {
  return JSON.stringify({ format: version, data });
}

function validateData<Value>(
  { name, schema, salvageSchema }: RowDefinition<Value>,
  data: unknown,
): ParsedRow<Value> {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (result.success) return { status: "valid", value: result.output };
  const salvage = salvageSchema && v.safeParse(salvageSchema, data);
  return {
    status: "damaged",
    failure: new Failure(
      "unreadable",
      `Row ${name}: ${describeSchemaIssue(result.issues[0])}`,
      new v.ValiError(result.issues),
    ),
    salvaged: salvage?.success ? salvage.output : null,
  };
}

/** Migrates in memory only. The stored text stays as it is until the row's next ordinary write. */
export function parseRow<Value>(
  definition: RowDefinition<Value>,
  text: string,
): ParsedRow<Value> {
  const { name, version, migrations } = definition;
  try {
    const { format, data } = v.parse(Envelope, JSON.parse(text));
    if (format > version) {
      const message = `Row ${name}: version ${format} is newer than ${version}`;
      return { status: "newer", failure: new Failure("newerVersion", message) };
    }
    let migrated = data;
    for (let from = format; from < version; from++)
      migrated = migrations?.[from]?.(migrated);
    return validateData(definition, migrated);
  } catch (error) {
    const message = `Row ${name}: parsing or migration failed`;
    const failure = new Failure("unreadable", message, error);
    return { status: "damaged", failure, salvaged: null };
  }
}
