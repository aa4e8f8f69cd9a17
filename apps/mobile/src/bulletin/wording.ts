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
  const formatBound = (
    bound: ElevationBound,
    side: keyof ElevationBand,
  ): string =>
    bound === "treeline"
      ? t("bulletin.zone.treeline")
      : format.bulletinElevation(bound, side);
  if (band?.above && band.below)
    return t("bulletin.zone.between", {
      low: formatBound(band.above, "above"),
      high: formatBound(band.below, "below"),
    });
  if (band?.above)
    return t("bulletin.zone.above", {
      bound: formatBound(band.above, "above"),
    });
  if (band?.below)
    return t("bulletin.zone.below", {
      bound: formatBound(band.below, "below"),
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

function listProblemNames(types: ProblemType[], locale: Locale): string {
  const names = types.map((type) => locale.t(`bulletin.problemInText.${type}`));
  return formatList(names, locale);
}

/** "New snow and weak layers" */
export function formatProblemNames(
  types: ProblemType[],
  locale: Locale,
): string {
  return capitalize(listProblemNames(types, locale));
}

/** "No distinct problem above 2200 m" would say the opposite of what the bulletin means. */
function needsZoneSubject({ types, band }: LeadingProblem): boolean {
  const lastType = types.at(-1);
  return (
    band !== null &&
    (lastType === "no_distinct_avalanche_problem" ||
      lastType === "favourable_situation")
  );
}

/** "below 2400 m later in the day". Empty for an all-day problem that states no elevation. */
export function formatProblemZone(
  problem: LeadingProblem,
  locale: Locale,
): string {
  const { t } = locale;
  const { band, period } = problem;
  const hasBound = Boolean(band?.above || band?.below);
  const zone = [
    band &&
      (hasBound ? bandText(band, locale) : t("bulletin.zone.atAllElevations")),
    period !== "allDay" && t(`bulletin.periodInText.${period}`),
  ]
    .filter(Boolean)
    .join(" ");
  return needsZoneSubject(problem)
    ? t("bulletin.zone.dangerSpots", { zone })
    : zone;
}

/** "wet snow below 2400 m later in the day" */
export function formatProblems(
  problem: LeadingProblem,
  locale: Locale,
): string {
  return [
    listProblemNames(problem.types, locale),
    formatProblemZone(problem, locale),
  ]
    .filter(Boolean)
    .join(needsZoneSubject(problem) ? ", " : " ");
}

export function speakProblem(problem: LeadingProblem, locale: Locale): string {
  return [
    formatProblemNames(problem.types, locale),
    problem.period !== "allDay" &&
      locale.t(`bulletin.during.${problem.period}`),
    spokenZone(problem, locale),
  ]
    .filter(Boolean)
    .join(", ");
}
