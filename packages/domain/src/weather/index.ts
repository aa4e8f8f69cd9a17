export * from "./nights";
export * from "./snapshot";
export * from "./summary";
