import type { Article, Library } from "@lavina/domain";
import { ArticleSchema } from "@lavina/institute";
import * as v from "valibot";
import { createStore, useStore } from "zustand";
import {
  createRemote,
  heldSchema,
  keepFresh,
  stopAll,
  type Held,
  type ReadonlyStore,
  type Remote,
  type Stop,
  type StoreContext,
} from "../lib";
import { requiredContext } from "../providers";
import type { SettingsStore } from "../settings";
import { syncLibrary } from "./sync";

const StoredLibrary = heldSchema<Library>(
  v.object({ articles: v.array(ArticleSchema), pendingCount: v.number() }),
);

export type KnowledgeStore = {
  library: Remote<Library>;
  /** True while the articles on screen would not outlive a restart. */
  hasFailedToSave: ReadonlyStore<boolean>;
  /** Keeps the articles in step with the institute and the language until stopped. */
  start(): Stop;
  /** Removes the articles, and starts fetching them anew. */
  clear(): Promise<void>;
};

export function createKnowledgeStore(
  { institute, storage, connectivity }: StoreContext,
  { settings }: { settings: SettingsStore },
): KnowledgeStore {
  // One row, so that a kill leaves either the old library or the new one.
  const row = storage.row("articles", StoredLibrary);
  const hasFailedToSave = createStore<boolean>(() => false);
  const write = (held: Held<Library>): Promise<void> =>
    row.write(held).then(
      () => hasFailedToSave.setState(false),
      () => hasFailedToSave.setState(true),
    );
  const library = createRemote(
    { ...row, write },
    (held, signal) =>
      syncLibrary(
        institute,
        held?.articles ?? [],
        settings.language.getState(),
        signal,
      ),
    // A sync is many requests, each with its own timeout.
    { maxRefreshMs: Infinity },
  );

  return {
    library,
    hasFailedToSave,
    start: () =>
      stopAll(
        settings.language.subscribe(() => void library.restart()),
        keepFresh(library, connectivity, ({ pendingCount }) =>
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
  return useStore(library, ({ held }) => held?.value.articles) ?? [];
}
