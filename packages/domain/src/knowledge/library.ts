import type { Language } from "../settings";
import type { Article } from "./article";

/** An entry in the institute's list of articles. */
export type ArticleVersion = Pick<Article, "id" | "version">;

export type Library = {
  articles: Article[];
  /** How many listed articles the last sync failed to bring. */
  pendingCount: number;
};

function byId(articles: Article[]): Map<string, Article> {
  return new Map(articles.map((article) => [article.id, article]));
}

export function articlesToFetch(
  held: Article[],
  listed: ArticleVersion[],
  lang: Language,
): ArticleVersion[] {
  const heldById = byId(held);
  return listed.filter(({ id, version }) => {
    const article = heldById.get(id);
    return article?.lang !== lang || article.version !== version;
  });
}

/**
 * A held article gives way only to its successor. One that is no longer listed stays until a sync
 * is complete, since what replaces it may be among those that failed.
 */
export function mergeLibrary(
  held: Article[],
  fetched: Article[],
  listed: ArticleVersion[],
  lang: Language,
): Library {
  const newest = byId([...held, ...fetched]);
  const articles = listed.flatMap(({ id }) => newest.get(id) ?? []);
  const pendingCount = articlesToFetch(articles, listed, lang).length;
  if (pendingCount === 0) return { articles, pendingCount };

  const listedIds = new Set(listed.map(({ id }) => id));
  const withdrawn = held.filter(({ id }) => !listedIds.has(id));
  return { articles: [...articles, ...withdrawn], pendingCount };
}
