import {
  listTiles,
  TILE_LAYERS,
  type MapFiles,
  type Tile,
  type TileLayer,
} from "@lavina/domain";

export function fillTemplate(template: string, { z, x, y }: Tile): string {
  return template
    .replace("{z}", `${z}`)
    .replace("{x}", `${x}`)
    .replace("{y}", `${y}`);
}

export function layerTemplate(layer: TileLayer): string {
  return `${layer}/{z}/{x}/{y}.png`;
}

export function layerPath(layer: TileLayer, tile: Tile): string {
  return fillTemplate(layerTemplate(layer), tile);
}

export function gridPath({ z, x, y }: Tile): string {
  return `grid/${z}/${x}/${y}.bin`;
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
    ...listTiles(grids).map(gridPath),
  ];
}
