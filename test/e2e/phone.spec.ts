import { expect, test } from "../support/browser";
import { gpx } from "../support/tours";

const TAP_INTERVAL_MS = 200;

/** Dates both taps itself, so that a busy machine cannot stretch the interval. */
async function doubleTap(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const startMs = Date.now();
  for (const offsetMs of [0, TAP_INTERVAL_MS]) {
    for (const type of ["mousePressed", "mouseReleased"])
      await devTools.send("Input.dispatchMouseEvent", {
        type,
        button: "left",
        clickCount: 1,
        x: x + width / 2,
        y: y + height / 2,
        timestamp: (startMs + offsetMs) / 1000,
      });
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
}

test("a double tap on Back goes back one screen", async ({ app, page }) => {
  await app.launch();
  await app.openTab("Knowledge");
  await app.button(/^Rescue/).click();
  await app.button(/^The emergency call/).click();
  await doubleTap(page, app.button("Back"));
  await expect(app.button(/^The emergency call/)).toBeVisible();
});

test("a dropped GPX file opens as a tour", async ({ app, page }) => {
  await app.launch({ airplaneMode: true });
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], "tour.gpx"));
    return transfer;
  }, gpx());
  await page.getByRole("tablist").dispatchEvent("drop", { dataTransfer });
  await expect(page.getByRole("heading", { name: "Testhorn" })).toBeVisible();
});

test("a sheet opens again after closing without an animation", async ({
  app,
  page,
}) => {
  await app.launch({ airplaneMode: true });
  await page.addStyleTag({
    content: "[role=dialog] { animation-name: none !important }",
  });
  await app.openTab("More");
  await app.button(/^Units/).click();
  await app.button("Close").click();
  await app.button(/^Language/).click();
  await expect(page.getByRole("radio", { name: "Deutsch" })).toBeVisible();
});

test.describe("a sheet", () => {
  test.use({ animatesSheets: true, viewport: { width: 360, height: 700 } });

  test("is not confirmed by the double tap that opens it", async ({
    app,
    page,
  }) => {
    await app.launch();
    await page.waitForFunction(() => localStorage["lavina/articles"]);
    await app.set({ airplaneMode: true });
    await app.openTab("More");
    await app.button(/^Storage/).click();
    await expect(app.button("Clear weather and articles")).toBeEnabled();
    await doubleTap(page, app.button("Clear weather and articles"));
    await app.button("Cancel").click();
    await expect(page.getByLabel(/^Articles: [1-9]/)).toBeVisible();
  });

  test("can be dragged away", async ({ app, page }) => {
    await app.launch({ airplaneMode: true });
    await app.openTab("More");
    await app.button(/^Units/).click();
    // The sheet ignores a drag that starts while it is still opening.
    await expect(async () => {
      await page.getByRole("heading", { name: "Units" }).hover();
      await page.mouse.down();
      await page.mouse.move(150, 690, { steps: 10 });
      await page.mouse.up();
      await expect(page.locator("[role=dialog][data-state=open]")).toHaveCount(
        0,
        { timeout: 1000 },
      );
    }).toPass();
    await expect(page.getByRole("dialog")).toBeHidden();
  });
});
