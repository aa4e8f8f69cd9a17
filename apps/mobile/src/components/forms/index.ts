export * from "./Button";
export * from "./IconButton";
export * from "./Segmented";
export * from "./TextField";
export * from "./Touchable";
export { acceptTap } from "./doubleTap";
