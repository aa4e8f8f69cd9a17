import { GRID_MAX_ZOOM, isEssentialLayer, type TileLayer } from "../terrain";
import {
  AREA_MIN_ZOOM,
  areSameTiles,
  sizeOf,
  tilesAtZoom,
  tilesOutside,
  type AreaPlan,
  type TileSet,
} from "../tiles";
import { filesOf, getMissingFiles, hasFiles } from "./files";
import type { Area, Edition, MapFiles, Wallet } from "./types";

/** An area with all that follows from the rest of the wallet. */
export type OfflineArea = Area & {
  minZoom: number;
  tileCount: number;
  /** During a download, the tiles that need no further file. Otherwise, those that work offline. */
  doneCount: number;
  progress: number;
  bytes: number;
  /** What finishing it would cost. */
  costTiles: number;
  /** Every tile is paid for, so fetching it again is free. */
  paid: boolean;
  /** It was complete, but essential files are gone. */
  isLost: boolean;
};

export function isUnderWay(area: Area): boolean {
  return area.status === "queued" || area.status === "downloading";
}

export function areaById(wallet: Wallet, id: string): Area | undefined {
  return wallet.areas.find((area) => area.id === id);
}

export function areaOfPlan(wallet: Wallet, plan: AreaPlan): Area | undefined {
  return wallet.areas.find((area) => areSameTiles(area.tiles, plan.tiles));
}

export function changeArea(
  wallet: Wallet,
  id: string,
  changes: Partial<Area>,
): Wallet {
  return {
    ...wallet,
    areas: wallet.areas.map((area) =>
      area.id === id ? { ...area, ...changes } : area,
    ),
  };
}

export function filesToFetch(wallet: Wallet, area: Area): MapFiles {
  return getMissingFiles(wallet, filesOf(area), area);
}

/** The files without which `plan` does not work offline: its essential layers and its finest grids. */
export function getMissingEssentials(
  wallet: Wallet,
  { tiles, maxZoom }: AreaPlan,
  { layerVersion, layers }: Edition,
): MapFiles {
  return getMissingFiles(
    wallet,
    { tiles, grids: tilesAtZoom(tiles, Math.min(maxZoom, GRID_MAX_ZOOM)) },
    { layerVersion, layers: layers.filter(isEssentialLayer) },
  );
}

function getUnusableFiles(wallet: Wallet, area: Area): MapFiles {
  return getMissingEssentials(wallet, area, { ...area, layerVersion: 0 });
}

/** Whether all of the area works offline, in any version. */
export function isUsable(wallet: Wallet, area: Area): boolean {
  return !hasFiles(getUnusableFiles(wallet, area));
}

/** Its download failed, or its files are gone, without the user having chosen that. */
export function needsAttention(wallet: Wallet, area: Area): boolean {
  return (
    area.status === "failed" ||
    (area.status === "complete" && !isUsable(wallet, area))
  );
}

/** The area's layers that some of its tiles lack. */
export function listMissingLayers(wallet: Wallet, area: Area): TileLayer[] {
  const files = filesOf(area);
  return area.layers.filter((layer) => {
    const edition = { layerVersion: 0, layers: [layer] };
    return getMissingFiles(wallet, files, edition).tiles.length > 0;
  });
}

/** Those of `tiles` that are neither paid for nor debited by a running download. */
export function getUnpaidTiles(wallet: Wallet, tiles: TileSet): TileSet {
  return wallet.areas.reduce(
    (unpaid, { charged }) => tilesOutside(unpaid, charged),
    tilesOutside(tiles, wallet.paidTiles),
  );
}

/** Measured on the tiles that `areas` have fetched, or estimated if there are none. */
function getMeanTileBytes(areas: Area[]): number {
  const sum = (getValue: (area: Area) => number): number =>
    areas.reduce((total, area) => total + getValue(area), 0);
  const fetchedCount = sum((area) => area.fetchedCount);
  return fetchedCount > 0
    ? sum((area) => area.fetchedBytes) / fetchedCount
    : sum((area) => area.estimatedBytes) / sum((area) => sizeOf(area.tiles));
}

export function describeArea(wallet: Wallet, area: Area): OfflineArea {
  const tileCount = sizeOf(area.tiles);
  const unusable = getUnusableFiles(wallet, area);
  const remaining = isUnderWay(area) ? filesToFetch(wallet, area) : unusable;
  const doneCount = tileCount - sizeOf(remaining.tiles);
  const usableCount = tileCount - sizeOf(unusable.tiles);
  return {
    ...area,
    minZoom: AREA_MIN_ZOOM,
    tileCount,
    doneCount,
    progress: doneCount / tileCount,
    bytes: Math.round(usableCount * getMeanTileBytes([area])),
    costTiles: sizeOf(getUnpaidTiles(wallet, area.tiles)),
    paid: tilesOutside(area.tiles, wallet.paidTiles).length === 0,
    isLost: area.status === "complete" && hasFiles(unusable),
  };
}

/** The space that all areas take. A tile that several share counts once. */
export function bytesOnPhone({ areas, downloaded }: Wallet): number {
  if (areas.length === 0) return 0;
  const tileCount = downloaded.reduce(
    (count, { tiles }) => count + sizeOf(tiles),
    0,
  );
  return Math.round(tileCount * getMeanTileBytes(areas));
}
