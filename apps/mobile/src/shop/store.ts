import type { Stop, StoreContext } from "../lib";
import { requiredContext } from "../providers";

export type ShopStore = { start(): Stop };

export function createShopStore(_context: StoreContext): ShopStore {
  return { start: () => () => {} };
}

export const [ShopProvider, useShopStore] = requiredContext<ShopStore>("Shop");
