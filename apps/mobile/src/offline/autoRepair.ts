import {
  canAutoRepair,
  collectTiles,
  HOUR_MS,
  type Area,
  type Wallet,
} from "@lavina/domain";
import { stopAll, type ReadonlyStore, type Stop } from "../lib";
import type { MapStore } from "../map";
import type { Downloader } from "./downloader";

/** A file that the server lacks is not asked for more often than this. */
const REPAIR_INTERVAL_MS = HOUR_MS;

export type AutoRepair = {
  isRepairing(areaId: string): boolean;
  start(): Stop;
};

/**
 * Fetches the files that complete areas lack, free of charge. A successful catalogue request
 * starts it, since that proves the connection.
 */
export function createAutoRepair(
  wallet: ReadonlyStore<Wallet>,
  { catalogue, downloads }: MapStore,
  downloader: Downloader,
  isOrderPending: () => boolean,
): AutoRepair {
  const lastAttemptMsById = new Map<string, number>();
  const repairingIds = new Set<string>();

  function isDue(area: Area): boolean {
    const lastAttemptMs = lastAttemptMsById.get(area.id) ?? -Infinity;
    return (
      Date.now() - lastAttemptMs >= REPAIR_INTERVAL_MS &&
      canAutoRepair(wallet.getState(), area)
    );
  }

  async function repairAreas(): Promise<void> {
    // The user's own downloads and any running verification come first.
    await downloader.work();
    if (isOrderPending()) return;
    const areaIds = wallet
      .getState()
      .areas.filter(isDue)
      .map(({ id }) => id);
    for (const areaId of areaIds) {
      lastAttemptMsById.set(areaId, Date.now());
      repairingIds.add(areaId);
    }
    await downloader.repairAreas(areaIds);
    areaIds.forEach((areaId) => repairingIds.delete(areaId));
  }

  return {
    isRepairing: (areaId) => repairingIds.has(areaId),
    start: () =>
      stopAll(
        catalogue.subscribe(({ isRefreshing, failure }, previous) => {
          const hasAnswered =
            previous.isRefreshing && !isRefreshing && !failure;
          if (hasAnswered && !isOrderPending()) void repairAreas();
        }),
        downloads.missingFiles.subscribe((missing) => {
          void downloader.verifyTiles(
            collectTiles(missing.map(({ tile }) => tile)),
          );
          lastAttemptMsById.clear();
          void catalogue.refresh();
        }),
      ),
  };
}
