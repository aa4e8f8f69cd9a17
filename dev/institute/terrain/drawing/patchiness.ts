import { createMemo } from "../memo";
import { TILE_PX } from "../plane";
import { noiseAt } from "../random";
import type { Sheet } from "./sheet";

const STEP_PX = 4;
const STEPS = TILE_PX / STEP_PX;
const COLUMNS = STEPS + 1;
const OCTAVES = [
  { wavelengthM: 2600, share: 0.6 },
  { wavelengthM: 800, share: 0.3 },
  { wavelengthM: 250, share: 0.15 },
  { wavelengthM: 80, share: 0.06 },
];

const recent = createMemo<Float32Array>(20);

function coarseNoise({ box, pixelM }: Sheet): Float32Array {
  const stepM = STEP_PX * pixelM;
  const values = new Float32Array(COLUMNS ** 2);
  for (const { wavelengthM, share } of OCTAVES) {
    if (wavelengthM < 2 * stepM) break;
    for (let at = 0; at < values.length; at++) {
      const x = box.left + (at % COLUMNS) * stepM;
      const y = box.top + Math.floor(at / COLUMNS) * stepM;
      values[at] = (values[at] ?? 0) + share * noiseAt(x, y, wavelengthM);
    }
  }
  return values;
}

function enlarged(coarse: Float32Array): Float32Array {
  const values = new Float32Array(TILE_PX ** 2);
  let pixel = 0;
  for (let row = 0; row < STEPS; row++)
    for (let v = 0; v < 1; v += 1 / STEP_PX)
      for (let at = row * COLUMNS; at < row * COLUMNS + STEPS; at++) {
        const west =
          (coarse[at] ?? 0) * (1 - v) + (coarse[at + COLUMNS] ?? 0) * v;
        const east =
          (coarse[at + 1] ?? 0) * (1 - v) + (coarse[at + COLUMNS + 1] ?? 0) * v;
        for (let u = 0; u < 1; u += 1 / STEP_PX)
          values[pixel++] = west + (east - west) * u;
      }
  return values;
}

/** For each pixel, the noise that frays the forest's edge. */
export function patchiness(sheet: Sheet): Float32Array {
  return recent(`${sheet.zoom}/${sheet.box.left}/${sheet.box.top}`, () =>
    enlarged(coarseNoise(sheet)),
  );
}
