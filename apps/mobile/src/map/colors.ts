import { Palettes } from "../constants";

const { accent, card, ink, muted } = Palettes.light;

/** The tiles are light in both themes, so what is drawn on them does not change either. */
export const MapColors = {
  /** Grey means unknown. It is darker than any shaded snow, so it never passes for flat ground. */
  unknown: "#A3ACB6",
  unknownAbroad: "#929CA8",
  unknownBorder: "#6E7A87",
  unknownLake: "#789FC5",
  /** Turns snow into about `unknown`. */
  unknownOverlay: `${ink}61`,
  halo: card,
  outline: ink,
  accuracy: `${accent}33`,
  oldAccuracy: `${muted}26`,
} as const;
