import type { Language } from "../settings";

/** Unhurried, since the texts are dense and meant to be remembered. */
const WORDS_PER_MINUTE = 150;

export const ARTICLE_CATEGORIES = [
  "dangerScale",
  "problems",
  "decision",
  "equipment",
  "rescue",
] as const;

/** "other" holds the articles of any category that this version of the app does not know. */
export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number] | "other";

export type ArticleBlock = { type: string; text: string };

export type Article = {
  id: string;
  category: string;
  lang: Language;
  title: string;
  blocks: ArticleBlock[];
  version: number;
  /** What it explains in the bulletin: "level", "subdivision", "zone" or a problem's type. */
  topics: string[];
};

export function categoryNamed(name: string): ArticleCategory {
  return ARTICLE_CATEGORIES.find((category) => category === name) ?? "other";
}

export function articlesIn(
  articles: Article[],
  category: ArticleCategory,
): Article[] {
  return articles.filter(
    (article) => categoryNamed(article.category) === category,
  );
}

export function articleAbout(
  articles: Article[],
  topic: string,
): Article | null {
  return articles.find((article) => article.topics.includes(topic)) ?? null;
}

export function nextInCategory(
  articles: Article[],
  { id, category }: Article,
): Article | null {
  const siblings = articlesIn(articles, categoryNamed(category));
  return siblings[siblings.findIndex((other) => other.id === id) + 1] ?? null;
}

export function readingMinutes({ blocks }: Article): number {
  const words = blocks.flatMap((block) => block.text.match(/\S+/g) ?? []);
  return Math.max(1, Math.ceil(words.length / WORDS_PER_MINUTE));
}
