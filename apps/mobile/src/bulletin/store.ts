import {
  createLocator,
  DAY_MS,
  deriveIssueId,
  Failure,
  joinRegions,
  mayReplace,
  successorDueMs,
  type Issue,
  type Locator,
  type Region,
} from "@lavina/domain";
import type { Lakes, RegionShapes, Tagged } from "@lavina/institute";
import { createStore } from "zustand";
import {
  createQuery,
  createPersistedStore,
  startAutoRefresh,
  refreshIfOlder,
  stopAll,
  type ReadonlyStore,
  type Query,
  type PersistedStore,
  type Stop,
  type StoreContext,
} from "../lib";
import type { SettingsStore } from "../settings";
import { createHistoryStore, type HistoryStore } from "./changes/historyStore";
import { openBulletinRows, type PinnedRegion } from "./rows";

const SHAPES_MAX_AGE_MS = 7 * DAY_MS;

export type RegionIndex = {
  regions: Region[];
  regionById: Map<string, Region>;
  regionAt: Locator<Region>;
};

export type BulletinStore = {
  issue: Query<Tagged<Issue>>;
  shapes: Query<RegionShapes>;
  lakes: Query<Lakes>;
  /** Derived from the issue and the shapes. */
  index: ReadonlyStore<RegionIndex>;
  pinned: PersistedStore<PinnedRegion[]>;
  history: HistoryStore;
  restore(): Promise<unknown>;
  refresh(): Promise<void>;
  retry(): Promise<void>;
  /** Keeps the bulletin fresh until stopped. */
  start(): Stop;
};

function indexRegions(regions: Region[]): RegionIndex {
  return {
    regions,
    regionById: new Map(regions.map((region) => [region.id, region])),
    regionAt: createLocator(regions),
  };
}

export function createBulletinStore(
  { institute, storage, connectivity, logger }: StoreContext,
  { settings }: { settings: SettingsStore },
): BulletinStore {
  const rows = openBulletinRows(storage);
  const shapes = createQuery({
    row: rows.shapes,
    logger,
    fetchValue: (cached, signal) =>
      institute.getRegionShapes({ cached, signal }),
  });
  const lakes = createQuery({
    row: rows.lakes,
    logger,
    fetchValue: (cached, signal) => institute.getLakes({ cached, signal }),
  });
  const issue = createQuery({
    row: rows.issue,
    logger,
    async fetchValue(cached, signal) {
      const lang = settings.language.getState();
      const reply = await institute.getIssue(lang, { cached, signal });
      if (cached && !mayReplace(cached, reply, Date.now()))
        throw new Failure("badReply", "The issue precedes the cached one");
      return cached && reply !== cached
        ? { ...reply, id: deriveIssueId(reply, cached) }
        : reply;
    },
  });
  const pinned = createPersistedStore(rows.pinned, []);
  const history = createHistoryStore(storage, issue);

  const index = createStore(() => indexRegions([]));
  for (const source of [issue, shapes] as Query<unknown>[]) {
    source.subscribe(({ cached }, previous) => {
      if (cached?.value === previous.cached?.value) return;
      index.setState(
        indexRegions(
          joinRegions(
            issue.getState().cached?.value ?? null,
            shapes.getState().cached?.value.shapes ?? [],
          ),
        ),
      );
    });
  }

  async function refreshShapes(): Promise<void> {
    const namesUnknownRegion = index
      .getState()
      .regions.some((region) => !region.polygon);
    await refreshIfOlder(shapes, namesUnknownRegion ? 0 : SHAPES_MAX_AGE_MS);
  }

  return {
    issue,
    shapes,
    lakes,
    index,
    pinned,
    history,
    restore: () =>
      Promise.all(
        [issue, shapes, lakes, pinned, history].map((part) => part.restore()),
      ),
    refresh: () => issue.refresh().then(refreshShapes),
    retry: () => issue.retry().then(refreshShapes),
    start: () =>
      stopAll(
        settings.language.subscribe(() => void issue.restart()),
        // Shapes load beside the issue, and once more after it if it names a new region.
        issue.subscribe(({ isRefreshing, failure }, previous) => {
          if (
            isRefreshing === previous.isRefreshing ||
            (!isRefreshing && failure)
          )
            return;
          void refreshShapes();
          if (!isRefreshing) void refreshIfOlder(lakes, SHAPES_MAX_AGE_MS);
        }),
        // An empty response can be the gap between two issues, so it is retried like a late one.
        startAutoRefresh(issue, connectivity, ({ validity }) =>
          validity ? successorDueMs(validity) : -Infinity,
        ),
        startAutoRefresh({ ...shapes, refresh: refreshShapes }, connectivity),
      ),
  };
}
