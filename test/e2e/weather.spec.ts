import { expect, test } from "../support/browser";
import { mapOn } from "../support/map";
import { performGesture } from "../support/touch";

const chart = (page, title) =>
  page.getByRole("img", { name: new RegExp(`^${title}\\.`) });
const figure = (page, label) =>
  page.getByRole("group", { name: new RegExp(`^${label}:`) });

async function openDavos(app, page, switches = {}) {
  await app.launch(switches);
  await page.getByTestId("region-CH-5085").click();
  await app.button("Weather here").click();
}

/** Repeats the app's next weather request, since Chromium may discard a streamed response body. */
async function fetchExpectedWeather(page) {
  const request = await page.waitForRequest(/\/v1\/weather\?/);
  const response = await fetch(request.url());
  return response.json();
}

test.beforeEach(({ app }) => app.setTime("2027-01-07T08:02:00Z"));

test("a tap on one chart moves the cursor of all four", async ({
  app,
  page,
}) => {
  const [{ hourly }] = await Promise.all([
    fetchExpectedWeather(page),
    openDavos(app, page),
  ]);
  // A chart is drawn, and takes taps, only once it has been measured.
  await chart(page, "Snowfall").locator("svg").waitFor();
  await chart(page, "Snowfall").click({ position: { x: 119, y: 40 } });
  await expect(app.text("Fri 03:00")).toBeVisible();
  for (const [label, reading] of [
    ["Temperature", `−${Math.round(-hourly.tempC[18])} °C`],
    ["Snowfall", `${hourly.snowfallCm[18].toFixed(1)} cm/h`],
    ["Snow depth", `${Math.round(hourly.snowDepthM[18] * 100)} cm`],
    ["Wind", `${Math.round(hourly.windKmh[18])} km/h`],
  ])
    await expect(figure(page, label)).toHaveAccessibleName(
      `${label}: ${reading}`,
    );
});

test("a pinned region’s weather is there after a restart in airplane mode", async ({
  app,
  page,
}) => {
  await app.launch();
  await page.getByTestId("region-CH-5085").click();
  await app.button("Add to my regions").click();
  await page.waitForFunction(
    () => localStorage["lavina/weather/region/CH-5085"],
  );

  await app.setTime("2027-01-08T05:10:00Z");
  await openDavos(app, page, { airplaneMode: true });
  await expect(
    app.text("Offline – showing data from Thu 7 Jan, 09:0"),
  ).toBeVisible();
  await expect(chart(page, "Snowfall")).toBeVisible();
});

test("Retry loads the weather after a failure", async ({ app, page }) => {
  await openDavos(app, page, { fault: "loginPage", faultPath: "weather" });
  await expect(app.text("This Wi-Fi needs a sign-in")).toBeVisible();
  await app.set({ fault: "none" });
  await app.button("Retry").click();
  await expect(app.text(/^Forecast for \d+\sm$/)).toBeVisible();
});

test.describe("a long-press on the map", () => {
  const COORDINATES = /^46\.81\d°\sN, 9\.82\d°\sE/;

  async function openPointWeather(app, page, x) {
    await app.openTab("Map");
    await mapOn(page).longPress(x, 300);
    await app.button("Weather here").click();
  }

  test.beforeEach(async ({ app, page }) => {
    await mapOn(page).startAt({ lat: 46.8, lon: 9.83, zoom: 13 });
    await app.launch({ fault: "notFound", faultPath: "/tiles/" });
    await openPointWeather(app, page, 150);
  });

  test("opens that point’s weather", async ({ app }) => {
    await expect(app.text("Weather · Davos")).toBeVisible();
    await expect(app.text(COORDINATES)).toBeVisible();
  });

  test("offers the nearest saved forecast without signal", async ({
    app,
    page,
  }) => {
    await app.text(COORDINATES).waitFor();
    await app.launch({ airplaneMode: true });
    await openPointWeather(app, page, 200);
    await app
      .button(/^Saved forecast for \d+\sm.\d{3}\sm away · Updated 09:0/)
      .click();
    await expect(app.text(COORDINATES)).toBeVisible();
    await expect(app.text("Offline – showing data from")).toBeVisible();
  });
});

test.describe("on a small phone", () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  const getChartTop = async (page) =>
    (await chart(page, "Temperature").boundingBox()).y;

  test.beforeEach(async ({ app, page }) => {
    await openDavos(app, page);
    await chart(page, "Temperature").locator("svg").waitFor();
  });

  test("a sideways drag moves the cursor", async ({ app, page }) => {
    const y = (await getChartTop(page)) + 40;
    await performGesture(page, (step) => [{ x: 100 + step * 20, y }]);
    await expect(app.text("Sun 08:00")).toBeVisible();
  });

  test("a drag up scrolls the charts under the cursor's hour", async ({
    app,
    page,
  }) => {
    const y = (await getChartTop(page)) + 40;
    await performGesture(page, (step) => [{ x: 150, y: y - step * 25 }]);
    await expect.poll(() => getChartTop(page)).toBeLessThan(y - 220);
    await expect(app.text(/^Thu 09:00$/)).toBeInViewport();
  });

  test("no text is clipped at 200 %", async ({ app }) => {
    await app.setTextScale(2);
    await expect.poll(() => app.clippedTexts()).toEqual([]);
  });
});
