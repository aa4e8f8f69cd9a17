import path from "node:path";
import ts from "typescript";

const SCHEMA =
  "v.object({ name: v.string(), legs: v.array(v.object({ lengthM: v.number() })) })";
const TYPES = {
  equal: "{ name: string; legs: { lengthM: number }[] }",
  "an extra optional field":
    "{ name: string; note?: string; legs: { lengthM: number }[] }",
  "an extra nested optional field":
    "{ name: string; legs: { lengthM: number; note?: string }[] }",
  "a missing field": "{ name: string }",
  "a wider field": "{ name: string | null; legs: { lengthM: number }[] }",
};

/** Compiles one `defineRow` call for each of `TYPES`, and lists those with a type error. */
function listRejectedTypes() {
  const fileName = path.join(__dirname, "inMemory.ts");
  const source = [
    ...Object.values(TYPES).map(
      (type) =>
        `defineRow<${type}>()({ name: "tours", version: 1, schema: ${SCHEMA} });`,
    ),
    'import * as v from "valibot";',
    'import { defineRow } from "../storage/rowDefinition";',
  ].join("\n");
  const options = {
    strict: true,
    types: [],
    lib: ["lib.es2023.d.ts"],
    moduleResolution: ts.ModuleResolutionKind.Bundler,
  };
  const host = ts.createCompilerHost(options);
  host.readFile = (name) =>
    path.resolve(name) === fileName ? source : ts.sys.readFile(name);
  const program = ts.createProgram([fileName], options, host);
  return program
    .getSemanticDiagnostics(program.getSourceFile(fileName))
    .map(
      ({ file, start }) =>
        Object.keys(TYPES)[file.getLineAndCharacterOfPosition(start).line],
    );
}

it("compiles only for a type that equals the schema's output", () => {
  expect(listRejectedTypes()).toEqual(
    Object.keys(TYPES).filter((name) => name !== "equal"),
  );
});
