// CAAML v6 JSON as SLF publishes it, in its v3, v4 and v5 dialects. Levels and times are strict.
// Any other part that can't be read counts as unstated, which only ever widens the danger zone.
import {
  ASPECTS,
  PROBLEM_TYPES,
  SUBDIVISIONS,
  type ElevationBound,
  type Period,
  type Validity,
} from "@lavina/domain";
import * as v from "valibot";
import { limitArray, orNull, readableItems, WireTime } from "../wire";

/** Four issues of one bulletin for each of SLF's 149 regions. */
const MAX_BULLETINS = 600;
const MAX_REGIONS = 300;
const MAX_NAME_LENGTH = 200;
/** Applies to each other array of a bulletin. */
export const MAX_ITEMS = 30;

export const LEVEL_BY_WORD = {
  low: 1,
  moderate: 2,
  considerable: 3,
  high: 4,
  very_high: 5,
  no_snow: null,
  no_rating: null,
} as const;

const LevelWord = v.picklist(
  Object.keys(LEVEL_BY_WORD) as (keyof typeof LEVEL_BY_WORD)[],
);
const OptionalText = orNull(v.string());

// "all_day", and any period that we do not know, counts for the whole day.
const WirePeriod: v.GenericSchema<unknown, Period> = v.fallback(
  v.picklist(["allDay", "earlier", "later"]),
  "allDay",
);

const WireSubdivision = orNull(
  v.object({ CH: v.object({ subdivision: v.picklist(SUBDIVISIONS) }) }),
);

const WireBound: v.GenericSchema<unknown, ElevationBound> = v.union([
  v.literal("treeline"),
  v.number(),
  v.pipe(v.string(), v.digits(), v.transform(Number)),
]);

const WireRating = v.object({
  mainValue: LevelWord,
  validTimePeriod: WirePeriod,
  customData: WireSubdivision,
});

const WireProblem = v.object({
  problemType: v.fallback(v.picklist(PROBLEM_TYPES), "other"),
  dangerRatingValue: orNull(LevelWord),
  validTimePeriod: WirePeriod,
  aspects: orNull(limitArray(v.picklist(ASPECTS), MAX_ITEMS)),
  elevation: orNull(
    v.object({ lowerBound: orNull(WireBound), upperBound: orNull(WireBound) }),
  ),
  comment: OptionalText,
  customData: WireSubdivision,
});

const WireTrendDay = v.object({
  date: v.union([v.pipe(v.string(), v.isoDate()), WireTime]),
  dangerRating: orNull(WireRating),
});

export const WireRegions = v.fallback(
  readableItems(
    v.pipe(
      v.object({
        regionID: v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH)),
        name: orNull(v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH))),
      }),
      v.transform(({ regionID, name }) => ({ id: regionID, name: name ?? "" })),
    ),
    MAX_REGIONS,
  ),
  [],
);

export const WireValidity = orNull(
  v.pipe(
    v.object({
      validTime: v.object({ startTime: WireTime, endTime: WireTime }),
      publicationTime: orNull(WireTime),
      nextUpdate: orNull(WireTime),
    }),
    v.transform(({ validTime, publicationTime, nextUpdate }): Validity => ({
      issuedAt: publicationTime ?? validTime.startTime,
      validFrom: validTime.startTime,
      validUntil: validTime.endTime,
      nextUpdate,
    })),
  ),
);

export const WireOrigin = v.object({
  lang: OptionalText,
  source: orNull(
    v.object({
      provider: v.object({
        name: v.string(),
        website: orNull(v.pipe(v.string(), v.regex(/^https?:\/\//))),
      }),
    }),
  ),
});

/** Null if a rating can't be read. v5 omits `dangerRatings` for a region that is not rated. */
export const WireDanger = orNull(
  v.object({
    dangerRatings: v.nullish(limitArray(WireRating, MAX_ITEMS), []),
    avalancheProblems: v.fallback(readableItems(WireProblem, MAX_ITEMS), []),
  }),
);

export const WireTrend = v.fallback(readableItems(WireTrendDay, MAX_ITEMS), []);

/** A bulletin whose parts are not validated yet. */
export type RawBulletin = Partial<Record<string, unknown>> & {
  customData?: { CH?: Partial<Record<string, unknown>> | null } | null;
};

const RawBulletin = v.fallback(
  v.custom<RawBulletin>((input) => typeof input === "object" && input !== null),
  {},
);

/** The bulletins of a JSON or GeoJSON reply. */
export const WireReply = v.union([
  v.pipe(
    v.object({ bulletins: limitArray(RawBulletin, MAX_BULLETINS) }),
    v.transform(({ bulletins }) => bulletins),
  ),
  v.pipe(
    v.object({
      features: limitArray(
        v.object({ properties: RawBulletin }),
        MAX_BULLETINS,
      ),
    }),
    v.transform(({ features }) =>
      features.map((feature) => feature.properties),
    ),
  ),
]);

export type WireProblem = v.InferOutput<typeof WireProblem>;
export type WireRating = v.InferOutput<typeof WireRating>;
