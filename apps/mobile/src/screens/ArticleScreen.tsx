import { categoryNamed } from "@lavina/domain";
import type { ReactNode } from "react";
import { DetailScreen, ScreenBody } from "../components";
import { ArticleReader, LibraryGate, useArticle } from "../knowledge";
import type { StackProps } from "../navigation/routes";
import { useLocale } from "../providers";

export function ArticleScreen({
  route,
  navigation,
}: StackProps<"Article">): ReactNode {
  const { t } = useLocale();
  const article = useArticle(route.params.articleId);
  const title = article
    ? t(`knowledge.category.${categoryNamed(article.category)}`)
    : t("common.tabs.knowledge");
  return (
    <DetailScreen title={title}>
      <ScreenBody>
        <LibraryGate skeleton={[56, 84, 260]}>
          <ArticleReader
            article={article}
            onOpenArticle={(articleId) =>
              navigation.replace("Article", { articleId })
            }
          />
        </LibraryGate>
      </ScreenBody>
    </DetailScreen>
  );
}
