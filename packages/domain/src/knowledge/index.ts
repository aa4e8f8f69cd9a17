export {
  ARTICLE_CATEGORIES,
  articleAbout,
  articlesIn,
  categoryNamed,
  nextInCategory,
  readingMinutes,
  type Article,
  type ArticleBlock,
  type ArticleCategory,
} from "./article";
export {
  ARTICLE_FIGURES,
  layOutArticle,
  teaserOf,
  textRuns,
  type ArticleFigure,
  type ArticlePart,
} from "./layout";
export {
  articlesToFetch,
  mergeLibrary,
  type ArticleVersion,
  type Library,
} from "./library";
export { problemsInRegions, type ProblemInRegions } from "./regionProblems";
