import type { MultiPolygon } from "../geo";
import { isAwaited } from "./succession";
import type { Forecast, Issue, RegionShape, UnratedReason } from "./types";

/** A warning region with all that is known of it today. */
export type Region = {
  id: string;
  /** Empty when no source names the region. */
  name: string;
  polygon: MultiPolygon | null;
  forecast: Forecast | null;
  /** Says why, when there is no forecast. "removed": SLF no longer has a region with this id. */
  unratedReason: UnratedReason | "removed";
};

/** Without a bulletin, nobody knows whether a region is rated. */
function getReasonIfAbsent(issue: Issue | null): UnratedReason {
  if (!issue) return "unreadable";
  return isAwaited(issue) ? "notIssued" : "noRating";
}

/** Joins shapes and forecasts by id. A region's name comes from the issue, else `knownNames`, else its shape. */
export function joinRegions(
  issue: Issue | null,
  shapes: RegionShape[],
  knownNames: Record<string, string> = {},
): Region[] {
  const regions = new Map<string, Region>();
  const unratedReason = getReasonIfAbsent(issue);
  const merge = (id: string, name: string, facts: Partial<Region>): void => {
    const known = regions.get(id);
    regions.set(id, {
      id,
      polygon: null,
      forecast: null,
      unratedReason,
      ...known,
      ...facts,
      name: name || (known?.name ?? ""),
    });
  };
  for (const { id, name, polygon } of shapes)
    merge(id, knownNames[id] ?? name, { polygon });
  for (const { id, name, reason } of issue?.unrated ?? [])
    merge(id, name, { unratedReason: reason });
  for (const forecast of issue?.regions ?? [])
    merge(forecast.id, forecast.name, { forecast });
  return [...regions.values()];
}
