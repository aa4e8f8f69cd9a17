export * from "./camera";
export * from "./catalogue";
export * from "./slope";
