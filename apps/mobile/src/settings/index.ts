export * from "./about/AppIdentity";
export * from "./about/Credits";
export * from "./about/Disclaimer";
export * from "./about/Licences";
export * from "./preferences/Preferences";
export * from "./PreferencesProvider";
export * from "./storage/StorageReport";
export * from "./store";
