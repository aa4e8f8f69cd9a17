import type { MapViewService } from "@lavina/mobile/src/providers";
import { createElement } from "react";
import type { StoreApi } from "zustand";
import type { Switches } from "../switches";
import { LeafletMap } from "./leaflet/LeafletMap";

export function createMapView(switches: StoreApi<Switches>): MapViewService {
  // The wrapper defers the evaluation of Leaflet until a map is shown.
  return {
    Map: switches.getState().hasMapKey
      ? (props) => createElement(LeafletMap, props)
      : null,
  };
}
