import type { Tour } from "@lavina/domain";
import type { ReactNode } from "react";
import { ListRow, RowGroup } from "../../components";
import { useLocale } from "../../providers";
import { useActiveTour } from "../activeTour";
import { useToursStore } from "../store";

type ActiveTourRowsProps = { tour: Tour; onOpenMapTab: () => void };

export function ActiveTourRows({
  tour,
  onOpenMapTab,
}: ActiveTourRowsProps): ReactNode {
  const { t } = useLocale();
  const { activeId } = useToursStore();
  const activeTour = useActiveTour();
  const isActive = activeTour?.id === tour.id;

  async function activateTour(): Promise<void> {
    if (await activeId.update(() => tour.id)) onOpenMapTab();
  }

  const hint = activeTour
    ? t("tours.active.replaces", { name: activeTour.name })
    : t("tours.active.hint");
  return (
    <RowGroup>
      <ListRow
        icon="map-outline"
        title={t("common.showOnMap")}
        subtitle={isActive ? t("tours.active.is") : hint}
        onPress={() => void activateTour()}
      />
      {isActive && (
        <ListRow
          icon="eye-off-outline"
          trailing={false}
          title={t("tours.active.stop")}
          subtitle={t("tours.active.stopHint")}
          onPress={() => void activeId.update(() => null)}
        />
      )}
    </RowGroup>
  );
}
