import { listMissingLayers, type Area, type Wallet } from "@lavina/domain";
import type { Notice } from "../lib";

type AreaState = { wallet: Wallet; area: Area };

/** The toast for a download, from the states just before and after its end. */
export function getEndNotice(before: AreaState, after: AreaState): Notice {
  const { wallet, area } = after;
  const values = { name: area.name };
  if (area.status === "complete") {
    if (area.layerVersion < before.area.layerVersion)
      return { key: "offline.ended.notUpdated", values };
    return listMissingLayers(wallet, area).length > 0
      ? { key: "offline.ended.incomplete", values }
      : { key: "offline.ended.complete", values };
  }
  const refund = wallet.ledger.findLast(
    ({ id, refId }) => refId === area.id && Number(id) >= before.wallet.nextId,
  );
  return refund
    ? {
        key: "offline.ended.credited",
        values: { ...values, count: refund.delta },
      }
    : { key: "offline.ended.stopped", values };
}
