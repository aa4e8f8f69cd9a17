import {
  getForecastAreas,
  getRatingRank,
  ratingDuring,
  type ForecastGroup,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { Section } from "../../components";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { useSectionTitle } from "../map/titles";
import { useMapSelection } from "../map/useMapSelection";
import { AreaCard } from "./AreaCard";
import type { AreaActions } from "./AreaRegions";

/** A card for each forecast area, ordered by its level at the selected time of day. */
export function ForecastAreas(actions: AreaActions): ReactNode {
  const { t } = useLocale();
  const { period } = useMapSelection();
  const areas = getForecastAreas(useBulletin().regions);
  const count = t("bulletin.area.count", { count: areas.length });
  const title = useSectionTitle(
    period === "allDay"
      ? count
      : `${count} · ${t(`bulletin.period.${period}`)}`,
  );
  if (areas.length === 0) return null;

  function getRank({ forecast }: ForecastGroup): number {
    const rating = ratingDuring(forecast, period);
    return rating ? getRatingRank(rating) : 0;
  }

  return (
    <Section title={title}>
      {[...areas]
        .sort((a, b) => getRank(b) - getRank(a))
        .map((area) => (
          <AreaCard
            key={area.forecast.id}
            area={area}
            period={period}
            {...actions}
          />
        ))}
    </Section>
  );
}
