import { Failure } from "@lavina/domain";
import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand";
import type { Row } from "./storage";

export type ReadonlyStore<State> = Omit<StoreApi<State>, "setState">;

/** The user's own data. Screens show a change only once it is stored. */
export type Saved<Value> = ReadonlyStore<Value> & {
  /** Resolves to whether the row could be read. */
  restore(): Promise<boolean>;
  /** Changes run one at a time. Resolves to false, with nothing changed, if the write fails. */
  update(change: (current: Value) => Value): Promise<boolean>;
};

export function createSaved<Value>(
  row: Row<Value>,
  initial: Value,
): Saved<Value> {
  const { setState, ...store } = createStore<Value>(() => initial);
  const oneAtATime = pLimit(1);
  let isRestored = false;

  // Reading comes first, so that a row which could not be read is never overwritten.
  const update: Saved<Value>["update"] = (change) =>
    oneAtATime(async () => {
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
