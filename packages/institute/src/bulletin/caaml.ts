// CAAML v6 JSON as SLF publishes it, in its v3, v4 and v5 dialects. Levels and times are strict.
// Any other part that can't be read counts as unstated, which only ever widens the danger zone.
import {
  ASPECTS,
  PROBLEM_TYPES,
  SUBDIVISIONS,
  type ElevationBound,
  type Period,
} from "@lavina/domain";
import * as v from "valibot";
import { limitArray, orNull, readableItems, WireTime } from "../wire";
import { WireWeather } from "./weather";

/** Four issues of one bulletin for each of SLF's 149 regions. */
const MAX_BULLETINS = 600;
const MAX_REGIONS = 300;
/** Applies to each other array of a bulletin. */
const MAX_ITEMS = 30;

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

const WireTexts = v.object({ highlights: OptionalText, comment: OptionalText });

const WireTrendDay = v.object({
  date: v.union([v.pipe(v.string(), v.isoDate()), WireTime]),
  dangerRating: orNull(WireRating),
});

/** What can be told of a bulletin even when its levels can't be read. */
export const WireBulletinCover = v.object({
  regions: readableItems(
    v.object({ regionID: v.string(), name: OptionalText }),
    MAX_REGIONS,
  ),
  validTime: orNull(v.object({ startTime: WireTime, endTime: WireTime })),
  publicationTime: orNull(WireTime),
});

export const WireBulletin = v.object({
  ...WireBulletinCover.entries,
  validTime: v.object({ startTime: WireTime, endTime: WireTime }),
  nextUpdate: orNull(WireTime),
  lang: OptionalText,
  source: orNull(
    v.object({
      provider: v.object({
        name: v.string(),
        website: orNull(v.pipe(v.string(), v.regex(/^https?:\/\//))),
      }),
    }),
  ),
  dangerRatings: limitArray(WireRating, MAX_ITEMS),
  avalancheProblems: orNull(readableItems(WireProblem, MAX_ITEMS)),
  highlights: OptionalText,
  avalancheActivity: orNull(WireTexts),
  travelAdvisory: orNull(WireTexts),
  snowpackStructure: orNull(WireTexts),
  weatherForecast: orNull(WireTexts),
  weatherReview: orNull(WireTexts),
  tendency: orNull(v.union([readableItems(WireTexts, MAX_ITEMS), WireTexts])),
  customData: orNull(
    v.object({
      CH: v.object({
        dangerRatingEvolution: orNull(readableItems(WireTrendDay, MAX_ITEMS)),
        weather: orNull(WireWeather),
      }),
    }),
  ),
});

/** The bulletins of a JSON or GeoJSON reply, each still to be read on its own. */
export const WireReply = v.union([
  v.pipe(
    v.object({ bulletins: limitArray(v.unknown(), MAX_BULLETINS) }),
    v.transform(({ bulletins }) => bulletins),
  ),
  v.pipe(
    v.object({
      features: limitArray(
        v.object({ properties: v.unknown() }),
        MAX_BULLETINS,
      ),
    }),
    v.transform(({ features }) =>
      features.map((feature) => feature.properties),
    ),
  ),
]);

export type WireBulletin = v.InferOutput<typeof WireBulletin>;
export type WireBulletinCover = v.InferOutput<typeof WireBulletinCover>;
export type WireProblem = v.InferOutput<typeof WireProblem>;
export type WireRating = v.InferOutput<typeof WireRating>;
export type WireTexts = v.InferOutput<typeof WireTexts>;
