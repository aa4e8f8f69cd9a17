import medium from "@lavina/mobile/assets/fonts/Barlow-Medium.ttf";
import regular from "@lavina/mobile/assets/fonts/Barlow-Regular.ttf";
import semibold from "@lavina/mobile/assets/fonts/Barlow-SemiBold.ttf";
import display from "@lavina/mobile/assets/fonts/BarlowSemiCondensed-Bold.ttf";
import { Fonts } from "@lavina/mobile/src/constants";
import { loadAsync } from "expo-font";

/** Stands in for the fonts that a phone build embeds. */
export function loadFonts(): void {
  void loadAsync({
    [Fonts.regular]: regular,
    [Fonts.medium]: medium,
    [Fonts.semibold]: semibold,
    [Fonts.display]: display,
  });
}
