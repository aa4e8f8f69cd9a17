import mobile from "../../apps/mobile/package.json";
import { expect, test } from "../support/browser";
import { choose } from "../support/weather";

const DAVOS = "region-CH-5085";

async function pinDavos(app, page) {
  await app.setTime("2027-01-07T08:02:00Z");
  await app.launch();
  await page.getByTestId(DAVOS).click();
  await app.button("Add to my regions").click();
  await page.waitForFunction(
    () =>
      localStorage["lavina/weather/region/CH-5085"] &&
      localStorage["lavina/seenIssues"],
  );
  await app.button("Back").click();
  await app.openTab("More");
}

test("a new language refetches the bulletin and is no change of it; offline, the held text is labelled", async ({
  app,
  page,
}) => {
  await pinDavos(app, page);
  await choose(app, page, "Language", "Deutsch");
  await app.openTab("Bulletin");
  await app.openRegion("Davos");
  await expect(app.text("Hinter Kämmen")).toBeVisible();
  await expect(page.getByRole("status")).toHaveCount(0);
  await app.button("Zurück").click();

  await app.set({ airplaneMode: true });
  await app.openTab("Mehr");
  await choose(app, page, "Sprache", "Wie das Handy");
  await app.openTab("Bulletin");
  await expect(app.button(/^Davos, level 3/).first()).not.toContainText(
    /was|new/,
  );
  await app.openRegion("Davos");
  await expect(app.text("texts are in German for now")).toBeVisible();
  await expect(app.text("Hinter Kämmen")).toBeVisible();
});

test("units and appearance apply everywhere, and outlive a restart in airplane mode", async ({
  app,
  page,
}) => {
  await pinDavos(app, page);
  await choose(app, page, "Units", "Imperial");
  await choose(app, page, "Appearance", "Dark");
  const snow = "rgb(238, 244, 250)";
  await expect(page.getByRole("heading", { name: "More" })).toHaveCSS(
    "color",
    snow,
  );
  expect(await app.accessibilityFaults()).toEqual([]);

  await app.launch({ airplaneMode: true });
  await app.openRegion("Davos");
  await expect(app.text(/^Above 7,?2\d\d\sft/)).toBeVisible();
  await app.button("Weather here").click();
  await expect(app.text(/^Forecast for \d+\sft$/)).toHaveCSS("color", snow);
  await expect(page.getByRole("group")).toContainText([
    "°F",
    /\d\sin/,
    /\d\sin/,
    /\d\sin/,
    "mph",
  ]);
});

test("a setting that cannot be stored stays as it was, and says so", async ({
  app,
  page,
}) => {
  await app.launch({ airplaneMode: true });
  await app.openTab("More");
  await app.button(/^Units/).click();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Disk full");
    };
  });
  await page.getByRole("radio", { name: "Imperial" }).click();
  await expect(page.getByRole("status")).toContainText("could not be saved");
  await expect(page.getByRole("radio", { name: "Metric" })).toBeChecked();
});

test("clearing asks first, then removes weather and articles and nothing else", async ({
  app,
  page,
}) => {
  await pinDavos(app, page);
  await choose(app, page, "Appearance", "Light");
  await page.waitForFunction(() => localStorage["lavina/articles"]);
  await app.launch({ airplaneMode: true });
  // The stores must have read their rows before those are overwritten.
  await app.openTab("Tours");
  await app.text("No tours yet").waitFor();
  await app.openTab("More");
  await page.evaluate(() => {
    for (const row of ["wallet", "tours", "tourTrack/a"])
      localStorage[`lavina/${row}`] ??= "the user’s own";
  });
  const rows = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key !== "lavina/log")
        .sort(),
    );
  const before = await rows();

  await app.button(/^Storage/).click();
  const weather = page.getByRole("group", { name: /^Weather:/ });
  await expect(weather).toContainText(/[1-9]\sKB/);
  await app.button("Clear weather and articles").click();
  await app.button("Cancel").click();
  expect(await rows()).toEqual(before);

  await app.button("Clear weather and articles").click();
  await app.button("Clear").click();
  await expect(app.text(/^\d+\sKB cleared\. The articles/)).toBeVisible();
  await expect(weather).toContainText("0 KB");
  expect(await rows()).toEqual(
    before.filter(([key]) => !/^lavina\/(weather|article)/.test(key)),
  );
});

test("the disclaimer, credits and licences need no signal", async ({
  app,
  page,
}) => {
  await app.launch({ airplaneMode: true });
  await app.openTab("More");
  await app.button(/^Disclaimer/).click();
  await expect(app.text("Routes are not for navigation")).toBeVisible();
  await app.button("Back").click();

  await app.button(/^About Lavina/).click();
  await expect(app.text(`Version ${mobile.version}`)).toBeVisible();
  await page.evaluate(() => {
    window.open = (url) => void (window.openedUrl = url);
  });
  await app
    .button(/^WSL Institute for Snow and Avalanche Research SLF/)
    .click();
  expect(await page.evaluate(() => window.openedUrl)).toBe(
    "https://www.slf.ch/",
  );
  await expect(app.button(/^CC BY 4.0/)).toBeVisible();
  await app.button(/^ISC/).click();
  await expect(page.getByRole("dialog")).toContainText(
    /Permission to use.*d3-shapeCopyright/s,
  );
});
