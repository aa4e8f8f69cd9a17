import { getFailureCause, SECOND_MS, type FailureCause } from "@lavina/domain";
import { REQUEST_TIMEOUT_MS } from "@lavina/institute";
import { createStore } from "zustand";
import type { Logger } from "../providers";
import type { CacheEntry } from "./cacheEntry";
import type { ReadonlyStore } from "./persistedStore";
import type { Row } from "./storage";

const SLOW_REQUEST_MS = 10 * SECOND_MS;

export type QueryState<Value> = {
  cached: CacheEntry<Value> | null;
  isRefreshing: boolean;
  /** Refreshing, and not slow yet. A retry button shows a spinner only while this is true. */
  isBusy: boolean;
  /** Why the last refresh failed; "timeout" also while a slow one is still running. */
  failure: FailureCause | null;
};

/** Server data: shows the cached value, refreshes it, and reports a failed refresh. */
export type Query<Value> = ReadonlyStore<QueryState<Value>> & {
  restore(): Promise<void>;
  /** Joins a running request. Never rejects. */
  refresh(): Promise<void>;
  /** For a user's action: as `refresh`, but replaces a slow request. */
  retry(): Promise<void>;
  /** Aborts any running request, and starts another. */
  restart(): Promise<void>;
  clear(): Promise<void>;
};

type QueryOptions<Value> = {
  /** Without a row, the value is cached in memory only. */
  row?: Row<CacheEntry<Value>>;
  logger: Logger;
  /** May build on `cached`, and throws a `Failure` to keep it. */
  fetchValue(cached: Value | null, signal: AbortSignal): Promise<Value>;
  /** `refresh` replaces a request that has run for longer than this. */
  maxRefreshMs?: number;
};

type RunningRequest = {
  completion: Promise<void>;
  controller: AbortController;
  startedAtMs: number;
};

export function createQuery<Value>({
  row,
  logger,
  fetchValue,
  maxRefreshMs = REQUEST_TIMEOUT_MS,
}: QueryOptions<Value>): Query<Value> {
  const { setState, ...store } = createStore<QueryState<Value>>(() => ({
    cached: null,
    isRefreshing: false,
    isBusy: false,
    failure: null,
  }));
  let restoring: Promise<void> | undefined;
  let running: RunningRequest | null = null;

  async function restore(): Promise<void> {
    await (restoring ??= row?.read().then((cached) => setState({ cached })));
  }

  async function runRequest(signal: AbortSignal): Promise<void> {
    const slowTimer = setTimeout(() => {
      if (!signal.aborted) setState({ failure: "timeout", isBusy: false });
    }, SLOW_REQUEST_MS);
    // A response only proves what was true when the request started.
    const fetchedAtMs = Date.now();
    let outcome: Partial<QueryState<Value>>;
    try {
      await restore();
      const previous = store.getState().cached?.value ?? null;
      const value = await fetchValue(previous, signal);
      outcome = { cached: { value, fetchedAtMs }, failure: null };
    } catch (error) {
      if (!signal.aborted) logger.warn("Refresh failed", error);
      outcome = { failure: getFailureCause(error) };
    }
    clearTimeout(slowTimer);
    // Callers that await a replaced request need the result of its replacement.
    if (signal.aborted) return running?.completion;
    running = null;
    setState({ ...outcome, isRefreshing: false, isBusy: false });
    // Storage reports a failed write, and the value is still shown until a restart.
    if (outcome.cached) await row?.write(outcome.cached).catch(() => undefined);
  }

  function abortRequest(): void {
    running?.controller.abort();
    running = null;
  }

  function restart(): Promise<void> {
    abortRequest();
    const controller = new AbortController();
    const completion = runRequest(controller.signal);
    running = { completion, controller, startedAtMs: Date.now() };
    setState({ isRefreshing: true, isBusy: true });
    return completion;
  }

  // Timers pause while Android sleeps, so the age of a request is read from the wall clock.
  function joinOrRestart(maxAgeMs: number): Promise<void> {
    return running && Math.abs(Date.now() - running.startedAtMs) < maxAgeMs
      ? running.completion
      : restart();
  }

  return {
    ...store,
    restore,
    refresh: () => joinOrRestart(maxRefreshMs),
    retry: () => joinOrRestart(SLOW_REQUEST_MS),
    restart,
    async clear() {
      await restore();
      abortRequest();
      setState(store.getInitialState());
      await row?.remove();
    },
  };
}

/** Refreshes only if the value is missing or older than `maxAgeMs`. */
export async function refreshIfOlder(
  query: Query<unknown>,
  maxAgeMs: number,
): Promise<void> {
  await query.restore();
  const { cached } = query.getState();
  if (!cached || Math.abs(Date.now() - cached.fetchedAtMs) >= maxAgeMs)
    await query.refresh();
}
