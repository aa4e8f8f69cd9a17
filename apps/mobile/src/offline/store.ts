import {
  areaById,
  areaOfPlan,
  changeArea,
  isUnderWay,
  quoteFor,
  SECOND_MS,
  sizeRefusal,
  type AreaPlan,
  type FailureCause,
  type TileCatalogue,
  type Wallet,
} from "@lavina/domain";
import { runWithTimeout } from "@lavina/institute";
import {
  stopAll,
  type PersistedStore,
  type Stop,
  type StoreContext,
} from "../lib";
import type { MapStore } from "../map";
import { requiredContext } from "../providers";
import type { SettingsStore } from "../settings";
import { createAutoRepair } from "./autoRepair";
import { createAutoResume, type AutoResume } from "./autoResume";
import {
  createDownloader,
  type Downloader,
  type OrderRefusal,
} from "./downloader";
import { FILE_TIMEOUT_MS } from "./downloader/fetchTile";
import { getEndNotice } from "./endNotice";
import { keepAwakeDuringDownloads } from "./keepAwake";

/** A connection that is fast enough for the files must be able to start their download. */
const CATALOGUE_TIMEOUT_MS = FILE_TIMEOUT_MS;
const RETRY_FAILED_WRITE_MS = 30 * SECOND_MS;

export type DownloadRefusal =
  OrderRefusal | { reason: "noConnection"; cause: FailureCause };

export type OfflineStore = Pick<Downloader, "live" | "cancel" | "remove"> &
  Pick<AutoResume, "waitingIds"> & {
    /** Starts, resumes or renews the area with these tiles. Resolves to null, or to why not. */
    download(plan: AreaPlan, name: string): Promise<DownloadRefusal | null>;
    rename(areaId: string, name: string): Promise<boolean>;
    start(): Stop;
  };

type Dependencies = {
  settings: SettingsStore;
  map: MapStore;
  wallet: PersistedStore<Wallet>;
};

/** The only writer of the wallet's areas and files. The map derives what it draws from the wallet. */
export function createOfflineStore(
  { institute, tileFiles, connectivity, logger, notices }: StoreContext,
  { settings, map, wallet }: Dependencies,
): OfflineStore {
  const downloader = createDownloader(wallet, {
    tileFiles,
    logger,
    layerUrlTemplate: (layer) =>
      institute.getTileUrlTemplate(
        [layer],
        settings.getState().licensedRegions,
      ),
    gridUrl: institute.gridUrl,
    isTopoExpected: map.downloads.isTopoExpected,
    findMissingFiles: map.downloads.findMissingFiles,
  });
  let pendingOrderCount = 0;
  const autoRepair = createAutoRepair(
    wallet,
    map,
    downloader,
    () => pendingOrderCount > 0,
  );
  const autoResume = createAutoResume(
    wallet,
    connectivity,
    (area, maxCostTiles) => void placeOrder(area, area.name, maxCostTiles),
  );

  /** A response proves the connection before any debit, and names today's layers. */
  async function fetchCatalogue(): Promise<TileCatalogue | FailureCause> {
    if (!connectivity.isConnected()) return "unreachable";
    try {
      await runWithTimeout(() => map.catalogue.retry(), {
        operation: "Catalogue refresh",
        timeoutMs: CATALOGUE_TIMEOUT_MS,
      });
    } catch (error) {
      logger.warn("Download order failed", error);
      return "timeout";
    }
    const { cached, failure } = map.catalogue.getState();
    return failure ?? cached?.value ?? "unreachable";
  }

  async function placeOrder(
    plan: AreaPlan,
    name: string,
    maxCostTiles: number,
  ): Promise<DownloadRefusal | null> {
    const area = areaOfPlan(wallet.getState(), plan);
    pendingOrderCount++;
    const catalogue = await fetchCatalogue().finally(() => pendingOrderCount--);
    return typeof catalogue === "string"
      ? { reason: "noConnection", cause: catalogue }
      : downloader.placeOrder(
          { plan, name, catalogue },
          { maxCostTiles, area },
        );
  }

  function announceEnds(state: Wallet, previous: Wallet): void {
    for (const before of previous.areas.filter(isUnderWay)) {
      const area = areaById(state, before.id);
      if (!area || isUnderWay(area)) continue;
      const isSilent =
        autoRepair.isRepairing(area.id) ||
        autoResume.waitingIds.getState().includes(area.id);
      if (isSilent) continue;
      const { key, values } = getEndNotice(
        { wallet: previous, area: before },
        { wallet: state, area },
      );
      notices.show(key, values);
    }
  }

  return {
    live: downloader.live,
    cancel: downloader.cancel,
    remove: downloader.remove,
    waitingIds: autoResume.waitingIds,
    download: async (plan, name) =>
      sizeRefusal(plan) ??
      placeOrder(plan, name, quoteFor(wallet.getState(), plan, null).costTiles),
    rename: (areaId, name) =>
      wallet.update((last) => changeArea(last, areaId, { name })),
    start() {
      const work = (): void => void downloader.work();
      work();
      const timer = setInterval(work, RETRY_FAILED_WRITE_MS);
      return stopAll(
        // Before `announceEnds`, which reads `waitingIds`.
        autoResume.start(),
        autoRepair.start(),
        wallet.subscribe(announceEnds),
        keepAwakeDuringDownloads(wallet, logger),
        () => clearInterval(timer),
      );
    },
  };
}

export const [OfflineProvider, useOfflineStore] =
  requiredContext<OfflineStore>("Offline");
