export * from "./aspects";
export * from "./changes";
export * from "./freshness";
export * from "./levels";
export * from "./problems";
export * from "./regions";
export * from "./succession";
export * from "./types";
