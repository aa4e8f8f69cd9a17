import { expect, test } from "../support/browser";

const ANDERMATT = "region-CH-2032";

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test("a double tap and the buttons zoom, names appear, and a tap still hits its region", async ({
  app,
  page,
}) => {
  await app.launch();
  const map = page.getByTestId("danger-map");
  await expect(map).not.toContainText("Andermatt");
  await page.getByTestId(ANDERMATT).dblclick();
  await expect(app.button("Zoom out")).toBeVisible();
  await app.button("Zoom in").click();
  await expect(map).toContainText("Andermatt");
  await page.getByTestId(ANDERMATT).click();
  await expect(page.getByRole("heading", { name: "Andermatt" })).toBeVisible();
});

test("a drag redraws nothing until it ends", async ({ app, page }) => {
  await app.launch();
  await app.button("Zoom in").click();
  const start = await centreOf(page.getByTestId(ANDERMATT));
  await page
    .getByTestId("danger-map")
    .locator("svg")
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
    .poll(async () => (await centreOf(page.getByTestId(ANDERMATT))).x)
    .toBeLessThan(start.x - 50);
  expect(await page.evaluate(() => window.redraws)).toBe(0);
  await page.mouse.up();
  await expect
    .poll(() => page.evaluate(() => window.redraws))
    .toBeGreaterThan(0);
});

test.describe("by touch", () => {
  test.use({ hasTouch: true });

  test("a pinch zooms, and a swipe up the zoomed map still scrolls the page", async ({
    app,
    page,
  }) => {
    await app.launch();
    const map = page.getByTestId("danger-map");
    const { x, y } = await centreOf(map);
    const device = await page.context().newCDPSession(page);
    async function touch(fingersAt) {
      for (let step = 0; step <= 10; step++) {
        await device.send("Input.dispatchTouchEvent", {
          type: step ? "touchMove" : "touchStart",
          touchPoints: fingersAt(step),
        });
      }
      await device.send("Input.dispatchTouchEvent", {
        type: "touchEnd",
        touchPoints: [],
      });
    }
    await touch((step) =>
      [-1, 1].map((side) => ({ x: x + side * (20 + step * 8), y })),
    );
    await expect(app.button("Zoom out")).toBeVisible();
    await touch((step) => [{ x, y: y - step * 12 }]);
    await expect.poll(async () => (await centreOf(map)).y).toBeLessThan(y - 50);
  });
});
