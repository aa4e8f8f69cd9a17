/** The parts of the country, by the first digits of their regions' ids. The first match counts. */
const ID_PREFIXES = {
  vaudFribourg: ["11"],
  valais: ["13", "4"],
  bern: ["1"],
  centralSwitzerland: ["2"],
  easternSwitzerland: ["3"],
  grisons: ["5"],
  ticino: ["6"],
  engadine: ["7"],
  jura: ["8"],
  plateau: ["9"],
};

export type CountryPart = keyof typeof ID_PREFIXES;

const COUNTRY_PARTS = Object.keys(ID_PREFIXES) as CountryPart[];

/** Null for an id outside SLF's numbering. */
export function getCountryPart(regionId: string): CountryPart | null {
  return (
    COUNTRY_PARTS.find((part) =>
      ID_PREFIXES[part].some((prefix) => regionId.startsWith(`CH-${prefix}`)),
    ) ?? null
  );
}

export type PartGroup = { part: CountryPart | null; regionIds: string[] };

/** The part with the most regions is first. */
export function groupByCountryPart(regionIds: string[]): PartGroup[] {
  const parts = regionIds.map(getCountryPart);
  return [...new Set(parts)]
    .map((part) => ({
      part,
      regionIds: regionIds.filter((_, index) => parts[index] === part),
    }))
    .sort((a, b) => b.regionIds.length - a.regionIds.length);
}
