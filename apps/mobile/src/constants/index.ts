export * from "./testIds";
export * from "./tokens";
