import { DAY_MS, type IsoTime } from "../time";
import { book } from "./ledger";
import type { ProductId, Purchase, Wallet } from "./types";

export const PACK_TILES: Record<ProductId, number> = {
  tiles500: 500,
  tiles4000: 4000,
};

/** The App Store drops an unanswered request for approval, and tells nobody. */
const APPROVAL_LAPSES_AFTER_MS = DAY_MS;

export type StoreTransaction = {
  storeTransactionId: string;
  productId: ProductId;
  store: "apple" | "google";
  /** The store's proof, which the institute checks. */
  receipt: string;
  isPending: boolean;
};

type Sale = Pick<
  StoreTransaction,
  "storeTransactionId" | "productId" | "isPending"
>;

function purchaseOf(
  wallet: Wallet,
  transactionId: string,
): Purchase | undefined {
  return wallet.purchases.find(
    (purchase) => purchase.storeTransactionId === transactionId,
  );
}

export function isCredited(wallet: Wallet, transactionId: string): boolean {
  return purchaseOf(wallet, transactionId)?.verified ?? false;
}

/** Records a purchase as waiting. It replaces the request for approval that it grew from. */
export function noteWaiting(
  wallet: Wallet,
  { storeTransactionId, productId, isPending }: Sale,
  at: IsoTime,
): Wallet {
  const known = storeTransactionId
    ? purchaseOf(wallet, storeTransactionId)
    : undefined;
  if (known && (known.verified || known.isPending === isPending)) return wallet;
  const others = wallet.purchases.filter(
    (other) =>
      other !== known &&
      (other.storeTransactionId !== "" || other.productId !== productId),
  );
  const purchase: Purchase = {
    id: String(wallet.nextId),
    productId,
    storeTransactionId,
    tiles: PACK_TILES[productId],
    at,
    isPending,
    verified: false,
  };
  return {
    ...wallet,
    nextId: wallet.nextId + 1,
    purchases: [...others, purchase],
  };
}

/** Credits a transaction that the institute has confirmed. A duplicate is ignored. */
export function creditPurchase(
  current: Wallet,
  sale: Sale,
  at: IsoTime,
): Wallet {
  const wallet = noteWaiting(current, sale, at);
  const purchase = purchaseOf(wallet, sale.storeTransactionId);
  if (!purchase || purchase.verified || purchase.isPending) return wallet;
  const purchases = wallet.purchases.map((other) =>
    other === purchase ? { ...purchase, verified: true } : other,
  );
  return book(
    { ...wallet, purchases },
    { delta: purchase.tiles, reason: "purchase", refId: purchase.id, at },
  );
}

function dropWaiting(
  wallet: Wallet,
  isOver: (purchase: Purchase) => boolean,
): Wallet {
  const purchases = wallet.purchases.filter(
    (purchase) => purchase.verified || !isOver(purchase),
  );
  return purchases.length === wallet.purchases.length
    ? wallet
    : { ...wallet, purchases };
}

export function dropRejected(wallet: Wallet, transactionId: string): Wallet {
  return dropWaiting(
    wallet,
    (purchase) => purchase.storeTransactionId === transactionId,
  );
}

/** Stops waiting for what the store no longer lists: it was declined, or refunded. */
export function dropLapsed(
  wallet: Wallet,
  listed: Sale[],
  now: IsoTime,
): Wallet {
  return dropWaiting(wallet, ({ storeTransactionId, at }) =>
    storeTransactionId === ""
      ? Date.parse(now) - Date.parse(at) > APPROVAL_LAPSES_AFTER_MS
      : !listed.some((sale) => sale.storeTransactionId === storeTransactionId),
  );
}
