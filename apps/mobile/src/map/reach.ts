import { createStore } from "zustand";
import { stopAll, type ReadonlyStore, type Remote, type Stop } from "../lib";
import type { Connectivity } from "../providers";

export type Reach = {
  /** "unanswered": the radio is up, but the institute's last answer failed or is overdue. */
  status: "online" | "unanswered" | "disconnected";
  /** Rises on each return to "online", when the tiles that failed are worth loading again. */
  recoveries: number;
};

export type ReachStore = ReadonlyStore<Reach> & { start(): Stop };

/** A phone's map view never says that a tile failed, so a small request of ours stands for them. */
export function createReach(
  probe: Remote<unknown>,
  connectivity: Connectivity,
): ReachStore {
  function currentStatus(): Reach["status"] {
    if (!connectivity.isConnected()) return "disconnected";
    return probe.getState().failure ? "unanswered" : "online";
  }
  const { setState, ...store } = createStore<Reach>(() => ({
    status: currentStatus(),
    recoveries: 0,
  }));

  function follow(): void {
    const last = store.getState();
    const status = currentStatus();
    if (status === last.status) return;
    setState({
      status,
      recoveries: last.recoveries + (status === "online" ? 1 : 0),
    });
  }

  return {
    ...store,
    start() {
      follow();
      return stopAll(probe.subscribe(follow), connectivity.subscribe(follow));
    },
  };
}
