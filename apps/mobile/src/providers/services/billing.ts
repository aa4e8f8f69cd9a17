import type { ProductId, StoreTransaction } from "@lavina/domain";

/** As the store writes them, with the currency. A pack that it does not sell is absent. */
export type Prices = Partial<Record<ProductId, string>>;

/** "deferred" waits for a parent's approval. "unfinished" means that an earlier purchase is open. */
export type PurchaseFailure =
  "cancelled" | "refused" | "unavailable" | "deferred" | "unfinished";

/** The app store's billing. All but `purchase` reject when the store is out of reach. */
export type Billing = {
  getPrices(): Promise<Prices>;
  purchase(
    productId: ProductId,
  ): Promise<StoreTransaction | { failure: PurchaseFailure }>;
  /** Never prompts. */
  getUnfinished(): Promise<StoreTransaction[]>;
  /** The unfinished transactions after a fresh look at the account. May ask to sign in. */
  restore(): Promise<StoreTransaction[]>;
  /** Uses the pack up. The store never returns it again. */
  finish(transaction: StoreTransaction): Promise<void>;
  /** Tells of transactions that arrive later, such as a pending one that has been paid. */
  subscribe(onChange: () => void): () => void;
};
