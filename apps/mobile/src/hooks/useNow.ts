import { MINUTE_MS } from "@lavina/domain";
import { useSyncExternalStore } from "react";
import { onForeground, type Stop } from "../lib";

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let stopWatchingApp: Stop | undefined;

function currentMinuteMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function tick(): void {
  clearTimeout(timer);
  timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  listeners.forEach((listener) => listener());
}

// One timer serves all, so that banner, map and badges turn outdated in the same frame.
function subscribe(listener: () => void): Stop {
  if (listeners.size === 0) {
    stopWatchingApp = onForeground(tick);
    tick();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    stopWatchingApp?.();
  };
}

/** The start of the current minute. Renders again on the minute, and on return from the background. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, currentMinuteMs);
}
