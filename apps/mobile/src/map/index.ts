export type { GridReading, HeldTiles } from "./heldTiles";
export { getSymbolKey, MARKER_SIZE_PT, MarkerSymbol } from "./MarkerSymbol";
export * from "./store";
export { MapText } from "./surface/MapText";
export { TerrainMap } from "./surface/TerrainMap";
export { MapTab } from "./tab/MapTab";
