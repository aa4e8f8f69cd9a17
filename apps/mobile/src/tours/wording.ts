import { estimateDurationMinutes, type Tour } from "@lavina/domain";
import type { Locale } from "../providers";

const NO_FIGURE = "–";

/** A gap or missing elevations make a tour's heights and time lower bounds. */
export function isTrackIncomplete({ heights, analysis }: Tour): boolean {
  return Boolean(heights?.isPartial || analysis?.hasGaps);
}

export function formatTourDistance(
  { distanceM, analysis }: Tour,
  { format }: Locale,
): string {
  const text = format.distance(distanceM);
  return analysis?.hasGaps ? `≥${text}` : text;
}

export function formatHeight(
  tour: Tour,
  figure: "ascentM" | "descentM" | "maxEleM",
  { format }: Locale,
): string {
  if (!tour.heights) return NO_FIGURE;
  const text = format.quantity("elevationM", tour.heights[figure]);
  return isTrackIncomplete(tour) ? `≥${text}` : text;
}

/** "About 3 h 10 min". Null while the ascent is unknown. */
export function formatEstimatedTime(tour: Tour, { t }: Locale): string | null {
  const { distanceM, heights } = tour;
  if (!heights) return null;
  const totalMinutes = estimateDurationMinutes(distanceM, heights.ascentM);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  const time = [
    hours > 0 && t("tours.time.hours", { hours }),
    minutes > 0 && t("tours.time.minutes", { minutes }),
  ]
    .filter(Boolean)
    .join(" ");
  const isLowerBound = isTrackIncomplete(tour);
  return t(isLowerBound ? "tours.time.atLeast" : "tours.time.about", { time });
}
