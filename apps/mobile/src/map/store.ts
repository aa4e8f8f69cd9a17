import type { MapCamera, TileCatalogue } from "@lavina/domain";
import { WireTileCatalogue, type Tagged } from "@lavina/institute";
import * as v from "valibot";
import { createStore } from "zustand";
import {
  createRemote,
  createSaved,
  heldSchema,
  keepFresh,
  stopAll,
  type ReadonlyStore,
  type Remote,
  type Saved,
  type Stop,
  type StoreContext,
} from "../lib";
import { requiredContext } from "../providers";
import type { SettingsStore } from "../settings";
import type { HeldTiles } from "./heldTiles";
import { createReach, type ReachStore } from "./reach";
import {
  FIRST_VIEW,
  StoredMapView,
  type LayerChoice,
  type MapView,
} from "./view";

const StoredCatalogue: v.GenericSchema<
  unknown,
  Tagged<TileCatalogue>
> = v.object({ ...WireTileCatalogue.entries, etag: v.nullable(v.string()) });

export type MapStore = {
  catalogue: Remote<TileCatalogue>;
  view: Omit<Saved<MapView>, "update">;
  reach: ReachStore;
  heldTiles: ReadonlyStore<HeldTiles | null>;
  setHeldTiles(held: HeldTiles): void;
  rememberCamera(camera: MapCamera): Promise<void>;
  chooseLayer(layer: LayerChoice, isOn: boolean): Promise<boolean>;
  start(): Stop;
};

export function createMapStore(
  { institute, storage, connectivity }: StoreContext,
  { settings }: { settings: SettingsStore },
): MapStore {
  const catalogue = createRemote(
    storage.row("tileCatalogue", heldSchema(StoredCatalogue)),
    (held, signal) =>
      institute.getTileCatalogue(settings.language.getState(), {
        held,
        signal,
      }),
  );
  const view = createSaved(storage.row("mapView", StoredMapView), FIRST_VIEW);
  const slopeProbe = createRemote(null, (_, signal) =>
    institute.checkSlopeTile(FIRST_VIEW.camera, { signal }),
  );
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
        keepFresh(catalogue, connectivity),
        settings.language.subscribe(() => void catalogue.restart()),
      );
    },
  };
}

export const [MapProvider, useMapStore] = requiredContext<MapStore>("Map");
