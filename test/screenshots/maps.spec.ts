import { mapOn } from "../support/map";
import { NEXT_MORNING, test } from "./walk";

test("map", async ({ page, walk }) => {
  const map = mapOn(page);
  async function openMap(switches = {}) {
    await walk.launch(switches);
    await walk.openTab("map");
  }
  await openMap();
  await walk.stop("first-visit", "map.point.tip");
  await walk.tap("map.layers.title");
  await walk.stop("layers", "map.layers.slope");
  await walk.pick("map.layers.skiRoutes", "switch");
  await walk.stop("route-warning", "map.routes.warningTitle");
  await walk.tap("map.routes.accept");
  await walk.pick("map.layers.snowshoeRoutes", "switch");
  await walk.tap("common.close");
  await map.longPress(150, 130);
  await walk.stop("point", "map.point.elevation");

  await openMap({ airplaneMode: true, fixAgeMinutes: 12 });
  await walk.stop("offline", "map.mapGap.disconnected");
  await map.longPress(15, 130);
  await walk.stop("point-offline", "map.point.unavailable");
  await openMap({ airplaneMode: false, location: "denied" });
  await walk.stop("location-denied", "map.position.denied");
  await openMap({ hasMapKey: false });
  await walk.stop("no-key", "map.noKey.title");
});

test("bulletin-layer", async ({ app, page, walk }) => {
  const map = mapOn(page);
  await map.startAt({ lat: 46.77, zoom: 15 }, { bulletin: true });
  await walk.launch();
  await walk.openTab("map");
  await map.fileTiles("bulletin").nth(5).waitFor();
  await walk.stop("slopes", "map.bulletin.notSafe");
  await map.longPress(90, 200);
  await page.getByLabel(walk.words("map.point.aspect")).waitFor();
  await walk.stop("point");
  await walk.tap("map.point.close");
  await map.zoom("out");
  await walk.stop("areas", "map.bulletin.areas");
  await app.setTime(NEXT_MORNING);
  await walk.launch({ fault: "error", faultPath: "bulletin" });
  await walk.openTab("map");
  await walk.stop("outdated", "map.bulletin.expired");
});

test("download-refusals", async ({ app, page, walk }) => {
  await mapOn(page).startAt({ zoom: 7 });
  await walk.launch({ freeMegabytes: 90 });
  await walk.openTab("map");
  await walk.stop("zoomed-out", "map.slopeGap.zoomedOut");
  await walk.tap("map.download");
  await page.getByRole("radio", { name: "16" }).click();
  await walk.stop("over-limit", "offline.quote.tooLarge");
  await walk.tap("offline.quote.confirm");
  await walk.stop("too-large", "offline.refusal.tooLarge");
  await walk.tap("offline.refusal.dismiss");
  await page.getByRole("radio", { name: "12" }).click();
  await walk.tap("offline.quote.confirm");
  await walk.stop("no-space", "offline.refusal.noSpace");
  await walk.tap("offline.refusal.dismiss");
  await app.set({ airplaneMode: true });
  await walk.tap("offline.quote.confirm");
  await walk.stop("no-signal", "offline.refusal.notStarted");
});

test("areas", async ({ app, page, walk }) => {
  async function openAreas(switches) {
    await walk.launch(switches);
    await walk.openTab("more");
    await walk.tap("offline.areas.title");
  }
  await openAreas({ layerVersion: 1, fileDelayMs: 1000 });
  await walk.stop("empty", "offline.areas.empty.title");
  await walk.tap("offline.picker.title");
  await walk.stop("download", "offline.quote.confirm");
  await walk.tap("offline.quote.confirm");
  await walk.stop("needs-tiles", "shop.buy");
  await walk.tap("shop.buy");
  await walk.stop("bought", "shop.backToDownload");
  await walk.tap("shop.backToDownload", "offline.quote.confirm");
  await walk.stop("downloading", "offline.status.downloading");
  await app.set({ airplaneMode: true });
  await walk.stop("waiting", "offline.areas.resumesItself");
  await walk.launch();
  await app.set({ airplaneMode: false });
  await walk.openTab("more");
  await walk.stop("failed-on-more", "offline.failure.signal");
  await walk.tap("offline.areas.title", "common.cancel");
  await walk.stop("cancelled", "offline.status.cancelled");
  await app.set({ fileDelayMs: 0 });
  await walk.tap("offline.areas.resume");
  await walk.stop("complete", "offline.status.complete");

  await openAreas({ layerVersion: 2 });
  await walk.stop("new-layers", "offline.areas.redownload");
  await walk.tap("offline.areas.renameNamed");
  await page.getByRole("textbox").fill("");
  await walk.tap("common.save");
  await walk.stop("rename", "common.nameMissing");
  await walk.tap("common.close");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await walk.tap("offline.areas.deleteNamed");
  await walk.stop("delete", "offline.areas.delete.body");
  await walk.tap("common.cancel");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await app.set({ airplaneMode: true });
  await walk.tap("common.showOnMap");
  await mapOn(page).fileTiles("slope").first().waitFor();
  await walk.stop("on-the-map");
  await mapOn(page).zoom("in");
  await walk.stop("past-its-zoom", "map.zoomOut");
});

test("shop", async ({ app, walk }) => {
  await walk.launch({ storeOutcome: "unavailable" });
  await walk.openTab("more");
  await walk.tap("shop.title");
  await walk.stop("no-store", "shop.noStore.title");
  await app.set({ storeOutcome: "pending" });
  await walk.tap("common.retry", "shop.buy");
  await walk.stop("waiting", "shop.waiting.title");
  await app.set({ storeOutcome: "paid" });
  await walk.stop("paid", "shop.history.title");
  await walk.tap("shop.restore");
  await walk.stop("restored", "shop.restored.nothing.title");
});
