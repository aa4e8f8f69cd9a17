type LayerDefinition = {
  /**
   * The essential layers come from the server as one opaque tile, and a download fails without
   * them. The others are transparent overlays, which a download may fetch later.
   */
  isEssential: boolean;
  isOnByDefault: boolean;
  /** Shown only after the non-navigation warning has been accepted. */
  isRoute: boolean;
};

/** The institute's tile layers, bottom first. Drawing, downloads and the Layers sheet follow this table. */
export const LAYERS = {
  base: { isEssential: true, isOnByDefault: true, isRoute: false },
  topo: { isEssential: true, isOnByDefault: true, isRoute: false },
  slope: { isEssential: true, isOnByDefault: true, isRoute: false },
  skiRoutes: { isEssential: false, isOnByDefault: false, isRoute: true },
  snowshoeRoutes: { isEssential: false, isOnByDefault: false, isRoute: true },
} satisfies Record<string, LayerDefinition>;

export type TileLayer = keyof typeof LAYERS;

export const TILE_LAYERS = Object.keys(LAYERS) as TileLayer[];

export function isEssentialLayer(layer: TileLayer): boolean {
  return LAYERS[layer].isEssential;
}
