import { Palettes } from "../constants";

const { accent, card, ink, muted } = Palettes.light;

/** The tiles are light in both themes, so what is drawn on them does not change either. */
export const MapColors = {
  shade: `${ink}73`,
  halo: card,
  outline: ink,
  accuracy: `${accent}33`,
  oldAccuracy: `${muted}26`,
} as const;
