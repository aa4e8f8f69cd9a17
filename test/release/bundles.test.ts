import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";
import { APP_DIRECTORY, runExpoSync } from "./support";

const readExportedJson = (file) =>
  JSON.parse(readFileSync(path.join(APP_DIRECTORY, "dist", file), "utf8"));
const getBundlePath = (platform) =>
  readExportedJson("metadata.json").fileMetadata[platform].bundle;

function isStandIn(source) {
  return source.includes("node_modules")
    ? /leaflet|swiss-maps|idb-keyval|radix-ui/.test(source)
    : /(^|\/)(dev|test)\//.test(source);
}

before(() =>
  runExpoSync(
    APP_DIRECTORY,
    "export --platform android --platform ios --source-maps",
  ),
);

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle compiles to Hermes bytecode`, () => {
    assert.match(getBundlePath(platform), /\.hbc$/);
  });

  test(`the ${platform} bundle has the device services and no stand-in`, () => {
    const { sources } = readExportedJson(`${getBundlePath(platform)}.map`);
    assert.ok(sources.some((source) => source.endsWith("src/device/index.ts")));
    assert.deepEqual(sources.filter(isStandIn), []);
  });
}
