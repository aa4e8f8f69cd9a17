import { SECOND_MS } from "@lavina/domain";
import { createStore } from "zustand";
import {
  keepFresh,
  refreshIfOlder,
  stopAll,
  type ReadonlyStore,
  type Remote,
  type Stop,
} from "../lib";
import type { Connectivity } from "../providers";

const ANSWER_COUNTS_FOR_MS = 10 * SECOND_MS;

export type Reach = {
  /** "unanswered": the radio is up, but the institute's last answer failed or is overdue. */
  status: "online" | "unanswered" | "disconnected";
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
  probe: Remote<unknown>,
  catalogue: Remote<unknown>,
  connectivity: Connectivity,
): ReachStore {
  const remotes = [probe, catalogue];
  const { setState, ...store } = createStore<Reach>(() => ({
    status: "online",
    recoveries: 0,
  }));
  let mayHaveLostTiles = false;

  function follow(): void {
    const failing = remotes
      .map((remote) => remote.getState())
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

  function ask(): void {
    void refreshIfOlder(probe, ANSWER_COUNTS_FOR_MS);
    if (catalogue.getState().failure) void catalogue.refresh();
  }

  return {
    ...store,
    start() {
      follow();
      return stopAll(
        connectivity.subscribe(follow),
        ...remotes.map((remote) => remote.subscribe(follow)),
      );
    },
    watch: () => keepFresh(probe, connectivity),
    check() {
      ask();
      const timer = setTimeout(ask, ANSWER_COUNTS_FOR_MS + SECOND_MS);
      return () => clearTimeout(timer);
    },
  };
}
