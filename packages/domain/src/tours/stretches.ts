import { ASPECTS, type Aspect } from "../bulletin";
import type { LatLon } from "../geo";
import type { SlopeClass } from "../terrain";
import { isSteep, type RatedSample } from "./bulletinOnTrack";
import { sampledLengthM } from "./line";
import type { TrackSample } from "./types";

/** Steep pieces with less than this between them are one stretch to whoever plans. */
const CRUX_GAP_M = 50;
const STEEPEST_FIRST = ["from40", "from35", "from30"] as const;

/** `fromM` and `toM` are distances from the start of the track. */
export type Stretch = { fromM: number; toM: number; line: LatLon[] };

type Span<Sample> = {
  segment: Sample[];
  start: number;
  end: number;
  fromM: number;
  toM: number;
};

function spansWhere<Sample extends TrackSample>(
  segments: Sample[][],
  isWanted: (sample: Sample) => boolean,
  gapM: number,
): Span<Sample>[] {
  const spans: Span<Sample>[] = [];
  let toM = 0;
  for (const segment of segments) {
    let open: Span<Sample> | undefined;
    segment.forEach((sample, index) => {
      const fromM = toM;
      toM += sample.lengthM;
      if (!isWanted(sample)) return;
      if (!open || fromM - open.toM > gapM) {
        open = { segment, start: index, end: index, fromM, toM };
        spans.push(open);
      }
      open.end = index;
      open.toM = toM;
    });
  }
  return spans;
}

function halfway(a: LatLon | undefined, b: LatLon | undefined): LatLon[] {
  return a && b ? [{ lat: (a.lat + b.lat) / 2, lon: (a.lon + b.lon) / 2 }] : [];
}

function toStretch({
  segment,
  start,
  end,
  fromM,
  toM,
}: Span<TrackSample>): Stretch {
  const line = halfway(segment[start - 1], segment[start]).concat(
    segment.slice(start, end + 1),
    halfway(segment[end], segment[end + 1]),
  );
  return { fromM, toM, line };
}

/**
 * The stretches whose samples are wanted, for drawing. Where there are more than `maxCount`, the
 * closest are joined and none is dropped, so a picture never shows less than there is.
 */
export function stretchesWhere<Sample extends TrackSample>(
  segments: Sample[][],
  isWanted: (sample: Sample) => boolean,
  maxCount: number,
): Stretch[] {
  const exact = spansWhere(segments, isWanted, 0);
  if (exact.length <= maxCount) return exact.map(toStretch);
  const widestFirst = exact
    .map((span, index) => span.fromM - (exact[index - 1]?.toM ?? -Infinity))
    .sort((a, b) => b - a);
  return spansWhere(segments, isWanted, widestFirst[maxCount] ?? 0).map(
    toStretch,
  );
}

/** A steep stretch, with the angle, aspect and elevation that planning asks for. */
export type Crux = {
  fromM: number;
  steepM: number;
  steepest: Exclude<SlopeClass, "under30">;
  aspects: Aspect[];
  elevation: { lowM: number; highM: number } | null;
  isRated: boolean;
  isCritical: boolean;
};

function toCrux({ segment, start, end, fromM }: Span<RatedSample>): Crux {
  const steep = segment.slice(start, end + 1).filter(isSteep);
  const heightsM = steep
    .flatMap(({ eleM }) => eleM ?? [])
    .sort((a, b) => a - b);
  const [lowM, highM] = [heightsM[0], heightsM.at(-1)];
  return {
    fromM,
    steepM: sampledLengthM([steep]),
    steepest:
      STEEPEST_FIRST.find((steepness) =>
        steep.some(({ slope }) => slope === steepness),
      ) ?? "from30",
    aspects: ASPECTS.filter((sector) =>
      steep.some(({ aspect }) => aspect === sector),
    ),
    elevation:
      lowM === undefined || highM === undefined ? null : { lowM, highM },
    isRated: steep.every(({ isRated }) => isRated),
    isCritical: steep.some(({ isCritical }) => isCritical),
  };
}

/** Every steep stretch: the critical ones first, then by steepness, then by length. */
export function cruxesOf(segments: RatedSample[][]): Crux[] {
  return spansWhere(segments, isSteep, CRUX_GAP_M)
    .map(toCrux)
    .sort(
      (a, b) =>
        Number(b.isCritical) - Number(a.isCritical) ||
        STEEPEST_FIRST.indexOf(a.steepest) -
          STEEPEST_FIRST.indexOf(b.steepest) ||
        b.steepM - a.steepM,
    );
}
