import type { LatLon } from "@lavina/domain";
import { createNoise2D } from "simplex-noise";

export type Terrain = {
  elevationM: number;
  slopeDeg: number;
  aspectDeg: number;
};

const STEP_M = 10;
let seed = 7;
const noise = createNoise2D(
  () => (seed = (seed * 16807) % 2147483647) / 2147483647,
);

function heightAt(eastM: number, northM: number): number {
  let heightM = 1650;
  for (let octave = 0; octave < 7; octave++) {
    const wavelengthM = 9000 / 2.1 ** octave;
    heightM +=
      700 *
      0.42 ** octave *
      (1 - Math.abs(noise(eastM / wavelengthM, northM / wavelengthM)));
  }
  return heightM;
}

/** Null outside the model. */
export function terrainAt({ lat, lon }: LatLon): Terrain | null {
  if (!(lat >= 44.5 && lat <= 48.2 && lon >= 5 && lon <= 13.5)) return null;
  const [x, y] = [lon * 76_200, lat * 111_200];
  const east =
    (heightAt(x + STEP_M, y) - heightAt(x - STEP_M, y)) / (2 * STEP_M);
  const north =
    (heightAt(x, y + STEP_M) - heightAt(x, y - STEP_M)) / (2 * STEP_M);
  return {
    elevationM: heightAt(x, y),
    slopeDeg: (Math.atan(Math.hypot(east, north)) * 180) / Math.PI,
    aspectDeg: ((Math.atan2(-east, -north) * 180) / Math.PI + 360) % 360,
  };
}
