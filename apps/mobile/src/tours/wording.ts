import type { Tour, TrackLengths } from "@lavina/domain";
import type { TranslationKey } from "../i18n";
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

function steepText(
  { steepM, criticalM, unknownM, unratedM }: TrackLengths,
  locale: Locale,
): string {
  const { t } = locale;
  if (steepM === 0) return unknownM > 0 ? "" : t("tours.onTrack.noneSteep");
  const steep = lengthText(steepM, locale);
  if (criticalM > 0) {
    const critical = lengthText(criticalM, locale);
    return t("tours.onTrack.critical", { steep, critical });
  }
  return t(`tours.onTrack.${unratedM > 0 ? "steep" : "noneCritical"}`, {
    steep,
  });
}

/** Says "nothing steep" and "not critical" only where slope and bulletin are known. */
export function lengthsText(
  lengths: TrackLengths,
  isSampled: boolean,
  locale: Locale,
): string {
  const gapText = (key: TranslationKey, lengthM: number): string =>
    lengthM > 0 ? locale.t(key, { length: lengthText(lengthM, locale) }) : "";
  return [
    gapText("tours.onTrack.noBulletin", lengths.unratedM),
    steepText(lengths, locale),
    gapText(
      `tours.onTrack.${isSampled ? "unknown" : "notYetKnown"}`,
      lengths.unknownM,
    ),
  ]
    .filter(Boolean)
    .join(" ");
}
