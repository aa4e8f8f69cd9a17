export * from "./elevations";
export * from "./geodesic";
export * from "./measure";
export * from "./read";
export * from "./refusal";
export * from "./track";
