import {
  LAYERS,
  TILE_LAYERS,
  type MapCamera,
  type Settings,
  type TileLayer,
} from "@lavina/domain";
import * as v from "valibot";
import { defineRow, resetInvalidFields } from "../lib/storage";

/** "bulletin" and "tour" are drawn on the phone. */
export type LayerChoice = TileLayer | "bulletin" | "tour";

/** What the Map tab remembers. */
export type MapView = {
  camera: MapCamera;
  choices: Record<LayerChoice, boolean>;
};

function mapTileLayers<Value>(
  getValue: (layer: TileLayer) => Value,
): Record<TileLayer, Value> {
  const entries = TILE_LAYERS.map((layer) => [layer, getValue(layer)]);
  return Object.fromEntries(entries) as Record<TileLayer, Value>;
}

/** The mountains south of Davos. */
export const FIRST_VIEW: MapView = {
  camera: { lat: 46.765, lon: 9.85, zoom: 13 },
  choices: {
    ...mapTileLayers((layer) => LAYERS[layer].isOnByDefault),
    bulletin: false,
    tour: true,
  },
};

function within(limit: number): v.GenericSchema<unknown, number> {
  return v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));
}

/** A layer that is newer than the stored row takes its default, so adding one needs no migration. */
function createChoiceSchema(
  choice: LayerChoice,
): v.OptionalSchema<v.BooleanSchema<undefined>, boolean> {
  return v.optional(v.boolean(), FIRST_VIEW.choices[choice]);
}

const StoredMapView = v.object({
  camera: v.object({ lat: within(90), lon: within(180), zoom: v.number() }),
  choices: v.object({
    ...mapTileLayers(createChoiceSchema),
    bulletin: createChoiceSchema("bulletin"),
    tour: createChoiceSchema("tour"),
  }),
});

export const MAP_VIEW_ROW = defineRow<MapView>()({
  name: "mapView",
  version: 1,
  schema: StoredMapView,
  salvageSchema: resetInvalidFields(StoredMapView.entries, FIRST_VIEW),
});

/** Every map takes its layers from here, so none shows a route before the warning is accepted. */
export function listChosenLayers(
  choices: Partial<MapView["choices"]>,
  { routeWarningAccepted, licensedRegions }: Settings,
): TileLayer[] {
  return TILE_LAYERS.filter((layer) => {
    if (layer === "base") return true;
    if (layer === "topo" && licensedRegions.length === 0) return false;
    if (LAYERS[layer].isRoute && !routeWarningAccepted) return false;
    return choices[layer];
  });
}
