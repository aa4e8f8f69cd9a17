import type { Tour } from "@lavina/domain";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useGround, useTour } from "./hooks";
import { useToursStore } from "./store";
import { trackOverlay, type TrackOverlay } from "./trackOverlay";

function useActiveTour(): Tour | null {
  return useTour(useStore(useToursStore().activeId));
}

export function useIsActive({ id }: Tour): boolean {
  return useStore(useToursStore().activeId, (activeId) => activeId === id);
}

/** Makes the tour active, and opens the map once that is stored. */
export function useShowOnMap({ id }: Tour, openMap: () => void): () => void {
  const { activeId } = useToursStore();
  return () =>
    void activeId.update(() => id).then((isStored) => isStored && openMap());
}

export function useActiveTourRegionIds(): string[] | undefined {
  return useActiveTour()?.crossing?.regionIds;
}

type ActiveTourOverlay = TrackOverlay & Pick<Tour, "id" | "name">;

/** Shows slope but not the bulletin, since the Map tab could not say when that is outdated. */
export function useActiveTourOverlay(): ActiveTourOverlay | null {
  const tour = useActiveTour();
  const ground = useGround(tour);
  const { id, name = "" } = tour ?? {};
  return useMemo(
    () =>
      id && typeof ground !== "string"
        ? { id, name, ...trackOverlay(ground) }
        : null,
    [id, name, ground],
  );
}
