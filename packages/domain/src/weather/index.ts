export * from "./nights";
export * from "./selection";
export * from "./snapshot";
export * from "./summary";
