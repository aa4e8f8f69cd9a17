import { byDanger, type Tour } from "@lavina/domain";
import type { ReactNode } from "react";
import { ForecastBadge, RegionRow, useBulletin } from "../bulletin";
import { ListRow, RowGroup } from "../components";
import { useLocale } from "../providers";
import { useCrossing } from "./hooks";

function MissingBulletinRow(): ReactNode {
  const { t } = useLocale();
  const isOffSeason = useBulletin().issue?.validity === null;
  return (
    <ListRow
      leading={<ForecastBadge rating={null} />}
      title={t(
        isOffSeason ? "bulletin.offSeason.title" : "tours.card.levelUnknown",
      )}
      subtitle={t(
        isOffSeason ? "bulletin.offSeason.body" : "tours.regions.notLoaded",
      )}
    />
  );
}

type TourRegionsProps = {
  tour: Tour;
  header?: ReactNode;
  /** Shown only with a bulletin. */
  footer?: ReactNode;
  onOpenRegion: (regionId: string) => void;
};

/** A card of the tour's regions, the highest level first. */
export function TourRegions({
  tour,
  header,
  footer,
  onOpenRegion,
}: TourRegionsProps): ReactNode {
  const { t } = useLocale();
  const { issue, regionById } = useBulletin();
  const crossing = useCrossing(tour);
  if (!crossing || !issue?.validity) {
    return (
      <RowGroup>
        {header}
        <MissingBulletinRow />
      </RowGroup>
    );
  }

  const regions = crossing.regionIds
    .flatMap((id) => regionById.get(id) ?? [])
    .sort(byDanger);
  return (
    <RowGroup>
      {header}
      {regions.map((region) => (
        <RegionRow
          key={region.id}
          hasRoses
          region={region}
          onOpen={onOpenRegion}
        />
      ))}
      {crossing.leavesRegions && (
        <ListRow
          leading={<ForecastBadge rating={null} />}
          title={t(
            regions.length > 0
              ? "tours.card.partlyNoBulletin"
              : "tours.card.noBulletin",
          )}
          subtitle={t("tours.regions.outside")}
        />
      )}
      {footer}
    </RowGroup>
  );
}
