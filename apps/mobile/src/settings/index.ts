export { AppIdentity } from "./about/AppIdentity";
export { Credits } from "./about/Credits";
export { Disclaimer } from "./about/Disclaimer";
export { Licences } from "./about/Licences";
export { ShareDiagnostics } from "./about/ShareDiagnostics";
export { Preferences } from "./preferences/Preferences";
export { PreferencesProvider } from "./PreferencesProvider";
export { StorageReport } from "./storage/StorageReport";
export {
  createSettingsStore,
  SettingsProvider,
  useSettings,
  useSettingsStore,
  type SettingsStore,
} from "./store";
