import {
  shapeContains,
  tileXToLon,
  tileYToLat,
  type BBox,
  type MultiPolygon,
} from "../geo";
import type { TopoCountry } from "../settings";
import type { Tile } from "../tiles";
import type { TileLayer } from "./layers";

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

/** Whether the tile's centre lies on a topo map of one of `countries`, so that it must have a topo image. */
export function isTopoExpected(
  { topoMaps }: TileCatalogue,
  countries: readonly TopoCountry[],
  { z, x, y }: Tile,
): boolean {
  const centre = { lat: tileYToLat(y + 0.5, z), lon: tileXToLon(x + 0.5, z) };
  return topoMaps.some(
    ({ country, polygon }) =>
      countries.includes(country) && shapeContains(polygon, centre),
  );
}
