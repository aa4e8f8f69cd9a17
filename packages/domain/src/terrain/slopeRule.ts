// The one rule that matches a slope against a forecast. The map, the point card and tours use it.
import {
  aspectAt,
  ASPECTS,
  compareRatings,
  headlineRating,
  highestRating,
  type Aspect,
  type AvalancheProblem,
  type ElevationBand,
  type Forecast,
  type Period,
  type Rating,
} from "../bulletin";
import { UNKNOWN_SECTOR, type TerrainCell } from "./grid";
import { STEEP_FROM_DEG } from "./slope";

/** A zone's edges are gradual: this far beyond them, and one sector to either side, is borderline. */
export const BORDERLINE_MARGIN_M = 200;

/** "noZone": the problem states neither aspects nor elevations, so it counts on all steep slopes. */
export type SlopeMatchKind = "named" | "borderline" | "noZone";

export type SlopeMatch = {
  kind: SlopeMatchKind;
  /** Null for a danger level that no problem explains. */
  problem: AvalancheProblem | null;
  rating: Rating;
  period: Period;
  /**
   * A "noZone" match below the forecast's level. Show it once for the region and not on each
   * slope, where it would hide the problems that state a zone.
   */
  isSecondary: boolean;
};

export type ElevationRange = { lowM: number; highM: number };

/** Steep ground of one aspect. An unknown aspect or elevation matches every zone. */
export type SteepFace = {
  aspect: Aspect | null;
  elevation: ElevationRange | null;
};

/** The elevations at which `match` applies, within one sector. */
type Zone = ElevationRange & { match: SlopeMatch };

const ALL_ELEVATIONS: ElevationRange = { lowM: -Infinity, highM: Infinity };

function getBandRange(band: ElevationBand | null): ElevationRange {
  const { above = null, below = null } = band ?? {};
  // The local treeline is unknown, and so is the meaning of crossed bounds.
  if (above === "treeline" || below === "treeline") return ALL_ELEVATIONS;
  const range = { lowM: above ?? -Infinity, highM: below ?? Infinity };
  return range.lowM > range.highM ? ALL_ELEVATIONS : range;
}

function hasStatedZone({ aspects, band }: AvalancheProblem): boolean {
  return aspects.length > 0 || (band?.above ?? band?.below ?? null) !== null;
}

function listProblemZones(
  forecast: Forecast,
  problem: AvalancheProblem,
  sector: number,
): Zone[] {
  const { aspects, band, period } = problem;
  const rating = problem.rating ?? headlineRating(forecast);
  const createMatch = (kind: SlopeMatchKind): SlopeMatch => ({
    kind,
    problem,
    rating,
    period,
    isSecondary: kind === "noZone" && rating.level < forecast.dangerLevel,
  });
  if (!hasStatedZone(problem))
    return [{ ...ALL_ELEVATIONS, match: createMatch("noZone") }];

  const isStated = (offset: number): boolean =>
    aspects.length === 0 ||
    sector === UNKNOWN_SECTOR ||
    aspects.includes(aspectAt(sector + offset));
  const { lowM, highM } = getBandRange(band);
  const zones: Zone[] = [];
  if (isStated(0)) zones.push({ lowM, highM, match: createMatch("named") });
  if ([-1, 0, 1].some(isStated))
    zones.push({
      lowM: lowM - BORDERLINE_MARGIN_M,
      highM: highM + BORDERLINE_MARGIN_M,
      match: createMatch("borderline"),
    });
  return zones;
}

/** A danger level that no problem explains counts on all steep slopes. */
function listUnexplainedZones(forecast: Forecast): Zone[] {
  const isExplained = forecast.problemDetails.some(
    ({ rating }) => rating === null || rating.level >= forecast.dangerLevel,
  );
  if (isExplained) return [];
  const match: SlopeMatch = {
    kind: "noZone",
    problem: null,
    rating: headlineRating(forecast),
    period: highestRating(forecast.ratings)?.period ?? "allDay",
    isSecondary: false,
  };
  return [{ ...ALL_ELEVATIONS, match }];
}

const KINDS_BY_PRECEDENCE: SlopeMatchKind[] = ["named", "noZone", "borderline"];

/** Sorts by kind and then by level, with secondary matches last. */
export function compareMatches(a: SlopeMatch, b: SlopeMatch): number {
  return (
    Number(a.isSecondary) - Number(b.isSecondary) ||
    KINDS_BY_PRECEDENCE.indexOf(a.kind) - KINDS_BY_PRECEDENCE.indexOf(b.kind) ||
    compareRatings(b.rating, a.rating)
  );
}

const zoneCache = new WeakMap<Forecast, Zone[][]>();

/** The zones of each sector, `UNKNOWN_SECTOR` included, in the order of `compareMatches`. */
function getZonesBySector(forecast: Forecast): Zone[][] {
  const zonesBySector =
    zoneCache.get(forecast) ??
    Array.from({ length: UNKNOWN_SECTOR + 1 }, (_, sector) =>
      forecast.problemDetails
        .flatMap((problem) => listProblemZones(forecast, problem, sector))
        .concat(listUnexplainedZones(forecast))
        .sort((a, b) => compareMatches(a.match, b.match)),
    );
  zoneCache.set(forecast, zonesBySector);
  return zonesBySector;
}

/** One match for each problem that applies to any part of `face`, in the order of `compareMatches`. */
export function matchSteepFace(
  forecast: Forecast,
  { aspect, elevation }: SteepFace,
): SlopeMatch[] {
  const sector = aspect ? ASPECTS.indexOf(aspect) : UNKNOWN_SECTOR;
  const { lowM, highM } = elevation ?? ALL_ELEVATIONS;
  const matches: SlopeMatch[] = [];
  for (const zone of getZonesBySector(forecast)[sector] ?? []) {
    const isListed = matches.some(
      ({ problem }) => problem === zone.match.problem,
    );
    if (!isListed && highM >= zone.lowM && lowM <= zone.highM)
      matches.push(zone.match);
  }
  return matches;
}

/** As `matchSteepFace`, for one cell. Empty under 30°, which does not mean that there is no danger. */
export function matchSlope(
  forecast: Forecast,
  { slopeDeg, aspect, elevationM }: Omit<TerrainCell, "aspectDeg">,
): SlopeMatch[] {
  if (slopeDeg < STEEP_FROM_DEG) return [];
  const elevation = { lowM: elevationM, highM: elevationM };
  return matchSteepFace(forecast, { aspect, elevation });
}

/** The matches that every steep slope of the region has. */
export function listNoZoneMatches(forecast: Forecast): SlopeMatch[] {
  return matchSteepFace(forecast, { aspect: null, elevation: null }).filter(
    ({ kind }) => kind === "noZone",
  );
}

/** Classifies a steep cell, given its `getCellSector`. Null if nothing is to be shown there. */
export type SlopeClassifier = (
  sector: number,
  elevationM: number,
) => SlopeMatchKind | null;

/**
 * Gives the kind of the first match of `matchSlope` that is not secondary, without allocation.
 * With `isSelected`, only the selected problems count, secondary or not.
 */
export function createSlopeClassifier(
  forecast: Forecast,
  isSelected?: (problem: AvalancheProblem) => boolean,
): SlopeClassifier {
  const zonesBySector = getZonesBySector(forecast).map((zones) =>
    zones.filter(({ match: { problem, isSecondary } }) =>
      isSelected ? problem && isSelected(problem) : !isSecondary,
    ),
  );
  return (sector, elevationM) => {
    const zones = zonesBySector[sector] ?? [];
    // Indexed, because `for…of` allocates an iterator for each cell on an engine without a JIT.
    for (let index = 0; index < zones.length; index++) {
      const zone = zones[index];
      if (zone && elevationM >= zone.lowM && elevationM <= zone.highM)
        return zone.match.kind;
    }
    return null;
  };
}
