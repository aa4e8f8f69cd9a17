import {
  areaById,
  areaOfPlan,
  canAutoRepair,
  changeArea,
  deleteArea,
  endInterrupted,
  isoTime,
  isUnderWay,
  queueDownload,
  quoteFor,
  refusalOf,
  type Area,
  type DownloadOrder,
  type Refusal,
  type TileSet,
  type Wallet,
} from "@lavina/domain";
import type { PersistedStore } from "../../lib";
import type { TileSource } from "./fetchTile";
import { createQueue, type Queue } from "./queue";
import { createVerifier } from "./verifier";

/** "superseded": the order's area was deleted, cancelled or resumed after the confirmation. */
export type OrderRefusal =
  Refusal | { reason: "notSaved" | "costIncreased" } | { reason: "superseded" };

/** What the user saw when confirming an order. */
type Confirmation = { maxCostTiles: number; area: Area | undefined };

export type Downloader = Queue & {
  /** Debits and queues in one write. Resolves to null, or to why nothing was changed. */
  placeOrder(
    order: DownloadOrder,
    confirmation: Confirmation,
  ): Promise<OrderRefusal | null>;
  /** Fetches what these areas lack, without a debit. Resolves when the queue is empty. */
  repairAreas(areaIds: string[]): Promise<void>;
  /** Checks the files of `tiles`, and records those that are missing. */
  verifyTiles(tiles: TileSet): Promise<void>;
  remove(areaId: string): Promise<boolean>;
};

/** Imports nothing from React Native, so that benchmarks can run it in Node. */
export function createDownloader(
  wallet: PersistedStore<Wallet>,
  source: TileSource,
): Downloader {
  const verifier = createVerifier(wallet, source);
  const queue = createQueue(wallet, source, verifier);
  const now = (): string => isoTime(Date.now());
  let recovering: Promise<boolean> | null = null;

  async function recover(): Promise<boolean> {
    return (
      (await wallet.restore()) &&
      (await verifier.checkAtLaunch()) &&
      wallet.update((last) => endInterrupted(last, now()))
    );
  }

  /** The last run's accounts are closed once, before anything else is done. */
  async function isRecovered(): Promise<boolean> {
    const attempt = (recovering ??= recover());
    const isDone = await attempt;
    if (!isDone && recovering === attempt) recovering = null;
    return isDone;
  }

  async function work(): Promise<void> {
    if (await isRecovered()) await queue.work();
  }

  const cancel = async (areaId: string): Promise<boolean> =>
    (await isRecovered()) && queue.cancel(areaId);

  function findRefusal(
    state: Wallet,
    { plan, catalogue }: DownloadOrder,
    { maxCostTiles, area }: Confirmation,
  ): OrderRefusal | null {
    if (area && areaById(state, area.id)?.status !== area.status)
      return { reason: "superseded" };
    if (quoteFor(state, plan, null).costTiles > maxCostTiles)
      return { reason: "costIncreased" };
    return refusalOf(state, plan, catalogue, source.tileFiles.getFreeBytes());
  }

  return {
    live: queue.live,
    cancel,
    work,
    async placeOrder(order, confirmation) {
      if (!(await isRecovered())) return { reason: "notSaved" };
      let refusal: OrderRefusal | null = null;
      const isSaved = await wallet.update((last) => {
        const known = areaOfPlan(last, order.plan);
        if (known && isUnderWay(known)) return last;
        refusal = findRefusal(last, order, confirmation);
        return refusal ? last : queueDownload(last, order, now());
      });
      if (!isSaved) return { reason: "notSaved" };
      void queue.work();
      return refusal;
    },
    async repairAreas(areaIds) {
      if (!(await isRecovered())) return;
      await wallet.update((last) =>
        last.areas
          .filter(
            (area) => areaIds.includes(area.id) && canAutoRepair(last, area),
          )
          .reduce(
            (next, { id }) => changeArea(next, id, { status: "queued" }),
            last,
          ),
      );
      await queue.work();
    },
    verifyTiles(tiles) {
      verifier.addSuspects(tiles);
      return work();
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
