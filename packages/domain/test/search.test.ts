import { groupByCountryPart, searchRegions } from "../src";

const regions = Object.entries({
  "CH-1112": "Pays-d’Enhaut",
  "CH-1311": "Vouvry",
  "CH-4113": "Grand-Saint-Bernard",
  "CH-4121": "Montana",
  "CH-4222": "Zermatt",
  "CH-5111": "nördliches Prättigau",
  "CH-5123": "Davos",
  "CH-6122": "Riviera",
  "CH-7114": "St. Moritz",
  "CH-7124": "Val Suot",
  "CH-7231": "Münstertal",
}).map(([id, name]) => ({ id, name }));

function findNames(query) {
  return searchRegions(regions, query).map(({ name }) => name);
}

it.each([
  ["munster", "Münstertal"],
  ["Muenster", "Münstertal"],
  ["st moritz", "St. Moritz"],
  ["Sankt Moritz", "St. Moritz"],
  ["pays d'enhaut", "Pays-d’Enhaut"],
  ["st bernard", "Grand-Saint-Bernard"],
  ["grand sai", "Grand-Saint-Bernard"],
  ["Prättigau Nord", "nördliches Prättigau"],
])("ignores spelling and word order in %s", (query, name) => {
  expect(findNames(query)).toEqual([name]);
});

it.each([
  ["Crans-Montana", "Montana"],
  ["Davos Dorf", "Davos"],
  ["St. Moritz Bad", "St. Moritz"],
])("finds the region that one word of %s names", (query, name) => {
  expect(findNames(query)).toEqual([name]);
});

it.each(["Val Thorens", "St. Anton", "Chamonix", "?"])(
  "finds nothing for %s",
  (query) => {
    expect(findNames(query)).toEqual([]);
  },
);

it.each(["Wallis", "Valais", "Vallese"])("finds all of %s", (query) => {
  expect(findNames(query)).toEqual([
    "Vouvry",
    "Grand-Saint-Bernard",
    "Montana",
    "Zermatt",
  ]);
});

it.each([
  ["Engadin", ["St. Moritz", "Val Suot", "Münstertal"]],
  ["Unterengadin", ["Val Suot"]],
  ["Haut-Valais", ["Zermatt"]],
  ["Kanton Tessin", ["Riviera"]],
])("finds the regions of %s", (query, names) => {
  expect(findNames(query)).toEqual(names);
});

it("lists a matching name before a matching part of the country", () => {
  expect(findNames("val")[0]).toBe("Val Suot");
});

it("lists every region for an empty query", () => {
  expect(searchRegions(regions, " ")).toEqual(regions);
});

it("groups ids by part of the country, the largest group first", () => {
  expect(
    groupByCountryPart(["CH-5123", "CH-4222", "CH-1311", "AT-07"]),
  ).toEqual([
    { part: "valais", regionIds: ["CH-4222", "CH-1311"] },
    { part: "grisons", regionIds: ["CH-5123"] },
    { part: null, regionIds: ["AT-07"] },
  ]);
});
