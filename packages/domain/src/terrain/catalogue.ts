import type { BBox, MultiPolygon } from "../geo";
import type { TopoCountry } from "../settings";

/** Bottom layer first. */
export const TILE_LAYERS = [
  "base",
  "topo",
  "slope",
  "skiRoutes",
  "snowshoeRoutes",
] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

export type TileCatalogue = {
  layerVersion: number;
  tileSizePx: number;
  credit: string;
  layers: {
    id: TileLayer;
    minZoom: number;
    maxZoom: number;
    typicalBytes: number;
  }[];
  /** `scale` is 25000 for 1:25,000. */
  topoMaps: {
    country: TopoCountry;
    name: string;
    scale: number;
    polygon: MultiPolygon;
  }[];
  /** Where the elevation model, and so the slope layer, has data. */
  slopeCoverage: BBox;
};
