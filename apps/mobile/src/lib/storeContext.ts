import type { Services } from "../providers";
import { createNotices, type Notices } from "./notices";
import { createStorage, type Storage } from "./storage";

/** The dependencies of every feature's store. */
export type StoreContext = Services & { storage: Storage; notices: Notices };

export function createStoreContext(services: Services): StoreContext {
  const notices = createNotices();
  const storage = createStorage(services.keyValueStore, (failure, notice) => {
    services.logger.error("Storage failed", failure);
    if (notice) notices.show(notice);
  });
  return { ...services, storage, notices };
}
