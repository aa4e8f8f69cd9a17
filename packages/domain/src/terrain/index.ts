export * from "./camera";
export * from "./catalogue";
export * from "./grid";
export * from "./slope";
export * from "./slopeRule";
