import { test } from "./walk";

test("emergency", async ({ app, walk }) => {
  await walk.launch({ airplaneMode: true });
  await walk.openTab("more");
  await walk.tap("emergency.title");
  await walk.stop("not-asked", "emergency.report.title");
  await walk.tap("emergency.position.show");
  await walk.stop("located", "emergency.position.lv95");
  await app.set({ fixAgeMinutes: 12 });
  await walk.stop("old-fix", "map.position.old");
  await app.set({ location: "off" });
  await walk.stop("switched-off", "map.position.switchedOff");
});

test("links", async ({ page, walk }) => {
  await walk.launch();
  await page.goto("/#lavina://tour/NOTATOUR");
  await walk.stop("tour-link", "links.importTour");
  await walk.tap("tours.code.submit");
  await walk.stop("unknown-code", "tours.code.unknown");
});
