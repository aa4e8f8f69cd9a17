import type { BulletinStore } from "../bulletin";
import type { Stop, StoreContext } from "../lib";
import { requiredContext } from "../providers";

export type WeatherStore = {
  start(): Stop;
  refreshPinned(): Promise<void>;
  clear(): Promise<void>;
};

export function createWeatherStore(
  _context: StoreContext,
  _stores: { bulletin: BulletinStore },
): WeatherStore {
  return {
    start: () => () => {},
    refreshPinned: async () => {},
    clear: async () => {},
  };
}

export const [WeatherProvider, useWeatherStore] =
  requiredContext<WeatherStore>("Weather");
