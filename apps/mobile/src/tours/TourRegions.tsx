import { byDanger, isAwaited, type Issue, type Tour } from "@lavina/domain";
import type { ReactNode } from "react";
import { ForecastBadge, RegionRow, useBulletin } from "../bulletin";
import { ListRow, RowGroup } from "../components";
import type { TranslationKey } from "../i18n";
import { useLocale } from "../providers";
import { useCrossing } from "./hooks";

function getMissingBulletinKeys(
  issue: Issue | null,
): [title: TranslationKey, body: TranslationKey] {
  if (!issue || issue.validity)
    return ["tours.card.levelUnknown", "tours.regions.notLoaded"];
  return isAwaited(issue)
    ? ["status.awaited.title", "status.awaited.body"]
    : ["bulletin.offSeason.title", "bulletin.offSeason.body"];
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
    const [title, body] = getMissingBulletinKeys(issue);
    return (
      <RowGroup>
        {header}
        <ListRow
          leading={<ForecastBadge rating={null} />}
          title={t(title)}
          subtitle={t(body)}
        />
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
        <RegionRow key={region.id} region={region} onOpen={onOpenRegion} />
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
