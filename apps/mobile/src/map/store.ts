import type { MapCamera, TileCatalogue } from "@lavina/domain";
import { createStore } from "zustand";
import {
  createQuery,
  createPersistedStore,
  startAutoRefresh,
  stopAll,
  type ReadonlyStore,
  type Query,
  type PersistedStore,
  type Stop,
  type StoreContext,
} from "../lib";
import { requiredContext } from "../providers";
import type { SettingsStore } from "../settings";
import { CATALOGUE_ROW } from "./catalogueRow";
import type { HeldTiles } from "./heldTiles";
import { createReach, type ReachStore } from "./reach";
import {
  FIRST_VIEW,
  MAP_VIEW_ROW,
  type LayerChoice,
  type MapView,
} from "./view";

export type MapStore = {
  catalogue: Query<TileCatalogue>;
  view: Omit<PersistedStore<MapView>, "update">;
  reach: ReachStore;
  heldTiles: ReadonlyStore<HeldTiles | null>;
  setHeldTiles(held: HeldTiles): void;
  rememberCamera(camera: MapCamera): Promise<void>;
  chooseLayer(layer: LayerChoice, isOn: boolean): Promise<boolean>;
  start(): Stop;
};

export function createMapStore(
  { institute, storage, connectivity, logger }: StoreContext,
  { settings }: { settings: SettingsStore },
): MapStore {
  const catalogue = createQuery({
    row: storage.openRow(CATALOGUE_ROW),
    logger,
    fetchValue: (cached, signal) =>
      institute.getTileCatalogue(settings.language.getState(), {
        cached,
        signal,
      }),
  });
  const view = createPersistedStore(storage.openRow(MAP_VIEW_ROW), FIRST_VIEW);
  const slopeProbe = createQuery({
    logger,
    fetchValue: (_, signal) =>
      institute.checkSlopeTile(FIRST_VIEW.camera, { signal }),
  });
  const reach = createReach(slopeProbe, catalogue, connectivity);
  const heldTiles = createStore<HeldTiles | null>(() => null);
  let canRememberCamera = true;

  return {
    catalogue,
    view,
    reach,
    heldTiles,
    setHeldTiles: (held) => heldTiles.setState(held, true),
    async rememberCamera(camera) {
      // On a full phone, one complaint is enough: not one for each move of the map.
      canRememberCamera &&= await view.update((last) =>
        last.camera === camera ? last : { ...last, camera },
      );
    },
    chooseLayer: (layer, isOn) =>
      view.update((last) => ({
        ...last,
        choices: { ...last.choices, [layer]: isOn },
      })),
    start() {
      void view.restore();
      return stopAll(
        reach.start(),
        startAutoRefresh(catalogue, connectivity),
        settings.language.subscribe(() => void catalogue.restart()),
      );
    },
  };
}

export const [MapProvider, useMapStore] = requiredContext<MapStore>("Map");
