export { ArticleList } from "./browse/ArticleList";
export { Categories } from "./browse/Categories";
export { ProblemsInBulletin } from "./browse/ProblemsInBulletin";
export { FurtherReading } from "./FurtherReading";
export { LibraryGate, LibraryStatus } from "./LibraryStatus";
export { ArticleReader, useArticle } from "./reader/ArticleReader";
export {
  createKnowledgeStore,
  KnowledgeProvider,
  useKnowledgeStore,
  type KnowledgeStore,
} from "./store";
