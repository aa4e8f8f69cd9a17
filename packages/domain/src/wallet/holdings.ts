import type { TileLayer } from "../terrain";
import {
  firstTiles,
  hasTile,
  tilesAtZoom,
  tilesOutside,
  tilesWithin,
  uniteTiles,
  type AreaPlan,
  type Tile,
  type TileSet,
} from "../tiles";
import type { Edition, MapFiles, Wallet } from "./types";

const FINEST_GRID_ZOOM = 14;
/** A download is recorded after each batch, so a kill undoes no more than this. */
const BATCH_TILES = 48;

export function gridZoomOf(plan: AreaPlan): number {
  return Math.min(plan.maxZoom, FINEST_GRID_ZOOM);
}

export function filesOf(plan: AreaPlan): MapFiles {
  return {
    tiles: plan.tiles,
    grids: tilesAtZoom(plan.tiles, gridZoomOf(plan)),
  };
}

export function hasFiles({ tiles, grids }: MapFiles): boolean {
  return tiles.length > 0 || grids.length > 0;
}

export function uniteFiles(all: MapFiles[]): MapFiles {
  return {
    tiles: uniteTiles(all.map((files) => files.tiles)),
    grids: uniteTiles(all.map((files) => files.grids)),
  };
}

export function filesOutside(files: MapFiles, others: MapFiles): MapFiles {
  return {
    tiles: tilesOutside(files.tiles, others.tiles),
    grids: tilesOutside(files.grids, others.grids),
  };
}

/** Those of `files` that are not on the phone, or only from before `layerVersion`. */
export function filesNotHeld(
  wallet: Wallet,
  files: MapFiles,
  layerVersion = -Infinity,
): MapFiles {
  return {
    tiles: wallet.held
      .filter((edition) => edition.layerVersion >= layerVersion)
      .reduce(
        (left: TileSet, edition) => tilesOutside(left, edition.tiles),
        files.tiles,
      ),
    grids: tilesOutside(files.grids, wallet.heldGrids),
  };
}

export function filesHeld(wallet: Wallet, files: MapFiles): MapFiles {
  return filesOutside(files, filesNotHeld(wallet, files));
}

export function layersHeldAt(wallet: Wallet, tile: Tile): TileLayer[] {
  return (
    wallet.held.find((edition) => hasTile(edition.tiles, tile))?.layers ?? []
  );
}

export function firstBatch({ tiles, grids }: MapFiles): MapFiles {
  const places = firstTiles(uniteTiles([tiles, grids]), BATCH_TILES);
  return {
    tiles: tilesWithin(places, tiles),
    grids: tilesWithin(places, grids),
  };
}

/** Files that are no longer on the phone. Their tiles stay paid for. */
export function forgetFiles(wallet: Wallet, files: MapFiles): Wallet {
  if (!hasFiles(files)) return wallet;
  return {
    ...wallet,
    held: wallet.held
      .map((edition) => ({
        ...edition,
        tiles: tilesOutside(edition.tiles, files.tiles),
      }))
      .filter((edition) => edition.tiles.length > 0),
    heldGrids: tilesOutside(wallet.heldGrids, files.grids),
  };
}

export function holdFiles(
  wallet: Wallet,
  files: MapFiles,
  { layerVersion, layers }: Edition,
): Wallet {
  const same = wallet.held.find(
    (edition) =>
      edition.layerVersion === layerVersion &&
      edition.layers.join() === layers.join(),
  );
  const others = wallet.held
    .filter((edition) => edition !== same)
    .map((edition) => ({
      ...edition,
      tiles: tilesOutside(edition.tiles, files.tiles),
    }));
  const tiles = uniteTiles([same?.tiles ?? [], files.tiles]);
  return {
    ...wallet,
    held: [...others, { layerVersion, layers, tiles }].filter(
      (edition) => edition.tiles.length > 0,
    ),
    heldGrids: uniteTiles([wallet.heldGrids, files.grids]),
  };
}

export function addLitter(wallet: Wallet, files: MapFiles): Wallet {
  return { ...wallet, litter: uniteFiles([wallet.litter, files]) };
}

export function clearLitter(wallet: Wallet, removed: MapFiles): Wallet {
  return { ...wallet, litter: filesOutside(wallet.litter, removed) };
}
