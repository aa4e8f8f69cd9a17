export * from "./locator";
export * from "./merge";
export * from "./shapes";
export * from "./mercator";
