import type { Billing } from "@lavina/mobile/src/providers";
import type { StoreApi } from "zustand";
import type { Switches } from "../switches";

export function createBilling(_switches: StoreApi<Switches>): Billing {
  return {};
}
