import {
  articlesIn,
  teaserOf,
  type Article,
  type ArticleCategory,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { Flanked, Icon, Text, Touchable } from "../../components";
import { useLocale } from "../../providers";
import { ArticleEmblem } from "../emblems";
import { NothingToRead } from "../NothingToRead";
import { useArticles } from "../store";
import { articleFacts } from "../wording";

type ArticleCardProps = { article: Article; onPress: () => void };

function ArticleCard({ article, onPress }: ArticleCardProps): ReactNode {
  const facts = articleFacts(article, useLocale());
  const teaser = teaserOf(article.blocks);
  return (
    <Touchable
      aria-label={`${article.title}, ${facts}`}
      onPress={onPress}
      className="gap-2 rounded-2xl border border-line bg-card p-3.5"
    >
      <Flanked
        leading={<ArticleEmblem article={article} />}
        trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
      >
        <Text variant="heading">{article.title}</Text>
        <Text variant="caption" tone="muted">
          {facts}
        </Text>
      </Flanked>
      {teaser ? (
        <Text tone="muted" numberOfLines={3}>
          {teaser}
        </Text>
      ) : null}
    </Touchable>
  );
}

type ArticleListProps = {
  category: ArticleCategory;
  onOpenArticle: (articleId: string) => void;
};

export function ArticleList({
  category,
  onOpenArticle,
}: ArticleListProps): ReactNode {
  const articles = articlesIn(useArticles(), category);
  if (articles.length === 0) return <NothingToRead missing="category" />;
  return articles.map((article) => (
    <ArticleCard
      key={article.id}
      article={article}
      onPress={() => onOpenArticle(article.id)}
    />
  ));
}
