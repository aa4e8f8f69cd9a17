import {
  collectTiles,
  filesHeld,
  filesOf,
  filesToFetch,
  firstBatch,
  layersHeldAt,
  listTiles,
  NO_TILES,
  runsOf,
  uniteFiles,
  type Area,
  type MapFiles,
  type Tile,
  type TileSet,
  type Wallet,
} from "@lavina/domain";
import type { TileFiles } from "../../providers";
import { gridPath, layerPath } from "./paths";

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

  async function lostFrom(area: Area): Promise<MapFiles> {
    const held = filesHeld(wallet, filesOf(area));
    // A kill can fall between the removal of an old file and the arrival of the new one.
    const replaced = listTiles(
      filesHeld(wallet, firstBatch(filesToFetch(wallet, area))).tiles,
    );
    const samples = [
      ...firstAndLast(held.tiles).flatMap(pathsOf),
      ...firstAndLast(held.grids).map(gridPath),
    ];
    if (!(await areThere(samples))) return held;
    const areWhole = await Promise.all(
      replaced.map((tile) => areThere(pathsOf(tile))),
    );
    return {
      tiles: collectTiles(replaced.filter((_, index) => !areWhole[index])),
      grids: NO_TILES,
    };
  }

  const lost: MapFiles[] = [];
  for (const area of wallet.areas) lost.push(await lostFrom(area));
  return uniteFiles(lost);
}
