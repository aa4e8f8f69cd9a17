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
};

/** Follows `issue` synchronously, so that no frame compares a new issue with a stale baseline. */
export function createHistoryStore(
  storage: Storage,
  issue: Query<Issue>,
): HistoryStore {
  const row = storage.openRow(HISTORY_ROW);
  const { setState, ...store } = createStore<ChangeHistory | null>(() => null);

  function saveHistory(history: ChangeHistory | null): void {
    if (!history || history === store.getState()) return;
    setState(history, true);
    // Storage logs a failed write.
    row.write(history).catch(() => undefined);
  }

  function recordCachedIssue(): void {
    const { cached } = issue.getState();
    if (cached) saveHistory(recordIssue(store.getState(), cached.value));
  }

  return {
    ...store,
    async restore() {
      setState(await row.read(), true);
      recordCachedIssue();
      issue.subscribe(recordCachedIssue);
    },
    markSeen(regionId) {
      const history = store.getState();
      saveHistory(history && markRegionSeen(history, regionId));
    },
  };
}
