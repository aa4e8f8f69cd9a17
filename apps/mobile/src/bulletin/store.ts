import {
  createLocator,
  DAY_MS,
  getSuccessorDueMs,
  joinRegions,
  MINUTE_MS,
  type Freshness,
  type Issue,
  type Locator,
  type Region,
} from "@lavina/domain";
import type { Lakes, RegionShapes } from "@lavina/institute";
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
import { createBulletinClock, type BulletinClock } from "./clock";
import { createFreshnessStore } from "./freshnessStore";
import { createIssueQuery, type IssueQuery } from "./issueQuery";
import { addRegionNames, NAMES_ROW, remapPins } from "./regionNames";
import { openBulletinRows, type PinnedRegion } from "./rows";

const SHAPES_MAX_AGE_MS = 7 * DAY_MS;
/** A reply is 2 MB, and SLF promises no ETag. */
const MIN_REFRESH_AGE_MS = 5 * MINUTE_MS;

export type RegionIndex = {
  regions: Region[];
  regionById: Map<string, Region>;
  regionAt: Locator<Region>;
};

export type BulletinStore = {
  issue: IssueQuery;
  clock: BulletinClock;
  freshness: ReadonlyStore<Freshness | null>;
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
  let locateRegion: RegionIndex["regionAt"] | undefined;
  return {
    regions,
    regionById: new Map(regions.map((region) => [region.id, region])),
    regionAt: (point) => (locateRegion ??= createLocator(regions))(point),
  };
}

export function createBulletinStore(
  context: StoreContext,
  { settings }: { settings: SettingsStore },
): BulletinStore {
  const { institute, storage, connectivity, logger } = context;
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
  const clock = createBulletinClock(storage);
  const issue = createIssueQuery(context, settings.language, clock);
  const history = createHistoryStore(storage, issue);
  const freshness = createFreshnessStore(issue, clock, history);
  const pinned = createPersistedStore(rows.pinned, []);
  const names = createPersistedStore(storage.openRow(NAMES_ROW), {});
  const index = createStore(() => indexRegions([]));
  let isRestoring = false;

  function updateIndex(): void {
    if (isRestoring) return;
    const currentIssue = issue.getState().cached?.value ?? null;
    const regions = joinRegions(
      currentIssue,
      shapes.getState().cached?.value.shapes ?? [],
      names.getState(),
    );
    index.setState(indexRegions(regions));
    if (!currentIssue) return;
    void names.update((known) => addRegionNames(known, currentIssue));
    if (pinned.getState().length > 0)
      void pinned.update((pins) => remapPins(pins, regions));
  }

  for (const source of [issue, shapes] as Query<unknown>[]) {
    source.subscribe(({ cached }, previous) => {
      if (cached?.value !== previous.cached?.value) updateIndex();
    });
  }

  async function restore(): Promise<void> {
    isRestoring = true;
    await Promise.all(
      [clock, issue, shapes, pinned, names, history].map((part) =>
        part.restore(),
      ),
    );
    isRestoring = false;
    updateIndex();
  }

  /** By the phone's clock. An empty or partial reply can be the gap between two issues, so it is overdue. */
  function getDueAtMs({ validity, unrated }: Issue): number {
    const isPartial = unrated.some(({ reason }) => reason === "notIssued");
    if (!validity || isPartial || freshness.getState() !== "current")
      return -Infinity;
    return getSuccessorDueMs(validity) - (clock.getNowMs() - Date.now());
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
    clock,
    freshness,
    restore,
    refresh: () => issue.refresh().then(refreshShapes),
    retry: () => issue.retry().then(refreshShapes),
    start() {
      void lakes.restore();
      return stopAll(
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
        freshness.start(),
        startAutoRefresh(issue, connectivity, getDueAtMs, MIN_REFRESH_AGE_MS),
        startAutoRefresh({ ...shapes, refresh: refreshShapes }, connectivity),
      );
    },
  };
}
