import {
  clearStaleChecks,
  createCheckContext,
  EMPTY_CHECKLIST,
  toggleCheck,
  type CheckContext,
  type CheckItem,
  type Checklist,
  type FailureCause,
  type LatLon,
  type Tour,
} from "@lavina/domain";
import pLimit from "p-limit";
import type { BulletinStore } from "../bulletin";
import {
  createPersistedStore,
  onForegroundOrReconnect,
  stopAll,
  type PersistedStore,
  type Stop,
  type StoreContext,
} from "../lib";
import { requiredContext } from "../providers";
import type { WeatherStore } from "../weather";
import {
  createTrackAnalysisService,
  type TrackAnalysisService,
} from "./analysisService";
import { createImporter, type Importer } from "./importer";
import { createProgressTracker, type ProgressTracker } from "./progressTracker";
import { createTourRepository, type TourRepository } from "./repository";
import { tourRows } from "./rows";

export type ToursStore = Importer & {
  repository: TourRepository;
  analysis: TrackAnalysisService;
  progress: ProgressTracker;
  /** The tour that the Map tab shows. */
  activeId: PersistedStore<string | null>;
  edit(
    id: string,
    changes: Partial<Pick<Tour, "name" | "activity">>,
  ): Promise<boolean>;
  toggle(id: string, item: CheckItem): Promise<boolean>;
  resetChecklist(id: string): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Fetches the bulletin, and the weather at a tour's point. Resolves to why either failed. */
  refreshForecasts(point: LatLon): Promise<FailureCause | null>;
  restore(): Promise<unknown>;
  start(): Stop;
};

export function createToursStore(
  context: StoreContext,
  { bulletin, weather }: { bulletin: BulletinStore; weather: WeatherStore },
): ToursStore {
  const rows = tourRows(context.storage);
  const repository = createTourRepository(rows);
  const analysis = createTrackAnalysisService(
    context,
    bulletin,
    rows,
    repository,
  );
  const activeId = createPersistedStore(rows.activeId, null);

  const restore: ToursStore["restore"] = () =>
    Promise.all([repository.restore(), activeId.restore()]);

  let weatherPoint: LatLon | undefined;
  function updateWeatherPoint(): void {
    const point = repository
      .getState()
      .tours.find(({ id }) => id === activeId.getState())
      ?.analysis?.highestPoint;
    if (point?.lat === weatherPoint?.lat && point?.lon === weatherPoint?.lon)
      return;
    weatherPoint = point && { lat: point.lat, lon: point.lon };
    weather.setTourPoint(weatherPoint ?? null);
  }
  // Not in `start`, because the background task only restores the store.
  repository.subscribe(updateWeatherPoint);
  activeId.subscribe(updateWeatherPoint);

  // An import writes its track before its tour row, so it must not overlap the orphan cleanup.
  const runExclusively = pLimit(1);

  async function removeDependentRows(id: string): Promise<void> {
    // The track row goes last, since the cleanup finds an interrupted deletion by it.
    await activeId.update((active) => (active === id ? null : active));
    try {
      await analysis.removeTerrain(id);
      await rows.track(id).remove();
    } catch (error) {
      context.logger.warn("Removal of a tour's files failed", error);
    }
  }

  /** Completes a deletion, or rolls back an import, that a process kill interrupted. */
  async function removeOrphanRows(): Promise<void> {
    await repository.restore();
    const orphanIds = await rows.listOrphanIds().catch(() => []);
    for (const id of orphanIds) await removeDependentRows(id);
  }

  function updateChecklist(
    id: string,
    change: (checklist: Checklist, context: CheckContext) => Checklist,
  ): Promise<boolean> {
    const issue = bulletin.issue.getState().cached?.value ?? null;
    const checkContext = createCheckContext(
      issue,
      bulletin.freshness.getState(),
      Date.now(),
    );
    return repository.update(id, (tour) => {
      const checklist = change(tour.checklist, checkContext);
      return checklist === tour.checklist ? tour : { ...tour, checklist };
    });
  }

  async function refreshTours(): Promise<void> {
    await restore();
    for (const { id, checklist } of repository.getState().tours)
      if (checklist.ticked.length > 0)
        await updateChecklist(id, clearStaleChecks);
    await analysis.updateStaleAnalyses();
    await analysis.downloadMissingTerrain(activeId.getState());
  }

  return {
    ...createImporter(context, rows, repository, analysis, runExclusively),
    repository,
    analysis,
    progress: createProgressTracker(),
    activeId,
    restore,
    edit: (id, changes) =>
      repository.update(id, (tour) => ({ ...tour, ...changes })),
    toggle: (id, item) =>
      updateChecklist(id, (checklist, checkContext) =>
        toggleCheck(checklist, item, checkContext),
      ),
    resetChecklist: (id) => updateChecklist(id, () => EMPTY_CHECKLIST),

    remove: (id) =>
      runExclusively(async () => {
        // This one write deletes the tour and its checklist. What follows only frees space.
        if (!(await repository.put(id, () => null))) return false;
        await removeDependentRows(id);
        return true;
      }),

    async refreshForecasts(point) {
      const weatherQuery = weather.at(point);
      await Promise.all([bulletin.retry(), weatherQuery.retry()]);
      return (
        bulletin.issue.getState().failure ?? weatherQuery.getState().failure
      );
    },

    start() {
      void refreshTours();
      void runExclusively(removeOrphanRows);
      return stopAll(
        onForegroundOrReconnect(
          context.connectivity,
          () => void refreshTours(),
        ),
        // A confirmed issue can clear ticks, and shows that the institute is reachable.
        bulletin.issue.subscribe(({ cached }, previous) => {
          if (cached !== previous.cached) void refreshTours();
        }),
        bulletin.index.subscribe(() => void analysis.updateStaleAnalyses()),
      );
    },
  };
}

export const [ToursProvider, useToursStore] =
  requiredContext<ToursStore>("Tours");
