import {
  aspectArcs,
  ASPECTS,
  ratingLabel,
  type Aspect,
  type DayCourse,
  type ElevationBand,
  type ElevationBound,
  type LeadingProblem,
  type ProblemType,
  type Rating,
  type Region,
} from "@lavina/domain";
import type { Locale } from "../providers";

/** Past half the compass, "W to SE" could be read either way round. */
const LONGEST_PLAIN_ARC = 4;
const BOUND_STEP_FT = 100;

export function regionName({ name }: Region, { t }: Locale): string {
  return name || t("bulletin.unnamedRegion");
}

export function aspectsText(
  aspects: Aspect[],
  { t }: Locale,
  form: "letters" | "words" = "letters",
): string {
  if (aspects.length % ASPECTS.length === 0)
    return t("bulletin.zone.allAspects");
  return aspectArcs(aspects)
    .map((arc) => {
      const names = arc.map((aspect) =>
        t(`bulletin.compass.${form}.${aspect}`),
      );
      if (names.length <= 2) return names.join(", ");
      const [from = "", via = "", to = ""] = [
        names[0],
        names[Math.floor(names.length / 2)],
        names.at(-1),
      ];
      return t(
        names.length > LONGEST_PLAIN_ARC
          ? "bulletin.zone.arcVia"
          : "bulletin.zone.arc",
        { from, via, to },
      );
    })
    .join(", ");
}

export function bandText(
  band: ElevationBand | null,
  { t, format }: Locale,
): string {
  // In feet a bound is rounded, always towards the wider zone.
  function formatBound(
    bound: ElevationBound,
    round: (value: number) => number,
  ): string {
    if (bound === "treeline") return t("bulletin.zone.treeline");
    const value = format.convert("elevationM", bound);
    if (value === bound) return format.quantity("elevationM", bound);
    const figure = format.number(round(value / BOUND_STEP_FT) * BOUND_STEP_FT);
    return `${figure}\u00A0${format.unit("elevationM")}`;
  }
  if (band?.above && band.below)
    return t("bulletin.zone.between", {
      low: formatBound(band.above, Math.floor),
      high: formatBound(band.below, Math.ceil),
    });
  if (band?.above)
    return t("bulletin.zone.above", {
      bound: formatBound(band.above, Math.floor),
    });
  if (band?.below)
    return t("bulletin.zone.below", {
      bound: formatBound(band.below, Math.ceil),
    });
  return t("bulletin.zone.allElevations");
}

export function courseText(
  { earlier, later }: DayCourse,
  { t }: Locale,
): string {
  return t("bulletin.course", {
    earlier: ratingLabel(earlier),
    later: ratingLabel(later),
  });
}

export function spokenRating(
  { level, subdivision }: Rating,
  { t }: Locale,
): string {
  const number = subdivision
    ? `${level} ${t(`bulletin.sign.${subdivision}`)}`
    : level;
  return `${t("bulletin.levelNumber", { level: number })}, ${t(`bulletin.level.${level}`)}`;
}

export function spokenZone(
  { aspects, band }: Pick<LeadingProblem, "aspects" | "band">,
  locale: Locale,
): string {
  return `${aspectsText(aspects, locale, "words")}, ${bandText(band, locale)}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
function formatList(items: string[], { t }: Locale): string {
  const last = items.at(-1) ?? "";
  return items.length > 1
    ? t("bulletin.list", { others: items.slice(0, -1).join(", "), last })
    : last;
}

/** "New snow and weak layers" */
export function formatProblemNames(
  types: ProblemType[],
  locale: Locale,
): string {
  const names = types.map((type) => locale.t(`bulletin.problemInText.${type}`));
  return capitalize(formatList(names, locale));
}

/** "Wet snow below 2400 m later in the day". An unstated elevation is omitted. */
export function formatProblems(
  { types, band, period }: LeadingProblem,
  locale: Locale,
): string {
  const { t } = locale;
  const hasBound = Boolean(band?.above || band?.below);
  return [
    formatProblemNames(types, locale),
    band &&
      (hasBound ? bandText(band, locale) : t("bulletin.zone.atAllElevations")),
    period !== "allDay" && t(`bulletin.periodInText.${period}`),
  ]
    .filter(Boolean)
    .join(" ");
}
