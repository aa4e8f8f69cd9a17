import {
  isTopoExpected,
  type MapCamera,
  type TileCatalogue,
  type Wallet,
} from "@lavina/domain";
import type { BulletinStore } from "../bulletin";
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
import { createPainter, type Painter } from "./bulletin/painter";
import { CATALOGUE_ROW } from "./catalogueRow";
import { createDownloads, type Downloads } from "./downloads";
import { createFileCache } from "./fileCache";
import { createGrids, type Grids } from "./grids";
import { createServerStatus, type ServerStatus } from "./serverStatus";
import { FIRST_VIEW, MAP_VIEW_ROW, type MapView } from "./view";

export type MapStore = {
  catalogue: Query<TileCatalogue>;
  view: Omit<PersistedStore<MapView>, "update">;
  server: ReadonlyStore<ServerStatus>;
  downloads: Downloads;
  grids: Grids;
  lakes: BulletinStore["lakes"];
  painter: Painter;
  rememberCamera(camera: MapCamera): Promise<void>;
  chooseLayers(choices: Partial<MapView["choices"]>): Promise<boolean>;
  start(): Stop;
};

type Dependencies = {
  settings: SettingsStore;
  bulletin: BulletinStore;
  wallet: ReadonlyStore<Wallet>;
};

export function createMapStore(
  context: StoreContext,
  { settings, bulletin, wallet }: Dependencies,
): MapStore {
  const { institute, storage, connectivity, logger } = context;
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
  const server = createServerStatus(catalogue, connectivity);
  const cache = createFileCache(context);
  const grids = createGrids(context, cache);
  let canRememberCamera = true;

  return {
    catalogue,
    view,
    server,
    grids,
    lakes: bulletin.lakes,
    painter: createPainter(context, cache, grids),
    downloads: createDownloads(context, wallet, (tile) => {
      const { cached } = catalogue.getState();
      const countries = settings.getState().licensedRegions;
      return cached !== null && isTopoExpected(cached.value, countries, tile);
    }),
    async rememberCamera(camera) {
      // On a full phone, one notice is enough: not one for each move of the map.
      canRememberCamera &&= await view.update((last) =>
        last.camera === camera ? last : { ...last, camera },
      );
    },
    chooseLayers: (choices) =>
      view.update((last) => ({
        ...last,
        choices: { ...last.choices, ...choices },
      })),
    start() {
      void view.restore();
      return stopAll(
        server.start(),
        startAutoRefresh(catalogue, connectivity),
        settings.language.subscribe(() => void catalogue.restart()),
      );
    },
  };
}

export const [MapProvider, useMapStore] = requiredContext<MapStore>("Map");
