import { NEXT_MORNING, test } from "./walk";

const REVISED = { revisedAtMs: Date.parse("2027-01-07T08:30:00Z") };

test("bulletin", async ({ app, page, walk }) => {
  await walk.launch();
  await page.getByTestId("region-CH-5085").waitFor();
  await walk.stop("first-launch");
  await walk.tap("bulletin.search.title");
  await page.getByRole("textbox").fill("val");
  await walk.stop("search");
  await page.getByRole("textbox").fill("Chamonix");
  await walk.stop("search-empty", "bulletin.search.noMatch");
  await walk.tap("common.back");

  for (const name of ["Andermatt", "Zermatt"]) {
    await walk.openRegion(name);
    await walk.tap("bulletin.mine.pin", "common.back", "common.back");
  }
  await walk.launch({ wasAskedForLocation: true });
  await page.getByTestId("position-dot").waitFor();
  await walk.stop("my-regions");
  await app.openRegion("Davos");
  await walk.stop("region", "detail.section.trend");
  for (const [title, button] of [
    ["level", "bulletin.levelNumber"],
    ["subdivision", "bulletin.level.3"],
    ["problem", "bulletin.problem.wind_slab"],
  ]) {
    await walk.tap(button);
    await walk.stop(`explain-${title}`, "explain.meaning");
    await walk.tap("common.close");
  }

  await app.setTime(NEXT_MORNING);
  await walk.launch({ airplaneMode: true });
  await walk.stop("outdated", "common.offline");
  await app.openRegion("Davos");
  await walk.stop("region-outdated", "detail.section.problems");
});

test("map-views", async ({ page, walk }) => {
  await walk.launch();
  await walk.tap("bulletin.legend.title");
  await walk.stop("legend", "bulletin.legend.intro");
  await walk.tap("common.close", "bulletin.hint.dismiss");
  await walk.pick("bulletin.view.outlook");
  await walk.stop("outlook", "bulletin.outlook.caption");
  await walk.pick("bulletin.view.newSnow");
  await walk.stop("new-snow", "bulletin.snow.caption");

  const andermatt = page
    .getByTestId("region-CH-2032")
    .filter({ visible: true });
  await walk.tap("bulletin.map.expand");
  await andermatt.click();
  await walk.stop("full-screen-new-snow", "bulletin.snow.caption");
  await walk.tap("common.back");
  await page.getByRole("button", { expanded: false }).first().click();
  await walk.stop("area", "common.showOnMap");
  await walk.tap("common.showOnMap");
  await walk.stop("full-screen-area");
});

test("bulletin-days", async ({ app, page, walk }) => {
  await walk.launch({ fault: "hang" });
  await page.getByRole("progressbar").first().waitFor();
  await walk.stop("loading");
  await walk.launch({ fault: "error" });
  await walk.stop("failed", "status.failed");
  await walk.launch({ fault: "none", bulletin: "offSeason" });
  await walk.stop("off-season", "bulletin.offSeason.title");

  await walk.launch({ bulletin: "spring" });
  await walk.openRegion("Chasseral");
  await walk.stop("region-unrated", "bulletin.unratedBody.noRating");
  await walk.tap("bulletin.mine.pin", "common.back", "common.back");
  await walk.openRegion("Andermatt");
  await walk.stop("region-spring", "detail.section.problems");
  await walk.tap("bulletin.mine.pin", "common.back", "common.back");
  await walk.pick("bulletin.period.earlier");
  await walk.stop("spring", "bulletin.periodHint.earlier");

  await walk.launch({ bulletin: "level5", ...REVISED });
  await walk.stop("level-5", "changes.row.level.up");
  await app.openRegion("Andermatt");
  await walk.stop("region-level-5", "changes.titleSameDay");
});
