import { bboxContains, type BBox, type LatLon } from "./shapes";

export type Lv95 = { eastM: number; northM: number };

/** Switzerland, with a margin. */
const EXTENT: BBox = [5.9, 45.75, 10.55, 47.85];

/** Swiss grid coordinates by swisstopo's approximate formulas (within 1 m), or null outside `EXTENT`. */
export function convertToLv95({ lat, lon }: LatLon): Lv95 | null {
  if (!bboxContains(EXTENT, { lat, lon })) return null;

  // Offsets from Bern, in units of 10,000 arc seconds.
  const phi = (lat * 3600 - 169_028.66) / 10_000;
  const lambda = (lon * 3600 - 26_782.5) / 10_000;
  return {
    eastM:
      2_600_072.37 +
      211_455.93 * lambda -
      10_938.51 * lambda * phi -
      0.36 * lambda * phi ** 2 -
      44.54 * lambda ** 3,
    northM:
      1_200_147.07 +
      308_807.95 * phi +
      3_745.25 * lambda ** 2 +
      76.63 * phi ** 2 -
      194.56 * lambda ** 2 * phi +
      119.79 * phi ** 3,
  };
}
