export * from "./bulletin";
export * from "./client";
export type { CallOptions, Tagged } from "./http";
