import { LAYERS, TILE_LAYERS, type TileLayer } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { Button, ListRow, RowGroup, Sheet, Text } from "../../components";
import { useLocale } from "../../providers";
import { useSettings, useSettingsStore } from "../../settings";
import { getLayerZooms } from "../plan/sources";
import { useMapStore } from "../store";
import { useMapSources } from "../useMapSources";
import { LayerRow } from "./LayerRow";
import { MapChoice, MAPS } from "./MapChoice";

const SWITCHED_LAYERS = TILE_LAYERS.filter((layer) => !MAPS.includes(layer));

type LayersSheetProps = {
  tourName: string | null;
  hasTourSwitch: boolean;
  onOpenAreas: () => void;
  onClose: () => void;
};

export function LayersSheet({
  tourName,
  hasTourSwitch,
  onOpenAreas,
  onClose,
}: LayersSheetProps): ReactNode {
  const { t } = useLocale();
  const map = useMapStore();
  const settings = useSettingsStore();
  const { routeWarningAccepted } = useSettings();
  const choices = useStore(map.view, (view) => view.choices);
  const { layers, catalogue } = useMapSources({
    showsSlope: choices.slope || choices.bulletin,
  });
  const [awaitingWarning, setAwaitingWarning] = useState<TileLayer | null>(
    null,
  );

  function chooseLayer(layer: TileLayer, isOn: boolean): void {
    if (LAYERS[layer].isRoute && !routeWarningAccepted)
      setAwaitingWarning(layer);
    // The Bulletin layer always lies on the slope classes.
    else if (layer === "slope" && !isOn)
      void map.chooseLayers({ slope: false, bulletin: false });
    else void map.chooseLayers({ [layer]: isOn });
  }

  async function acceptWarning(layer: TileLayer): Promise<void> {
    if (await settings.change({ routeWarningAccepted: true }))
      await map.chooseLayers({ [layer]: true });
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
        onChange={(isTopo) => chooseLayer("topo", isTopo)}
      />
      <RowGroup>
        <LayerRow
          layer="bulletin"
          note={t("map.layers.bulletinNote")}
          isOn={choices.bulletin}
          onChange={(bulletin) => void map.chooseLayers({ bulletin })}
        />
        {SWITCHED_LAYERS.map((layer) => {
          const isOffered = getLayerZooms(layer, catalogue) !== null;
          return (
            <LayerRow
              key={layer}
              layer={layer}
              note={isOffered ? undefined : t("map.layers.notOffered")}
              isOn={layers.includes(layer)}
              isAvailable={isOffered}
              onChange={(isOn) => chooseLayer(layer, isOn)}
            />
          );
        })}
        {hasTourSwitch && (
          <LayerRow
            layer="tour"
            note={tourName ?? t("map.layers.noTour")}
            isOn={choices.tour}
            isAvailable={tourName !== null}
            onChange={(tour) => void map.chooseLayers({ tour })}
          />
        )}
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
