import { layOutArticle, nextInCategory, type Article } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ProblemPictogram } from "../../bulletin";
import { Banner, Flanked, Text } from "../../components";
import { useLocale } from "../../providers";
import { ArticleLink } from "../ArticleLink";
import { problemOf } from "../emblems";
import { NothingToRead } from "../NothingToRead";
import { useArticles } from "../store";
import { articleFacts } from "../wording";
import { Part } from "./Part";
import { ArticleLanguageProvider, ArticleText } from "./ArticleText";

export function useArticle(articleId: string): Article | null {
  return useArticles().find(({ id }) => id === articleId) ?? null;
}

type HeaderProps = { article: Article };

function Header({ article }: HeaderProps): ReactNode {
  const locale = useLocale();
  const problem = problemOf(article);
  return (
    <Flanked
      leading={
        problem && (
          <View className="rounded-2xl bg-tint p-2">
            <ProblemPictogram type={problem} size={56} />
          </View>
        )
      }
    >
      <ArticleText role="heading" variant="display" text={article.title} />
      <Text variant="caption" tone="muted">
        {articleFacts(article, locale)}
      </Text>
    </Flanked>
  );
}

type ArticleReaderProps = {
  /** Null once the institute has withdrawn it. */
  article: Article | null;
  onOpenArticle: (articleId: string) => void;
};

export function ArticleReader({
  article,
  onOpenArticle,
}: ArticleReaderProps): ReactNode {
  const { t, lang } = useLocale();
  const articles = useArticles();
  if (!article) return <NothingToRead missing="article" />;

  const next = nextInCategory(articles, article);
  return (
    <ArticleLanguageProvider value={article.lang}>
      <View className="w-full max-w-[640px] gap-4 self-center">
        <Header article={article} />
        {article.lang !== lang && (
          <Banner icon="language" title={t("knowledge.otherLanguage")} />
        )}
        {layOutArticle(article.blocks).map((part, index) => (
          <Part key={index} part={part} />
        ))}
        {next && (
          <View className="mt-2 border-t border-line pt-6">
            <ArticleLink
              title={t("knowledge.readNext")}
              article={next}
              onOpenArticle={onOpenArticle}
            />
          </View>
        )}
      </View>
    </ArticleLanguageProvider>
  );
}
