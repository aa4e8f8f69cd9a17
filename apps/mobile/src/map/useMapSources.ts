import { useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "../providers";
import { useSettings } from "../settings";
import { zoomsOf, type MapSources } from "./plan/sources";
import { useMapStore } from "./store";
import { wantedLayers, type MapView } from "./view";

const PLAIN_TOPO: MapView["choices"] = {
  topo: true,
  slope: false,
  skiRoutes: false,
  snowshoeRoutes: false,
  tour: false,
};

export function useMapSources(isPlain = false): MapSources {
  const store = useMapStore();
  const settings = useSettings();
  const choices = useStore(store.view, (view) =>
    isPlain ? PLAIN_TOPO : view.choices,
  );
  const catalogue = useStore(
    store.catalogue,
    ({ cached }) => cached?.value ?? null,
  );
  const held = useStore(store.heldTiles);
  const reach = useStore(store.reach);
  const serverTemplate = useServices().institute.tileUrlTemplate;

  const countries = settings.licensedRegions;
  const layers = useMemo(
    () =>
      wantedLayers(choices, settings).filter((layer) =>
        zoomsOf(layer, catalogue),
      ),
    [choices, settings, catalogue],
  );
  return useMemo(
    () => ({ layers, countries, catalogue, held, reach, serverTemplate }),
    [layers, countries, catalogue, held, reach, serverTemplate],
  );
}
