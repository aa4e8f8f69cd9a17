import type { Region } from "@lavina/domain";
import { useBulletin } from "../bulletin";
import type { WeatherPlace } from "./store";

/** The region that `place` is, or lies in. */
export function usePlaceRegion(place: WeatherPlace): Region | null {
  const { regionById, regionAt } = useBulletin();
  return (
    ("regionId" in place ? regionById.get(place.regionId) : regionAt(place)) ??
    null
  );
}
