import type { TrackLocation } from "@lavina/domain";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useGps, useIsInView, useNow, usePosition } from "../hooks";
import { isOld } from "../map";
import { useIsActive } from "./activeTour";
import type { LoadedTour } from "./hooks";
import { useToursStore } from "./store";

/** Where the user is along the tour. Null unless the tour is active and the fix is fresh. */
export function useTrackLocation({
  tour,
  sampledTrack: { samples },
}: LoadedTour): TrackLocation | null {
  const { progress } = useToursStore();
  const isActive = useIsActive(tour);
  const isInView = useIsInView();
  const nowMs = useNow();
  useGps(isActive);
  const fix = usePosition(({ fix }) =>
    isActive && isInView && fix && !isOld(fix, nowMs) ? fix : null,
  );

  useEffect(() => {
    if (fix) progress.addFix(tour.id, samples, fix);
  }, [progress, tour.id, samples, fix]);

  return useStore(progress, (location) =>
    fix && location?.tourId === tour.id ? location : null,
  );
}
