import { balanceOf, EMPTY_WALLET, sizeOf } from "@lavina/domain";
import { block, offlinePhone } from "../../../../../test/support/offline";
import { IMAGE } from "../../../../../test/support/tileFiles";
import { walletWith } from "../../../../../test/support/wallet";

jest.useFakeTimers({
  doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
});

let phone;
const sales = () =>
  phone.switches.getState().storeSales.map(({ state }) => state);
const notices = () => phone.notices.getState().map(({ key }) => key);
const unreachable = () => Promise.reject(new Error("No signal"));

beforeEach(async () => {
  jest.clearAllTimers();
  phone = await offlinePhone().launch();
});

it("credits only after the institute's confirmation, and finishes only after that", async () => {
  const steps = [];
  phone.confirmPurchase = async () =>
    steps.push(["confirm", phone.balance(), ...sales()]) > 0;
  phone.onWalletChange = () =>
    steps.push(["write", phone.balance(), ...sales()]);
  await Promise.all([phone.shop.buy("tiles4000"), phone.shop.buy("tiles4000")]);
  expect(steps).toEqual([
    ["write", 0],
    ["write", 0, "paid"],
    ["confirm", 0, "paid"],
    ["write", 4000, "paid"],
  ]);
  expect(sales()).toEqual(["finished"]);
});

it("ignores a duplicate transaction, and Restore says that it found nothing", async () => {
  phone.switches.setState({ storeRepeats: true });
  await phone.shop.buy("tiles500");
  expect(await phone.shop.restore()).toEqual({ found: "nothing" });
  await phone.launch();
  expect([phone.balance(), phone.wallet().purchases.length]).toEqual([500, 1]);
});

it.each([
  ["cancelled", []],
  ["refused", ["shop.failure.refused"]],
  ["unavailable", ["shop.failure.unavailable"]],
])("changes nothing when the store says %s", async (storeOutcome, told) => {
  phone.switches.setState({ storeOutcome });
  await phone.shop.buy("tiles500");
  expect([phone.wallet(), notices()]).toEqual([EMPTY_WALLET, told]);
});

it("neither credits nor finishes a purchase that the institute rejects", async () => {
  phone.confirmPurchase = async () => false;
  await phone.shop.buy("tiles500");
  expect([
    phone.balance(),
    phone.wallet().purchases,
    sales(),
    notices(),
  ]).toEqual([0, [], ["paid"], ["shop.failure.rejected"]]);
  expect(await phone.shop.restore()).toEqual({ found: "rejected" });
});

it.each([
  ["paid", 500, 1],
  ["refused", 0, 0],
])(
  "waits for a pending purchase across a restart, until it is %s",
  async (storeOutcome, balance, count) => {
    phone.switches.setState({ storeOutcome: "pending" });
    await phone.shop.buy("tiles500");
    await phone.launch();
    expect(phone.wallet().purchases).toMatchObject([
      { isPending: true, verified: false },
    ]);
    expect(await phone.shop.restore()).toEqual({ found: "waiting" });
    phone.switches.setState({ storeOutcome });
    await phone.wait();
    expect([phone.balance(), phone.wallet().purchases.length]).toEqual([
      balance,
      count,
    ]);
  },
);

it("says when a pending purchase is declined", async () => {
  phone.switches.setState({ storeOutcome: "pending" });
  await phone.shop.buy("tiles500");
  phone.switches.setState({ storeOutcome: "refused" });
  await phone.wait();
  expect(notices()).toEqual(["shop.failure.declined"]);
});

it.each([
  ["by itself", () => phone.wait(30)],
  ["at the next launch", () => phone.launch()],
  [
    "by Restore",
    async () =>
      expect(await phone.shop.restore()).toEqual({
        found: "credited",
        tiles: 500,
      }),
  ],
])("credits a paid but unconfirmed purchase %s", async (_, later) => {
  phone.confirmPurchase = unreachable;
  await phone.shop.buy("tiles500");
  expect(phone.wallet().purchases).toMatchObject([
    { isPending: false, verified: false },
  ]);
  phone.confirmPurchase = async () => true;
  await later();
  expect([phone.balance(), sales()]).toEqual([500, ["finished"]]);
});

// Step 1 is the write check, and step 2 the payment.
it.each([2, 3, 4])(
  "credits once when the app is killed after step %i",
  async (steps) => {
    phone.killAfter = steps;
    void phone.shop.buy("tiles500");
    await phone.wait();
    expect(phone.isDead()).toBe(true);
    await phone.launch();
    expect([phone.balance(), sales()]).toEqual([500, ["finished"]]);
  },
);

it("waits for a parent's approval until it comes, or for a day", async () => {
  const { purchase } = phone.billing;
  phone.billing.purchase = async () => ({ failure: "deferred" });
  await phone.shop.buy("tiles500");
  await phone.shop.buy("tiles4000");
  await purchase("tiles500");
  await phone.launch();
  expect(phone.wallet().purchases).toMatchObject([
    { tiles: 4000, verified: false },
    { tiles: 500, verified: true },
  ]);
  jest.setSystemTime(Date.now() + 25 * 3_600_000);
  await phone.wait(30);
  expect([phone.wallet().purchases.length, phone.balance()]).toEqual([1, 500]);
});

it("does not open the store while the wallet cannot be written", async () => {
  phone.keyValueStore.failsToWrite = true;
  await phone.shop.buy("tiles500");
  expect(sales()).toEqual([]);
  expect(notices()).toContain("shop.failure.notWritable");
});

describe("a purchase during which writes start to fail", () => {
  beforeEach(async () => {
    const { purchase } = phone.billing;
    phone.billing.purchase = (productId) => {
      phone.keyValueStore.failsToWrite = true;
      return purchase(productId);
    };
    await phone.shop.buy("tiles500");
  });

  it("stays with the store, and is listed as unrecorded", async () => {
    await phone.wait(30);
    expect(sales()).toEqual(["paid"]);
    expect(phone.shop.unrecorded.getState()).toMatchObject([
      { productId: "tiles500" },
    ]);
  });

  it("is credited without a restart once writes succeed", async () => {
    phone.keyValueStore.failsToWrite = false;
    await phone.wait(30);
    expect([phone.balance(), sales()]).toEqual([500, ["finished"]]);
    expect(phone.shop.unrecorded.getState()).toEqual([]);
  });

  it("is credited after a restart", async () => {
    phone.keyValueStore.failsToWrite = false;
    await phone.launch();
    expect(phone.balance()).toBe(500);
  });
});

it("sells nothing and overwrites nothing while the ledger cannot be read", async () => {
  await phone.shop.buy("tiles500");
  phone.keyValueStore.failsToRead = true;
  await phone.launch();
  await phone.shop.buy("tiles4000");
  phone.keyValueStore.failsToRead = false;
  await phone.launch();
  expect([phone.balance(), sales()]).toEqual([500, ["finished"]]);
});

it("quarantines a wallet that is not JSON", async () => {
  phone.keyValueStore.rows.set(
    "lavina/wallet",
    '{"format":1,"data":{"ledger":[',
  );
  await phone.launch();
  expect([...phone.keyValueStore.rows.keys()]).toEqual([
    expect.stringMatching(/^damaged\/lavina\/wallet/),
  ]);
  expect(notices()).toEqual(["common.quarantined"]);
});

it("stores 50 of the largest areas and years of history in one row", async () => {
  const plans = Array.from({ length: 50 }, (_, index) =>
    block(192 * index, 0, 120, 120, 16),
  );
  const wallet = walletWith({
    plans,
    cancelsPerArea: 26,
    name: "Grosser Ärger ".repeat(8),
  });
  expect(wallet.ledger.length).toBeGreaterThan(2000);
  expect(wallet.ledger[0].refId).toBe("earlier");
  expect(balanceOf(wallet)).toBe(
    wallet.purchases.length * 4000 - 50 * sizeOf(plans[0].tiles),
  );

  expect(await phone.shop.wallet.update(() => wallet)).toBe(true);
  phone.disk.set("base/10/540/361.png", IMAGE);
  phone.disk.has = () => true;
  await phone.launch();
  expect(phone.wallet()).toEqual(wallet);
});
