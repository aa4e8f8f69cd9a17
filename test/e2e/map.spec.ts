import { coordinateAt, slopeClassOf } from "@lavina/domain";
import strings from "../../apps/mobile/src/i18n/locales/en/map.json";
import { FIRST_VIEW } from "../../apps/mobile/src/map/view";
import { terrainAt } from "../../dev/institute/terrain/model";
import { expect, test } from "../support/browser";
import { downloadsOn, SMALL_AREA } from "../support/downloads";
import { mapOn } from "../support/map";

// No test here looks at what a tile shows, and drawing tiles is the stand-in's slowest work.
test.beforeEach(({ app }) => app.set({ repeatsOneTile: true }));

test("Acceptance 8: ski routes stay hidden until the warning is accepted", async ({
  app,
  page,
}) => {
  const map = mapOn(page);
  const skiRoutes = page.getByRole("switch", { name: "Ski routes" });
  await app.launch();
  await app.openTab("Map");
  await app.button("Layers").click();
  await skiRoutes.click();
  await expect(app.text("Routes are not for navigation")).toBeVisible();
  await app.button("Cancel").click();
  await expect(skiRoutes).not.toBeChecked();
  await expect(map.serverTiles("slope").first()).toBeVisible();
  expect(app.institute.requests.join()).not.toContain("skiRoutes");

  await skiRoutes.click();
  await app.button("I understand").click();
  await expect(skiRoutes).toBeChecked();
  await expect(map.serverTiles("skiRoutes").first()).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.button("Close").click();
  await expect(
    app.text("Indicative direction only, not for navigation."),
  ).toBeVisible();
});

test("Acceptance 10: with location denied, the map works with no dot and a settings hint", async ({
  app,
  page,
}) => {
  const dot = mapOn(page).surface.getByTestId("position-dot");
  const hint = app.button(/can’t use your location.*Open settings/);
  await app.launch({ location: "denied" });
  await app.openTab("Map");
  await expect(mapOn(page).serverTiles("topo").first()).toBeVisible();
  await expect(hint).toBeVisible();
  await expect(dot).toHaveCount(0);
  expect(await app.accessibilityFaults()).toEqual([]);

  const settingsOpened = page
    .waitForEvent("dialog")
    .then((dialog) => dialog.dismiss());
  await hint.click();
  await settingsOpened;
  await app.setInForeground(false);
  await app.set({ location: "allowed", wasAskedForLocation: true });
  await app.setInForeground(true);
  await expect(dot).toBeVisible();
  await expect(hint).toHaveCount(0);
});

test.describe("a long-press", () => {
  const PRESSED = { x: 120, y: 600 };
  let requestedPoint;

  test.beforeEach(async ({ app, page }) => {
    await app.launch();
    await app.openTab("Map");
    const request = page.waitForRequest("**/elevation?*");
    await mapOn(page).longPress(PRESSED.x, PRESSED.y);
    const query = new URL((await request).url()).searchParams;
    requestedPoint = {
      lat: Number(query.get("lat")),
      lon: Number(query.get("lon")),
    };
  });

  test("selects the point under the finger", async ({ page }) => {
    const size = await mapOn(page).surface.boundingBox();
    const expected = coordinateAt(FIRST_VIEW.camera, size, PRESSED);
    expect(requestedPoint).toEqual({
      lat: expect.closeTo(expected.lat, 3),
      lon: expect.closeTo(expected.lon, 3),
    });
    const marker = await page.getByTestId("pressed-point").boundingBox();
    expect(marker.y + marker.height / 2).toBeCloseTo(PRESSED.y, -1);
  });

  test("shows the model's elevation and slope", async ({ page }) => {
    const { elevationM, slopeDeg } = terrainAt(requestedPoint);
    const elevation = page.getByLabel(`Elevation: ${Math.round(elevationM)} m`);
    await expect(elevation).toBeVisible();
    await expect(
      page.getByLabel(`Slope: ${strings.slopeClass[slopeClassOf(slopeDeg)]}`),
    ).toBeVisible();
  });

  test("opens a card without accessibility faults", async ({ app, page }) => {
    await page.getByLabel(/^Elevation: /).waitFor();
    expect(await app.accessibilityFaults()).toEqual([]);
  });

  test("leads to the region's danger", async ({ app }) => {
    await app.openRegion("Davos");
    await expect(app.text("Avalanche problems")).toBeVisible();
  });
});

test("a long-press marks the level of an outdated bulletin", async ({
  app,
  page,
}) => {
  await app.launch({ bulletin: "expired" });
  await app.openTab("Map");
  await mapOn(page).longPress(195, 390);
  await expect(mapOn(page).surface).toContainText("DavosOutdated · ");
});

test.describe("zoomed out past the slope layer", () => {
  const NOTICE = "Slope angle is not shown at this scale.";
  const getSlopeKey = (page) =>
    page.getByRole("group", { name: "Slope angle" });

  test.beforeEach(async ({ app, page }) => {
    const map = mapOn(page);
    await map.startAt({ zoom: 10 });
    await app.launch();
    await app.openTab("Map");
    await expect(getSlopeKey(page)).toHaveText(
      "<30°30–35°35–40°>40°Not loaded",
    );
    await map.zoom("out");
  });

  test("the map says that slope is missing", async ({ app }) => {
    await expect(app.text(NOTICE)).toBeVisible();
  });

  test("the map reopens as it was left", async ({ app, page }) => {
    await app.text(NOTICE).waitFor();
    await app.button("Layers").click();
    await page.getByRole("radio", { name: "Base map" }).click();
    await expect(app.text("Swiss topo")).toHaveCount(0);

    await app.launch();
    await app.openTab("Map");
    await expect(app.text(NOTICE)).toBeVisible();
    await expect(mapOn(page).serverTiles("base").first()).toBeVisible();
    await expect(mapOn(page).serverTiles("topo")).toHaveCount(0);
  });
});

test("while slope tiles fail, no ground is drawn, and it returns by itself", async ({
  app,
  page,
}) => {
  const map = mapOn(page);
  await map.startAt({ zoom: 15 });
  await app.launch({ fault: "error", faultPath: "/slope/15/" });
  const tileFailed = page.waitForResponse("**/slope/15/**");
  await app.openTab("Map");
  await tileFailed;
  await expect(map.regionOutlines.first()).toBeAttached();
  await expect(map.serverTiles("base")).toHaveCount(0);

  await app.set({ fault: "none" });
  await expect(map.serverTiles("slope").first()).toBeVisible();
});

test("the Bulletin layer draws images that were painted on the phone", async ({
  app,
  page,
}) => {
  const map = mapOn(page);
  await map.startAt({ zoom: 16 });
  await app.launch();
  await app.openTab("Map");
  await app.button("Show the bulletin on the slopes").click();
  await expect(map.fileTiles("bulletin").first()).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
});

test("on one bar of signal an area keeps its slope", async ({ app, page }) => {
  const map = mapOn(page);
  const downloads = downloadsOn(app, page);
  await downloads.launch();
  await downloads.draw(SMALL_AREA);
  await downloads.buyAndConfirm();
  await expect(downloads.area("Davos")).toContainText("On this phone", {
    timeout: 60_000,
  });

  // The institute still answers, but no tile gets through.
  await page.route("**/*.png*", (route) =>
    route.request().resourceType() === "image"
      ? route.abort()
      : route.continue(),
  );
  await app.launch();
  await app.openTab("Map");
  await expect(map.fileTiles("slope").first()).toBeVisible();
});

test("Show on map frames a region, with the Bulletin layer on", async ({
  app,
  page,
}) => {
  const map = mapOn(page);
  await app.launch();
  await app.button("Find a region").click();
  await page.getByRole("textbox").fill("Zermatt");
  await app.openRegion("Zermatt");
  await app.button("Show on map").click();
  await expect(map.lines.last()).toBeInViewport({ ratio: 1 });
  const { width, height } = await map.lines.last().boundingBox();
  expect(Math.max(width, height)).toBeGreaterThan(300);
  await expect(map.surface).toContainText("Zermatt");
  await app.button("Show only the slope angle").click();
  await expect(map.lines).toHaveCount(0);
});
