export { withoutFalseElevations } from "./elevations";
export { geodesicM } from "./geodesic";
export { measureTrack, type TrackMeasures } from "./measure";
export { MAX_GPX_BYTES, readGpx, type GpxTrack } from "./read";
export { GpxRefusal } from "./refusal";
export { countElevations } from "./repeatedSegments";
export { findJumps } from "./strayFixes";
export type * from "./track";
