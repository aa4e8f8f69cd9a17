import { languageOf, type Article, type Language } from "@lavina/domain";
import { Hono } from "hono";
import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Switches } from "../../switches";
import type { InstituteState } from "../state";
import catalogue from "./catalogue.json";
import { readMarkdown } from "./markdown";

type Entry = Omit<Article, "lang" | "title" | "blocks">;

/** A revision ends with this, in a type of block that the app does not know. */
const REVISION_NOTES: Record<Language, string> = {
  en: "This article was revised.",
  de: "Dieser Artikel wurde überarbeitet.",
  fr: "Cet article a été révisé.",
  it: "Questo articolo è stato rivisto.",
};

function published({ revisedArticles, withdrawnArticles }: Switches): Entry[] {
  return catalogue
    .filter(({ id }) => !withdrawnArticles.includes(id))
    .map((entry) =>
      revisedArticles.includes(entry.id)
        ? { ...entry, version: entry.version + 1 }
        : entry,
    );
}

async function readArticle(entry: Entry, lang: Language): Promise<Article> {
  const file = path.join(__dirname, "content", lang, `${entry.id}.md`);
  return { ...entry, lang, ...readMarkdown(await readFile(file, "utf8")) };
}

export function articlesRoutes({ switches }: InstituteState): Hono {
  return new Hono()
    .get("/app/v1/articles/:lang", (c) => {
      if (!languageOf(c.req.param("lang"))) return c.notFound();
      return c.json({
        articles: published(switches).map(({ id, version }) => ({
          id,
          version,
        })),
      });
    })
    .get("/app/v1/articles/:lang/:id", async (c) => {
      const id = c.req.param("id");
      const lang = languageOf(c.req.param("lang"));
      const entry = published(switches).find((other) => other.id === id);
      if (!lang || !entry) return c.notFound();
      if (switches.failingArticles.includes(id))
        return c.text("Internal server error", 500);

      const article = await readArticle(entry, lang);
      if (switches.revisedArticles.includes(id))
        article.blocks.push({ type: "revision", text: REVISION_NOTES[lang] });
      return c.json(article);
    });
}
