import { createNoise2D } from "simplex-noise";

const { imul } = Math;

/** A number from 0 to 1 that depends only on the three integers, so every thread makes the same land. */
export function randomAt(column: number, row: number, salt: number): number {
  let bits =
    imul(column, 0x27d4eb2d) ^ imul(row, 0x165667b1) ^ imul(salt, 0x9e3779b1);
  bits = imul(bits ^ (bits >>> 15), 0x85ebca6b);
  bits = imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

let draws = 0;
const simplex = createNoise2D(() => randomAt(draws++, 0, 1));

/** Smooth noise from -1 to 1. */
export function noiseAt(x: number, y: number, wavelengthM: number): number {
  return simplex(x / wavelengthM, y / wavelengthM);
}
