import {
  getMapFilePath,
  listDownloadedFiles,
  type MapFile,
  type Tile,
  type TileSet,
  type Wallet,
} from "@lavina/domain";
import { createStore } from "zustand";
import type { ReadonlyStore, StoreContext } from "../lib";

/** The map's read-only view of the downloads. */
export type Downloads = {
  wallet: ReadonlyStore<Wallet>;
  /** The result of the last `checkTiles` that found any. */
  missingFiles: ReadonlyStore<MapFile[]>;
  isTopoExpected(tile: Tile): boolean;
  /** The files of `tiles` that the wallet lists and the disk lacks. Never rejects. */
  findMissingFiles(tiles: TileSet): Promise<MapFile[]>;
  /** As `findMissingFiles`, and publishes the result. */
  checkTiles(tiles: TileSet): Promise<MapFile[]>;
};

export function createDownloads(
  { tileFiles, logger }: StoreContext,
  wallet: ReadonlyStore<Wallet>,
  isTopoExpected: (tile: Tile) => boolean,
): Downloads {
  const missingFiles = createStore<MapFile[]>(() => []);

  async function isMissing(file: MapFile): Promise<boolean> {
    try {
      if (await tileFiles.exists(getMapFilePath(file))) return false;
      return file.kind !== "topo" || isTopoExpected(file.tile);
    } catch (error) {
      // A tile reported as missing is deleted, which a failed check must not cause.
      logger.warn("Map file check failed", error);
      return false;
    }
  }

  async function findMissingFiles(tiles: TileSet): Promise<MapFile[]> {
    const files = listDownloadedFiles(wallet.getState(), tiles);
    const results = await Promise.all(files.map(isMissing));
    return files.filter((_, index) => results[index]);
  }

  return {
    wallet,
    missingFiles,
    isTopoExpected,
    findMissingFiles,
    async checkTiles(tiles) {
      const missing = await findMissingFiles(tiles);
      if (missing.length > 0) missingFiles.setState(missing, true);
      return missing;
    },
  };
}
