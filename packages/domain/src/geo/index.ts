export * from "./locator";
export * from "./merge";
export * from "./shapes";
export * from "./lv95";
export * from "./mercator";
