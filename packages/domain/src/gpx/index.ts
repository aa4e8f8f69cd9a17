export * from "./elevations";
export * from "./geodesic";
export * from "./measure";
export * from "./read";
export * from "./refusal";
export { countElevations } from "./repeatedSegments";
export { findJumps } from "./strayFixes";
export * from "./track";
