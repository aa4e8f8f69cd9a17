import type { TileCatalogue } from "../terrain";
import { MAX_AREA_TILES, sizeOf, type AreaPlan } from "../tiles";
import {
  filesToFetch,
  getMissingEssentials,
  getUnpaidTiles,
  isUnderWay,
} from "./areas";
import {
  ANY_EDITION,
  filesOf,
  getMissingFiles,
  hasFiles,
  uniteFiles,
} from "./files";
import { balanceOf } from "./ledger";
import type { Edition, MapFiles, Wallet } from "./types";

/** A download must leave this much space free. */
export const SPARE_BYTES = 100_000_000;
const TYPICAL_GRID_BYTES = 50_000;

export type Quote = {
  tileCount: number;
  /** The tiles that are neither paid for nor debited by a running download. */
  costTiles: number;
  /** Null until the institute has said how large its tiles are. */
  bytes: number | null;
  /** All of it works offline, in today's version. */
  isDownloaded: boolean;
};

export type Refusal =
  | { reason: "tooLarge"; tileCount: number }
  | { reason: "noSpace"; neededBytes: number; freeBytes: number }
  | { reason: "shortfall"; neededTiles: number };

export function getEdition({ layerVersion, layers }: TileCatalogue): Edition {
  return { layerVersion, layers: layers.map(({ id }) => id) };
}

export function estimateBytes(
  { tiles, grids }: MapFiles,
  catalogue: TileCatalogue,
): number {
  const tileBytes = catalogue.layers.reduce(
    (sum, layer) => sum + layer.typicalBytes,
    0,
  );
  return sizeOf(tiles) * tileBytes + sizeOf(grids) * TYPICAL_GRID_BYTES;
}

export function quoteFor(
  wallet: Wallet,
  plan: AreaPlan,
  catalogue: TileCatalogue | null,
): Quote {
  const edition = catalogue ? getEdition(catalogue) : ANY_EDITION;
  const missing = getMissingFiles(wallet, filesOf(plan), edition);
  return {
    tileCount: sizeOf(plan.tiles),
    costTiles: sizeOf(getUnpaidTiles(wallet, plan.tiles)),
    bytes: catalogue && estimateBytes(missing, catalogue),
    isDownloaded: !hasFiles(getMissingEssentials(wallet, plan, edition)),
  };
}

export function sizeRefusal(
  plan: AreaPlan,
): Extract<Refusal, { reason: "tooLarge" }> | null {
  const tileCount = sizeOf(plan.tiles);
  return tileCount > MAX_AREA_TILES ? { reason: "tooLarge", tileCount } : null;
}

/** The shortfall comes last, so that nobody buys tiles for a download that is then refused. */
export function refusalOf(
  wallet: Wallet,
  plan: AreaPlan,
  catalogue: TileCatalogue,
  freeBytes: number,
): Refusal | null {
  const tooLarge = sizeRefusal(plan);
  if (tooLarge) return tooLarge;

  // The downloads ahead in the queue will take their space first.
  const coming = uniteFiles([
    getMissingFiles(wallet, filesOf(plan), getEdition(catalogue)),
    ...wallet.areas
      .filter(isUnderWay)
      .map((area) => filesToFetch(wallet, area)),
  ]);
  const neededBytes = estimateBytes(coming, catalogue);
  if (freeBytes < neededBytes + SPARE_BYTES)
    return { reason: "noSpace", neededBytes, freeBytes };

  const neededTiles = quoteFor(wallet, plan, catalogue).costTiles;
  return neededTiles > balanceOf(wallet)
    ? { reason: "shortfall", neededTiles }
    : null;
}
