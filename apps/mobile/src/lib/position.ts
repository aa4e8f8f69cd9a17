import { createStore } from "zustand";
import {
  requiredContext,
  type Fix,
  type LocationAccess,
  type LocationService,
} from "../providers";
import type { Stop } from "./lifecycle";
import type { ReadonlyStore } from "./saved";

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

  return {
    ...store,
    checkAccess,
    requestAccess: () => adopt(location.requestAccess()),
    openSettings: () =>
      location.openSettings(store.getState().access ?? "denied"),
    watch: () =>
      location.watch(
        (fix) => setState({ fix }),
        () => void checkAccess(),
      ),
  };
}

export const [PositionProvider, usePositionStore] =
  requiredContext<PositionStore>("Position");
