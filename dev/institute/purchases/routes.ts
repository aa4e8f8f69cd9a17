import type { StoreTransaction } from "@lavina/domain";
import { Hono } from "hono";
import type { InstituteState } from "../state";
import { receiptFor } from "./receipt";

export function purchasesRoutes({ switches }: InstituteState): Hono {
  return new Hono().post("/app/v1/purchases", async (c) => {
    const { storeTransactionId, productId, receipt } =
      await c.req.json<StoreTransaction>();
    // On Android, Google's token is both the transaction's id and its receipt.
    const isSigned =
      receipt === storeTransactionId
        ? receipt.startsWith(receiptFor("", productId))
        : receipt === receiptFor(storeTransactionId, productId);
    const isGenuine = switches.storeOutcome !== "badReceipt" && isSigned;
    return c.json({
      storeTransactionId,
      productId,
      status: isGenuine ? "confirmed" : "rejected",
    });
  });
}
