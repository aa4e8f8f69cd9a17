import { useEffect } from "react";
import { useStore } from "zustand";
import { usePositionStore, type PositionState } from "../lib";
import { useIsInView } from "./useIsInView";

/** Runs the GPS while it is wanted, allowed and the screen is in view. Never prompts. */
export function useGps(isWanted = true): void {
  const store = usePositionStore();
  const isInView = useIsInView();
  const isGranted = useStore(store, (state) => state.access === "granted");

  useEffect(() => {
    if (isInView) void store.checkAccess();
  }, [store, isInView]);

  useEffect(
    () => (isWanted && isInView && isGranted ? store.watch() : undefined),
    [store, isWanted, isInView, isGranted],
  );
}

export function usePosition<Selected>(
  select: (state: PositionState) => Selected,
): Selected {
  return useStore(usePositionStore(), select);
}
