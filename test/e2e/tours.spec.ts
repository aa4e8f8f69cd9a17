import { readFileSync } from "node:fs";
import { expect, test } from "../support/browser";
import { mapOn } from "../support/map";
import { climb, gpx } from "../support/tours";
import {
  importCode,
  importGpx,
  steepenGround,
} from "../support/toursInBrowser";

/** Drawing tiles is the stand-in's slowest work, and most of these tests don't look at them. */
const NO_TILES = { fault: "notFound", faultPath: ".png" };
const SAMPLE_FILE = readFileSync("dev/public/sample-tour.gpx", "utf8");

async function openTours(app, switches = NO_TILES) {
  await app.launch(switches);
  await app.openTab("Tours");
}

async function importSteepTourInTheEvening(app, page) {
  await steepenGround(page);
  await app.setTime("2027-01-06T18:00:00Z");
  await openTours(app);
  await importGpx(app, page);
}

const storedTours = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.startsWith("lavina/tour")),
  );
const box = (page, name) => page.getByRole("checkbox", { name });

test("Acceptance 9: a GPX file shows distance, ascent and slope shares, and one point is rejected", async ({
  app,
  page,
}) => {
  await openTours(app);
  await expect(app.text(/share code .* GPX file/)).toBeVisible();
  await importGpx(app, page, gpx({ segments: [climb({ points: 1 })] }));
  await expect(page.getByRole("alert")).toContainText("fewer than two");
  expect(await storedTours(page)).toEqual([]);

  await importGpx(app, page);
  for (const name of [
    "Distance: 2.0 km",
    "Ascent: 600 m",
    "Descent: 0 m",
    "Highest: 2600 m",
  ])
    await expect(page.getByRole("group", { name })).toBeVisible();
  await expect(app.text(/^<?\d+\s% over (30|35|40)°$/)).toHaveCount(3);
  await expect(
    page.getByRole("img", { name: "Elevation profile" }),
  ).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
});

test("Acceptance 12: a deleted tour leaves the list, and its checklist goes with it", async ({
  app,
  page,
}) => {
  await openTours(app);
  await importGpx(app, page, SAMPLE_FILE);
  await app.button("Show the checklist").click();
  await box(page, "Bulletin read").click();
  await expect(app.text("1 of 16 done")).toBeVisible();

  await app.button("Delete tour").click();
  await app.button("Cancel").click();
  expect(await storedTours(page)).not.toEqual([]);
  await app.button("Delete tour").click();
  await app.button("Delete").click();
  await expect(app.text("No tours yet")).toBeVisible();
  expect(await storedTours(page)).toEqual([]);

  await importGpx(app, page, SAMPLE_FILE);
  await expect(app.text("0 of 16 done")).toBeVisible();
});

test("a share code opens its tour", async ({ app, page }) => {
  await openTours(app);
  await importCode(app, page, "https://tours.example/t/sno-3754");
  await expect(page.getByRole("radio", { name: "Snowshoe" })).toBeChecked();
});

test("the planning check's terrain step has no accessibility faults", async ({
  app,
  page,
}) => {
  await importSteepTourInTheEvening(app, page);
  await app.button(/^Planning check/).click();
  await app.button("Next: Terrain").click();
  await expect(app.button(/^Crux 2, up to 41°/)).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
});

test("a crux opens up close from the planning check, with a way back", async ({
  app,
  page,
}) => {
  await importSteepTourInTheEvening(app, page);
  await app.button(/^Planning check/).click();
  await app.button("Next: Terrain").click();
  await app.button(/^Crux 2, up to 41°/).click();
  await expect(mapOn(page).surface.getByTestId("crux-2")).toBeInViewport();
  await app.button("Back").click();
  await expect(app.text("Where could it slide?")).toBeVisible();
});

test("Show on map frames the tour between the chip and the scale bar", async ({
  app,
  page,
}) => {
  await openTours(app);
  await importGpx(app, page);
  await app.button(/^Show on map/).click();
  await expect(
    page.getByRole("tab", { name: "Map", selected: true }),
  ).toBeVisible();
  const { surface } = mapOn(page);
  await expect(async () => {
    const [chip, end, start, scaleBar] = await Promise.all(
      [
        surface.getByRole("button", { name: /^Davos, level/ }),
        surface.getByTestId("tour-end"),
        surface.getByTestId("tour-start"),
        surface.getByRole("img", { name: /^Scale/ }),
      ].map((locator) => locator.boundingBox()),
    );
    expect(end.y).toBeGreaterThan(chip.y + chip.height);
    expect(start.y + start.height).toBeLessThan(scaleBar.y);
  }).toPass({ timeout: 15_000 });
});

test("on a small phone, Show on map keeps a tour that is under way above its panel", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTours(app, {
    ...NO_TILES,
    wasAskedForLocation: true,
    position: climb()[1],
  });
  await importGpx(app, page);
  await app.button(/^Show on map/).click();
  const { surface } = mapOn(page);
  await expect(async () => {
    const dot = await surface.getByTestId("position-dot").boundingBox();
    const tourRow = await surface
      .getByRole("button", { name: /to climb/ })
      .boundingBox();
    expect(dot.y + dot.height / 2).toBeLessThan(tourRow.y);
  }).toPass({ timeout: 15_000 });
});

test("a corridor that was bought for a tour outlives the tour", async ({
  app,
  page,
}) => {
  await openTours(app, { repeatsOneTile: true });
  await importGpx(app, page, gpx({ segments: [climb({ points: 2 })] }));
  await app.button(/^Get ready for no signal/).click();
  await app.button(/^Download for \d+ tiles/).click();
  await app
    .button(/Buy for/)
    .first()
    .click();
  await app.button(/^Back to/).click();
  await app.button(/^Download for \d+ tiles/).click();

  await app.button("Delete tour").click();
  await app.button("Delete").click();
  await app.openTab("More");
  await app.button(/^Offline areas/).click();
  await expect(app.text("On this phone").first()).toBeVisible({
    timeout: 60_000,
  });
  await expect(app.text(/^Testhorn$/)).toBeVisible();
});
