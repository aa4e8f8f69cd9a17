import {
  createLocator,
  DAY_MS,
  Failure,
  joinRegions,
  mayReplace,
  successorDueMs,
  type Issue,
  type Locator,
  type Region,
  type SeenIssues,
} from "@lavina/domain";
import type { Lakes, RegionShapes, Tagged } from "@lavina/institute";
import { createStore } from "zustand";
import {
  createRemote,
  createSaved,
  keepFresh,
  refreshIfOlder,
  stopAll,
  type ReadonlyStore,
  type Remote,
  type Saved,
  type Stop,
  type StoreContext,
} from "../lib";
import type { SettingsStore } from "../settings";
import { bulletinRows, type PinnedRegion } from "./rows";

const SHAPES_MAX_AGE_MS = 7 * DAY_MS;

export type RegionIndex = {
  regions: Region[];
  regionById: Map<string, Region>;
  regionAt: Locator<Region>;
};

export type BulletinStore = {
  issue: Remote<Tagged<Issue>>;
  shapes: Remote<RegionShapes>;
  lakes: Remote<Lakes>;
  /** Derived from the issue and the shapes. */
  index: ReadonlyStore<RegionIndex>;
  pinned: Saved<PinnedRegion[]>;
  seen: Saved<SeenIssues>;
  restore(): Promise<unknown>;
  refresh(): Promise<void>;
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
  { institute, storage, connectivity }: StoreContext,
  { settings }: { settings: SettingsStore },
): BulletinStore {
  const rows = bulletinRows(storage);
  const shapes = createRemote(rows.shapes, (held, signal) =>
    institute.getRegionShapes({ held, signal }),
  );
  const lakes = createRemote(rows.lakes, (held, signal) =>
    institute.getLakes({ held, signal }),
  );
  const issue = createRemote(rows.issue, async (held, signal) => {
    const reply = await institute.getIssue(settings.language.getState(), {
      held,
      signal,
    });
    if (held && !mayReplace(held, reply, Date.now()))
      throw new Failure("badReply");
    return reply;
  });
  const pinned = createSaved(rows.pinned, []);
  const seen = createSaved(rows.seen, []);

  const index = createStore(() => indexRegions([]));
  for (const source of [issue, shapes] as Remote<unknown>[]) {
    source.subscribe(({ held }, previous) => {
      if (held?.value === previous.held?.value) return;
      index.setState(
        indexRegions(
          joinRegions(
            issue.getState().held?.value ?? null,
            shapes.getState().held?.value.shapes ?? [],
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
    seen,
    restore: () =>
      Promise.all(
        [issue, shapes, lakes, pinned, seen].map((part) => part.restore()),
      ),
    refresh: () => issue.refresh().then(refreshShapes),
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
        keepFresh(issue, connectivity, ({ validity }) =>
          validity ? successorDueMs(validity) : -Infinity,
        ),
        keepFresh({ ...shapes, refresh: refreshShapes }, connectivity),
      ),
  };
}
