import type { StoreTransaction } from "@lavina/domain";
import { Hono } from "hono";
import type { InstituteState } from "../state";
import { receiptFor } from "./receipt";

export function purchasesRoutes({ switches }: InstituteState): Hono {
  return new Hono().post("/app/v1/purchases", async (c) => {
    const { storeTransactionId, productId, receipt } =
      await c.req.json<StoreTransaction>();
    const isGenuine =
      switches.storeOutcome !== "badReceipt" &&
      receipt === receiptFor(storeTransactionId, productId);
    return c.json({
      storeTransactionId,
      productId,
      status: isGenuine ? "confirmed" : "rejected",
    });
  });
}
