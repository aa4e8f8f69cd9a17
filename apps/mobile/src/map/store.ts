import type { SettingsStore } from "../settings";
import type { Stop, StoreContext } from "../lib";
import { requiredContext } from "../providers";

export type MapStore = { start(): Stop };

export function createMapStore(
  _context: StoreContext,
  _stores: { settings: SettingsStore },
): MapStore {
  return { start: () => () => {} };
}

export const [MapProvider, useMapStore] = requiredContext<MapStore>("Map");
