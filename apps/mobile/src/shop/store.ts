import {
  balanceOf,
  EMPTY_WALLET,
  SECOND_MS,
  type ProductId,
  type Wallet,
} from "@lavina/domain";
import { createStore, useStore } from "zustand";
import {
  createQuery,
  createPersistedStore,
  onForegroundOrReconnect,
  stopAll,
  type ReadonlyStore,
  type Query,
  type PersistedStore,
  type Stop,
  type StoreContext,
} from "../lib";
import { requiredContext, type Prices } from "../providers";
import { createCheckout, type Checkout } from "./checkout";
import { openWalletRow } from "./walletRow";

const RECONCILE_INTERVAL_MS = 30 * SECOND_MS;

export type ShopStore = Checkout & {
  /** The ledger, the purchases and the areas. */
  wallet: PersistedStore<Wallet>;
  prices: Query<Prices>;
  /** The pack that is being bought. */
  buying: ReadonlyStore<ProductId | null>;
  start(): Stop;
};

export function createShopStore(context: StoreContext): ShopStore {
  const { storage, billing, connectivity, logger } = context;
  const wallet = createPersistedStore(openWalletRow(storage), EMPTY_WALLET);
  const checkout = createCheckout(context, wallet);
  const prices = createQuery({ logger, fetchValue: () => billing.getPrices() });
  const buying = createStore<ProductId | null>(() => null);
  const reconcileTransactions = (): void =>
    void checkout.reconcileTransactions();

  return {
    ...checkout,
    wallet,
    prices,
    buying,
    async buy(productId) {
      if (buying.getState()) return;
      buying.setState(productId, true);
      await checkout.buy(productId).finally(() => buying.setState(null, true));
    },
    start() {
      reconcileTransactions();
      const timer = setInterval(() => {
        const isWaiting =
          checkout.unrecorded.getState().length > 0 ||
          wallet.getState().purchases.some(({ verified }) => !verified);
        if (isWaiting) reconcileTransactions();
      }, RECONCILE_INTERVAL_MS);
      return stopAll(
        billing.subscribe(reconcileTransactions),
        onForegroundOrReconnect(connectivity, () => {
          reconcileTransactions();
          if (prices.getState().failure) void prices.refresh();
        }),
        () => clearInterval(timer),
      );
    },
  };
}

export const [ShopProvider, useShopStore] = requiredContext<ShopStore>("Shop");

export function useWallet<Selected>(
  select: (wallet: Wallet) => Selected,
): Selected {
  return useStore(useShopStore().wallet, select);
}

export function useBalance(): number {
  return useWallet(balanceOf);
}
