import type { LatLon, TerrainReading, TileLayer } from "@lavina/domain";

export type GridReading = TerrainReading & { cellSizeM: number };

/**
 * What the map needs to know of the downloads. A tile's opaque base and topo files hide the
 * server's slope layer, so they must never be on the phone without that tile's slope file.
 */
export type HeldTiles = {
  /** Rises after each download and deletion, which makes the map read the files again. */
  revision: number;
  /** A "file:" URL with `{z}`, `{x}` and `{y}`. */
  urlTemplate(layer: TileLayer): string;
  /** Empty if the tile is not held. */
  layersAt(z: number, x: number, y: number): readonly TileLayer[];
  /** Null outside the downloaded grids. */
  terrainAt(point: LatLon): Promise<GridReading | null>;
};
