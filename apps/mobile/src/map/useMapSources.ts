import { useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "../providers";
import { useSettings } from "../settings";
import { getLayerZooms, type MapSources } from "./plan/sources";
import { useMapStore } from "./store";
import { listChosenLayers } from "./view";

const PLAIN_TOPO = { topo: true, slope: false };

export type LayerOptions = {
  /** The topo map alone, whatever layers the user has chosen. */
  isPlain?: boolean;
  /** Overrides the user's choice for the slope layer. */
  showsSlope?: boolean;
};

export function useMapSources({
  isPlain,
  showsSlope,
}: LayerOptions = {}): MapSources {
  const store = useMapStore();
  const settings = useSettings();
  const { institute, tileFiles } = useServices();
  const choices = useStore(store.view, (view) =>
    isPlain ? PLAIN_TOPO : view.choices,
  );
  const catalogue = useStore(
    store.catalogue,
    ({ cached }) => cached?.value ?? null,
  );
  const { areas, downloaded } = useStore(store.downloads.wallet);
  const server = useStore(store.server);

  const countries = settings.licensedRegions;
  const layers = useMemo(
    () =>
      listChosenLayers(
        { ...choices, slope: showsSlope ?? choices.slope },
        settings,
      ).filter((layer) => getLayerZooms(layer, catalogue)),
    [choices, showsSlope, settings, catalogue],
  );
  return useMemo(
    () => ({
      layers,
      countries,
      catalogue,
      areas,
      downloaded,
      server,
      getServerTemplate: institute.getTileUrlTemplate,
      getFileUrl: tileFiles.urlOf,
    }),
    [
      layers,
      countries,
      catalogue,
      areas,
      downloaded,
      server,
      institute,
      tileFiles,
    ],
  );
}
