import type { Tour, TrackLengths } from "@lavina/domain";
import type { Locale } from "../providers";

const NO_FIGURE = "–";

/** As exact as the samples, and never rounded away to nothing. */
export function lengthText(lengthM: number, { format }: Locale): string {
  return format.distance(Math.max(1, Math.round(lengthM / 10)) * 10);
}

export function heightText(
  { heights }: Tour,
  figure: keyof NonNullable<Tour["heights"]>,
  { format }: Locale,
): string {
  return heights ? format.quantity("elevationM", heights[figure]) : NO_FIGURE;
}

type Knowledge = {
  /** All of these lengths have a bulletin. */
  isRated: boolean;
  isSampled: boolean;
};

function steepText(
  { steepM, criticalM, unknownM }: TrackLengths,
  isRated: boolean,
  locale: Locale,
): string {
  const { t } = locale;
  if (steepM === 0) return unknownM > 0 ? "" : t("tours.onTrack.noneSteep");
  const steep = lengthText(steepM, locale);
  if (criticalM > 0) {
    const critical = lengthText(criticalM, locale);
    return t("tours.onTrack.critical", { steep, critical });
  }
  return t(`tours.onTrack.${isRated ? "noneCritical" : "steep"}`, { steep });
}

/** Says "nothing steep" and "not critical" only where slope and bulletin are known. */
export function lengthsText(
  lengths: TrackLengths,
  { isRated, isSampled }: Knowledge,
  locale: Locale,
): string {
  const unknown =
    lengths.unknownM > 0 &&
    locale.t(`tours.onTrack.${isSampled ? "unknown" : "notYetKnown"}`, {
      length: lengthText(lengths.unknownM, locale),
    });
  return [steepText(lengths, isRated, locale), unknown]
    .filter(Boolean)
    .join(" ");
}
