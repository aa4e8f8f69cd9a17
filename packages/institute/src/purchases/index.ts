import type { StoreTransaction } from "@lavina/domain";
import * as v from "valibot";
import type { Http } from "../http";

export type PurchasesCalls = {
  /** Resolves to whether the institute confirms the transaction. Asking twice is harmless. */
  confirmPurchase(transaction: StoreTransaction): Promise<boolean>;
};

export function purchasesCalls(http: Http): PurchasesCalls {
  return {
    async confirmPurchase({ store, storeTransactionId, productId, receipt }) {
      // A verdict on any other transaction or product is no answer.
      const Verdict = v.object({
        storeTransactionId: v.literal(storeTransactionId),
        productId: v.literal(productId),
        status: v.picklist(["confirmed", "rejected"]),
      });
      const { status } = await http.post(
        { path: "/api/app/v1/purchases", schema: Verdict, maxBytes: 50_000 },
        { store, storeTransactionId, productId, receipt },
      );
      return status === "confirmed";
    },
  };
}
