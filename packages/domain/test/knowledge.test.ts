import fc from "fast-check";
import { article } from "../../../test/support/knowledge";
import {
  articleAbout,
  articlesIn,
  articlesToFetch,
  layOutArticle,
  mergeLibrary,
  nextInCategory,
  problemsInRegions,
  readingMinutes,
  teaserOf,
  textRuns,
} from "../src";

const SEEDED = { seed: 11 };
const layOut = (...pairs) =>
  layOutArticle(pairs.map(([type, text]) => ({ type, text })));

describe("an article's layout", () => {
  it("leads with the opening paragraph and gathers neighbouring items", () => {
    expect(
      layOut(
        ["paragraph", "a"],
        ["listItem", "b"],
        ["listItem", "c"],
        ["paragraph", "d"],
        ["warning", "e"],
      ),
    ).toEqual([
      { kind: "lead", text: "a" },
      { kind: "list", items: ["b", "c"] },
      { kind: "paragraph", text: "d" },
      { kind: "warning", text: "e" },
    ]);
  });

  it("counts steps on past a figure, and anew after a heading", () => {
    const parts = layOut(
      ["step", "a"],
      ["step", "b"],
      ["figure:search", "c"],
      ["step", "d"],
      ["heading", "e"],
      ["step", "f"],
    );
    expect(parts.flatMap((part) => part.firstNumber ?? [])).toEqual([1, 3, 1]);
  });

  it.each(["video", "figure:snowProfile", "constructor", "calls"])(
    "shows the unknown type %s as a paragraph",
    (type) =>
      expect(layOut([type, "a"])).toEqual([{ kind: "paragraph", text: "a" }]),
  );

  it("reads a number to call", () => {
    expect(layOut(["call", "144 · Valais · Cantonal rescue"])).toEqual([
      {
        kind: "calls",
        items: [
          { number: "144", title: "Valais", subtitle: "Cantonal rescue" },
        ],
      },
    ]);
  });

  it.each([
    "*21*0791234567# · Rega",
    "https://a.test/112 · Rega",
    "1414",
    "Rega · 1414",
  ])("does not offer to dial %s", (text) =>
    expect(layOut(["call", text])).toEqual([{ kind: "paragraph", text }]),
  );

  it("keeps every text, in order", () => {
    const type = fc.oneof(
      fc.string(),
      fc.constantFrom(
        "paragraph",
        "heading",
        "listItem",
        "step",
        "note",
        "call",
        "figure:rose",
      ),
    );
    fc.assert(
      fc.property(
        fc.array(fc.record({ type, text: fc.string() })),
        (blocks) => {
          expect(
            layOutArticle(blocks).flatMap((part) => part.items ?? part.text),
          ).toEqual(blocks.map((block) => block.text));
        },
      ),
      SEEDED,
    );
  });

  it("knows strong text and no other markup", () => {
    expect(textRuns("**Go** <b>round</b> 2 ** 3")).toEqual([
      { text: "Go", isStrong: true },
      { text: " <b>round</b> 2 ** 3", isStrong: false },
    ]);
    expect(
      teaserOf([
        { type: "heading", text: "a" },
        { type: "paragraph", text: "**Go** round" },
      ]),
    ).toBe("Go round");
  });
});

describe("finding articles", () => {
  const [first, rescue, second, unknown] = [
    article({ id: "a" }),
    article({ id: "b", category: "rescue" }),
    article({ id: "c", topics: ["cornices", "wind_slab"] }),
    article({ id: "d", category: "glaciers" }),
  ];
  const all = [first, rescue, second, unknown];

  it("keeps those of an unknown category within reach", () =>
    expect(articlesIn(all, "other")).toEqual([unknown]));

  it("finds one by its topic", () => {
    expect(articleAbout(all, "wind_slab")).toBe(second);
    expect(articleAbout(all, "level")).toBeNull();
  });

  it("reads on to the end of the category", () => {
    expect(nextInCategory(all, first)).toBe(second);
    expect(nextInCategory(all, second)).toBeNull();
  });

  it.each([
    [0, 1],
    [150, 1],
    [151, 2],
    [900, 6],
  ])("takes %i words to need %i min", (words, minutes) => {
    const blocks = [{ type: "paragraph", text: "snow ".repeat(words) }];
    expect(readingMinutes(article({ blocks }))).toBe(minutes);
  });
});

describe("a sync", () => {
  const entry = { id: fc.constantFrom(..."abcdef"), version: fc.nat(2) };
  const listOf = (fields) =>
    fc.uniqueArray(fc.record({ ...entry, ...fields }), {
      selector: ({ id }) => id,
    });
  const syncs = fc
    .tuple(
      listOf({ lang: fc.constantFrom("en", "fr") }),
      listOf({ arrives: fc.boolean() }),
    )
    .map(([held, listed]) => {
      const wanted = articlesToFetch(held, listed, "fr");
      const fetched = wanted
        .filter(({ arrives }) => arrives)
        .map(({ id, version }) => ({ id, version, lang: "fr" }));
      return {
        held,
        listed,
        fetched,
        failed: wanted.length - fetched.length,
        ...mergeLibrary(held, fetched, listed, "fr"),
      };
    });

  it("that is partial keeps all that was held and all that arrived", () =>
    fc.assert(
      fc.property(
        syncs,
        ({ held, fetched, failed, articles, pendingCount }) => {
          fc.pre(failed > 0);
          const kept = held.filter(
            ({ id }) => !fetched.some((other) => other.id === id),
          );
          expect(new Set(articles)).toEqual(new Set([...kept, ...fetched]));
          expect(pendingCount).toBe(failed);
        },
      ),
      SEEDED,
    ));

  it("that is complete leaves exactly what the institute lists", () =>
    fc.assert(
      fc.property(syncs, ({ listed, failed, articles, pendingCount }) => {
        fc.pre(failed === 0);
        expect(articles).toEqual(
          listed.map(({ id, version }) => ({ id, version, lang: "fr" })),
        );
        expect(pendingCount).toBe(0);
      }),
      SEEDED,
    ));
});

it("lists each problem of the user's regions once, the gravest first", () => {
  const region = (id, dangerLevel, ...problems) => ({
    id,
    forecast: {
      dangerLevel,
      problemDetails: problems.map(([type, level]) => ({
        type,
        rating: level ? { level } : null,
      })),
    },
  });
  const problems = problemsInRegions([
    region("a", 3, ["wet_snow", 2], ["wind_slab", 3], ["wind_slab", 1]),
    { id: "unrated", forecast: null },
    region("b", 4, ["wet_snow", 2], ["new_snow"]),
  ]);
  expect(
    problems.map(({ type, regions }) => [type, ...regions.map(({ id }) => id)]),
  ).toEqual([
    ["new_snow", "b"],
    ["wind_slab", "a"],
    ["wet_snow", "a", "b"],
  ]);
});
