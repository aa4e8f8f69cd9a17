import { DAY_MS, HOUR_MS, isoTime, MINUTE_MS, type IsoTime } from "../time";
import { computeIssueId, deriveIssueId } from "./identity";
import type { Forecast, Issue, Validity } from "./types";

/** SLF publishes an issue at most 90 minutes before it takes effect. */
export const MAX_PUBLICATION_LEAD_MS = 2 * HOUR_MS;
/** How long replies must stay empty before an announced successor is given up. */
const MIN_EMPTY_DURATION_MS = 2 * DAY_MS;
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export function isPublishedInFuture(
  { issuedAt }: Validity,
  nowMs: number,
): boolean {
  return Date.parse(issuedAt) > nowMs + CLOCK_TOLERANCE_MS;
}

/** SLF's reduced bulletin for the day after has no marker, so two of its three signs must agree. */
export function isTendency(
  { issuedAt, validFrom, nextUpdate }: Validity,
  hasOnlyUntypedProblems: boolean,
): boolean {
  const signs = [
    nextUpdate !== null && nextUpdate < validFrom,
    Date.parse(validFrom) - Date.parse(issuedAt) > MAX_PUBLICATION_LEAD_MS,
    hasOnlyUntypedProblems,
  ];
  return signs.filter(Boolean).length >= 2;
}

/**
 * The one ordering of bulletins, within a reply and between replies. Positive if `a` supersedes
 * `b`. The later start wins, once it has passed or the other bulletin has expired. The publication
 * time only orders corrections, since an old issue can be republished after its successor.
 */
export function comparePrecedence(
  a: Validity,
  b: Validity,
  now: IsoTime,
): number {
  if (a.validFrom === b.validFrom)
    return Date.parse(a.issuedAt) - Date.parse(b.issuedAt);
  if (a.validFrom < b.validFrom) return -comparePrecedence(b, a, now);
  return a.validFrom <= now || b.validUntil <= now ? 1 : -1;
}

/** An issue is due for an update, and expires, as soon as one of its bulletins does. */
export function combineValidities(validities: Validity[]): Validity {
  const min = (a: IsoTime, b: IsoTime): IsoTime => (a < b ? a : b);
  const max = (a: IsoTime, b: IsoTime): IsoTime => (a > b ? a : b);
  const listTimes = (key: keyof Validity): IsoTime[] =>
    validities.flatMap((validity) => validity[key] ?? []);
  const nextUpdates = listTimes("nextUpdate");
  return {
    issuedAt: listTimes("issuedAt").reduce(max),
    validFrom: listTimes("validFrom").reduce(max),
    validUntil: listTimes("validUntil").reduce(min),
    nextUpdate: nextUpdates.length > 0 ? nextUpdates.reduce(min) : null,
  };
}

/** True if the reply held only tendency or future bulletins: the season is on, but the issue is late. */
export function isAwaited({ validity, unrated }: Issue): boolean {
  return validity === null && unrated.length > 0;
}

type ReplyTiming = {
  serverTimeMs: number;
  phoneTimeMs: number;
  /** When the current run of empty replies began. Null if this reply is not empty. */
  emptySinceMs: number | null;
};

/** The server's time, except that a whole issue counts as started from shortly before its start. */
function getRankingTime(
  issues: Issue[],
  { serverTimeMs, phoneTimeMs }: ReplyTiming,
): IsoTime {
  const nowMs = Math.max(serverTimeMs, phoneTimeMs);
  const earlyStartsMs = issues
    .map(({ regions }) =>
      Math.min(...regions.map(({ validFrom }) => Date.parse(validFrom))),
    )
    .filter((startMs) => startMs <= nowMs + MAX_PUBLICATION_LEAD_MS);
  return isoTime(Math.max(serverTimeMs, ...earlyStartsMs));
}

function indexById(regions: Forecast[]): Map<string, Forecast> {
  return new Map(regions.map((forecast) => [forecast.id, forecast]));
}

type DatedIssue = Issue & { validity: Validity };

function isDated(issue: Issue): issue is DatedIssue {
  return issue.validity !== null;
}

/** Each region takes the forecast with precedence, and the reply's on a tie. */
function mergeIssues(
  cached: DatedIssue,
  reply: DatedIssue,
  timing: ReplyTiming,
): Issue | null {
  const now = getRankingTime([cached, reply], timing);
  const cachedById = indexById(cached.regions);
  const replyById = indexById(reply.regions);

  function isRetained(forecast: Forecast): boolean {
    const reason = reply.unrated.find(({ id }) => id === forecast.id)?.reason;
    if (reason === "notIssued" && now < forecast.validUntil) return true;
    const order = comparePrecedence(
      forecast,
      replyById.get(forecast.id) ?? reply.validity,
      now,
    );
    return order > 0 || (order === 0 && reason === "unreadable");
  }

  const retained = cached.regions.filter(isRetained);
  const accepted = reply.regions.filter(
    (forecast) =>
      comparePrecedence(
        forecast,
        cachedById.get(forecast.id) ?? cached.validity,
        now,
      ) >= 0,
  );
  if (retained.length === 0 && accepted.length === reply.regions.length)
    return reply;
  if (accepted.length === 0) return null;

  const regions = [...accepted, ...retained];
  const validity = combineValidities(regions);
  const retainedById = indexById(retained);
  const unrated = reply.unrated.filter(({ id }) => !retainedById.has(id));
  return {
    ...reply,
    id: computeIssueId({ validity, regions }),
    validity,
    regions,
    unrated,
  };
}

/** Both clocks must agree, so that one wrong clock cannot erase a bulletin. */
function hasSeasonEnded(
  { validUntil, nextUpdate }: Validity,
  { serverTimeMs, phoneTimeMs, emptySinceMs }: ReplyTiming,
): boolean {
  if (emptySinceMs === null) return false;
  const expiryMs = Date.parse(validUntil);
  const endMs = nextUpdate
    ? Math.max(expiryMs, emptySinceMs) + MIN_EMPTY_DURATION_MS
    : expiryMs;
  return Math.min(serverTimeMs, phoneTimeMs) >= endMs;
}

/** The issue to show after `reply`. Null if the reply has nothing that may replace `cached`. */
export function applyReply(
  cached: Issue | null,
  reply: Issue,
  timing: ReplyTiming,
): Issue | null {
  if (!cached || !isDated(cached)) return reply;
  if (!isDated(reply))
    return hasSeasonEnded(cached.validity, timing) ? reply : null;
  // Each language has its own publication time.
  const isTranslation =
    reply.lang !== cached.lang && reply.id === computeIssueId(cached);
  const replacesMisdated =
    reply.validity.validFrom === cached.validity.validFrom &&
    isPublishedInFuture(
      cached.validity,
      Math.max(timing.serverTimeMs, timing.phoneTimeMs),
    );
  const issue =
    isTranslation || replacesMisdated
      ? reply
      : mergeIssues(cached, reply, timing);
  return issue && { ...issue, id: deriveIssueId(issue, cached) };
}
