// A v5 issue repeats its texts for every region. Stored, each block of text stands once.
import {
  ASPECTS,
  DANGER_LEVELS,
  LANGUAGES,
  PERIODS,
  PRECIPITATION_TYPES,
  PROBLEM_TYPES,
  SUBDIVISIONS,
  TEXT_BLOCK_TYPES,
  UNRATED_REASONS,
  type Issue,
  type TextBlock,
} from "@lavina/domain";
import type { Tagged } from "@lavina/institute";
import * as v from "valibot";
import { StoredTime } from "../lib";

export type PackedIssue = {
  blocks: TextBlock[];
  issue: Tagged<Issue<number[]>>;
};

function mapTexts<From, To>(
  issue: Tagged<Issue<From>>,
  change: (text: From) => To,
): Tagged<Issue<To>> {
  return {
    ...issue,
    regions: issue.regions.map((forecast) => ({
      ...forecast,
      problemDetails: forecast.problemDetails.map((problem) => ({
        ...problem,
        text: change(problem.text),
      })),
      summary: change(forecast.summary),
      snowpack: change(forecast.snowpack),
      weatherReview: change(forecast.weatherReview),
      weatherForecast: change(forecast.weatherForecast),
      outlook: change(forecast.outlook),
    })),
  };
}

export function packIssue(issue: Tagged<Issue>): PackedIssue {
  const blocks: TextBlock[] = [];
  const places = new Map<string, number>();
  function placeOf(block: TextBlock): number {
    const key = block.type + block.text;
    const place = places.get(key) ?? blocks.push(block) - 1;
    places.set(key, place);
    return place;
  }
  return { blocks, issue: mapTexts(issue, (text) => text.map(placeOf)) };
}

export function unpackIssue({ blocks, issue }: PackedIssue): Tagged<Issue> {
  return mapTexts(issue, (places) =>
    places.flatMap((place) => blocks[place] ?? []),
  );
}

export const StoredRating = v.object({
  level: v.picklist(DANGER_LEVELS),
  subdivision: v.nullable(v.picklist(SUBDIVISIONS)),
});

const Places = v.array(v.number());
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

const StoredForecast = v.object({
  id: v.string(),
  name: v.string(),
  dangerLevel: StoredRating.entries.level,
  subdivision: StoredRating.entries.subdivision,
  problems: v.array(v.picklist(PROBLEM_TYPES)),
  aspects: Aspects,
  elevationMin: v.nullable(v.number()),
  issuedAt: StoredTime,
  validUntil: StoredTime,
  ratings: v.array(StoredPeriodRating),
  problemDetails: v.array(
    v.object({ ...StoredProblemFacts.entries, text: Places }),
  ),
  summary: Places,
  snowpack: Places,
  weatherPeriods: v.array(StoredWeatherPeriod),
  weatherReview: Places,
  weatherForecast: Places,
  outlook: Places,
  trend: v.array(
    v.object({
      day: StoredDay,
      rating: v.nullable(StoredRating),
    }),
  ),
});

export const StoredIssue = v.object({
  blocks: v.array(
    v.object({ type: v.picklist(TEXT_BLOCK_TYPES), text: v.string() }),
  ),
  issue: v.object({
    id: v.string(),
    etag: v.nullable(v.string()),
    lang: v.picklist(LANGUAGES),
    source: v.nullable(
      v.object({ name: v.string(), website: v.nullable(v.string()) }),
    ),
    validity: v.nullable(
      v.object({
        issuedAt: StoredTime,
        validFrom: StoredTime,
        validUntil: StoredTime,
        nextUpdate: v.nullable(StoredTime),
      }),
    ),
    regions: v.array(StoredForecast),
    unrated: v.array(
      v.object({
        id: v.string(),
        name: v.string(),
        reason: v.picklist(UNRATED_REASONS),
      }),
    ),
  }),
});

const IssueRowV1 = v.looseObject({
  value: v.looseObject({
    issue: v.looseObject({
      validity: v.nullable(v.looseObject({ issuedAt: StoredTime })),
      regions: v.array(
        v.pipe(
          v.looseObject({ weather: v.unknown() }),
          v.transform(({ weather, ...forecast }) => ({
            ...forecast,
            weatherPeriods: [],
            weatherReview: [],
            weatherForecast: weather,
          })),
        ),
      ),
    }),
  }),
});

/** Version 1 joined the two weather texts, the forecast first, and had no figures. */
export function migrateIssueFromV1(data: unknown): unknown {
  const { value, ...entry } = v.parse(IssueRowV1, data);
  // Other rows of release 1.0.0 identify an issue by its publication time.
  const id = value.issue.validity?.issuedAt ?? "";
  return { ...entry, value: { ...value, issue: { ...value.issue, id } } };
}
