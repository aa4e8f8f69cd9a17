import type { TrackPoint } from "./track";

export function countElevations(points: TrackPoint[]): number {
  return points.filter(({ eleM }) => eleM !== null).length;
}

function haveSamePositions(a: TrackPoint[], b: TrackPoint[]): boolean {
  return a.every(
    ({ lat, lon }, index) => lat === b[index]?.lat && lon === b[index].lon,
  );
}

/** Of segments with exactly the same positions, keeps the one with the most elevations. */
export function removeRepeatedSegments(
  segments: TrackPoint[][],
): TrackPoint[][] {
  const kept: TrackPoint[][] = [];
  const indexByKey = new Map<string, number>();
  for (const segment of segments) {
    const middle = segment[segment.length >> 1];
    const key = `${segment.length} ${middle?.lat} ${middle?.lon}`;
    const index = indexByKey.get(key) ?? -1;
    const earlier = kept[index];
    if (!earlier || !haveSamePositions(earlier, segment))
      indexByKey.set(key, kept.push(segment) - 1);
    else if (countElevations(segment) > countElevations(earlier))
      kept[index] = segment;
  }
  return kept;
}
