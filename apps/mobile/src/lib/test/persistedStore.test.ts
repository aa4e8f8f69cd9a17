import * as v from "valibot";
import { createPersistedStore, defineRow } from "..";
import { memoryStore, storeContext } from "../../../../../test/support/phone";

const ROW = defineRow()({
  name: "pinnedRegions",
  version: 1,
  schema: v.array(v.string()),
});

let keyValueStore;
beforeEach(() => (keyValueStore = memoryStore()));

function openStore() {
  return createPersistedStore(
    storeContext({ keyValueStore }).storage.openRow(ROW),
    [],
  );
}
const appendItem = (item) => (items) => [...items, item];

it("persists concurrent updates in order", async () => {
  const store = openStore();
  await Promise.all([
    store.update(appendItem("a")),
    store.update(appendItem("b")),
  ]);
  const restarted = openStore();
  await restarted.restore();
  expect(restarted.getState()).toEqual(["a", "b"]);
});

it("keeps its state when the write fails", async () => {
  const store = openStore();
  keyValueStore.failsToWrite = true;
  expect(await store.update(appendItem("a"))).toBe(false);
  expect(store.getState()).toEqual([]);
});

it("never overwrites a row that it could not read", async () => {
  await openStore().update(appendItem("a"));
  const restarted = openStore();
  keyValueStore.failsToRead = true;
  expect(await restarted.update(appendItem("b"))).toBe(false);
  keyValueStore.failsToRead = false;
  await restarted.update(appendItem("c"));
  expect(restarted.getState()).toEqual(["a", "c"]);
});
