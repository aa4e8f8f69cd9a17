import { articleAbout } from "@lavina/domain";
import type { ReactNode } from "react";
import type { Topic } from "../bulletin";
import { useLocale } from "../providers";
import { ArticleLink } from "./ArticleLink";
import { useArticles } from "./store";

type FurtherReadingProps = {
  topic: Topic;
  onOpenArticle: (articleId: string) => void;
};

/** Leads from an explanation in the bulletin to its article, if that is on the phone. */
export function FurtherReading({
  topic,
  onOpenArticle,
}: FurtherReadingProps): ReactNode {
  const { t } = useLocale();
  const article = articleAbout(
    useArticles(),
    topic.kind === "problem" ? topic.type : topic.kind,
  );
  return (
    article && (
      <ArticleLink
        title={t("knowledge.readMore")}
        article={article}
        onOpenArticle={onOpenArticle}
      />
    )
  );
}
