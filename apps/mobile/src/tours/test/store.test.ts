import { MAX_GPX_BYTES } from "@lavina/domain";
import { feature, square } from "../../../../../test/support/caaml";
import { memoryStore, storeContext } from "../../../../../test/support/phone";
import { climb, gpx } from "../../../../../test/support/tours";
import { createBulletinStore } from "../../bulletin/store";
import { createSettingsStore } from "../../settings/store";
import { createToursStore } from "../store";
import { createFakeInstitute } from "./fakeInstitute";

const EVENING = "2027-01-06T16:00:00.000Z";
const MORNING = "2027-01-07T07:00:00.000Z";
const OTHER = gpx({ name: "Other", segments: [climb({ stepM: 50 })] });

async function settle() {
  for (let turn = 0; turn < 10; turn++) await new Promise(setImmediate);
}

let stop;
afterEach(() => stop());

async function launch({ keyValueStore = memoryStore(), isOnline = true } = {}) {
  const server = createFakeInstitute({ isOnline });
  const gpxPicker = {};
  const context = storeContext({
    keyValueStore,
    gpxPicker,
    fetch: server.fetch,
  });
  const bulletin = createBulletinStore(context, {
    settings: createSettingsStore(context),
  });
  const store = createToursStore(context, { bulletin });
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
    tours: () => store.shelf.getState().tours,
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
    const { pick, tours, server, store } = await launch({ isOnline: false });
    await pick();
    await pick(OTHER);
    server.urls.length = 0;
    await store.survey.sampleTours();
    expect(server.urls).toHaveLength(1);

    server.isOnline = true;
    await store.followIssue(EVENING);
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
    expect((await store.survey.readTrack(tourId))[0][0].eleM).toBe(2000);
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
    ).toBeLessThan(2000);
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

  it("keep their ticks, except the conditions when a new issue comes", async () => {
    const { pick, store, keyValueStore } = await launch();
    const { tourId } = await pick();
    await Promise.all(
      ["bulletin", "weather", "route"].map((item) =>
        store.toggle(tourId, item),
      ),
    );

    const restarted = await launch({ keyValueStore });
    await restarted.store.followIssue(EVENING);
    expect(restarted.tours()[0].checklist.ticked).toEqual([
      "bulletin",
      "weather",
      "route",
    ]);
    await restarted.store.followIssue(MORNING);
    expect(
      (await launch({ keyValueStore })).tours()[0].checklist,
    ).toMatchObject({ ticked: ["route"], wasCleared: true });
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

describe("when storage fails", () => {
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
    expect(store.shelf.getState().status).toBe("unreadable");
    expect(await pick()).toEqual({ error: "common.failure.unreadable" });

    keyValueStore.failsToRead = false;
    await store.shelf.restore();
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
    expect(await store.survey.readTrack(tourId)).toBeNull();
    await pick();
    expect((await store.survey.readTrack(tourId))[0]).toHaveLength(21);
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
        expect(await restarted.store.survey.readTrack(id)).not.toBeNull();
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
    expect(await store.survey.readTrack(tourId)).not.toBeNull();
  });
});
