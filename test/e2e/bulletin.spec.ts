import { expect, test } from "../support/browser";

const DAVOS = "region-CH-5085";

test("Acceptance 1: a fresh install shows the map, and a region its problems and aspects", async ({
  app,
  page,
}) => {
  await app.setTime("2027-01-07T08:30:00Z");
  await app.launch();
  await expect(
    app.text("Issued today 08:00 · valid until 17:00"),
  ).toBeVisible();
  await expect(page.getByTestId(DAVOS)).toHaveAttribute("fill", "#FF9900");
  await page.getByTestId(DAVOS).click();
  await expect(page.getByRole("heading", { name: "Davos" })).toBeVisible();
  await expect(app.button(/^Wind slab.*All day/)).toBeVisible();
  await expect(app.text("NW to E")).toBeVisible();
  await expect(app.text("Above 2200 m")).toBeVisible();
});

test("Acceptance 2: in airplane mode an expired bulletin shows with the outdated banner", async ({
  app,
  page,
}) => {
  await app.setTime("2027-01-05T17:42:00Z");
  await app.launch();
  await expect(page.getByTestId(DAVOS)).toBeVisible();
  await app.setTime("2027-01-07T05:00:00Z");
  await app.launch({ airplaneMode: true });
  await expect(page.getByTestId(DAVOS)).toHaveAttribute("fill", "#FF9900");
  await expect(page.getByRole("alert")).toContainText(
    "Outdated bulletinExpired yesterday at 17:00.",
  );
  await expect(page.getByTestId("outdated-hatching")).toBeVisible();
  await expect(
    app.text("Offline – showing data from Tue 5 Jan, 18:42"),
  ).toBeVisible();
  await page.getByTestId(DAVOS).click();
  await expect(page.getByRole("alert")).toContainText("Outdated bulletin");
});

for (const timezoneId of [
  "Europe/Zurich",
  "America/Los_Angeles",
  "Asia/Kathmandu",
]) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });
    const zone = timezoneId === "Europe/Zurich" ? "" : " (Swiss time)";

    for (const [change, evening, day, offset] of [
      ["starts", "2027-03-27T18:00:00+01:00", "2027-03-28", "+02:00"],
      ["ends", "2027-10-30T18:00:00+02:00", "2027-10-31", "+01:00"],
    ]) {
      test(`the bulletin ages by Swiss time when summer time ${change}`, async ({
        app,
        page,
      }) => {
        await app.setTime(evening);
        await app.launch();
        await expect(page.getByTestId(DAVOS)).toBeVisible();
        await app.set({ airplaneMode: true });

        await app.setInForeground(false);
        await app.setTime(`${day}T16:59:00${offset}`);
        await app.setInForeground(true);
        await expect(app.text(/^A newer bulletin/)).toHaveText(
          `A newer bulletin may exist since 08:00${zone}`,
        );
        await page.clock.fastForward(60_000);
        await expect(page.getByRole("alert")).toContainText(
          `Expired today at 17:00${zone}.`,
        );
      });
    }
  });
}

test("a wide window shows the app beside the scenario panel", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.launch();
  await app.button("Level 5").click();
  await expect(page.frameLocator("iframe").getByTestId(DAVOS)).toHaveAttribute(
    "fill",
    "#FF0000",
  );
  await app.button("Expired").click();
  await expect(
    page.frameLocator("iframe").getByText("Outdated bulletin"),
  ).toBeVisible();
});
