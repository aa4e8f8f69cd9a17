import {
  TILE_LAYERS,
  type MapCamera,
  type Settings,
  type TileLayer,
} from "@lavina/domain";
import * as v from "valibot";
import { defineRow, resetInvalidFields } from "../lib/storage";

export const ROUTE_LAYERS = ["skiRoutes", "snowshoeRoutes"] as const;
export type RouteLayer = (typeof ROUTE_LAYERS)[number];

/** The base map is always drawn, beneath the rest. */
export type LayerChoice = Exclude<TileLayer, "base"> | "tour";

/** What the Map tab remembers. */
export type MapView = {
  camera: MapCamera;
  choices: Record<LayerChoice, boolean>;
};

/** The mountains south of Davos. */
export const FIRST_VIEW: MapView = {
  camera: { lat: 46.765, lon: 9.85, zoom: 13 },
  choices: {
    topo: true,
    slope: true,
    skiRoutes: false,
    snowshoeRoutes: false,
    tour: true,
  },
};

function within(limit: number): v.GenericSchema<unknown, number> {
  return v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));
}

const StoredMapView = v.object({
  camera: v.object({ lat: within(90), lon: within(180), zoom: v.number() }),
  choices: v.object({
    topo: v.boolean(),
    slope: v.boolean(),
    skiRoutes: v.boolean(),
    snowshoeRoutes: v.boolean(),
    tour: v.boolean(),
  }),
});

export const MAP_VIEW_ROW = defineRow<MapView>()({
  name: "mapView",
  version: 1,
  schema: StoredMapView,
  salvageSchema: resetInvalidFields(StoredMapView.entries, FIRST_VIEW),
});

export function isRouteLayer(layer: string): layer is RouteLayer {
  return ROUTE_LAYERS.some((route) => route === layer);
}

/** Every map takes its layers from here, so none shows a route before the warning is accepted. */
export function wantedLayers(
  choices: MapView["choices"],
  { routeWarningAccepted, licensedRegions }: Settings,
): TileLayer[] {
  return TILE_LAYERS.filter((layer) => {
    if (layer === "base") return true;
    if (layer === "topo" && licensedRegions.length === 0) return false;
    if (isRouteLayer(layer) && !routeWarningAccepted) return false;
    return choices[layer];
  });
}
