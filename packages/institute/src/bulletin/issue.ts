import {
  combineValidities,
  comparePrecedence,
  computeIssueId,
  Failure,
  isoTime,
  languageOf,
  MAX_PUBLICATION_LEAD_MS,
  MINUTE_MS,
  type IsoTime,
  type Issue,
  type Language,
  type Validity,
} from "@lavina/domain";
import * as v from "valibot";
import {
  WireOrigin,
  WireRegions,
  WireValidity,
  type RawBulletin,
} from "./caaml";
import { createForecastReader } from "./forecast";
import { memoizeByJson } from "./memoize";

/** Four issues of SLF's 149 regions. */
const MAX_REGION_ENTRIES = 600;
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

type Bulletin = {
  raw: RawBulletin;
  regions: { id: string; name: string }[];
  /** Null if the times can't be read, and for a tendency bulletin. */
  validity: Validity | null;
  isTendency: boolean;
};

/** SLF's reduced bulletin for the day after has no marker, so two of its three signs must agree. */
function isTendencyBulletin(
  { avalancheProblems }: RawBulletin,
  { issuedAt, validFrom, nextUpdate }: Validity,
): boolean {
  const signs = [
    nextUpdate !== null && nextUpdate < validFrom,
    Date.parse(validFrom) - Date.parse(issuedAt) > MAX_PUBLICATION_LEAD_MS,
    Array.isArray(avalancheProblems) &&
      avalancheProblems.length > 0 &&
      avalancheProblems.every((problem) => !problem?.problemType),
  ];
  return signs.filter(Boolean).length >= 2;
}

function readBulletins(rawBulletins: RawBulletin[]): Bulletin[] {
  const readValidity = memoizeByJson(v.parser(WireValidity));
  let regionCount = 0;
  return rawBulletins.map((raw) => {
    const regions = v.parse(WireRegions, raw.regions);
    regionCount += regions.length;
    if (regionCount > MAX_REGION_ENTRIES)
      throw new Failure(
        "badReply",
        `Bulletins name more than ${MAX_REGION_ENTRIES} regions`,
      );
    const { validTime, publicationTime, nextUpdate } = raw;
    const validity = readValidity({ validTime, publicationTime, nextUpdate });
    const isTendency = validity !== null && isTendencyBulletin(raw, validity);
    return { raw, regions, validity: isTendency ? null : validity, isTendency };
  });
}

/** A publication time in the future is wrong. The earliest plausible one lets any correction win. */
function clampPublicationTimes(
  bulletins: Bulletin[],
  nowMs: number,
): Bulletin[] {
  const latestPlausible = isoTime(nowMs + CLOCK_TOLERANCE_MS);
  return bulletins.map((bulletin) => {
    const { validity } = bulletin;
    if (!validity || validity.issuedAt <= latestPlausible) return bulletin;
    let issuedAt = validity.validFrom;
    for (const { validity: other } of bulletins) {
      if (other?.validFrom === validity.validFrom && other.issuedAt < issuedAt)
        issuedAt = other.issuedAt;
    }
    return { ...bulletin, validity: { ...validity, issuedAt } };
  });
}

/** Gives each region to the bulletin with precedence, and drops the bulletins left without one. */
function selectBulletins(bulletins: Bulletin[], now: IsoTime): Bulletin[] {
  const hasUnexpired = bulletins.some(
    ({ validity }) => validity && now < validity.validUntil,
  );
  const candidates = bulletins.filter(
    ({ validity }) => !validity || !hasUnexpired || now < validity.validUntil,
  );
  candidates.sort(({ validity: a }, { validity: b }) =>
    a && b ? comparePrecedence(b, a, now) : Number(!a) - Number(!b),
  );
  const assignedIds = new Set<string>();
  return candidates.flatMap((bulletin) => {
    const regions = bulletin.regions.filter(
      ({ id }) => !assignedIds.has(id) && assignedIds.add(id),
    );
    return regions.length > 0 ? [{ ...bulletin, regions }] : [];
  });
}

type ReadIssue = {
  issue: Issue;
  /** The same reply will give another issue later. */
  hasUpcomingBulletins: boolean;
};

/** An empty reply, or one of tendency bulletins only, gives an issue with no validity. */
export function readIssue(
  rawBulletins: RawBulletin[],
  lang: Language,
  nowMs: number,
): ReadIssue {
  const now = isoTime(nowMs);
  const bulletins = clampPublicationTimes(readBulletins(rawBulletins), nowMs);
  const selected = selectBulletins(bulletins, now);

  const readForecasts = createForecastReader();
  const regions: Issue["regions"] = [];
  const unrated: Issue["unrated"] = [];
  const validities = new Set<Validity>();
  for (const { raw, validity, isTendency, regions: members } of selected) {
    const reasonIfUndated = isTendency ? "notIssued" : "unreadable";
    const result = validity
      ? readForecasts(raw, validity, members)
      : reasonIfUndated;
    if (validity && result !== "unreadable") validities.add(validity);
    if (typeof result !== "string") regions.push(...result);
    else
      unrated.push(...members.map((region) => ({ ...region, reason: result })));
  }

  const validity =
    validities.size > 0 ? combineValidities([...validities]) : null;
  if (!validity && !bulletins.every((bulletin) => bulletin.isTendency))
    throw new Failure(
      "badReply",
      "No bulletin has regions, a validTime and valid dangerRatings",
    );
  const origin = v.parse(WireOrigin, selected[0]?.raw ?? {});
  return {
    issue: {
      id: computeIssueId({ validity, regions }),
      lang: languageOf(origin.lang) ?? lang,
      source: origin.source?.provider ?? null,
      validity,
      regions,
      unrated,
    },
    hasUpcomingBulletins: bulletins.some(
      ({ validity }) => validity && now < validity.validFrom,
    ),
  };
}
