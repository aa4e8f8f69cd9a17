export { FullMap } from "./full/FullMap";
export { getRegionCloseUp, getRegionFrame } from "./full/regionFrame";
export { downloadGrid } from "./grids";
export { getSymbolKey, MARKER_SIZE_PT, MarkerSymbol } from "./MarkerSymbol";
export type { Viewport } from "./plan/viewport";
export { fixAgeText, isOld } from "./position/fixAge";
export * from "./store";
export { MapText } from "./surface/MapText";
export { TerrainMap } from "./surface/TerrainMap";
