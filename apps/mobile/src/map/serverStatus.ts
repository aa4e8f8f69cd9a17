import { createStore } from "zustand";
import { stopAll, type Query, type ReadonlyStore, type Stop } from "../lib";
import type { Connectivity } from "../providers";

export type ServerStatus = {
  /** "unanswered": the radio is up, but the last catalogue request failed or is overdue. */
  status: "online" | "unanswered" | "disconnected";
  /** Rises when the institute is back after a failure. */
  recoveryCount: number;
};

export type ServerStatusStore = ReadonlyStore<ServerStatus> & { start(): Stop };

export function createServerStatus(
  catalogue: Query<unknown>,
  connectivity: Connectivity,
): ServerStatusStore {
  const { setState, ...store } = createStore<ServerStatus>(() => ({
    status: "online",
    recoveryCount: 0,
  }));
  let hasFailed = false;

  function updateStatus(): void {
    const { failure, isRefreshing } = catalogue.getState();
    const connectedStatus = failure ? "unanswered" : "online";
    const status = connectivity.isConnected()
      ? connectedStatus
      : "disconnected";
    // A slow request is no failure: its tiles still arrive, and a reload would restart their wait.
    hasFailed ||=
      status === "disconnected" || (failure !== null && !isRefreshing);

    const last = store.getState();
    if (status === last.status) return;
    const hasRecovered = status === "online" && hasFailed;
    if (hasRecovered) hasFailed = false;
    setState({
      status,
      recoveryCount: last.recoveryCount + Number(hasRecovered),
    });
  }

  return {
    ...store,
    start() {
      updateStatus();
      return stopAll(
        connectivity.subscribe(updateStatus),
        catalogue.subscribe(updateStatus),
      );
    },
  };
}
