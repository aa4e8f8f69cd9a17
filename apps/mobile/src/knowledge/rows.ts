import { LANGUAGES, type Article, type Library } from "@lavina/domain";
import pLimit from "p-limit";
import * as v from "valibot";
import {
  createCacheSchema,
  defineRow,
  type CacheEntry,
  type Row,
  type Storage,
} from "../lib";

const StoredArticle = v.object({
  id: v.string(),
  category: v.string(),
  lang: v.picklist(LANGUAGES),
  title: v.string(),
  blocks: v.array(v.object({ type: v.string(), text: v.string() })),
  version: v.number(),
  topics: v.array(v.string()),
});

const ARTICLE_ROW = defineRow<Article>()({
  name: "article",
  version: 1,
  schema: StoredArticle,
  notSavedNotice: "common.notSaved.articles",
});

/** Each entry is the id of an article's row or, until it has one, the article itself. */
type LibraryIndex = { articles: (string | Article)[]; pendingCount: number };

const INDEX_ROW = defineRow<CacheEntry<LibraryIndex>>()({
  name: "articles",
  version: 2,
  // Version 1 embedded every article, which is also a valid index.
  migrations: { 1: (data) => data },
  schema: createCacheSchema(
    v.object({
      articles: v.array(v.union([v.string(), StoredArticle])),
      pendingCount: v.number(),
    }),
  ),
  notSavedNotice: "common.notSaved.articles",
});

/** Stores the library as one row for each article, and an index that gives their order. */
export function openLibraryRow(storage: Storage): Row<CacheEntry<Library>> {
  const indexRow = storage.openRow(INDEX_ROW);
  const storedById = new Map<string, Article>();
  // A write ends by removing unlisted rows, so two must not overlap.
  const runSerially = pLimit(1);

  async function readArticle(entry: string | Article): Promise<Article | null> {
    if (typeof entry !== "string") return entry;
    const article = await storage.openRow(ARTICLE_ROW, entry).read();
    if (article) storedById.set(entry, article);
    return article;
  }

  async function removeArticlesExcept(keptIds: string[]): Promise<void> {
    for (const id of await storage.listIds("article")) {
      if (keptIds.includes(id)) continue;
      storedById.delete(id);
      await storage.openRow(ARTICLE_ROW, id).remove();
    }
  }

  async function readLibrary(): Promise<CacheEntry<Library> | null> {
    const index = await indexRow.read();
    if (!index) return null;
    const results = await Promise.all(index.value.articles.map(readArticle));
    const articles = results.filter((article) => article !== null);
    const missingCount = results.length - articles.length;
    const pendingCount = index.value.pendingCount + missingCount;
    return { ...index, value: { articles, pendingCount } };
  }

  // The index is written after the articles, so that it never lists one that is not stored.
  async function writeLibrary({
    value,
    fetchedAtMs,
  }: CacheEntry<Library>): Promise<void> {
    for (const article of value.articles) {
      if (storedById.get(article.id) === article) continue;
      await storage.openRow(ARTICLE_ROW, article.id).write(article);
      storedById.set(article.id, article);
    }
    const ids = value.articles.map(({ id }) => id);
    await indexRow.write({ value: { ...value, articles: ids }, fetchedAtMs });
    await removeArticlesExcept(ids);
  }

  async function removeLibrary(): Promise<void> {
    await indexRow.remove();
    await removeArticlesExcept([]);
  }

  return {
    read: readLibrary,
    write: (entry) => runSerially(writeLibrary, entry),
    remove: () => runSerially(removeLibrary),
  };
}
