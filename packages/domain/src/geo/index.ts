export * from "./locator";
export * from "./shapes";
