import {
  cancelDownload,
  changeArea,
  clearOrphanedFiles,
  collectTiles,
  endDownload,
  filesOutside,
  filesToFetch,
  firstBatch,
  firstTiles,
  getMissingFiles,
  hasFiles,
  isoTime,
  isUnderWay,
  NO_TILES,
  recordFetched,
  recordMissingFiles,
  sizeOf,
  SPARE_BYTES,
  uniteTiles,
  type Area,
  type DownloadEnd,
  type MapFile,
  type MapFiles,
  type TileSet,
  type Wallet,
} from "@lavina/domain";
import pLimit from "p-limit";
import { createStore } from "zustand";
import type { ReadonlyStore, PersistedStore } from "../../lib";
import { fetchBatch, type BatchResult } from "./fetchBatch";
import type { TileSource } from "./fetchTile";
import { listPathsToRemove } from "./layerOrder";
import type { Verifier } from "./verifier";

const TILES_PER_REMOVAL = 400;
/** A download stops while there is still space to write its refund. */
const MIN_FREE_BYTES = SPARE_BYTES / 4;
const NO_SPACE: BatchResult = {
  files: { tiles: NO_TILES, grids: NO_TILES },
  missing: [],
  bytes: 0,
  failure: "notSaved",
};

/** How many tiles the running download still lacks, which is ahead of the wallet within a batch. */
type LiveProgress = { areaId: string; missingCount: number } | null;

/** What the running download has given up. The area's next download tries it again. */
type Skipped = { tiles: TileSet; kinds: Set<MapFile["kind"]> };

export type Queue = {
  live: ReadonlyStore<LiveProgress>;
  /** Works until nothing is left, or until a write fails. */
  work(): Promise<void>;
  /** Resolves to whether the download has ended. */
  cancel(areaId: string): Promise<boolean>;
};

/** The one worker that touches the files, so that a removal never races with a download. */
export function createQueue(
  wallet: PersistedStore<Wallet>,
  source: TileSource,
  verifier: Verifier,
): Queue {
  const { tileFiles, logger } = source;
  const live = createStore<LiveProgress>(() => null);
  const runSerially = pLimit(1);
  // Set and read only inside wallet changes, which run in turn: Cancel never misses a batch.
  let fetching: { areaId: string; controller: AbortController } | null = null;
  let batchRecorded: Promise<boolean> | undefined;
  let skipped: Skipped = { tiles: NO_TILES, kinds: new Set() };

  function getRemainingFiles(state: Wallet, area: Area): MapFiles {
    return filesOutside(filesToFetch(state, area), {
      tiles: skipped.tiles,
      grids: NO_TILES,
    });
  }

  function recordBatch(
    last: Wallet,
    area: Area,
    { files, missing, bytes, failure }: BatchResult,
    isCancelled: boolean,
  ): Wallet {
    const fetched = recordFetched(last, area.id, files, bytes);
    const next = recordMissingFiles(fetched, missing);
    const endWith = (end: DownloadEnd): Wallet =>
      endDownload(next, area.id, end, isoTime(Date.now()));
    if (!hasFiles(getRemainingFiles(next, area)))
      return endWith({ status: "complete" });
    if (isCancelled) return endWith({ status: "cancelled" });
    return failure ? endWith({ status: "failed", failure }) : next;
  }

  function fetchNextBatch(
    area: Area,
    signal: AbortSignal,
  ): Promise<BatchResult> {
    const remaining = getRemainingFiles(wallet.getState(), area);
    let missingCount = sizeOf(remaining.tiles);
    return fetchBatch(source, {
      files: firstBatch(remaining),
      edition: area,
      downloaded: wallet.getState().downloaded,
      skippedKinds: skipped.kinds,
      signal,
      onTileFetched: () =>
        live.setState({ areaId: area.id, missingCount: --missingCount }, true),
    });
  }

  async function runBatch(): Promise<boolean> {
    const controller = new AbortController();
    let picked: Area | undefined;
    const isPicked = await wallet.update((last) => {
      picked = last.areas.find(isUnderWay);
      fetching = picked ? { areaId: picked.id, controller } : null;
      return picked?.status === "queued"
        ? changeArea(last, picked.id, { status: "downloading" })
        : last;
    });
    const area = picked;
    if (!isPicked || !area) {
      fetching = null;
      return isPicked;
    }
    if (area.status === "queued") {
      skipped = { tiles: NO_TILES, kinds: new Set() };
      live.setState(null, true);
    }
    const result =
      tileFiles.getFreeBytes() < MIN_FREE_BYTES
        ? NO_SPACE
        : await fetchNextBatch(area, controller.signal);
    const incomplete = collectTiles(result.missing.map(({ tile }) => tile));
    skipped.tiles = uniteTiles([skipped.tiles, incomplete]);
    return wallet.update((last) => {
      fetching = null;
      return recordBatch(last, area, result, controller.signal.aborted);
    });
  }

  async function removeOrphanedFiles(): Promise<boolean> {
    const { orphanedFiles } = wallet.getState();
    const files = {
      tiles: firstTiles(orphanedFiles.tiles, TILES_PER_REMOVAL),
      grids: firstTiles(orphanedFiles.grids, TILES_PER_REMOVAL),
    };
    try {
      await tileFiles.remove(
        listPathsToRemove(getMissingFiles(wallet.getState(), files)),
      );
    } catch (error) {
      logger.error("Removing orphaned map files failed", error);
      return false;
    }
    return wallet.update((last) => clearOrphanedFiles(last, files));
  }

  /** The three tasks take turns. One whose step fails is left for the next call. */
  async function drainQueue(): Promise<void> {
    const tasks = new Set([
      verifier,
      {
        hasWork: () => hasFiles(wallet.getState().orphanedFiles),
        runStep: removeOrphanedFiles,
      },
      {
        hasWork: () => wallet.getState().areas.some(isUnderWay),
        runStep: () => (batchRecorded = runBatch()),
      },
    ]);
    while ([...tasks].some((task) => task.hasWork())) {
      for (const task of tasks) {
        if (task.hasWork() && !(await task.runStep())) tasks.delete(task);
      }
    }
  }

  const work = (): Promise<void> => runSerially(drainQueue);

  return {
    live,
    work,
    async cancel(areaId) {
      let stopped: Promise<boolean> | undefined;
      const isSaved = await wallet.update((last) => {
        if (fetching?.areaId !== areaId)
          return cancelDownload(last, areaId, isoTime(Date.now()));
        fetching.controller.abort();
        stopped = batchRecorded;
        return last;
      });
      const hasEnded = (await stopped) ?? isSaved;
      if (hasEnded) void work();
      return hasEnded;
    },
  };
}
