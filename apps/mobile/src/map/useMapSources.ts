import type { TileLayer } from "@lavina/domain";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "../providers";
import { useSettings } from "../settings";
import type { MapSources } from "./plan/sources";
import { useMapStore } from "./store";
import { wantedLayers, type MapView } from "./view";

const PLAIN_TOPO: MapView["choices"] = {
  topo: true,
  slope: false,
  skiRoutes: false,
  snowshoeRoutes: false,
  tour: false,
};

export function useWantedLayers(isPlain = false): TileLayer[] {
  const choices = useStore(useMapStore().view, (view) => view.choices);
  const settings = useSettings();
  return useMemo(
    () => wantedLayers(isPlain ? PLAIN_TOPO : choices, settings),
    [isPlain, choices, settings],
  );
}

export function useMapSources(isPlain: boolean): MapSources {
  const store = useMapStore();
  const layers = useWantedLayers(isPlain);
  const countries = useSettings().licensedRegions;
  const catalogue = useStore(
    store.catalogue,
    ({ held }) => held?.value ?? null,
  );
  const held = useStore(store.heldTiles);
  const reach = useStore(store.reach);
  const serverTemplate = useServices().institute.tileUrlTemplate;
  return useMemo(
    () => ({ layers, countries, catalogue, held, reach, serverTemplate }),
    [layers, countries, catalogue, held, reach, serverTemplate],
  );
}
