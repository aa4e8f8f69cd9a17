import {
  combineValidities,
  comparePrecedence,
  computeIssueId,
  Failure,
  isoTime,
  isPublishedInFuture,
  isTendency,
  languageOf,
  MAX_PUBLICATION_LEAD_MS,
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

type Bulletin = {
  raw: RawBulletin;
  regions: { id: string; name: string }[];
  /** Null if the times can't be read, or the bulletin is excluded. */
  validity: Validity | null;
  /** A tendency bulletin, or one for another time. Its regions have no bulletin yet. */
  isExcluded: boolean;
};

function hasOnlyUntypedProblems({ avalancheProblems }: RawBulletin): boolean {
  return (
    Array.isArray(avalancheProblems) &&
    avalancheProblems.length > 0 &&
    avalancheProblems.every((problem) => !problem?.problemType)
  );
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
    return { raw, regions, validity, isExcluded: false };
  });
}

function excludeBulletins(
  bulletins: Bulletin[],
  predicate: (validity: Validity, raw: RawBulletin) => boolean,
): Bulletin[] {
  return bulletins.map((bulletin) =>
    bulletin.validity && predicate(bulletin.validity, bulletin.raw)
      ? { ...bulletin, validity: null, isExcluded: true }
      : bulletin,
  );
}

/** Replaces a publication time in the future with the earliest of its issue, or else with its start. */
function clampPublicationTimes(
  bulletins: Bulletin[],
  nowMs: number,
): Bulletin[] {
  const plausible = bulletins
    .flatMap(({ validity }) => validity ?? [])
    .filter((validity) => !isPublishedInFuture(validity, nowMs));
  return bulletins.map((bulletin) => {
    const { validity } = bulletin;
    if (!validity || plausible.includes(validity)) return bulletin;
    const [issuedAt = validity.validFrom] = plausible
      .filter((other) => other.validFrom === validity.validFrom)
      .map((other) => other.issuedAt)
      .sort();
    return { ...bulletin, validity: { ...validity, issuedAt } };
  });
}

/** Gives each region to the bulletin with precedence, and drops the bulletins left without one. */
function selectBulletins(bulletins: Bulletin[], now: IsoTime): Bulletin[] {
  const hasUnexpired = bulletins.some(
    ({ validity }) => validity && now < validity.validUntil,
  );
  const candidates = excludeBulletins(
    bulletins,
    ({ validUntil }) => hasUnexpired && validUntil <= now,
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

/** Without `serverTimeMs`, a future bulletin cannot be told from a slow phone clock. */
function isPremature({ validFrom }: Validity, serverTimeMs?: number): boolean {
  return (
    serverTimeMs !== undefined &&
    Date.parse(validFrom) >
      Math.max(serverTimeMs, Date.now()) + MAX_PUBLICATION_LEAD_MS
  );
}

type ReadIssue = {
  issue: Issue;
  /** The same reply will give another issue later. */
  hasUpcomingBulletins: boolean;
};

/** An empty reply, or one of excluded bulletins only, gives an issue with no validity. */
export function readIssue(
  rawBulletins: RawBulletin[],
  lang: Language,
  serverTimeMs?: number,
): ReadIssue {
  const nowMs = serverTimeMs ?? Date.now();
  const now = isoTime(nowMs);
  const bulletins = excludeBulletins(
    readBulletins(rawBulletins),
    (validity, raw) => isTendency(validity, hasOnlyUntypedProblems(raw)),
  );
  const eligible = excludeBulletins(bulletins, (validity) =>
    isPremature(validity, serverTimeMs),
  );
  const selected = selectBulletins(clampPublicationTimes(eligible, nowMs), now);

  const readForecasts = createForecastReader();
  const regions: Issue["regions"] = [];
  const unrated: Issue["unrated"] = [];
  const validities = new Set<Validity>();
  for (const { raw, validity, isExcluded, regions: members } of selected) {
    const reasonIfUndated = isExcluded ? "notIssued" : "unreadable";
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
  if (!validity && !eligible.every((bulletin) => bulletin.isExcluded))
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
