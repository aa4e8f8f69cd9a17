import mobile from "../../apps/mobile/package.json";
import { expect, test } from "../support/browser";
import { choose } from "../support/weather";

const DARK_THEME_INK = "rgb(238, 244, 250)";

test.describe("the dark appearance", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch({ airplaneMode: true });
    await app.openTab("More");
    await choose(app, page, "Appearance", "Dark");
  });

  test("applies at once", async ({ page }) => {
    await expect(page.getByRole("heading", { name: "More" })).toHaveCSS(
      "color",
      DARK_THEME_INK,
    );
  });

  test("has no accessibility faults on More", async ({ app }) => {
    expect(await app.accessibilityFaults()).toEqual([]);
  });

  test("applies after a restart", async ({ app, page }) => {
    await app.launch();
    await expect(page.getByRole("heading").first()).toHaveCSS(
      "color",
      DARK_THEME_INK,
    );
  });
});

test("About shows the build's version", async ({ app }) => {
  await app.launch({ airplaneMode: true });
  await app.openTab("More");
  await app.button(/^About Lavina/).click();
  await expect(app.text(`Version ${mobile.version}`)).toBeVisible();
});
