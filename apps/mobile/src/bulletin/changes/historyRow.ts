import {
  HOUR_MS,
  PROBLEM_TYPES,
  swissDay,
  type ChangeHistory,
  type Danger,
  type IssueDigest,
} from "@lavina/domain";
import * as v from "valibot";
import { defineRow, StoredTime } from "../../lib";
import {
  StoredDay,
  StoredPeriodRating,
  StoredProblemFacts,
  StoredRating,
} from "../storedIssue";

const StoredDigest = v.object({
  day: StoredDay,
  hasProblemDetails: v.boolean(),
  groups: v.array(
    v.object({
      regionIds: v.array(v.string()),
      danger: v.object({
        ratings: v.array(StoredPeriodRating),
        problemDetails: v.array(StoredProblemFacts),
      }),
    }),
  ),
});

const RegionV1 = v.object({
  ...StoredRating.entries,
  earlyLevel: StoredRating.entries.level,
  problems: v.array(v.picklist(PROBLEM_TYPES)),
});
const DigestV1 = v.object({
  issuedAt: StoredTime,
  regions: v.record(v.string(), RegionV1),
});

/** An issue that was published after 15:00 is for the next day. */
const FORECAST_DAY_OFFSET_MS = 9 * HOUR_MS;

function migrateRegion({
  earlyLevel,
  problems,
  ...headline
}: v.InferOutput<typeof RegionV1>): Danger {
  return {
    ratings:
      earlyLevel === headline.level
        ? [{ ...headline, period: "allDay" }]
        : [
            { level: earlyLevel, subdivision: null, period: "allDay" },
            { ...headline, period: "later" },
          ],
    problemDetails: problems.map((type) => ({
      type,
      rating: null,
      period: "allDay",
      aspects: [],
      band: null,
    })),
  };
}

function migrateDigest({
  issuedAt,
  regions,
}: v.InferOutput<typeof DigestV1>): IssueDigest {
  return {
    day: swissDay(Date.parse(issuedAt) + FORECAST_DAY_OFFSET_MS),
    hasProblemDetails: false,
    groups: Object.entries(regions).map(([id, region]) => ({
      regionIds: [id],
      danger: migrateRegion(region),
    })),
  };
}

/** Version 1 held the last two issues that were on screen, newest first. */
function migrateFromV1(data: unknown): ChangeHistory {
  const [latest, ...earlier] = v.parse(
    v.tupleWithRest([DigestV1], DigestV1),
    data,
  );
  return {
    issueId: latest.issuedAt,
    current: migrateDigest(latest),
    seenRegionIds: [],
    baselines: earlier.map(migrateDigest),
  };
}

export const HISTORY_ROW = defineRow<ChangeHistory>()({
  name: "seenIssues",
  version: 2,
  migrations: { 1: migrateFromV1 },
  schema: v.object({
    issueId: v.string(),
    current: StoredDigest,
    seenRegionIds: v.array(v.string()),
    baselines: v.array(StoredDigest),
  }),
  notSavedNotice: null,
});
