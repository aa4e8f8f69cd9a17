import simplify from "simplify-js";
import {
  lonShrink,
  METRES_PER_DEGREE_LAT,
  stepLengthM,
  type LatLon,
} from "../geo";
import type { TrackPoint } from "../gpx";
import { MAX_SAMPLED_TRACK_M, type TrackSample } from "./types";

const SAMPLE_STEP_M = 10;
/** Half a sample step, so that thinning changes no slope. */
const STORED_SPACING_M = 5;
const MAX_STORED_POINTS = 50_000;
/** Tracks are stored to about a metre, so a shorter line is a single point. */
const MIN_LINE_M = 2;
const OUTLINE_POINTS = 64;
/** Douglas–Peucker is quadratic at worst, so it gets a bounded number of points at a time. */
const POINTS_PER_SIMPLIFICATION = 200;

export function trackLengthM(segments: LatLon[][]): number {
  let lengthM = 0;
  for (const points of segments) {
    let previous: LatLon | undefined;
    for (const point of points) {
      if (previous) lengthM += stepLengthM(previous, point);
      previous = point;
    }
  }
  return lengthM;
}

/** Takes linear time, and moves the line by no more than `spacingM`. Keeps both ends. */
export function thinLine<Point extends LatLon>(
  points: Point[],
  spacingM: number,
): Point[] {
  let kept: Point | undefined;
  return points.filter((point, index) => {
    const isLast = index === points.length - 1;
    if (kept && !isLast && stepLengthM(kept, point) < spacingM) return false;
    kept = point;
    return true;
  });
}

/** A lone point makes no line. */
function thinSegments(
  segments: TrackPoint[][],
  spacingM: number,
): TrackPoint[][] {
  return segments
    .map((points) => thinLine(points, spacingM))
    .filter(
      (points) => points.length > 2 || trackLengthM([points]) >= MIN_LINE_M,
    );
}

/** As much of a track as is worth storing. */
export function thinTrack(segments: TrackPoint[][]): TrackPoint[][] {
  const thinned = thinSegments(segments, STORED_SPACING_M);
  return thinned.flat().length <= MAX_STORED_POINTS
    ? thinned
    : thinSegments(
        segments,
        Math.max(STORED_SPACING_M, trackLengthM(segments) / MAX_STORED_POINTS),
      );
}

export function trackOutline(segments: TrackPoint[][]): TrackPoint[][] {
  const spacingM = trackLengthM(segments) / OUTLINE_POINTS;
  return segments
    .filter((points) => trackLengthM([points]) >= spacingM / 4)
    .map((points) => thinLine(points, spacingM));
}

/** For drawing: the fewest points that stay within `toleranceM` of the line. */
export function simplifyLine(points: LatLon[], toleranceM: number): LatLon[] {
  const shrink = lonShrink(points[0]?.lat ?? 0);
  const line = points.slice(0, 1).map(({ lat, lon }) => ({ lat, lon }));
  for (let at = 0; at < points.length; at += POINTS_PER_SIMPLIFICATION) {
    const part = points
      .slice(at, at + POINTS_PER_SIMPLIFICATION + 1)
      .map(({ lat, lon }) => ({ x: lon * shrink, y: lat }));
    const kept = simplify(part, toleranceM / METRES_PER_DEGREE_LAT, true);
    for (const { x, y } of kept.slice(1))
      line.push({ lat: y, lon: x / shrink });
  }
  return line;
}

function sampleLine(points: LatLon[], stepM: number): TrackSample[] {
  const totalM = trackLengthM([points]);
  const lengthM = totalM / Math.ceil(totalM / stepM);
  const samples: TrackSample[] = [];
  let aheadM = lengthM / 2;
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to;
    const legM = stepLengthM(from, to);
    for (; aheadM < legM; aheadM += lengthM) {
      samples.push({
        lat: from.lat + ((to.lat - from.lat) * aheadM) / legM,
        lon: from.lon + ((to.lon - from.lon) * aheadM) / legM,
        eleM: null,
        lengthM,
        slope: null,
        aspect: null,
      });
    }
    aheadM -= legM;
  });
  return samples;
}

/** Cuts a track into pieces of about 10 m, of whose ground nothing is known yet. */
export function blankSamples(
  segments: LatLon[][],
  maxCount = MAX_SAMPLED_TRACK_M / SAMPLE_STEP_M,
): TrackSample[][] {
  const stepM = Math.max(SAMPLE_STEP_M, trackLengthM(segments) / maxCount);
  return segments.map((points) => sampleLine(points, stepM));
}

export function sampledLengthM(segments: TrackSample[][]): number {
  return segments.flat().reduce((sumM, { lengthM }) => sumM + lengthM, 0);
}
