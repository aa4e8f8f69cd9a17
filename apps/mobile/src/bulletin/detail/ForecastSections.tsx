import { groupByText, type Forecast, type ProblemType } from "@lavina/domain";
import type { ReactNode } from "react";
import { Banner, Card, RowGroup, Section } from "../../components";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import type { Topic } from "./Explanation";
import { FoldedText } from "./FoldedText";
import { ProblemCard } from "./ProblemCard";
import { Prose } from "./Prose";
import { TrendStrip } from "./TrendStrip";
import { BulletinWeather } from "./weather/BulletinWeather";

type ForecastSectionsProps = {
  forecast: Forecast;
  onExplain: (topic: Topic) => void;
  onShowProblem?: (type: ProblemType) => void;
};

/** Everything below the level: problems, trend and outlook, then snow and weather. */
export function ForecastSections({
  forecast,
  onExplain,
  onShowProblem,
}: ForecastSectionsProps): ReactNode {
  const { t, lang } = useLocale();
  const textLang = useBulletin().issue?.lang ?? lang;
  const groups = groupByText(forecast.problemDetails);
  const hasTrend = forecast.trend.length > 0;
  const hasOutlook = forecast.outlook.length > 0;
  return (
    <>
      {textLang !== lang && (
        <Banner icon="language" title={t(`detail.textIn.${textLang}`)} />
      )}
      {forecast.summary.length > 0 && (
        <Card className="p-4">
          <Prose blocks={forecast.summary} />
        </Card>
      )}
      <Section title={t("detail.section.problems")}>
        {groups.length === 0 && (
          <Banner icon="information-circle" title={t("detail.noProblems")} />
        )}
        {groups.map((group, index) => (
          <ProblemCard
            key={index}
            group={group}
            onExplain={onExplain}
            onShowOnMap={onShowProblem}
          />
        ))}
      </Section>
      {(hasTrend || hasOutlook) && (
        <Section title={t("detail.section.trend")}>
          <RowGroup>
            {hasTrend && <TrendStrip forecast={forecast} />}
            {hasOutlook && (
              <FoldedText name="outlook" blocks={forecast.outlook} />
            )}
          </RowGroup>
        </Section>
      )}
      <BulletinWeather
        includesSnowpack
        title={t("detail.section.weather")}
        forecast={forecast}
      />
    </>
  );
}
