export type { GridReading, HeldTiles } from "./heldTiles";
export { getSymbolKey, MARKER_SIZE_PT, MarkerSymbol } from "./MarkerSymbol";
export { fixAgeText, isOld } from "./position/fixAge";
export * from "./store";
export { MapText } from "./surface/MapText";
export { TerrainMap } from "./surface/TerrainMap";
export { FullMap } from "./full/FullMap";
