export * from "./keepFresh";
export * from "./lifecycle";
export * from "./notices";
export * from "./position";
export * from "./remote";
export * from "./saved";
export * from "./storage";
export * from "./storageKeys";
export type * from "./storeContext";
