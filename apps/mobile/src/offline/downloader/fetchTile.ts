import {
  fillTemplate,
  getFailureCause,
  getMapFilePath,
  isEssentialLayer,
  SECOND_MS,
  type MapFile,
  type Tile,
  type TileLayer,
  type TileSet,
} from "@lavina/domain";
import {
  describeFileRequest,
  isWholeGrid,
  isWholeImage,
  runWithTimeout,
} from "@lavina/institute";
import type { Logger, TileFiles } from "../../providers";

export const FILE_TIMEOUT_MS = 20 * SECOND_MS;
const RETRY_DELAYS_MS = [0.5 * SECOND_MS, 2 * SECOND_MS];

export type TileSource = {
  tileFiles: TileFiles;
  logger: Logger;
  layerUrlTemplate(layer: TileLayer): string;
  gridUrl(tile: Tile): string;
  isTopoExpected(tile: Tile): boolean;
  findMissingFiles(tiles: TileSet): Promise<MapFile[]>;
};

/** `missing` lists the non-essential files that did not arrive. */
type TileResult = { bytes: number; missing: MapFile[] };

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

/** Resolves to the file's size, which is 0 for topo outside the catalogue's topo maps. */
async function fetchFile(
  source: TileSource,
  file: MapFile,
  signal: AbortSignal,
): Promise<number> {
  const { kind, tile } = file;
  const request = {
    url:
      kind === "grid"
        ? source.gridUrl(tile)
        : fillTemplate(source.layerUrlTemplate(kind), tile),
    path: getMapFilePath(file),
    isWhole: kind === "grid" ? isWholeGrid : isWholeImage,
  };
  let download: Promise<number> | undefined;
  try {
    return await runWithTimeout(
      (downloadSignal) =>
        (download = source.tileFiles.download(request, downloadSignal)),
      {
        operation: describeFileRequest(request.url),
        timeoutMs: FILE_TIMEOUT_MS,
        signal,
      },
    );
  } catch (error) {
    // An aborted download may still be moving its file, which must not outlast the batch.
    await Promise.allSettled([download]);
    const isAbsent = getFailureCause(error) === "notFound";
    if (isAbsent && kind === "topo" && !source.isTopoExpected(tile)) return 0;
    throw error;
  }
}

/**
 * Fetches one tile's `files` in order, with two retries in all, and rejects if an essential one
 * fails. A non-essential layer that fails with anything but a 404 is added to `skippedKinds`.
 */
export async function fetchTile(
  source: TileSource,
  files: MapFile[],
  skippedKinds: Set<MapFile["kind"]>,
  signal: AbortSignal,
): Promise<TileResult> {
  const delaysMs = [...RETRY_DELAYS_MS];

  /** Resolves to null for a non-essential file that is given up. */
  async function fetchWithRetries(file: MapFile): Promise<number | null> {
    if (skippedKinds.has(file.kind)) return null;
    try {
      return await fetchFile(source, file, signal);
    } catch (error) {
      if (signal.aborted) throw error;
      const isEssential = file.kind === "grid" || isEssentialLayer(file.kind);
      if (!isEssential && getFailureCause(error) === "notFound") return null;
      const delayMs = delaysMs.shift();
      if (delayMs !== undefined) {
        await waitForDelay(delayMs, signal);
        return fetchWithRetries(file);
      }
      if (isEssential) throw error;
      source.logger.warn(`Layer ${file.kind} skipped`, error);
      skippedKinds.add(file.kind);
      return null;
    }
  }

  const result: TileResult = { bytes: 0, missing: [] };
  for (const file of files) {
    const bytes = await fetchWithRetries(file);
    if (bytes === null) result.missing.push(file);
    else result.bytes += bytes;
  }
  return result;
}
