import {
  HOUR_MS,
  locateOnTrack,
  turnAround,
  type PositionedSample,
  type TrackLocation,
  type TrackProgress,
} from "@lavina/domain";
import { createStore } from "zustand";
import type { ReadonlyStore } from "../lib";
import type { Fix } from "../providers";

/** Older progress belongs to an earlier outing. */
const MAX_PROGRESS_AGE_MS = 8 * HOUR_MS;

type TourLocation = TrackLocation & { tourId: string };

/** Keeps the user's progress along a tour, so that the map and the profile show the same. */
export type ProgressTracker = ReadonlyStore<TourLocation | null> & {
  addFix(tourId: string, samples: PositionedSample[], fix: Fix): void;
  turnAround(): void;
};

export function createProgressTracker(): ProgressTracker {
  const { setState, ...store } = createStore<TourLocation | null>(() => null);
  // Unlike the state, this outlasts a detour off the track.
  let last: { tourId: string; progress: TrackProgress } | undefined;

  return {
    ...store,
    addFix(tourId, samples, fix) {
      const previous =
        last?.tourId === tourId &&
        fix.atMs - last.progress.fixAtMs < MAX_PROGRESS_AGE_MS
          ? last.progress
          : null;
      const { offsetM, progress } = locateOnTrack(samples, fix, previous);
      if (progress) last = { tourId, progress };
      setState({ tourId, offsetM, progress });
    },
    turnAround() {
      if (!last || !store.getState()?.progress) return;
      last.progress = turnAround(last.progress);
      setState({ progress: last.progress });
    },
  };
}
