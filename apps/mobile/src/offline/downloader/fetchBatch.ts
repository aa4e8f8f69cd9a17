import {
  getFailureCause,
  collectTiles,
  fillTemplate,
  getGridPath,
  hasTile,
  listTiles,
  SECOND_MS,
  tilesWithin,
  uniteTiles,
  type FailureCause,
  type MapFiles,
  type Tile,
  type TileLayer,
} from "@lavina/domain";
import {
  describeFileRequest,
  isWholeGrid,
  isWholeImage,
  runWithTimeout,
} from "@lavina/institute";
import pLimit from "p-limit";
import type { FileRequest, Logger, TileFiles } from "../../providers";
import { layerPath, slopeFirst } from "./paths";

export const TILES_AT_ONCE = 8;
const STALLED_AFTER_MS = 20 * SECOND_MS;
const PAUSES_BEFORE_RETRY_MS = [0.5 * SECOND_MS, 2 * SECOND_MS];

export type TileSource = {
  tileFiles: TileFiles;
  logger: Logger;
  layerUrlTemplate(layer: TileLayer): string;
  gridUrl(tile: Tile): string;
};

type Batch = {
  files: MapFiles;
  layers: TileLayer[];
  signal: AbortSignal;
  onTileFetched(): void;
};

/** `files` holds only the tiles that came whole. */
export type BatchResult = {
  files: MapFiles;
  bytes: number;
  failure: FailureCause | null;
};

type Request = FileRequest & { mayBeAbsent?: boolean };

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
async function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  await runWithTimeout(() => new Promise(() => undefined), {
    operation: "Retry delay",
    timeoutMs: delayMs,
    signal,
  }).catch(() => undefined);
}

async function fetchFile(
  tileFiles: TileFiles,
  request: Request,
  signal: AbortSignal,
): Promise<number> {
  let download: Promise<number> | undefined;
  try {
    return await runWithTimeout(
      (downloadSignal) =>
        (download = tileFiles.download(request, downloadSignal)),
      {
        operation: describeFileRequest(request.url),
        timeoutMs: STALLED_AFTER_MS,
        signal,
      },
    );
  } catch (error) {
    // An aborted download may still be moving its file, which must not outlast the batch.
    await Promise.allSettled([download]);
    if (request.mayBeAbsent && getFailureCause(error) === "notFound") return 0;
    throw error;
  }
}

/** A retry goes on from the file that failed. */
async function fetchTile(
  tileFiles: TileFiles,
  requests: Request[],
  signal: AbortSignal,
): Promise<number> {
  const pausesMs = [...PAUSES_BEFORE_RETRY_MS];
  let bytes = 0;
  for (let request = requests.shift(); request;) {
    try {
      bytes += await fetchFile(tileFiles, request, signal);
      request = requests.shift();
    } catch (error) {
      const pauseMs = pausesMs.shift();
      if (signal.aborted || pauseMs === undefined) throw error;
      await waitForDelay(pauseMs, signal);
    }
  }
  return bytes;
}

function requestsFor(
  source: TileSource,
  tile: Tile,
  { files, layers }: Batch,
): Request[] {
  const requests: Request[] = slopeFirst(
    hasTile(files.tiles, tile) ? layers : [],
  ).map((layer) => ({
    url: fillTemplate(source.layerUrlTemplate(layer), tile),
    path: layerPath(layer, tile),
    isWhole: isWholeImage,
    mayBeAbsent: layer === "topo",
  }));
  if (hasTile(files.grids, tile))
    requests.push({
      url: source.gridUrl(tile),
      path: getGridPath(tile),
      isWhole: isWholeGrid,
    });
  return requests;
}

/** Stops at the first tile that fails for good. Never rejects, and writes nothing after it ends. */
export async function fetchBatch(
  source: TileSource,
  batch: Batch,
): Promise<BatchResult> {
  const { files, signal } = batch;
  const work = new AbortController();
  if (signal.aborted) work.abort();
  signal.addEventListener("abort", () => work.abort());
  const fetched: Tile[] = [];
  let bytes = 0;
  let failure: FailureCause | null = null;

  await pLimit(TILES_AT_ONCE).map(
    listTiles(uniteTiles([files.tiles, files.grids])),
    async (tile) => {
      try {
        const tileBytes = await fetchTile(
          source.tileFiles,
          requestsFor(source, tile, batch),
          work.signal,
        );
        bytes += tileBytes;
        fetched.push(tile);
        if (hasTile(files.tiles, tile)) batch.onTileFetched();
      } catch (error) {
        if (!work.signal.aborted) {
          source.logger.warn("Tile download failed", error);
          failure = getFailureCause(error);
        }
        work.abort();
      }
    },
  );

  const whole = collectTiles(fetched);
  return {
    files: {
      tiles: tilesWithin(whole, files.tiles),
      grids: tilesWithin(whole, files.grids),
    },
    bytes,
    failure,
  };
}
