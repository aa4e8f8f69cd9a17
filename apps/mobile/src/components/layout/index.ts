export * from "./CallRow";
export * from "./Card";
export * from "./ListRow";
export * from "./Screen";
export * from "./Section";
export * from "./Stats";
