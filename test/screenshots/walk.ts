import type { Page } from "@playwright/test";
import path from "node:path";
import {
  createTranslate,
  type Translate,
  type TranslationKey,
} from "../../apps/mobile/src/i18n/translate";
import { test as base, expect, type App } from "../support/browser";

const FOLDER = path.join(__dirname, "../../screenshots");
const TALLEST_PICTURE = 8000;
/** The sample tiles are drawn on request. */
const PATIENTLY = { timeout: 90_000 };

export const MORNING = "2027-01-07T08:40:00Z";
export const NEXT_MORNING = "2027-01-08T05:00:00Z";

/** Matches a text that starts like the translation, whatever fills its placeholders. */
function patternOf(translation: string) {
  const parts = translation
    .split(/\[missing .*? value\]/)
    .map((part) =>
      part.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&").replace(/\s/g, "\\s"),
    );
  return new RegExp(`^${parts.join(".*").replaceAll("\u00ad", "\u00ad?")}`);
}

/** How much of the open sheet, or else of the screen, needs scrolling to. */
function hiddenHeight(page: Page) {
  return page.evaluate(() => {
    const front = document.querySelector("[role=dialog]") ?? document;
    const heights = [...front.querySelectorAll("div")]
      .filter((box) => getComputedStyle(box).overflowY === "auto")
      .filter((box) => !box.closest("[aria-hidden=true]"))
      .map((box) => box.scrollHeight - box.clientHeight);
    return Math.max(0, ...heights);
  });
}

function walkOn(
  app: App,
  page: Page,
  t: Translate,
  { prefix, textScale, themes },
) {
  const words = (key: TranslationKey) => patternOf(t(key));
  let stopCount = 0;

  async function picture(name: string) {
    await page.waitForFunction(
      () => [...document.images].every((tile) => tile.complete),
      null,
      PATIENTLY,
    );
    await page.screenshot({
      path: `${prefix}-${name}.png`,
      animations: "disabled",
    });
  }

  async function pictureWhole(name: string) {
    const phone = page.viewportSize();
    const height = phone.height + (await hiddenHeight(page));
    if (height === phone.height) return;
    await page.setViewportSize({
      ...phone,
      height: Math.min(height, TALLEST_PICTURE),
    });
    await picture(name);
    await page.setViewportSize(phone);
  }

  const walk = {
    words,
    see: (key: TranslationKey) =>
      app.text(words(key)).first().waitFor(PATIENTLY),
    pick: (key: TranslationKey, role = "radio") =>
      page.getByRole(role, { name: words(key) }).click(),
    openTab: (tab: string) => app.openTab(t(`common.tabs.${tab}`)),

    /** Taps one button after another, in the sheet while one is open. */
    async tap(...keys: TranslationKey[]) {
      for (const key of keys) {
        const sheet = page.getByRole("dialog");
        await ((await sheet.count()) ? sheet : page)
          .getByRole("button", { name: words(key) })
          .first()
          .click();
        if (key === "common.close" || key === "common.cancel")
          await sheet.waitFor({ state: "hidden" });
      }
    },

    async launch(switches = {}) {
      await app.launch(switches);
      await app.setTextScale(textScale);
    },

    async openRegion(name: string) {
      await walk.tap("bulletin.search.title");
      await page.getByRole("textbox").fill(name);
      await app.openRegion(name);
    },

    /** Once the screen shows the text, pictures it in both themes and checks it. */
    async stop(title: string, text?: TranslationKey) {
      if (text) await walk.see(text);
      const name = `${String(++stopCount).padStart(2, "0")}-${title}`;
      for (const colorScheme of themes) {
        await page.emulateMedia({ colorScheme });
        await picture(`${name}.${colorScheme}`);
      }
      expect.soft(await app.accessibilityFaults(), `${name}: axe`).toEqual([]);
      expect.soft(await app.clippedTexts(), `${name}: clipped`).toEqual([]);
      const html = await page.locator("body").innerHTML();
      expect.soft(html.match(/\[missing.*?\]/g), `${name}: words`).toBeNull();
      await pictureWhole(`${name}.whole`);
    },
  };
  return walk;
}

export const test = base.extend<{
  textScale: number;
  /** The checks and the whole-screen picture use the last one. */
  themes: ("light" | "dark")[];
  walk: ReturnType<typeof walkOn>;
}>({
  textScale: [1, { option: true }],
  themes: [["dark", "light"], { option: true }],
  walk: async ({ app, page, locale, textScale, themes }, provide, info) => {
    const prefix = path.join(FOLDER, info.project.name, info.title);
    const t = createTranslate(locale.slice(0, 2));
    await app.setTime(MORNING);
    await provide(walkOn(app, page, t, { prefix, textScale, themes }));
  },
});
