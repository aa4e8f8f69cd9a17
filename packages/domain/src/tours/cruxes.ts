import { ASPECTS, compareRatings, type Aspect, type Region } from "../bulletin";
import type { LatLon, Locator } from "../geo";
import {
  compareMatches,
  matchSteepFace,
  SLOPE_CLASS_MIN_DEG,
  slopeClassOf,
  STEEP_FROM_DEG,
  type ElevationRange,
  type SlopeMatch,
} from "../terrain";
import { regionsAlong } from "./crossing";
import { findStretches } from "./stretches";
import type { SteepCell, TerrainSample } from "./trackTerrain";
import type {
  Crux,
  CruxFace,
  PositionedSample,
  TrackRange,
  TrackSample,
} from "./types";

/** Steep pieces with no more than this between them are one crux. */
const MAX_CRUX_BREAK_M = 50;

type SteepPoint = LatLon & { aspect: Aspect | null; elevationM: number | null };

function isSteep({ slope }: TrackSample): boolean {
  return slope !== null && slope !== "under30";
}

function groupFaces(
  points: SteepPoint[],
  regionAt: Locator<Region>,
): CruxFace[] {
  const regions = regionsAlong(points, regionAt);
  const faces = new Map<string, CruxFace>();
  points.forEach(({ aspect, elevationM }, index) => {
    const regionId = regions[index]?.id ?? null;
    const key = `${regionId} ${aspect} ${elevationM === null}`;
    const face = faces.get(key) ?? { regionId, aspect, elevation: null };
    faces.set(key, face);
    if (elevationM === null) return;
    const range = (face.elevation ??= { lowM: elevationM, highM: elevationM });
    if (elevationM < range.lowM) range.lowM = elevationM;
    if (elevationM > range.highM) range.highM = elevationM;
  });
  return [...faces.values()];
}

function getPlacement(
  underLineDeg: number,
  steepestDeg: number,
): Crux["placement"] {
  if (underLineDeg < STEEP_FROM_DEG) return "beside";
  return slopeClassOf(underLineDeg) === slopeClassOf(steepestDeg)
    ? "on"
    : "steeperBeside";
}

function describeCrux(
  samples: PositionedSample[],
  terrain: TerrainSample[],
  regionAt: Locator<Region>,
): Omit<Crux, keyof TrackRange> {
  const cells = new Set<SteepCell>();
  let underLineDeg = 0;
  let hasUnknownCells = false;
  samples.forEach(({ slope }, index) => {
    const { cell, steepCells, steepestNearbyDeg = null } = terrain[index] ?? {};
    if (steepestNearbyDeg === null) hasUnknownCells = true;
    steepCells?.forEach((steepCell) => cells.add(steepCell));
    // The institute's slope comes first, so that a crux agrees with the colour of the line.
    const slopeDeg = slope ? SLOPE_CLASS_MIN_DEG[slope] : (cell?.slopeDeg ?? 0);
    underLineDeg = Math.max(underLineDeg, slopeDeg);
  });
  const nearbyCells = Array.from(cells);
  const nearbyDeg = nearbyCells.reduce(
    (steepestDeg, { slopeDeg }) => Math.max(steepestDeg, slopeDeg),
    0,
  );
  const steepestDeg = Math.max(nearbyDeg, underLineDeg);
  const steepSamples = samples
    .filter(isSteep)
    .map(({ lat, lon, aspect, eleM }): SteepPoint => ({
      lat,
      lon,
      aspect,
      elevationM: eleM,
    }));
  return {
    steepestDeg,
    isLowerBound: underLineDeg > nearbyDeg || hasUnknownCells,
    placement: getPlacement(underLineDeg, steepestDeg),
    faces: groupFaces(steepSamples.concat(nearbyCells), regionAt),
  };
}

/**
 * In walking order. `terrain` holds the grid analysis of each of `samples`, or is empty. Steep
 * ground in either counts, so a track without grids still has the cruxes under its line.
 */
export function findCruxes(
  samples: PositionedSample[],
  terrain: TerrainSample[],
  regionAt: Locator<Region>,
): Crux[] {
  return findStretches(
    samples,
    (sample, index) =>
      isSteep(sample) || Boolean(terrain[index]?.steepCells.length),
    MAX_CRUX_BREAK_M,
  ).map(({ fromM, toM, startIndex, endIndex }) => ({
    fromM,
    toM,
    ...describeCrux(
      samples.slice(startIndex, endIndex + 1),
      terrain.slice(startIndex, endIndex + 1),
      regionAt,
    ),
  }));
}

export type RatedCrux = Crux & {
  /** From 1, in walking order. */
  number: number;
  /** The strongest match of each problem, in the order of `compareMatches`. None is secondary. */
  matches: SlopeMatch[];
  /** How much of its steep ground has a forecast. */
  coverage: "all" | "part" | "none";
};

/** Neighbouring regions often state one problem at two levels. */
function isImpliedBy(match: SlopeMatch, stronger: SlopeMatch): boolean {
  const order = compareRatings(match.rating, stronger.rating);
  // "3" and "3+" compare as equal, and the first does not imply the second.
  const isSameRating =
    order === 0 && match.rating.subdivision === stronger.rating.subdivision;
  return (
    match.problem?.type === stronger.problem?.type &&
    match.period === stronger.period &&
    (order < 0 || isSameRating)
  );
}

/** Matches each face against the forecast of its own region. */
export function rateCruxes(
  cruxes: Crux[],
  regionById: Map<string, Region>,
): RatedCrux[] {
  return cruxes.map((crux, index) => {
    const matchesByFace = crux.faces.flatMap((face) => {
      const forecast = regionById.get(face.regionId ?? "")?.forecast;
      return forecast ? [matchSteepFace(forecast, face)] : [];
    });
    const matches = matchesByFace
      .flat()
      .filter(({ isSecondary }) => !isSecondary)
      .sort(compareMatches)
      .filter(
        (match, matchIndex, all) =>
          all.findIndex((other) => isImpliedBy(match, other)) === matchIndex,
      );
    const partOrNone = matchesByFace.length > 0 ? "part" : "none";
    const coverage =
      matchesByFace.length === crux.faces.length ? "all" : partOrNone;
    return { ...crux, number: index + 1, matches, coverage };
  });
}

export function listCruxAspects({ faces }: Crux): Aspect[] {
  return ASPECTS.filter((aspect) =>
    faces.some((face) => face.aspect === aspect),
  );
}

export function getCruxElevation({ faces }: Crux): ElevationRange | null {
  const ranges = faces.flatMap(({ elevation }) => elevation ?? []);
  if (ranges.length === 0) return null;
  return {
    lowM: Math.min(...ranges.map(({ lowM }) => lowM)),
    highM: Math.max(...ranges.map(({ highM }) => highM)),
  };
}
