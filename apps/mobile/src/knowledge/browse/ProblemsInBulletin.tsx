import {
  articleAbout,
  getForecastDay,
  problemsInRegions,
  swissDay,
  type ProblemInRegions,
} from "@lavina/domain";
import type { ReactNode } from "react";
import {
  BulletinStatus,
  ProblemPictogram,
  regionName,
  useBulletin,
  useBulletinNow,
  useIsBulletinOutdated,
  useMyRegions,
} from "../../bulletin";
import { IconTile, ListRow, RowGroup, Section } from "../../components";
import { useLocale } from "../../providers";
import { useArticles } from "../store";
import { articleFacts } from "../wording";

type ProblemRowProps = {
  problem: ProblemInRegions;
  onOpenArticle: (articleId: string) => void;
};

function ProblemRow({
  problem: { type, regions },
  onOpenArticle,
}: ProblemRowProps): ReactNode {
  const locale = useLocale();
  const article = articleAbout(useArticles(), type);
  const names = regions.map((region) => regionName(region, locale)).join(", ");
  return (
    <ListRow
      title={locale.t(`bulletin.problem.${type}`)}
      subtitle={article ? `${names} · ${articleFacts(article, locale)}` : names}
      leading={
        <IconTile>
          <ProblemPictogram type={type} />
        </IconTile>
      }
      onPress={article ? () => onOpenArticle(article.id) : undefined}
    />
  );
}

type ProblemsInBulletinProps = {
  /** Regions that count beside the pinned ones and the one the user stands in. */
  alsoIds?: string[];
  onOpenArticle: (articleId: string) => void;
  onFindRegion: () => void;
};

/** The avalanche problems in the user's regions, each leading to its article. */
export function ProblemsInBulletin({
  alsoIds,
  onOpenArticle,
  onFindRegion,
}: ProblemsInBulletinProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const nowMs = useBulletinNow();
  const { issue, freshness } = useBulletin();
  const isOutdated = useIsBulletinOutdated();
  const regions = useMyRegions(alsoIds).map(({ region }) => region);
  if (!issue?.validity) return null;

  const ifValid =
    getForecastDay(issue.validity) > swissDay(nowMs) ? "tomorrow" : "today";
  const age = isOutdated ? "outdated" : ifValid;
  const withoutProblem = regions
    .filter(({ forecast }) => !forecast?.problemDetails.length)
    .map((region) => regionName(region, locale));

  return (
    <Section title={t(`knowledge.inBulletin.${age}`)}>
      {freshness !== "current" && regions.length > 0 && <BulletinStatus />}
      <RowGroup>
        {problemsInRegions(regions).map((problem) => (
          <ProblemRow
            key={problem.type}
            problem={problem}
            onOpenArticle={onOpenArticle}
          />
        ))}
        {withoutProblem.length > 0 && (
          <ListRow
            icon="help"
            title={withoutProblem.join(", ")}
            subtitle={t("knowledge.inBulletin.noProblem")}
          />
        )}
        {regions.length === 0 && (
          <ListRow
            icon="star-outline"
            title={t("knowledge.inBulletin.chooseTitle")}
            subtitle={t("knowledge.inBulletin.chooseBody")}
            onPress={onFindRegion}
          />
        )}
      </RowGroup>
    </Section>
  );
}
