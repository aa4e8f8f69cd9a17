import {
  balanceOf,
  EMPTY_WALLET,
  SECOND_MS,
  type ProductId,
  type Wallet,
} from "@lavina/domain";
import { createStore, useStore } from "zustand";
import {
  createRemote,
  createSaved,
  onWake,
  stopAll,
  type ReadonlyStore,
  type Remote,
  type Saved,
  type Stop,
  type StoreContext,
} from "../lib";
import { requiredContext, type Prices } from "../providers";
import { createCheckout, type Checkout } from "./checkout";
import { walletRow } from "./walletRow";

const ASK_AGAIN_WHILE_WAITING_MS = 30 * SECOND_MS;

export type ShopStore = Checkout & {
  /** The ledger, the purchases and the areas. */
  wallet: Saved<Wallet>;
  prices: Remote<Prices>;
  /** The pack that is being bought. */
  buying: ReadonlyStore<ProductId | null>;
  start(): Stop;
};

export function createShopStore(context: StoreContext): ShopStore {
  const { storage, billing, connectivity } = context;
  const wallet = createSaved(walletRow(storage), EMPTY_WALLET);
  const checkout = createCheckout(context, wallet);
  const prices = createRemote(null, () => billing.getPrices());
  const buying = createStore<ProductId | null>(() => null);
  const catchUp = (): void => void checkout.catchUp();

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
      catchUp();
      const timer = setInterval(() => {
        if (wallet.getState().purchases.some(({ verified }) => !verified))
          catchUp();
      }, ASK_AGAIN_WHILE_WAITING_MS);
      return stopAll(
        billing.subscribe(catchUp),
        onWake(connectivity, () => {
          catchUp();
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
