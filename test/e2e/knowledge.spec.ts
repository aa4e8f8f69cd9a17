import { expect, test } from "../support/browser";
import { article } from "../support/knowledge";
import { choose } from "../support/weather";

const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });

async function tap(app, ...names) {
  for (const name of names) await app.button(new RegExp(`^${name}`)).click();
}

async function launchAndSync(app, page, switches = {}) {
  await app.launch(switches);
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

test("articles stay readable, and labelled, until they arrive in the new language", async ({
  app,
  page,
}) => {
  await launchAndSync(app, page);
  await app.set({ airplaneMode: true });
  await app.openTab("More");
  await choose(app, page, "Language", "Italiano");
  await app.openTab("Sapere");
  await tap(app, "Soccorso", "Companion rescue, .*in inglese");
  await expect(app.text("restano nella lingua precedente")).toBeVisible();
  await app.set({ airplaneMode: false });
  await expect(heading(page, "Autosoccorso")).toBeVisible();
  await expect(app.text("in inglese")).toBeHidden();
});

test("a failed and a partial sync say so, and Retry completes them", async ({
  app,
}) => {
  await app.launch({ fault: "error", faultPath: "articles" });
  await app.openTab("Knowledge");
  await expect(app.text("The articles could not be loaded")).toBeVisible();
  await app.set({
    fault: "none",
    failingArticles: ["what-to-carry", "transceiver"],
  });
  await tap(app, "Retry");
  await expect(
    app.text("2 new or revised articles are still to load"),
  ).toBeVisible();
  await tap(app, "Equipment, 0 articles");
  await expect(app.text("No articles here yet")).toBeVisible();
  await app.set({ failingArticles: [] });
  await tap(app, "Check now");
  await expect(app.button(/^What to carry/)).toBeVisible();
  await tap(app, "Back");
  await expect(app.text("Saved for offline reading")).toBeVisible();
});

test("an open article follows its revision and its withdrawal", async ({
  app,
}) => {
  await app.launch();
  await app.openTab("Knowledge");
  await tap(app, "Avalanche problems", "Wind slab");
  await app.set({ revisedArticles: ["wind-slab"] });
  await app.setInForeground(true);
  await expect(app.text("This article was revised.")).toBeVisible();
  await app.set({ withdrawnArticles: ["wind-slab"] });
  await app.setInForeground(true);
  await expect(app.text("This article was withdrawn")).toBeVisible();
});

test("an explanation in the bulletin links to its article once that is held", async ({
  app,
  page,
}) => {
  await launchAndSync(app, page, { failingArticles: ["wet-snow"] });
  await page.getByTestId("region-CH-5085").click();
  await tap(app, "Wet snow.*level");
  await expect(page.getByRole("dialog")).toBeVisible();
  await expect(app.button(/^Read more/)).toBeHidden();
  await tap(app, "Close", "Wind slab.*level", "Read more");
  await expect(app.text("Wind picks up snow")).toBeVisible();
  await tap(app, "Back", "north-west to east", "Read more");
  await expect(heading(page, "Both have to match")).toBeVisible();
});

test("the problems of my regions are today's only while the bulletin is valid", async ({
  app,
  page,
}) => {
  await app.setTime("2027-01-07T09:00:00Z");
  await app.launch();
  await app.openTab("Knowledge");
  await tap(app, "Choose your regions");
  await page.getByLabel("Region name").fill("Davos");
  await app.openRegion("Davos");
  await tap(app, "Add to my regions", "Back", "Back");
  await expect(heading(page, "In today’s bulletin")).toBeVisible();
  await expect(app.button(/Davos · 2\smin/)).toHaveText([
    /^Wind slab/,
    /^Wet snow/,
  ]);

  await app.set({ airplaneMode: true });
  await app.setTime("2027-01-08T05:00:00Z");
  await app.setInForeground(true);
  await expect(heading(page, "In the outdated bulletin")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText(
    "Expired yesterday at 17:00",
  );
  await tap(app, "Wet snow");
  await expect(app.text("Start early and finish early.")).toBeVisible();
});

test("a full phone is not promised offline reading", async ({ app, page }) => {
  await app.launch({ fault: "error", faultPath: "articles" });
  await app.openTab("Knowledge");
  await expect(app.text("The articles could not be loaded")).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Disk full");
    };
  });
  app.institute.switches.fault = "none";
  await app.setInForeground(true);
  await expect(
    app.text("Could not be saved for offline reading"),
  ).toBeVisible();
  await expect(app.button("Rescue, 3 articles")).toBeVisible();
});

test("an article of an unknown kind can be read, and its markup stays text", async ({
  app,
  page,
}) => {
  const text = '<img src="/x"> {{count}} [link](tel:1)';
  const json = article({
    category: "glaciers",
    title: "Crevasses",
    blocks: [{ type: "video", text }],
  });
  await page.route("**/articles/en/wind-slab*", (route) =>
    route.fulfill({ json }),
  );
  await app.launch();
  await app.openTab("Knowledge");
  await tap(app, "More articles", "Crevasses");
  await expect(app.text(text)).toBeVisible();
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

  test("every figure fits and can be spoken", async ({ app, page }) => {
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
      expect(await app.clippedTexts()).toEqual([]);
      expect(await app.accessibilityFaults()).toEqual([]);
    }
  });
});
