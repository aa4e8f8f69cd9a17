import { causeOf, SECOND_MS, type FailureCause } from "@lavina/domain";
import { REQUEST_TIMEOUT_MS } from "@lavina/institute";
import * as v from "valibot";
import { createStore } from "zustand";
import type { ReadonlyStore } from "./saved";
import type { Row } from "./storage";

const SAY_OFFLINE_AFTER_MS = 10 * SECOND_MS;

/** `fetchedAtMs` is when the institute was last asked and confirmed the value. */
export type Held<Value> = { value: Value; fetchedAtMs: number };

export function heldSchema<Value>(
  value: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Held<Value>> {
  return v.object({ value, fetchedAtMs: v.number() }) as v.GenericSchema<
    unknown,
    Held<Value>
  >;
}

export type RemoteState<Value> = {
  held: Held<Value> | null;
  isRefreshing: boolean;
  /** Why the last refresh failed; "timeout" also while a slow one is still running. */
  failure: FailureCause | null;
};

/** Anything from the institute: show what is held, refresh it, and say when that fails. */
export type Remote<Value> = ReadonlyStore<RemoteState<Value>> & {
  restore(): Promise<void>;
  /** Joins a refresh that is already running. Never rejects. */
  refresh(): Promise<void>;
  /** Abandons a running refresh, whose reply is no longer wanted, and starts another. */
  restart(): Promise<void>;
  clear(): Promise<void>;
};

/** May build on what is held, and throws a `Failure` to keep it. */
type Fetcher<Value> = (
  held: Value | null,
  signal: AbortSignal,
) => Promise<Value>;

/** A refresh that has run for longer than `maxRefreshMs` is replaced by the next, not joined. */
export function createRemote<Value>(
  row: Row<Held<Value>> | null,
  fetchValue: Fetcher<Value>,
  { maxRefreshMs = REQUEST_TIMEOUT_MS }: { maxRefreshMs?: number } = {},
): Remote<Value> {
  const { setState, ...store } = createStore<RemoteState<Value>>(() => ({
    held: null,
    isRefreshing: false,
    failure: null,
  }));
  let restoring: Promise<void> | undefined;
  let running: {
    done: Promise<void>;
    controller: AbortController;
    startedAtMs: number;
  } | null = null;

  async function restore(): Promise<void> {
    await (restoring ??= row?.read().then((held) => setState({ held })));
  }

  async function run(signal: AbortSignal): Promise<void> {
    const slowTimer = setTimeout(
      () => signal.aborted || setState({ failure: "timeout" }),
      SAY_OFFLINE_AFTER_MS,
    );
    // A reply only proves what was true when it was asked for.
    const fetchedAtMs = Date.now();
    let outcome: Partial<RemoteState<Value>>;
    try {
      await restore();
      const value = await fetchValue(
        store.getState().held?.value ?? null,
        signal,
      );
      outcome = { held: { value, fetchedAtMs }, failure: null };
    } catch (error) {
      outcome = { failure: causeOf(error) };
    }
    clearTimeout(slowTimer);
    if (signal.aborted) return;
    running = null;
    setState({ ...outcome, isRefreshing: false });
    // Storage tells the user if this fails; the fresh value is still worth showing.
    if (outcome.held) await row?.write(outcome.held).catch(() => undefined);
  }

  function refresh(): Promise<void> {
    // The request's timeout timer pauses while Android sleeps, so the wall clock is checked too.
    if (running && Date.now() - running.startedAtMs <= maxRefreshMs)
      return running.done;
    abandon();
    const controller = new AbortController();
    const done = run(controller.signal);
    running = { done, controller, startedAtMs: Date.now() };
    setState({ isRefreshing: true });
    return done;
  }

  function abandon(): void {
    running?.controller.abort();
    running = null;
  }

  return {
    ...store,
    restore,
    refresh,
    restart() {
      abandon();
      return refresh();
    },
    async clear() {
      await restore();
      abandon();
      setState({ held: null, isRefreshing: false, failure: null });
      await row?.remove();
    },
  };
}

/** Refreshes only what is missing or older than `maxAgeMs`. */
export async function refreshIfOlder(
  remote: Remote<unknown>,
  maxAgeMs: number,
): Promise<void> {
  await remote.restore();
  const { held } = remote.getState();
  if (!held || Math.abs(Date.now() - held.fetchedAtMs) >= maxAgeMs)
    await remote.refresh();
}
