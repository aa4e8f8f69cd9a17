import { EMPTY_CHECKLIST } from "@lavina/domain";
import { memoryStore } from "../../../../../test/support/phone";
import { launchStore, OTHER_GPX, startStore } from "./launchStore";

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
    const { pick, store, tours, keyValueStore } = await launchStore();
    const { tourId } = await pick();
    await store.toggle(tourId, "route");
    const key = `lavina/tours/${tourId}`;
    const row = JSON.parse(keyValueStore.rows.get(key));
    row.data[field] = true;
    keyValueStore.rows.set(key, JSON.stringify(row));
    expect((await launchStore({ keyValueStore })).tours()).toEqual([
      { ...tours()[0], ...expectedChanges },
    ]);
  });

  it("a full disk imports, changes and deletes nothing", async () => {
    const { pick, store, tours, keyValueStore } = await launchStore();
    const { tourId } = await pick();
    const before = tours();
    keyValueStore.failsToWrite = true;
    expect(await pick(OTHER_GPX)).toEqual({ error: "common.failure.notSaved" });
    expect(await store.edit(tourId, { name: "Lost" })).toBe(false);
    expect(await store.toggle(tourId, "route")).toBe(false);
    expect(await store.remove(tourId)).toBe(false);
    expect(await pick()).toEqual({ tourId });
    expect(tours()).toEqual(before);
  });

  it("a disk that fills up after the track takes the track back", async () => {
    const { pick, tourKeys, keyValueStore } = await launchStore();
    const { setItem } = keyValueStore;
    keyValueStore.setItem = (key, text) =>
      key.includes("/tours/")
        ? Promise.reject(new Error("Disk full"))
        : setItem(key, text);
    expect(await pick()).toEqual({ error: "common.failure.notSaved" });
    expect(tourKeys()).toEqual([]);
  });

  it("tours that can't be read are not taken for none, nor overwritten", async () => {
    const first = await launchStore();
    const { keyValueStore } = first;
    await first.store.edit((await first.pick()).tourId, { name: "Mine" });
    keyValueStore.failsToRead = true;
    const { pick, store, tours } = await launchStore({ keyValueStore });
    expect(store.repository.getState().status).toBe("unreadable");
    expect(await pick()).toEqual({ error: "common.failure.unreadable" });

    keyValueStore.failsToRead = false;
    await store.repository.restore();
    expect(tours()).toMatchObject([{ name: "Mine" }]);
  });

  it("a damaged tour is kept aside and spares the others", async () => {
    const { pick, keyValueStore } = await launchStore();
    const { tourId } = await pick();
    await pick(OTHER_GPX);
    keyValueStore.rows.set(`lavina/tours/${tourId}`, "{damaged");
    const { tours, toasts } = await launchStore({ keyValueStore });
    expect(tours()).toMatchObject([{ name: "Other" }]);
    expect(toasts()).toEqual(["common.quarantined"]);
    expect([...keyValueStore.rows.values()]).toContain("{damaged");
  });

  it("orphan cleanup keeps the track of a damaged tour", async () => {
    const { pick, keyValueStore } = await launchStore();
    const { tourId } = await pick();
    keyValueStore.rows.set(`lavina/tours/${tourId}`, "{damaged");
    const { tourKeys } = await launchStore({ keyValueStore });
    expect(tourKeys()).toContain(`lavina/tourTrack/${tourId}`);
  });

  it("a damaged track is mended by importing the tour again", async () => {
    const { pick, store, keyValueStore } = await launchStore();
    const { tourId } = await pick();
    keyValueStore.rows.set(`lavina/tourTrack/${tourId}`, "{damaged");
    expect(await store.analysis.readTrack(tourId)).toBeNull();
    await pick();
    expect((await store.analysis.readTrack(tourId))[0]).toHaveLength(21);
  });

  it("a kill after any write leaves a whole tour or nothing of it", async () => {
    const { pick, store, keyValueStore } = await launchStore();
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
      const restarted = await launchStore({ keyValueStore: memoryStore(rows) });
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
    const { pick, store, keyValueStore } = await launchStore();
    const { setItem } = keyValueStore;
    keyValueStore.setItem = async (key, text) => {
      if (key.includes("/tours/")) {
        keyValueStore.setItem = setItem;
        await startStore(store);
      }
      return setItem(key, text);
    };
    const { tourId } = await pick();
    expect(await store.analysis.readTrack(tourId)).not.toBeNull();
  });
});
