export * from "./createStores";
export * from "./reactions";
export * from "./StoresProvider";
