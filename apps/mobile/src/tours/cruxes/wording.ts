import {
  getCruxElevation,
  isFullyExamined,
  listCruxAspects,
  type Crux,
  type RatedCrux,
  type SlopeMatchKind,
  type Tour,
} from "@lavina/domain";
import { aspectsText } from "../../bulletin";
import type { Locale } from "../../providers";

/** In the user's units. The samples are no more exact than this. */
const ROUNDING_STEP = 10;

export function appendUnit(figures: string, { format }: Locale): string {
  return `${figures}\u00A0${format.unit("elevationM")}`;
}

/** Rounds each length before summing, so that the listed lengths add up to their total. */
export function formatCruxLength(cruxes: Crux[], locale: Locale): string {
  const { format } = locale;
  const stepCount = cruxes
    .map(({ fromM, toM }) => format.convert("elevationM", toM - fromM))
    .reduce(
      (sum, length) => sum + Math.max(1, Math.round(length / ROUNDING_STEP)),
      0,
    );
  return appendUnit(format.figure(stepCount * ROUNDING_STEP), locale);
}

/** Rounded outwards: "2310–2420 m". */
export function formatCruxElevation(crux: Crux, locale: Locale): string {
  const { format } = locale;
  const elevation = getCruxElevation(crux);
  if (!elevation) return "";
  const formatBound = (boundM: number, round: typeof Math.floor): string =>
    format.figure(
      round(format.convert("elevationM", boundM) / ROUNDING_STEP) *
        ROUNDING_STEP,
    );
  const low = formatBound(elevation.lowM, Math.floor);
  const high = formatBound(elevation.highM, Math.ceil);
  return appendUnit(low === high ? low : `${low}–${high}`, locale);
}

export function formatCruxAngle(crux: Crux, { t }: Locale): string {
  return t(crux.isLowerBound ? "tours.crux.atLeast" : "tours.crux.upTo", {
    degrees: crux.steepestDeg,
  });
}

/** "up to 37°, north-east", or "at least 35° · N to E". */
export function formatCruxSlope(
  crux: Crux,
  locale: Locale,
  isSpoken = false,
): string {
  const aspects = listCruxAspects(crux);
  const angle = formatCruxAngle(crux, locale);
  if (aspects.length === 0) return angle;
  return isSpoken || aspects.length === 1
    ? `${angle}, ${aspectsText(aspects, locale, "words")}`
    : `${angle} · ${aspectsText(aspects, locale, "letters")}`;
}

export function hasMatch(cruxes: RatedCrux[], kind: SlopeMatchKind): boolean {
  return cruxes.some(({ matches }) =>
    matches.some((match) => match.kind === kind),
  );
}

function formatMatchCounts(
  tour: Tour,
  cruxes: RatedCrux[],
  { t }: Locale,
): string {
  const kinds = cruxes.map(
    ({ matches }) => matches.find(({ kind }) => kind !== "noZone")?.kind,
  );
  const texts = (["named", "borderline"] as const).flatMap((kind) => {
    const number = kinds.filter((other) => other === kind).length;
    return number > 0 ? t(`tours.crux.matchCount.${kind}`, { number }) : [];
  });
  if (texts.length > 0) return texts.join(", ");
  const isNoneCertain =
    isFullyExamined(tour) &&
    !hasMatch(cruxes, "noZone") &&
    cruxes.every(({ coverage }) => coverage === "all");
  return isNoneCertain ? t("tours.crux.matchCount.none") : "";
}

/** "6 cruxes: 3 in named slopes". It says "none" only of a tour that was examined whole. */
export function formatCruxSummary(
  tour: Tour,
  cruxes: RatedCrux[],
  locale: Locale,
): string {
  const { t } = locale;
  const { analysis, distanceM, slopeShares } = tour;
  const hasSlopes =
    analysis &&
    (analysis.unknownNearbyM < distanceM || (slopeShares?.unknown ?? 1) < 1);
  if (!hasSlopes) return t("tours.crux.unknown");

  const isExamined = isFullyExamined(tour);
  if (cruxes.length === 0)
    return t(isExamined ? "tours.crux.noneFound" : "tours.crux.noneInPart");
  const total = t("tours.crux.count", { count: cruxes.length });
  const counts = formatMatchCounts(tour, cruxes, locale);
  const summary = counts ? t("tours.crux.summary", { total, counts }) : total;
  return isExamined
    ? summary
    : `${summary} · ${t("tours.crux.partlyExamined")}`;
}
