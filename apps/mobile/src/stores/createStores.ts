import { createStore } from "zustand";
import {
  createBulletinStore,
  createOverviewStore,
  type BulletinStore,
  type OverviewStore,
} from "../bulletin";
import {
  createPositionStore,
  createStoreContext,
  type Notices,
  type PositionStore,
  type ReadonlyStore,
} from "../lib";
import type { Services } from "../providers";
import { createSettingsStore, type SettingsStore } from "../settings";
import { createWeatherStore, type WeatherStore } from "../weather";
import { createKnowledgeStore, type KnowledgeStore } from "../knowledge";
import { createMapStore, type MapStore } from "../map";
import { createShopStore, type ShopStore } from "../shop";
import { createOfflineStore, type OfflineStore } from "../offline";
import { createToursStore, type ToursStore } from "../tours";

export type Stores = {
  notices: Notices;
  position: PositionStore;
  settings: SettingsStore;
  bulletin: BulletinStore;
  overview: OverviewStore;
  weather: WeatherStore;
  knowledge: KnowledgeStore;
  map: MapStore;
  shop: ShopStore;
  offline: OfflineStore;
  tours: ToursStore;
  /** Settles once all that the first screen shows has been read from storage. */
  restored: Promise<unknown>;
  /** Whether `restored` has settled, which the first render must read synchronously. */
  isRestored: ReadonlyStore<boolean>;
};

function createStores(services: Services): Stores {
  const context = createStoreContext(services);
  const position = createPositionStore(services.location);
  const settings = createSettingsStore(context);
  const bulletin = createBulletinStore(context, { settings });
  const overview = createOverviewStore(context, { bulletin });
  const weather = createWeatherStore(context, { bulletin });
  const knowledge = createKnowledgeStore(context, { settings });
  const shop = createShopStore(context);
  const { wallet } = shop;
  const map = createMapStore(context, { settings, bulletin, wallet });
  const offline = createOfflineStore(context, { settings, map, wallet });
  const tours = createToursStore(context, { bulletin, weather });

  const isRestored = createStore(() => false);
  const restored = Promise.all([
    settings.restore(),
    bulletin.restore(),
    overview.isHintDismissed.restore(),
  ]).finally(() => isRestored.setState(true));
  return {
    notices: context.notices,
    position,
    settings,
    bulletin,
    overview,
    weather,
    knowledge,
    map,
    shop,
    offline,
    tours,
    restored,
    isRestored,
  };
}

const storesByServices = new WeakMap<Services, Stores>();

/** The screens and the background task share one set of stores, so neither undoes the other's work. */
export function storesFor(services: Services): Stores {
  const stores = storesByServices.get(services) ?? createStores(services);
  storesByServices.set(services, stores);
  return stores;
}
