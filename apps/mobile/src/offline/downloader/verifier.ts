import {
  collectTiles,
  collectTilesOfKind,
  filesOf,
  filesToFetch,
  firstBatch,
  firstTiles,
  forgetFiles,
  getDownloadedFiles,
  isUnderWay,
  NO_TILES,
  recordMissingFiles,
  runsOf,
  TILE_LAYERS,
  tilesOutside,
  tilesWithin,
  uniteFiles,
  uniteTiles,
  type MapFile,
  type Tile,
  type TileSet,
  type Wallet,
} from "@lavina/domain";
import type { PersistedStore } from "../../lib";
import type { TileSource } from "./fetchTile";
import { listPathsToRemove } from "./layerOrder";

const TILES_PER_STEP = 400;

/** Compares the wallet with the disk. One missing file has the rest of its areas compared too. */
export type Verifier = {
  /** Called once, before interrupted downloads are ended. Resolves to false if a write failed. */
  checkAtLaunch(): Promise<boolean>;
  addSuspects(tiles: TileSet): void;
  hasWork(): boolean;
  /** Resolves to false if a write failed. The step is then repeated by the next call. */
  runStep(): Promise<boolean>;
};

function listFirstAndLast(tiles: TileSet): Tile[] {
  const runs = runsOf(tiles);
  return [
    ...runs.slice(0, 1),
    ...runs.slice(-1).map((run) => ({ ...run, x: run.endX - 1 })),
  ];
}

/** An area may have 100,000 files, so the check at launch takes samples. */
function getLaunchSuspects(wallet: Wallet): TileSet {
  const samples = wallet.areas.flatMap((area) => {
    const { tiles, grids } = getDownloadedFiles(wallet, filesOf(area));
    return [...listFirstAndLast(tiles), ...listFirstAndLast(grids)];
  });
  // A kill can fall between an old file's removal and its replacement's arrival.
  const interruptedBatches = wallet.areas
    .filter(isUnderWay)
    .map((area) => firstBatch(filesToFetch(wallet, area)).tiles);
  return uniteTiles([collectTiles(samples), ...interruptedBatches]);
}

export function createVerifier(
  wallet: PersistedStore<Wallet>,
  { tileFiles, logger, findMissingFiles }: TileSource,
): Verifier {
  let suspects = NO_TILES;
  let damagedAreaTiles = NO_TILES;

  function addDamagedAreas(missing: MapFile[]): void {
    const damaged = collectTiles(missing.map(({ tile }) => tile));
    const areaTiles = wallet
      .getState()
      .areas.map(({ tiles }) => tiles)
      .filter((tiles) => tilesWithin(damaged, tiles).length > 0);
    damagedAreaTiles = uniteTiles([damagedAreaTiles, ...areaTiles]);
  }

  async function recordLoss(missing: MapFile[]): Promise<boolean> {
    logger.error(`${missing.length} downloaded map files are missing`);
    // The map draws whatever is on the disk, so a tile without slope is removed before it is unlisted.
    const tiles = collectTilesOfKind(missing, "slope");
    try {
      await tileFiles.remove(listPathsToRemove({ tiles, grids: NO_TILES }));
    } catch (error) {
      logger.error("Removing tiles without a slope file failed", error);
      return false;
    }
    return wallet.update((last) => recordMissingFiles(last, missing));
  }

  /** A restored backup has the wallet and none of the files, which need no check one by one. */
  async function isDiskEmpty(): Promise<boolean> {
    const results = await Promise.allSettled(
      TILE_LAYERS.map((layer) => tileFiles.hasDirectory(layer)),
    );
    return results.every(
      (result) => result.status === "fulfilled" && !result.value,
    );
  }

  return {
    async checkAtLaunch() {
      const state = wallet.getState();
      if (state.downloaded.length > 0 && (await isDiskEmpty()))
        return wallet.update((last) =>
          forgetFiles(last, uniteFiles(last.areas.map(filesOf))),
        );
      suspects = uniteTiles([suspects, getLaunchSuspects(state)]);
      return true;
    },
    addSuspects(tiles) {
      suspects = uniteTiles([suspects, tiles]);
    },
    hasWork: () => suspects.length > 0 || damagedAreaTiles.length > 0,
    async runStep() {
      const hasSuspects = suspects.length > 0;
      const tiles = firstTiles(
        hasSuspects ? suspects : damagedAreaTiles,
        TILES_PER_STEP,
      );
      const missing = await findMissingFiles(tiles);
      if (missing.length > 0) {
        if (!(await recordLoss(missing))) return false;
        if (hasSuspects) addDamagedAreas(missing);
      }
      suspects = tilesOutside(suspects, tiles);
      damagedAreaTiles = tilesOutside(damagedAreaTiles, tiles);
      return true;
    },
  };
}
