export * from "./locator";
export * from "./shapes";
export * from "./mercator";
