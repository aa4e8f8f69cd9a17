import { readingMinutes, type Article } from "@lavina/domain";
import type { Locale } from "../providers";

/** "2 min", and the article's language if it is not the user's. */
export function articleFacts(article: Article, { t, lang }: Locale): string {
  const minutes = t("knowledge.minutes", { minutes: readingMinutes(article) });
  return article.lang === lang
    ? minutes
    : `${minutes} · ${t(`knowledge.inLanguage.${article.lang}`)}`;
}
