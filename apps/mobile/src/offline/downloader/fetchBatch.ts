import {
  causeOf,
  collectTiles,
  Failure,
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
import { isWholeGrid, isWholeImage } from "@lavina/institute";
import pLimit from "p-limit";
import type { FileRequest, TileFiles } from "../../providers";
import { fillTemplate, gridPath, layerPath, slopeFirst } from "./paths";

export const TILES_AT_ONCE = 8;
const STALLED_AFTER_MS = 20 * SECOND_MS;
const PAUSES_BEFORE_RETRY_MS = [0.5 * SECOND_MS, 2 * SECOND_MS];

export type TileSource = {
  tileFiles: TileFiles;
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

/** Calls `end` after a time, or as soon as the signal aborts. Returns a way to call that off. */
function onTimeOrAbort(
  timeMs: number,
  signal: AbortSignal,
  end: () => void,
): () => void {
  const timer = setTimeout(end, timeMs);
  signal.addEventListener("abort", end);
  return () => {
    clearTimeout(timer);
    signal.removeEventListener("abort", end);
  };
}

async function pause(timeMs: number, signal: AbortSignal): Promise<void> {
  let callOff = (): void => undefined;
  await new Promise<void>(
    (resolve) => (callOff = onTimeOrAbort(timeMs, signal, resolve)),
  );
  callOff();
}

async function fetchFile(
  tileFiles: TileFiles,
  request: Request,
  signal: AbortSignal,
): Promise<number> {
  if (signal.aborted) throw new Failure("cancelled");
  const connection = new AbortController();
  const callOff = onTimeOrAbort(STALLED_AFTER_MS, signal, () =>
    connection.abort(),
  );
  try {
    return await tileFiles.download(request, connection.signal);
  } catch (error) {
    if (request.mayBeAbsent && causeOf(error) === "notFound") return 0;
    throw connection.signal.aborted ? new Failure("timeout") : error;
  } finally {
    callOff();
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
      await pause(pauseMs, signal);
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
      path: gridPath(tile),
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
        if (!work.signal.aborted) failure = causeOf(error);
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
