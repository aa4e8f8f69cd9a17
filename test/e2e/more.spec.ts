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
