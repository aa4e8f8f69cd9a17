const path = require("node:path");
const defaults = require("tailwindcss/defaultTheme");
const { Fonts, FontSizes, Palettes } = require("./src/constants/tokens.ts");

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

// A phone's text size scales only the text, so nothing else is measured in rem.
const inPoints = (scale) =>
  mapValues(scale, (size) =>
    size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
  );

const variables = (palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${name}`, color]),
  );

module.exports = {
  content: [
    path.join(__dirname, "{App.tsx,src/**/*.tsx}").replaceAll("\\", "/"),
  ],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      white: "#FFFFFF",
      black: "#000000",
      ...mapValues(Palettes.light, (_, name) => `var(--${name})`),
    },
    spacing: inPoints(defaults.spacing),
    borderRadius: inPoints(defaults.borderRadius),
    fontFamily: Fonts,
    fontSize: mapValues(FontSizes, ([size, lineHeight]) => [
      `${size / 16}rem`,
      `${lineHeight / 16}rem`,
    ]),
  },
  // Each weight is a font family of its own, since Android cannot derive one from another.
  corePlugins: { fontWeight: false },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(Palettes.light),
        ".dark:root": variables(Palettes.dark),
      }),
  ],
};
