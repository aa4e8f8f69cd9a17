import type { Locator, Page } from "@playwright/test";

const HOUR_MS = 3_600_000;

let clickCount = 0;
let isInstalled = false;

/** Runs in the page. */
function setNextClickTime(timeMs: number) {
  document.addEventListener(
    "click",
    (event) =>
      Object.defineProperty(event, "timeStamp", {
        value: timeMs,
        configurable: true,
      }),
    { capture: true, once: true },
  );
}

/**
 * Tests click faster than any user taps, and the app would take two clicks for a double tap. So
 * that no test has to wait, each `locator.click()` is dated an hour after the last one.
 * `dblclick()`, `page.mouse` and `page.touchscreen` keep their real times.
 */
export function separateLocatorClicks(page: Page) {
  if (isInstalled) return;
  isInstalled = true;
  const locatorPrototype = Object.getPrototypeOf(page.locator("body"));
  const { click } = locatorPrototype;
  locatorPrototype.click = async function (this: Locator, options) {
    await this.page().evaluate(setNextClickTime, ++clickCount * HOUR_MS);
    await click.call(this, options);
  };
}
