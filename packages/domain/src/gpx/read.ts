import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";
import { METRES_PER_DEGREE_LAT, stepLengthM } from "../geo";
import { readContents } from "./contents";
import { GpxRefusal } from "./refusal";
import { removeRepeatedSegments } from "./repeatedSegments";
import { MIN_STRAY_JUMP_M, removeStrayFixes } from "./strayFixes";
import type { Track, TrackPoint } from "./track";

export const MAX_GPX_BYTES = 5 * 1024 * 1024;

// Enough for the XML declaration. Further on, HTML in a description may name another charset.
const SNIFFING = { defaultEncoding: "utf-8", maxBytes: 100 };

/** No step inside a square of this radius is as long as `MIN_STRAY_JUMP_M`. */
const CHECKED_RADIUS_DEG = MIN_STRAY_JUMP_M / METRES_PER_DEGREE_LAT / 3;

export type GpxTrack = Track & {
  /** The file also holds a route, which was left out in favour of its track. */
  hasUnusedRoute: boolean;
  /** Points far off the recording were left out. */
  hasStrayFixes: boolean;
  /** An exact copy of a segment was left out. */
  hasRepeatedTrack: boolean;
  /** `segments` come from more than one trk or rte. */
  hasSeveralTracks: boolean;
  /** The file's own word for the activity, such as "BackcountrySki" or "hiking". */
  activityType: string | null;
};

function hasLine(segments: TrackPoint[][]): boolean {
  return segments.some((segment) => segment.length >= 2);
}

/**
 * Throws for a point that is not on earth, and returns whether any step is long enough for a stray
 * fix. A point close to an already checked one takes only four comparisons.
 */
function scanCoordinates(segment: TrackPoint[]): boolean {
  let hasLongStep = false;
  let [west, south, east, north] = [0, 0, 0, 0];
  for (let index = 0, point; (point = segment[index]); index++) {
    const { lat, lon } = point;
    if (lat > south && lat < north && lon > west && lon < east) continue;

    const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    if (!isOnEarth) throw new GpxRefusal("badCoordinates");
    hasLongStep ||=
      stepLengthM(segment[index - 1] ?? point, point) >= MIN_STRAY_JUMP_M;
    west = Math.max(lon - CHECKED_RADIUS_DEG, -180);
    east = Math.min(lon + CHECKED_RADIUS_DEG, 180);
    south = Math.max(lat - CHECKED_RADIUS_DEG, -90);
    north = Math.min(lat + CHECKED_RADIUS_DEG, 90);
  }
  return hasLongStep;
}

/** The file's tracks, or else its routes, as one track. Throws a `GpxRefusal`. */
export function readGpx(bytes: Uint8Array): GpxTrack {
  if (bytes.byteLength > MAX_GPX_BYTES) throw new GpxRefusal("tooLarge");
  const { metadata, tracks, routes, hasWaypoints } = readContents(
    new TextDecoder(getEncoding(bytes, SNIFFING)).decode(bytes),
  );

  const used = [tracks, routes].find(({ segments }) => hasLine(segments));
  if (!used) {
    const hasPoints = tracks.segments.length + routes.segments.length > 0;
    throw new GpxRefusal(
      hasWaypoints && !hasPoints ? "waypointsOnly" : "tooFewPoints",
    );
  }
  const cleaned = used.segments.map((segment) => {
    const hasLongStep = scanCoordinates(segment);
    return hasLongStep && used === tracks ? removeStrayFixes(segment) : segment;
  });
  const segments = removeRepeatedSegments(cleaned);
  const kept = new Set(segments);
  const lineCount = used.startIndices.filter((start, index) =>
    cleaned
      .slice(start, used.startIndices[index + 1])
      .some((segment) => segment.length >= 2 && kept.has(segment)),
  ).length;
  return {
    name: metadata.name ?? used.name ?? tracks.name ?? routes.name,
    segments,
    hasUnusedRoute: used === tracks && routes.segments.length > 0,
    hasStrayFixes: cleaned.some(
      (segment, index) => segment.length !== used.segments[index]?.length,
    ),
    hasRepeatedTrack: cleaned.some(
      (segment) => segment.length >= 2 && !kept.has(segment),
    ),
    hasSeveralTracks: lineCount > 1,
    activityType: used.type,
  };
}
