export * from "./bulletin";
export * from "./failure";
export * from "./geo";
export * from "./settings";
export * from "./text";
export * from "./time";
