import * as Store from "expo-iap";
import { Platform } from "react-native";
import { createBilling } from "../billing";

jest.mock("expo-iap", () => ({
  ErrorCode: jest.requireActual("expo-iap").ErrorCode,
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
}));

const PURCHASE = {
  productId: "tiles500",
  transactionId: "order-1",
  purchaseToken: "token-1",
  purchaseState: "purchased",
};

const emitPurchase = (purchase) =>
  Store.purchaseUpdatedListener.mock.calls[0][0](purchase);
const emitError = (code) =>
  Store.purchaseErrorListener.mock.calls[0][0]({ code });

let billing;
beforeEach(() => {
  for (const call of Object.values(Store)) call.mockReset?.();
  Store.initConnection.mockResolvedValue(true);
  Platform.OS = "ios";
  billing = createBilling();
});

it("listens before it connects, connects once, and gives the store's own prices", async () => {
  Store.fetchProducts.mockResolvedValue([
    { id: "tiles500", displayPrice: "5,49 €" },
  ]);
  expect(Store.initConnection).not.toHaveBeenCalled();
  expect(await Promise.all([billing.getPrices(), billing.getPrices()])).toEqual(
    Array(2).fill({ tiles500: "5,49 €" }),
  );
  expect(Store.fetchProducts).toHaveBeenCalledWith({
    skus: ["tiles500", "tiles4000"],
    type: "in-app",
  });
  expect(Store.initConnection).toHaveBeenCalledTimes(1);
  expect(Store.purchaseErrorListener.mock.invocationCallOrder[0]).toBeLessThan(
    Store.initConnection.mock.invocationCallOrder[0],
  );
});

it("connects again after a failure", async () => {
  Store.initConnection.mockRejectedValueOnce({ code: "init-connection" });
  Store.requestPurchase.mockResolvedValue(PURCHASE);
  expect(await billing.purchase("tiles500")).toEqual({
    failure: "unavailable",
  });
  expect(await billing.purchase("tiles500")).toMatchObject({
    productId: "tiles500",
  });
});

describe.each([
  ["ios", "apple", "order-1", "getPendingTransactionsIOS"],
  ["android", "google", "token-1", "getAvailablePurchases"],
])("on %s", (os, store, storeTransactionId, list) => {
  const transaction = {
    store,
    storeTransactionId,
    productId: "tiles500",
    receipt: "token-1",
    isPending: false,
  };
  beforeEach(() => void (Platform.OS = os));

  it("takes a purchase from the listener, and leaves it unfinished", async () => {
    Store.requestPurchase.mockImplementation(
      async () => void setTimeout(emitPurchase, 0, PURCHASE),
    );
    expect(await billing.purchase("tiles500")).toEqual(transaction);
    expect(Store.requestPurchase).toHaveBeenCalledWith({
      type: "in-app",
      request: { apple: { sku: "tiles500" }, google: { skus: ["tiles500"] } },
    });
    expect(Store.finishTransaction).not.toHaveBeenCalled();
  });

  it("lists our unfinished transactions, and syncs the account only for Restore", async () => {
    Store[list].mockResolvedValue([
      { ...PURCHASE, purchaseState: "pending" },
      { ...PURCHASE, productId: "other" },
    ]);
    expect(await billing.getUnfinished()).toEqual([
      { ...transaction, isPending: true },
    ]);
    expect(Store.restorePurchases).not.toHaveBeenCalled();
    expect(await billing.restore()).toHaveLength(1);
    expect(Store.restorePurchases).toHaveBeenCalled();
  });

  it("finishes a pack as a consumable", async () => {
    Store[list].mockResolvedValue([
      { ...PURCHASE, transactionId: "order-0", purchaseToken: "token-0" },
      PURCHASE,
    ]);
    await billing.finish(transaction);
    expect(Store.finishTransaction.mock.calls).toEqual([
      [{ purchase: PURCHASE, isConsumable: true }],
    ]);
  });
});

it.each([
  ["user-cancelled", "cancelled"],
  ["deferred-payment", "deferred"],
  ["already-owned", "unfinished"],
  ["network-error", "unavailable"],
  ["sku-not-found", "refused"],
])(
  "reads %s as %s, from the promise or the listener",
  async (code, failure) => {
    Store.requestPurchase
      .mockRejectedValueOnce({ code })
      .mockImplementationOnce(async () => emitError(code));
    expect(await billing.purchase("tiles500")).toEqual({ failure });
    expect(await billing.purchase("tiles500")).toEqual({ failure });
  },
);

it("announces a transaction that arrives later", async () => {
  const onChange = jest.fn();
  billing.subscribe(onChange);
  Store.requestPurchase.mockRejectedValue({ code: "deferred-payment" });
  await billing.purchase("tiles500");
  emitPurchase(PURCHASE);
  expect(onChange).toHaveBeenCalledTimes(1);
});
