export * from "./camera";
export * from "./catalogue";
export * from "./grid";
export * from "./layers";
export * from "./slope";
export * from "./slopeRule";
