import {
  getFreshness,
  MINUTE_MS,
  type Freshness,
  type Issue,
} from "@lavina/domain";
import { createStore } from "zustand";
import {
  onAppStateChange,
  stopAll,
  type Query,
  type ReadonlyStore,
  type Stop,
} from "../lib";
import type { HistoryStore } from "./changes/historyStore";
import type { BulletinClock } from "./clock";

/** Null without a bulletin. `getState` reads the clock, so it is right even if no timer has fired. */
export type FreshnessStore = ReadonlyStore<Freshness | null> & {
  /** Notifies subscribers on the minute, until stopped. */
  start(): Stop;
};

export function createFreshnessStore(
  issue: Query<Issue>,
  clock: BulletinClock,
  history: HistoryStore,
): FreshnessStore {
  const { setState, ...notified } = createStore<Freshness | null>(() => null);

  function getState(): Freshness | null {
    const validity = issue.getState().cached?.value.validity;
    if (!validity) return null;
    const freshness = getFreshness(validity, clock.getNowMs());
    const isUncertain = clock.wasSetBack() || history.hasNewerIssue();
    return freshness === "current" && isUncertain ? "updateDue" : freshness;
  }

  function start(): Stop {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function update(): void {
      clearTimeout(timer);
      timer = setTimeout(update, MINUTE_MS - (clock.getNowMs() % MINUTE_MS));
      const freshness = getState();
      if (freshness === notified.getState()) return;
      // After a restart with the clock set back, the bulletin must not be fresher than it is now.
      if (freshness && freshness !== "current") void clock.save();
      setState(freshness, true);
    }
    update();
    return stopAll(issue.subscribe(update), onAppStateChange(update), () =>
      clearTimeout(timer),
    );
  }

  return { ...notified, getState, start };
}
