import type { Tour } from "@lavina/domain";
import { createStore } from "zustand";
import {
  createPersistedStore,
  type ReadonlyStore,
  type PersistedStore,
} from "../lib";
import type { TourRows } from "./rows";

type RepositoryState = {
  /** Newest first. */
  tours: Tour[];
  /** "unreadable": there may be tours that are not listed. */
  status: "loading" | "ready" | "unreadable";
};

/** The stored tours, without their tracks. */
export type TourRepository = ReadonlyStore<RepositoryState> & {
  /** Reads whatever has not been read yet. */
  restore(): Promise<void>;
  /** Adds, changes or (with null) removes a tour. Resolves to whether that was stored. */
  put(
    id: string,
    change: (stored: Tour | null) => Tour | null,
  ): Promise<boolean>;
  /** As `put`, but leaves a deleted tour deleted. */
  update(id: string, change: (tour: Tour) => Tour): Promise<boolean>;
};

export function createTourRepository(rows: TourRows): TourRepository {
  const { setState, ...store } = createStore<RepositoryState>(() => ({
    tours: [],
    status: "loading",
  }));
  const entries = new Map<string, PersistedStore<Tour | null>>();
  let restoring: Promise<void> | undefined;

  function getEntry(id: string): PersistedStore<Tour | null> {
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
      (ids ?? []).map((id) => getEntry(id).restore()),
    );
    const isComplete = ids !== null && wereRead.every(Boolean);
    if (!isComplete) restoring = undefined;
    setState({
      tours: listTours(),
      status: isComplete ? "ready" : "unreadable",
    });
  }

  const put: TourRepository["put"] = async (id, change) => {
    const entry = getEntry(id);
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
