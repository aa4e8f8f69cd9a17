import {
  aspectAt,
  ASPECTS,
  type Aspect,
  type CoreZone,
  type ElevationBand,
  type Forecast,
  type Region,
} from "../bulletin";
import type { Locator } from "../geo";
import { byDanger, regionsAlong } from "./crossing";
import type { TrackSample } from "./types";

/** A problem's edges are gradual, so it reaches this far, and one sector to either side. */
export const NEAR_PROBLEM_M = 200;

export type RatedSample = TrackSample & {
  /** A bulletin gives a level here. */
  isRated: boolean;
  /** Over 30°, and in or near a problem's aspects and elevation. */
  isCritical: boolean;
};

export type TrackLengths = {
  lengthM: number;
  /** Over 30°. */
  steepM: number;
  /** Part of `steepM`. */
  criticalM: number;
  /** Of unknown slope. */
  unknownM: number;
  /** Without a bulletin. */
  unratedM: number;
};

/** All of a track that lies in one region, or in none. */
export type RegionLeg = TrackLengths & { region: Region | null };

export type BulletinOnTrack = {
  /** Highest level first. */
  legs: RegionLeg[];
  total: TrackLengths;
  segments: RatedSample[][];
};

function isNearAspects(aspect: Aspect | null, stated: Aspect[]): boolean {
  if (aspect === null || stated.length === 0) return true;
  const sector = ASPECTS.indexOf(aspect);
  return [-1, 0, 1].some((turn) => stated.includes(aspectAt(sector + turn)));
}

function isNearBand(eleM: number | null, band: ElevationBand | null): boolean {
  if (eleM === null || band === null) return true;
  const { above, below } = band;
  // Nothing tells how high the treeline is here, or what crossed bounds mean.
  if (above === "treeline" || below === "treeline") return true;
  const [lowM, highM] = [above ?? -Infinity, below ?? Infinity];
  if (lowM > highM) return true;
  return eleM >= lowM - NEAR_PROBLEM_M && eleM <= highM + NEAR_PROBLEM_M;
}

/** Problems of any time of day count. A level that no problem explains applies on all slopes. */
function zonesOf({ dangerLevel, problemDetails }: Forecast): CoreZone[] {
  const isExplained = problemDetails.some(
    ({ rating }) => rating === null || rating.level >= dangerLevel,
  );
  return isExplained ? problemDetails : [{ aspects: [], band: null }];
}

export function isSteep({ slope }: TrackSample): boolean {
  return slope !== null && slope !== "under30";
}

function isCriticalUnder(sample: TrackSample, forecast: Forecast): boolean {
  return (
    isSteep(sample) &&
    zonesOf(forecast).some(
      ({ aspects, band }) =>
        isNearAspects(sample.aspect, aspects) && isNearBand(sample.eleM, band),
    )
  );
}

function addTo(lengths: TrackLengths, sample: RatedSample): void {
  lengths.lengthM += sample.lengthM;
  if (sample.slope === null) lengths.unknownM += sample.lengthM;
  if (isSteep(sample)) lengths.steepM += sample.lengthM;
  if (!sample.isRated) lengths.unratedM += sample.lengthM;
  if (sample.isCritical) lengths.criticalM += sample.lengthM;
}

const NO_LENGTHS = {
  lengthM: 0,
  steepM: 0,
  criticalM: 0,
  unknownM: 0,
  unratedM: 0,
};

/** Lays each region's own problems on its part of the track. Lengths, not a verdict. */
export function bulletinOnTrack(
  segments: TrackSample[][],
  regionAt: Locator<Region>,
): BulletinOnTrack {
  const legs = new Map<Region | null, RegionLeg>();
  const total = { ...NO_LENGTHS };
  const rated = segments.map((samples) => {
    const regions = regionsAlong(samples, regionAt);
    return samples.map((sample, index): RatedSample => {
      const region = regions[index] ?? null;
      const forecast = region?.forecast;
      const isCritical = forecast ? isCriticalUnder(sample, forecast) : false;
      const ratedSample = { ...sample, isRated: Boolean(forecast), isCritical };
      const leg = legs.get(region) ?? { ...NO_LENGTHS, region };
      legs.set(region, leg);
      addTo(leg, ratedSample);
      addTo(total, ratedSample);
      return ratedSample;
    });
  });
  return {
    legs: [...legs.values()].sort((a, b) => byDanger(a.region, b.region)),
    total,
    segments: rated,
  };
}
