// Read by Tailwind's config as well as by the app, so this file imports nothing.
const light = {
  ground: "#F2F6FA",
  card: "#FFFFFF",
  ink: "#0F2236",
  muted: "#52667C",
  line: "#DCE4ED",
  accent: "#1463B8",
  /** The ground behind accent-coloured text and icons. */
  tint: "#E3EEFA",
  water: "#B5D6F2",
  unrated: "#E1E6EC",
};

export type Palette = typeof light;

const dark: Palette = {
  ground: "#0B1622",
  card: "#152435",
  ink: "#EEF4FA",
  muted: "#9FB2C6",
  line: "#2A3D53",
  accent: "#7DB8F5",
  tint: "#1C3652",
  water: "#3C6A99",
  unrated: "#273546",
};

export const Palettes = { light, dark };

export const DangerColors = {
  1: "#CCFF66",
  2: "#FFFF00",
  3: "#FF9900",
  4: "#FF0000",
  5: "#800000",
} as const;

/** New snow, from none to deep. */
export const SnowClasses = [
  { fromCm: 0, color: "#FFFFFF", isDark: false },
  { fromCm: 1, color: "#C9E4FF", isDark: false },
  { fromCm: 5, color: "#96C6F5", isDark: false },
  { fromCm: 10, color: "#5AA0E6", isDark: false },
  { fromCm: 20, color: "#1F6CC4", isDark: true },
  { fromCm: 40, color: "#12408C", isDark: true },
] as const;

/** Under 30° is clear on a map, and the accent colour on a track. */
export const SlopeColors = {
  from30: "#F2E50A",
  from35: "#F46F24",
  from40: "#DE055B",
} as const;

/** Steep ground that the bulletin applies to. A problem that states no zone names all of it. */
export const SlopeMatchColors = {
  named: "#4F2A9E",
  noZone: "#8465D6",
  borderline: "#B5A3F0",
} as const;

export const Fonts = {
  regular: "Barlow-Regular",
  medium: "Barlow-Medium",
  semibold: "Barlow-SemiBold",
  display: "BarlowSemiCondensed-Bold",
} as const;

/** Size and line height, in points. */
export const FontSizes = {
  xs: [12, 16],
  sm: [14, 19],
  base: [16, 23],
  lg: [17, 22],
  xl: [19, 24],
  "2xl": [22, 27],
  "3xl": [30, 35],
} as const;

/** Only for what floats over a map. */
export const FloatingShadow = { boxShadow: "0 2px 8px rgba(15, 34, 54, 0.2)" };
