import {
  TILE_LAYERS,
  TOPO_COUNTRIES,
  type TileCatalogue,
} from "@lavina/domain";
import type { Tagged } from "@lavina/institute";
import * as v from "valibot";
import {
  createCacheSchema,
  defineRow,
  StoredBBox,
  StoredShape,
  type CacheEntry,
} from "../lib";

const StoredCatalogue = v.object({
  etag: v.nullable(v.string()),
  layerVersion: v.number(),
  tileSizePx: v.number(),
  credit: v.string(),
  layers: v.array(
    v.object({
      id: v.picklist(TILE_LAYERS),
      minZoom: v.number(),
      maxZoom: v.number(),
      typicalBytes: v.number(),
    }),
  ),
  topoMaps: v.array(
    v.object({
      country: v.picklist(TOPO_COUNTRIES),
      name: v.string(),
      scale: v.number(),
      polygon: StoredShape,
    }),
  ),
  slopeCoverage: StoredBBox,
});

export const CATALOGUE_ROW = defineRow<CacheEntry<Tagged<TileCatalogue>>>()({
  name: "tileCatalogue",
  version: 1,
  schema: createCacheSchema(StoredCatalogue),
  notSavedNotice: null,
});
