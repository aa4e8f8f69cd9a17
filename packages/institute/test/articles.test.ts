import { article } from "../../../test/support/knowledge";
import { createInstituteClient } from "../src";

const WANTED = { id: "wind-slab", version: 1 };

function answering(reply) {
  const fetch = jest.fn(async () => Response.json(reply));
  return {
    fetch,
    ...createInstituteClient({ baseUrl: "http://institute.test", fetch }),
  };
}

it("asks for the list past any HTTP cache", async () => {
  const client = answering({ articles: [WANTED] });
  expect(await client.listArticles("fr")).toEqual([WANTED]);
  expect(client.fetch).toHaveBeenCalledWith(
    "http://institute.test/api/app/v1/articles/fr",
    expect.objectContaining({ headers: { "Cache-Control": "no-cache" } }),
  );
});

it.each([
  ["nothing", []],
  ["an unreadable entry", [WANTED, { id: "new-snow" }]],
  ["an id twice", [WANTED, WANTED]],
  ["an id that would change the path", [{ id: "../purchases", version: 1 }]],
  [
    "too many articles",
    Array.from({ length: 201 }, (_, n) => ({ id: `a${n}`, version: 1 })),
  ],
])("refuses a list with %s", (_, articles) =>
  expect(answering({ articles }).listArticles("en")).rejects.toMatchObject({
    reason: "badReply",
  }),
);

it("takes an article with no topics, and with a category and blocks that it does not know", async () => {
  const sent = article({
    category: "glaciers",
    blocks: [{ type: "video", text: "Crevasses" }],
  });
  const client = answering({ ...sent, topics: undefined });
  expect(await client.getArticle("en", WANTED)).toEqual(sent);
  expect(client.fetch.mock.calls[0][0]).toMatch(
    /articles\/en\/wind-slab\?version=1$/,
  );
});

it.each([
  ["another id", { id: "new-snow" }],
  ["another language", { lang: "de" }],
  ["another version", { version: 0 }],
  ["no title", { title: "" }],
  ["no blocks", { blocks: [] }],
  [
    "an unreadable step",
    { blocks: [{ type: "step", text: "Watch." }, { type: "step" }] },
  ],
  [
    "an endless text",
    { blocks: [{ type: "paragraph", text: "x".repeat(4001) }] },
  ],
])("refuses an article with %s", (_, changes) =>
  expect(
    answering(article(changes)).getArticle("en", WANTED),
  ).rejects.toMatchObject({ reason: "badReply" }),
);
