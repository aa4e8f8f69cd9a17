import type { ProductId } from "@lavina/domain";
import type { SwitchSet } from "./switchSet";

export type StoreSale = {
  id: string;
  productId: ProductId;
  state: "pending" | "declined" | "paid" | "finished";
};

type OfflineSwitches = {
  /** Leaving "pending" approves or declines the sales that are waiting. */
  storeOutcome:
    "paid" | "cancelled" | "refused" | "pending" | "badReceipt" | "unavailable";
  /** The store hands out finished transactions again, as duplicates. */
  storeRepeats: boolean;
  /** The fake store's own books, which outlive a restart of the app. */
  storeSales: StoreSale[];
  /** How long the payment sheet would be open. */
  storeDelayMs: number;
  freeMegabytes: number;
  /** Added to each downloaded file. */
  fileDelayMs: number;
};

export const offline: SwitchSet<OfflineSwitches> = {
  defaults: {
    storeOutcome: "paid",
    storeRepeats: false,
    storeSales: [],
    storeDelayMs: 500,
    freeMegabytes: 32_000,
    fileDelayMs: 0,
  },
  panel: {
    Store: {
      Paid: { storeOutcome: "paid" },
      Cancelled: { storeOutcome: "cancelled" },
      Refused: { storeOutcome: "refused" },
      Pending: { storeOutcome: "pending" },
      "Bad receipt": { storeOutcome: "badReceipt" },
      Unavailable: { storeOutcome: "unavailable" },
    },
    Downloads: {
      Quick: { fileDelayMs: 0, freeMegabytes: 32_000 },
      Crawling: { fileDelayMs: 400, freeMegabytes: 32_000 },
      "Phone full": { freeMegabytes: 90 },
    },
  },
};
