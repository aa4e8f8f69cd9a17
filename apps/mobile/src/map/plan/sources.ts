import type { TileCatalogue, TileLayer, TopoCountry } from "@lavina/domain";
import type { HeldTiles } from "../heldTiles";
import type { Reach } from "../reach";

export type ZoomRange = { minZoom: number; maxZoom: number };

export const DOWNLOAD_ZOOMS: ZoomRange = { minZoom: 10, maxZoom: 16 };

/** Everything but the camera that decides what a map draws. */
export type MapSources = {
  /** The layers that the user wants, bottom first. */
  layers: TileLayer[];
  countries: TopoCountry[];
  catalogue: TileCatalogue | null;
  held: HeldTiles | null;
  reach: Reach;
  serverTemplate: (layer: TileLayer, countries: TopoCountry[]) => string;
};

/** Null for a layer that the institute does not offer. Downloads need no catalogue to be drawn. */
export function zoomsOf(
  layer: TileLayer,
  catalogue: TileCatalogue | null,
): ZoomRange | null {
  if (!catalogue) return DOWNLOAD_ZOOMS;
  return catalogue.layers.find(({ id }) => id === layer) ?? null;
}
