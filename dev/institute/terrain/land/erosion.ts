import { pixelSizeM } from "../plane";
import { randomAt } from "../random";
import { emptyPatch, padded, type Patch } from "./patch";

const { cos, floor, max, min, PI, sqrt } = Math;

export type Erosion = {
  /** From one gully to the next, in cells. */
  spacing: number;
  /** How steep a gully's sides are, as a share of the slope that it runs down. */
  depth: number;
  /** How far slopes wear back, in cells. It sharpens ridges. */
  retreat: number;
  /** Ground that rises less than this, in metres per metre, stays smoother. */
  roughFrom: number;
};

const TURN = 1024;
const COSINES = Float32Array.from({ length: TURN }, (_, step) =>
  cos((2 * PI * step) / TURN),
);

/**
 * Cuts gullies down the fall line. They follow the sides of coarser gullies, and so branch.
 * Each corner of a lattice sends a wave across the slope, and a cell blends the four around it.
 * The result is one cell smaller on every side.
 */
export function eroded(
  source: Patch,
  { spacing, depth, retreat, roughFrom }: Erosion,
): Patch {
  const patch = emptyPatch(padded(source, -1));
  const { zoom, column, row, size, heightsM, ruggedness } = patch;
  const roughRiseM = roughFrom * pixelSizeM(zoom);
  const before = source.heightsM;
  const firstColumn = floor(column / spacing);
  const firstRow = floor(row / spacing);
  const corners = floor(size / spacing) + 3;
  const phases = new Float32Array(corners * corners).map((_, at) =>
    randomAt(
      firstColumn + (at % corners),
      firstRow + floor(at / corners),
      zoom * spacing,
    ),
  );

  for (let line = 0; line < size; line++) {
    const cornerRow = floor((row + line) / spacing);
    const v = (row + line) / spacing - cornerRow;
    const southWeight = v * v * (3 - 2 * v);
    for (let cell = 0; cell < size; cell++) {
      const at = (line + 1) * source.size + cell + 1;
      const heightM = before[at] ?? 0;
      const dropWest = heightM - (before[at - 1] ?? 0);
      const dropEast = heightM - (before[at + 1] ?? 0);
      const dropNorth = heightM - (before[at - source.size] ?? 0);
      const dropSouth = heightM - (before[at + source.size] ?? 0);
      const riseX = (dropWest - dropEast) / 2;
      const riseY = (dropNorth - dropSouth) / 2;
      const riseM = sqrt(riseX * riseX + riseY * riseY) + 1e-9;
      const acrossX = riseY / riseM;
      const acrossY = -riseX / riseM;

      const cornerColumn = floor((column + cell) / spacing);
      const u = (column + cell) / spacing - cornerColumn;
      const eastWeight = u * u * (3 - 2 * u);
      const firstCorner =
        (cornerRow - firstRow) * corners + cornerColumn - firstColumn;
      let real = 0;
      let imaginary = 0;
      for (let corner = 0; corner < 4; corner++) {
        const east = corner & 1;
        const south = corner >> 1;
        const weight =
          (east ? eastWeight : 1 - eastWeight) *
          (south ? southWeight : 1 - southWeight);
        const turns =
          (u - east) * acrossX +
          (v - south) * acrossY +
          (phases[firstCorner + south * corners + east] ?? 0);
        const step = (turns * TURN) | 0;
        real += weight * (COSINES[step & (TURN - 1)] ?? 0);
        imaginary += weight * (COSINES[(step - TURN / 4) & (TURN - 1)] ?? 0);
      }
      // Nearly a triangle wave, so that ribs and gullies have edges.
      const strength = sqrt(real * real + imaginary * imaginary) + 1e-6;
      const wave = sqrt(strength + real) - sqrt(strength - real);

      const rugged = source.ruggedness[at] ?? 0;
      const cutM = (riseM * min(riseM / roughRiseM, 1) * spacing * depth) / 5;
      const bulgeM = (dropWest + dropEast + dropNorth + dropSouth) / 4;
      const fallM = sqrt(
        max(dropWest, dropEast, 0) ** 2 + max(dropNorth, dropSouth, 0) ** 2,
      );
      heightsM[line * size + cell] =
        heightM + rugged * (wave * cutM - fallM * retreat + bulgeM);
      ruggedness[line * size + cell] = rugged;
    }
  }
  return patch;
}
