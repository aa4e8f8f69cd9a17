import {
  areaById,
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
import { stopAll, type Stop, type StoreContext } from "../lib";
import type { MapStore } from "../map";
import { requiredContext } from "../providers";
import type { SettingsStore } from "../settings";
import type { ShopStore } from "../shop";
import {
  createDownloader,
  type Downloader,
  type OrderRefusal,
} from "./downloader";
import { shareHeldTiles } from "./heldTiles";

const ANSWER_WITHIN_MS = 10 * SECOND_MS;
const RETRY_FAILED_WRITE_MS = 30 * SECOND_MS;

export type DownloadRefusal =
  OrderRefusal | { reason: "noConnection"; cause: FailureCause };

export type OfflineStore = Pick<Downloader, "live" | "cancel" | "remove"> & {
  /** Starts, resumes or renews the area with these tiles. Resolves to null, or to why not. */
  download(plan: AreaPlan, name: string): Promise<DownloadRefusal | null>;
  rename(areaId: string, name: string): Promise<boolean>;
  start(): Stop;
};

export function createOfflineStore(
  { institute, tileFiles, connectivity, logger, notices }: StoreContext,
  {
    settings,
    map,
    shop,
  }: { settings: SettingsStore; map: MapStore; shop: ShopStore },
): OfflineStore {
  const { wallet } = shop;
  const { order, work, ...downloader } = createDownloader(wallet, {
    tileFiles,
    logger,
    layerUrlTemplate: (layer) =>
      institute.tileUrlTemplate(layer, settings.getState().licensedRegions),
    gridUrl: institute.gridUrl,
  });

  /** An answer proves the connection before any debit, and names today's layers. */
  async function askForCatalogue(): Promise<TileCatalogue | FailureCause> {
    if (!connectivity.isConnected()) return "unreachable";
    try {
      await runWithTimeout(() => map.catalogue.retry(), {
        operation: "Catalogue refresh",
        timeoutMs: ANSWER_WITHIN_MS,
      });
    } catch (error) {
      logger.warn("Download order failed", error);
      return "timeout";
    }
    const { cached, failure } = map.catalogue.getState();
    return failure ?? cached?.value ?? "unreachable";
  }

  function announceEnds(state: Wallet, previous: Wallet): void {
    for (const { id } of previous.areas.filter(isUnderWay)) {
      const area = areaById(state, id);
      if (!area || isUnderWay(area)) continue;
      const count = state.ledger.findLast(
        (entry) => entry.refId === id && Number(entry.id) >= previous.nextId,
      )?.delta;
      const unfinished = count ? "credited" : "stopped";
      notices.show(
        `offline.ended.${area.status === "complete" ? "complete" : unfinished}`,
        { name: area.name, ...(count && { count }) },
      );
    }
  }

  return {
    ...downloader,
    async download(plan, name) {
      const tooLarge = sizeRefusal(plan);
      if (tooLarge) return tooLarge;
      // Deleting an area during the catalogue request can raise the cost that the user confirmed.
      const { costTiles } = quoteFor(wallet.getState(), plan, null);
      const catalogue = await askForCatalogue();
      return typeof catalogue === "string"
        ? { reason: "noConnection", cause: catalogue }
        : order({ plan, name, catalogue }, costTiles);
    },
    rename: (areaId, name) =>
      wallet.update((last) => changeArea(last, areaId, { name })),
    start() {
      void work();
      const timer = setInterval(() => void work(), RETRY_FAILED_WRITE_MS);
      return stopAll(
        shareHeldTiles(wallet, tileFiles, map.setHeldTiles),
        wallet.subscribe(announceEnds),
        () => clearInterval(timer),
      );
    },
  };
}

export const [OfflineProvider, useOfflineStore] =
  requiredContext<OfflineStore>("Offline");
