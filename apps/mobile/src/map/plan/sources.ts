import {
  AREA_MAX_ZOOM,
  AREA_MIN_ZOOM,
  getDownloadedLayers,
  type Tile,
  type TileCatalogue,
  type TileLayer,
  type TopoCountry,
  type Wallet,
} from "@lavina/domain";
import type { ServerStatus } from "../serverStatus";

type ZoomRange = { minZoom: number; maxZoom: number };

/** From the whole of the Alps to a single slope. It never changes, since that would move the camera. */
export const CAMERA_ZOOMS: ZoomRange = { minZoom: 6, maxZoom: AREA_MAX_ZOOM };

/** Everything but the camera that decides what a map draws. */
export type MapSources = Pick<Wallet, "areas" | "downloaded"> & {
  /** The layers that the user has chosen, bottom first. */
  layers: TileLayer[];
  countries: TopoCountry[];
  catalogue: TileCatalogue | null;
  server: ServerStatus;
  getServerTemplate: (layers: TileLayer[], countries: TopoCountry[]) => string;
  getFileUrl: (path: string) => string;
};

/** Null for a layer that the institute does not offer. A map needs no catalogue to be drawn. */
export function getLayerZooms(
  layer: TileLayer,
  catalogue: TileCatalogue | null,
): ZoomRange | null {
  if (!catalogue) return { minZoom: AREA_MIN_ZOOM, maxZoom: AREA_MAX_ZOOM };
  return catalogue.layers.find(({ id }) => id === layer) ?? null;
}

export function hasLayerFiles(
  { downloaded }: MapSources,
  tile: Tile,
  layers: TileLayer[],
): boolean {
  const present = getDownloadedLayers(downloaded, tile);
  return layers.every((layer) => present.includes(layer));
}
