import { heights } from "../../geography/landmarks";
import { lazy } from "../memo";
import { MODEL_BOX, toPoint } from "../plane";

const { ceil, floor, max, min } = Math;
const { left, top, right, bottom } = MODEL_BOX;

const STEP_M = 6000;
const BLUR_M = 9000;
const COLUMNS = ceil((right - left) / STEP_M) + 2;
const ROWS = ceil((bottom - top) / STEP_M) + 2;

const lattice = lazy(() => {
  const known = heights.map((height) => {
    const { x, y } = toPoint(height);
    return { x, y, elevationM: height.elevationM };
  });
  return new Float32Array(COLUMNS * ROWS).map((_, index) => {
    const x = left + (index % COLUMNS) * STEP_M;
    const y = top + floor(index / COLUMNS) * STEP_M;
    let sumM = 0;
    let weights = 0;
    for (const point of known) {
      const spread = (point.x - x) ** 2 + (point.y - y) ** 2 + BLUR_M ** 2;
      const weight = 1 / (spread * spread * spread * spread);
      sumM += weight * point.elevationM;
      weights += weight;
    }
    return sumM / weights;
  });
});

/** About how high the summits around a point are. */
export function crestAt(x: number, y: number): number {
  const crestsM = lattice();
  const column = (min(max(x, left), right) - left) / STEP_M;
  const row = (min(max(y, top), bottom) - top) / STEP_M;
  const east = column - floor(column);
  const south = row - floor(row);
  const at = floor(row) * COLUMNS + floor(column);
  return (
    ((crestsM[at] ?? 0) * (1 - east) + (crestsM[at + 1] ?? 0) * east) *
      (1 - south) +
    ((crestsM[at + COLUMNS] ?? 0) * (1 - east) +
      (crestsM[at + COLUMNS + 1] ?? 0) * east) *
      south
  );
}
