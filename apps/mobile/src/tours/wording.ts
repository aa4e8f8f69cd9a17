import { estimateDurationMinutes, type Tour } from "@lavina/domain";
import type { Locale } from "../providers";

const NO_FIGURE = "–";

export function formatHeight(
  { heights }: Tour,
  figure: "ascentM" | "descentM" | "maxEleM",
  { format }: Locale,
): string {
  if (!heights) return NO_FIGURE;
  const text = format.quantity("elevationM", heights[figure]);
  return heights.isPartial ? `≥${text}` : text;
}

/** "About 3 h 10 min". Null while the ascent is unknown. */
export function formatEstimatedTime(
  { distanceM, heights, analysis }: Tour,
  { t }: Locale,
): string | null {
  if (!heights) return null;
  const totalMinutes = estimateDurationMinutes(distanceM, heights.ascentM);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  const time = [
    hours > 0 && t("tours.time.hours", { hours }),
    minutes > 0 && t("tours.time.minutes", { minutes }),
  ]
    .filter(Boolean)
    .join(" ");
  const isLowerBound = heights.isPartial || analysis?.hasGaps;
  return t(isLowerBound ? "tours.time.atLeast" : "tours.time.about", { time });
}
