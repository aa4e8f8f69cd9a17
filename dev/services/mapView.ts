import type { MapViewService } from "@lavina/mobile/src/providers";
import type { StoreApi } from "zustand";
import type { Switches } from "../switches";
import { LeafletMap } from "./leaflet/LeafletMap";

export function createMapView(switches: StoreApi<Switches>): MapViewService {
  return { Map: switches.getState().hasMapKey ? LeafletMap : null };
}
