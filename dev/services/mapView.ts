import type { MapViewService } from "@lavina/mobile/src/providers";
import type { StoreApi } from "zustand";
import type { Switches } from "../switches";

export function createMapView(_switches: StoreApi<Switches>): MapViewService {
  return {};
}
