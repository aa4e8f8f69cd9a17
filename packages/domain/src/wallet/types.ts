import type { FailureCause } from "../failure";
import type { TileLayer } from "../terrain";
import { NO_TILES, type AreaPlan, type Tile, type TileSet } from "../tiles";
import type { IsoTime } from "../time";

export const PRODUCT_IDS = ["tiles500", "tiles4000"] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const LEDGER_REASONS = ["purchase", "download", "refundCancel"] as const;

export type LedgerEntry = {
  id: string;
  delta: number;
  reason: (typeof LEDGER_REASONS)[number];
  /** The id of the purchase or the area. */
  refId: string;
  at: IsoTime;
  /** The area's name at the time, for when the area is gone. */
  name?: string;
};

export type Purchase = {
  id: string;
  productId: ProductId;
  /** Empty while the App Store waits for a parent's approval. */
  storeTransactionId: string;
  tiles: number;
  at: IsoTime;
  /** The store has not been paid yet. */
  isPending: boolean;
  /** Confirmed by the institute, and credited. */
  verified: boolean;
};

export const AREA_STATUSES = [
  "queued",
  "downloading",
  "complete",
  "failed",
  "cancelled",
] as const;
export type AreaStatus = (typeof AREA_STATUSES)[number];

/** A release of the institute's maps. */
export type Edition = { layerVersion: number; layers: TileLayer[] };

export type Area = AreaPlan &
  Edition & {
    id: string;
    name: string;
    createdAt: IsoTime;
    status: AreaStatus;
    /** Why it failed. Null on a failed area means that the app was closed. */
    failure: FailureCause | null;
    /** Debited, and neither fetched nor credited back yet. No tile is charged to two areas, and none to an ended download. */
    charged: TileSet;
    estimatedBytes: number;
    /** What its own downloads brought in, which gives the size of its tiles. */
    fetchedCount: number;
    fetchedBytes: number;
  };

/** Tiles, each with all its layers, and the elevation grids that come with some of them. */
export type MapFiles = { tiles: TileSet; grids: TileSet };

export type MapFile = { kind: TileLayer | "grid"; tile: Tile };

/** All that a purchase or a download changes, so that one write changes it together. */
export type Wallet = {
  nextId: number;
  ledger: LedgerEntry[];
  purchases: Purchase[];
  /** In the order of the queue. */
  areas: Area[];
  /** Paid for and part of some area. They stay free when their files are old or gone. */
  paidTiles: TileSet;
  /** The tiles on the phone, each in one edition: its version, and the layers that it has. */
  downloaded: (Edition & { tiles: TileSet })[];
  downloadedGrids: TileSet;
  /** Files that may be on the phone and belong to no area. */
  orphanedFiles: MapFiles;
};

export const EMPTY_WALLET: Wallet = {
  nextId: 1,
  ledger: [],
  purchases: [],
  areas: [],
  paidTiles: NO_TILES,
  downloaded: [],
  downloadedGrids: NO_TILES,
  orphanedFiles: { tiles: NO_TILES, grids: NO_TILES },
};
