import {
  checklistUnder,
  toggleCheck,
  type CheckItem,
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
import { createImporter, type Importer } from "./importer";
import { tourRows } from "./rows";
import { createShelf, type Shelf } from "./shelf";
import { createSurvey, type Survey } from "./survey";

export type ToursStore = Importer & {
  shelf: Shelf;
  survey: Survey;
  /** The tour that the Map tab shows. */
  activeId: PersistedStore<string | null>;
  edit(
    id: string,
    changes: Partial<Pick<Tour, "name" | "activity">>,
  ): Promise<boolean>;
  toggle(id: string, item: CheckItem): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Call it whenever the institute has confirmed an issue. */
  followIssue(issuedAt: string): Promise<void>;
  start(): Stop;
};

export function createToursStore(
  context: StoreContext,
  { bulletin }: { bulletin: BulletinStore },
): ToursStore {
  const rows = tourRows(context.storage);
  const shelf = createShelf(rows);
  const survey = createSurvey(context, bulletin, rows, shelf);
  const activeId = createPersistedStore(rows.activeId, null);

  // An import writes its track before its tour row, so it must not overlap the orphan cleanup.
  const runExclusively = pLimit(1);

  async function removeDependentRows(id: string): Promise<void> {
    // Cleared first, since the cleanup finds an interrupted deletion only by the other two rows.
    await activeId.update((active) => (active === id ? null : active));
    await Promise.allSettled([
      survey.terrainOf(id).clear(),
      rows.track(id).remove(),
    ]);
  }

  /** Completes a deletion, or rolls back an import, that a process kill interrupted. */
  async function removeOrphanRows(): Promise<void> {
    await shelf.restore();
    const orphanIds = await rows.listOrphanIds().catch(() => []);
    for (const id of orphanIds) await removeDependentRows(id);
  }

  function catchUp(): void {
    void activeId.restore();
    void survey.locateTours();
    void survey.sampleTours();
  }

  return {
    ...createImporter(context, rows, shelf, survey, runExclusively),
    shelf,
    survey,
    activeId,
    edit: (id, changes) =>
      shelf.update(id, (tour) => ({ ...tour, ...changes })),

    toggle(id, item) {
      const validity = bulletin.issue.getState().cached?.value.validity;
      return shelf.update(id, (tour) => ({
        ...tour,
        checklist: toggleCheck(
          tour.checklist,
          item,
          validity?.issuedAt ?? null,
        ),
      }));
    },

    remove: (id) =>
      runExclusively(async () => {
        // This one write deletes the tour and its checklist. What follows only frees space.
        if (!(await shelf.put(id, () => null))) return false;
        await removeDependentRows(id);
        return true;
      }),

    async followIssue(issuedAt) {
      void survey.sampleTours();
      await shelf.restore();
      const clearing = shelf.getState().tours.map(({ id }) =>
        shelf.update(id, (tour) => {
          const checklist = checklistUnder(tour.checklist, issuedAt);
          return checklist === tour.checklist ? tour : { ...tour, checklist };
        }),
      );
      await Promise.all(clearing);
    },

    start() {
      catchUp();
      void runExclusively(removeOrphanRows);
      return stopAll(
        onForegroundOrReconnect(context.connectivity, catchUp),
        bulletin.index.subscribe(() => void survey.locateTours()),
      );
    },
  };
}

export const [ToursProvider, useToursStore] =
  requiredContext<ToursStore>("Tours");
