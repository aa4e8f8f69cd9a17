import { categoryNamed } from "@lavina/domain";
import type { ReactNode } from "react";
import { DetailScreen, ScreenBody } from "../components";
import { ArticleList, LibraryGate } from "../knowledge";
import type { StackProps } from "../navigation/routes";
import { useLocale } from "../providers";

export function CategoryScreen({
  route,
  navigation,
}: StackProps<"Category">): ReactNode {
  const { t } = useLocale();
  const category = categoryNamed(route.params.category);
  return (
    <DetailScreen title={t(`knowledge.category.${category}`)}>
      <ScreenBody>
        <LibraryGate skeleton={[140, 140, 140]}>
          <ArticleList
            category={category}
            onOpenArticle={(articleId) =>
              navigation.navigate("Article", { articleId })
            }
          />
        </LibraryGate>
      </ScreenBody>
    </DetailScreen>
  );
}
