import { SAMPLE_CODES } from "../../dev/institute/tours/codes";
import { climb, gpx } from "../support/tours";
import { importGpx } from "../support/toursInBrowser";
import { NEXT_MORNING, test } from "./walk";

const ON_THE_SKI_TOUR = { lat: 46.7791, lon: 9.8941 };
const LONG_NAME = "Piz Grialetsch – Scalettahorn – Chüealphorn";

async function submitCode(page, code) {
  await page.getByRole("textbox").fill(code);
  await page.getByRole("textbox").press("Enter");
}

test("tours", async ({ app, page, walk }) => {
  await walk.launch();
  await walk.openTab("tours");
  await walk.stop("empty", "tours.empty.title");
  await importGpx(app, page, gpx({ segments: [climb({ points: 1 })] }));
  await walk.stop("file-refused", "tours.import.failed");
  await walk.tap("tours.import.enterCode");
  await submitCode(page, "SKI-0000");
  await walk.stop("wrong-code", "tours.code.unknown");
  await submitCode(page, SAMPLE_CODES.skiTour);
  await walk.stop("tour", "tours.crux.match.named");
  await walk.tap("tours.crux.number", "tours.crux.next");
  await walk.stop("crux");
  await walk.tap("common.back", "tours.ready.fetch");
  await walk.stop("corridor", "offline.quote.confirm");
  await walk.tap("common.close");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await walk.tap("tours.delete.action");
  await walk.stop("delete", "tours.delete.title");
  await walk.tap("common.cancel");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await walk.tap("tours.check.title");

  await page.getByRole("checkbox").first().click();
  await walk.stop("check-conditions");
  await walk.tap("tours.check.next");
  await walk.stop("check-terrain", "tours.crux.total");
  await walk.tap("tours.check.next");
  await walk.stop("check-people", "tours.check.finish");
  await app.set({ wasAskedForLocation: true, position: ON_THE_SKI_TOUR });
  await walk.tap("tours.check.finish", "common.showOnMap");
  await walk.stop("direction-unknown", "tours.way.if.out");
  await walk.tap("tours.way.turnBack", "tours.way.turnOut");
  await walk.stop("on-the-way", "tours.way.ahead");
  await walk.tap("tours.way.ahead");
  await walk.stop("position-on-profile", "tours.active.stop");
  await walk.tap("common.back");
  await app.set({ position: { ...ON_THE_SKI_TOUR, lon: 9.888 } });
  await walk.stop("off-the-track", "tours.way.offHint");
  await app.set({ fixAgeMinutes: 12 });
  await walk.stop("old-position", "tours.way.elsewhere");

  await app.setTime(NEXT_MORNING);
  await walk.launch({ airplaneMode: true });
  await walk.openTab("tours");
  const abroad = climb({ from: { lat: 47, lon: 10.8 }, eleM: () => null });
  const file = gpx({ name: LONG_NAME, segments: [climb(), abroad] });
  await importGpx(app, page, file);
  await walk.stop("tour-offline", "tours.slope.whenOnline");
  await walk.tap("common.back");
  await walk.stop("list-outdated");
  await walk.launch({ airplaneMode: false });
  await walk.openTab("tours");
  await walk.tap("tours.import.code");
  await submitCode(page, SAMPLE_CODES.snowshoe);
  await walk.see("tours.beforeYouGo");
  await walk.tap("common.back");
  await walk.stop("list");
  await app.text(walk.words("tours.active.label")).click();
  await walk.tap("tours.check.title");
  await walk.stop("check-cleared", "tours.check.cleared.expired.title");
});
