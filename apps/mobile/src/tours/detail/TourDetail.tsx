import {
  ALL_CHECK_ITEMS,
  CHECK_ITEMS,
  isTooLongToSample,
  type CheckStep,
  type Tour,
} from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { BulletinStatus, IssueTimes } from "../../bulletin";
import {
  Button,
  Card,
  Deferred,
  ListRow,
  RowGroup,
  ScreenBody,
  Section,
  Skeleton,
  Stats,
} from "../../components";
import { useLocale } from "../../providers";
import {
  CheckRows,
  ResetChecklistButton,
  StepPicker,
} from "../check/Checklist";
import { CruxList } from "../cruxes/CruxList";
import { useCruxes } from "../cruxes/useCruxes";
import { useChecklist, useLoadedTour } from "../hooks";
import type { TourLinks } from "../links";
import { LostTrack } from "../LostTrack";
import { MapPreview } from "../map/MapPreview";
import { TourRegions } from "../TourRegions";
import { formatHeight, formatTourDistance } from "../wording";
import { ActiveTourRows } from "./ActiveTourRows";
import { GapBanner } from "./GapBanner";
import { ReadyRow } from "./ReadyRow";
import { SlopeCard } from "./SlopeCard";
import { TourSettings } from "./TourSettings";

type TourProps = { tour: Tour };

function TourStats({ tour }: TourProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const figures = [
    ["distance", formatTourDistance(tour, locale)],
    ["ascent", formatHeight(tour, "ascentM", locale)],
    ["descent", formatHeight(tour, "descentM", locale)],
    ["highest", formatHeight(tour, "maxEleM", locale)],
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

type TourChecklistProps = TourProps & { onOpenCheck: () => void };

/** Leads to the planning check, and unfolds its items for ticking them in place. */
function TourChecklist({ tour, onOpenCheck }: TourChecklistProps): ReactNode {
  const { t } = useLocale();
  const { ticked, clearReason } = useChecklist(tour);
  const [isExpanded, setExpanded] = useState(false);
  const [step, setStep] = useState<CheckStep>("conditions");
  const progress = { done: ticked.length, total: ALL_CHECK_ITEMS.length };
  return (
    <>
      <RowGroup>
        <ListRow
          icon="checkbox-outline"
          title={t("tours.check.title")}
          subtitle={
            clearReason
              ? t(`tours.check.cleared.${clearReason}.short`)
              : t("tours.check.progress", progress)
          }
          onPress={onOpenCheck}
        />
        <Button
          variant="plain"
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          label={t(
            isExpanded ? "tours.check.hideList" : "tours.check.showList",
          )}
          onPress={() => setExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && (
        <>
          <StepPicker step={step} onChange={setStep} />
          <CheckRows tour={tour} items={CHECK_ITEMS[step]} />
          <ResetChecklistButton tour={tour} />
        </>
      )}
    </>
  );
}

type TourDetailProps = TourChecklistProps & {
  links: TourLinks;
  onOpenMapTab: () => void;
  onDeleted: () => void;
};

export function TourDetail({
  tour: storedTour,
  links,
  onOpenCheck,
  onOpenMapTab,
  onDeleted,
}: TourDetailProps): ReactNode {
  const { t } = useLocale();
  const result = useLoadedTour(storedTour);
  const loaded = typeof result === "string" ? null : result;
  const tour = loaded?.tour ?? storedTour;
  const tourCruxes = useCruxes(tour);
  const { cruxes } = tourCruxes;

  if (result === "loading") {
    return (
      <ScreenBody>
        <Card className="h-[256px]" />
        <TourStats tour={tour} />
        <Skeleton heights={[240, 110]} />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody>
      {loaded ? (
        <>
          <MapPreview
            sampledTrack={loaded.sampledTrack}
            cruxes={cruxes}
            onPress={links.onOpenTourMap}
          />
          <GapBanner gaps={loaded.sampledTrack.gaps} />
        </>
      ) : (
        <LostTrack />
      )}
      <TourStats tour={tour} />
      {loaded && <SlopeCard loaded={loaded} cruxes={cruxes} />}
      <BulletinStatus />
      <Deferred>
        <TourRegions
          tour={tour}
          footer={<IssueTimes className="px-3.5 py-2" />}
          onOpenRegion={links.onOpenRegion}
        />
        <Section title={t("tours.crux.title")}>
          <CruxList
            tour={tour}
            tourCruxes={tourCruxes}
            onOpenCrux={links.onOpenTourMap}
          />
        </Section>
        <Section title={t("tours.beforeYouGo")}>
          {loaded && tour.analysis && !isTooLongToSample(tour) && (
            <RowGroup>
              <ReadyRow
                {...loaded}
                weatherPoint={tour.analysis.highestPoint}
                links={links}
              />
            </RowGroup>
          )}
        </Section>
        <TourChecklist tour={tour} onOpenCheck={onOpenCheck} />
        <ActiveTourRows tour={tour} onOpenMapTab={onOpenMapTab} />
        <TourSettings tour={tour} onDeleted={onDeleted} />
      </Deferred>
    </ScreenBody>
  );
}
