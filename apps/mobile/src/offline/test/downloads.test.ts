import { bytesOnPhone, Failure, sizeOf } from "@lavina/domain";
import { block, offlinePhone } from "../../../../../test/support/offline";
import { GRID, IMAGE } from "../../../../../test/support/tileFiles";

jest.useFakeTimers({
  doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
});

/** 64 + 16 + 4 + 1 + 1 + 1 tiles. */
const DAVOS = block(0, 0, 8, 8);
/** 88 tiles, of which 45 are also in DAVOS. */
const FLUELA = block(4, 0, 8, 8);

let phone;
const deltas = () => phone.wallet().ledger.map(({ delta }) => delta);
const filesOf = (layer) =>
  [...phone.disk.keys()].filter((path) => path.startsWith(layer));
const fail = (cause) => {
  throw new Failure(cause);
};

beforeEach(async () => {
  jest.clearAllTimers();
  phone = await offlinePhone().launch();
  await phone.shop.buy("tiles500");
});

describe("a download", () => {
  it("is debited before the first file, and brings every layer and its grids", async () => {
    await phone.allow(0);
    await phone.download(DAVOS);
    expect([phone.balance(), phone.disk.size]).toEqual([413, 0]);
    await phone.allow(Infinity);
    expect(phone.area("Davos")).toMatchObject({
      status: "complete",
      progress: 1,
      bytes: 87 * 5 * IMAGE.length + 23 * GRID.length,
    });
    expect([phone.disk.size, filesOf("grid/14").length]).toEqual([
      87 * 5 + 23,
      16,
    ]);
    expect(deltas()).toEqual([500, -87]);
  });

  it("is charged once for a double tap", async () => {
    await Promise.all([phone.download(DAVOS), phone.download(DAVOS)]);
    await phone.download(DAVOS);
    expect([deltas(), phone.areas().length]).toEqual([[500, -87], 1]);
  });

  it("neither charges nor fetches tiles that are on the phone", async () => {
    await phone.download(DAVOS);
    await phone.download(FLUELA, "Flüela");
    expect(deltas()).toEqual([500, -87, -43]);
    expect(new Set(phone.requests).size).toBe(phone.requests.length);
    expect(bytesOnPhone(phone.wallet())).toBe(
      [...phone.disk.values()].reduce((sum, file) => sum + file.length, 0),
    );
  });

  it("never has a tile's map on the phone without its slope", async () => {
    await phone.allow(0);
    await phone.download(DAVOS);
    for (let step = 0; step < 20; step++) {
      await phone.allow(7);
      const slopes = [...filesOf("base"), ...filesOf("topo")].map((path) =>
        path.replace(/^\w+/, "slope"),
      );
      expect(slopes.filter((path) => !phone.disk.has(path))).toEqual([]);
    }
  });

  it.each([
    [
      "over 20,000 tiles",
      block(0, 0, 128, 128),
      () => {},
      { reason: "tooLarge", tileCount: 21_840 },
    ],
    [
      "too low a balance",
      block(0, 0, 32, 32),
      () => {},
      { reason: "shortfall", neededTiles: 1365 },
    ],
    [
      "too little space",
      DAVOS,
      () => (phone.freeBytes = 109_849_999),
      { reason: "noSpace", neededBytes: 9_850_000, freeBytes: 109_849_999 },
    ],
    [
      "airplane mode",
      DAVOS,
      () => phone.switches.setState({ airplaneMode: true }),
      { reason: "noConnection", cause: "unreachable" },
    ],
    [
      "a login page",
      DAVOS,
      () => (phone.getCatalogue = async () => fail("badReply")),
      { reason: "noConnection", cause: "badReply" },
    ],
    [
      "a silent server",
      DAVOS,
      () => (phone.getCatalogue = () => new Promise(() => {})),
      { reason: "noConnection", cause: "timeout" },
    ],
    [
      "a failed write",
      DAVOS,
      () => (phone.keyValueStore.failsToWrite = true),
      { reason: "notSaved" },
    ],
  ])(
    "is refused before any debit for %s",
    async (_, plan, arrange, refusal) => {
      arrange();
      const answer = phone.download(plan);
      await phone.wait(20);
      expect(await answer).toEqual(refusal);
      expect([deltas(), phone.areas(), phone.requests]).toEqual([
        [500],
        [],
        [],
      ]);
    },
  );
});

describe("a download that ends early", () => {
  it.each([
    [
      "cancelled",
      () =>
        Promise.all(
          [1, 2].map(() => phone.offline.cancel(phone.area("Davos").id)),
        ),
    ],
    ["failed", () => phone.launch().then(phone.launch)],
  ])(
    "is %s, credits the unfetched tiles once, and resumes for the rest",
    async (status, end) => {
      await phone.allow(320);
      await phone.download(DAVOS);
      await end();
      await phone.wait();
      const fetched = filesOf("snowshoeRoutes").length;
      expect(fetched).toBeGreaterThan(40);
      expect(filesOf("slope")).toHaveLength(fetched);
      expect(phone.area("Davos")).toMatchObject({ status, doneCount: fetched });
      expect(deltas()).toEqual([500, -87, 87 - fetched]);

      await phone.allow(Infinity);
      await phone.download(phone.area("Davos"));
      expect([phone.area("Davos").status, phone.balance()]).toEqual([
        "complete",
        413,
      ]);
    },
  );

  it.each([
    ["a reset", () => fail("unreachable"), "unreachable"],
    ["a 404", () => fail("notFound"), "notFound"],
    ["a 429", () => fail("busy"), "busy"],
    ["a 500", () => fail("serverError"), "serverError"],
    [
      "a login page",
      () => Buffer.from("<!doctype html><h1>Please sign in</h1>"),
      "badReply",
    ],
    ["half a file", () => IMAGE.slice(0, -3), "badReply"],
  ])("retries %s twice, then fails", async (_, reply, failure) => {
    const isBroken = (url) => url.includes("slope/12/");
    phone.onFile = (url) => (isBroken(url) ? reply() : undefined);
    await phone.download(DAVOS);
    await phone.wait(4);
    expect(phone.requests.filter(isBroken)).toHaveLength(3);
    expect(phone.area("Davos")).toMatchObject({ status: "failed", failure });
    expect(filesOf("slope/12/")).toEqual([]);
    expect(phone.balance()).toBe(500 - filesOf("slope").length);
  });

  it("says how many tiles were credited back", async () => {
    phone.onFile = () => fail("serverError");
    await phone.download(DAVOS);
    await phone.wait(4);
    expect(phone.notices.getState().at(-1).values).toEqual({
      name: "Davos",
      count: 87,
    });
  });

  it("gives up on tiles that stall three times", async () => {
    await phone.allow(0);
    await phone.download(DAVOS);
    await phone.wait(55);
    expect(phone.area("Davos").status).toBe("downloading");
    await phone.wait(10);
    expect([phone.area("Davos").failure, phone.balance()]).toEqual([
      "timeout",
      500,
    ]);
  });

  it("does not end for a tile that comes at the third try, or for topo outside its coverage", async () => {
    let tries = 0;
    phone.onFile = (url) => {
      if (url.includes("topo")) fail("notFound");
      if (url.includes("base/10/") && ++tries < 3) fail("serverError");
    };
    await phone.download(DAVOS);
    await phone.wait(4);
    expect([phone.area("Davos").status, filesOf("topo")]).toEqual([
      "complete",
      [],
    ]);
  });

  it("stops when something else fills the phone", async () => {
    await phone.allow(10);
    await phone.download(DAVOS);
    phone.freeBytes = 1e6;
    await phone.allow(Infinity);
    expect([phone.area("Davos").failure, phone.balance()]).toEqual([
      "notSaved",
      500 - filesOf("slope").length,
    ]);
  });

  it("goes on by itself once a failed write succeeds again", async () => {
    await phone.allow(10);
    await phone.download(DAVOS);
    phone.keyValueStore.failsToWrite = true;
    await phone.allow(Infinity);
    phone.keyValueStore.failsToWrite = false;
    await phone.wait(60);
    expect([phone.area("Davos").status, phone.balance()]).toEqual([
      "complete",
      413,
    ]);
  });
});

describe("an area", () => {
  it("frees only its own files when deleted, and refunds nothing", async () => {
    await phone.download(DAVOS);
    await phone.download(FLUELA, "Flüela");
    await phone.offline.remove(phone.area("Davos").id);
    await phone.wait();
    expect([filesOf("slope").length, phone.balance()]).toEqual([
      sizeOf(FLUELA.tiles),
      370,
    ]);
    await phone.download(DAVOS);
    expect(deltas().at(-1)).toBe(-42);
  });

  it("is cancelled before it is deleted", async () => {
    await phone.allow(100);
    await phone.download(DAVOS);
    const fetched = 87 - phone.offline.live.getState().missingCount;
    await phone.offline.remove(phone.area("Davos").id);
    await phone.wait();
    expect([phone.balance(), phone.disk.size, phone.areas()]).toEqual([
      500 - fetched,
      0,
      [],
    ]);
  });

  it("loses its files at the next launch if a kill follows its deletion", async () => {
    await phone.download(DAVOS);
    phone.killAfter = 1;
    await phone.offline.remove(phone.area("Davos").id);
    await phone.wait();
    expect(phone.disk.size).toBeGreaterThan(0);
    await phone.launch();
    expect(phone.disk.size).toBe(0);
  });

  it("says that its files are gone after a restored backup, and comes back free", async () => {
    await phone.download(DAVOS);
    phone.disk.clear();
    await phone.launch();
    expect(phone.area("Davos")).toMatchObject({
      isLost: true,
      paid: true,
      bytes: 0,
    });
    expect(phone.getLayers({ z: 10, x: 540, y: 361 })).toEqual([]);
    await phone.download(phone.area("Davos"));
    expect([
      phone.area("Davos").isLost,
      filesOf("slope").length,
      deltas(),
    ]).toEqual([false, 87, [500, -87]]);
  });
});

describe("a re-download with new layers", () => {
  let old;
  beforeEach(async () => {
    phone.layerVersion = 1;
    await phone.download(DAVOS);
    old = phone.area("Davos");
    phone.layerVersion = 2;
    await phone.allow(100);
  });

  it("replaces the area in one write, with no debit", async () => {
    const written = [];
    phone.onWalletChange = () => written.push(phone.areas());
    await phone.download(old);
    expect(written[0]).toMatchObject([
      { status: "queued", paid: true, layerVersion: 2, tiles: old.tiles },
    ]);
    expect(written[0][0].id).not.toBe(old.id);
    await phone.allow(Infinity);
    expect([filesOf("skiRoutes").length, deltas()]).toEqual([87, [500, -87]]);
  });

  it("leaves the area complete in its old version when cancelled", async () => {
    await phone.download(old);
    await phone.offline.cancel(phone.area("Davos").id);
    expect(phone.area("Davos")).toMatchObject({
      status: "complete",
      progress: 1,
      layerVersion: 1,
      layers: old.layers,
    });
  });

  it("leaves a usable map when cancelled, credits nothing, and stays free", async () => {
    await phone.download(old);
    await phone.offline.cancel(phone.area("Davos").id);
    await phone.launch();
    expect([filesOf("topo").length, filesOf("slope").length]).toEqual([87, 87]);
    expect(phone.getLayers({ z: 15, x: 17287, y: 11559 })).toEqual([
      "base",
      "topo",
      "slope",
    ]);
    await phone.allow(Infinity);
    await phone.download(phone.area("Davos"));
    expect([phone.area("Davos").status, deltas()]).toEqual([
      "complete",
      [500, -87],
    ]);
  });

  it("notices an old file that a kill removed before its successor arrived", async () => {
    await phone.download(old);
    phone.disk.delete("slope/12/2160/1444.png");
    await phone.launch();
    expect(phone.getLayers({ z: 12, x: 2160, y: 1444 })).toEqual([]);
    expect(filesOf("base/12/")).toEqual([]);
    expect(phone.getLayers({ z: 11, x: 1080, y: 722 })).toContain("slope");
  });

  it("fetches older tiles anew, free, for an overlapping area", async () => {
    await phone.allow(Infinity);
    await phone.download(FLUELA, "Flüela");
    expect([filesOf("skiRoutes").length, deltas()]).toEqual([
      88,
      [500, -87, -43],
    ]);
  });
});
