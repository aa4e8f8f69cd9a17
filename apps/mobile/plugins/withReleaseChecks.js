const fs = require("node:fs");
const path = require("node:path");

const LOOPBACK_HOST = /^(localhost|127\.[\d.]+|\[::1\])$/;

/** Where `expo prebuild` writes each map key. */
const MAP_KEY_FILES = {
  GOOGLE_MAPS_ANDROID_KEY: "android/app/src/main/AndroidManifest.xml",
  GOOGLE_MAPS_IOS_KEY: "ios/Lavina/Info.plist",
};

const HINT =
  "Set it in apps/mobile/.env.local: Xcode and Android Studio do not see the shell's variables.";

function assertInstituteUrl(url = "") {
  const { protocol, hostname } = URL.canParse(url) ? new URL(url) : {};
  if (protocol !== "https:" || LOOPBACK_HOST.test(hostname))
    throw new Error(
      `A production build needs a public https address in EXPO_PUBLIC_INSTITUTE_URL, but got "${url}". ${HINT}`,
    );
}

/** Without its key a build has no map. With a key that prebuild did not see, the map crashes. */
function assertMapKey(variableName, nativeFile) {
  const key = process.env[variableName];
  if (!key)
    throw new Error(`A production build needs ${variableName}. ${HINT}`);
  if (!fs.readFileSync(nativeFile, "utf8").includes(key))
    throw new Error(
      `${variableName} is not the key in ${nativeFile}. Run "npx expo prebuild --clean".`,
    );
}

/** Fails a production build with unusable settings. Xcode and Gradle run this when they bundle. */
module.exports = function withReleaseChecks(config) {
  if (process.env.NODE_ENV !== "production") return config;
  assertInstituteUrl(process.env.EXPO_PUBLIC_INSTITUTE_URL);
  for (const [variableName, file] of Object.entries(MAP_KEY_FILES)) {
    const nativeFile = path.join(__dirname, "..", file);
    if (fs.existsSync(nativeFile)) assertMapKey(variableName, nativeFile);
  }
  return config;
};
