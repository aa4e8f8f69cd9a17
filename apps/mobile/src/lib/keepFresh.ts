import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@lavina/domain";
import type { Connectivity } from "../providers";
import { onWake, stopAll, type Stop } from "./lifecycle";
import type { Remote } from "./remote";

const FIRST_RETRY_MS = 15 * SECOND_MS;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
/** An app left open still learns of unannounced updates. */
const LONGEST_WAIT_MS = HOUR_MS;

/**
 * Refreshes now, on foreground, on reconnect and when a successor is due. After a failure, or
 * while the successor is late, it tries again at growing intervals.
 */
export function keepFresh<Value>(
  remote: Remote<Value>,
  connectivity: Connectivity,
  dueAtMs: (value: Value) => number = () => Infinity,
): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retries = 0;
  const refresh = (): void => void remote.refresh();

  function schedule(): void {
    const { held, failure } = remote.getState();
    const untilDueMs = held ? dueAtMs(held.value) - Date.now() : Infinity;
    const isLate = untilDueMs <= 0;
    retries = failure || isLate ? retries + 1 : 0;
    const waitMs =
      retries > 0
        ? Math.min(FIRST_RETRY_MS * 2 ** (retries - 1), LONGEST_RETRY_MS)
        : LONGEST_WAIT_MS;
    clearTimeout(timer);
    timer = setTimeout(refresh, isLate ? waitMs : Math.min(waitMs, untilDueMs));
  }

  const stop = stopAll(
    remote.subscribe(
      (state, previous) =>
        previous.isRefreshing && !state.isRefreshing && schedule(),
    ),
    onWake(connectivity, () => {
      retries = 0;
      refresh();
    }),
    () => clearTimeout(timer),
  );
  refresh();
  return stop;
}
