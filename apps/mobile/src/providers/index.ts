export * from "./locale";
export * from "./requiredContext";
export * from "./services";
export * from "./theme";
