// Locates a position along a track. An out-and-back track passes each point twice, so the movement
// since an earlier fix decides which pass is meant.
import { stepLengthM, type LatLon } from "../geo";
import { MINUTE_MS } from "../time";
import type { PositionedSample, TrackRange } from "./types";

export const MAX_TRACK_OFFSET_M = 100;
/** Passes whose offsets differ by less than this are equally plausible. */
const OFFSET_TOLERANCE_M = 30;
const SWITCHBACK_TOLERANCE_M = 8;
/** Passes are compared in pairs, and a track of laps can have thousands. */
const MAX_PASS_COUNT = 100;
/** A shorter movement can be GPS noise, and says nothing about the direction. */
const MIN_MOVEMENT_M = 40;
/** In a longer interval between two fixes, the user may have turned round unobserved. */
const MAX_FIX_INTERVAL_MS = 5 * MINUTE_MS;
/** The legs of a switchback are closer together than this along the track. */
const MIN_RETURN_PASS_M = 300;

export type TrackProgress = {
  /** The distance from the start. */
  atM: number;
  /** Moving towards the start, as when descending along an ascent's track. */
  isReversed: boolean;
  /** False while the pass and `isReversed` are a guess that neither movement nor the user confirms. */
  isDirectionKnown: boolean;
  fixAtMs: number;
  /** Each distance from the start at which the track passes this position, ascending. */
  passesM: number[];
  /** The position from which movement is measured. Less than `noiseM` from it can be GPS noise. */
  anchor: LatLon & Pick<TrackProgress, "atM" | "passesM"> & { noiseM: number };
};

/** `progress` is null if `offsetM`, the distance to the track, exceeds `MAX_TRACK_OFFSET_M`. */
export type TrackLocation = { offsetM: number; progress: TrackProgress | null };

/** A pass is a local minimum of the distance between the track and the point. */
function findPasses(
  samples: PositionedSample[],
  point: LatLon,
): { offsetM: number; passesM: number[] } {
  const offsetsM = samples.map((sample) => stepLengthM(sample, point));
  const offsetM = offsetsM.reduce((a, b) => Math.min(a, b), Infinity);
  const getOffsetM = (index: number): number => offsetsM[index] ?? Infinity;
  const minima = samples
    .flatMap(({ fromM, toM }, index) =>
      getOffsetM(index) <= offsetM + OFFSET_TOLERANCE_M &&
      getOffsetM(index) < getOffsetM(index - 1) &&
      getOffsetM(index) <= getOffsetM(index + 1)
        ? { atM: (fromM + toM) / 2, offsetM: getOffsetM(index) }
        : [],
    )
    .slice(0, MAX_PASS_COUNT);
  // Of neighbouring switchback legs, only the nearest is a pass.
  const passes = minima.filter((pass) =>
    minima.every(
      (other) =>
        Math.abs(other.atM - pass.atM) > MIN_RETURN_PASS_M ||
        pass.offsetM <= other.offsetM + SWITCHBACK_TOLERANCE_M,
    ),
  );
  return { offsetM, passesM: passes.map(({ atM }) => atM) };
}

function findNearest(valuesM: number[], targetM: number): number {
  return valuesM.reduce((a, b) =>
    Math.abs(b - targetM) < Math.abs(a - targetM) ? b : a,
  );
}

/** The passes to which the shortest way from the anchor follows the track's own direction. */
function filterForwardPasses(
  passesM: number[],
  anchorPassesM: number[],
): number[] {
  const getAdvanceM = (atM: number): number =>
    atM - findNearest(anchorPassesM, atM);
  const shortestM = Math.min(...passesM.map(getAdvanceM).map(Math.abs));
  return passesM.filter(
    (atM) =>
      getAdvanceM(atM) > 0 && getAdvanceM(atM) <= shortestM + MIN_MOVEMENT_M,
  );
}

/** The pass, and the direction along it, that best explain a movement from `anchor`. */
function selectPass(
  passesM: number[],
  anchor: TrackProgress["anchor"] | undefined,
): Pick<TrackProgress, "atM" | "isReversed"> {
  const anchorAtM = anchor?.atM ?? 0;
  const forwardPassesM = anchor
    ? filterForwardPasses(passesM, anchor.passesM)
    : passesM;
  const candidatesM = forwardPassesM.length > 0 ? forwardPassesM : passesM;
  const atM =
    candidatesM.find((passM) => passM >= anchorAtM) ??
    findNearest(candidatesM, anchorAtM);
  return { atM, isReversed: forwardPassesM.length === 0 && atM < anchorAtM };
}

/** Without `previous`, guesses the first pass. */
export function locateOnTrack(
  samples: PositionedSample[],
  fix: LatLon & { accuracyM: number | null; atMs: number },
  previous: TrackProgress | null,
): TrackLocation {
  const { offsetM, passesM } = findPasses(samples, fix);
  if (offsetM > MAX_TRACK_OFFSET_M) return { offsetM, progress: null };

  const { lat, lon, atMs: fixAtMs } = fix;
  const noiseM = Math.max(MIN_MOVEMENT_M, 2 * (fix.accuracyM ?? 0));
  const isContinuous =
    previous !== null && fixAtMs - previous.fixAtMs <= MAX_FIX_INTERVAL_MS;

  if (
    previous &&
    stepLengthM(previous.anchor, fix) < Math.max(noiseM, previous.anchor.noiseM)
  ) {
    const atM = findNearest(passesM, previous.atM);
    const anchor =
      isContinuous && previous.anchor.noiseM <= noiseM
        ? previous.anchor
        : { lat, lon, atM, passesM, noiseM };
    const isDirectionKnown = isContinuous && previous.isDirectionKnown;
    return {
      offsetM,
      progress: {
        ...previous,
        atM,
        isDirectionKnown,
        fixAtMs,
        passesM,
        anchor,
      },
    };
  }

  const { atM, isReversed } = selectPass(passesM, previous?.anchor);
  const anchor = { lat, lon, atM, passesM, noiseM };
  const isDirectionKnown = isContinuous;
  return {
    offsetM,
    progress: { atM, isReversed, isDirectionKnown, fixAtMs, passesM, anchor },
  };
}

/** Whether the track has passed this position before, or is being followed backwards. */
export function isOnWayBack({
  atM,
  isReversed,
  passesM,
}: TrackProgress): boolean {
  return isReversed || passesM.some((passM) => atM - passM > MIN_RETURN_PASS_M);
}

/** For the user's correction: changes to the track's other pass, or reverses if there is none. */
export function turnAround(progress: TrackProgress): TrackProgress {
  const { atM, isReversed, passesM, anchor } = progress;
  const otherPassM = passesM.find(
    (passM) => Math.abs(passM - atM) > MIN_RETURN_PASS_M,
  );
  const confirmed = { ...progress, isDirectionKnown: true };
  return isReversed || otherPassM === undefined
    ? { ...confirmed, isReversed: !isReversed }
    : { ...confirmed, atM: otherPassM, anchor: { ...anchor, atM: otherPassM } };
}

/** The next of `cruxes` in the direction of travel. `distanceM` is 0 inside it. */
export function findNextCrux<Crux extends TrackRange>(
  cruxes: Crux[],
  { atM, isReversed }: TrackProgress,
): { crux: Crux; distanceM: number } | null {
  const crux = isReversed
    ? cruxes.findLast(({ fromM }) => fromM <= atM)
    : cruxes.find(({ toM }) => toM >= atM);
  if (!crux) return null;
  const distanceM = isReversed ? atM - crux.toM : crux.fromM - atM;
  return { crux, distanceM: Math.max(0, distanceM) };
}
