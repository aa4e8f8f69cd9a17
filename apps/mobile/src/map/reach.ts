import { SECOND_MS } from "@lavina/domain";
import { createStore } from "zustand";
import {
  startAutoRefresh,
  stopAll,
  type ReadonlyStore,
  type Query,
  type Stop,
} from "../lib";
import type { Connectivity } from "../providers";

const SLOW_PROBE_THRESHOLD_MS = 1.5 * SECOND_MS;
const SECOND_PROBE_DELAY_MS = 11 * SECOND_MS;

export type Reach = {
  /** "unanswered": the radio is up, but the institute's last answer failed or is overdue. */
  status: "online" | "unanswered" | "disconnected";
  /** The probe has exceeded `SLOW_PROBE_THRESHOLD_MS`, so base tiles may render before slope tiles. */
  isSlow: boolean;
  /** Rises when the institute is back after a failure, so that failed tiles are loaded again. */
  recoveries: number;
};

export type ReachStore = ReadonlyStore<Reach> & {
  start(): Stop;
  /** While a map is in view: tries again after a failure. */
  watch(): Stop;
  /** When a map wants other tiles: asks now, and again in case the signal goes while they load. */
  check(): Stop;
};

/** A phone's map view never says that a tile failed, so `probe` asks for one in its place. */
export function createReach(
  probe: Query<unknown>,
  catalogue: Query<unknown>,
  connectivity: Connectivity,
): ReachStore {
  const queries = [probe, catalogue];
  const { setState, ...store } = createStore<Reach>(() => ({
    status: "online",
    isSlow: false,
    recoveries: 0,
  }));
  let mayHaveLostTiles = false;
  let slowTimer: ReturnType<typeof setTimeout> | undefined;

  function follow(): void {
    const failing = queries
      .map((query) => query.getState())
      .filter(({ failure }) => failure);
    const answered = failing.length > 0 ? "unanswered" : "online";
    const status = connectivity.isConnected() ? answered : "disconnected";
    // Tiles that are only slow still arrive, and loading them again would start their wait anew.
    mayHaveLostTiles ||=
      status === "disconnected" ||
      failing.some(({ isRefreshing }) => !isRefreshing);

    const last = store.getState();
    if (status === last.status) return;
    const hasRecovered = status === "online" && mayHaveLostTiles;
    if (hasRecovered) mayHaveLostTiles = false;
    setState({ status, recoveries: last.recoveries + Number(hasRecovered) });
  }

  function updateSlowTimer(isProbeRunning: boolean): void {
    clearTimeout(slowTimer);
    if (isProbeRunning)
      slowTimer = setTimeout(
        () => setState({ isSlow: true }),
        SLOW_PROBE_THRESHOLD_MS,
      );
    else if (store.getState().isSlow) setState({ isSlow: false });
  }

  function ask(): void {
    void probe.refresh();
    if (catalogue.getState().failure) void catalogue.refresh();
  }

  return {
    ...store,
    start() {
      follow();
      return stopAll(
        connectivity.subscribe(follow),
        ...queries.map((query) => query.subscribe(follow)),
        probe.subscribe(({ isRefreshing }, previous) => {
          if (isRefreshing !== previous.isRefreshing)
            updateSlowTimer(isRefreshing);
        }),
        () => clearTimeout(slowTimer),
      );
    },
    watch: () => startAutoRefresh(probe, connectivity),
    check() {
      ask();
      const timer = setTimeout(ask, SECOND_PROBE_DELAY_MS);
      return () => clearTimeout(timer);
    },
  };
}
