import type { FailureCause } from "../failure";
import type { TileCatalogue } from "../terrain";
import {
  NO_TILES,
  sizeOf,
  tilesOutside,
  tilesWithin,
  uniteTiles,
  type AreaPlan,
  type TileSet,
} from "../tiles";
import type { IsoTime } from "../time";
import {
  areaById,
  areaOfPlan,
  changeArea,
  describeArea,
  filesToFetch,
  getUnpaidTiles,
  isUnderWay,
  isUsable,
} from "./areas";
import {
  addDownloadedFiles,
  addOrphanedFiles,
  filesOf,
  filesOutside,
  firstBatch,
  forgetFiles,
  getMissingFiles,
  hasFiles,
  uniteFiles,
} from "./files";
import { book } from "./ledger";
import { estimateBytes, getEdition } from "./quote";
import type { Area, Edition, MapFiles, Wallet } from "./types";

/** About 50 MB. A larger loss is fetched again only when the user asks. */
const MAX_AUTO_REPAIR_TILES = 500;

export type DownloadOrder = {
  plan: AreaPlan;
  name: string;
  catalogue: TileCatalogue;
};

export type DownloadEnd =
  | { status: "complete" | "cancelled" }
  | { status: "failed"; failure: FailureCause | null };

/**
 * Debits the tiles that are not paid for, and queues the download. There is one area for a set of
 * tiles: ordering it again resumes it, or replaces it if it is complete and has older layers.
 * Either way it keeps its name and outline.
 */
export function queueDownload(
  wallet: Wallet,
  { plan, name, catalogue }: DownloadOrder,
  at: IsoTime,
): Wallet {
  const known = areaOfPlan(wallet, plan);
  if (known && isUnderWay(known)) return wallet;
  const isReplaced =
    known?.status === "complete" && known.layerVersion < catalogue.layerVersion;
  const identity = { id: String(wallet.nextId), createdAt: at };
  const area: Area = {
    ...identity,
    name,
    bbox: plan.bbox,
    maxZoom: plan.maxZoom,
    tiles: plan.tiles,
    fetchedCount: 0,
    fetchedBytes: 0,
    ...known,
    ...(isReplaced && identity),
    ...getEdition(catalogue),
    status: "queued",
    failure: null,
    charged: getUnpaidTiles(wallet, plan.tiles),
    estimatedBytes: estimateBytes(filesOf(plan), catalogue),
  };
  const areas = [...wallet.areas.filter((other) => other !== known), area];
  return book(
    { ...wallet, nextId: wallet.nextId + 1, areas },
    {
      delta: -sizeOf(area.charged),
      reason: "download",
      refId: area.id,
      name: area.name,
      at,
    },
  );
}

/** Whether a complete area lacks files that are free, and few enough to be fetched unasked. */
export function canAutoRepair(wallet: Wallet, area: Area): boolean {
  if (area.status !== "complete" || !hasFiles(filesToFetch(wallet, area)))
    return false;
  const { paid, tileCount, doneCount } = describeArea(wallet, area);
  return (
    paid && doneCount > 0 && tileCount - doneCount <= MAX_AUTO_REPAIR_TILES
  );
}

/** Spends the charge for the fetched tiles, whichever download was debited for them. */
export function recordFetched(
  wallet: Wallet,
  areaId: string,
  files: MapFiles,
  bytes: number,
): Wallet {
  const area = areaById(wallet, areaId);
  if (area?.status !== "downloading") return addOrphanedFiles(wallet, files);
  // A tile that only gained a layer has been counted already.
  const newFiles = getMissingFiles(wallet, files, { ...area, layers: [] });
  const spent = {
    ...wallet,
    paidTiles: uniteTiles([wallet.paidTiles, files.tiles]),
    areas: wallet.areas.map((other) =>
      isUnderWay(other)
        ? { ...other, charged: tilesOutside(other.charged, files.tiles) }
        : other,
    ),
  };
  return changeArea(addDownloadedFiles(spent, files, area), areaId, {
    fetchedCount: area.fetchedCount + sizeOf(newFiles.tiles),
    fetchedBytes: area.fetchedBytes + bytes,
  });
}

/** The area's own edition, or the older one that an unfinished re-download has left on the phone. */
function getOldestEdition(wallet: Wallet, area: Area): Edition {
  const editions = [
    area,
    ...wallet.downloaded.filter(
      ({ layerVersion, tiles }) =>
        layerVersion < area.layerVersion &&
        tilesWithin(area.tiles, tiles).length > 0,
    ),
  ];
  const layerVersion = Math.min(...editions.map((each) => each.layerVersion));
  const layers = editions
    .filter((edition) => edition.layerVersion === layerVersion)
    .flatMap((edition) => edition.layers);
  return { layerVersion, layers: [...new Set(layers)] };
}

function countChargedTiles({ areas }: Wallet): number {
  return areas.reduce((count, { charged }) => count + sizeOf(charged), 0);
}

/** Queued downloads were not charged for tiles that another had debited, so they inherit that debit. */
function transferCharge(wallet: Wallet, charged: TileSet): Wallet {
  return wallet.areas.filter(isUnderWay).reduce((next, area) => {
    const inherited = getUnpaidTiles(next, tilesWithin(charged, area.tiles));
    return changeArea(next, area.id, {
      charged: uniteTiles([area.charged, inherited]),
    });
  }, wallet);
}

/**
 * Credits back what is left of the charge, unless a queued download needs it. An area that works
 * offline ends as complete, whatever `end` says. Ending a download a second time changes nothing.
 */
export function endDownload(
  wallet: Wallet,
  areaId: string,
  end: DownloadEnd,
  at: IsoTime,
): Wallet {
  const area = areaById(wallet, areaId);
  if (!area || !isUnderWay(area)) return wallet;
  const outcome: Partial<Area> = isUsable(wallet, area)
    ? { status: "complete", ...getOldestEdition(wallet, area) }
    : end;
  // The batch that was cut short may have left files that were never recorded.
  const unrecorded = firstBatch(getMissingFiles(wallet, filesOf(area)));
  const ended = changeArea(
    area.status === "downloading"
      ? addOrphanedFiles(wallet, unrecorded)
      : wallet,
    areaId,
    { ...outcome, charged: NO_TILES },
  );
  const settled = transferCharge(ended, area.charged);
  return book(settled, {
    delta: countChargedTiles(wallet) - countChargedTiles(settled),
    reason: "refundCancel",
    refId: areaId,
    name: area.name,
    at,
  });
}

/** Cancelling a failed download dismisses its failure. */
export function cancelDownload(
  wallet: Wallet,
  areaId: string,
  at: IsoTime,
): Wallet {
  return areaById(wallet, areaId)?.status === "failed"
    ? changeArea(wallet, areaId, { status: "cancelled", failure: null })
    : endDownload(wallet, areaId, { status: "cancelled" }, at);
}

/** At launch: whatever is still under way was cut off when the app was closed. */
export function endInterrupted(wallet: Wallet, at: IsoTime): Wallet {
  // Last in the queue first, so that each is credited its own charge.
  return wallet.areas.reduceRight(
    (next, area) =>
      endDownload(next, area.id, { status: "failed", failure: null }, at),
    wallet,
  );
}

/** Frees the tiles that no other area uses. They are not refunded, and no longer count as paid. */
export function deleteArea(
  current: Wallet,
  areaId: string,
  at: IsoTime,
): Wallet {
  const wallet = endDownload(current, areaId, { status: "cancelled" }, at);
  const area = areaById(wallet, areaId);
  if (!area) return wallet;
  const areas = wallet.areas.filter((other) => other !== area);
  const unused = filesOutside(filesOf(area), uniteFiles(areas.map(filesOf)));
  const freed = {
    tiles: tilesWithin(unused.tiles, wallet.paidTiles),
    grids: tilesWithin(unused.grids, wallet.paidTiles),
  };
  const paidTiles = tilesOutside(wallet.paidTiles, freed.tiles);
  return addOrphanedFiles(
    forgetFiles({ ...wallet, areas, paidTiles }, freed),
    freed,
  );
}
