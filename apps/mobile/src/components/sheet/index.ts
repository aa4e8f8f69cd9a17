export * from "./Dialogs";
export * from "./Sheet";
export * from "./SheetHost";
