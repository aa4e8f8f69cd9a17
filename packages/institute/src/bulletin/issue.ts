import {
  computeIssueId,
  Failure,
  isoTime,
  languageOf,
  type IsoTime,
  type Issue,
  type Language,
  type UnratedReason,
  type Validity,
} from "@lavina/domain";
import * as v from "valibot";
import { orNull } from "../wire";
import { WireBulletin, WireBulletinCover } from "./caaml";
import { toForecast } from "./forecast";

/** `bulletin` is null when its levels or times can't be read. */
type Entry = { cover: WireBulletinCover; bulletin: WireBulletin | null };

const TIMINGS = ["valid", "upcoming", "expired"] as const;
type Timing = (typeof TIMINGS)[number];

function readEntry(raw: unknown): Entry[] {
  const bulletin = v.parse(orNull(WireBulletin), raw);
  const cover = bulletin ?? v.parse(orNull(WireBulletinCover), raw);
  return cover?.regions.length ? [{ cover, bulletin }] : [];
}

function timingOf(
  { cover: { validTime } }: Entry,
  now: IsoTime,
): Timing | null {
  if (!validTime) return null;
  if (now < validTime.startTime) return "upcoming";
  return now < validTime.endTime ? "valid" : "expired";
}

function publishedMs({ cover }: Entry): number {
  return (
    Date.parse(cover.publicationTime ?? cover.validTime?.startTime ?? "") || 0
  );
}

/** Of upcoming bulletins the first to start comes first; otherwise the last published. */
function byPrecedence(timing: Timing): (a: Entry, b: Entry) => number {
  const startMs = ({ cover }: Entry): number =>
    Date.parse(cover.validTime?.startTime ?? "");
  return (a, b) =>
    (timing === "upcoming" && startMs(a) - startMs(b)) ||
    publishedMs(b) - publishedMs(a) ||
    startMs(b) - startMs(a) ||
    0;
}

function unratedReason(bulletin: WireBulletin | null): UnratedReason {
  if (!bulletin) return "unreadable";
  return bulletin.dangerRatings.some((rating) => rating.mainValue === "no_snow")
    ? "noSnow"
    : "noRating";
}

/** Where bulletins differ, the issue ends with the first of them to end. */
function commonValidity(bulletins: WireBulletin[]): Validity {
  const earliest = (a: IsoTime, b: IsoTime): IsoTime => (a < b ? a : b);
  const latest = (a: IsoTime, b: IsoTime): IsoTime => (a > b ? a : b);
  const nextUpdates = bulletins.flatMap(
    (bulletin) => bulletin.nextUpdate ?? [],
  );
  return {
    issuedAt: bulletins
      .map(
        (bulletin) => bulletin.publicationTime ?? bulletin.validTime.startTime,
      )
      .reduce(latest),
    validFrom: bulletins
      .map((bulletin) => bulletin.validTime.startTime)
      .reduce(latest),
    validUntil: bulletins
      .map((bulletin) => bulletin.validTime.endTime)
      .reduce(earliest),
    nextUpdate: nextUpdates.length > 0 ? nextUpdates.reduce(earliest) : null,
  };
}

/** Each region takes the first entry that names it. */
function assemble(entries: Entry[], lang: Language): Issue {
  const regions: Issue["regions"] = [];
  const unrated: Issue["unrated"] = [];
  const used = new Set<WireBulletin>();
  const takenIds = new Set<string>();
  for (const { cover, bulletin } of entries) {
    const forecast = bulletin && toForecast(bulletin);
    for (const { regionID: id, name } of cover.regions) {
      if (takenIds.has(id)) continue;
      takenIds.add(id);
      if (bulletin) used.add(bulletin);
      if (forecast) regions.push({ id, name: name ?? "", ...forecast });
      else
        unrated.push({ id, name: name ?? "", reason: unratedReason(bulletin) });
    }
  }
  const [first] = used;
  if (!first) throw new Failure("badReply", "No bulletin has valid ratings");
  const validity = commonValidity([...used]);
  return {
    id: computeIssueId({ validity, regions }),
    lang: languageOf(first.lang) ?? lang,
    source: first.source?.provider ?? null,
    validity,
    regions,
    unrated,
  };
}

type ReadIssue = { issue: Issue; holdsLaterBulletins: boolean };

/** Makes one issue of the bulletins that are valid now, else of the coming ones, else of the past ones. */
export function readIssue(
  bulletins: unknown[],
  lang: Language,
  nowMs: number,
): ReadIssue {
  if (bulletins.length === 0) {
    return {
      issue: {
        id: "",
        lang,
        source: null,
        validity: null,
        regions: [],
        unrated: [],
      },
      holdsLaterBulletins: false,
    };
  }
  const now = isoTime(nowMs);
  const entries = bulletins.flatMap(readEntry);
  const timings = new Set(entries.map((entry) => timingOf(entry, now)));
  const timing = TIMINGS.find((candidate) => timings.has(candidate));
  if (!timing)
    throw new Failure("badReply", "No bulletin has regions and a validTime");

  const chosen = entries
    .filter((entry) => (timingOf(entry, now) ?? timing) === timing)
    .sort(byPrecedence(timing));
  return {
    issue: assemble(chosen, lang),
    holdsLaterBulletins: timings.has("upcoming"),
  };
}
