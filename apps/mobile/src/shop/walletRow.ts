import {
  AREA_STATUSES,
  EMPTY_WALLET,
  FAILURE_CAUSES,
  isoTime,
  LEDGER_REASONS,
  NO_TILES,
  PRODUCT_IDS,
  repairWallet,
  TILE_LAYERS,
  type TileSet,
  type Wallet,
} from "@lavina/domain";
import * as v from "valibot";
// Not "../lib", which imports React Native: the benchmarks load this file in Node.
import {
  defineRow,
  dropInvalidItems,
  mapRow,
  resetInvalidFields,
  StoredBBox,
  StoredTime,
  type Row,
  type Storage,
} from "../lib/storage";

// A set is stored as the deltas between its edges, which take under half the space.
function encodeDeltas(tiles: TileSet): TileSet {
  return tiles.map((edge, index) => edge - (tiles[index - 1] ?? 0));
}

function decodeDeltas(deltas: TileSet): TileSet {
  let edge = 0;
  return deltas.map((delta) => (edge += delta));
}

function mapTileSets(
  wallet: Wallet,
  convert: (tiles: TileSet) => TileSet,
): Wallet {
  return {
    ...wallet,
    areas: wallet.areas.map((area) => ({
      ...area,
      tiles: convert(area.tiles),
      charged: convert(area.charged),
    })),
    paidTiles: convert(wallet.paidTiles),
    downloaded: wallet.downloaded.map((edition) => ({
      ...edition,
      tiles: convert(edition.tiles),
    })),
    downloadedGrids: convert(wallet.downloadedGrids),
    orphanedFiles: {
      tiles: convert(wallet.orphanedFiles.tiles),
      grids: convert(wallet.orphanedFiles.grids),
    },
  };
}

const encodeWallet = (wallet: Wallet): Wallet =>
  mapTileSets(wallet, encodeDeltas);
const decodeWallet = (wallet: Wallet): Wallet =>
  mapTileSets(wallet, decodeDeltas);

const Integer = v.pipe(v.number(), v.safeInteger());
const Layer = v.picklist(TILE_LAYERS);
const Deltas = v.custom<TileSet>(
  (deltas) =>
    Array.isArray(deltas) &&
    deltas.length % 2 === 0 &&
    deltas.every((delta) => Number.isSafeInteger(delta) && delta > 0),
);

const StoredLedgerEntry = v.object({
  id: v.string(),
  delta: Integer,
  reason: v.picklist(LEDGER_REASONS),
  refId: v.string(),
  at: StoredTime,
  name: v.optional(v.string()),
});

const StoredPurchase = v.object({
  id: v.string(),
  productId: v.picklist(PRODUCT_IDS),
  storeTransactionId: v.string(),
  tiles: Integer,
  at: StoredTime,
  isPending: v.boolean(),
  verified: v.boolean(),
});

const StoredEdition = v.object({
  layerVersion: Integer,
  layers: v.array(Layer),
  tiles: Deltas,
});

const StoredArea = v.object({
  ...StoredEdition.entries,
  id: v.string(),
  name: v.string(),
  bbox: StoredBBox,
  maxZoom: Integer,
  createdAt: StoredTime,
  status: v.picklist(AREA_STATUSES),
  failure: v.fallback(v.nullable(v.picklist(FAILURE_CAUSES)), "unexpected"),
  charged: Deltas,
  estimatedBytes: v.number(),
  fetchedCount: Integer,
  fetchedBytes: Integer,
});

const StoredWallet = v.object({
  nextId: Integer,
  ledger: v.array(StoredLedgerEntry),
  purchases: v.array(StoredPurchase),
  areas: v.array(StoredArea),
  paidTiles: Deltas,
  downloaded: v.array(StoredEdition),
  downloadedGrids: Deltas,
  orphanedFiles: v.object({ tiles: Deltas, grids: Deltas }),
});

function createSalvageSchema(): v.GenericSchema<unknown, Wallet> {
  const at = isoTime(Date.now());
  const layers = dropInvalidItems(Layer);
  const entries = {
    ...StoredWallet.entries,
    ledger: dropInvalidItems(
      resetInvalidFields(StoredLedgerEntry.entries, {
        id: "",
        reason: "download",
        refId: "",
        at,
        name: undefined,
      }),
    ),
    purchases: dropInvalidItems(
      resetInvalidFields(StoredPurchase.entries, {
        id: "",
        at,
        isPending: false,
      }),
    ),
    areas: dropInvalidItems(
      resetInvalidFields(
        { ...StoredArea.entries, layers },
        {
          name: "?",
          createdAt: at,
          layerVersion: 0,
          charged: NO_TILES,
          estimatedBytes: 0,
          fetchedCount: 0,
          fetchedBytes: 0,
        },
      ),
    ),
    downloaded: dropInvalidItems(
      v.object({ ...StoredEdition.entries, layers }),
    ),
  };
  return v.pipe(
    resetInvalidFields(entries, EMPTY_WALLET),
    v.transform((stored) =>
      encodeWallet(repairWallet(decodeWallet(stored), at)),
    ),
  );
}

/** Version 2 also lets a downloaded tile lack some of its area's layers. */
function renameFileLists(data: unknown): unknown {
  const { held, heldGrids, litter, ...rest } = v.parse(v.looseObject({}), data);
  return {
    ...rest,
    downloaded: held,
    downloadedGrids: heldGrids,
    orphanedFiles: litter,
  };
}

const WALLET_ROW = defineRow<Wallet>()({
  name: "wallet",
  version: 2,
  migrations: { 1: renameFileLists },
  schema: StoredWallet,
  salvageSchema: v.lazy(createSalvageSchema),
  // The default says "try again", which would invite a second payment.
  notSavedNotice: "common.notSaved.wallet",
});

export function openWalletRow(storage: Storage): Row<Wallet> {
  return mapRow(storage.openRow(WALLET_ROW), {
    encode: encodeWallet,
    decode: decodeWallet,
  });
}
