import type { Tour } from "@lavina/domain";
import { useCallback, useMemo, type ReactNode } from "react";
import { usePosition } from "../../hooks";
import { useActiveTour } from "../activeTour";
import { useCruxes } from "../cruxes/useCruxes";
import { useLoadedTour } from "../hooks";
import { OnTheWay } from "./OnTheWay";
import type { TrackOverlay } from "./trackOverlay";
import { useTourOverlay } from "./useTourOverlay";

type ActiveTourOverlay = TrackOverlay &
  Pick<Tour, "id" | "name"> & { panelRow?: ReactNode };

/** `onOpen` opens the tour, or one crux up close. It must be stable. */
export function useActiveTourOverlay(
  onOpen: (tourId: string, cruxNumber?: number) => void,
): ActiveTourOverlay | null {
  const result = useLoadedTour(useActiveTour());
  const loaded = typeof result === "string" ? null : result;
  const { id = "", name = "" } = loaded?.tour ?? {};
  const tourCruxes = useCruxes(loaded?.tour ?? null);
  const openTour = useCallback(
    (cruxNumber?: number) => onOpen(id, cruxNumber),
    [onOpen, id],
  );
  const overlay = useTourOverlay(
    loaded?.sampledTrack ?? null,
    tourCruxes.cruxes,
    openTour,
  );
  const hasFix = usePosition(({ fix }) => fix !== null);

  return useMemo(() => {
    if (!loaded || !overlay) return null;
    const panelRow = hasFix ? (
      <OnTheWay
        loaded={loaded}
        tourCruxes={tourCruxes}
        onOpenTour={() => openTour()}
      />
    ) : undefined;
    return { id, name, ...overlay, panelRow };
  }, [id, name, loaded, tourCruxes, overlay, hasFix, openTour]);
}
