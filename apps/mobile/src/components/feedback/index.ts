export * from "./Banner";
export * from "./Dialogs";
export * from "./EmptyState";
export * from "./QueryStatus";
export * from "./ScreenBoundary";
export * from "./Sheet";
export * from "./Skeleton";
export * from "./ToastHost";
