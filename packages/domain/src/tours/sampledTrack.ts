import { stepLengthM } from "../geo";
import type { TrackPoint } from "../gpx";
import { findTrackGaps, MIN_GAP_M, type TrackGap } from "./gaps";
import { blankSamples, sampledLengthM, trackLengthM } from "./line";
import { createElevationProfile, type ElevationProfile } from "./profile";
import { isTooLongToSample } from "./tour";
import type { PositionedSample, TrackSample } from "./types";

/** A track that is too long to sample is only drawn, and located among the regions. */
const COARSE_SAMPLE_COUNT = 2000;

export type SampledTrack = {
  track: TrackPoint[][];
  /** In walking order. Without the institute's samples, they hold only their positions. */
  samples: PositionedSample[];
  profile: ElevationProfile;
  gaps: TrackGap[];
};

function positionSamples(
  segments: TrackSample[][],
  distanceM: number,
): PositionedSample[] {
  const scale = distanceM / sampledLengthM(segments);
  let previous: PositionedSample | undefined;
  return segments.flatMap((samples) =>
    samples.map((sample, index) => {
      const { lat, lon, eleM, slope, aspect } = sample;
      const lengthM = sample.lengthM * scale;
      const fromM = previous?.toM ?? 0;
      const toM = fromM + lengthM;
      const followsGap =
        index === 0 &&
        stepLengthM(previous ?? sample, sample) >= MIN_GAP_M + sample.lengthM;
      previous = {
        lat,
        lon,
        eleM,
        slope,
        aspect,
        lengthM,
        fromM,
        toM,
        followsGap,
      };
      return previous;
    }),
  );
}

/** Thinning takes the jitter out of a recording, so lengths are scaled to `measuredDistanceM`. */
export function createSampledTrack(
  track: TrackPoint[][],
  instituteSamples: TrackSample[][] | null,
  measuredDistanceM: number,
): SampledTrack {
  // The measured distance is 0 in a salvaged tour that has not been analyzed again.
  const distanceM = measuredDistanceM || trackLengthM(track);
  const maxCount = isTooLongToSample({ distanceM })
    ? COARSE_SAMPLE_COUNT
    : undefined;
  const samples = positionSamples(
    instituteSamples ?? blankSamples(track, maxCount),
    distanceM,
  );
  const distanceScale = distanceM / trackLengthM(track);
  return {
    track,
    samples,
    profile: createElevationProfile(track, samples, distanceScale),
    gaps: findTrackGaps(track, distanceScale),
  };
}

/** The index of the sample that contains the distance `atM`, or of the last one beyond the end. */
export function findSampleIndex(
  samples: PositionedSample[],
  atM: number,
): number {
  let [low, high] = [0, samples.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((samples[middle]?.toM ?? 0) <= atM) low = middle + 1;
    else high = middle;
  }
  return low;
}
