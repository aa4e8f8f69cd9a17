// npm run test:release: what can be checked of the phone app without a phone.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { OFFLINE, ROOT } from "../../dev/scripts/expo";

const APP = path.join(ROOT, "apps/mobile");
const readJson = (file) =>
  JSON.parse(readFileSync(path.join(APP, file), "utf8"));

function expo(command) {
  const env = {
    ...process.env,
    ...OFFLINE,
    EXPO_PUBLIC_INSTITUTE_URL: "https://institute.example",
  };
  return execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...command.split(" ")],
    { cwd: APP, env, encoding: "utf8" },
  );
}

test("both Hermes bundles export, with nothing from dev/ or test/ in them", () => {
  expo("export --platform android --platform ios --source-maps");
  for (const platform of ["android", "ios"]) {
    const { bundle } = readJson("dist/metadata.json").fileMetadata[platform];
    const { sources } = readJson(`dist/${bundle}.map`);
    assert.match(bundle, /\.hbc$/);
    assert.ok(sources.some((source) => source.endsWith("src/device/index.ts")));
    const isStandIn = (source) =>
      (source.includes("node_modules")
        ? /leaflet|swiss-maps|idb-keyval/
        : /(^|\/)(dev|test)\//
      ).test(source);
    assert.deepEqual(sources.filter(isStandIn), []);
  }
});

test("the resolved app config", async (t) => {
  const config = JSON.parse(expo("config --type introspect --json"));
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;

  await t.test("names the app and its pictures", () => {
    assert.deepEqual(
      [config.name, config.android.package, config.ios.bundleIdentifier],
      ["Lavina", "ch.lavina.app", "ch.lavina.app"],
    );
    const splash = config.plugins.find(
      (plugin) => plugin[0] === "expo-splash-screen",
    )[1].image;
    for (const image of [
      config.icon,
      config.android.adaptiveIcon.foregroundImage,
      splash,
    ])
      assert.ok(existsSync(path.join(APP, image)), image);
  });

  await t.test(
    "asks only for the permissions in use, in four languages",
    () => {
      const asked = manifest["uses-permission"]
        .filter(({ $ }) => $["tools:node"] !== "remove")
        .map(({ $ }) => $["android:name"].split(".").at(-1));
      assert.deepEqual(asked.sort(), [
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "BILLING",
        "INTERNET",
      ]);
      // The development client adds the local-network text, and strips it from release builds.
      const texts = Object.keys(ios.infoPlist).filter(
        (key) =>
          key.endsWith("UsageDescription") &&
          key !== "NSLocalNetworkUsageDescription",
      );
      assert.deepEqual(texts, ["NSLocationWhenInUseUsageDescription"]);
      assert.equal(
        new Set(
          Object.values(config.locales).map(
            (file) => readJson(file).ios[texts[0]],
          ),
        ).size,
        4,
      );
    },
  );

  await t.test("makes room for tours, and backs up the store", () => {
    assert.equal(
      android.gradleProperties.find(
        ({ key }) => key === "AsyncStorage_db_size_in_MB",
      ).value,
      "256",
    );
    assert.equal(
      manifest.application[0].$["android:fullBackupContent"],
      "@xml/backup_rules",
    );
    assert.equal(
      manifest.application[0].$["android:dataExtractionRules"],
      "@xml/data_extraction_rules",
    );
    assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });
});
