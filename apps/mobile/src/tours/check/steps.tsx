import {
  CHECK_ITEMS,
  type CheckStep,
  type LatLon,
  type Tour,
} from "@lavina/domain";
import type { ComponentType, ReactNode } from "react";
import { BulletinStatus } from "../../bulletin";
import { ListRow, RowGroup } from "../../components";
import { useLocale } from "../../providers";
import { CruxList } from "../cruxes/CruxList";
import { useCruxes } from "../cruxes/useCruxes";
import type { TourLinks } from "../links";
import { TourRegions } from "../TourRegions";
import { CheckRow, CheckRows, ClearedBanner } from "./Checklist";

export type StepProps = {
  tour: Tour;
  links: TourLinks;
  onOpenWeather: (point: LatLon) => void;
};

function Conditions({ tour, links, onOpenWeather }: StepProps): ReactNode {
  const { t, format } = useLocale();
  const [bulletin, weather, ...others] = CHECK_ITEMS.conditions;
  const top = tour.analysis?.highestPoint;

  return (
    <>
      <ClearedBanner tour={tour} />
      <BulletinStatus />
      <TourRegions
        tour={tour}
        header={<CheckRow tour={tour} item={bulletin} />}
        onOpenRegion={links.onOpenRegion}
      />
      <RowGroup>
        <CheckRow tour={tour} item={weather} />
        {top && (
          <ListRow
            icon="partly-sunny-outline"
            title={t(
              `tours.check.weather${top.eleM === null ? "Start" : "Top"}`,
            )}
            subtitle={
              top.eleM === null ? "" : format.quantity("elevationM", top.eleM)
            }
            onPress={() => onOpenWeather({ lat: top.lat, lon: top.lon })}
          />
        )}
      </RowGroup>
      <CheckRows tour={tour} items={others} />
    </>
  );
}

function Terrain({ tour, links }: StepProps): ReactNode {
  const { t } = useLocale();
  const [route, cruxes, ...others] = CHECK_ITEMS.terrain;
  const tourCruxes = useCruxes(tour);
  return (
    <>
      <RowGroup>
        <CheckRow tour={tour} item={route} />
        <ListRow
          icon="map-outline"
          title={t("common.showOnMap")}
          onPress={links.onOpenTourMap}
        />
      </RowGroup>
      <BulletinStatus />
      <CruxList
        tour={tour}
        tourCruxes={tourCruxes}
        header={<CheckRow tour={tour} item={cruxes} />}
        onOpenCrux={links.onOpenTourMap}
      />
      <CheckRows tour={tour} items={others} />
    </>
  );
}

function People({ tour }: StepProps): ReactNode {
  return <CheckRows tour={tour} items={CHECK_ITEMS.people} />;
}

/** Each step's items, each beside what it asks about. */
export const STEP_CONTENTS: Record<CheckStep, ComponentType<StepProps>> = {
  conditions: Conditions,
  terrain: Terrain,
  people: People,
};
