import type { FailureCause } from "../failure";
import type { TileCatalogue } from "../terrain";
import {
  NO_TILES,
  sizeOf,
  tilesOutside,
  tilesWithin,
  uniteTiles,
  type AreaPlan,
} from "../tiles";
import type { IsoTime } from "../time";
import {
  areaById,
  areaOfPlan,
  changeArea,
  filesToFetch,
  isUnderWay,
} from "./areas";
import {
  addLitter,
  filesNotHeld,
  filesOf,
  filesOutside,
  firstBatch,
  forgetFiles,
  holdFiles,
  uniteFiles,
} from "./holdings";
import { book } from "./ledger";
import { estimateBytes } from "./quote";
import type { Area, MapFiles, Wallet } from "./types";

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
  const area: Area = {
    id: String(wallet.nextId),
    createdAt: at,
    fetchedCount: 0,
    fetchedBytes: 0,
    ...(isReplaced ? undefined : known),
    name,
    bbox: plan.bbox,
    maxZoom: plan.maxZoom,
    tiles: plan.tiles,
    layerVersion: catalogue.layerVersion,
    layers: catalogue.layers.map((layer) => layer.id),
    status: "queued",
    failure: null,
    charged: tilesOutside(plan.tiles, wallet.paidTiles),
    estimatedBytes: estimateBytes(filesOf(plan), catalogue),
  };
  const areas = [...wallet.areas.filter((other) => other !== known), area];
  return book(
    { ...wallet, nextId: wallet.nextId + 1, areas },
    {
      delta: -sizeOf(area.charged),
      reason: "download",
      refId: area.id,
      name,
      at,
    },
  );
}

/** Spends the charge for the fetched tiles, except for those that another download paid first. */
export function recordFetched(
  wallet: Wallet,
  areaId: string,
  files: MapFiles,
  bytes: number,
): Wallet {
  const area = areaById(wallet, areaId);
  if (area?.status !== "downloading") return addLitter(wallet, files);
  const paidTiles = uniteTiles([wallet.paidTiles, files.tiles]);
  return changeArea(holdFiles({ ...wallet, paidTiles }, files, area), areaId, {
    charged: tilesOutside(
      area.charged,
      tilesOutside(files.tiles, wallet.paidTiles),
    ),
    fetchedCount: area.fetchedCount + sizeOf(files.tiles),
    fetchedBytes: area.fetchedBytes + bytes,
  });
}

/** Credits back what is left of the charge. Ending a download a second time changes nothing. */
export function endDownload(
  wallet: Wallet,
  areaId: string,
  end: DownloadEnd,
  at: IsoTime,
): Wallet {
  const area = areaById(wallet, areaId);
  if (!area || !isUnderWay(area)) return wallet;
  // The batch that was cut short may have left files that were never recorded.
  const tidied =
    area.status === "downloading"
      ? addLitter(
          wallet,
          filesNotHeld(wallet, firstBatch(filesToFetch(wallet, area))),
        )
      : wallet;
  return book(changeArea(tidied, areaId, { ...end, charged: NO_TILES }), {
    delta: sizeOf(area.charged),
    reason: "refundCancel",
    refId: areaId,
    name: area.name,
    at,
  });
}

/** At launch: whatever is still under way was cut off when the app was closed. */
export function endInterrupted(wallet: Wallet, at: IsoTime): Wallet {
  return wallet.areas.reduce(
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
  return addLitter(forgetFiles({ ...wallet, areas, paidTiles }, freed), freed);
}
