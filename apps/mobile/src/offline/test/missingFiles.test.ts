import { collectTiles, Failure, listMissingLayers } from "@lavina/domain";
import { square } from "../../../../../test/support/caaml";
import { block, offlinePhone } from "../../../../../test/support/offline";
import { catalogueOf, IMAGE } from "../../../../../test/support/tileFiles";
import release100 from "../../../test/storedData/1.0.0.json";

jest.useFakeTimers({
  doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
});

/** 87 tiles. */
const DAVOS = block(0, 0, 8, 8);
const TILE_IN_VIEW = { z: 14, x: 8641, y: 5777 };
const SWISS_TOPO = {
  country: "CH",
  polygon: { type: "MultiPolygon", coordinates: [[square(9, 46, 2)]] },
};

let phone;
const listPaths = (layer) =>
  [...phone.disk.keys()].filter((path) => path.startsWith(layer));

function failFiles(urlPart, cause) {
  phone.onFile = (url) => {
    if (url.includes(urlPart)) throw new Failure(cause);
  };
}

async function restoreServer() {
  phone.onFile = () => undefined;
  phone.getCatalogue = async () => ({
    ...catalogueOf(2),
    topoMaps: [SWISS_TOPO],
  });
  await phone.map.catalogue.refresh();
  await phone.wait();
}

async function viewTile() {
  await phone.map.downloads.checkTiles(collectTiles([TILE_IN_VIEW]));
  await phone.wait();
}

beforeEach(async () => {
  jest.clearAllTimers();
  phone = await offlinePhone().launch();
  await phone.shop.buy("tiles500");
  await restoreServer();
});

it("fails on a 404 for topo inside the catalogue's coverage, and charges nothing for it", async () => {
  failFiles("topo", "notFound");
  await phone.download(DAVOS);
  await phone.wait(4);
  expect([phone.area("Davos").failure, phone.balance()]).toEqual([
    "notFound",
    500,
  ]);
});

describe.each(["notFound", "serverError"])(
  "route tiles that fail with %s",
  (cause) => {
    beforeEach(async () => {
      failFiles("skiRoutes/14/", cause);
      await phone.download(DAVOS);
      await phone.wait(4);
    });

    it("do not stop the slope tiles", () => {
      expect(phone.area("Davos")).toMatchObject({
        status: "complete",
        isLost: false,
      });
      expect(listPaths("slope")).toHaveLength(87);
    });

    it("are named as missing", () => {
      expect(listMissingLayers(phone.wallet(), phone.area("Davos"))).toEqual([
        "skiRoutes",
      ]);
      expect(phone.notices.getState().at(-1).key).toBe(
        "offline.ended.incomplete",
      );
    });

    it("are fetched later, alone and free", async () => {
      phone.requests = [];
      await restoreServer();
      expect([listPaths("skiRoutes").length, phone.balance()]).toEqual([
        87, 413,
      ]);
      expect(
        phone.requests.filter((url) => !url.includes("skiRoutes")),
      ).toEqual([]);
    });
  },
);

describe("without signal, an area that has lost", () => {
  beforeEach(async () => {
    await phone.download(DAVOS);
    phone.getCatalogue = () => Promise.reject(new Failure("unreachable"));
  });

  describe("all slope files but the first and the last", () => {
    beforeEach(async () => {
      listPaths("slope")
        .sort()
        .slice(1, -1)
        .forEach((path) => phone.disk.delete(path));
      await viewTile();
    });

    it("counts none of those tiles as downloaded once one is viewed", () => {
      expect(phone.area("Davos")).toMatchObject({ isLost: true, doneCount: 2 });
    });

    it("keeps no base file that would hide the server's slope", () => {
      expect(listPaths("base")).toHaveLength(2);
    });

    it("gets them back free when the server answers", async () => {
      await restoreServer();
      expect([listPaths("slope").length, phone.balance()]).toEqual([87, 413]);
    });
  });

  it.each(["topo", "skiRoutes"])(
    "a %s file keeps that tile's other layers",
    async (layer) => {
      const expected = phone
        .getLayers(TILE_IN_VIEW)
        .filter((other) => other !== layer);
      phone.disk.delete(`${layer}/14/8641/5777.png`);
      await viewTile();
      expect(phone.getLayers(TILE_IN_VIEW)).toEqual(expected);
    },
  );
});

it("does not fetch a wholly lost area unasked", async () => {
  await phone.download(DAVOS);
  phone.disk.clear();
  await phone.launch();
  await restoreServer();
  expect(phone.disk.size).toBe(0);
});

it("adds only the coarse grids to an area of release 1.0.0, free and without a toast", async () => {
  phone.keyValueStore.rows.set(
    "lavina/wallet",
    release100.rows["lavina/wallet"],
  );
  release100.tilePaths.forEach((path) => phone.disk.set(path, IMAGE));
  await phone.launch();
  await restoreServer();
  expect(
    phone.requests.map((url) => url.split("/").slice(-4, -2).join("/")),
  ).toEqual(["grid/10", "grid/11"]);
  expect(phone.balance()).toBe(497);
  expect(JSON.stringify(phone.notices.getState())).not.toContain("offline.");
});
