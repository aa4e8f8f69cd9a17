import type { LatLon } from "../geo";

export type TrackPoint = LatLon & { eleM: number | null };

/** The gaps between segments add no distance, ascent or line. */
export type Track = { name: string | null; segments: TrackPoint[][] };
