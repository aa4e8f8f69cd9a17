export { analyzeTour, planTourGrids, type AnalysisInputs } from "./analysis";
export {
  ALL_CHECK_ITEMS,
  CHECK_ITEMS,
  CHECK_STEPS,
  CLEAR_REASONS,
  clearStaleChecks,
  createCheckContext,
  EMPTY_CHECKLIST,
  toggleCheck,
  type CheckContext,
  type CheckItem,
  type Checklist,
  type CheckStep,
} from "./checklist";
export {
  bboxOfPoints,
  bordersIdOf,
  byDanger,
  dangerOnTheWay,
  regionsAlong,
  type DangerOnTheWay,
} from "./crossing";
export {
  findCruxes,
  getCruxElevation,
  listCruxAspects,
  rateCruxes,
  type RatedCrux,
} from "./cruxes";
export { findTrackGaps, joinSegments, MIN_GAP_M, type TrackGap } from "./gaps";
export {
  blankSamples,
  sampledLengthM,
  simplifyLine,
  thinLine,
  thinTrack,
  trackLengthM,
  trackOutline,
} from "./line";
export {
  fingerprint,
  packCruxes,
  PACKED_PATTERN,
  packSamples,
  packTrack,
  trackId,
  unpackCruxes,
  unpackSamples,
  unpackTrack,
} from "./packing";
export {
  createElevationProfile,
  getProfilePoint,
  measureRemainingAscentM,
  type ElevationProfile,
  type ProfilePoint,
} from "./profile";
export {
  findNextCrux,
  isOnWayBack,
  locateOnTrack,
  MAX_TRACK_OFFSET_M,
  turnAround,
  type TrackLocation,
  type TrackProgress,
} from "./progress";
export {
  createSampledTrack,
  findSampleIndex,
  type SampledTrack,
} from "./sampledTrack";
export { readShareCode } from "./shareCode";
export {
  findStretches,
  getStretchLine,
  limitStretches,
  type Stretch,
} from "./stretches";
export {
  activityOf,
  ASCENT_PER_HOUR_M,
  DISTANCE_PER_HOUR_M,
  estimateDurationMinutes,
  getHeights,
  isFullyExamined,
  isTooLongToSample,
  newTour,
  type TourOrigin,
} from "./tour";
export {
  analyzeTrackTerrain,
  createSampleAnalyzer,
  getGridTiles,
  NEARBY_RADIUS_M,
  type GetGrid,
  type SteepCell,
  type TerrainSample,
} from "./trackTerrain";
export {
  ACTIVITIES,
  CRUX_PLACEMENTS,
  MAX_SAMPLED_TRACK_M,
  TOUR_SOURCES,
  type Activity,
  type Crossing,
  type Crux,
  type CruxFace,
  type PositionedSample,
  type SharedTour,
  type SlopeShares,
  type Tour,
  type TourAnalysis,
  type TourHeights,
  type TrackRange,
  type TrackSample,
  type TrackTerrain,
} from "./types";
