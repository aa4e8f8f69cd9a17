import { memoizeByIdentity } from "../memoize";
import { getCountryPart, type CountryPart } from "./countryParts";

type NamedRegion = { id: string; name: string };

const GRISONS_NAMES = "Grisons Graubünden Bündnerland Grigioni Grischun";

/** The words by which each part is known in English, German, French and Italian. */
const PART_NAMES: Record<CountryPart, string> = {
  vaudFribourg:
    "Vaud Waadt Waadtländer vaudoises vodesi Fribourg Freiburg Freiburger fribourgeoises Friburgo friburghesi",
  bern: "Bern Berne Bernese Berner bernois Berna Oberland",
  centralSwitzerland:
    "Central Switzerland Zentralschweiz Innerschweiz Suisse Svizzera centrale",
  easternSwitzerland:
    "Eastern Switzerland Ostschweiz Suisse Svizzera orientale",
  valais: "Valais Wallis Walliser Vallese",
  grisons: GRISONS_NAMES,
  ticino: "Ticino Tessin Tessiner",
  engadine: `Engadine Engadin Engadina Engiadina ${GRISONS_NAMES}`,
  jura: "Jura Giura",
  plateau: "Plateau Mittelland Altopiano Altipiano",
};

/** Names that cover only some regions of a part, by the first digits of their ids. */
const SUBPART_NAMES: Record<string, string> = {
  "CH-13": "Unterwallis Bas Lower Basso",
  "CH-41": "Unterwallis Bas Lower Basso",
  "CH-42": "Oberwallis Haut Upper Alto",
  "CH-51": "Nordbünden",
  "CH-52": "Mittelbünden",
  "CH-62": `Misox Mesolcina ${GRISONS_NAMES}`,
  "CH-711": "Oberengadin Haute Upper Alta",
  "CH-712": "Unterengadin Basse Lower Bassa",
};

/** Alone, these identify no region: "Val Thorens" must not find "Val Suot". */
const GENERIC_WORD =
  /^(.{1,2}|val|valle|vallee|vallon|tal|monte?|piz|alp(e|en|es|i)?|pays|gebiet|les|des|dal|del|sur|san|grand|haut|alto|basso|(ober|unter|nordlich|sudlich|ostlich|westlich)(e|es)?|nord|sud|mitte)$/;

/** Folds a text so that case, accents, punctuation and "ue" for "ü" don't matter. */
function splitIntoWords(text: string): string[] {
  return (
    text
      .normalize("NFD")
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, "")
      .replace(/ß/g, "ss")
      .replace(/([aou])e/g, "$1")
      .match(/[a-z0-9]+/g) ?? []
  );
}

function abbreviateSaint(word: string): string {
  return word === "sankt" || word === "saint" ? "st" : word;
}

type SearchTerms = { name: string; nameWords: string[]; partWords: string[] };

const getSearchTerms = memoizeByIdentity(
  ({ id, name }: NamedRegion): SearchTerms => {
    const words = splitIntoWords(name).map(abbreviateSaint);
    const part = getCountryPart(id);
    const subpartNames = Object.entries(SUBPART_NAMES)
      .filter(([prefix]) => id.startsWith(prefix))
      .map(([, names]) => names);
    return {
      name: words.join(""),
      // The long forms match a query that is still being typed, such as "sai".
      nameWords: words.includes("st") ? [...words, "sankt", "saint"] : words,
      partWords: splitIntoWords(
        [part ? PART_NAMES[part] : "", ...subpartNames].join(" "),
      ),
    };
  },
);

function hasPrefixes(words: string[], prefixes: string[]): boolean {
  return prefixes.every((prefix) =>
    words.some((word) => word.startsWith(prefix)),
  );
}

/**
 * Finds regions by name and by part of the country, the best match first. If no region matches the
 * whole query, single words count: "Davos Dorf" finds "Davos".
 */
export function searchRegions<Item extends NamedRegion>(
  regions: Item[],
  query: string,
): Item[] {
  if (query.trim() === "") return regions;
  const queryWords = splitIntoWords(query).map(abbreviateSaint);
  if (queryWords.length === 0) return [];
  const queryText = queryWords.join("");
  const findMatches = (isMatch: (terms: SearchTerms) => boolean): Item[] =>
    regions.filter((region) => isMatch(getSearchTerms(region)));

  const fullMatches = new Set([
    ...findMatches(({ name }) => name.startsWith(queryText)),
    ...findMatches(({ nameWords }) => hasPrefixes(nameWords, queryWords)),
    ...findMatches(({ name }) => name.includes(queryText)),
    ...findMatches(({ nameWords, partWords }) =>
      hasPrefixes([...nameWords, ...partWords], queryWords),
    ),
  ]);
  if (fullMatches.size > 0) return [...fullMatches];

  const isKeyword = (word: string): boolean =>
    queryWords.includes(word) && !GENERIC_WORD.test(word);
  return [
    ...new Set([
      ...findMatches(({ nameWords }) => nameWords.some(isKeyword)),
      ...findMatches(({ partWords }) => partWords.some(isKeyword)),
    ]),
  ];
}
