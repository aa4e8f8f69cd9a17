import { expect, test } from "../support/browser";
import { seedPins } from "../support/pins";

const DAVOS = { id: "CH-5085", name: "Davos" };

async function find(app, page, query, name = query) {
  await app.button("Find a region").click();
  await page.getByLabel("Region name").fill(query);
  await app.openRegion(name);
}

async function pin(app, page, name) {
  await find(app, page, name);
  await app.button("Add to my regions").click();
  await app.button("Back").click();
  await app.button("Back").click();
}

test.beforeEach(({ app }) => app.setTime("2027-01-07T09:00:00Z"));
const REVISED = { revisedAtMs: Date.parse("2027-01-07T08:30:00Z") };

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

test("a pinned region that loses its rating says so, and is not green", async ({
  app,
  page,
}) => {
  await app.launch();
  await pin(app, page, "Chasseral");
  await app.launch({ bulletin: "spring", ...REVISED });
  await expect(app.button(/^Chasseral, No rating/).first()).toBeInViewport();
  await expect(page.getByTestId("region-CH-8004")).toHaveAttribute(
    "fill",
    "#E1E6EC",
  );
});

test("the user's own region comes first, once they ask for it", async ({
  app,
  page,
}) => {
  await seedPins(page, [{ id: "CH-2032", name: "Andermatt" }]);
  await app.launch();
  await expect(page.getByTestId("position-dot")).toBeHidden();
  await app.button("Show the region I’m in").click();
  await expect(app.button(/, level \d/).first()).toHaveAccessibleName(
    /^Davos.*you are here$/,
  );
  await expect(page.getByTestId("position-dot")).toBeVisible();
});

test("Back from a found region returns to the results", async ({
  app,
  page,
}) => {
  await app.launch();
  await find(app, page, "Wallis", "Zermatt");
  await app.button("Back").click();
  await expect(page.getByLabel("Region name")).toHaveValue("Wallis");
  await expect(app.button(/^Zermatt,/)).toBeVisible();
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

test("a change shows against the last issue seen, and outlives a refetch and a restart", async ({
  app,
  page,
}) => {
  await app.launch();
  await pin(app, page, "Davos");
  await app.button("Refresh").click();
  const row = app.button(/^Davos,/).first();
  await expect(app.button("Refresh")).toHaveAttribute("aria-busy", "false");
  await expect(row).not.toContainText("was");
  await app.set({ bulletin: "level5", ...REVISED });
  await app.button("Refresh").click();
  await expect(row).toContainText("was 3");
  await page.clock.fastForward(5000);
  await app.launch();
  await expect(row).toContainText("was 3");
  await row.click();
  await expect(page.getByRole("status")).toContainText(
    /earlier forecast for Thu 7 Jan.*Dry avalanches: the level rose from 3\+ to 4\+.*New problem: New snow/s,
  );
});

test("the time-of-day switch appears only on days when a level changes", async ({
  app,
  page,
}) => {
  await app.launch();
  const davos = page.getByTestId("region-CH-5085");
  await expect(davos).toBeVisible();
  await expect(
    page.getByRole("radiogroup", { name: "Time of day" }),
  ).toBeHidden();
  await app.launch({ bulletin: "spring", ...REVISED });
  await expect(page.getByRole("radio", { name: "Whole day" })).toBeChecked();
  await page.getByRole("radio", { name: "Early" }).click();
  await expect(davos).toHaveAttribute("fill", "#CCFF66");
  await page.getByRole("radio", { name: "Later" }).click();
  await expect(davos).toHaveAttribute("fill", "#FF9900");
  await expect(app.text("can come before noon")).toBeVisible();
  await pin(app, page, "Davos");
  await expect(app.button(/^Davos,/).first()).toContainText("1, then 3");
});

test("the trend marks today, and tomorrow as an outlook", async ({
  app,
  page,
}) => {
  await app.launch();
  await find(app, page, "Davos");
  await expect(page.getByRole("listitem")).toHaveText([
    "Sun2+",
    "Mon2+",
    "Tue2+",
    "Wed3+",
    "Thu3+Today",
    "Fri2+Outlook",
  ]);
});

test("level, subdivision, problem and rose explain themselves with no other data", async ({
  app,
  page,
}) => {
  await app.launch({ fault: "reset", faultPath: "/app/" });
  await find(app, page, "Davos");
  for (const [button, text] of [
    [/^level 3 plus/, "About half of all deaths"],
    [/Upper end of level 3/, "It is not a trend"],
    [/^Wind slab.*level/, "Go round drifts"],
    [/^north-west to east/, "Dark marks the critical slopes"],
  ]) {
    await app.button(button).click();
    await expect(page.getByRole("dialog")).toContainText(text);
    await app.button("Close").click();
  }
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
