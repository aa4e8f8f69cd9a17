import {
  getGridPath,
  getLayerPath,
  listTiles,
  TILE_LAYERS,
  type MapFiles,
  type TileLayer,
} from "@lavina/domain";

/** Slope arrives first and leaves last, since a map without it would pass for flat ground. */
export const DOWNLOAD_ORDER: TileLayer[] = [
  "slope",
  ...TILE_LAYERS.filter((layer) => layer !== "slope"),
];

export function listPathsToRemove({ tiles, grids }: MapFiles): string[] {
  const layers = [...DOWNLOAD_ORDER].reverse();
  return [
    ...listTiles(tiles).flatMap((tile) =>
      layers.map((layer) => getLayerPath(layer, tile)),
    ),
    ...listTiles(grids).map(getGridPath),
  ];
}
