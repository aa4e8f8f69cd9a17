export * from "./PreferencesProvider";
export * from "./store";
