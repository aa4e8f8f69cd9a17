import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";
import { readContents } from "./contents";
import { GpxRefusal } from "./refusal";
import type { Track, TrackPoint } from "./track";

export const MAX_GPX_BYTES = 5 * 1024 * 1024;

// Enough for the XML declaration. Further on, HTML in a description may name another charset.
const SNIFFING = { defaultEncoding: "utf-8", maxBytes: 100 };

export type GpxTrack = Track & {
  /** The file also holds a route, which was left out in favour of its track. */
  hasUnusedRoute: boolean;
  /** The file's own word for the activity, such as "BackcountrySki" or "hiking". */
  activityType: string | null;
};

function hasLine(segments: TrackPoint[][]): boolean {
  return segments.some((segment) => segment.length >= 2);
}

function isOnEarth({ lat, lon }: TrackPoint): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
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
  if (!used.segments.every((segment) => segment.every(isOnEarth))) {
    throw new GpxRefusal("badCoordinates");
  }
  return {
    name: metadata.name ?? used.name ?? tracks.name ?? routes.name,
    segments: used.segments,
    hasUnusedRoute: used === tracks && routes.segments.length > 0,
    activityType: used.type,
  };
}
