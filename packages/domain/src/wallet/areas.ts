import {
  AREA_MIN_ZOOM,
  areSameTiles,
  NO_TILES,
  sizeOf,
  tilesAtZoom,
  tilesOutside,
  tilesWithin,
  type AreaPlan,
} from "../tiles";
import { filesNotHeld, filesOf, hasFiles } from "./holdings";
import type { Area, MapFiles, Wallet } from "./types";

/** An area with all that follows from the rest of the wallet. */
export type OfflineArea = Area & {
  minZoom: number;
  tileCount: number;
  /** Its tiles that are on the phone with all its layers. */
  doneCount: number;
  progress: number;
  bytes: number;
  /** What finishing it would cost. */
  costTiles: number;
  /** Every tile is paid for, so fetching it again is free. */
  paid: boolean;
  /** It was complete, but its files are gone. */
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
  return filesNotHeld(wallet, filesOf(area), area.layerVersion);
}

/** The size of those of an area's `files` that are on the phone, by the mean size of its tiles. */
function bytesHeld(wallet: Wallet, area: Area, files: MapFiles): number {
  const heldCount =
    sizeOf(files.tiles) - sizeOf(filesNotHeld(wallet, files).tiles);
  const bytesPerTile =
    area.fetchedCount > 0
      ? area.fetchedBytes / area.fetchedCount
      : area.estimatedBytes / sizeOf(area.tiles);
  return Math.round(heldCount * bytesPerTile);
}

export function describeArea(wallet: Wallet, area: Area): OfflineArea {
  const tileCount = sizeOf(area.tiles);
  const missing = filesToFetch(wallet, area);
  const doneCount = tileCount - sizeOf(missing.tiles);
  const costTiles = sizeOf(tilesOutside(area.tiles, wallet.paidTiles));
  return {
    ...area,
    minZoom: AREA_MIN_ZOOM,
    tileCount,
    doneCount,
    progress: doneCount / tileCount,
    bytes: bytesHeld(wallet, area, filesOf(area)),
    costTiles,
    paid: costTiles === 0,
    isLost: area.status === "complete" && hasFiles(missing),
  };
}

/** The space that all areas take. A tile that several share counts once. */
export function bytesOnPhone(wallet: Wallet): number {
  return wallet.areas.reduce((bytes, area, index) => {
    const tiles = wallet.areas
      .slice(0, index)
      .filter((earlier) => mayOverlap(area, earlier))
      .reduce((own, earlier) => tilesOutside(own, earlier.tiles), area.tiles);
    return bytes + bytesHeld(wallet, area, { tiles, grids: NO_TILES });
  }, 0);
}

/** Areas that share any tile share one of the lowest zoom. */
function mayOverlap(a: Area, b: Area): boolean {
  return tilesWithin(tilesAtZoom(a.tiles, AREA_MIN_ZOOM), b.tiles).length > 0;
}
