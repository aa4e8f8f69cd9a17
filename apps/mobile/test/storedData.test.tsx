import { balanceOf, describeArea, sampledLengthM } from "@lavina/domain";
import { act, screen } from "@testing-library/react-native";
import { controlAppState } from "../../../test/support/appState";
import {
  mountApp,
  phoneServices,
  press,
} from "../../../test/support/nativeApp";
import { memoryStore } from "../../../test/support/phone";
import { GRID, IMAGE, memoryTileFiles } from "../../../test/support/tileFiles";
import { createLogger } from "../src/lib";
import { StorageRows } from "../src/lib/storage/rowNames";
import { stopTheClock } from "../src/map/test/fixtures";
import { storesFor } from "../src/stores";
import fixture100 from "./storedData/1.0.0.json";
import fixture110 from "./storedData/1.1.0.json";

const UNFINISHED_SALE = { id: "sale-2", productId: "tiles4000", state: "paid" };

/** Launches the app offline, so that all state comes from the fixture. */
async function launchWithFixture(fixture) {
  const rows = new Map(Object.entries(fixture.rows));
  const services = phoneServices({
    keyValueStore: memoryStore(rows),
    tileFiles: memoryTileFiles(
      new Map(
        fixture.tilePaths.map((path) => [
          path,
          path.endsWith(".bin") ? GRID : IMAGE,
        ]),
      ),
    ),
  });
  services.switches.setState({ storeSales: [UNFINISHED_SALE] });
  controlAppState();
  await mountApp(services);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { ...storesFor(services), rows };
}

stopTheClock();

describe.each([
  ["1.0.0", fixture100],
  ["1.1.0", fixture110],
])("data stored by release %s", (_, fixture) => {
  it("has no row dropped or marked as damaged", async () => {
    const { rows } = await launchWithFixture(fixture);
    const keys = [...rows.keys()].filter(
      (key) => key in fixture.rows || key.startsWith("damaged/"),
    );
    expect(keys).toEqual(Object.keys(fixture.rows));
  });

  it("restores the settings", async () => {
    const { settings } = await launchWithFixture(fixture);
    expect(settings.getState()).toMatchObject({
      lang: "en",
      units: "imperial",
      appearance: "dark",
      routeWarningAccepted: true,
    });
  });

  it("restores the bulletin with its region shapes", async () => {
    const { bulletin } = await launchWithFixture(fixture);
    expect(
      bulletin.index.getState().regionAt({ lat: 46.5, lon: 9.5 }).forecast,
    ).toMatchObject({
      dangerLevel: 3,
      subdivision: "plus",
      aspects: ["N", "NE"],
      elevationMin: 2200,
      validUntil: "2027-01-07T16:00:00.000Z",
      outlook: [{ text: "No change." }],
    });
  });

  it("restores the pinned regions", async () => {
    const { bulletin } = await launchWithFixture(fixture);
    expect(bulletin.pinned.getState()).toMatchObject([{ id: "CH-1111" }]);
  });

  it("shows the change since the previously seen issue", async () => {
    await launchWithFixture(fixture);
    expect(screen.getAllByText(/was 2/)[0]).toBeVisible();
  });

  it("restores the weather", async () => {
    const { weather } = await launchWithFixture(fixture);
    const { snapshot } = await weather.findBestCached(
      { regionId: "CH-1111" },
      Date.now(),
    );
    expect(snapshot.hourly.snowfallCm.slice(8, 11)).toEqual([1, null, 1]);
  });

  it("restores the articles", async () => {
    const { knowledge } = await launchWithFixture(fixture);
    expect(knowledge.library.getState().cached.value.articles).toMatchObject([
      { title: "Wind slab" },
    ]);
  });

  it("restores the map's camera and layers", async () => {
    const { map } = await launchWithFixture(fixture);
    expect(map.view.getState()).toMatchObject({
      camera: { lat: 46.76, lon: 9.84, zoom: 14 },
      choices: { skiRoutes: true },
    });
  });

  it("restores the balance", async () => {
    const { shop } = await launchWithFixture(fixture);
    expect(balanceOf(shop.wallet.getState())).toBe(497);
  });

  it("restores confirmed and unconfirmed purchases", async () => {
    const { shop } = await launchWithFixture(fixture);
    expect(shop.wallet.getState().purchases).toMatchObject([
      { storeTransactionId: "sale-1", verified: true },
      { storeTransactionId: "sale-2", verified: false },
    ]);
  });

  it("restores the offline areas", async () => {
    const { shop } = await launchWithFixture(fixture);
    const wallet = shop.wallet.getState();
    expect(
      wallet.areas.map((area) => describeArea(wallet, area)),
    ).toMatchObject([
      { name: "Hochtal", status: "complete", tileCount: 3, progress: 1 },
      { name: "Seitental", status: "failed", tileCount: 3, progress: 0 },
    ]);
  });

  it("restores the active tour with its checklist", async () => {
    const { tours } = await launchWithFixture(fixture);
    expect(tours.repository.getState().tours).toMatchObject([
      {
        id: tours.activeId.getState(),
        name: "Shared",
        heights: { ascentM: 600 },
        checklist: { ticked: ["bulletin"] },
      },
    ]);
  });

  it("decodes the tour's track", async () => {
    const { tours } = await launchWithFixture(fixture);
    const [points] = await tours.analysis.readTrack(tours.activeId.getState());
    expect(points).toHaveLength(21);
    expect(points.at(-1)).toEqual({ lat: 46.77799, lon: 9.84, eleM: 2600 });
  });

  it("decodes the tour's terrain samples", async () => {
    const { tours } = await launchWithFixture(fixture);
    const { segments: samples } = await tours.analysis.readTerrain(
      tours.activeId.getState(),
    );
    expect(samples[0][0]).toMatchObject({ slope: "from35", aspect: "N" });
    expect(sampledLengthM(samples)).toBeCloseTo(2000, -1);
  });
});

describe("data that release 1.1.0 added", () => {
  it("covers every kind of row", () => {
    const names = Object.keys(fixture110.rows).map((key) => key.split("/")[1]);
    expect(new Set(names)).toEqual(new Set(Object.keys(StorageRows)));
  });

  it("restores the bulletin's weather figures", async () => {
    const { bulletin } = await launchWithFixture(fixture110);
    const [forecast] = bulletin.issue.getState().cached.value.regions;
    expect(forecast.weatherPeriods).toMatchObject([
      { wind: { speedKmh: 21, direction: "W" }, maxSnowfallLimitM: 1200 },
    ]);
  });

  it("restores the snowfall before a forecast's first hour", async () => {
    const { weather } = await launchWithFixture(fixture110);
    const { snapshot } = await weather.findBestCached(
      { lat: 47.5, lon: 7 },
      Date.now(),
    );
    expect(snapshot.earlierSnowfallCm).toEqual([5, null, 0]);
  });

  it("shows the tour's crux", async () => {
    await launchWithFixture(fixture110);
    await press("Tours");
    expect(screen.getByText(/1 crux/)).toBeVisible();
  });

  it("keeps the map's hint dismissed", async () => {
    const { overview } = await launchWithFixture(fixture110);
    expect(overview.isHintDismissed.getState()).toBe(true);
  });

  it("restores the log", async () => {
    const { rows } = await launchWithFixture(fixture110);
    expect(await createLogger(memoryStore(rows)).exportText()).toContain(
      "WARN Grid download failed",
    );
  });
});
