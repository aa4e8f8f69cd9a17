import {
  ALL_CHECK_ITEMS,
  CHECK_ITEMS,
  type CheckStep,
  type Tour,
} from "@lavina/domain";
import { useState, type ReactNode } from "react";
import {
  ListRow,
  RowGroup,
  ScreenBody,
  Section,
  Skeleton,
  Stats,
} from "../../components";
import { useLocale } from "../../providers";
import { useIsActive } from "../activeTour";
import { CheckRows, ClearedBanner, StepPicker } from "../check/Checklist";
import { useChecklist, useRatedGround } from "../hooks";
import { LostTrack } from "../LostTrack";
import {
  CorridorRow,
  DeactivateRow,
  ShowOnMapRow,
  type TourLinks,
} from "../TourMapRows";
import { heightText } from "../wording";
import { SlopeCard } from "./SlopeCard";
import { TourMap } from "./TourMap";
import { TourSettings } from "./TourSettings";
import { TrackBulletin } from "./TrackBulletin";

type TourProps = { tour: Tour };

function TourStats({ tour }: TourProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const figures = [
    ["distance", format.distance(tour.distanceM)],
    ["ascent", heightText(tour, "ascentM", locale)],
    ["descent", heightText(tour, "descentM", locale)],
    ["highest", heightText(tour, "maxEleM", locale)],
  ] as const;
  return (
    <Stats
      items={figures.map(([name, value]) => ({
        label: t(`tours.stats.${name}`),
        value,
      }))}
    />
  );
}

function TourChecklist({ tour }: TourProps): ReactNode {
  const { t } = useLocale();
  const [step, setStep] = useState<CheckStep>("conditions");
  return (
    <Section title={t("tours.check.list")}>
      <StepPicker step={step} onChange={setStep} />
      <CheckRows tour={tour} items={CHECK_ITEMS[step]} />
      {step === "conditions" && <ClearedBanner tour={tour} />}
    </Section>
  );
}

type TourDetailProps = TourProps & {
  links: TourLinks;
  onOpenCheck: () => void;
  onDeleted: () => void;
};

export function TourDetail({
  tour,
  links,
  onOpenCheck,
  onDeleted,
}: TourDetailProps): ReactNode {
  const { t } = useLocale();
  const loaded = useRatedGround(tour);
  const isActive = useIsActive(tour);
  const { ticked, wasCleared } = useChecklist(tour);

  if (loaded === "loading") {
    return (
      <ScreenBody>
        <Skeleton heights={[256, 72, 190, 28, 160]} />
      </ScreenBody>
    );
  }
  const ground = loaded === "lost" ? null : loaded;
  const progress = { done: ticked.length, total: ALL_CHECK_ITEMS.length };
  return (
    <ScreenBody>
      {ground ? (
        <TourMap tour={tour} ground={ground} onOpenMap={links.onOpenMap} />
      ) : (
        <LostTrack />
      )}
      <TourStats tour={tour} />
      {ground && <SlopeCard tour={tour} ground={ground} />}
      <Section title={t("tours.beforeYouGo")}>
        {ground && (
          <TrackBulletin ground={ground} onOpenRegion={links.onOpenRegion} />
        )}
      </Section>
      <RowGroup>
        <ListRow
          icon="checkbox-outline"
          title={t("tours.check.title")}
          subtitle={
            wasCleared
              ? t("tours.check.cleared.short")
              : t("tours.check.progress", progress)
          }
          onPress={onOpenCheck}
        />
        {ground && (
          <CorridorRow tour={tour} track={ground.track} links={links} />
        )}
        {ground && <ShowOnMapRow tour={tour} links={links} />}
        {isActive && <DeactivateRow />}
      </RowGroup>
      <TourChecklist tour={tour} />
      <TourSettings tour={tour} onDeleted={onDeleted} />
    </ScreenBody>
  );
}
