import type { Tour } from "@lavina/domain";
import { createStore } from "zustand";
import {
  createPersistedStore,
  type ReadonlyStore,
  type PersistedStore,
} from "../lib";
import type { TourRows } from "./rows";

type ShelfState = {
  /** Newest first. */
  tours: Tour[];
  /** "unreadable": there may be tours that are not listed. */
  status: "loading" | "ready" | "unreadable";
};

/** The tours that are held, without their tracks. */
export type Shelf = ReadonlyStore<ShelfState> & {
  /** Reads whatever has not been read yet. */
  restore(): Promise<void>;
  /** Adds, changes or (with null) removes a tour. Resolves to whether that was stored. */
  put(id: string, change: (held: Tour | null) => Tour | null): Promise<boolean>;
  /** As `put`, but leaves a deleted tour deleted. */
  update(id: string, change: (tour: Tour) => Tour): Promise<boolean>;
};

export function createShelf(rows: TourRows): Shelf {
  const { setState, ...store } = createStore<ShelfState>(() => ({
    tours: [],
    status: "loading",
  }));
  const entries = new Map<string, PersistedStore<Tour | null>>();
  let restoring: Promise<void> | undefined;

  function entryOf(id: string): PersistedStore<Tour | null> {
    const entry = entries.get(id) ?? createPersistedStore(rows.tour(id), null);
    entries.set(id, entry);
    return entry;
  }

  function listTours(): Tour[] {
    return [...entries.values()]
      .flatMap((entry) => entry.getState() ?? [])
      .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));
  }

  async function readAll(): Promise<void> {
    const ids = await rows.ids().catch(() => null);
    const wereRead = await Promise.all(
      (ids ?? []).map((id) => entryOf(id).restore()),
    );
    const isComplete = ids !== null && wereRead.every(Boolean);
    if (!isComplete) restoring = undefined;
    setState({
      tours: listTours(),
      status: isComplete ? "ready" : "unreadable",
    });
  }

  const put: Shelf["put"] = async (id, change) => {
    const entry = entryOf(id);
    const before = entry.getState();
    const isStored = await entry.update(change);
    if (entry.getState() !== before) setState({ tours: listTours() });
    return isStored;
  };

  return {
    ...store,
    restore: () => (restoring ??= readAll()),
    put,
    update: (id, change) => put(id, (tour) => tour && change(tour)),
  };
}
