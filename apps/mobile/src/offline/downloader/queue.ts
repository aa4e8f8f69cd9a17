import {
  areaById,
  changeArea,
  clearLitter,
  endDownload,
  filesNotHeld,
  filesToFetch,
  firstBatch,
  firstTiles,
  hasFiles,
  isoTime,
  isUnderWay,
  NO_TILES,
  recordFetched,
  sizeOf,
  SPARE_BYTES,
  type Area,
  type DownloadEnd,
  type Wallet,
} from "@lavina/domain";
import pLimit from "p-limit";
import { createStore } from "zustand";
import type { ReadonlyStore, PersistedStore } from "../../lib";
import { fetchBatch, type BatchResult, type TileSource } from "./fetchBatch";
import { pathsToRemove } from "./paths";

const TILES_PER_SWEEP = 400;
/** A download stops while there is still room to write down its refund. */
const LEAST_FREE_BYTES = SPARE_BYTES / 4;
const NO_ROOM: BatchResult = {
  files: { tiles: NO_TILES, grids: NO_TILES },
  bytes: 0,
  failure: "notSaved",
};

/** How many tiles the running download still lacks, which is ahead of the wallet within a batch. */
type LiveProgress = { areaId: string; missingCount: number } | null;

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
): Queue {
  const { tileFiles } = source;
  const live = createStore<LiveProgress>(() => null);
  const oneAtATime = pLimit(1);
  // Set and read only inside wallet changes, which run in turn: Cancel never misses a batch.
  let fetching: { areaId: string; cancel: AbortController } | null = null;
  let batchRecorded: Promise<boolean> | undefined;

  function record(
    last: Wallet,
    areaId: string,
    result: BatchResult,
    isCancelled: boolean,
  ): Wallet {
    const next = recordFetched(last, areaId, result.files, result.bytes);
    const area = areaById(next, areaId);
    const end = (how: DownloadEnd): Wallet =>
      endDownload(next, areaId, how, isoTime(Date.now()));
    if (area && !hasFiles(filesToFetch(next, area)))
      return end({ status: "complete" });
    if (isCancelled) return end({ status: "cancelled" });
    return result.failure
      ? end({ status: "failed", failure: result.failure })
      : next;
  }

  function fetchNextOf(area: Area, signal: AbortSignal): Promise<BatchResult> {
    const missing = filesToFetch(wallet.getState(), area);
    let missingCount = sizeOf(missing.tiles);
    return fetchBatch(source, {
      files: firstBatch(missing),
      layers: area.layers,
      signal,
      onTileFetched: () =>
        live.setState({ areaId: area.id, missingCount: --missingCount }, true),
    });
  }

  async function runBatch(): Promise<boolean> {
    const cancel = new AbortController();
    let picked: Area | undefined;
    const isPicked = await wallet.update((last) => {
      picked = last.areas.find(isUnderWay);
      fetching = picked ? { areaId: picked.id, cancel } : null;
      return picked?.status === "queued"
        ? changeArea(last, picked.id, { status: "downloading" })
        : last;
    });
    const area = picked;
    if (!isPicked || !area) {
      fetching = null;
      return isPicked;
    }
    const result =
      tileFiles.getFreeBytes() < LEAST_FREE_BYTES
        ? NO_ROOM
        : await fetchNextOf(area, cancel.signal);
    const isRecorded = await wallet.update((last) => {
      fetching = null;
      return record(last, area.id, result, cancel.signal.aborted);
    });
    live.setState(null, true);
    return isRecorded;
  }

  async function sweep(): Promise<boolean> {
    const { litter } = wallet.getState();
    const some = {
      tiles: firstTiles(litter.tiles, TILES_PER_SWEEP),
      grids: firstTiles(litter.grids, TILES_PER_SWEEP),
    };
    try {
      await tileFiles.remove(
        pathsToRemove(filesNotHeld(wallet.getState(), some)),
      );
    } catch {
      // They stay listed as litter, for the next try.
      return false;
    }
    return wallet.update((last) => clearLitter(last, some));
  }

  async function workOff(): Promise<void> {
    for (let canSweep = true; ;) {
      const isSweeping: boolean =
        canSweep && hasFiles(wallet.getState().litter);
      if (isSweeping) canSweep = await sweep();
      if (wallet.getState().areas.some(isUnderWay)) {
        if (!(await (batchRecorded = runBatch()))) return;
      } else if (!isSweeping) return;
    }
  }

  const work = (): Promise<void> => oneAtATime(workOff);

  return {
    live,
    work,
    async cancel(areaId) {
      let stopped: Promise<boolean> | undefined;
      const isSaved = await wallet.update((last) => {
        if (fetching?.areaId !== areaId)
          return endDownload(
            last,
            areaId,
            { status: "cancelled" },
            isoTime(Date.now()),
          );
        fetching.cancel.abort();
        stopped = batchRecorded;
        return last;
      });
      const hasEnded = (await stopped) ?? isSaved;
      if (hasEnded) void work();
      return hasEnded;
    },
  };
}
