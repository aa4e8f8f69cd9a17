import { Failure, type StoreTransaction } from "@lavina/domain";
import type { Billing } from "@lavina/mobile/src/providers";
import type { StoreApi } from "zustand";
import { receiptFor } from "../institute/purchases/receipt";
import type { Switches } from "../switches";
import type { StoreSale } from "../switches/offline";

function transactionOf({ id, productId, state }: StoreSale): StoreTransaction {
  return {
    storeTransactionId: id,
    productId,
    store: "google",
    receipt: receiptFor(id, productId),
    isPending: state === "pending",
  };
}

/** A fake store, whose outcome the panel sets. */
export function createBilling(switches: StoreApi<Switches>): Billing {
  function isOutOfReach(): boolean {
    const { airplaneMode, storeOutcome } = switches.getState();
    return airplaneMode || storeOutcome === "unavailable";
  }

  function mark(
    isMeant: (sale: StoreSale) => boolean,
    state: StoreSale["state"],
  ): void {
    const { storeSales } = switches.getState();
    if (storeSales.some(isMeant))
      switches.setState({
        storeSales: storeSales.map((sale) =>
          isMeant(sale) ? { ...sale, state } : sale,
        ),
      });
  }

  async function getUnfinished(): Promise<StoreTransaction[]> {
    const { storeOutcome, storeRepeats } = switches.getState();
    if (storeOutcome !== "pending" && !isOutOfReach())
      mark(
        (sale) => sale.state === "pending",
        storeOutcome === "paid" ? "paid" : "declined",
      );
    return switches
      .getState()
      .storeSales.filter(
        ({ state }) =>
          state !== "declined" && (state !== "finished" || storeRepeats),
      )
      .map(transactionOf);
  }

  return {
    getUnfinished,
    async getPrices() {
      if (isOutOfReach())
        throw new Failure("unreachable", "The fake store is unavailable");
      return { tiles500: "CHF 5.00", tiles4000: "CHF 29.00" };
    },
    async purchase(productId) {
      const { storeDelayMs } = switches.getState();
      if (storeDelayMs > 0)
        await new Promise((resolve) => setTimeout(resolve, storeDelayMs));
      const { storeOutcome, storeSales } = switches.getState();
      if (isOutOfReach()) return { failure: "unavailable" };
      if (storeOutcome === "cancelled" || storeOutcome === "refused")
        return { failure: storeOutcome };
      const sale: StoreSale = {
        id: `sale-${storeSales.length + 1}`,
        productId,
        state: storeOutcome === "pending" ? "pending" : "paid",
      };
      switches.setState({ storeSales: [...storeSales, sale] });
      return transactionOf(sale);
    },
    async restore() {
      if (isOutOfReach())
        throw new Failure("unreachable", "The fake store is unavailable");
      return getUnfinished();
    },
    finish: async ({ storeTransactionId }) =>
      mark((sale) => sale.id === storeTransactionId, "finished"),
    subscribe: (onChange) =>
      switches.subscribe(
        (state, previous) =>
          state.storeOutcome !== previous.storeOutcome && onChange(),
      ),
  };
}
