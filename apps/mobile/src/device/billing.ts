import type { Billing } from "../providers";

export function createBilling(): Billing {
  return {};
}
