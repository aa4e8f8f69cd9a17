import { groupByText, type Forecast, type Region } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { Banner, Card, EmptyState, Section } from "../../components";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { BulletinGate } from "../status/BulletinGate";
import { BulletinStatus } from "../status/BulletinStatus";
import { IssueTimes } from "../status/IssueTimes";
import { SourceCredit } from "../status/SourceCredit";
import { ChangeNote } from "./ChangeNote";
import { Explanation, type Topic } from "./Explanation";
import { LevelCard } from "./LevelCard";
import { ProblemCard } from "./ProblemCard";
import { Prose } from "./Prose";
import { TrendStrip } from "./TrendStrip";

const TEXT_SECTIONS = ["summary", "snowpack", "weather", "outlook"] as const;

type DetailsProps = { forecast: Forecast; onExplain: (topic: Topic) => void };

function Details({ forecast, onExplain }: DetailsProps): ReactNode {
  const { t, lang } = useLocale();
  const textLang = useBulletin().issue?.lang ?? lang;
  const groups = groupByText(forecast.problemDetails);
  const texts = {
    ...forecast,
    weather: [...forecast.weatherForecast, ...forecast.weatherReview],
  };
  return (
    <>
      {textLang !== lang && (
        <Banner icon="language" title={t(`bulletin.textIn.${textLang}`)} />
      )}
      <Section title={t("bulletin.section.problems")}>
        {groups.length === 0 && (
          <Banner icon="information-circle" title={t("bulletin.noProblems")} />
        )}
        {groups.map((group, index) => (
          <ProblemCard key={index} group={group} onExplain={onExplain} />
        ))}
      </Section>
      {forecast.trend.length > 0 && (
        <Section title={t("bulletin.section.trend")}>
          <TrendStrip forecast={forecast} />
        </Section>
      )}
      {TEXT_SECTIONS.filter((name) => texts[name].length > 0).map((name) => {
        const title = t(`bulletin.section.${name}`);
        return (
          <Section key={name} title={title}>
            <Card className="p-4">
              <Prose
                blocks={texts[name].filter((block) => block.text !== title)}
              />
            </Card>
          </Section>
        );
      })}
    </>
  );
}

type RegionForecastProps = {
  region: Region;
  /** Buttons under the level. */
  actions?: ReactNode;
  /** What an explanation offers for reading on. */
  renderFurtherReading?: (topic: Topic, close: () => void) => ReactNode;
};

export function RegionForecast({
  region,
  actions,
  renderFurtherReading,
}: RegionForecastProps): ReactNode {
  const { t } = useLocale();
  const [topic, setTopic] = useState<Topic | null>(null);
  const close = (): void => setTopic(null);
  const { forecast } = region;
  return (
    <>
      <BulletinStatus />
      {forecast ? (
        <LevelCard forecast={forecast} onExplain={setTopic} />
      ) : (
        <BulletinGate>
          <Card>
            <EmptyState
              icon="help"
              title={t(`bulletin.unrated.${region.unratedReason}`)}
              body={t(`bulletin.unratedBody.${region.unratedReason}`)}
            />
          </Card>
        </BulletinGate>
      )}
      <ChangeNote region={region} />
      {actions}
      {forecast && <Details forecast={forecast} onExplain={setTopic} />}
      <IssueTimes className="text-center" />
      <SourceCredit />
      {topic && (
        <Explanation topic={topic} onClose={close}>
          {renderFurtherReading?.(topic, close)}
        </Explanation>
      )}
    </>
  );
}
