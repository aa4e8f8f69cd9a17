import type { Article } from "@lavina/domain";
import type { ReactNode } from "react";
import { Card, ListRow } from "../components";
import { useLocale } from "../providers";
import { articleFacts } from "./wording";

type ArticleLinkProps = {
  title: string;
  article: Article;
  onOpenArticle: (articleId: string) => void;
};

export function ArticleLink({
  title,
  article,
  onOpenArticle,
}: ArticleLinkProps): ReactNode {
  const locale = useLocale();
  return (
    <Card>
      <ListRow
        icon="book-outline"
        title={title}
        subtitle={`${article.title} · ${articleFacts(article, locale)}`}
        onPress={() => onOpenArticle(article.id)}
      />
    </Card>
  );
}
