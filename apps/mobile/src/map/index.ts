export type { GridReading, HeldTiles } from "./heldTiles";
export * from "./store";
export { TerrainMap } from "./surface/TerrainMap";
export { MapTab } from "./tab/MapTab";
