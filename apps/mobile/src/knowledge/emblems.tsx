import {
  ARTICLE_FIGURES,
  categoryNamed,
  PROBLEM_TYPES,
  type Article,
  type ArticleCategory,
  type ArticleFigure,
  type ProblemType,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { ProblemPictogram } from "../bulletin";
import { IconTile, type IconName } from "../components";

export const CATEGORY_ICONS: Record<ArticleCategory, IconName> = {
  dangerScale: "newspaper-outline",
  problems: "layers-outline",
  decision: "git-branch-outline",
  equipment: "radio-outline",
  rescue: "medkit-outline",
  other: "book-outline",
};

const FIGURE_ICONS: Record<ArticleFigure, IconName> = {
  scale: "cellular-outline",
  rose: "compass-outline",
  slope: "trending-up-outline",
  threeByThree: "apps-outline",
  search: "locate-outline",
  survival: "stopwatch-outline",
};

/** The avalanche problem that an article is all about. */
export function problemOf({ category, topics }: Article): ProblemType | null {
  if (category !== "problems") return null;
  return PROBLEM_TYPES.find((type) => topics.includes(type)) ?? null;
}

function iconOf({ blocks, category }: Article): IconName {
  const has = (type: string): boolean =>
    blocks.some((block) => block.type === type);
  const figure = ARTICLE_FIGURES.find((name) => has(`figure:${name}`));
  if (figure) return FIGURE_ICONS[figure];
  return has("call") ? "call-outline" : CATEGORY_ICONS[categoryNamed(category)];
}

type ArticleEmblemProps = { article: Article };

/** Follows from what the article holds, so the institute need not know our icons. */
export function ArticleEmblem({ article }: ArticleEmblemProps): ReactNode {
  const problem = problemOf(article);
  return problem ? (
    <IconTile>
      <ProblemPictogram type={problem} />
    </IconTile>
  ) : (
    <IconTile name={iconOf(article)} />
  );
}
