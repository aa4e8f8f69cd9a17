import { blankSamples, sampledLengthM, type LatLon } from "@lavina/domain";
import { terrainAt } from "../terrain/model";

type WireTrackTerrain = {
  slopeShares: { over30: number; over35: number; over40: number };
  segments: (number | null)[][][];
};

export function rounded(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/** Reads the elevation model about every 10 m of a track. */
export function trackTerrain(track: LatLon[][]): WireTrackTerrain {
  const segments = blankSamples(track).map((samples) =>
    samples.map((sample) => {
      const ground = terrainAt(sample);
      return {
        ...sample,
        ground,
        slopeDeg: ground && rounded(ground.slopeDeg, 1),
      };
    }),
  );
  const all = segments.flat();
  const shareFrom = (degrees: number): number =>
    sampledLengthM([
      all.filter(({ slopeDeg }) => slopeDeg !== null && slopeDeg >= degrees),
    ]) / sampledLengthM(segments);

  return {
    slopeShares: {
      over30: shareFrom(30),
      over35: shareFrom(35),
      over40: shareFrom(40),
    },
    segments: segments.map((samples) =>
      samples.map(({ lon, lat, lengthM, ground, slopeDeg }) => [
        rounded(lon, 6),
        rounded(lat, 6),
        rounded(lengthM, 3),
        ground && rounded(ground.elevationM, 1),
        slopeDeg,
        ground && Math.round(ground.aspectDeg),
      ]),
    ),
  };
}
