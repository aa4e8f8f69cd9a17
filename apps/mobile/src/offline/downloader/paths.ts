import {
  fillTemplate,
  getGridPath,
  listTiles,
  TILE_LAYERS,
  type MapFiles,
  type Tile,
  type TileLayer,
} from "@lavina/domain";

export function layerTemplate(layer: TileLayer): string {
  return `${layer}/{z}/{x}/{y}.png`;
}

export function layerPath(layer: TileLayer, tile: Tile): string {
  return fillTemplate(layerTemplate(layer), tile);
}

/** Slope arrives first and leaves last, since a map without it would pass for flat ground. */
export function slopeFirst(layers: readonly TileLayer[]): TileLayer[] {
  return [
    ...layers.filter((layer) => layer === "slope"),
    ...layers.filter((layer) => layer !== "slope"),
  ];
}

export function pathsToRemove({ tiles, grids }: MapFiles): string[] {
  const layers = slopeFirst(TILE_LAYERS).reverse();
  return [
    ...listTiles(tiles).flatMap((tile) =>
      layers.map((layer) => layerPath(layer, tile)),
    ),
    ...listTiles(grids).map(getGridPath),
  ];
}
