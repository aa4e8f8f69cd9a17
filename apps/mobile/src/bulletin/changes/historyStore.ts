import {
  markRegionSeen,
  recordIssue,
  type ChangeHistory,
  type Issue,
} from "@lavina/domain";
import { createStore } from "zustand";
import type { Query, ReadonlyStore, Storage } from "../../lib";
import { HISTORY_ROW } from "./historyRow";

export type HistoryStore = ReadonlyStore<ChangeHistory | null> & {
  restore(): Promise<void>;
  markSeen(regionId: string): void;
  /** The history is written before its issue, so a kill or a failed write can leave it ahead. */
  hasNewerIssue(): boolean;
};

/** Follows `issue` synchronously, so that no frame compares a new issue with a stale baseline. */
export function createHistoryStore(
  storage: Storage,
  issue: Query<Issue>,
): HistoryStore {
  const row = storage.openRow(HISTORY_ROW);
  const { setState, ...store } = createStore<ChangeHistory | null>(() => null);
  let isAhead = false;

  function saveHistory(history: ChangeHistory | null): void {
    if (!history || history === store.getState()) return;
    setState(history, true);
    // Storage logs a failed write.
    row.write(history).catch(() => undefined);
  }

  function recordCachedIssue(): void {
    const { cached } = issue.getState();
    isAhead = false;
    if (cached) saveHistory(recordIssue(store.getState(), cached.value));
  }

  return {
    ...store,
    hasNewerIssue: () => isAhead,
    async restore() {
      const [history] = await Promise.all([row.read(), issue.restore()]);
      setState(history, true);
      // Release 1.0.0 recorded an issue only once it was on screen, so its history can only lag.
      isAhead =
        history?.current.hasProblemDetails === true &&
        history.issueId !== issue.getState().cached?.value.id;
      if (!isAhead) recordCachedIssue();
      issue.subscribe(({ cached }, previous) => {
        if (cached !== previous.cached) recordCachedIssue();
      });
    },
    markSeen(regionId) {
      const history = store.getState();
      saveHistory(history && markRegionSeen(history, regionId));
    },
  };
}
