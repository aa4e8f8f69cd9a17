export type { GridReading, HeldTiles } from "./heldTiles";
export * from "./store";
export { TerrainMap } from "./TerrainMap";
