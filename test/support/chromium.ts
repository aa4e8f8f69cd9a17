import which from "which";

/** The headless shell starts no browser UI for each test, which saves a quarter of the run. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome",
];

export function findChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES;
  const found = names
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found)
    throw new Error(
      "Chromium was not found. Put it on your PATH, or set CHROMIUM_PATH to its executable.",
    );
  return found;
}

const DISABLED_FEATURES = [
  // For each test, Chromium would start a renderer for its address bar and a spare one.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "SpareRendererForSitePerProcess",
  // Chromium reads only the last `--disable-features`, so Playwright's own are repeated.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "ThirdPartyStoragePartitioning",
];

export const CHROMIUM_ARGS = [
  "--disable-gpu",
  `--disable-features=${DISABLED_FEATURES.join(",")}`,
];
