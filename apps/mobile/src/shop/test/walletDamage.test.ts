import { balanceOf, quoteFor } from "@lavina/domain";
import fc from "fast-check";
import { block, offlinePhone } from "../../../../../test/support/offline";
import { storeContext } from "../../../../../test/support/phone";
import { walletWith } from "../../../../../test/support/wallet";
import { openWalletRow } from "../walletRow";

jest.useFakeTimers({
  doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
});

const PLANS = [block(0, 0, 2, 2), block(64, 0, 2, 2)];

function editStoredWallet({ rows }, edit) {
  const stored = JSON.parse(rows.get("lavina/wallet"));
  edit(stored.data);
  rows.set("lavina/wallet", JSON.stringify(stored));
}

describe("a wallet with two downloaded areas", () => {
  let phone, original, firstAreaPaths;
  beforeEach(async () => {
    phone = await offlinePhone().launch();
    await phone.shop.buy("tiles4000");
    await phone.download(PLANS[0], "First");
    firstAreaPaths = [...phone.disk.keys()];
    await phone.download(PLANS[1], "Second");
    original = phone.wallet();
  });

  function restartWithDamage(edit) {
    editStoredWallet(phone.keyValueStore, edit);
    return phone.launch();
  }

  it.each([
    ["an area's date", ({ areas }) => (areas[1].createdAt = "yesterday")],
    ["an area's layer id", ({ areas }) => areas[1].layers.push("sledRoutes")],
    ["a ledger entry's date", ({ ledger }) => (ledger[0].at = null)],
    ["a credit's amount", ({ ledger }) => (ledger[0].delta = "many")],
  ])(
    "keeps its balance, purchases and areas when %s is invalid",
    async (_, edit) => {
      await restartWithDamage(edit);
      expect(phone.balance()).toBe(balanceOf(original));
      expect(phone.wallet().purchases).toEqual(original.purchases);
      expect(phone.areas()).toMatchObject([
        { name: "First", progress: 1 },
        { name: "Second", progress: 1 },
      ]);
    },
  );

  describe("of which one has invalid tiles", () => {
    beforeEach(() => restartWithDamage(({ areas }) => (areas[1].tiles = null)));

    it("keeps the ledger and the other area", () => {
      expect(phone.wallet()).toMatchObject({ areas: [{ name: "First" }] });
      expect(phone.wallet().ledger).toEqual(original.ledger);
    });

    it("deletes the lost area's files", () => {
      expect([...phone.disk.keys()]).toEqual(firstAreaPaths);
    });

    it("quotes the lost area as free", () => {
      expect(quoteFor(phone.wallet(), PLANS[1], null).costTiles).toBe(0);
    });
  });
});

it("loses no credit and at most one area to any one invalid field", () => {
  const wallet = walletWith({ plans: PLANS });
  const fieldPaths = ["ledger", "purchases", "areas"].flatMap((list) =>
    wallet[list].flatMap((item, index) =>
      Object.keys(item).map((field) => [list, index, field]),
    ),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...fieldPaths),
      fc.constantFrom(undefined, null, {}, [{}]),
      async ([list, index, field], invalid) => {
        const { storage, keyValueStore } = storeContext();
        const row = openWalletRow(storage);
        await row.write(wallet);
        editStoredWallet(
          keyValueStore,
          (stored) => (stored[list][index][field] = invalid),
        );
        const salvaged = await row.read();
        expect(balanceOf(salvaged)).toBeGreaterThanOrEqual(balanceOf(wallet));
        expect(balanceOf(salvaged)).toBeLessThanOrEqual(4000);
        expect(salvaged.areas.length).toBeGreaterThanOrEqual(1);
      },
    ),
    { seed: 12, numRuns: 300 },
  );
});
