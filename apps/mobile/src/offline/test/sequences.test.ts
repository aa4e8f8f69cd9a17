import {
  balanceOf,
  EMPTY_WALLET,
  Failure,
  listTiles,
  PACK_TILES,
} from "@lavina/domain";
import fc from "fast-check";
import { block, offlinePhone } from "../../../../../test/support/offline";

jest.useFakeTimers({
  doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
});

// Jest maps the stack of every staged failure, which would take most of the time.
beforeAll(() => void jest.replaceProperty(Error, "stackTraceLimit", 0));

const upTo = (max, min = 0) => fc.integer({ min, max });
const keysOf = (tiles) =>
  listTiles(tiles).map(({ z, x, y }) => `${z}/${x}/${y}`);
const hasNoTopo = (text) => /topo\/\d+\/\d+[05]\//.test(text);
const hasNoRoutes = (text) => /skiRoutes\/\d+\/\d+[27]\//.test(text);
const isAbsent = (text) => hasNoTopo(text) || hasNoRoutes(text);

const withArea = (act) => (phone, index) => {
  const { areas } = phone.wallet();
  if (areas.length > 0) void act(phone, areas[index % areas.length]);
};

// No action waits for its end, so that each meets the others half done.
const ACTIONS = {
  buy(phone, storeOutcome) {
    phone.switches.setState({ storeOutcome });
    void phone.shop.buy("tiles500");
  },
  restore: (phone) => void phone.shop.restore(),
  instituteAnswers(phone, isUp) {
    phone.switches.setState({ storeRepeats: isUp });
    phone.confirmPurchase = async () =>
      isUp || Promise.reject(new Failure("timeout"));
  },
  download(phone, [taps, ...place]) {
    for (let tap = 0; tap < taps; tap++)
      void phone.offline.download(block(...place), "Area");
  },
  fetch: (phone, fileCount) => phone.allow(fileCount),
  async fail(phone, digit) {
    phone.brokenRows = `${digit}.png`;
    await phone.allow(60);
    await phone.wait(3);
    phone.brokenRows = null;
  },
  cancel: withArea((phone, area) => phone.offline.cancel(area.id)),
  delete: withArea((phone, area) => phone.offline.remove(area.id)),
  resume: withArea((phone, area) => phone.offline.download(area, area.name)),
  redownload: withArea((phone, area) => {
    phone.layerVersion++;
    return phone.offline.download(area, area.name);
  }),
  kill: (phone) => phone.launch(),
  killLater: (phone, writes) => void (phone.killAfter = writes),
  storageFails: (phone, fails) =>
    void (phone.keyValueStore.failsToWrite = fails),
};

const action = (weight, name, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const sequences = fc.array(
  fc.oneof(
    action(
      4,
      "buy",
      fc.constantFrom("paid", "pending", "cancelled", "refused"),
    ),
    action(2, "restore"),
    action(2, "instituteAnswers", fc.boolean()),
    action(
      12,
      "download",
      fc.tuple(
        upTo(2, 1),
        upTo(3),
        upTo(2),
        upTo(3, 1),
        upTo(2, 1),
        upTo(12, 11),
      ),
    ),
    // More than one batch.
    action(1, "download", fc.constant([1, 0, 0, 7, 6, 12])),
    action(10, "fetch", upTo(60, 1)),
    action(1, "fetch", upTo(300, 180)),
    action(3, "fail", upTo(6, 1)),
    action(4, "cancel", upTo(5)),
    action(4, "delete", upTo(5)),
    action(5, "resume", upTo(5)),
    action(3, "redownload", upTo(5)),
    action(2, "kill"),
    action(3, "killLater", fc.oneof(upTo(4), upTo(40))),
    action(2, "storageFails", fc.boolean()),
  ),
  { minLength: 6, maxLength: 20, size: "max" },
);

/** Audits every stored wallet with plain sets of its own, and against the disk. */
function audit(phone, seen) {
  const faults = [];
  const paid = new Set();
  let spent = 0;
  const isWhole = (key, layers) =>
    layers.every(
      (layer) =>
        isAbsent(`${layer}/${key}`) || phone.disk.has(`${layer}/${key}.png`),
    );

  phone.onWalletChange = (wallet) => {
    if (wallet === EMPTY_WALLET) return;
    const used = new Set(wallet.areas.flatMap((area) => keysOf(area.tiles)));
    for (const key of paid) if (!used.has(key)) paid.delete(key);
    const claimed = keysOf(wallet.paidTiles);
    for (const key of claimed.filter((key) => !paid.has(key))) {
      if (!isWhole(key, ["base", "topo", "slope"]))
        faults.push(`paid for ${key}, which is not on the disk`);
      paid.add(key);
      spent++;
    }
    if (claimed.length !== paid.size)
      faults.push("a paid tile is no longer free");

    const bought =
      wallet.purchases.filter(({ verified }) => verified).length *
      PACK_TILES.tiles500;
    const underWay = wallet.areas.filter(
      ({ status }) => status === "queued" || status === "downloading",
    );
    const reserved = underWay.flatMap((area) => keysOf(area.charged)).length;
    const balance = balanceOf(wallet);
    if (balance < 0 || balance !== bought - spent - reserved)
      faults.push(
        `balance ${balance} is not ${bought} − ${spent} − ${reserved}`,
      );

    for (const area of wallet.areas) {
      seen.add(`${area.status} ${area.failure ?? ""}`.trim());
      if (area.status !== "complete") continue;
      for (const key of keysOf(area.tiles)) {
        const hasGrid =
          !key.startsWith(`${area.maxZoom}/`) ||
          phone.disk.has(`grid/${key}.bin`);
        if (!isWhole(key, area.layers) || !hasGrid)
          faults.push(`a complete area lacks ${key}`);
      }
    }
  };
  return { faults, paid, spent: () => spent };
}

it("makes and loses no credit, and lacks no file, in 1,000 random sequences", async () => {
  const seen = new Set();
  const property = fc.asyncProperty(
    upTo(9),
    sequences,
    async (wealth, steps) => {
      const phone = offlinePhone();
      Object.assign(phone, { layerVersion: 1, filesAllowed: 0 });
      phone.onFile = (url) => {
        if (isAbsent(url)) throw new Failure("notFound");
        if (
          phone.brokenRows &&
          url.includes("base") &&
          url.endsWith(phone.brokenRows)
        )
          return new Uint8Array(9);
      };
      const books = audit(phone, seen);
      await phone.launch();
      if (wealth > 0) await phone.shop.buy("tiles500");

      for (const [name, argument] of steps) {
        await ACTIONS[name](phone, argument);
        await phone.wait();
        if (phone.isDead()) await phone.launch();
      }

      // One launch in good conditions must settle everything.
      phone.keyValueStore.failsToWrite = false;
      ACTIONS.instituteAnswers(phone, true);
      await phone.launch();

      const sales = phone.switches
        .getState()
        .storeSales.map(({ state }) => state);
      const tilesOnDisk = [...phone.disk.keys()].map(
        (path) => /\d+\/\d+\/\d+/.exec(path)[0],
      );
      expect(books.faults).toEqual([]);
      expect(sales).not.toContain("paid");
      expect(phone.balance()).toBe(
        500 * sales.filter((state) => state === "finished").length -
          books.spent(),
      );
      expect([...new Set(tilesOnDisk)].sort()).toEqual([...books.paid].sort());
      jest.clearAllTimers();
    },
  );

  await fc.assert(property, { seed: 20270107, numRuns: 1000 });
  expect([...seen].sort()).toEqual([
    "cancelled",
    "complete",
    "downloading",
    "failed",
    "failed badReply",
    "queued",
  ]);
}, 180_000);
