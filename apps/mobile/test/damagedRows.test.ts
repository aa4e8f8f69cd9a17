import { phoneServices } from "../../../test/support/nativeApp";
import { memoryStore } from "../../../test/support/phone";
import { storesFor } from "../src/stores";

async function restoreStores(name, data) {
  const rows = new Map([
    [`lavina/${name}`, JSON.stringify({ format: 1, data })],
  ]);
  const stores = storesFor(phoneServices({ keyValueStore: memoryStore(rows) }));
  await stores.restored;
  return stores;
}

it("keeps the other starred regions when one is invalid", async () => {
  const davos = { id: "CH-5123", name: "Davos" };
  const { bulletin } = await restoreStores("pinnedRegions", [{ id: 7 }, davos]);
  expect(bulletin.pinned.getState()).toEqual([davos]);
});

it("keeps the other settings when one is invalid", async () => {
  const { settings } = await restoreStores("settings", {
    lang: "rm",
    units: "imperial",
  });
  expect(settings.getState()).toMatchObject({
    lang: "system",
    units: "imperial",
  });
});
