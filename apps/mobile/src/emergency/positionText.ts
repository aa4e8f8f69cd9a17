import { convertToLv95 } from "@lavina/domain";
import type { Fix, Locale } from "../providers";

/** GPS measures elevation no better than this. */
const ELEVATION_STEP_M = 10;

export type PositionFigure = { label: string; value: string };

/** What a dispatcher asks for. The Swiss grid and the elevation are left out where unknown. */
export function listPositionFigures(
  fix: Fix,
  { t, format }: Locale,
): PositionFigure[] {
  const figures = [
    { label: t("emergency.position.wgs84"), value: format.coordinates(fix) },
  ];
  const lv95 = convertToLv95(fix);
  if (lv95)
    figures.push({
      label: t("emergency.position.lv95"),
      value: format.swissGrid(lv95),
    });
  if (fix.elevationM !== undefined)
    figures.push({
      label: t("emergency.position.elevation"),
      // Rescuers in the Alps work in metres, whatever units the user has chosen.
      value: `${Math.round(fix.elevationM / ELEVATION_STEP_M) * ELEVATION_STEP_M}\u00A0m`,
    });
  return figures;
}

export function formatAccuracy(
  { accuracyM }: Fix,
  { t, format }: Locale,
): string | null {
  return accuracyM === null
    ? null
    : t("emergency.position.accuracy", {
        distance: format.distance(accuracyM),
      });
}

/** Dated by the clock, since a message can arrive long after it was sent. */
export function formatPositionMessage(
  fix: Fix,
  nowMs: number,
  locale: Locale,
): string {
  const { t, format } = locale;
  const time = format.zoned(format.dateTime(fix.atMs, nowMs), nowMs);
  return [
    t("emergency.position.message", { time }),
    ...listPositionFigures(fix, locale).map(
      ({ label, value }) => `${label}: ${value}`,
    ),
    formatAccuracy(fix, locale),
  ]
    .filter(Boolean)
    .join("\n")
    .replaceAll("\u00A0", " ");
}
