import {
  APPEARANCES,
  DEFAULT_SETTINGS,
  languageOf,
  LANGUAGES,
  TOPO_COUNTRIES,
  UNIT_SYSTEMS,
  type Language,
  type Settings,
} from "@lavina/domain";
import { getLocales } from "expo-localization";
import * as v from "valibot";
import { createStore, useStore } from "zustand";
import {
  createPersistedStore,
  defineRow,
  resetInvalidFields,
  type ReadonlyStore,
  type PersistedStore,
  type Stop,
  type StoreContext,
} from "../lib";
import { requiredContext } from "../providers";
import {
  measureUsage,
  onClearableDataChange,
  type Usage,
} from "./storage/usage";

const StoredSettings = v.object({
  lang: v.picklist(["system", ...LANGUAGES]),
  units: v.picklist(UNIT_SYSTEMS),
  appearance: v.picklist(APPEARANCES),
  routeWarningAccepted: v.boolean(),
  licensedRegions: v.array(v.picklist(TOPO_COUNTRIES)),
});

const SETTINGS_ROW = defineRow<Settings>()({
  name: "settings",
  version: 1,
  schema: StoredSettings,
  salvageSchema: resetInvalidFields(StoredSettings.entries, DEFAULT_SETTINGS),
});

export type SettingsStore = PersistedStore<Settings> & {
  /** The language in use: the chosen one, else the system's, else English. */
  language: ReadonlyStore<Language>;
  change(changes: Partial<Settings>): Promise<boolean>;
  /** Android can change its language without restarting the app. */
  followSystemLanguage(): void;
  /** Bytes by kind, without the tile files. Rejects with "unreadable". */
  measureUsage(): Promise<Usage>;
  onClearableDataChange(listener: () => void): Stop;
};

function systemLanguage(): Language {
  return languageOf(getLocales()[0].languageTag) ?? "en";
}

export function createSettingsStore({ storage }: StoreContext): SettingsStore {
  const saved = createPersistedStore(
    storage.openRow(SETTINGS_ROW),
    DEFAULT_SETTINGS,
  );
  const language = createStore<Language>(systemLanguage);

  function resolveLanguage(): void {
    const { lang } = saved.getState();
    language.setState(lang === "system" ? systemLanguage() : lang, true);
  }
  saved.subscribe(resolveLanguage);

  return {
    ...saved,
    language,
    change: (changes) =>
      saved.update((settings) => ({ ...settings, ...changes })),
    followSystemLanguage: resolveLanguage,
    measureUsage: () => measureUsage(storage),
    onClearableDataChange: (listener) =>
      onClearableDataChange(storage, listener),
  };
}

export const [SettingsProvider, useSettingsStore] =
  requiredContext<SettingsStore>("Settings");

export function useSettings(): Settings {
  return useStore(useSettingsStore());
}
