import {
  analyzeTour,
  clearStaleChecks,
  createCheckContext,
  createSampledTrack,
  isTooLongToSample,
  NO_TILES,
  type AnalysisInputs,
  type Checklist,
  type Crossing,
  type SampledTrack,
  type Tour,
} from "@lavina/domain";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useBulletin } from "../bulletin";
import { useNow } from "../hooks";
import { startAutoRefresh } from "../lib";
import { useServices } from "../providers";
import { useToursStore } from "./store";

export function useTour(id: string | null): Tour | null {
  return useStore(
    useToursStore().repository,
    ({ tours }) => tours.find((tour) => tour.id === id) ?? null,
  );
}

/** Derived from the issue on screen, so that stale ticks vanish even if storing that fails. */
export function useChecklist({ checklist }: Tour): Checklist {
  const { issue, freshness } = useBulletin();
  const context = createCheckContext(issue, freshness, useNow());
  return clearStaleChecks(checklist, context);
}

/** Null without a bulletin, and while the tour's regions are not known under today's borders. */
export function useCrossing(tour: Tour | null): Crossing | null {
  const { analysis } = useToursStore();
  const { issue } = useBulletin();
  const crossing = tour?.crossing;
  return issue && crossing && crossing.bordersId === analysis.getBorders()?.id
    ? crossing
    : null;
}

type StoredTrack = Pick<AnalysisInputs, "track" | "terrain">;

/** Undefined while loading, and null if the track is lost. */
function useStoredTrack(id: string): StoredTrack | null | undefined {
  const { analysis } = useToursStore();
  const revision = useStore(analysis.revisions, (revisions) => revisions[id]);
  const [result, setResult] = useState<{
    id: string;
    stored: StoredTrack | null;
  }>();

  useEffect(() => {
    if (!id) return;
    let isCurrent = true;
    void Promise.all([analysis.readTrack(id), analysis.readTerrain(id)]).then(
      ([track, terrain]) =>
        isCurrent && setResult({ id, stored: track && { track, terrain } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [analysis, id, revision]);

  return result?.id === id ? result.stored : undefined;
}

export type LoadedTour = { tour: Tour; sampledTrack: SampledTrack };

/** Reads a tour's track, and keeps requesting its terrain until that is complete. */
export function useLoadedTour(
  tour: Tour | null,
): LoadedTour | "loading" | "lost" {
  const { analysis } = useToursStore();
  const { connectivity } = useServices();
  const { id = "", distanceM = 0 } = tour ?? {};
  const stored = useStoredTrack(id);

  const isComplete = stored?.terrain && tour?.analysis?.hasAllGrids;
  const needsDownload = Boolean(
    tour && stored && !isComplete && !isTooLongToSample(tour),
  );
  useEffect(
    () =>
      needsDownload
        ? startAutoRefresh(analysis.getDownload(id), connectivity)
        : undefined,
    [needsDownload, analysis, id, connectivity],
  );

  const sampledTrack = useMemo(
    () =>
      stored &&
      createSampledTrack(
        stored.track,
        stored.terrain?.segments ?? null,
        distanceM,
      ),
    [stored, distanceM],
  );

  return useMemo(() => {
    if (stored === null) return "lost";
    if (!tour || !stored || !sampledTrack) return "loading";
    if (tour.analysis) return { tour, sampledTrack };
    // The stored analysis is still queued, or cannot be written. The line's own cruxes need no grid.
    const analyzed = analyzeTour(tour, {
      ...stored,
      borders: analysis.getBorders(),
      getGrid: null,
      gridTiles: NO_TILES,
      hasAllGrids: false,
    });
    return { tour: analyzed, sampledTrack };
  }, [analysis, tour, stored, sampledTrack]);
}
