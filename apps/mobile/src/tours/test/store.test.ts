import { EMPTY_CHECKLIST, MAX_GPX_BYTES, unpackCruxes } from "@lavina/domain";
import {
  bulletin as createBulletin,
  feature,
  rating,
  square,
} from "../../../../../test/support/caaml";
import { memoryStore, storeContext } from "../../../../../test/support/phone";
import { climb, gpx } from "../../../../../test/support/tours";
import fixture from "../../../test/storedData/1.0.0.json";
import { createBulletinStore } from "../../bulletin/store";
import { createSettingsStore } from "../../settings/store";
import { createToursStore } from "../store";
import { createFakeInstitute } from "./fakeInstitute";

const EVENING_MS = Date.parse("2027-01-06T19:00:00Z");
const OTHER = gpx({ name: "Other", segments: [climb({ stepM: 50 })] });

async function settle() {
  for (let turn = 0; turn < 10; turn++) await new Promise(setImmediate);
}

let stop;
beforeEach(() => jest.spyOn(Date, "now").mockReturnValue(EVENING_MS));
afterEach(() => stop());

const getCruxes = ({ analysis }) => unpackCruxes(analysis.cruxes, []);

async function launch({
  keyValueStore = memoryStore(),
  disk = new Map(),
  isOnline = true,
} = {}) {
  const server = createFakeInstitute({ isOnline });
  const gpxPicker = {};
  const context = storeContext({
    keyValueStore,
    gpxPicker,
    fetch: server.fetch,
    tileFiles: server.createTileFiles(disk),
  });
  const settings = createSettingsStore(context);
  const bulletin = createBulletinStore(context, { settings });
  const weather = { setTourPoint: jest.fn() };
  const store = createToursStore(context, { bulletin, weather });
  await bulletin.restore();
  await bulletin.refresh();
  stop?.();
  stop = store.start();
  await settle();
  return {
    ...context,
    store,
    bulletin,
    server,
    settings,
    weather,
    disk,
    tours: () => store.repository.getState().tours,
    tourKeys: () =>
      [...keyValueStore.rows.keys()].filter((key) =>
        key.startsWith("lavina/tour"),
      ),
    toasts: () => context.notices.getState().map(({ key }) => key),
    async pick(text = gpx(), fields = {}) {
      const bytes = new TextEncoder().encode(text);
      gpxPicker.pick = async () => ({
        name: "From file.GPX",
        sizeBytes: bytes.length,
        read: async () => bytes,
        release() {},
        ...fields,
      });
      const result = await store.importGpx();
      await settle();
      return result;
    },
  };
}

describe("importing a file", () => {
  it("stores the tour with its figures, slope and regions", async () => {
    const { pick, keyValueStore } = await launch();
    const { tourId } = await pick();
    expect(
      (await launch({ keyValueStore, isOnline: false })).tours(),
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
    const { pick, tours, server, switches } = await launch({ isOnline: false });
    switches.setState({ airplaneMode: true });
    await pick(gpx({ segments: [climb({ eleM: () => null })] }));
    expect(tours()).toMatchObject([
      { slopeShares: null, heights: null, crossing: null },
    ]);

    server.isOnline = true;
    switches.setState({ airplaneMode: false });
    await settle();
    expect(tours()).toMatchObject([
      { slopeShares: { over30: 1 }, heights: { maxEleM: 1500 } },
    ]);
  });

  it("asks about one waiting tour while the institute is away, and about all once it answers", async () => {
    const { pick, tours, server, store, bulletin } = await launch({
      isOnline: false,
    });
    await pick();
    await pick(OTHER);
    server.urls.length = 0;
    await store.analysis.downloadMissingTerrain(null);
    expect(
      server.urls.filter((url) => url.endsWith("track-terrain")),
    ).toHaveLength(1);

    server.isOnline = true;
    await bulletin.refresh();
    await settle();
    expect(tours().map(({ slopeShares }) => slopeShares?.over30)).toEqual([
      1, 1,
    ]);
  });

  it("opens the tour that is held, with its name and ticks, by file or by code", async () => {
    const { pick, tours, store, toasts } = await launch();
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
    const { pick, store } = await launch();
    const { tourId } = await pick();
    await pick(gpx({ segments: [climb({ eleM: () => null })] }));
    expect((await store.analysis.readTrack(tourId))[0][0].eleM).toBe(2000);
  });

  it("updates a tour from a file with more elevations, and keeps its name and ticks", async () => {
    const { pick, store, tours } = await launch();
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
    const { pick, toasts } = await launch();
    await pick(gpx({ segments: [[{ lat: 0, lon: 0, eleM: 0 }, ...climb()]] }));
    expect(toasts()).toEqual(["tours.import.notice.hasStrayFixes"]);
  });

  it("falls back on the file's name, and says when a route was left out", async () => {
    const { pick, tours, toasts } = await launch();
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
      const { pick, tourKeys } = await launch();
      const release = jest.fn();
      expect(await pick(text, { ...fields, release })).toEqual({
        error: `tours.import.refused.${cause}`,
      });
      expect(tourKeys()).toEqual([]);
      expect(release).toHaveBeenCalled();
    },
  );

  it("fits 5 MB of points that thinning cannot drop into one row, and asks for no slope beyond 500 km", async () => {
    const { pick, keyValueStore, server } = await launch();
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
    const { store, tours } = await launch();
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
      const { store, tourKeys } = await launch({ isOnline });
      expect(await store.importCode(code)).toEqual({ error });
      expect(tourKeys()).toEqual([]);
    },
  );

  it("stores nothing once cancelled", async () => {
    const { store, tourKeys } = await launch();
    const request = new AbortController();
    const result = store.importCode("SKI1234", request.signal);
    request.abort();
    expect(await result).toBeNull();
    expect(tourKeys()).toEqual([]);
  });
});

describe("held tours", () => {
  it("are listed at launch without reading a track or asking the institute", async () => {
    const { pick, keyValueStore } = await launch();
    await pick();
    await pick(OTHER);
    const getItem = jest.spyOn(keyValueStore, "getItem");
    const { tours, server } = await launch({ keyValueStore });
    expect(tours()).toHaveLength(2);
    expect(getItem.mock.calls.join() + server.urls).not.toMatch(
      /tourTrack|tourTerrain|track-terrain/,
    );
  });

  it("find their regions anew when the borders change", async () => {
    const { pick, tours, server, bulletin } = await launch();
    await pick();
    server.borders = [feature({ id: "CH-2222" }, square(9, 45.77, 1))];
    await bulletin.shapes.refresh();
    await settle();
    expect(tours()[0].crossing).toMatchObject({
      regionIds: ["CH-2222"],
      leavesRegions: true,
    });
  });

  it.each([
    ["the same issue", {}, ["bulletin", "route"]],
    [
      "a correction under the same time",
      { dangerRatings: [rating(4)] },
      ["route"],
    ],
    [
      "a later issue",
      { publicationTime: "2027-01-06T18:00:00Z", dangerRatings: [rating(4)] },
      ["route"],
    ],
  ])(
    "after a restart and %s keep the right ticks",
    async (_, fields, expected) => {
      const { pick, store, keyValueStore } = await launch();
      const { tourId } = await pick();
      await Promise.all(
        ["bulletin", "route"].map((item) => store.toggle(tourId, item)),
      );

      const { server, bulletin, tours } = await launch({ keyValueStore });
      server.bulletin = createBulletin(fields);
      await bulletin.refresh();
      await settle();
      expect(tours()[0].checklist.ticked).toEqual(expected);
    },
  );

  it("keep their ticks when the language changes", async () => {
    const { pick, store, server, settings, bulletin, tours } = await launch();
    await store.toggle((await pick()).tourId, "bulletin");
    server.bulletin = createBulletin({ lang: "de" });
    await settings.change({ lang: "de" });
    await bulletin.refresh();
    await settle();
    expect(bulletin.issue.getState().cached.value.lang).toBe("de");
    expect(tours()[0].checklist.ticked).toEqual(["bulletin"]);
  });

  it("leave nothing behind when deleted, even with a reply on its way", async () => {
    const { pick, store, server, tourKeys, tours } = await launch();
    let reply;
    server.delay = new Promise((resolve) => (reply = resolve));
    const { tourId } = await pick();
    await store.activeId.update(() => tourId);
    await store.remove(tourId);
    reply();
    await store.toggle(tourId, "route");
    await settle();
    expect([tours(), tourKeys(), store.activeId.getState()]).toEqual([
      [],
      [],
      null,
    ]);
  });
});

describe("a tour's grids", () => {
  it("are fetched at import, and give the slopes beside the track", async () => {
    const { pick, tours } = await launch();
    await pick();
    expect(getCruxes(tours()[0])).toMatchObject([
      { steepestDeg: 38, isLowerBound: false },
    ]);
  });

  it("come from an offline area while there is no signal", async () => {
    const first = await launch();
    await first.pick();
    const disk = new Map(
      [...first.disk].map(([path, bytes]) => [
        path.replace("tourGrid", "grid"),
        bytes,
      ]),
    );
    const { pick, tours } = await launch({ disk, isOnline: false });
    await pick();
    expect(getCruxes(tours()[0])).toMatchObject([{ steepestDeg: 38 }]);
  });

  it("are removed with the tour", async () => {
    const { pick, store, disk } = await launch();
    await store.remove((await pick()).tourId);
    expect(disk.size).toBe(0);
  });

  it("stay if another tour uses them", async () => {
    const { pick, store, disk } = await launch();
    await pick(OTHER);
    const expectedPaths = [...disk.keys()];
    await store.remove((await pick()).tourId);
    expect([...disk.keys()]).toEqual(expectedPaths);
  });
});

describe("a tour stored by release 1.0.0", () => {
  const createStore = () => memoryStore(new Map(Object.entries(fixture.rows)));

  it("has the cruxes under its line while offline", async () => {
    const { tours } = await launch({
      keyValueStore: createStore(),
      isOnline: false,
    });
    expect(getCruxes(tours()[0])).toMatchObject([
      { steepestDeg: 35, isLowerBound: true },
    ]);
  });

  it("gets its grids once there is signal", async () => {
    const { tours } = await launch({ keyValueStore: createStore() });
    expect(tours()[0].analysis).toMatchObject({
      hasAllGrids: true,
      unknownNearbyM: 0,
    });
  });
});

it("has the weather at the active tour's highest point fetched ahead", async () => {
  const { pick, store, weather } = await launch();
  const { tourId } = await pick();
  await store.activeId.update(() => tourId);
  expect(weather.setTourPoint).toHaveBeenLastCalledWith({
    lat: 46.77799,
    lon: 9.84,
  });
});

describe("when storage fails", () => {
  it.each([
    ["id", {}],
    ["name", { name: "Tour" }],
    ["activity", {}],
    ["distanceM", { distanceM: 2000, analysis: expect.any(Object) }],
    ["heights", {}],
    ["slopeShares", {}],
    ["crossing", {}],
    ["analysis", {}],
    ["outline", {}],
    ["checklist", { checklist: EMPTY_CHECKLIST }],
  ])("a damaged %s costs no other field", async (field, expectedChanges) => {
    const { pick, store, tours, keyValueStore } = await launch();
    const { tourId } = await pick();
    await store.toggle(tourId, "route");
    const key = `lavina/tours/${tourId}`;
    const row = JSON.parse(keyValueStore.rows.get(key));
    row.data[field] = true;
    keyValueStore.rows.set(key, JSON.stringify(row));
    expect((await launch({ keyValueStore })).tours()).toEqual([
      { ...tours()[0], ...expectedChanges },
    ]);
  });

  it("a full disk imports, changes and deletes nothing", async () => {
    const { pick, store, tours, keyValueStore } = await launch();
    const { tourId } = await pick();
    const before = tours();
    keyValueStore.failsToWrite = true;
    expect(await pick(OTHER)).toEqual({ error: "common.failure.notSaved" });
    expect(await store.edit(tourId, { name: "Lost" })).toBe(false);
    expect(await store.toggle(tourId, "route")).toBe(false);
    expect(await store.remove(tourId)).toBe(false);
    expect(await pick()).toEqual({ tourId });
    expect(tours()).toEqual(before);
  });

  it("a disk that fills up after the track takes the track back", async () => {
    const { pick, tourKeys, keyValueStore } = await launch();
    const { setItem } = keyValueStore;
    keyValueStore.setItem = (key, text) =>
      key.includes("/tours/")
        ? Promise.reject(new Error("Disk full"))
        : setItem(key, text);
    expect(await pick()).toEqual({ error: "common.failure.notSaved" });
    expect(tourKeys()).toEqual([]);
  });

  it("tours that can't be read are not taken for none, nor overwritten", async () => {
    const first = await launch();
    const { keyValueStore } = first;
    await first.store.edit((await first.pick()).tourId, { name: "Mine" });
    keyValueStore.failsToRead = true;
    const { pick, store, tours } = await launch({ keyValueStore });
    expect(store.repository.getState().status).toBe("unreadable");
    expect(await pick()).toEqual({ error: "common.failure.unreadable" });

    keyValueStore.failsToRead = false;
    await store.repository.restore();
    expect(tours()).toMatchObject([{ name: "Mine" }]);
  });

  it("a damaged tour is kept aside and spares the others", async () => {
    const { pick, keyValueStore } = await launch();
    const { tourId } = await pick();
    await pick(OTHER);
    keyValueStore.rows.set(`lavina/tours/${tourId}`, "{damaged");
    const { tours, toasts } = await launch({ keyValueStore });
    expect(tours()).toMatchObject([{ name: "Other" }]);
    expect(toasts()).toEqual(["common.quarantined"]);
    expect([...keyValueStore.rows.values()]).toContain("{damaged");
  });

  it("orphan cleanup keeps the track of a damaged tour", async () => {
    const { pick, keyValueStore } = await launch();
    const { tourId } = await pick();
    keyValueStore.rows.set(`lavina/tours/${tourId}`, "{damaged");
    const { tourKeys } = await launch({ keyValueStore });
    expect(tourKeys()).toContain(`lavina/tourTrack/${tourId}`);
  });

  it("a damaged track is mended by importing the tour again", async () => {
    const { pick, store, keyValueStore } = await launch();
    const { tourId } = await pick();
    keyValueStore.rows.set(`lavina/tourTrack/${tourId}`, "{damaged");
    expect(await store.analysis.readTrack(tourId)).toBeNull();
    await pick();
    expect((await store.analysis.readTrack(tourId))[0]).toHaveLength(21);
  });

  it("a kill after any write leaves a whole tour or nothing of it", async () => {
    const { pick, store, keyValueStore } = await launch();
    const snapshots = [];
    for (const method of ["setItem", "removeItem"]) {
      const write = keyValueStore[method];
      keyValueStore[method] = (...row) =>
        write(...row).then(
          () => void snapshots.push(new Map(keyValueStore.rows)),
        );
    }
    const { tourId } = await pick();
    await store.activeId.update(() => tourId);
    await store.remove(tourId);

    const counts = new Set();
    for (const rows of snapshots) {
      const restarted = await launch({ keyValueStore: memoryStore(rows) });
      const tourCount = restarted.tours().length;
      counts.add(tourCount);
      expect(restarted.tourKeys()).toHaveLength(3 * tourCount);
      if (tourCount === 0)
        expect(restarted.store.activeId.getState()).toBeNull();
      for (const { id, slopeShares } of restarted.tours()) {
        expect(slopeShares).not.toBeNull();
        expect(await restarted.store.analysis.readTrack(id)).not.toBeNull();
      }
    }
    expect(counts).toEqual(new Set([0, 1]));
  });

  it("orphan cleanup keeps the track of an import in progress", async () => {
    const { pick, store, keyValueStore } = await launch();
    const { setItem } = keyValueStore;
    keyValueStore.setItem = async (key, text) => {
      if (key.includes("/tours/")) {
        keyValueStore.setItem = setItem;
        stop();
        stop = store.start();
        await settle();
      }
      return setItem(key, text);
    };
    const { tourId } = await pick();
    expect(await store.analysis.readTrack(tourId)).not.toBeNull();
  });
});
