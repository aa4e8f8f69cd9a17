import {
  listNoZoneMatches,
  rateCruxes,
  unpackCruxes,
  type RatedCrux,
  type SlopeMatch,
  type Tour,
} from "@lavina/domain";
import { useMemo } from "react";
import { useBulletin, useIsBulletinOutdated } from "../../bulletin";
import { useCrossing } from "../hooks";

export type TourCruxes = {
  cruxes: RatedCrux[];
  /** False without a bulletin and with an outdated one, which the map does not paint either. */
  isBulletinApplied: boolean;
  /** The problems of the tour's regions that count on all steep slopes. */
  noZoneMatches: SlopeMatch[];
};

/** The tour's cruxes under the current bulletin. Reads neither track nor grids. */
export function useCruxes(tour: Tour | null): TourCruxes {
  const { regionById } = useBulletin();
  const isOutdated = useIsBulletinOutdated();
  const isBulletinApplied = useCrossing(tour) !== null && !isOutdated;
  const packed = tour?.analysis?.cruxes ?? "";
  const regionIds = tour?.crossing?.regionIds;

  return useMemo(() => {
    const regions: typeof regionById = isBulletinApplied
      ? regionById
      : new Map();
    return {
      cruxes: rateCruxes(unpackCruxes(packed, regionIds ?? []), regions),
      isBulletinApplied,
      noZoneMatches: (regionIds ?? [])
        .flatMap((id) => regions.get(id)?.forecast ?? [])
        .flatMap(listNoZoneMatches),
    };
  }, [packed, regionIds, regionById, isBulletinApplied]);
}
