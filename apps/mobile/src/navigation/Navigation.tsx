import { NavigationContainer, type Theme } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { SheetHost } from "../components";
import { Fonts } from "../constants";
import { useTheme } from "../providers";
import { LinkHandler } from "./links/LinkHandler";
import { RootStack } from "./RootStack";

// Each weight is a family of its own. From weight 700, Android would use the system font.
const FONTS: Theme["fonts"] = {
  regular: { fontFamily: Fonts.regular, fontWeight: "normal" },
  medium: { fontFamily: Fonts.medium, fontWeight: "normal" },
  bold: { fontFamily: Fonts.semibold, fontWeight: "normal" },
  heavy: { fontFamily: Fonts.display, fontWeight: "normal" },
};

export function Navigation(): ReactNode {
  const { isDark, colors } = useTheme();
  const theme = useMemo(
    (): Theme => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: colors.accent,
        notification: colors.accent,
        background: colors.ground,
        card: colors.card,
        text: colors.ink,
        border: colors.line,
      },
    }),
    [isDark, colors],
  );
  return (
    <NavigationContainer theme={theme}>
      <RootStack />
      <LinkHandler />
      <SheetHost />
    </NavigationContainer>
  );
}
