import type { Appearance } from "@lavina/domain";
import { StatusBar } from "expo-status-bar";
import { colorScheme } from "nativewind";
import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { Palettes, type Palette } from "../constants";
import { requiredContext } from "./requiredContext";

/** For SVG and icons; views take their colours from class names. */
type Theme = { isDark: boolean; colors: Palette };

const [Provider, useTheme] = requiredContext<Theme>("Theme");
export { useTheme };

type ThemeProviderProps = { appearance: Appearance; children: ReactNode };

export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  useLayoutEffect(() => colorScheme.set(appearance), [appearance]);

  const theme = useMemo(
    () => ({ isDark: scheme === "dark", colors: Palettes[scheme] }),
    [scheme],
  );
  return (
    <Provider value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      {children}
    </Provider>
  );
}
