import type { RatedCrux, SlopeMatch, SlopeMatchKind } from "@lavina/domain";
import { useSlopeMatchFormat } from "../../bulletin";
import { useLocale } from "../../providers";
import {
  formatCruxElevation,
  formatCruxLength,
  formatCruxSlope,
} from "./wording";

/** `kind` is null for the note on steep ground without a bulletin. */
export type MatchLine = { kind: SlopeMatchKind | null; text: string };

export type CruxTexts = {
  /** "Up to 37°, north-east" */
  title: string;
  length: string;
  /** "2310–2420 m · Beside the track" */
  location: string;
  matchLines: MatchLine[];
  /** For the map's panel: the strongest matches, and those at a higher level. */
  shortMatchText: string;
  spoken: string;
};

function selectMainMatches(matches: SlopeMatch[]): SlopeMatch[] {
  const [strongest] = matches;
  if (!strongest) return [];
  return matches.filter(
    ({ kind, rating: { level } }) =>
      level > strongest.rating.level ||
      (level === strongest.rating.level && kind === strongest.kind),
  );
}

export function useCruxFormat(
  isBulletinApplied: boolean,
): (crux: RatedCrux) => CruxTexts {
  const locale = useLocale();
  const { t } = locale;
  const formatMatches = useSlopeMatchFormat();

  function listMatchLines({ matches, coverage }: RatedCrux): MatchLine[] {
    const kinds = new Set(matches.map(({ kind }) => kind));
    const lines = Array.from(kinds, (kind): MatchLine => {
      const problems = formatMatches(
        matches.filter((match) => match.kind === kind),
      );
      const text =
        kind === "noZone"
          ? problems
          : t(`tours.crux.match.${kind}`, { problems });
      return { kind, text };
    });
    if (isBulletinApplied && coverage !== "all")
      lines.push({ kind: null, text: t(`tours.crux.noBulletin.${coverage}`) });
    return lines;
  }

  return (crux) => {
    const slope = formatCruxSlope(crux, locale);
    const length = formatCruxLength([crux], locale);
    const locationParts = [
      formatCruxElevation(crux, locale),
      t(`tours.crux.placement.${crux.placement}`),
    ].filter(Boolean);
    const matchLines = listMatchLines(crux);
    const mainMatches = selectMainMatches(crux.matches);
    return {
      title: slope.charAt(0).toUpperCase() + slope.slice(1),
      length,
      location: locationParts.join(" · "),
      matchLines,
      shortMatchText: listMatchLines({ ...crux, matches: mainMatches })
        .map(({ text }) => text)
        .join(" · "),
      spoken: [
        t("tours.crux.number", { number: crux.number }),
        formatCruxSlope(crux, locale, true),
        t("tours.crux.length", { length }),
        ...locationParts,
        ...matchLines.map(({ text }) => text),
      ].join(", "),
    };
  };
}
