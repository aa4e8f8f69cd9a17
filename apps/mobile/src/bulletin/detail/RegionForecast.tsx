import type { ProblemType, Region } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { Card, Deferred, EmptyState } from "../../components";
import { useLocale } from "../../providers";
import { BulletinGate } from "../status/BulletinGate";
import { BulletinStatus } from "../status/BulletinStatus";
import { IssueTimes } from "../status/IssueTimes";
import { SourceCredit } from "../status/SourceCredit";
import { ChangeNote } from "./ChangeNote";
import { Explanation, type Topic } from "./Explanation";
import { ForecastScrollView } from "./ForecastScrollView";
import { ForecastSections } from "./ForecastSections";
import { LevelCard } from "./LevelCard";

type RegionForecastProps = {
  region: Region;
  /** Buttons under the level. */
  actions?: ReactNode;
  onShowProblem?: (type: ProblemType) => void;
  /** What an explanation offers for reading on. */
  renderFurtherReading?: (topic: Topic, close: () => void) => ReactNode;
};

export function RegionForecast({
  region,
  actions,
  onShowProblem,
  renderFurtherReading,
}: RegionForecastProps): ReactNode {
  const { t } = useLocale();
  const [topic, setTopic] = useState<Topic | null>(null);
  const close = (): void => setTopic(null);
  const { forecast } = region;
  return (
    <ForecastScrollView>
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
      <Deferred>
        {forecast && (
          <ForecastSections
            forecast={forecast}
            onExplain={setTopic}
            onShowProblem={onShowProblem}
          />
        )}
        <IssueTimes className="text-center" />
        <SourceCredit />
      </Deferred>
      {topic && (
        <Explanation topic={topic} onClose={close}>
          {renderFurtherReading?.(topic, close)}
        </Explanation>
      )}
    </ForecastScrollView>
  );
}
