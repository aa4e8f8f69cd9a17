import { expect, test } from "../support/browser";
import { downloadsOn } from "../support/downloads";
import { mapOn } from "../support/map";
import { importGpx } from "../support/toursInBrowser";

test("a tour planned online works offline the next morning, and is outdated a day later", async ({
  app,
  page,
}) => {
  test.slow();
  const map = mapOn(page);
  const goBack = () => app.button("Back").click();
  const bulletinCheckbox = page.getByRole("checkbox", {
    name: "Bulletin read",
  });

  await test.step("evening", async () => {
    await app.setTime("2027-01-06T19:00:00+01:00");
    await app.launch({ repeatsOneTile: true });
    await page.getByTestId("region-CH-5085").click();
    await app.button("Add to my regions").click();
    await goBack();

    await app.openTab("Tours");
    await importGpx(app, page);
    await app.button(/^Get ready for no signal/).click();
    await downloadsOn(app, page).buyAndConfirm();
    await expect(app.text(/^Ready for tomorrow/)).toBeVisible({
      timeout: 120_000,
    });

    await app.button(/^Planning check/).click();
    await bulletinCheckbox.click();
    await expect(bulletinCheckbox).toBeChecked();
  });

  await test.step("morning", async () => {
    await app.set({ airplaneMode: true });
    await app.setTime("2027-01-07T06:00:00+01:00");
    await app.launch();
    await expect(
      app.text("Offline – showing data from Wed 6 Jan"),
    ).toBeVisible();
    await expect(page.getByRole("alert")).toBeHidden();
    await app.openRegion("Davos");
    await app.button("Weather here").click();
    await expect(
      page.getByRole("group", { name: /^Temperature/ }),
    ).toBeVisible();
    await goBack();
    await goBack();

    await app.openTab("Tours");
    await app.button(/^Testhorn/).click();
    await expect(app.text(/% over 30°/)).toBeVisible();
    await app.button("Show the checklist").click();
    await expect(bulletinCheckbox).toBeChecked();
    await app.button(/^Show on map/).click();
    await expect(map.fileTiles("slope").first()).toBeAttached();
    await map.longPress(195, 380);
    await expect(app.text("From this phone")).toBeVisible();

    await app.openTab("Knowledge");
    await app.button(/^Rescue/).click();
    await expect(app.button(/Companion rescue/)).toBeVisible();
    await goBack();
    await app.openTab("More");
    await expect(app.button(/^Offline areas/)).toContainText("1 area");
  });

  await test.step("the day after", async () => {
    await app.setTime("2027-01-08T06:00:00+01:00");
    await app.launch();
    await expect(page.getByRole("alert")).toContainText("Outdated bulletin");
    await app.openTab("Map");
    await map.longPress(195, 380);
    await expect(app.button(/^Outdated, Davos/)).toBeVisible();
    await app.openTab("Tours");
    await expect(app.button(/^Testhorn/)).toContainText("Outdated");
    await app.openTab("Knowledge");
    await expect(app.text("In the outdated bulletin")).toBeVisible();
  });
});
