import { expect, test } from "../support/browser";
import {
  AREA_OF_300_TILES,
  downloadsOn,
  SMALL_AREA,
} from "../support/downloads";
import { mapOn } from "../support/map";

const WHOLE_DOWNLOAD = { timeout: 70_000 };

test("Acceptance 3: with a balance of 0, confirming 300 tiles opens the Shop", async ({
  app,
  page,
}) => {
  const downloads = downloadsOn(app, page);
  await downloads.launch();
  await downloads.draw(AREA_OF_300_TILES);
  await expect(downloads.stat("Your balance")).toHaveAccessibleName(
    "Your balance: 0",
  );
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.button("Download for 300 tiles").click();
  await expect(page.getByRole("heading", { name: "Shop" })).toBeVisible();
  await expect(app.text("Davos needs 300 more.")).toBeVisible();

  await app.button("Buy for CHF 5.00").click();
  await app.button("Back to the download").click();
  await expect(app.button("Download for 300 tiles")).toBeVisible();

  // The count follows a corner while it is still held.
  const corner = await page.getByTestId("draw-layer-se").boundingBox();
  await page.mouse.move(corner.x + 24, corner.y + 24);
  await page.mouse.down();
  await page.mouse.move(corner.x - 100, corner.y - 100, { steps: 4 });
  await expect(downloads.stat("Tiles")).toHaveAccessibleName(/^Tiles: \d\d$/);
});

test("Acceptance 4: the 500 pack is credited once, also when it is restored", async ({
  app,
  page,
}) => {
  const downloads = downloadsOn(app, page);
  await app.launch({ storeRepeats: true });
  await app.openTab("More");
  await app.button(/^Shop/).click();
  await app.button("Buy for CHF 5.00").click();
  await expect(app.text("Your balance500 tiles")).toBeVisible();
  await app.button("Restore purchases").click();
  await expect(app.text("No open purchases found")).toBeVisible();
  await expect(app.text("Your balance500 tiles")).toBeVisible();
  expect((await downloads.wallet()).purchases).toMatchObject([
    { productId: "tiles500", verified: true },
  ]);
  expect(await app.accessibilityFaults()).toEqual([]);
});

test("Acceptance 5: 300 tiles leave 200, and show topo and slope in airplane mode", async ({
  app,
  page,
}) => {
  const downloads = downloadsOn(app, page);
  const map = mapOn(page);
  await downloads.launch();
  await downloads.draw(AREA_OF_300_TILES);
  await downloads.buyAndConfirm();
  await expect(downloads.stat("Your balance")).toHaveAccessibleName(
    "Your balance: 200",
  );
  await app.button("Back").click();
  await app.button(/^Davos, Downloading/).click();
  await expect(downloads.area("Davos")).toContainText(
    "On this phone",
    WHOLE_DOWNLOAD,
  );

  await app.launch({ airplaneMode: true });
  await downloads.openAreas();
  await expect(downloads.stat("Your balance")).toHaveAccessibleName(
    "Your balance: 200",
  );
  await app.button("Show on map").click();
  await expect(map.fileTiles("topo").first()).toBeVisible();
  await expect(map.fileTiles("slope").first()).toBeVisible();
  await expect(map.serverTiles("slope")).toHaveCount(0);
  await map.longPress(195, 380);
  await expect(app.text(/^From this phone, in cells of 13\sm/)).toBeVisible();
});

test("Acceptance 6: cancelling at 50 % credits about 150 tiles back", async ({
  app,
  page,
}) => {
  const downloads = downloadsOn(app, page);
  await downloads.launch();
  await downloads.draw(AREA_OF_300_TILES);
  // The map does not ask for this layer, so only the download stops half way.
  let tileCount = 0;
  await page.route(
    "**/tiles/snowshoeRoutes/**",
    (route) => ++tileCount <= 150 && route.continue(),
  );
  await downloads.buyAndConfirm();
  await expect(downloads.area("Davos")).toContainText(
    "Downloading, 50 %",
    WHOLE_DOWNLOAD,
  );
  await app.button("Cancel").click();
  await expect(downloads.area("Davos")).toContainText("Cancelled at 50 %");
  await expect(downloads.stat("Your balance")).toHaveAccessibleName(
    "Your balance: 350",
  );
  await expect(app.button("Resume for 150 tiles")).toBeVisible();
});

test("Acceptance 7: a re-download brings the route layers and leaves the balance", async ({
  app,
  page,
}) => {
  const downloads = downloadsOn(app, page);
  await downloads.launch({ layerVersion: 1 });
  await downloads.draw(SMALL_AREA);
  await downloads.buyAndConfirm();
  await expect(downloads.area("Davos")).toContainText(
    "On this phone",
    WHOLE_DOWNLOAD,
  );
  await expect(downloads.area("Davos")).not.toContainText(/routes|Re-download/);
  const { ledger } = await downloads.wallet();

  await app.launch({ layerVersion: 2 });
  await downloads.openAreas();
  await app.button("Re-download with new layers").click();
  await expect(downloads.area("Davos")).toContainText(
    /On this phone.*ski routes, snowshoe routes/,
    WHOLE_DOWNLOAD,
  );
  expect(
    app.institute.requests.filter((path) => path.includes("/skiRoutes/")),
  ).toHaveLength(-ledger[1].delta);
  expect((await downloads.wallet()).ledger).toEqual(ledger);
  expect(await app.accessibilityFaults()).toEqual([]);
});

test("a download cut off by a restart is charged once after it is resumed", async ({
  app,
  page,
}) => {
  const downloads = downloadsOn(app, page);
  await downloads.launch({ fileDelayMs: 10_000 });
  await downloads.draw(SMALL_AREA);
  await downloads.buyAndConfirm();
  await expect(downloads.area("Davos")).toContainText("Downloading");

  await app.launch({ fileDelayMs: 0 });
  await app.openTab("More");
  await app.button(/^Download of Davos.*Failed at/).click();
  await expect(downloads.area("Davos")).toContainText(
    "Lavina was closed during the download.",
  );
  await expect(downloads.stat("Your balance")).toHaveAccessibleName(
    "Your balance: 500",
  );
  await app.button(/^Resume for \d+ tiles/).dblclick();
  await expect(downloads.area("Davos")).toContainText(
    "On this phone",
    WHOLE_DOWNLOAD,
  );
  expect((await downloads.wallet()).ledger).toHaveLength(4);
});

test("an order cannot be changed while it waits for the server", async ({
  app,
  page,
}) => {
  const downloads = downloadsOn(app, page);
  await downloads.launch();
  await app.button("Download area").click();
  const corner = await page.getByTestId("draw-layer-se").boundingBox();
  const expected = await downloads.stat("Tiles").textContent();
  await app.set({ fault: "hang", faultPath: "catalogue" });
  await downloads.confirm();

  await page.getByRole("radio", { name: "16" }).click();
  await page.mouse.move(corner.x + 24, corner.y + 24);
  await page.mouse.down();
  await page.mouse.move(corner.x - 100, corner.y - 100, { steps: 4 });
  await page.mouse.up();
  await expect(downloads.stat("Tiles")).toHaveText(expected);
  await expect(app.button("Rename Davos")).toBeDisabled();
});

test.describe("a large area", () => {
  test.beforeEach(async ({ app, page }) => {
    await mapOn(page).startAt({ zoom: 9 });
    await downloadsOn(app, page).launch({ freeMegabytes: 90 });
    await app.button("Download area").click();
  });

  test("is refused over the tile limit, with its count", async ({
    app,
    page,
  }) => {
    await page.getByRole("radio", { name: "16" }).click();
    await expect(
      app.text("Too large: the limit is 20,000 tiles."),
    ).toBeVisible();
    await downloadsOn(app, page).confirm();
    await expect(
      app.text(/^It has 2\d,\d{3} tiles; the limit is 20,000/),
    ).toBeVisible();
  });

  test("is refused for lack of space, with the figures", async ({
    app,
    page,
  }) => {
    await page.getByRole("radio", { name: "12" }).click();
    await downloadsOn(app, page).confirm();
    await expect(
      app.text(
        /needs [\d.]+\sMB and 100\sMB to spare. This phone has 90\sMB free/,
      ),
    ).toBeVisible();
  });
});

test("a refusal for lack of signal goes when the signal is back", async ({
  app,
  page,
}) => {
  const downloads = downloadsOn(app, page);
  const refusal = app.text(/^No connection.* Your balance is still 0 tiles/);
  await downloads.launch({ airplaneMode: true });
  await app.button("Download area").click();
  await downloads.confirm();
  await expect(refusal).toBeVisible();
  await app.set({ airplaneMode: false });
  await expect(refusal).toBeHidden();
});

test("a purchase that cannot be confirmed waits, and is credited on reconnect", async ({
  app,
}) => {
  await app.launch({ fault: "loginPage", faultPath: "purchases" });
  await app.openTab("More");
  await app.button(/^Shop/).click();
  await app.button("Buy for CHF 29.00").click();
  await expect(app.text("Waiting: 4,000 tiles")).toBeVisible();
  await expect(app.button("Buy for CHF 5.00")).toBeEnabled();
  await expect(app.button("Buy for CHF 29.00")).toBeDisabled();
  await app.button("Restore purchases").click();
  await expect(app.text("A purchase is still waiting")).toBeVisible();
  await app.set({ airplaneMode: true });
  await app.set({ airplaneMode: false, fault: "none" });
  await expect(app.text("Your balance4,000 tiles")).toBeVisible();
  await expect(app.text("Waiting")).toBeHidden();
});
