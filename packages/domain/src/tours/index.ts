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
} from "./crossing";
export {
  getCruxElevation,
  listCruxAspects,
  rateCruxes,
  type RatedCrux,
} from "./cruxes";
export { joinSegments, type TrackGap } from "./gaps";
export {
  blankSamples,
  sampledLengthM,
  simplifyLine,
  thinTrack,
  trackLengthM,
} from "./line";
export {
  PACKED_PATTERN,
  packSamples,
  packTrack,
  unpackCruxes,
  unpackSamples,
  unpackTrack,
} from "./packing";
export {
  getProfilePoint,
  measureRemainingAscentM,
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
  isFullyExamined,
  isTooLongToSample,
  newTour,
  type TourOrigin,
} from "./tour";
export { analyzeTrackTerrain, NEARBY_RADIUS_M } from "./trackTerrain";
export {
  ACTIVITIES,
  MAX_SAMPLED_TRACK_M,
  TOUR_SOURCES,
  type Activity,
  type Crossing,
  type Crux,
  type PositionedSample,
  type SharedTour,
  type SlopeShares,
  type Tour,
  type TrackRange,
  type TrackSample,
  type TrackTerrain,
} from "./types";
