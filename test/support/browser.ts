import { test as base, expect, type Page } from "@playwright/test";
import axe from "axe-core";
import { startInstitute, type Institute } from "../../dev/institute";
import {
  INSTITUTE_URL_KEY,
  SWITCHES_KEY,
  type Switches,
} from "../../dev/switches";
import { separateLocatorClicks } from "./singleTaps";

function drive(page: Page, institute: Institute) {
  let beforeLaunch = {};
  const isOpen = () => page.url().startsWith("http");

  const app = {
    institute,

    /** Sets switches in the institute and in the browser. */
    async set(changes: Partial<Switches>) {
      Object.assign(institute.switches, changes);
      if (!isOpen())
        return void (beforeLaunch = { ...beforeLaunch, ...changes });
      await page.evaluate(
        ([key, changes]) => {
          localStorage.setItem(
            key,
            JSON.stringify({
              ...JSON.parse(localStorage.getItem(key)),
              ...changes,
            }),
          );
          window.dispatchEvent(new StorageEvent("storage", { key }));
        },
        [SWITCHES_KEY, changes],
      );
    },

    /** Starts the app, or restarts it with what it has stored. */
    async launch(changes: Partial<Switches> = {}) {
      await app.set(changes);
      if (!isOpen()) {
        await page.addInitScript(
          (entries) => {
            for (const [key, value] of entries) localStorage[key] ??= value;
          },
          [
            [INSTITUTE_URL_KEY, institute.url],
            [SWITCHES_KEY, JSON.stringify(beforeLaunch)],
          ],
        );
      }
      await page.goto("/");
    },

    /** Sets the phone's clock, which runs on, and the institute's. Call it first before launch. */
    async setTime(time: string) {
      institute.switches.nowMs = Date.parse(time);
      await (isOpen()
        ? page.clock.setSystemTime(time)
        : page.clock.install({ time }));
    },

    async setInForeground(isVisible: boolean) {
      await page.evaluate(
        (value) => {
          Object.defineProperty(document, "visibilityState", {
            value,
            configurable: true,
          });
          document.dispatchEvent(new Event("visibilitychange"));
        },
        isVisible ? "visible" : "hidden",
      );
    },

    button: (name: string | RegExp) =>
      page.getByRole("button", { name, exact: true }),
    /** Text on the screen in view; other screens stay in the page, hidden. */
    text: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }),
    openTab: (name: string) => page.getByRole("tab", { name }).click(),
    openRegion: (name: string) =>
      page
        .getByRole("button", { name: new RegExp(`(^|, )${name},`) })
        .first()
        .click(),

    /** Scales text as a phone's accessibility setting does. */
    setTextScale: (scale: number) =>
      page.evaluate(
        (size) => void (document.documentElement.style.fontSize = size),
        `${16 * scale}px`,
      ),

    /** Texts on the screen in view that run over their box or off the side. */
    clippedTexts: () =>
      page
        .locator("div[dir=auto], h1")
        .filter({ visible: true })
        .evaluateAll((texts) =>
          texts
            .filter((text) => {
              const { left, right } = text.getBoundingClientRect();
              return (
                text.scrollWidth > text.clientWidth + 1 ||
                left < -1 ||
                right > innerWidth + 1
              );
            })
            .map((text) => text.textContent),
        ),

    /** What axe finds serious or critical on the screen in view. */
    async accessibilityFaults() {
      if (!(await page.evaluate(() => "axe" in window)))
        await page.evaluate(axe.source);
      const rules = {
        // Rows are spoken as a sentence ("north-west to east") on purpose, not as printed ("NW to E").
        "label-content-name-mismatch": { enabled: false },
        // A phone's scroll views need no `tabIndex` to be reached.
        "scrollable-region-focusable": { enabled: false },
      };
      const { violations } = await page.evaluate(
        (rules) => window.axe.run({ rules }),
        rules,
      );
      return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    },
  };
  return app;
}

export type App = ReturnType<typeof drive>;

/** Runs in the page. A sheet would otherwise take half a second to open, and as long to close. */
function skipSheetAnimations() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    [data-vaul-drawer], [data-vaul-overlay], [data-vaul-detached-wrapper] {
      animation-duration: 1ms !important;
      transition-duration: 1ms !important;
    }`);
  document.adoptedStyleSheets.push(styleSheet);
}

/** Each test has an institute of its own, and fails on a dirty console or a request that leaves loopback. */
export const test = base.extend<{ app: App; animatesSheets: boolean }>({
  animatesSheets: [false, { option: true }],
  app: async ({ page, animatesSheets }, provide) => {
    if (!animatesSheets) await page.addInitScript(skipSheetAnimations);
    separateLocatorClicks(page);
    const institute = await startInstitute();
    const consoleErrors = [];
    page.on("pageerror", (error) => consoleErrors.push(error.stack));
    page.on("console", (message) => {
      const isBrowserNetworkLog = message
        .text()
        .startsWith("Failed to load resource");
      if (["error", "warning"].includes(message.type()) && !isBrowserNetworkLog)
        consoleErrors.push(message.text());
    });
    page.on("request", (request) => {
      if (
        !["", "localhost", "127.0.0.1"].includes(
          new URL(request.url()).hostname,
        )
      )
        consoleErrors.push(request.url());
    });
    await provide(drive(page, institute));
    institute.close();
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
