import type { Http } from "../http";

export type PurchasesCalls = object;

export function purchasesCalls(_http: Http): PurchasesCalls {
  return {};
}
