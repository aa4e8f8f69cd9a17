import {
  collectTiles,
  filesHeld,
  filesOf,
  filesOutside,
  filesToFetch,
  firstBatch,
  getGridPath,
  layersHeldAt,
  listTiles,
  NO_TILES,
  runsOf,
  uniteFiles,
  type MapFiles,
  type Tile,
  type TileSet,
  type Wallet,
} from "@lavina/domain";
import type { TileFiles } from "../../providers";
import { layerPath } from "./paths";

function firstAndLast(tiles: TileSet): Tile[] {
  const runs = runsOf(tiles);
  return [
    ...runs.slice(0, 1),
    ...runs.slice(-1).map((run) => ({ ...run, x: run.endX - 1 })),
  ];
}

/**
 * The files that the wallet counts on and the phone lacks, as after restoring a backup. There may
 * be 100,000 to an area, so its first and last tile speak for all of it.
 */
export async function findLostFiles(
  wallet: Wallet,
  tileFiles: TileFiles,
): Promise<MapFiles> {
  async function areThere(paths: string[]): Promise<boolean> {
    // A file that cannot be checked just now is not given up.
    const answers = await Promise.all(
      paths.map((path) => tileFiles.exists(path).catch(() => true)),
    );
    return answers.every(Boolean);
  }

  const pathsOf = (tile: Tile): string[] =>
    layersHeldAt(wallet, tile)
      .filter((layer) => layer !== "topo")
      .map((layer) => layerPath(layer, tile));

  // A kill can fall between an old file's removal and the new one's arrival, so these are all checked.
  const beingReplaced = filesHeld(
    wallet,
    uniteFiles(
      wallet.areas.map((area) => firstBatch(filesToFetch(wallet, area))),
    ),
  );
  const broken: Tile[] = [];
  for (const tile of listTiles(beingReplaced.tiles)) {
    if (!(await areThere(pathsOf(tile)))) broken.push(tile);
  }

  const lost = [{ tiles: collectTiles(broken), grids: NO_TILES }];
  for (const area of wallet.areas) {
    const held = filesOutside(filesHeld(wallet, filesOf(area)), beingReplaced);
    const samples = [
      ...firstAndLast(held.tiles).flatMap(pathsOf),
      ...firstAndLast(held.grids).map(getGridPath),
    ];
    if (!(await areThere(samples))) lost.push(held);
  }
  return uniteFiles(lost);
}
