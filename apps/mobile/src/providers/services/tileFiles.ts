export type TileFiles = object;
