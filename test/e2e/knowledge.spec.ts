import { expect, test } from "../support/browser";
import { article } from "../support/knowledge";
import { choose } from "../support/weather";

const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });

async function tap(app, ...names) {
  for (const name of names) await app.button(new RegExp(`^${name}`)).click();
}

async function launchAndSync(app, page) {
  await app.launch();
  await page.waitForFunction(
    () => localStorage["lavina/articles"] && localStorage["lavina/bulletin"],
  );
}

test("Acceptance 11: with the language set to French, Knowledge shows its articles in French", async ({
  app,
  page,
}) => {
  await launchAndSync(app, page);
  await app.openTab("More");
  await choose(app, page, "Language", "Français");
  await app.openTab("Savoir");
  await tap(app, "Situations avalancheuses, 5 articles", "Neige soufflée");
  await expect(heading(page, "Comment la reconnaître")).toBeVisible();
  await expect(app.text("Le vent transporte la neige")).toBeVisible();
  await expect(app.text("en anglais")).toBeHidden();
});

test("Knowledge works from cache after a restart in airplane mode, without an earlier visit", async ({
  app,
  page,
}) => {
  await app.setTime("2027-01-05T17:42:00Z");
  await launchAndSync(app, page);
  await app.setTime("2027-01-07T05:00:00Z");
  await app.launch({ airplaneMode: true });
  await app.openTab("Knowledge");
  for (const next of ["Rescue", "Companion rescue", "Next article"]) {
    await expect(page.getByRole("status")).toHaveCount(0);
    await tap(app, next);
  }
  await expect(
    page.getByRole("img", { name: /^90\s% within 10\smin/ }),
  ).toBeVisible();
});

test.describe("an unexpected article", () => {
  async function launchWithArticle(app, page, fields) {
    const json = article({ title: "Crevasses", ...fields });
    await page.route("**/articles/en/wind-slab*", (route) =>
      route.fulfill({ json }),
    );
    await app.launch();
    await app.openTab("Knowledge");
  }

  test("is listed under More articles if its category is unknown", async ({
    app,
    page,
  }) => {
    await launchWithArticle(app, page, { category: "glaciers" });
    await tap(app, "More articles");
    await expect(app.button(/^Crevasses/)).toBeVisible();
  });

  test("shows markup as text", async ({ app, page }) => {
    const text = '<img src="/x"> {{count}} [link](tel:1)';
    await launchWithArticle(app, page, {
      category: "rescue",
      blocks: [{ type: "video", text }],
    });
    await tap(app, "Rescue", "Crevasses");
    await expect(app.text(text)).toBeVisible();
  });
});

test.describe("on a small, dark, German phone", () => {
  test.use({
    locale: "de-CH",
    colorScheme: "dark",
    viewport: { width: 320, height: 568 },
  });

  test("a screen's title stays whole at 200 % text", async ({ app, page }) => {
    await app.launch();
    await app.openTab("Wissen");
    await app.setTextScale(2);
    for (const name of ["Die Gefahrenskala", "Lawinenprobleme"]) {
      await tap(app, name);
      const title = page.getByRole("heading", { name, exact: true });
      await expect
        .poll(() =>
          title.evaluate((text) =>
            Math.max(
              text.scrollWidth - text.clientWidth,
              text.scrollHeight - text.clientHeight,
            ),
          ),
        )
        .toBeLessThan(2);
      await tap(app, "Zurück");
    }
  });

  /** Opens each of the six figures, and joins what `findFaults` returns for it. */
  async function collectFigureFaults(app, page, findFaults) {
    const faults = [];
    await app.launch();
    await app.openTab("Wissen");
    for (const path of [
      ["Die Gefahrenskala", "Die fünf"],
      ["Zurück", "Exposition"],
      ["Zurück", "Zurück", "Entscheiden", "Die 3×3"],
      ["Nächster Artikel"],
      ["Zurück", "Zurück", "Rettung", "Kameradenrettung"],
      ["Nächster Artikel"],
    ]) {
      await tap(app, ...path);
      await expect(page.getByRole("figure")).toBeVisible();
      faults.push(...(await findFaults()));
    }
    return faults;
  }

  test("no figure has clipped text", async ({ app, page }) => {
    expect(await collectFigureFaults(app, page, app.clippedTexts)).toEqual([]);
  });

  test("no figure has accessibility faults", async ({ app, page }) => {
    expect(
      await collectFigureFaults(app, page, app.accessibilityFaults),
    ).toEqual([]);
  });
});
