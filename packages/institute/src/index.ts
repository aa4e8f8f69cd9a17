export * from "./bulletin";
export * from "./client";
export { causeOfStatus, REQUEST_TIMEOUT_MS, type Tagged } from "./http";
export * from "./articles";
export * from "./grid";
export * from "./purchases";
export * from "./terrain";
export * from "./tours";
export * from "./weather";
