import {
  ASPECTS,
  DANGER_LEVELS,
  isTendency,
  LANGUAGES,
  PERIODS,
  PRECIPITATION_TYPES,
  PROBLEM_TYPES,
  SUBDIVISIONS,
  TEXT_BLOCK_TYPES,
  UNRATED_REASONS,
  type Issue,
} from "@lavina/domain";
import type { Tagged } from "@lavina/institute";
import * as v from "valibot";
import {
  createCacheSchema,
  defineRow,
  mapRow,
  StoredTime,
  type CacheEntry,
  type Row,
  type Storage,
} from "../lib";
import { packIssue, unpackIssue, type PackedIssue } from "./packedIssue";

export const StoredRating = v.object({
  level: v.picklist(DANGER_LEVELS),
  subdivision: v.nullable(v.picklist(SUBDIVISIONS)),
});

const Aspects = v.array(v.picklist(ASPECTS));
const Bound = v.nullable(v.union([v.number(), v.literal("treeline")]));

export const StoredDay = v.pipe(v.string(), v.isoDate());
export const StoredPeriodRating = v.object({
  ...StoredRating.entries,
  period: v.picklist(PERIODS),
});

export const StoredProblemFacts = v.object({
  type: v.picklist(PROBLEM_TYPES),
  rating: v.nullable(StoredRating),
  period: v.picklist(PERIODS),
  aspects: Aspects,
  band: v.nullable(v.object({ above: Bound, below: Bound })),
});

const StoredWeatherPeriod = v.object({
  endsAt: StoredTime,
  isForecast: v.boolean(),
  newSnow: v.array(
    v.object({
      elevationM: v.number(),
      snowCm: v.nullable(v.number()),
      precipitation: v.nullable(v.picklist(PRECIPITATION_TYPES)),
    }),
  ),
  wind: v.nullable(
    v.object({
      speedKmh: v.number(),
      direction: v.nullable(v.picklist(ASPECTS)),
      isHighlighted: v.boolean(),
    }),
  ),
  maxTemperature: v.nullable(
    v.object({ valueC: v.number(), elevationM: v.number() }),
  ),
  maxSnowfallLimitM: v.nullable(
    v.union([v.number(), v.literal("belowRegion")]),
  ),
});

const parseWeather = v.parser(
  v.fallback(
    v.pipe(v.string(), v.parseJson(), v.array(StoredWeatherPeriod)),
    [],
  ),
);

const StoredBlock = v.object({
  type: v.picklist(TEXT_BLOCK_TYPES),
  text: v.string(),
});
const StoredTrend = v.array(
  v.object({ day: StoredDay, rating: v.nullable(StoredRating) }),
);

const StoredValidity = v.object({
  issuedAt: StoredTime,
  validFrom: StoredTime,
  validUntil: StoredTime,
  nextUpdate: v.nullable(StoredTime),
});

const HEADLINE_ENTRIES = {
  dangerLevel: StoredRating.entries.level,
  subdivision: StoredRating.entries.subdivision,
  problems: v.array(v.picklist(PROBLEM_TYPES)),
  aspects: Aspects,
  elevationMin: v.nullable(v.number()),
  ratings: v.array(StoredPeriodRating),
};

const ISSUE_ENTRIES = {
  etag: v.nullable(v.string()),
  lang: v.picklist(LANGUAGES),
  source: v.nullable(
    v.object({ name: v.string(), website: v.nullable(v.string()) }),
  ),
  validity: v.nullable(StoredValidity),
  unrated: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      reason: v.picklist(UNRATED_REASONS),
    }),
  ),
};

const Index = v.number();

const StoredIssue = v.pipe(
  v.object({
    ...ISSUE_ENTRIES,
    id: v.string(),
    texts: v.array(v.array(StoredBlock)),
    trends: v.array(StoredTrend),
    assessments: v.array(
      v.object({
        ...HEADLINE_ENTRIES,
        ...StoredValidity.entries,
        problemDetails: v.array(
          v.object({ ...StoredProblemFacts.entries, text: Index }),
        ),
      }),
    ),
    regions: v.array(
      v.object({
        id: v.string(),
        name: v.string(),
        weatherJson: v.string(),
        summary: Index,
        snowpack: Index,
        weatherReview: Index,
        weatherForecast: Index,
        outlook: Index,
        trend: Index,
        assessment: Index,
      }),
    ),
  }),
  v.check(({ regions, assessments }) =>
    regions.every((region) => region.assessment in assessments),
  ),
);

const BlockIndices = v.array(Index);

const IssueRowV1 = createCacheSchema(
  v.object({
    blocks: v.array(StoredBlock),
    issue: v.object({
      ...ISSUE_ENTRIES,
      regions: v.array(
        v.object({
          ...HEADLINE_ENTRIES,
          id: v.string(),
          name: v.string(),
          issuedAt: StoredTime,
          problemDetails: v.array(
            v.object({ ...StoredProblemFacts.entries, text: BlockIndices }),
          ),
          summary: BlockIndices,
          snowpack: BlockIndices,
          weather: BlockIndices,
          outlook: BlockIndices,
          trend: StoredTrend,
        }),
      ),
    }),
  }),
);

/** Release 1.0.0 stored tendency bulletins as an issue, with the problem type "other". */
function excludeTendency(issue: Issue): Issue {
  const types = new Set(issue.regions.flatMap(({ problems }) => problems));
  const hasOnlyUntypedProblems = types.size === 1 && types.has("other");
  if (!issue.validity || !isTendency(issue.validity, hasOnlyUntypedProblems))
    return issue;
  return {
    ...issue,
    id: "",
    validity: null,
    regions: [],
    unrated: issue.regions.map(({ id, name }) => ({
      id,
      name,
      reason: "notIssued",
    })),
  };
}

/** Version 1 had no weather figures, and joined the two weather texts with the forecast first. */
function migrateFromV1(data: unknown): CacheEntry<PackedIssue> {
  const {
    value: { blocks, issue },
    fetchedAtMs,
  } = v.parse(IssueRowV1, data);
  const { validity } = issue;
  const getText = (indices: number[]): typeof blocks =>
    indices.flatMap((index) => blocks[index] ?? []);
  const regions = validity
    ? issue.regions.map(({ weather, ...forecast }) => ({
        ...validity,
        ...forecast,
        problemDetails: forecast.problemDetails.map((problem) => ({
          ...problem,
          text: getText(problem.text),
        })),
        summary: getText(forecast.summary),
        snowpack: getText(forecast.snowpack),
        weatherPeriods: [],
        weatherReview: [],
        weatherForecast: getText(weather),
        outlook: getText(forecast.outlook),
      }))
    : [];
  // The other rows of release 1.0.0 identify an issue by its publication time.
  const id = validity?.issuedAt ?? "";
  const migrated = excludeTendency({ ...issue, id, regions });
  // With its ETag, a 304 would keep the issue as release 1.0.0 parsed it.
  return { value: packIssue({ ...migrated, etag: null }), fetchedAtMs };
}

const ISSUE_ROW = defineRow<CacheEntry<PackedIssue>>()({
  name: "bulletin",
  version: 2,
  migrations: { 1: migrateFromV1 },
  schema: createCacheSchema(StoredIssue),
  notSavedNotice: "common.notSaved.bulletin",
});

export function openIssueRow(storage: Storage): Row<CacheEntry<Tagged<Issue>>> {
  return mapRow(storage.openRow(ISSUE_ROW), {
    encode: (entry) => ({ ...entry, value: packIssue(entry.value) }),
    decode: (entry) => ({
      ...entry,
      value: unpackIssue(entry.value, parseWeather),
    }),
  });
}
