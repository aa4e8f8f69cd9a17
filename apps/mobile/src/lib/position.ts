import { SECOND_MS } from "@lavina/domain";
import { createStore } from "zustand";
import {
  requiredContext,
  type Fix,
  type LocationAccess,
  type LocationService,
} from "../providers";
import type { Stop } from "./lifecycle";
import type { ReadonlyStore } from "./persistedStore";

const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

/** `access` is null until the system has been asked. */
export type PositionState = { access: LocationAccess | null; fix: Fix | null };

export type PositionStore = ReadonlyStore<PositionState> & {
  checkAccess(): Promise<LocationAccess>;
  /** May show the system's prompt, so call it only on a tap. */
  requestAccess(): Promise<LocationAccess>;
  openSettings(): Promise<void>;
  watch(): Stop;
};

export function createPositionStore(location: LocationService): PositionStore {
  const { setState, ...store } = createStore<PositionState>(() => ({
    access: null,
    fix: null,
  }));

  async function adopt(
    answer: Promise<LocationAccess>,
  ): Promise<LocationAccess> {
    const access = await answer.catch((): LocationAccess => "switchedOff");
    setState(access === "granted" ? { access } : { access, fix: null });
    return access;
  }
  const checkAccess = (): Promise<LocationAccess> =>
    adopt(location.getAccess());

  function watchPosition(): Stop {
    let isStopped = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const subscribeToFixes = (): Stop =>
      location.watch((fix) => setState({ fix }), handleError);
    let unsubscribe = subscribeToFixes();

    // iOS ends the location stream after an error, even if access is still granted.
    function handleError(): void {
      if (isStopped) return;
      void checkAccess();
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => {
        unsubscribe();
        unsubscribe = subscribeToFixes();
      }, RESUBSCRIBE_DELAY_MS);
    }

    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return {
    ...store,
    checkAccess,
    requestAccess: () => adopt(location.requestAccess()),
    openSettings: () =>
      location.openSettings(store.getState().access ?? "denied"),
    watch: watchPosition,
  };
}

export const [PositionProvider, usePositionStore] =
  requiredContext<PositionStore>("Position");
