import type { Article, Library } from "@lavina/domain";
import { createStore, useStore } from "zustand";
import {
  createQuery,
  startAutoRefresh,
  stopAll,
  type CacheEntry,
  type ReadonlyStore,
  type Query,
  type Stop,
  type StoreContext,
} from "../lib";
import { requiredContext } from "../providers";
import type { SettingsStore } from "../settings";
import { openLibraryRow } from "./rows";
import { syncLibrary } from "./sync";

export type KnowledgeStore = {
  library: Query<Library>;
  /** True while the articles on screen would not outlive a restart. */
  hasFailedToSave: ReadonlyStore<boolean>;
  /** Keeps the articles in step with the institute and the language until stopped. */
  start(): Stop;
  /** Removes the articles, and starts fetching them anew. */
  clear(): Promise<void>;
};

export function createKnowledgeStore(
  context: StoreContext,
  { settings }: { settings: SettingsStore },
): KnowledgeStore {
  const { storage, connectivity, logger } = context;
  const row = openLibraryRow(storage);
  const hasFailedToSave = createStore<boolean>(() => false);
  const write = (cached: CacheEntry<Library>): Promise<void> =>
    row.write(cached).then(
      () => hasFailedToSave.setState(false),
      () => hasFailedToSave.setState(true),
    );
  const library = createQuery({
    row: { ...row, write },
    logger,
    fetchValue: (cached, signal) =>
      syncLibrary(
        context,
        cached?.articles ?? [],
        settings.language.getState(),
        signal,
      ),
    // A sync is many requests, each with its own timeout.
    maxRefreshMs: Infinity,
  });

  return {
    library,
    hasFailedToSave,
    start: () =>
      stopAll(
        settings.language.subscribe(() => void library.restart()),
        startAutoRefresh(library, connectivity, ({ pendingCount }) =>
          pendingCount > 0 ? 0 : Infinity,
        ),
      ),
    clear: () => library.clear().finally(() => void library.refresh()),
  };
}

export const [KnowledgeProvider, useKnowledgeStore] =
  requiredContext<KnowledgeStore>("Knowledge");

export function useArticles(): Article[] {
  const { library } = useKnowledgeStore();
  return useStore(library, ({ cached }) => cached?.value.articles) ?? [];
}
