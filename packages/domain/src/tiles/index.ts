export {
  containsBBox,
  getAncestorTile,
  getTileBBox,
  overlapsBBox,
} from "./bounds";
export { CORRIDOR_REACH_M, planCorridor, tileSideM } from "./corridor";
export {
  fillTemplate,
  getGridPath,
  getLayerPath,
  getLayerPathTemplate,
  getTileKey,
  getTourGridPath,
} from "./paths";
export {
  AREA_MAX_ZOOM,
  AREA_MIN_ZOOM,
  MAX_AREA_TILES,
  planRectangle,
  tilesOfBBox,
  type AreaPlan,
} from "./plan";
export {
  areSameTiles,
  collectTiles,
  firstTiles,
  getTilesUpToZoom,
  hasTile,
  listTiles,
  NO_TILES,
  runsOf,
  sizeOf,
  tilesAtZoom,
  tilesOutside,
  tilesWithin,
  uniteTiles,
  type Tile,
  type TileSet,
} from "./tileSet";
