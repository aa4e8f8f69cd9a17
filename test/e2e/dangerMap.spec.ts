import { expect, test } from "../support/browser";
import { seedPins } from "../support/pins";
import { performGesture } from "../support/touch";

const ANDERMATT = "region-CH-2032";

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the full-screen map, which opens on `pins`. */
async function openFullScreenMap(app, page, pins = []) {
  await seedPins(page, pins);
  await app.launch();
  await app.button("Full-screen map").click();
  await app.button("Zoom in").waitFor();
  return page.getByTestId("danger-map").last();
}

test("the full-screen map opens on the user's region", async ({
  app,
  page,
}) => {
  const map = await openFullScreenMap(app, page, [
    { id: "CH-2032", name: "Andermatt" },
  ]);
  await expect(map).toContainText("Andermatt");
});

test("a tap on the full-screen map leads through a card to the detail", async ({
  app,
  page,
}) => {
  const map = await openFullScreenMap(app, page);
  await map.getByTestId(ANDERMATT).click();
  await app.openRegion("Andermatt");
  await expect(page.getByRole("heading", { name: "Andermatt" })).toBeVisible();
});

test("a double tap zooms the full-screen map", async ({ app, page }) => {
  const region = (await openFullScreenMap(app, page)).getByTestId(ANDERMATT);
  const getWidth = async () => (await region.boundingBox()).width;
  const initialWidth = await getWidth();
  await region.dblclick();
  await expect.poll(getWidth).toBeGreaterThan(2 * initialWidth);
});

test("a drag redraws nothing until it ends", async ({ app, page }) => {
  const map = await openFullScreenMap(app, page);
  const start = await centreOf(map.getByTestId(ANDERMATT));
  await map
    .locator("svg")
    .last()
    .evaluate((svg) => {
      window.redraws = 0;
      new MutationObserver(() => window.redraws++).observe(svg, {
        subtree: true,
        attributes: true,
        childList: true,
      });
    });
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - 100, start.y, { steps: 10 });
  await expect
    .poll(async () => (await centreOf(map.getByTestId(ANDERMATT))).x)
    .toBeLessThan(start.x - 50);
  expect(await page.evaluate(() => window.redraws)).toBe(0);
  await page.mouse.up();
  await expect
    .poll(() => page.evaluate(() => window.redraws))
    .toBeGreaterThan(0);
});

test("the redraw after a drag leaves the animated transform as it is", async ({
  app,
  page,
}) => {
  const map = await openFullScreenMap(app, page);
  const getTransform = () =>
    map.evaluate((view) => view.firstElementChild.style.transform);
  const picture = map.getByTestId(ANDERMATT).locator("..");
  const drawnTransform = await picture.getAttribute("transform");
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 10 });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const transformAtRelease = await getTransform();
  await page.mouse.up();
  await expect(picture).not.toHaveAttribute("transform", drawnTransform);
  expect(await getTransform()).toBe(transformAtRelease);
});

test.describe("a pinch", () => {
  test.use({ hasTouch: true });

  const getMapCentre = (page) => centreOf(page.getByTestId("danger-map"));

  test.beforeEach(async ({ app, page }) => {
    await app.launch();
    const { x, y } = await getMapCentre(page);
    await performGesture(page, (step) =>
      [-1, 1].map((side) => ({ x: x + side * (20 + step * 8), y })),
    );
  });

  test("zooms the map", async ({ app }) => {
    await expect(app.button("Zoom out")).toBeVisible();
  });

  test("leaves a swipe up to scroll the page", async ({ app, page }) => {
    await app.button("Zoom out").waitFor();
    const { x, y } = await getMapCentre(page);
    await performGesture(page, (step) => [{ x, y: y - step * 12 }]);
    await expect
      .poll(async () => (await getMapCentre(page)).y)
      .toBeLessThan(y - 50);
  });
});
