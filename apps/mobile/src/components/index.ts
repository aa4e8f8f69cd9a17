export * from "./feedback";
export * from "./forms";
export * from "./layout";
export * from "./media";
export * from "./sheet";
