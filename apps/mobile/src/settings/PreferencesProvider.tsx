import type { ReactNode } from "react";
import { useStore } from "zustand";
import { LocaleProvider, ThemeProvider } from "../providers";
import { useSettings, useSettingsStore } from "./store";

type PreferencesProviderProps = { children: ReactNode };

/** Hands the chosen language, units and appearance to every component. */
export function PreferencesProvider({
  children,
}: PreferencesProviderProps): ReactNode {
  const { units, appearance } = useSettings();
  const lang = useStore(useSettingsStore().language);
  return (
    <LocaleProvider lang={lang} units={units}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </LocaleProvider>
  );
}
