import { groundScale, pixelSizeM, type Box, type Point } from "../plane";
import { readPatch } from "./pyramid";

const { atan, floor, PI, round, sqrt } = Math;

/** A square of samples, row by row from `first` in the north-west. */
export type Lattice = { first: Point; stepM: number; size: number };

/** A rise is metres up per metre on the ground. */
export type Surface = Lattice & {
  heightsM: Float32Array;
  risesEast: Float32Array;
  risesSouth: Float32Array;
};

/** Samples the model's cells of one zoom through a quadratic spline, which has no kinks at any magnification. */
export function sampleSurface(
  { first, stepM, size }: Lattice,
  zoom: number,
): Surface {
  const cellM = pixelSizeM(zoom);
  const column = floor(first.x / cellM) - 1;
  const row = floor(first.y / cellM) - 1;
  const patch = readPatch({
    zoom,
    column,
    row,
    size: round(((size - 1) * stepM) / cellM) + 4,
  });
  const cells = patch.heightsM;
  const heightsM = new Float32Array(size * size);
  const risesEast = new Float32Array(size * size);
  const risesSouth = new Float32Array(size * size);

  for (let line = 0; line < size; line++) {
    const y = first.y + line * stepM;
    const groundM = cellM * groundScale(y);
    const v = y / cellM - floor(y / cellM);
    const start = (floor(y / cellM) - 1 - row) * patch.size - column;
    for (let sample = 0; sample < size; sample++) {
      const x = (first.x + sample * stepM) / cellM;
      const u = x - floor(x);
      let heightM = 0;
      let eastM = 0;
      let southM = 0;
      for (
        let tap = 0, at = start + floor(x);
        tap < 3;
        tap++, at += patch.size
      ) {
        const middle = cells[at] ?? 0;
        const fromWest = middle - (cells[at - 1] ?? 0);
        const toEast = (cells[at + 1] ?? 0) - middle;
        const across =
          middle + (toEast * u * u - fromWest * (1 - u) * (1 - u)) / 2;
        const weight =
          tap === 0
            ? ((1 - v) * (1 - v)) / 2
            : tap === 1
              ? 0.5 + v * (1 - v)
              : (v * v) / 2;
        heightM += weight * across;
        eastM += weight * (fromWest * (1 - u) + toEast * u);
        southM += (tap === 0 ? v - 1 : tap === 1 ? 1 - 2 * v : v) * across;
      }
      heightsM[line * size + sample] = heightM;
      risesEast[line * size + sample] = eastM / groundM;
      risesSouth[line * size + sample] = southM / groundM;
    }
  }
  return { first, stepM, size, heightsM, risesEast, risesSouth };
}

/** The centres of `size` × `size` equal cells that fill a square box. */
export function latticeOver({ left, top, right }: Box, size: number): Lattice {
  const stepM = (right - left) / size;
  return { first: { x: left + stepM / 2, y: top + stepM / 2 }, stepM, size };
}

export function pointOf({ first, stepM, size }: Lattice, at: number): Point {
  return {
    x: first.x + (at % size) * stepM,
    y: first.y + floor(at / size) * stepM,
  };
}

export function indexOf(
  { first, stepM, size }: Lattice,
  { x, y }: Point,
): number {
  return round((y - first.y) / stepM) * size + round((x - first.x) / stepM);
}

export function slopesDegOf({ risesEast, risesSouth }: Surface): Float32Array {
  const slopesDeg = new Float32Array(risesEast.length);
  for (let at = 0; at < slopesDeg.length; at++)
    slopesDeg[at] =
      (atan(sqrt((risesEast[at] ?? 0) ** 2 + (risesSouth[at] ?? 0) ** 2)) *
        180) /
      PI;
  return slopesDeg;
}
