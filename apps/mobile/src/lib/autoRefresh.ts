import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@lavina/domain";
import type { Connectivity } from "../providers";
import { onForeground, onReconnect, stopAll, type Stop } from "./lifecycle";
import type { Query } from "./query";

const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
/** An app left open still learns of unannounced updates. */
const POLL_INTERVAL_MS = HOUR_MS;

/**
 * Refreshes now, on foreground, on reconnect and at `getDueAtMs`. After a failure, or while that
 * time is past, it retries with exponential back-off. Otherwise a return to the foreground
 * refreshes only a value that is at least `minAgeMs` old.
 */
export function startAutoRefresh<Value>(
  query: Query<Value>,
  connectivity: Connectivity,
  getDueAtMs: (value: Value) => number = () => Infinity,
  minAgeMs = 0,
): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  const refresh = (): void => void query.refresh();

  function isRecent(): boolean {
    const { cached, failure, isRefreshing } = query.getState();
    if (!cached || failure || isRefreshing) return false;
    const ageMs = Date.now() - cached.fetchedAtMs;
    return (
      ageMs >= 0 && ageMs < minAgeMs && Date.now() < getDueAtMs(cached.value)
    );
  }

  function scheduleRefresh(): void {
    const { cached, failure } = query.getState();
    const dueInMs = cached ? getDueAtMs(cached.value) - Date.now() : Infinity;
    const isOverdue = dueInMs <= 0;
    retryCount = failure || isOverdue ? retryCount + 1 : 0;
    const backOffMs = FIRST_RETRY_DELAY_MS * 2 ** (retryCount - 1);
    const delayMs =
      retryCount > 0
        ? Math.min(backOffMs, MAX_RETRY_DELAY_MS)
        : POLL_INTERVAL_MS;
    clearTimeout(timer);
    timer = setTimeout(
      refresh,
      isOverdue ? delayMs : Math.min(delayMs, dueInMs),
    );
  }

  const stop = stopAll(
    query.subscribe((state, previous) => {
      if (previous.isRefreshing && !state.isRefreshing) scheduleRefresh();
    }),
    onForeground(() => {
      retryCount = 0;
      // Timers pause while Android sleeps, so the pending one may be late.
      if (isRecent()) scheduleRefresh();
      else refresh();
    }),
    onReconnect(connectivity, () => {
      retryCount = 0;
      // A request from before the reconnect would hang on its dead socket.
      if (query.getState().isRefreshing) void query.restart();
      else refresh();
    }),
    () => clearTimeout(timer),
  );
  refresh();
  return stop;
}
