export * from "./Banner";
export * from "./EmptyState";
export * from "./QueryStatus";
export * from "./ScreenBoundary";
export * from "./Skeleton";
export * from "./ToastHost";
