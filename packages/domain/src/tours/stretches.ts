import type { LatLon } from "../geo";
import type { PositionedSample, TrackRange } from "./types";

/** The samples from `startIndex` up to and including `endIndex`. */
export type Stretch = TrackRange & { startIndex: number; endIndex: number };

/** The runs of matching samples. A run bridges up to `maxBreakM` of others, but never a gap. */
export function findStretches(
  samples: PositionedSample[],
  isMatch: (sample: PositionedSample, index: number) => boolean,
  maxBreakM = 0,
): Stretch[] {
  const stretches: Stretch[] = [];
  let open: Stretch | undefined;
  samples.forEach((sample, index) => {
    if (sample.followsGap) open = undefined;
    if (!isMatch(sample, index)) return;
    const { fromM, toM } = sample;
    if (!open || fromM - open.toM > maxBreakM) {
      open = { fromM, toM, startIndex: index, endIndex: index };
      stretches.push(open);
    }
    open.endIndex = index;
    open.toM = toM;
  });
  return stretches;
}

/** Joins the closest stretches and drops none, so that a picture never shows less than there is. */
export function limitStretches(
  stretches: Stretch[],
  maxCount: number,
): Stretch[] {
  if (stretches.length <= maxCount) return stretches;
  const breaksM = stretches.map(
    ({ fromM }, index) => fromM - (stretches[index - 1]?.toM ?? -Infinity),
  );
  const maxJoinedBreakM = [...breaksM].sort((a, b) => b - a)[maxCount] ?? 0;
  const joined: Stretch[] = [];
  for (const stretch of stretches) {
    const last = joined.at(-1);
    if (last && stretch.fromM - last.toM <= maxJoinedBreakM) {
      last.toM = stretch.toM;
      last.endIndex = stretch.endIndex;
    } else joined.push({ ...stretch });
  }
  return joined;
}

/** A sample lies in the middle of its piece, so the line reaches halfway to each neighbour. */
export function getStretchLine(
  samples: PositionedSample[],
  { startIndex, endIndex }: Stretch,
): LatLon[] {
  function getBoundaryBefore(index: number): LatLon[] {
    const [from, to] = [samples[index - 1], samples[index]];
    return from && to && !to.followsGap
      ? [{ lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 }]
      : [];
  }
  return getBoundaryBefore(startIndex).concat(
    samples.slice(startIndex, endIndex + 1),
    getBoundaryBefore(endIndex + 1),
  );
}
