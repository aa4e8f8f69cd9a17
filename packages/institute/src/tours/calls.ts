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
        {
          path: "/api/app/v1/tours/{code}",
          params: { code },
          schema: WireSharedTour,
          maxBytes: 4_000_000,
        },
        options,
      ),

    async getTrackTerrain(track, options) {
      const path = "/api/app/v1/track-terrain";
      const { slopeShares, segments } = await http.post(
        { path, schema: WireTrackTerrain, maxBytes: 6_000_000 },
        {
          segments: track.map((line) => line.map(({ lat, lon }) => [lon, lat])),
        },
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
        throw new Failure(
          "badReply",
          `POST ${path}: field segments does not cover the length of the track`,
        );
      return {
        slopeShares: { ...slopeShares, unknown: unknownM / sampledM },
        segments,
      };
    },
  };
}
