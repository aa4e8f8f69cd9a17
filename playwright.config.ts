import { defineConfig } from "@playwright/test";
import { CHROMIUM_ARGS, findChromium } from "./test/support/chromium";

const PORT = Number(process.env.LAVINA_TEST_PORT ?? 8090);
/** Set LAVINA_URL to test a running `npm run dev` instead of a fresh build. */
const runningApp = process.env.LAVINA_URL;

export default defineConfig({
  testDir: "test",
  testMatch: [
    "e2e/**/*.spec.ts",
    ...(process.env.LAVINA_RECORDINGS ? ["recordings/**/*.spec.ts"] : []),
  ],
  // A file's tests stay in one worker, which then draws their sample tiles only once.
  fullyParallel: false,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: runningApp ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Zurich",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  webServer: runningApp
    ? undefined
    : {
        command: `npx tsx dev/scripts/serveBuild.ts ${PORT}`,
        url: `http://127.0.0.1:${PORT}`,
        timeout: 480_000,
      },
});
