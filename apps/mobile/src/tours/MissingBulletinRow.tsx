import type { ReactNode } from "react";
import { ForecastBadge, useBulletin } from "../bulletin";
import { ListRow } from "../components";
import { useLocale } from "../providers";

/** Without the borders, a track would seem to lie abroad. */
export function useHasBulletin(): boolean {
  const { freshness, regions } = useBulletin();
  return freshness !== null && regions.some(({ polygon }) => polygon);
}

/** Takes the place of a tour's regions while there is no bulletin to lay on it. */
export function MissingBulletinRow(): ReactNode {
  const { t } = useLocale();
  const isOffSeason = useBulletin().issue?.validity === null;
  return (
    <ListRow
      leading={<ForecastBadge rating={null} />}
      title={t(
        isOffSeason ? "bulletin.offSeason.title" : "tours.card.levelUnknown",
      )}
      subtitle={t(
        isOffSeason ? "bulletin.offSeason.body" : "tours.onTrack.notLoaded",
      )}
    />
  );
}
