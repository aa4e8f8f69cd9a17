import { createBulletinStore, type BulletinStore } from "../bulletin";
import {
  createNotices,
  createPositionStore,
  createStorage,
  type Notices,
  type PositionStore,
  type StoreContext,
} from "../lib";
import type { Services } from "../providers";
import { createSettingsStore, type SettingsStore } from "../settings";

export type Stores = {
  notices: Notices;
  position: PositionStore;
  settings: SettingsStore;
  bulletin: BulletinStore;
  /** Settles once all that the first screen shows has been read from storage. */
  restored: Promise<unknown>;
};

function createStores(services: Services): Stores {
  const notices = createNotices();
  const storage = createStorage(services.keyValueStore, (trouble) =>
    notices.show(`common.failure.${trouble}`),
  );
  const context: StoreContext = { ...services, storage, notices };

  const position = createPositionStore(services.location);
  const settings = createSettingsStore(context);
  const bulletin = createBulletinStore(context, { settings });

  const restored = Promise.all([settings.restore(), bulletin.restore()]);
  return { notices, position, settings, bulletin, restored };
}

const storesByServices = new WeakMap<Services, Stores>();

/** The screens and the background task share one set of stores, so neither undoes the other's work. */
export function storesFor(services: Services): Stores {
  const stores = storesByServices.get(services) ?? createStores(services);
  storesByServices.set(services, stores);
  return stores;
}
