import { createInstituteClient } from "@lavina/institute";
import { createStore } from "zustand";
import { createLogger, createStoreContext } from "../../apps/mobile/src/lib";
import { createConnectivity } from "../../dev/services/connectivity";
import { createLocation } from "../../dev/services/location";
import { DEFAULT_SWITCHES } from "../../dev/switches";
import { memoryTileFiles } from "./tileFiles";

/** AsyncStorage in memory. Set `failsToRead` or `failsToWrite` to break it. */
export function memoryStore(rows = new Map()) {
  const store = {
    rows,
    failsToRead: false,
    failsToWrite: false,
    async getItem(key) {
      if (store.failsToRead) throw new Error("I/O error");
      return rows.get(key) ?? null;
    },
    async setItem(key, value) {
      if (store.failsToWrite) throw new Error("Disk full");
      rows.set(key, value);
    },
    async removeItem(key) {
      if (store.failsToWrite) throw new Error("Disk full");
      rows.delete(key);
    },
    getAllKeys: async () => [...rows.keys()],
  };
  return store;
}

/** What a store is made from, for Jest. Pass an earlier `keyValueStore` to restart the phone. */
export function storeContext({
  baseUrl = "http://institute.test",
  fetch = undefined,
  keyValueStore = memoryStore(),
  ...services
} = {}) {
  const switches = createStore(() => DEFAULT_SWITCHES);
  const offline = async () =>
    Promise.reject(new Error("No institute in this test"));
  return createStoreContext({
    switches,
    keyValueStore,
    logger: createLogger(memoryStore()),
    shareSheet: { shareText: jest.fn(async () => undefined) },
    haptics: { play: jest.fn(async () => undefined) },
    links: { subscribe: jest.fn(() => () => undefined) },
    institute: createInstituteClient({
      baseUrl,
      fetch: fetch ?? (baseUrl.endsWith(".test") ? offline : undefined),
    }),
    connectivity: createConnectivity(switches),
    location: createLocation(switches),
    tileFiles: memoryTileFiles(new Map(), offline),
    cacheFiles: memoryTileFiles(new Map(), offline),
    ...services,
  });
}
