import { Failure } from "@lavina/domain";
import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand";
import type { Row } from "./storage";

export type ReadonlyStore<State> = Omit<StoreApi<State>, "setState">;

/** The user's data. The state changes only after the write has succeeded. */
export type PersistedStore<Value> = ReadonlyStore<Value> & {
  /** Resolves to whether the row could be read. */
  restore(): Promise<boolean>;
  /**
   * Updates run serially, and write only if `change` returns a new value. Resolves to false, with
   * the state unchanged, if the write fails.
   */
  update(change: (current: Value) => Value): Promise<boolean>;
};

export function createPersistedStore<Value>(
  row: Row<Value>,
  initial: Value,
): PersistedStore<Value> {
  const { setState, ...store } = createStore<Value>(() => initial);
  const runSerially = pLimit(1);
  let isRestored = false;

  // Reading comes first, so that a row which could not be read is never overwritten.
  const update: PersistedStore<Value>["update"] = (change) =>
    runSerially(async () => {
      try {
        if (!isRestored) setState((await row.read()) ?? initial, true);
        isRestored = true;
        const next = change(store.getState());
        if (next !== store.getState()) await row.write(next);
        setState(next, true);
        return true;
      } catch (error) {
        if (error instanceof Failure) return false;
        throw error;
      }
    });

  return { ...store, update, restore: () => update((current) => current) };
}
