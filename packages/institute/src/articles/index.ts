import type { Http } from "../http";

export type ArticlesCalls = object;

export function articlesCalls(_http: Http): ArticlesCalls {
  return {};
}
