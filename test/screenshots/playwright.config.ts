// `npm run screenshots` pictures every screen into /screenshots. `-- -g de-320` takes one variant.
import { LANGUAGES } from "@lavina/domain";
import { defineConfig } from "@playwright/test";
import base from "../../playwright.config";

const USUAL_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

function variant(lang, name, use) {
  return { name: `${lang}-${name}`, use: { locale: `${lang}-CH`, ...use } };
}

export default defineConfig({
  ...base,
  testDir: ".",
  testMatch: "*.spec.ts",
  timeout: 600_000,
  webServer: base.webServer && { ...base.webServer, cwd: "../.." },
  use: {
    ...base.use,
    launchOptions: {
      ...base.use.launchOptions,
      // Phones don't snap letters to whole pixels, which changes where lines break.
      args: [...base.use.launchOptions.args, "--font-render-hinting=none"],
    },
  },
  projects: [
    ...LANGUAGES.flatMap((lang) => [
      variant(lang, "390", { viewport: USUAL_PHONE }),
      variant(lang, "320", {
        viewport: SMALL_PHONE,
        themes: ["light", "dark"],
      }),
    ]),
    ...["de", "fr"].map((lang) =>
      variant(lang, "large", { viewport: SMALL_PHONE, textScale: 2 }),
    ),
  ],
});
