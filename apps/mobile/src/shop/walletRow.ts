import {
  AREA_STATUSES,
  FAILURE_CAUSES,
  LEDGER_REASONS,
  PRODUCT_IDS,
  TILE_LAYERS,
  type TileSet,
  type Wallet,
} from "@lavina/domain";
import * as v from "valibot";
// Not "../lib", which imports React Native: the benchmarks load this file in Node.
import { StoredTime, type Row, type Storage } from "../lib/storage";

const Integer = v.pipe(v.number(), v.safeInteger());

// A set is stored as the steps from each edge to the next, which take under half the space.
function toSteps(set: TileSet): number[] {
  return set.map((edge, index) => edge - (set[index - 1] ?? 0));
}

const Tiles = v.pipe(
  v.custom<number[]>(
    (steps) =>
      Array.isArray(steps) &&
      steps.length % 2 === 0 &&
      steps.every((step) => Number.isSafeInteger(step) && step > 0),
  ),
  v.transform((steps): TileSet => {
    let edge = 0;
    return steps.map((step) => (edge += step));
  }),
);

const edition = {
  layerVersion: Integer,
  layers: v.array(v.picklist(TILE_LAYERS)),
};

const StoredWallet: v.GenericSchema<unknown, Wallet> = v.object({
  nextId: Integer,
  ledger: v.array(
    v.object({
      id: v.string(),
      delta: Integer,
      reason: v.picklist(LEDGER_REASONS),
      refId: v.string(),
      at: StoredTime,
      name: v.optional(v.string()),
    }),
  ),
  purchases: v.array(
    v.object({
      id: v.string(),
      productId: v.picklist(PRODUCT_IDS),
      storeTransactionId: v.string(),
      tiles: Integer,
      at: StoredTime,
      isPending: v.boolean(),
      verified: v.boolean(),
    }),
  ),
  areas: v.array(
    v.object({
      ...edition,
      id: v.string(),
      name: v.string(),
      bbox: v.tuple([v.number(), v.number(), v.number(), v.number()]),
      maxZoom: Integer,
      tiles: Tiles,
      createdAt: StoredTime,
      status: v.picklist(AREA_STATUSES),
      failure: v.fallback(v.nullable(v.picklist(FAILURE_CAUSES)), "unexpected"),
      charged: Tiles,
      estimatedBytes: v.number(),
      fetchedCount: Integer,
      fetchedBytes: Integer,
    }),
  ),
  paidTiles: Tiles,
  held: v.array(v.object({ ...edition, tiles: Tiles })),
  heldGrids: Tiles,
  litter: v.object({ tiles: Tiles, grids: Tiles }),
});

export function walletRow(storage: Storage): Row<Wallet> {
  const row = storage.row("wallet", StoredWallet);
  return {
    ...row,
    write: (wallet) =>
      row.write({
        ...wallet,
        areas: wallet.areas.map((area) => ({
          ...area,
          tiles: toSteps(area.tiles),
          charged: toSteps(area.charged),
        })),
        paidTiles: toSteps(wallet.paidTiles),
        held: wallet.held.map((held) => ({
          ...held,
          tiles: toSteps(held.tiles),
        })),
        heldGrids: toSteps(wallet.heldGrids),
        litter: {
          tiles: toSteps(wallet.litter.tiles),
          grids: toSteps(wallet.litter.grids),
        },
      }),
  };
}
