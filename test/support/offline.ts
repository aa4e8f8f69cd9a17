import {
  balanceOf,
  describeArea,
  Failure,
  getDownloadedLayers,
  planRectangle,
} from "@lavina/domain";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createStore } from "zustand";
import { createMapStore } from "../../apps/mobile/src/map/store";
import { createOfflineStore } from "../../apps/mobile/src/offline/store";
import { createShopStore } from "../../apps/mobile/src/shop/store";
import { createBilling } from "../../dev/services/billing";
import { createConnectivity } from "../../dev/services/connectivity";
import { DEFAULT_SWITCHES } from "../../dev/switches";
import { memoryStore, storeContext } from "./phone";
import {
  bboxOfBlock,
  catalogueOf,
  GRID,
  IMAGE,
  memoryTileFiles,
} from "./tileFiles";

/** A block of tiles, counted from the corner of a zoom 10 tile near Davos. */
export function block(x, y, width, height, zoom = 15) {
  const scale = 2 ** (zoom - 10);
  return planRectangle(
    bboxOfBlock(zoom, 540 * scale + x, 361 * scale + y, width, height),
    zoom,
  );
}

/**
 * The real shop and offline stores on a phone whose network, disk and life a test controls.
 * Needs Jest's fake timers.
 */
export function offlinePhone() {
  let run;
  const phone = {
    switches: createStore(() => ({ ...DEFAULT_SWITCHES, storeDelayMs: 0 })),
    keyValueStore: memoryStore(),
    disk: new Map(),
    requests: [],
    layerVersion: 2,
    freeBytes: 64e9,
    /** Further files hang until `allow` is called. */
    filesAllowed: Infinity,
    /** May return other bytes for a URL, or throw. */
    onFile: (_url) => undefined,
    onWalletChange: (_wallet, _previous) => undefined,
    confirmPurchase: async (_transaction) => true,
    /** The app is killed after this many more writes to storage, the disk or the store. */
    killAfter: Infinity,

    wallet: () => phone.shop.wallet.getState(),
    balance: () => balanceOf(phone.wallet()),
    areas: () =>
      phone.wallet().areas.map((area) => describeArea(phone.wallet(), area)),
    area: (name) => phone.areas().find((area) => area.name === name),
    getLayers: (tile) => getDownloadedLayers(phone.wallet().downloaded, tile),
    isDead: () => run.isDead,

    async wait(seconds = 0) {
      await nextTurn();
      for (let passed = 0; passed < seconds; passed++) {
        jest.advanceTimersByTime(1000);
        await nextTurn();
      }
    },
    async allow(fileCount) {
      phone.filesAllowed = fileCount;
      for (const release of [...run.hanging])
        if (phone.filesAllowed > 0) release();
      await phone.wait();
    },
    async download(plan, name = "Davos") {
      const refusal = await phone.offline.download(plan, name);
      await phone.wait();
      return refusal;
    },
    /** Kills the app if it is running, and starts it. */
    async launch() {
      if (run) run.kill();
      run = startApp(phone);
      await phone.wait();
      return phone;
    },
  };
  return phone;
}

function startApp(phone) {
  const run = {
    isDead: false,
    hanging: new Set(),
    kill() {
      run.isDead = true;
      phone.killAfter = Infinity;
      stops.forEach((stop) => stop());
      jest.clearAllTimers();
    },
  };
  const mortal =
    (effect) =>
    (...args) => {
      if (!run.isDead && phone.killAfter-- <= 0) run.kill();
      return run.isDead ? new Promise(() => {}) : effect(...args);
    };

  function passage(signal) {
    return new Promise((resolve, reject) => {
      function release() {
        run.hanging.delete(release);
        resolve(phone.filesAllowed--);
      }
      if (phone.filesAllowed > 0) return release();
      run.hanging.add(release);
      signal.addEventListener("abort", () => {
        run.hanging.delete(release);
        reject(new Failure("unreachable"));
      });
    });
  }
  const reply = mortal(
    (url) => phone.onFile(url) ?? (url.endsWith(".bin") ? GRID : IMAGE),
  );
  const files = memoryTileFiles(phone.disk, (url, signal) => {
    phone.requests.push(url);
    return passage(signal).then(() => reply(url));
  });

  const billing = createBilling(phone.switches);
  const context = storeContext({
    keyValueStore: {
      ...phone.keyValueStore,
      setItem: mortal(phone.keyValueStore.setItem),
    },
    connectivity: createConnectivity(phone.switches),
    billing: {
      ...billing,
      purchase: mortal(billing.purchase),
      finish: mortal(billing.finish),
    },
    tileFiles: {
      ...files,
      remove: mortal(files.remove),
      getFreeBytes: () => phone.freeBytes,
    },
  });
  context.institute.confirmPurchase = (transaction) =>
    phone.confirmPurchase(transaction);

  phone.getCatalogue = async () => catalogueOf(phone.layerVersion);
  phone.billing = context.billing;
  phone.notices = context.notices;
  phone.logger = context.logger;
  phone.shop = createShopStore(context);
  context.institute.getTileCatalogue = () => phone.getCatalogue();
  const { wallet } = phone.shop;
  const settings = {
    ...createStore(() => ({ licensedRegions: ["CH"] })),
    language: createStore(() => "en"),
  };
  // The catalogue has storage of its own, so that `killAfter` does not count its writes.
  const mapContext = { ...context, storage: storeContext().storage };
  const map = createMapStore(mapContext, { settings, bulletin: {}, wallet });
  phone.map = map;
  phone.offline = createOfflineStore(context, { settings, map, wallet });
  const stops = [
    phone.shop.wallet.subscribe((...states) => phone.onWalletChange(...states)),
    phone.shop.start(),
    phone.offline.start(),
  ];
  return run;
}
