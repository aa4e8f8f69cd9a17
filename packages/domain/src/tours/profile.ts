import { stepLengthM } from "../geo";
import { measureTrack, type TrackPoint } from "../gpx";
import type { PositionedSample } from "./types";

// Missing elevations along more track than this come from the samples.
const MAX_INNER_HOLE_M = 200;
const MAX_END_HOLE_M = 50;

export type ProfilePoint = TrackPoint & { atM: number; eleM: number };

export type ElevationProfile = {
  /** No line joins one part to the next. */
  parts: ProfilePoint[][];
  /** The track itself lacks elevations somewhere. */
  needsSamples: boolean;
  /** The samples lack them there too. */
  isPartial: boolean;
};

/** The track's own elevations by distance, with the samples' wherever it has none. */
export function createElevationProfile(
  track: TrackPoint[][],
  samples: PositionedSample[],
  distanceScale: number,
): ElevationProfile {
  const parts: ProfilePoint[][] = [];
  let part: ProfilePoint[] = [];
  let needsSamples = false;
  let isPartial = false;
  let sampleIndex = 0;

  function closePart(): void {
    if (part.length === 0) return;
    parts.push(part);
    part = [];
  }

  function fillFromSamples(fromM: number, toM: number): void {
    needsSamples = true;
    for (let sample; (sample = samples[sampleIndex]); sampleIndex++) {
      const { lat, lon, eleM } = sample;
      const atM = (sample.fromM + sample.toM) / 2;
      if (atM >= toM) return;
      if (atM <= fromM) continue;
      if (eleM !== null) part.push({ lat, lon, eleM, atM });
      else {
        isPartial = true;
        closePart();
      }
    }
  }

  let atM = 0;
  for (const points of track) {
    let lastKnownAtM = atM;
    points.forEach((point, index) => {
      const { lat, lon, eleM } = point;
      const previous = points[index - 1] ?? point;
      atM += distanceScale * stepLengthM(previous, point);
      if (eleM === null) return;
      const maxHoleM = part.length > 0 ? MAX_INNER_HOLE_M : MAX_END_HOLE_M;
      if (previous.eleM === null && atM - lastKnownAtM > maxHoleM)
        fillFromSamples(lastKnownAtM, atM);
      part.push({ lat, lon, eleM, atM });
      lastKnownAtM = atM;
    });
    if (part.length === 0 || atM - lastKnownAtM > MAX_END_HOLE_M)
      fillFromSamples(lastKnownAtM, atM);
    closePart();
  }
  return { parts, needsSamples, isPartial };
}

/** Null where the profile has no elevation. */
export function getProfilePoint(
  { parts }: ElevationProfile,
  atM: number,
): ProfilePoint | null {
  for (const part of parts) {
    const index = part.findIndex((point) => point.atM >= atM);
    const [from, to] = [part[index - 1], part[index]];
    if (!to) continue;
    if (!from) return to.atM === atM ? to : null;
    const share = (atM - from.atM) / (to.atM - from.atM);
    const interpolate = (field: "lat" | "lon" | "eleM"): number =>
      from[field] + (to[field] - from[field]) * share;
    return {
      lat: interpolate("lat"),
      lon: interpolate("lon"),
      eleM: interpolate("eleM"),
      atM,
    };
  }
  return null;
}

/** The ascent from `point` to the track's end, or to its start if `isReversed`. Null if unknown. */
export function measureRemainingAscentM(
  { parts, isPartial }: ElevationProfile,
  point: ProfilePoint,
  isReversed: boolean,
): number | null {
  if (isPartial) return null;
  const [first = [], ...others] = (
    isReversed
      ? parts
          .map((part) => part.filter(({ atM }) => atM < point.atM).reverse())
          .reverse()
      : parts.map((part) => part.filter(({ atM }) => atM >= point.atM))
  ).filter((part) => part.length > 0);
  return measureTrack({ segments: [[point, ...first], ...others] }).ascentM;
}
