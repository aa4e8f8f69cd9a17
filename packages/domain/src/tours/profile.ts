import { stepLengthM, type TrackPoint } from "../gpx";
import { sampledLengthM, trackLengthM } from "./line";
import type { TrackSample } from "./types";

export type ProfilePoint = { atM: number; eleM: number };

function ownProfile(track: TrackPoint[][], scale: number): ProfilePoint[][] {
  let atM = 0;
  return track.map((points) => {
    const profile: ProfilePoint[] = [];
    points.forEach((point, index) => {
      atM += scale * stepLengthM(points[index - 1] ?? point, point);
      if (point.eleM !== null) profile.push({ atM, eleM: point.eleM });
    });
    return profile;
  });
}

function sampledProfile(segments: TrackSample[][]): ProfilePoint[][] {
  const parts: ProfilePoint[][] = [];
  let toM = 0;
  for (const samples of segments) {
    let part: ProfilePoint[] | null = null;
    for (const { eleM, lengthM } of samples) {
      toM += lengthM;
      if (eleM === null) part = null;
      else {
        if (!part) parts.push((part = []));
        part.push({ atM: toM - lengthM / 2, eleM });
      }
    }
  }
  return parts;
}

/**
 * Elevation by distance, in parts that no line joins. Like the tour's figures, it takes the
 * institute's elevations only if the track has none.
 */
export function elevationProfile(
  track: TrackPoint[][],
  samples: TrackSample[][],
): ProfilePoint[][] {
  const scale = sampledLengthM(samples) / trackLengthM(track);
  const own = ownProfile(track, scale).filter((part) => part.length > 1);
  return own.length > 0 ? own : sampledProfile(samples);
}
