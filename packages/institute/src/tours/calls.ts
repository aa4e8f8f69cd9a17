import {
  Failure,
  sampledLengthM,
  trackLengthM,
  type LatLon,
  type SharedTour,
  type TrackTerrain,
} from "@lavina/domain";
import type { CallOptions, Http } from "../http";
import { WireSharedTour, WireTrackTerrain } from "./wire";

/** How far the samples' length may differ from the track's, by rounding and the earth's shape. */
const LENGTH_TOLERANCE = 0.01;
const LENGTH_TOLERANCE_M = 10;

export type ToursCalls = {
  /** Rejects with "notFound" if no tour has that code. */
  getSharedTour(code: string, options?: CallOptions): Promise<SharedTour>;
  getTrackTerrain(
    segments: LatLon[][],
    options?: CallOptions,
  ): Promise<TrackTerrain>;
};

export function toursCalls(http: Http): ToursCalls {
  return {
    getSharedTour: (code, options) =>
      http.get(
        `/api/app/v1/tours/${encodeURIComponent(code)}`,
        WireSharedTour,
        options,
      ),

    async getTrackTerrain(track, options) {
      const { slopeShares, segments } = await http.post(
        "/api/app/v1/track-terrain",
        {
          segments: track.map((line) => line.map(({ lat, lon }) => [lon, lat])),
        },
        WireTrackTerrain,
        options,
      );
      const sampledM = sampledLengthM(segments);
      const unknownM = sampledLengthM([
        segments.flat().filter(({ slope }) => slope === null),
      ]);
      // A reply that leaves out part of the track would hide that part's steep slopes.
      const lengthM = trackLengthM(track);
      const toleranceM = lengthM * LENGTH_TOLERANCE + LENGTH_TOLERANCE_M;
      if (sampledM === 0 || Math.abs(sampledM - lengthM) > toleranceM)
        throw new Failure("badReply");
      return {
        slopeShares: { ...slopeShares, unknown: unknownM / sampledM },
        segments,
      };
    },
  };
}
