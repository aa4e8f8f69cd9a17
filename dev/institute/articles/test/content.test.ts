import {
  ARTICLE_CATEGORIES,
  ARTICLE_FIGURES,
  articleAbout,
  articlesIn,
  LANGUAGES,
  layOutArticle,
  PROBLEM_TYPES,
  textRuns,
} from "@lavina/domain";
import { createInstituteClient } from "@lavina/institute";
import { Hono } from "hono";
import { DEFAULT_SWITCHES } from "../../../switches";
import { articlesRoutes } from "../routes";

const server = new Hono().route(
  "/api",
  articlesRoutes({ switches: DEFAULT_SWITCHES }),
);
const client = createInstituteClient({
  baseUrl: "http://institute.test",
  fetch: async (url) => server.request(url),
});
const served = {};

beforeAll(async () => {
  for (const lang of LANGUAGES) {
    const listed = await client.listArticles(lang);
    served[lang] = await Promise.all(
      listed.map((entry) => client.getArticle(lang, entry)),
    );
  }
});

const textOf = ({ blocks }) =>
  blocks
    .map(({ text }) =>
      textRuns(text)
        .map((run) => run.text)
        .join(""),
    )
    .join("\n");
const wordCount = (article) =>
  textOf(article)
    .split(/\s+/)
    .filter((word) => /[\p{L}\d]/u.test(word)).length;
const numbersIn = (text) =>
  (text.replace(/:00/g, "").match(/\d+/g) ?? []).map(Number);
const outline = ({ id, blocks }) => [
  id,
  blocks.map(({ type, text }) => [type, ...numbersIn(text)]),
];

describe.each(LANGUAGES)("the sample articles in %s", (lang) => {
  it("are at least 13, and fill every category", () => {
    expect(served[lang].length).toBeGreaterThanOrEqual(13);
    expect(
      ARTICLE_CATEGORIES.filter(
        (name) => articlesIn(served[lang], name).length < 2,
      ),
    ).toEqual([]);
    expect(articlesIn(served[lang], "other")).toEqual([]);
  });

  it("have 150 to 300 words each", () => {
    const lengths = served[lang].map((article) => [
      article.id,
      wordCount(article),
    ]);
    expect(lengths.filter(([, words]) => words < 150 || words > 300)).toEqual(
      [],
    );
  });

  it("call nothing safe, and show no stray markup", () => {
    for (const article of served[lang]) {
      expect(textOf(article)).not.toMatch(
        /\b(safe|safely|sicher(e[mnrs]?)?|sûre?s?|sicur[aeio])\b/i,
      );
      expect(textOf(article)).not.toMatch(/[*#>[\]ß†]|^!/m);
    }
  });
});

it.each(["de", "fr", "it"])(
  "has the same blocks and the same numbers in %s as in English",
  (lang) => {
    expect(served[lang].map(outline)).toEqual(served.en.map(outline));
    expect(
      served[lang].filter(
        ({ title }, index) => title === served.en[index].title,
      ),
    ).toEqual([]);
  },
);

it("explains the level, its sign, the core zone and the five problems", () => {
  const topics = ["level", "subdivision", "zone", ...PROBLEM_TYPES.slice(0, 5)];
  expect(topics.filter((topic) => !articleAbout(served.en, topic))).toEqual([]);
});

it("shows every figure and offers the emergency numbers", () => {
  const parts = served.en.flatMap(({ blocks }) => layOutArticle(blocks));
  const calls = parts.flatMap((part) =>
    part.kind === "calls" ? part.items : [],
  );
  expect(new Set(parts.flatMap((part) => part.figure ?? []))).toEqual(
    new Set(ARTICLE_FIGURES),
  );
  expect(new Set(calls.map((call) => call.number))).toEqual(
    new Set(["1414", "144", "112", "140"]),
  );
});
