import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import assert from "node:assert/strict";
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { before, describe, it } from "node:test";
import { version } from "../../apps/mobile/package.json";
import { Fonts } from "../../apps/mobile/src/constants";
import { createTemporaryApp, runExpoSync } from "./support";

const FONT_FILES = Object.values(Fonts)
  .map((family) => `${family}.ttf`)
  .sort();

const appDirectory = createTemporaryApp();
const resolvePath = (file) => path.join(appDirectory, file);
const readText = (file) => readFileSync(resolvePath(file), "utf8");

before(() => runExpoSync(appDirectory, "prebuild --no-install"));

describe("the iOS project", () => {
  let info;
  before(() => void (info = plist.parse(readText("ios/Lavina/Info.plist"))));

  it("has the app's name and identifier", () => {
    assert.equal(info.CFBundleDisplayName, "Lavina");
    assert.match(
      readText("ios/Lavina.xcodeproj/project.pbxproj"),
      /PRODUCT_BUNDLE_IDENTIFIER = "?ch\.lavina\.app/,
    );
  });

  it("has the version, and a build number above that of 1.0.0", () => {
    assert.equal(info.CFBundleShortVersionString, version);
    assert.ok(Number(info.CFBundleVersion) > 1);
  });

  it("adopts the scene life cycle", () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
    const appDelegate = readText("ios/Lavina/AppDelegate.swift");
    assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(appDelegate, /startReactNative/);
  });

  it("has usage texts for location and motion only", () => {
    // The development client adds the local-network text, and strips it from release builds.
    const keys = Object.keys(info).filter(
      (key) =>
        key.endsWith("UsageDescription") &&
        key !== "NSLocalNetworkUsageDescription",
    );
    assert.deepEqual(keys.sort(), [
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  for (const key of [
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
  ])
    it(`has ${key} in four languages`, () => {
      const texts = ["en", "de", "fr", "it"].map(
        (lang) =>
          readText(
            `ios/Lavina/Supporting/${lang}.lproj/InfoPlist.strings`,
          ).match(`${key}"? = "(.+)"`)[1],
      );
      assert.equal(new Set(texts).size, 4);
    });

  it("registers the text fonts and the icon font", () => {
    assert.deepEqual(info.UIAppFonts.sort(), [...FONT_FILES, "Ionicons.ttf"]);
  });

  it("opens copies of .gpx files", () => {
    const [type] = info.UTImportedTypeDeclarations;
    assert.deepEqual(type.UTTypeTagSpecification["public.filename-extension"], [
      "gpx",
    ]);
    assert.deepEqual(info.CFBundleDocumentTypes[0].LSItemContentTypes, [
      type.UTTypeIdentifier,
    ]);
    assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
  });

  it("opens lavina: links", () => {
    const schemes = info.CFBundleURLTypes.flatMap(
      (type) => type.CFBundleURLSchemes,
    );
    assert.ok(schemes.includes("lavina"));
  });

  it("passes the map key to Google's SDK", () => {
    assert.match(
      readText("ios/Lavina/AppDelegate.swift"),
      /provideAPIKey\("ios-test-key"\)/,
    );
  });

  it("allows the background task", () => {
    assert.ok(info.UIBackgroundModes.includes("processing"));
  });

  it("backs up the store, and not the tiles", () => {
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
    assert.match(
      readText("ios/Lavina/AppDelegate.swift"),
      /isExcludedFromBackup = true/,
    );
  });
});

describe("the Android project", () => {
  const MAIN_DIRECTORY = "android/app/src/main";
  let manifest, application, activity;
  before(async () => {
    const document = await AndroidConfig.Manifest.readAndroidManifestAsync(
      resolvePath(`${MAIN_DIRECTORY}/AndroidManifest.xml`),
    );
    ({ manifest } = document);
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
    activity = AndroidConfig.Manifest.getMainActivityOrThrow(document);
  });

  it("embeds the text fonts", () => {
    const files = readdirSync(resolvePath(`${MAIN_DIRECTORY}/assets/fonts`));
    assert.deepEqual(files.sort(), FONT_FILES);
  });

  it("sets newArchEnabled, without which the icon library skips its code generation", () => {
    assert.match(
      readText("android/gradle.properties"),
      /^newArchEnabled=true$/m,
    );
  });

  /** Whether one VIEW filter has all the given `<data>` attributes. */
  function hasViewFilter(attributes) {
    return activity["intent-filter"]
      .filter(({ action }) => action[0].$["android:name"].endsWith(".VIEW"))
      .some(({ data }) =>
        Object.entries(attributes).every(([name, value]) =>
          data.some(({ $ }) => $[`android:${name}`] === value),
        ),
      );
  }

  it("has the app's name and identifier", () => {
    assert.match(
      readText(`${MAIN_DIRECTORY}/res/values/strings.xml`),
      /"app_name">Lavina</,
    );
    assert.match(
      readText("android/app/build.gradle"),
      /applicationId 'ch\.lavina\.app'/,
    );
  });

  it("has the version, and a build number above that of 1.0.0", () => {
    const gradle = readText("android/app/build.gradle");
    assert.equal(gradle.match(/versionName "(.+)"/)[1], version);
    assert.ok(Number(gradle.match(/versionCode (\d+)/)[1]) > 1);
  });

  it("has the icon and the splash image", () => {
    for (const image of [
      "mipmap-xxhdpi/ic_launcher_foreground.webp",
      "drawable-xxhdpi/splashscreen_logo.png",
    ])
      assert.ok(
        existsSync(resolvePath(`${MAIN_DIRECTORY}/res/${image}`)),
        image,
      );
  });

  it("asks only for the permissions in use", () => {
    const permissions = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].split(".").at(-1));
    assert.deepEqual(permissions.sort(), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BILLING",
      "INTERNET",
    ]);
  });

  for (const mimeType of ["application/gpx+xml", "application/octet-stream"])
    it(`opens content: URIs of the type ${mimeType}`, () => {
      assert.ok(hasViewFilter({ scheme: "content", mimeType }));
    });

  it("opens a .gpx file of any type", () => {
    assert.ok(
      hasViewFilter({ mimeType: "*/*", host: "*", pathSuffix: ".gpx" }),
    );
  });

  it("opens lavina: links", () => {
    assert.ok(hasViewFilter({ scheme: "lavina" }));
  });

  it("passes a link to the running activity", () => {
    assert.equal(activity.$["android:launchMode"], "singleTask");
  });

  it("uses the keyboard mode that the sheet library needs", () => {
    assert.equal(activity.$["android:windowSoftInputMode"], "adjustResize");
  });

  it("has the map key", () => {
    const { $ } = application["meta-data"].find(
      ({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY",
    );
    assert.equal($["android:value"], "android-test-key");
  });

  it("raises AsyncStorage's size limit", () => {
    assert.match(
      readText("android/gradle.properties"),
      /^AsyncStorage_db_size_in_MB=256$/m,
    );
  });

  for (const attribute of ["fullBackupContent", "dataExtractionRules"])
    it(`limits ${attribute} to the database`, () => {
      const resource = application.$[`android:${attribute}`].slice(1);
      const rules = readText(`${MAIN_DIRECTORY}/res/${resource}.xml`);
      assert.deepEqual(
        new Set(rules.match(/domain="\w+"/g)),
        new Set(['domain="database"']),
      );
    });
});

describe("a production build", () => {
  /** The command that Xcode and Gradle run. */
  const bundleWith = (settings) => () =>
    runExpoSync(
      appDirectory,
      "export:embed --platform ios --dev false --bundle-output main.jsbundle",
      settings,
    );

  for (const url of [
    undefined,
    "http://institute.example",
    "https://127.0.0.1:8082",
  ])
    it(`fails with the address ${url}`, () => {
      assert.throws(
        bundleWith({ EXPO_PUBLIC_INSTITUTE_URL: url }),
        /needs a public https address in EXPO_PUBLIC_INSTITUTE_URL/,
      );
    });

  it("fails without a map key", () => {
    assert.throws(
      bundleWith({ GOOGLE_MAPS_IOS_KEY: undefined }),
      /needs GOOGLE_MAPS_IOS_KEY/,
    );
  });

  it("fails with a map key that prebuild did not see", () => {
    assert.throws(
      bundleWith({ GOOGLE_MAPS_ANDROID_KEY: "newer-key" }),
      /GOOGLE_MAPS_ANDROID_KEY is not the key in/,
    );
  });

  it("reads .env.local when the shell has no settings", (t) => {
    writeFileSync(
      resolvePath(".env.local"),
      "EXPO_PUBLIC_INSTITUTE_URL=http://from-file.example",
    );
    t.after(() => rmSync(resolvePath(".env.local")));
    assert.throws(
      bundleWith({ EXPO_PUBLIC_INSTITUTE_URL: undefined }),
      /but got "http:\/\/from-file\.example"/,
    );
  });
});
