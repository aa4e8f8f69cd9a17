import {
  LANGUAGES,
  type Article,
  type ArticleVersion,
  type Language,
} from "@lavina/domain";
import * as v from "valibot";
import type { CallOptions, Http } from "../http";

const MAX_ARTICLES = 200;
/** All articles are kept in memory, so this bounds the library at 10 MB. */
const MAX_REPLY_BYTES = 50_000;
const MAX_BLOCKS = 200;
const MAX_TOPICS = 20;
const MAX_NAME_LENGTH = 120;
const MAX_TEXT_LENGTH = 4000;

/** An id becomes part of a URL. */
const Id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const Version = v.pipe(v.number(), v.safeInteger());
const Name = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH));

// All or nothing: a list that is empty, or has lost an entry, would withdraw articles from the phone.
const WireList = v.object({
  articles: v.pipe(
    v.array(v.object({ id: Id, version: Version })),
    v.nonEmpty(),
    v.maxLength(MAX_ARTICLES),
    v.check((list) => new Set(list.map(({ id }) => id)).size === list.length),
  ),
});

const WireArticle = v.object({
  id: Id,
  category: Name,
  lang: v.picklist(LANGUAGES),
  title: Name,
  blocks: v.pipe(
    v.array(
      v.object({
        type: Name,
        text: v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH)),
      }),
    ),
    v.nonEmpty(),
    v.maxLength(MAX_BLOCKS),
  ),
  version: Version,
  topics: v.nullish(v.pipe(v.array(Name), v.maxLength(MAX_TOPICS)), []),
});

export type ArticlesCalls = {
  /** In reading order. */
  listArticles(
    lang: Language,
    options?: CallOptions,
  ): Promise<ArticleVersion[]>;
  /** Rejects any other article, language or version than the one asked for. */
  getArticle(
    lang: Language,
    expected: ArticleVersion,
    options?: CallOptions,
  ): Promise<Article>;
};

export function articlesCalls(http: Http): ArticlesCalls {
  return {
    async listArticles(lang, options) {
      const { articles } = await http.get(
        {
          path: `/api/app/v1/articles/${lang}`,
          schema: WireList,
          maxBytes: MAX_REPLY_BYTES,
        },
        options,
      );
      return articles;
    },

    getArticle: (lang, { id, version }, options) =>
      http.get(
        {
          path: `/api/app/v1/articles/${lang}/{id}?version={version}`,
          params: { id, version },
          maxBytes: MAX_REPLY_BYTES,
          schema: v.pipe(
            WireArticle,
            v.check(
              (sent) =>
                sent.id === id &&
                sent.lang === lang &&
                sent.version === version,
            ),
          ),
        },
        options,
      ),
  };
}
