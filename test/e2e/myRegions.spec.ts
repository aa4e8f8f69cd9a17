import { expect, test } from "../support/browser";
import { seedPins } from "../support/pins";

const DAVOS = { id: "CH-5085", name: "Davos" };

test.beforeEach(({ app }) => app.setTime("2027-01-07T09:00:00Z"));

test("a pinned region is one sentence, with a line for dry and for wet danger", async ({
  app,
  page,
}) => {
  await seedPins(page, [DAVOS]);
  await app.launch();
  const row = app.button(/^Davos,/).first();
  await expect(row).toBeInViewport();
  await expect(row).toContainText("Wind slab above 2200 m");
  await expect(row).toContainText(
    "Level 2: wet snow below 2400 m later in the day",
  );
  await expect(row).toHaveAccessibleName(
    /^Davos, level 3 plus, Considerable, Wind slab, north-west to east, above 2200\sm, Wet snow/,
  );
});

test("two regions' levels are on the first screen of an outdated spring day, offline", async ({
  app,
  page,
}) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", {
    insets: { top: 59, bottom: 34 },
  });
  await seedPins(page, [DAVOS, { id: "CH-2032", name: "Andermatt" }]);
  await app.launch({ bulletin: "spring" });
  await page.getByTestId("region-CH-5085").waitFor();
  await app.setTime("2027-01-08T05:00:00Z");
  await app.launch({ airplaneMode: true });
  await expect(page.getByRole("alert")).toContainText("Offline");
  const secondBadge = app
    .button(/^Outdated, Andermatt/)
    .locator("svg")
    .first();
  await expect(secondBadge.locator("..")).toBeInViewport({ ratio: 1 });
});

test("a row counts as seen only once it is scrolled into view", async ({
  app,
  page,
}) => {
  const getSeenIds = () =>
    page.evaluate(
      () => JSON.parse(localStorage["lavina/seenIssues"]).data.seenRegionIds,
    );
  await page.setViewportSize({ width: 390, height: 420 });
  await seedPins(page, [DAVOS]);
  await app.launch();
  await page.getByTestId("region-CH-5085").waitFor();
  await page.clock.runFor(2000);
  expect(await getSeenIds()).toEqual([]);
  await app.button(/^Davos,/).scrollIntoViewIfNeeded();
  await expect.poll(getSeenIds).toEqual([DAVOS.id]);
});

test("the trend marks today, and tomorrow as an outlook", async ({
  app,
  page,
}) => {
  await app.launch();
  await page.getByTestId("region-CH-5085").click();
  await expect(page.getByRole("listitem")).toHaveText([
    "Sun2+",
    "Mon2+",
    "Tue2+",
    "Wed3+",
    "Thu3+Today",
    "Fri2+Outlook",
  ]);
});

test.describe("in German", () => {
  test.use({ locale: "de-CH" });

  test("east is O, and the bulletin's text is German", async ({
    app,
    page,
  }) => {
    await app.launch();
    await page.getByTestId("region-CH-5085").click();
    await expect(app.text("NW bis O")).toBeVisible();
    await expect(app.text("Hinter Kämmen")).toBeVisible();
    expect(await app.accessibilityFaults()).toEqual([]);
  });
});
