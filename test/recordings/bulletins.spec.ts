import { expect, test } from "../support/browser";
import { recording } from "../support/recordings";

async function launchWith(app, file, time) {
  app.institute.recordings.regions = recording(
    "bulletins/regions/CH_micro-regions.geojson.json",
  );
  app.institute.recordings.bulletin = recording(`bulletins/${file}.json`);
  await app.setTime(time);
  await app.launch();
}

test("27 March: a tap on CH-1246 shows 4−", async ({ app, page }) => {
  await launchWith(app, "issues/2026-03-27-en", "2026-03-27T09:00:00Z");
  await page.getByTestId("region-CH-1246").click();
  await expect(page.getByRole("heading", { name: "Gadmertal" })).toBeVisible();
  await expect(app.button("level 4 minus, High")).toHaveText("4−");
});

test("27 March: the map tells the subdivisions apart", async ({
  app,
  page,
}) => {
  await launchWith(app, "issues/2026-03-27-en", "2026-03-27T09:00:00Z");
  const labels = page.getByTestId("danger-map").getByText(/^\d.$/);
  await labels.first().waitFor();
  expect([...new Set(await labels.allTextContents())]).toEqual([
    "4−",
    "3+",
    "3=",
    "3−",
    "2+",
  ]);
  await expect(
    page.getByTestId("danger-map").getByTestId("upper-end-dots"),
  ).toBeVisible();
});

test("8 April: CH-1213 is 1, then 3", async ({ app, page }) => {
  await launchWith(app, "issues/2026-04-08-en", "2026-04-09T04:00:00Z");
  const hohgant = page.getByTestId("region-CH-1213");
  await expect(hohgant).toHaveAttribute("fill", "#FF9900");
  await page.getByRole("radio", { name: "Early" }).click();
  await expect(hohgant).toHaveAttribute("fill", "#CCFF66");
  await hohgant.click();
  await expect(app.text("1, then 3")).toHaveCount(1);
  await expect(app.button("level 3, Considerable")).toBeVisible();
});

test("5 April: three regions rise from 2 to 3, and a lower later level lowers nothing", async ({
  app,
  page,
}) => {
  await launchWith(app, "issues/2026-04-04-en", "2026-04-04T18:00:00Z");
  await page.waitForFunction(() => localStorage["lavina/seenIssues"]);
  await launchWith(app, "issues/2026-04-05-en", "2026-04-05T06:10:00Z");
  await expect(app.text("Issued today 08:00")).toBeVisible();
  await page.getByRole("radio", { name: "Later" }).click();
  await expect(page.getByTestId("region-CH-5221")).toHaveAttribute(
    "fill",
    "#FF9900",
  );

  const regions = JSON.parse(
    app.institute.recordings.bulletin,
  ).bulletins.flatMap((bulletin) => bulletin.regions);
  await app.button("Find a region").click();
  for (const id of ["CH-5222", "CH-5223", "CH-5232"]) {
    const { name } = regions.find((region) => region.regionID === id);
    await page.getByLabel("Region name").fill(name);
    await expect(app.button(new RegExp(`^${name}, level 3`))).toContainText(
      "was 2",
    );
  }
});

test("22 November: the v5 trend runs from the past days to the outlook", async ({
  app,
  page,
}) => {
  await launchWith(app, "v5/excerpt-2026-11-22-fr", "2026-11-22T09:00:00Z");
  await page.getByTestId("region-CH-1112").click();
  await expect(page.getByRole("listitem")).toHaveText([
    "Wed3−",
    "Thu3−",
    "Fri3=",
    "Sat3=",
    "Sun3=Today",
    "Mon4−Outlook",
  ]);
  await expect(app.text("texts are in French")).toBeVisible();
});
