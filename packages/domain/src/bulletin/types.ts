import type { MultiPolygon } from "../geo";
import type { Language } from "../settings";
import type { TextBlock } from "../text";
import type { IsoTime } from "../time";

export const DANGER_LEVELS = [1, 2, 3, 4, 5] as const;
export type DangerLevel = (typeof DANGER_LEVELS)[number];

export const SUBDIVISIONS = ["minus", "neutral", "plus"] as const;
export type Subdivision = (typeof SUBDIVISIONS)[number];

/** Clockwise from north. These English keys are translated only for display. */
export const ASPECTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
export type Aspect = (typeof ASPECTS)[number];

export const PERIODS = ["allDay", "earlier", "later"] as const;
export type Period = (typeof PERIODS)[number];

export const PROBLEM_TYPES = [
  "new_snow",
  "wind_slab",
  "persistent_weak_layers",
  "wet_snow",
  "gliding_snow",
  "cornices",
  "no_distinct_avalanche_problem",
  "favourable_situation",
  "other",
] as const;
export type ProblemType = (typeof PROBLEM_TYPES)[number];

/** "notIssued": the reply has only a tendency bulletin for the region. */
export const UNRATED_REASONS = [
  "noRating",
  "noSnow",
  "notIssued",
  "unreadable",
] as const;
export type UnratedReason = (typeof UNRATED_REASONS)[number];

export type Rating = { level: DangerLevel; subdivision: Subdivision | null };
export type PeriodRating = Rating & { period: Period };

/** Metres above sea level, or the treeline. */
export type ElevationBound = number | "treeline";

/** With neither bound, all elevations count. */
export type ElevationBand = {
  above: ElevationBound | null;
  below: ElevationBound | null;
};

export type AvalancheProblem<Text = TextBlock[]> = {
  type: ProblemType;
  rating: Rating | null;
  period: Period;
  /** Empty when the bulletin names none, in which case all aspects count. */
  aspects: Aspect[];
  /** Null when the bulletin names none, in which case all elevations count. */
  band: ElevationBand | null;
  text: Text;
};

export type ProblemFacts = Omit<AvalancheProblem, "text">;

/** The part of a forecast that is the same in every language. */
export type Danger = {
  ratings: PeriodRating[];
  problemDetails: ProblemFacts[];
};

export type TrendDay = { day: string; rating: Rating | null };

export const PRECIPITATION_TYPES = ["snow", "snowRain", "rain"] as const;
export type PrecipitationType = (typeof PRECIPITATION_TYPES)[number];

export type NewSnow = {
  elevationM: number;
  /** Null means unknown, not zero. */
  snowCm: number | null;
  /** Can be "rain" beside a positive `snowCm`. */
  precipitation: PrecipitationType | null;
};

/** A region's weather in the 24 hours up to `endsAt`. A null figure is unknown. */
export type WeatherPeriod = {
  endsAt: IsoTime;
  isForecast: boolean;
  /** Highest elevation first. The elevations differ by region. */
  newSnow: NewSnow[];
  wind: {
    speedKmh: number;
    /** Where the wind comes from. */
    direction: Aspect | null;
    /** The forecaster's own emphasis. */
    isHighlighted: boolean;
  } | null;
  maxTemperature: { valueC: number; elevationM: number } | null;
  /** "belowRegion": below the region's lowest ground throughout the period. */
  maxSnowfallLimitM: number | "belowRegion" | null;
};

/** A forecast's ratings and problems. The first fields are the day's headline. */
export type Assessment<Text = TextBlock[]> = {
  dangerLevel: DangerLevel;
  subdivision: Subdivision | null;
  problems: ProblemType[];
  aspects: Aspect[];
  elevationMin: number | null;
  ratings: PeriodRating[];
  problemDetails: AvalancheProblem<Text>[];
};

/** What an issue says of one region. */
export type Forecast = Assessment &
  Validity & {
    id: string;
    name: string;
    summary: TextBlock[];
    snowpack: TextBlock[];
    /** In time order. Empty unless the bulletin has structured weather. */
    weatherPeriods: WeatherPeriod[];
    /** Empty if `weatherPeriods` has a past period, whose figures this text only repeats. */
    weatherReview: TextBlock[];
    /** Empty if `weatherPeriods` has a forecast period. */
    weatherForecast: TextBlock[];
    outlook: TextBlock[];
    trend: TrendDay[];
  };

export type Validity = {
  issuedAt: IsoTime;
  validFrom: IsoTime;
  validUntil: IsoTime;
  nextUpdate: IsoTime | null;
};

export type UnratedRegion = { id: string; name: string; reason: UnratedReason };

/** One publication of the bulletin, for the whole country. */
export type Issue = {
  /** Identifies the content: a translation has the same id, a correction another. */
  id: string;
  lang: Language;
  /** Null when the bulletin names none, as SLF's own don't. */
  source: { name: string; website: string | null } | null;
  /** Null when no bulletin is being issued, or it has not come yet. */
  validity: Validity | null;
  regions: Forecast[];
  unrated: UnratedRegion[];
};

export type RegionShape = { id: string; name: string; polygon: MultiPolygon };
