import type { MultiPolygon } from "../geo";
import type { Forecast, Issue, RegionShape, UnratedReason } from "./types";

/** A warning region with all that is known of it today. */
export type Region = {
  id: string;
  /** Empty when no source names the region. */
  name: string;
  polygon: MultiPolygon | null;
  forecast: Forecast | null;
  /** Says why, when there is no forecast. */
  unratedReason: UnratedReason;
};

/** Joins shapes and forecasts by id. The bulletin's name for a region wins. */
export function joinRegions(
  issue: Issue | null,
  shapes: RegionShape[],
): Region[] {
  const regions = new Map<string, Region>();
  const merge = (id: string, name: string, facts: Partial<Region>): void => {
    const known = regions.get(id);
    regions.set(id, {
      id,
      polygon: null,
      forecast: null,
      // Without a bulletin, nobody knows whether the region is rated.
      unratedReason: issue ? "noRating" : "unreadable",
      ...known,
      ...facts,
      name: name || (known?.name ?? ""),
    });
  };
  for (const { id, name, polygon } of shapes) merge(id, name, { polygon });
  for (const { id, name, reason } of issue?.unrated ?? [])
    merge(id, name, { unratedReason: reason });
  for (const forecast of issue?.regions ?? [])
    merge(forecast.id, forecast.name, { forecast });
  return [...regions.values()];
}
