import { MAX_GPX_BYTES } from "@lavina/domain";
import { climb, gpx } from "../../../../../test/support/tours";
import { launchStore, OTHER_GPX, waitUntilIdle } from "./launchStore";

describe("importing a file", () => {
  it("stores the tour with its figures, slope and regions", async () => {
    const { pick, keyValueStore } = await launchStore();
    const { tourId } = await pick();
    expect(
      (await launchStore({ keyValueStore, isOnline: false })).tours(),
    ).toMatchObject([
      {
        id: tourId,
        name: "Testhorn",
        source: "gpx",
        distanceM: 1999,
        heights: { ascentM: 600, descentM: 0, maxEleM: 2600 },
        slopeShares: { over35: 1, over40: 0, unknown: 0 },
        crossing: { regionIds: ["CH-1111"], leavesRegions: false },
      },
    ]);
  });

  it("works offline, and fills in slope and elevations on reconnecting", async () => {
    const { pick, tours, server, switches } = await launchStore({
      isOnline: false,
    });
    switches.setState({ airplaneMode: true });
    await pick(gpx({ segments: [climb({ eleM: () => null })] }));
    expect(tours()).toMatchObject([
      { slopeShares: null, heights: null, crossing: null },
    ]);

    server.isOnline = true;
    switches.setState({ airplaneMode: false });
    await waitUntilIdle();
    expect(tours()).toMatchObject([
      { slopeShares: { over30: 1 }, heights: { maxEleM: 1500 } },
    ]);
  });

  it("asks about one waiting tour while the institute is away, and about all once it answers", async () => {
    const { pick, tours, server, store, bulletin } = await launchStore({
      isOnline: false,
    });
    await pick();
    await pick(OTHER_GPX);
    server.urls.length = 0;
    await store.analysis.downloadMissingTerrain(null);
    expect(
      server.urls.filter((url) => url.endsWith("track-terrain")),
    ).toHaveLength(1);

    server.isOnline = true;
    await bulletin.refresh();
    await waitUntilIdle();
    expect(tours().map(({ slopeShares }) => slopeShares?.over30)).toEqual([
      1, 1,
    ]);
  });

  it("opens the tour that is held, with its name and ticks, by file or by code", async () => {
    const { pick, tours, store, toasts } = await launchStore();
    const { tourId } = await pick();
    await store.edit(tourId, { name: "Mine", activity: "snowshoe" });
    await store.toggle(tourId, "route");
    expect(await pick()).toEqual({ tourId });
    expect(await store.importCode("SKI1234")).toEqual({ tourId });
    expect(tours()).toMatchObject([
      { name: "Mine", activity: "snowshoe", checklist: { ticked: ["route"] } },
    ]);
    expect(toasts()).toEqual(["tours.import.alreadyHeld"]);
  });

  it("keeps stored elevations when the same track is imported without any", async () => {
    const { pick, store } = await launchStore();
    const { tourId } = await pick();
    await pick(gpx({ segments: [climb({ eleM: () => null })] }));
    expect((await store.analysis.readTrack(tourId))[0][0].eleM).toBe(2000);
  });

  it("updates a tour from a file with more elevations, and keeps its name and ticks", async () => {
    const { pick, store, tours } = await launchStore();
    const { tourId } = await pick(
      gpx({ name: "Mine", segments: [climb({ eleM: () => null })] }),
    );
    await store.toggle(tourId, "route");
    await pick();
    expect(tours()).toMatchObject([
      {
        name: "Mine",
        heights: { ascentM: 600 },
        checklist: { ticked: ["route"] },
      },
    ]);
  });

  it("says that it dropped a stray fix", async () => {
    const { pick, toasts } = await launchStore();
    await pick(gpx({ segments: [[{ lat: 0, lon: 0, eleM: 0 }, ...climb()]] }));
    expect(toasts()).toEqual(["tours.import.notice.hasStrayFixes"]);
  });

  it("falls back on the file's name, and says when a route was left out", async () => {
    const { pick, tours, toasts } = await launchStore();
    await pick(gpx({ name: null, route: climb({ stepM: 5 }) }));
    expect(tours()).toMatchObject([{ name: "From file", distanceM: 1999 }]);
    expect(toasts()).toEqual(["tours.import.notice.hasUnusedRoute"]);
  });

  const failToRead = () => Promise.reject(new Error("I/O error"));
  it.each([
    ["tooLarge", gpx(), { sizeBytes: MAX_GPX_BYTES + 1, read: failToRead }],
    ["notOpened", gpx(), { read: failToRead }],
    ["tooFewPoints", gpx({ segments: [climb({ points: 1 })] }), {}],
    ["waypointsOnly", '<gpx><wpt lat="46" lon="9"/></gpx>', {}],
    ["cutOff", gpx().slice(0, 600), {}],
    ["notGpx", "<html></html>", {}],
    ["badCoordinates", gpx().replace("46.76", "146.76"), {}],
  ])(
    "is refused as %s, stores nothing and leaves no copy",
    async (cause, text, fields) => {
      const { pick, tourKeys } = await launchStore();
      const release = jest.fn();
      expect(await pick(text, { ...fields, release })).toEqual({
        error: `tours.import.refused.${cause}`,
      });
      expect(tourKeys()).toEqual([]);
      expect(release).toHaveBeenCalled();
    },
  );

  it("fits 5 MB of points that thinning cannot drop into one row, and asks for no slope beyond 500 km", async () => {
    const { pick, keyValueStore, server } = await launchStore();
    const zigzag = climb({
      points: 80_000,
      stepM: 1,
      eleM: (index) => 2000 + (index % 9),
    });
    zigzag.forEach((point, index) => (point.lon += (index % 2) * 0.001));
    const { tourId } = await pick(gpx({ segments: [zigzag] }));
    expect(
      keyValueStore.rows.get(`lavina/tourTrack/${tourId}`).length,
    ).toBeLessThan(400_000);
    expect(
      keyValueStore.rows.get(`lavina/tours/${tourId}`).length,
    ).toBeLessThan(2500);
    expect(server.urls.join()).not.toContain("track-terrain");
  });
});

describe("importing a share code", () => {
  it("takes the platform's name and activity", async () => {
    const { store, tours } = await launchStore();
    await store.importCode("https://tours.example/t/ski-1234");
    expect(tours()).toMatchObject([
      { name: "Shared", activity: "freeride", source: "platformCode" },
    ]);
  });

  it.each([
    ["?", true, "tours.code.malformed"],
    ["WRONG", true, "tours.code.unknown"],
    ["EMPTY", true, "tours.code.noTrack"],
    ["SKI1234", false, "common.failure.unreachable"],
  ])(
    "%s, online %s, stores nothing and says %s",
    async (code, isOnline, error) => {
      const { store, tourKeys } = await launchStore({ isOnline });
      expect(await store.importCode(code)).toEqual({ error });
      expect(tourKeys()).toEqual([]);
    },
  );

  it("stores nothing once cancelled", async () => {
    const { store, tourKeys } = await launchStore();
    const request = new AbortController();
    const result = store.importCode("SKI1234", request.signal);
    request.abort();
    expect(await result).toBeNull();
    expect(tourKeys()).toEqual([]);
  });
});
