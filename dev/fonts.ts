import medium from "@lavina/mobile/assets/fonts/Barlow-Medium.ttf";
import regular from "@lavina/mobile/assets/fonts/Barlow-Regular.ttf";
import semibold from "@lavina/mobile/assets/fonts/Barlow-SemiBold.ttf";
import display from "@lavina/mobile/assets/fonts/BarlowSemiCondensed-Bold.ttf";
import { Fonts } from "@lavina/mobile/src/constants";
import icons from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";

const URLS_BY_FAMILY = {
  [Fonts.regular]: regular,
  [Fonts.medium]: medium,
  [Fonts.semibold]: semibold,
  [Fonts.display]: display,
  Ionicons: icons,
};

/** Stands in for the fonts that a phone build embeds. */
export function loadFonts(): void {
  for (const [family, url] of Object.entries(URLS_BY_FAMILY)) {
    const face = new FontFace(family, `url("${url}")`);
    document.fonts.add(face);
    void face.load();
  }
}
