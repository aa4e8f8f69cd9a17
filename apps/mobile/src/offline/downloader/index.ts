import {
  areaOfPlan,
  deleteArea,
  endInterrupted,
  forgetFiles,
  isoTime,
  isUnderWay,
  queueDownload,
  quoteFor,
  refusalOf,
  type DownloadOrder,
  type Refusal,
  type Wallet,
} from "@lavina/domain";
import type { PersistedStore } from "../../lib";
import type { TileSource } from "./fetchBatch";
import { findLostFiles } from "./lostFiles";
import { createQueue, type Queue } from "./queue";

export type OrderRefusal = Refusal | { reason: "notSaved" | "costIncreased" };

export type Downloader = Queue & {
  /** Debits and queues in one write. Resolves to null, or to why nothing was changed. */
  order(
    order: DownloadOrder,
    maxCostTiles: number,
  ): Promise<OrderRefusal | null>;
  remove(areaId: string): Promise<boolean>;
};

/** Imports nothing from React Native, so that benchmarks can run it in Node. */
export function createDownloader(
  wallet: PersistedStore<Wallet>,
  source: TileSource,
): Downloader {
  const queue = createQueue(wallet, source);
  const now = (): string => isoTime(Date.now());
  let recovering: Promise<boolean> | null = null;

  async function recover(): Promise<boolean> {
    if (!(await wallet.restore())) return false;
    const lost = await findLostFiles(wallet.getState(), source.tileFiles);
    return wallet.update((last) =>
      endInterrupted(forgetFiles(last, lost), now()),
    );
  }

  /** The last run's accounts are closed once, before anything else is done. */
  async function isRecovered(): Promise<boolean> {
    const attempt = (recovering ??= recover());
    const isDone = await attempt;
    if (!isDone && recovering === attempt) recovering = null;
    return isDone;
  }

  const cancel = async (areaId: string): Promise<boolean> =>
    (await isRecovered()) && queue.cancel(areaId);

  return {
    live: queue.live,
    cancel,
    async work() {
      if (await isRecovered()) await queue.work();
    },
    async order(order, maxCostTiles) {
      if (!(await isRecovered())) return { reason: "notSaved" };
      let refusal: OrderRefusal | null = null;
      const isSaved = await wallet.update((last) => {
        const known = areaOfPlan(last, order.plan);
        if (known && isUnderWay(known)) return last;
        const { costTiles } = quoteFor(last, order.plan, null);
        refusal =
          costTiles > maxCostTiles
            ? { reason: "costIncreased" }
            : refusalOf(
                last,
                order.plan,
                order.catalogue,
                source.tileFiles.getFreeBytes(),
              );
        return refusal ? last : queueDownload(last, order, now());
      });
      if (!isSaved) return { reason: "notSaved" };
      void queue.work();
      return refusal;
    },
    async remove(areaId) {
      const isRemoved =
        (await cancel(areaId)) &&
        (await wallet.update((last) => deleteArea(last, areaId, now())));
      if (isRemoved) void queue.work();
      return isRemoved;
    },
  };
}
