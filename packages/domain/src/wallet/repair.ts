import { uniteTiles } from "../tiles";
import type { IsoTime } from "../time";
import {
  addOrphanedFiles,
  filesOf,
  filesOutside,
  forgetFiles,
  uniteFiles,
} from "./files";
import { balanceOf, EARLIER_ENTRIES } from "./ledger";
import type { LedgerEntry, Wallet } from "./types";

function repairNextId(wallet: Wallet): Wallet {
  const nextId = [
    ...wallet.ledger,
    ...wallet.purchases,
    ...wallet.areas,
  ].reduce(
    (max, { id }) => Math.max(max, (Number(id) || 0) + 1),
    wallet.nextId,
  );
  return { ...wallet, nextId };
}

/** Unlike an ordinary entry, a correction is accepted while the balance is negative. */
function addCorrection(wallet: Wallet, entry: Omit<LedgerEntry, "id">): Wallet {
  return {
    ...wallet,
    nextId: wallet.nextId + 1,
    ledger: [...wallet.ledger, { ...entry, id: String(wallet.nextId) }],
  };
}

/** The verified purchases are a second record of every credit. */
function restoreLostCredits(wallet: Wallet, at: IsoTime): Wallet {
  const purchasedTiles = wallet.purchases
    .filter(({ verified }) => verified)
    .reduce((sum, { tiles }) => sum + tiles, 0);
  const creditedTiles = wallet.ledger
    .filter(({ delta, reason }) => delta > 0 && reason !== "refundCancel")
    .reduce((sum, { delta }) => sum + delta, 0);
  const delta = purchasedTiles - creditedTiles;
  return delta > 0
    ? addCorrection(wallet, {
        delta,
        reason: "purchase",
        refId: EARLIER_ENTRIES,
        at,
      })
    : wallet;
}

/** A lost refund can leave the sum below 0. */
function clearNegativeBalance(wallet: Wallet, at: IsoTime): Wallet {
  const delta = -balanceOf(wallet);
  return delta > 0
    ? addCorrection(wallet, {
        delta,
        reason: "refundCancel",
        refId: EARLIER_ENTRIES,
        at,
      })
    : wallet;
}

/** Files of a lost area are scheduled for deletion. Their tiles stay paid, so ordering them again is free. */
function releaseOrphanedFiles(wallet: Wallet): Wallet {
  const downloaded = {
    tiles: uniteTiles(wallet.downloaded.map(({ tiles }) => tiles)),
    grids: wallet.downloadedGrids,
  };
  const orphaned = filesOutside(
    downloaded,
    uniteFiles(wallet.areas.map(filesOf)),
  );
  const paidTiles = uniteTiles([wallet.paidTiles, downloaded.tiles]);
  return addOrphanedFiles(
    forgetFiles({ ...wallet, paidTiles }, orphaned),
    orphaned,
  );
}

/** Restores the invariants of a wallet from which damaged parts were dropped. */
export function repairWallet(salvaged: Wallet, at: IsoTime): Wallet {
  const credited = restoreLostCredits(repairNextId(salvaged), at);
  return releaseOrphanedFiles(clearNegativeBalance(credited, at));
}
