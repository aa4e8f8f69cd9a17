import * as v from "valibot";
import { createSaved } from "..";
import { memoryStore, storeContext } from "../../../../../test/support/phone";

function open(keyValueStore = memoryStore()) {
  const { storage, notices } = storeContext({ keyValueStore });
  return {
    keyValueStore,
    notices,
    saved: createSaved(storage.row("pinnedRegions", v.array(v.string())), []),
  };
}
const add = (item) => (items) => [...items, item];

it("applies simultaneous changes one after another, and keeps them over a restart", async () => {
  const { saved, keyValueStore } = open();
  await Promise.all([saved.update(add("a")), saved.update(add("b"))]);
  const restarted = open(keyValueStore).saved;
  await restarted.restore();
  expect(restarted.getState()).toEqual(["a", "b"]);
});

it("changes nothing, and says so, when the write fails or is too large for Android", async () => {
  const { saved, keyValueStore, notices } = open();
  expect(await saved.update(add("ä".repeat(600_000)))).toBe(false);
  keyValueStore.failsToWrite = true;
  expect(await saved.update(add("a"))).toBe(false);
  expect(saved.getState()).toEqual([]);
  expect(notices.getState()).toMatchObject([
    { key: "common.failure.notSaved" },
  ]);
});

it("never overwrites a row that it could not read", async () => {
  const { saved, keyValueStore } = open();
  await saved.update(add("a"));
  keyValueStore.failsToRead = true;
  const restarted = open(keyValueStore).saved;
  expect(await restarted.update(add("b"))).toBe(false);
  keyValueStore.failsToRead = false;
  await restarted.update(add("c"));
  expect(restarted.getState()).toEqual(["a", "c"]);
});

it("keeps a damaged row aside", async () => {
  const { saved, keyValueStore, notices } = open(
    memoryStore(new Map([["lavina/pinnedRegions", '{"format":1,"da']])),
  );
  await saved.update(add("a"));
  expect([...keyValueStore.rows.values()]).toContain('{"format":1,"da');
  expect(notices.getState()).toMatchObject([
    { key: "common.failure.keptAside" },
  ]);
});
