import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { Button, ListRow, RowGroup, Sheet, Text } from "../../components";
import { useLocale } from "../../providers";
import { useSettings, useSettingsStore } from "../../settings";
import { zoomsOf } from "../plan/sources";
import { useMapStore } from "../store";
import { useMapSources } from "../useMapSources";
import {
  isRouteLayer,
  ROUTE_LAYERS,
  type LayerChoice,
  type RouteLayer,
} from "../view";
import { LayerRow } from "./LayerRow";
import { MapChoice } from "./MapChoice";

type LayersSheetProps = {
  tourName: string | null;
  onOpenAreas: () => void;
  onClose: () => void;
};

export function LayersSheet({
  tourName,
  onOpenAreas,
  onClose,
}: LayersSheetProps): ReactNode {
  const { t } = useLocale();
  const map = useMapStore();
  const settings = useSettingsStore();
  const { routeWarningAccepted } = useSettings();
  const choices = useStore(map.view, (view) => view.choices);
  const { layers, catalogue } = useMapSources();
  const [awaitingWarning, setAwaitingWarning] = useState<RouteLayer | null>(
    null,
  );

  function choose(layer: LayerChoice, isOn: boolean): void {
    if (isRouteLayer(layer) && !routeWarningAccepted) setAwaitingWarning(layer);
    else void map.chooseLayer(layer, isOn);
  }

  async function acceptWarning(layer: RouteLayer): Promise<void> {
    if (await settings.change({ routeWarningAccepted: true }))
      await map.chooseLayer(layer, true);
    setAwaitingWarning(null);
  }

  // The warning takes over this sheet, since iOS cannot open one while another closes.
  if (awaitingWarning)
    return (
      <Sheet
        title={t("map.routes.warningTitle")}
        onClose={() => setAwaitingWarning(null)}
      >
        <Text className="pb-2">{t("map.routes.warningBody")}</Text>
        <Button
          label={t("map.routes.accept")}
          onPress={() => void acceptWarning(awaitingWarning)}
        />
        <Button
          variant="secondary"
          label={t("common.cancel")}
          onPress={() => setAwaitingWarning(null)}
        />
      </Sheet>
    );

  return (
    <Sheet title={t("map.layers.title")} onClose={onClose}>
      <MapChoice
        isTopo={choices.topo}
        onChange={(isTopo) => choose("topo", isTopo)}
      />
      <RowGroup>
        {(["slope", ...ROUTE_LAYERS] as const).map((layer) => {
          const isOffered = zoomsOf(layer, catalogue) !== null;
          return (
            <LayerRow
              key={layer}
              layer={layer}
              note={isOffered ? undefined : t("map.layers.notOffered")}
              isOn={layers.includes(layer)}
              isAvailable={isOffered}
              onChange={choose}
            />
          );
        })}
        <LayerRow
          layer="tour"
          note={tourName ?? t("map.layers.noTour")}
          isOn={choices.tour}
          isAvailable={tourName !== null}
          onChange={choose}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="cloud-offline-outline"
          title={t("map.layers.offlineAreas")}
          onPress={() => {
            onClose();
            onOpenAreas();
          }}
        />
      </RowGroup>
    </Sheet>
  );
}
