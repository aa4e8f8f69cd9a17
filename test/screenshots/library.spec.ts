import { test } from "./walk";

/** The articles with a figure or a call button, by their place in each category. */
const ARTICLES = {
  dangerScale: [0, 2],
  problems: [1],
  decision: [0, 1],
  rescue: [0, 1, 2],
};

test("knowledge", async ({ app, walk }) => {
  await walk.launch({ fault: "hang", faultPath: "articles" });
  await walk.openTab("knowledge");
  await walk.stop("loading");
  await walk.launch({ fault: "error" });
  await walk.openTab("knowledge");
  await walk.stop("failed", "knowledge.failed");
  await app.set({
    fault: "none",
    failingArticles: ["what-to-carry", "transceiver"],
  });
  await walk.tap("common.retry");
  await walk.stop("partly-loaded", "knowledge.inBulletin.chooseTitle");
  await walk.tap("knowledge.category.equipment");
  await walk.stop("category-empty", "knowledge.missing.category.title");

  await walk.launch({ failingArticles: [], wasAskedForLocation: true });
  await walk.openTab("knowledge");
  await walk.see("knowledge.saved");
  await walk.stop("home", "knowledge.inBulletin.today");
  for (const [category, places] of Object.entries(ARTICLES)) {
    await walk.tap(`knowledge.category.${category}`);
    await walk.stop(category);
    for (const place of places) {
      await app
        .button(/\d\smin/i)
        .nth(place)
        .click();
      await walk.stop(`${category}-article`);
      await walk.tap("common.back");
    }
    await walk.tap("common.back");
  }

  await walk.tap("bulletin.problem.wind_slab");
  await app.set({ withdrawnArticles: ["wind-slab"] });
  await app.setInForeground(true);
  await walk.stop("withdrawn", "knowledge.missing.article.title");
});

test("more", async ({ app, walk }) => {
  await walk.launch();
  await walk.openTab("more");
  await walk.stop("home", "more.group.settings");
  for (const [title, row] of [
    ["language", "more.language"],
    ["units", "more.units.title"],
    ["appearance", "more.appearance.title"],
  ]) {
    await walk.tap(row);
    await walk.stop(title);
    await walk.tap("common.close");
  }
  await walk.tap("more.storage.title");
  await walk.stop("storage", "more.storage.total");
  await walk.tap("more.storage.clear");
  await walk.stop("clear", "more.storage.confirm.body");
  await walk.tap("common.cancel", "common.back", "more.disclaimer.title");
  await walk.stop("disclaimer", "more.disclaimer.lead.title");
  await walk.tap("common.back", "more.about.title");
  await walk.stop("about", "more.about.purpose");
  await app.button(/^ISC/).click();
  await walk.stop("licence");
});
