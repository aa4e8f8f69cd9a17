import {
  getGridPath,
  getTourGridPath,
  SECOND_MS,
  type ElevationGrid,
  type Tile,
} from "@lavina/domain";
import {
  decodeGrid,
  describeFileRequest,
  isWholeGrid,
  runWithTimeout,
  type InstituteClient,
} from "@lavina/institute";
import type { StoreContext } from "../lib";
import type { TileFiles } from "../providers";
import type { FileCache } from "./fileCache";

const GRID_TIMEOUT_MS = 60 * SECOND_MS;

type GridRequest = {
  tile: Tile;
  files: TileFiles;
  path: string;
  signal?: AbortSignal;
};

export async function downloadGrid(
  institute: InstituteClient,
  { tile, files, path, signal }: GridRequest,
): Promise<void> {
  const url = institute.gridUrl(tile);
  await runWithTimeout(
    (downloadSignal) =>
      files.download({ url, path, isWhole: isWholeGrid }, downloadSignal),
    { operation: describeFileRequest(url), timeoutMs: GRID_TIMEOUT_MS, signal },
  );
}

/** The elevation grids of areas and tours, and those that the map has fetched for itself. */
export type Grids = {
  /** Null if the grid is not on the phone. Never rejects. */
  readGrid(tile: Tile): Promise<ElevationGrid | null>;
  /** Downloads the grid into the cache, unless it is there or on its way. */
  fetchGrid(tile: Tile): Promise<void>;
};

export function createGrids(
  { institute, tileFiles, cacheFiles, logger }: StoreContext,
  cache: FileCache,
): Grids {
  const downloadsByPath = new Map<string, Promise<void>>();

  async function readBytes(tile: Tile): Promise<Uint8Array | null> {
    const path = getGridPath(tile);
    return (
      (await tileFiles.read(path)) ??
      (await tileFiles.read(getTourGridPath(tile))) ??
      ((await cache.getTag(path)) && cacheFiles.read(path))
    );
  }

  async function cacheGrid(tile: Tile): Promise<void> {
    const path = getGridPath(tile);
    if (await cache.getTag(path)) return;
    await downloadGrid(institute, { tile, files: cacheFiles, path });
    await cache.addFile(path);
  }

  return {
    async readGrid(tile) {
      try {
        const bytes = await readBytes(tile);
        return bytes && decodeGrid(bytes);
      } catch (error) {
        logger.warn("Grid read failed", error);
        return null;
      }
    },
    fetchGrid(tile) {
      const path = getGridPath(tile);
      const download =
        downloadsByPath.get(path) ??
        cacheGrid(tile).finally(() => {
          downloadsByPath.delete(path);
          if (downloadsByPath.size === 0) void cache.saveIndex();
        });
      downloadsByPath.set(path, download);
      return download;
    },
  };
}
