export const LANGUAGES = ["en", "de", "fr", "it"] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const TOPO_COUNTRIES = ["CH", "FR", "AT"] as const;
export type TopoCountry = (typeof TOPO_COUNTRIES)[number];

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

export type Settings = {
  lang: Language | "system";
  units: Units;
  appearance: Appearance;
  routeWarningAccepted: boolean;
  licensedRegions: TopoCountry[];
};

export const DEFAULT_SETTINGS: Settings = {
  lang: "system",
  units: "metric",
  appearance: "system",
  routeWarningAccepted: false,
  licensedRegions: [...TOPO_COUNTRIES],
};

const SWISS_GERMAN_CODE = "gsw";

/** The supported language that a tag such as "de-CH" names. */
export function languageOf(tag: string | null | undefined): Language | null {
  const code = tag?.toLowerCase().split(/[-_]/)[0];
  if (code === SWISS_GERMAN_CODE) return "de";
  return LANGUAGES.find((language) => language === code) ?? null;
}
