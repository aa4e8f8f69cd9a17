import {
  ARTICLE_CATEGORIES,
  articlesIn,
  readingMinutes,
  type ArticleCategory,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconTile, Text, Touchable } from "../../components";
import { useIsCramped, useLocale } from "../../providers";
import { CATEGORY_ICONS } from "../emblems";
import { useArticles } from "../store";
import { ScaleCard } from "./ScaleCard";

const [SCALE, ...TILED] = ARTICLE_CATEGORIES;

type CategoriesProps = { onOpenCategory: (category: ArticleCategory) => void };

export function Categories({ onOpenCategory }: CategoriesProps): ReactNode {
  const { t } = useLocale();
  const articles = useArticles();
  const width = useIsCramped() ? "w-full" : "w-[40%]";
  const titleOf = (category: ArticleCategory): string =>
    t(`knowledge.category.${category}`);
  const countOf = (category: ArticleCategory): string =>
    t("knowledge.articleCount", {
      count: articlesIn(articles, category).length,
    });
  const minutes = articlesIn(articles, SCALE).reduce(
    (sum, article) => sum + readingMinutes(article),
    0,
  );
  const tiled: ArticleCategory[] =
    articlesIn(articles, "other").length > 0 ? [...TILED, "other"] : TILED;

  return (
    <>
      <ScaleCard
        title={titleOf(SCALE)}
        subtitle={`${countOf(SCALE)} · ${t("knowledge.minutes", { minutes })}`}
        onPress={() => onOpenCategory(SCALE)}
      />
      <View className="flex-row flex-wrap gap-3">
        {tiled.map((category) => (
          <Touchable
            key={category}
            aria-label={`${titleOf(category)}, ${countOf(category)}`}
            onPress={() => onOpenCategory(category)}
            className={`grow rounded-2xl border border-line bg-card py-3.5 pl-3.5 pr-1 ${width}`}
          >
            <IconTile name={CATEGORY_ICONS[category]} />
            <Text variant="label" className="pt-3">
              {titleOf(category)}
            </Text>
            <Text variant="caption" tone="muted">
              {countOf(category)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}
