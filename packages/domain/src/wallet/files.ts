import { GRID_MAX_ZOOM, TILE_LAYERS, type TileLayer } from "../terrain";
import {
  collectTiles,
  firstTiles,
  getGridPath,
  getLayerPath,
  hasTile,
  listTiles,
  NO_TILES,
  tilesOutside,
  getTilesUpToZoom,
  tilesWithin,
  uniteTiles,
  type AreaPlan,
  type Tile,
  type TileSet,
} from "../tiles";
import type { Edition, MapFile, MapFiles, Wallet } from "./types";

/** A download is recorded after each batch, so a kill undoes no more than this. */
const BATCH_TILES = 48;
export const ANY_EDITION: Edition = { layerVersion: 0, layers: [] };

/** Every zoom has its grids, so that any ground that shows slope offline also answers a long-press. */
export function filesOf({ tiles }: AreaPlan): MapFiles {
  return { tiles, grids: getTilesUpToZoom(tiles, GRID_MAX_ZOOM) };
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

/** Those of `files` that are not on the phone with all of `layers`, in `layerVersion` or a later one. */
export function getMissingFiles(
  wallet: Wallet,
  files: MapFiles,
  { layerVersion, layers }: Edition = ANY_EDITION,
): MapFiles {
  return {
    tiles: wallet.downloaded
      .filter(
        (edition) =>
          edition.layerVersion >= layerVersion &&
          layers.every((layer) => edition.layers.includes(layer)),
      )
      .reduce(
        (missing: TileSet, edition) => tilesOutside(missing, edition.tiles),
        files.tiles,
      ),
    grids: tilesOutside(files.grids, wallet.downloadedGrids),
  };
}

export function getDownloadedFiles(wallet: Wallet, files: MapFiles): MapFiles {
  return filesOutside(files, getMissingFiles(wallet, files));
}

/** Empty unless the tile is on the phone in `minLayerVersion` or a later one. */
export function getDownloadedLayers(
  downloaded: Wallet["downloaded"],
  tile: Tile,
  minLayerVersion = 0,
): TileLayer[] {
  const edition = downloaded.find(({ tiles }) => hasTile(tiles, tile));
  return edition && edition.layerVersion >= minLayerVersion
    ? edition.layers
    : [];
}

export function firstBatch({ tiles, grids }: MapFiles): MapFiles {
  const batch = firstTiles(uniteTiles([tiles, grids]), BATCH_TILES);
  return { tiles: tilesWithin(batch, tiles), grids: tilesWithin(batch, grids) };
}

/** Files that are no longer on the phone. Their tiles stay paid for. */
export function forgetFiles(wallet: Wallet, files: MapFiles): Wallet {
  if (!hasFiles(files)) return wallet;
  return {
    ...wallet,
    downloaded: wallet.downloaded
      .map((edition) => ({
        ...edition,
        tiles: tilesOutside(edition.tiles, files.tiles),
      }))
      .filter((edition) => edition.tiles.length > 0),
    downloadedGrids: tilesOutside(wallet.downloadedGrids, files.grids),
  };
}

/** Moves the tiles out of any other edition. */
export function addDownloadedFiles(
  wallet: Wallet,
  files: MapFiles,
  { layerVersion, layers }: Edition,
): Wallet {
  if (!hasFiles(files)) return wallet;
  const same = wallet.downloaded.find(
    (edition) =>
      edition.layerVersion === layerVersion &&
      edition.layers.join() === layers.join(),
  );
  const others = wallet.downloaded
    .filter((edition) => edition !== same)
    .map((edition) => ({
      ...edition,
      tiles: tilesOutside(edition.tiles, files.tiles),
    }));
  const tiles = uniteTiles([same?.tiles ?? NO_TILES, files.tiles]);
  return {
    ...wallet,
    downloaded: [...others, { layerVersion, layers, tiles }].filter(
      (edition) => edition.tiles.length > 0,
    ),
    downloadedGrids: uniteTiles([wallet.downloadedGrids, files.grids]),
  };
}

export function getMapFilePath({ kind, tile }: MapFile): string {
  return kind === "grid" ? getGridPath(tile) : getLayerPath(kind, tile);
}

/** The files of `tiles` that are on the phone according to the wallet. */
export function listDownloadedFiles(wallet: Wallet, tiles: TileSet): MapFile[] {
  return listTiles(tiles).flatMap((tile) => {
    const layers = getDownloadedLayers(wallet.downloaded, tile);
    const kinds: MapFile["kind"][] = hasTile(wallet.downloadedGrids, tile)
      ? [...layers, "grid"]
      : layers;
    return kinds.map((kind) => ({ kind, tile }));
  });
}

export function collectTilesOfKind(
  files: MapFile[],
  kind: MapFile["kind"],
): TileSet {
  return collectTiles(
    files.filter((file) => file.kind === kind).map(({ tile }) => tile),
  );
}

function forgetLayer(wallet: Wallet, layer: TileLayer, tiles: TileSet): Wallet {
  return wallet.downloaded.reduce(
    (next, edition) =>
      addDownloadedFiles(
        next,
        { tiles: tilesWithin(tiles, edition.tiles), grids: NO_TILES },
        { ...edition, layers: edition.layers.filter((id) => id !== layer) },
      ),
    wallet,
  );
}

/** A tile keeps its other layers, unless slope is missing: then it would show steep ground as flat. */
export function recordMissingFiles(wallet: Wallet, missing: MapFile[]): Wallet {
  const withoutSlopeless = forgetFiles(wallet, {
    tiles: collectTilesOfKind(missing, "slope"),
    grids: collectTilesOfKind(missing, "grid"),
  });
  return TILE_LAYERS.reduce(
    (next, layer) =>
      forgetLayer(next, layer, collectTilesOfKind(missing, layer)),
    withoutSlopeless,
  );
}

export function addOrphanedFiles(wallet: Wallet, files: MapFiles): Wallet {
  return {
    ...wallet,
    orphanedFiles: uniteFiles([wallet.orphanedFiles, files]),
  };
}

export function clearOrphanedFiles(wallet: Wallet, removed: MapFiles): Wallet {
  return {
    ...wallet,
    orphanedFiles: filesOutside(wallet.orphanedFiles, removed),
  };
}
