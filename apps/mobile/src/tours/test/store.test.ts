import {
  bulletin as createBulletin,
  feature,
  rating,
  square,
} from "../../../../../test/support/caaml";
import { memoryStore } from "../../../../../test/support/phone";
import fixture from "../../../test/storedData/1.0.0.json";
import {
  getCruxes,
  launchStore,
  OTHER_GPX,
  waitUntilIdle,
} from "./launchStore";

describe("held tours", () => {
  it("are listed at launch without reading a track or asking the institute", async () => {
    const { pick, keyValueStore } = await launchStore();
    await pick();
    await pick(OTHER_GPX);
    const getItem = jest.spyOn(keyValueStore, "getItem");
    const { tours, server } = await launchStore({ keyValueStore });
    expect(tours()).toHaveLength(2);
    expect(getItem.mock.calls.join() + server.urls).not.toMatch(
      /tourTrack|tourTerrain|track-terrain/,
    );
  });

  it("find their regions anew when the borders change", async () => {
    const { pick, tours, server, bulletin } = await launchStore();
    await pick();
    server.borders = [feature({ id: "CH-2222" }, square(9, 45.77, 1))];
    await bulletin.shapes.refresh();
    await waitUntilIdle();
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
      const { pick, store, keyValueStore } = await launchStore();
      const { tourId } = await pick();
      await Promise.all(
        ["bulletin", "route"].map((item) => store.toggle(tourId, item)),
      );

      const { server, bulletin, tours } = await launchStore({ keyValueStore });
      server.bulletin = createBulletin(fields);
      await bulletin.refresh();
      await waitUntilIdle();
      expect(tours()[0].checklist.ticked).toEqual(expected);
    },
  );

  it("keep their ticks when the language changes", async () => {
    const { pick, store, server, settings, bulletin, tours } =
      await launchStore();
    await store.toggle((await pick()).tourId, "bulletin");
    server.bulletin = createBulletin({ lang: "de" });
    await settings.change({ lang: "de" });
    await bulletin.refresh();
    await waitUntilIdle();
    expect(bulletin.issue.getState().cached.value.lang).toBe("de");
    expect(tours()[0].checklist.ticked).toEqual(["bulletin"]);
  });

  it("leave nothing behind when deleted, even with a reply on its way", async () => {
    const { pick, store, server, tourKeys, tours } = await launchStore();
    let reply;
    server.delay = new Promise((resolve) => (reply = resolve));
    const { tourId } = await pick();
    await store.activeId.update(() => tourId);
    await store.remove(tourId);
    reply();
    await store.toggle(tourId, "route");
    await waitUntilIdle();
    expect([tours(), tourKeys(), store.activeId.getState()]).toEqual([
      [],
      [],
      null,
    ]);
  });
});

describe("a tour's grids", () => {
  it("are fetched at import, and give the slopes beside the track", async () => {
    const { pick, tours } = await launchStore();
    await pick();
    expect(getCruxes(tours()[0])).toMatchObject([
      { steepestDeg: 38, isLowerBound: false },
    ]);
  });

  it("come from an offline area while there is no signal", async () => {
    const first = await launchStore();
    await first.pick();
    const disk = new Map(
      [...first.disk].map(([path, bytes]) => [
        path.replace("tourGrid", "grid"),
        bytes,
      ]),
    );
    const { pick, tours } = await launchStore({ disk, isOnline: false });
    await pick();
    expect(getCruxes(tours()[0])).toMatchObject([{ steepestDeg: 38 }]);
  });

  it("are removed with the tour", async () => {
    const { pick, store, disk } = await launchStore();
    await store.remove((await pick()).tourId);
    expect(disk.size).toBe(0);
  });

  it("stay if another tour uses them", async () => {
    const { pick, store, disk } = await launchStore();
    await pick(OTHER_GPX);
    const expectedPaths = [...disk.keys()];
    await store.remove((await pick()).tourId);
    expect([...disk.keys()]).toEqual(expectedPaths);
  });
});

describe("a tour stored by release 1.0.0", () => {
  const createStore = () => memoryStore(new Map(Object.entries(fixture.rows)));

  it("has the cruxes under its line while offline", async () => {
    const { tours } = await launchStore({
      keyValueStore: createStore(),
      isOnline: false,
    });
    expect(getCruxes(tours()[0])).toMatchObject([
      { steepestDeg: 35, isLowerBound: true },
    ]);
  });

  it("gets its grids once there is signal", async () => {
    const { tours } = await launchStore({ keyValueStore: createStore() });
    expect(tours()[0].analysis).toMatchObject({
      hasAllGrids: true,
      unknownNearbyM: 0,
    });
  });
});

it("has the weather at the active tour's highest point fetched ahead", async () => {
  const { pick, store, weather } = await launchStore();
  const { tourId } = await pick();
  await store.activeId.update(() => tourId);
  expect(weather.setTourPoint).toHaveBeenLastCalledWith({
    lat: 46.77799,
    lon: 9.84,
  });
});
