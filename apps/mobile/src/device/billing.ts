import {
  PRODUCT_IDS,
  type ProductId,
  type StoreTransaction,
} from "@lavina/domain";
import * as Store from "expo-iap";
import { Platform } from "react-native";
import type { Billing, PurchaseFailure } from "../providers";

type Result = Awaited<ReturnType<Billing["purchase"]>>;

const FAILURES: Partial<Record<string, PurchaseFailure>> = {
  [Store.ErrorCode.UserCancelled]: "cancelled",
  [Store.ErrorCode.DeferredPayment]: "deferred",
  [Store.ErrorCode.Pending]: "deferred",
  [Store.ErrorCode.AlreadyOwned]: "unfinished",
  [Store.ErrorCode.DuplicatePurchase]: "unfinished",
  [Store.ErrorCode.BillingUnavailable]: "unavailable",
  [Store.ErrorCode.IapNotAvailable]: "unavailable",
  [Store.ErrorCode.NetworkError]: "unavailable",
  [Store.ErrorCode.NotPrepared]: "unavailable",
  [Store.ErrorCode.ServiceDisconnected]: "unavailable",
  [Store.ErrorCode.ServiceError]: "unavailable",
  [Store.ErrorCode.ServiceTimeout]: "unavailable",
};

function transactionsOf(purchases: Store.Purchase[]): StoreTransaction[] {
  const isApple = Platform.OS === "ios";
  return purchases.flatMap((purchase): StoreTransaction[] => {
    const productId = PRODUCT_IDS.find((id) => id === purchase.productId);
    // Google's order number is missing while a purchase is pending, but its token never changes.
    const storeTransactionId = isApple
      ? purchase.transactionId
      : purchase.purchaseToken;
    if (!productId || !storeTransactionId) return [];
    return [
      {
        storeTransactionId,
        productId,
        store: isApple ? "apple" : "google",
        receipt: purchase.purchaseToken ?? "",
        isPending: purchase.purchaseState !== "purchased",
      },
    ];
  });
}

export function createBilling(): Billing {
  const listeners = new Set<() => void>();
  let attempt: { productId: ProductId; settle(result: Result): void } | null =
    null;
  let isListening = false;
  let connecting: Promise<boolean> | null = null;

  function receive(purchase: Store.Purchase): void {
    const [transaction] = transactionsOf([purchase]);
    if (transaction && transaction.productId === attempt?.productId)
      attempt.settle(transaction);
    else listeners.forEach((listener) => listener());
  }

  function resultOf(error: { code?: string }): Result {
    const failure = FAILURES[error.code ?? ""] ?? "refused";
    if (failure === "unavailable") connecting = null;
    return { failure };
  }

  /** After any failure, the next call connects anew. */
  async function connected<Value>(ask: () => Promise<Value>): Promise<Value> {
    if (!isListening) {
      // Android hands over its queued events while connecting, so the listeners come first.
      Store.purchaseUpdatedListener(receive);
      Store.purchaseErrorListener((error) => attempt?.settle(resultOf(error)));
      isListening = true;
    }
    try {
      if (!(await (connecting ??= Store.initConnection())))
        throw new Error("The store did not connect.");
      return await ask();
    } catch (error) {
      connecting = null;
      throw error;
    }
  }

  const listPurchases = (): Promise<Store.Purchase[]> =>
    connected<Store.Purchase[]>(() =>
      Platform.OS === "ios"
        ? Store.getPendingTransactionsIOS()
        : Store.getAvailablePurchases(),
    );
  const getUnfinished = async (): Promise<StoreTransaction[]> =>
    transactionsOf(await listPurchases());

  // The outcome may come to a listener, to the promise, or to both. The first one counts.
  function request(productId: ProductId): Promise<Result> {
    return new Promise<Result>((settle) => {
      attempt = { productId, settle };
      Store.requestPurchase({
        type: "in-app",
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      }).then(
        (purchases) =>
          transactionsOf([purchases ?? []].flat())
            .filter((transaction) => transaction.productId === productId)
            .forEach(settle),
        (error: { code?: string }) => settle(resultOf(error)),
      );
    }).finally(() => (attempt = null));
  }

  return {
    getUnfinished,
    async getPrices() {
      const products = await connected(() =>
        Store.fetchProducts({ skus: [...PRODUCT_IDS], type: "in-app" }),
      );
      return Object.fromEntries(
        (products ?? []).map(({ id, displayPrice }) => [id, displayPrice]),
      );
    },
    purchase: (productId) =>
      connected(() => request(productId)).catch(() => ({
        failure: "unavailable",
      })),
    async restore() {
      await connected(() => Store.restorePurchases());
      return getUnfinished();
    },
    async finish({ storeTransactionId }) {
      const purchase = (await listPurchases()).find(
        (listed) =>
          transactionsOf([listed])[0]?.storeTransactionId ===
          storeTransactionId,
      );
      // Without `isConsumable`, Google would never sell the pack again.
      if (purchase)
        await Store.finishTransaction({ purchase, isConsumable: true });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
