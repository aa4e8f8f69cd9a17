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

test("a share code tells a wrong code from no signal, and opens the tour that is held", async ({
  app,
  page,
}) => {
  await openTours(app);
  await importCode(app, page, "SKI-0000");
  await expect(page.getByRole("alert")).toContainText("No tour has this code");
  await app.set({ airplaneMode: true });
  await importCode(app, page, "sno 3754");
  await expect(page.getByRole("alert")).toContainText("No connection");
  expect(await storedTours(page)).toEqual([]);

  await app.set({ airplaneMode: false });
  await app.button("Import tour").click();
  await expect(page.getByRole("radio", { name: "Snowshoe" })).toBeChecked();
  await page.getByRole("radio", { name: "Freeride" }).click();
  await app.button("Rename tour").click();
  await page.getByRole("textbox").fill("<b>Mine</b> {{name}} $&");
  await app.button("Save").click();

  await openTours(app);
  await expect(
    app.button(/^<b>Mine<\/b> {{name}} \$&, Freeride/),
  ).toBeVisible();
  await importCode(app, page, "https://tours.example/t/sno-3754");
  await expect(app.text("You already have this tour.")).toBeVisible();
  await app.button("Delete tour").click();
  await expect(
    app.text("“<b>Mine</b> {{name}} $&” and its checklist"),
  ).toBeVisible();
});

test("offline, slope is not yet known, and is filled in with the signal", async ({
  app,
  page,
}) => {
  await openTours(app, { ...NO_TILES, airplaneMode: true });
  await importGpx(app, page, gpx({ segments: [climb({ eleM: () => null })] }));
  await expect(
    app.text("It is filled in as soon as you have signal."),
  ).toBeVisible();
  await expect(app.text("Cruxes not known")).toBeVisible();
  await expect(app.text("Danger level not yet known")).toBeVisible();
  await expect(page.getByRole("group", { name: "Ascent: –" })).toBeVisible();
  await expect(app.text(/%|over 30°/)).toBeHidden();

  await app.set({ airplaneMode: false });
  await expect(app.text(/% over 30°/)).toBeVisible();
  await expect(page.getByRole("group", { name: /Highest: \d+/ })).toBeVisible();
  await expect(app.button(/^Davos, level 3/)).toBeVisible();
});

test("the bulletin on the track follows a new issue, works offline and turns outdated", async ({
  app,
  page,
}) => {
  await importSteepTourInTheEvening(app, page);
  await expect(app.text("2 cruxes: 1 in named slopes")).toBeVisible();

  await app.setInForeground(false);
  await app.setTime("2027-01-07T07:30:00Z");
  await app.set({ bulletin: "level5" });
  await app.setInForeground(true);
  await expect(app.text("2 cruxes: 2 in named slopes")).toBeVisible();

  await app.setTime("2027-01-08T05:00:00Z");
  await openTours(app, { airplaneMode: true });
  await app.button(/^Testhorn.*Outdated, Highest on the way: level 4/).click();
  await expect(app.button(/^Outdated, Davos/)).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("Outdated bulletin");
  await expect(app.text(/named slopes|^Named/)).toBeHidden();
});

test("a stretch abroad has no bulletin, on the card too, and the off season is not called safe", async ({
  app,
  page,
}) => {
  await openTours(app);
  await importGpx(
    app,
    page,
    gpx({ segments: [climb(), climb({ from: { lat: 47, lon: 10.8 } })] }),
  );
  await expect(app.text("Outside the bulletin’s regions")).toBeVisible();
  await app.button("Back").click();
  await expect(app.button(/^Testhorn.*level 3/)).toContainText(
    "Part of the way has no bulletin",
  );

  await page.evaluate(() => localStorage.removeItem("lavina/bulletin"));
  await openTours(app, { bulletin: "offSeason" });
  await app.button(/^Testhorn.*No bulletin for this tour/).click();
  await expect(app.text("That does not mean no danger")).toBeVisible();
});

test("the planning check keeps its ticks, until a new bulletin clears the conditions", async ({
  app,
  page,
}) => {
  await importSteepTourInTheEvening(app, page);
  await app.button(/^Planning check/).click();
  await expect(app.button(/^Davos, level 3 plus/)).toBeVisible();
  await box(page, "Weather checked").click();
  await app.button(/^Weather at the highest point/).click();
  await expect(app.text("Temperature").first()).toBeVisible();
  await app.button("Back").click();
  await app.button("Next: Terrain").click();
  await expect(app.text(/^Up to/)).toHaveText([
    "Up to 36°, north",
    "Up to 41°, south",
  ]);
  await box(page, "Cruxes identified").click();
  expect(await app.accessibilityFaults()).toEqual([]);

  await openTours(app);
  await app.button(/^Testhorn/).click();
  await app.button(/^Planning check.*2 of 16 done/).click();
  await expect(box(page, "Weather checked")).toBeChecked();
  await app.setInForeground(false);
  await app.setTime("2027-01-07T07:30:00Z");
  await app.setInForeground(true);
  await expect(app.text("A new bulletin has arrived")).toBeVisible();
  await expect(box(page, "Weather checked")).not.toBeChecked();
  await app.button("Next: Terrain").click();
  await expect(box(page, "Cruxes identified")).toBeChecked();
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

test("the map's panel follows the position from crux to crux", async ({
  app,
  page,
}) => {
  await importSteepTourInTheEvening(app, page);
  await app.set({ wasAskedForLocation: true, position: climb()[3] });
  await app.button(/^Show on map/).click();
  await expect(app.text("Here: up to 36°, north")).toBeVisible();
  await app.set({ position: climb()[7] });
  await expect(app.text(/^In 2\d0\sm: up to 41°, south/)).toBeVisible();
});

test("the active tour is on the map and in My regions until it is deactivated", async ({
  app,
  page,
}) => {
  const { lines, surface } = mapOn(page);
  await openTours(app);
  await importGpx(app, page);
  await app.button(/^Show on map/).click();
  await expect(
    page.getByRole("tab", { name: "Map", selected: true }),
  ).toBeVisible();
  await expect(surface.getByTestId("tour-start")).toBeInViewport();

  await app.launch();
  await expect(app.text("My regions")).toBeVisible();
  await expect(app.text("Keep your regions here")).toBeHidden();
  await expect(app.button(/^Davos, level 3/).first()).toBeInViewport();

  await app.openTab("Tours");
  await app.button(/^Testhorn, Active tour/).click();
  await app.button(/^Deactivate tour/).click();
  await app.button("Back").click();
  await app.openTab("Map");
  await expect(surface).toBeVisible();
  await expect(lines).toHaveCount(0);
  await app.openTab("Bulletin");
  await expect(app.text("Keep your regions here")).toBeVisible();
});

test("a corridor is bought and downloaded from its tour, and outlives it", async ({
  app,
  page,
}) => {
  await openTours(app, {});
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
