import type { SettingsStore } from "../settings";
import type { MapStore } from "../map";
import type { ShopStore } from "../shop";
import type { Stop, StoreContext } from "../lib";
import { requiredContext } from "../providers";

export type OfflineStore = { start(): Stop };

export function createOfflineStore(
  _context: StoreContext,
  _stores: { settings: SettingsStore; map: MapStore; shop: ShopStore },
): OfflineStore {
  return { start: () => () => {} };
}

export const [OfflineProvider, useOfflineStore] =
  requiredContext<OfflineStore>("Offline");
