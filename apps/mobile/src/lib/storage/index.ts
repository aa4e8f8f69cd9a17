export * from "./rowDefinition";
export * from "./rowNames";
export * from "./schemas";
export * from "./storage";
