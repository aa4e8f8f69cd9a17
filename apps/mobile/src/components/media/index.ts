export * from "./Chip";
export * from "./Icon";
export * from "./Illustration";
export * from "./Text";
