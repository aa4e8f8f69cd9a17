export * from "./catalogue";
export * from "./slope";
