import {
  creditPurchase,
  dropLapsed,
  dropRejected,
  isCredited,
  isoTime,
  noteWaiting,
  PACK_TILES,
  type ProductId,
  type StoreTransaction,
  type Wallet,
} from "@lavina/domain";
import { createStore } from "zustand";
import type { PersistedStore, ReadonlyStore, StoreContext } from "../lib";

type Settlement = "credited" | "duplicate" | "waiting" | "rejected";

export type RestoreResult =
  | { found: "nothing" | "waiting" | "rejected" | "unavailable" }
  | { found: "credited"; tiles: number };

export type Checkout = {
  /** Transactions that could not be written to the wallet. The store keeps them until they are. */
  unrecorded: ReadonlyStore<StoreTransaction[]>;
  buy(productId: ProductId): Promise<void>;
  restore(): Promise<RestoreResult>;
  /** Settles what the store still holds, without a prompt. */
  reconcileTransactions(): Promise<void>;
};

/**
 * Takes each transaction through four steps: the store, the institute's confirmation, the ledger,
 * and only then finishing. The store keeps it until the last, so a kill at any point loses nothing.
 */
export function createCheckout(
  { billing, institute, logger, notices }: StoreContext,
  wallet: PersistedStore<Wallet>,
): Checkout {
  const settling = new Map<string, Promise<Settlement>>();
  /** These are left unfinished, so that the store can refund them, and not sent again unasked. */
  const rejectedIds = new Set<string>();
  const now = (): string => isoTime(Date.now());

  const unrecorded = createStore<StoreTransaction[]>(() => []);

  /** Resolves to null if `promise` rejects. */
  function logRejection<Result>(
    message: string,
    promise: Promise<Result>,
  ): Promise<Result | null> {
    return promise.catch((error: unknown) => {
      logger.warn(message, error);
      return null;
    });
  }

  async function recordTransaction(
    transaction: StoreTransaction,
  ): Promise<boolean> {
    const isRecorded = await wallet.update((last) =>
      noteWaiting(last, transaction, now()),
    );
    const others = unrecorded
      .getState()
      .filter(
        (other) => other.storeTransactionId !== transaction.storeTransactionId,
      );
    unrecorded.setState(isRecorded ? others : [...others, transaction], true);
    return isRecorded;
  }

  async function credit(transaction: StoreTransaction): Promise<Settlement> {
    const id = transaction.storeTransactionId;
    if (!(await recordTransaction(transaction))) return "waiting";
    if (isCredited(wallet.getState(), id)) return "duplicate";
    if (transaction.isPending) return "waiting";

    const isConfirmed = await logRejection(
      "Purchase confirmation failed",
      institute.confirmPurchase(transaction),
    );
    if (isConfirmed === null) return "waiting";
    if (!isConfirmed) {
      rejectedIds.add(id);
      await wallet.update((last) => dropRejected(last, id));
      return "rejected";
    }
    if (
      !(await wallet.update((last) => creditPurchase(last, transaction, now())))
    )
      return "waiting";
    notices.show(`shop.added.${transaction.productId}`);
    return "credited";
  }

  async function creditAndFinish(
    transaction: StoreTransaction,
  ): Promise<Settlement> {
    const settlement = await credit(transaction);
    // If this fails, the store hands the transaction in again, and it is finished as a duplicate.
    if (settlement === "credited" || settlement === "duplicate")
      await logRejection("Billing finish failed", billing.finish(transaction));
    return settlement;
  }

  /** Joins a settlement of the same transaction that is already running. */
  function settle(transaction: StoreTransaction): Promise<Settlement> {
    const key = `${transaction.storeTransactionId}/${transaction.isPending}`;
    const settlement =
      settling.get(key) ??
      creditAndFinish(transaction).finally(() => settling.delete(key));
    settling.set(key, settlement);
    return settlement;
  }

  /** Does nothing if the purchases have changed since `listed` was requested. */
  async function dropDeclined(
    purchases: Wallet["purchases"],
    listed: StoreTransaction[],
  ): Promise<void> {
    let hasDropped = false;
    const isSaved = await wallet.update((last) => {
      if (last.purchases !== purchases) return last;
      const next = dropLapsed(last, listed, now());
      hasDropped = next !== last;
      return next;
    });
    if (isSaved && hasDropped) notices.show("shop.failure.declined");
  }

  async function reconcileTransactions(): Promise<void> {
    await wallet.restore();
    // A purchase made while the store is answering is not in its list, and has not lapsed.
    const before = wallet.getState().purchases;
    const unrecordedBefore = unrecorded.getState();
    const listed = await logRejection(
      "Billing query failed",
      billing.getUnfinished(),
    );
    if (!listed) return;
    const listedIds = listed.map(
      ({ storeTransactionId }) => storeTransactionId,
    );
    unrecorded.setState(
      (current) =>
        current.filter(
          (transaction) =>
            listedIds.includes(transaction.storeTransactionId) ||
            !unrecordedBefore.includes(transaction),
        ),
      true,
    );
    await dropDeclined(before, listed);
    await Promise.all(
      listed.map(async (transaction) => {
        const id = transaction.storeTransactionId;
        if (rejectedIds.has(id)) return;
        const wasAwaited = before.some(
          (purchase) => purchase.storeTransactionId === id,
        );
        if ((await settle(transaction)) === "rejected" && wasAwaited)
          notices.show("shop.failure.rejected");
      }),
    );
  }

  return {
    unrecorded,
    reconcileTransactions,
    async buy(productId) {
      // A copy forces a write, so that no payment is taken while the wallet cannot record it.
      if (!(await wallet.update((last) => ({ ...last })))) {
        notices.show("shop.failure.notWritable");
        return;
      }
      const result = await billing.purchase(productId);
      if (!("failure" in result)) {
        if ((await settle(result)) === "rejected")
          notices.show("shop.failure.rejected");
      } else if (result.failure === "deferred") {
        const request = { storeTransactionId: "", productId, isPending: true };
        await wallet.update((last) => noteWaiting(last, request, now()));
      } else if (result.failure !== "cancelled") {
        notices.show(`shop.failure.${result.failure}`);
        if (result.failure === "unfinished") await reconcileTransactions();
      }
    },
    async restore() {
      const listed = await logRejection(
        "Billing restore failed",
        billing.restore(),
      );
      if (!listed) return { found: "unavailable" };
      const settlements = await Promise.all(listed.map(settle));
      const tiles = listed
        .filter((_, index) => settlements[index] === "credited")
        .reduce((sum, { productId }) => sum + PACK_TILES[productId], 0);
      if (tiles > 0) return { found: "credited", tiles };
      if (settlements.includes("waiting")) return { found: "waiting" };
      return {
        found: settlements.includes("rejected") ? "rejected" : "nothing",
      };
    },
  };
}
