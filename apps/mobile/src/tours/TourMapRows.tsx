import { planCorridor, type Tour, type TrackPoint } from "@lavina/domain";
import { useMemo, type ComponentProps, type ReactNode } from "react";
import { ListRow } from "../components";
import { DownloadRow } from "../offline";
import { useLocale } from "../providers";
import { useIsActive, useShowOnMap } from "./activeTour";
import { useToursStore } from "./store";

/** Where Tour Detail and the planning check both lead. */
export type TourLinks = Pick<
  ComponentProps<typeof DownloadRow>,
  "onShortfall" | "onOpenAreas"
> & {
  onOpenRegion: (regionId: string) => void;
  onOpenMap: () => void;
};

type ShowOnMapRowProps = { tour: Tour; links: TourLinks };

export function ShowOnMapRow({ tour, links }: ShowOnMapRowProps): ReactNode {
  const { t } = useLocale();
  const isActive = useIsActive(tour);
  const showOnMap = useShowOnMap(tour, links.onOpenMap);
  return (
    <ListRow
      icon="map-outline"
      title={t("common.showOnMap")}
      subtitle={t(`tours.active.${isActive ? "is" : "hint"}`)}
      onPress={showOnMap}
    />
  );
}

export function DeactivateRow(): ReactNode {
  const { t } = useLocale();
  const { activeId } = useToursStore();
  return (
    <ListRow
      icon="eye-off-outline"
      trailing={false}
      title={t("tours.active.stop")}
      subtitle={t("tours.active.stopHint")}
      onPress={() => void activeId.update(() => null)}
    />
  );
}

type CorridorRowProps = ShowOnMapRowProps & { track: TrackPoint[][] };

export function CorridorRow({
  tour,
  track,
  links,
}: CorridorRowProps): ReactNode {
  const { t } = useLocale();
  const plan = useMemo(() => planCorridor(track), [track]);
  return (
    <DownloadRow
      plan={plan}
      name={tour.name}
      title={t("tours.corridor")}
      onShortfall={links.onShortfall}
      onOpenAreas={links.onOpenAreas}
    />
  );
}
