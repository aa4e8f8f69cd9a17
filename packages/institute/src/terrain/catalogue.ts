import { TILE_LAYERS, TOPO_COUNTRIES } from "@lavina/domain";
import * as v from "valibot";
import { WireShape } from "../geojson";
import { readableItems } from "../wire";

const DEEPEST_ZOOM = 22;
const MAX_ITEMS = 100;
/** Without the slope layer, a downloaded area would render steep terrain as flat. */
const REQUIRED_LAYERS = ["base", "slope"];

const Positive = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const Zoom = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(DEEPEST_ZOOM),
);

const WireLayer = v.pipe(
  v.object({
    id: v.picklist(TILE_LAYERS),
    minZoom: Zoom,
    maxZoom: Zoom,
    typicalBytes: v.pipe(v.number(), v.minValue(0)),
  }),
  v.check(({ minZoom, maxZoom }) => minZoom <= maxZoom),
);

/** Layers and countries that this version of the app does not know are left out. */
export const WireTileCatalogue = v.object({
  layerVersion: Positive,
  tileSizePx: Positive,
  credit: v.string(),
  layers: v.pipe(
    readableItems(WireLayer, MAX_ITEMS),
    v.check((layers) =>
      REQUIRED_LAYERS.every((required) =>
        layers.some(({ id }) => id === required),
      ),
    ),
  ),
  topoMaps: readableItems(
    v.object({
      country: v.picklist(TOPO_COUNTRIES),
      name: v.string(),
      scale: Positive,
      polygon: WireShape,
    }),
    MAX_ITEMS,
  ),
  slopeCoverage: v.tuple([v.number(), v.number(), v.number(), v.number()]),
});
