export {
  bboxInView,
  cameraFraming,
  coordinateAt,
  getMetresPerPoint,
  viewPointOf,
  type MapCamera,
  type ViewPoint,
  type ViewSize,
} from "./camera";
export { isTopoExpected, type TileCatalogue } from "./catalogue";
export {
  getAspect,
  getCellSector,
  GRID_MAX_ZOOM,
  GRID_SIDE_CELLS,
  locateCell,
  MAX_SLOPE_DEG,
  MIN_ELEVATION_M,
  readCell,
  UNKNOWN_SECTOR,
  type ElevationGrid,
  type TerrainCell,
} from "./grid";
export {
  isEssentialLayer,
  LAYERS,
  TILE_LAYERS,
  type TileLayer,
} from "./layers";
export {
  SLOPE_CLASS_MIN_DEG,
  SLOPE_CLASSES,
  slopeClassOf,
  STEEP_FROM_DEG,
  type SlopeClass,
  type TerrainReading,
} from "./slope";
export {
  BORDERLINE_MARGIN_M,
  compareMatches,
  createSlopeClassifier,
  listNoZoneMatches,
  matchSlope,
  matchSteepFace,
  type ElevationRange,
  type SlopeClassifier,
  type SlopeMatch,
  type SlopeMatchKind,
  type SteepFace,
} from "./slopeRule";
