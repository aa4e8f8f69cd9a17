export * from "./locale";
export * from "./requiredContext";
export * from "./room";
export * from "./services";
export * from "./theme";
