import { isModelled, MODEL_BOX, TILE_PX } from "../plane";
import { noiseAt } from "../random";
import { putPixels, surfaceOf, type Sheet } from "./sheet";

const { abs, floor, max, min, round, sqrt } = Math;

type Rgb = readonly [red: number, green: number, blue: number];

export type ReliefStyle = {
  meadow: Rgb;
  forest: Rgb;
  /** What the ground's colour is multiplied by in the deepest shade. */
  shade: Rgb;
  /** Metres between contour lines, by zoom. */
  contoursM: Record<number, number>;
};

export const BASE_STYLE: ReliefStyle = {
  meadow: [236, 240, 232],
  forest: [219, 232, 218],
  shade: [172, 181, 192],
  contoursM: {},
};

export const TOPO_STYLE: ReliefStyle = {
  meadow: [243, 247, 235],
  forest: [211, 231, 200],
  shade: [128, 150, 186],
  contoursM: { 11: 200, 12: 100, 13: 40, 14: 20, 15: 20, 16: 10 },
};

/** Every fifth contour line is stronger, and carries its height. */
export const INDEX_CONTOUR = 5;

const SNOW: Rgb = [254, 254, 255];
const CONTOUR: Rgb = [140, 112, 78];
const TREE_LINE_M = 1930;
/** The relief fades out over this distance from the model's edge. */
export const EDGE_M = 35_000;
const PATCH_STEP_PX = 4;
const PATCH_COLUMNS = TILE_PX / PATCH_STEP_PX + 1;

const unit = (value: number): number => (value < 0 ? 0 : value > 1 ? 1 : value);

/** The noise that frays the forest, at every fourth pixel. */
function patchiness({ box, pixelM }: Sheet): Float32Array {
  const stepM = PATCH_STEP_PX * pixelM;
  const values = new Float32Array(PATCH_COLUMNS ** 2);
  for (
    let wavelengthM = 2600, share = 0.6;
    wavelengthM > max(2 * stepM, 40);
    wavelengthM /= 3.2, share *= 0.5
  )
    for (let at = 0; at < values.length; at++)
      values[at] =
        (values[at] ?? 0) +
        share *
          noiseAt(
            box.left + (at % PATCH_COLUMNS) * stepM,
            box.top + floor(at / PATCH_COLUMNS) * stepM,
            wavelengthM,
          );
  return values;
}

function patchAt(values: Float32Array, x: number, y: number): number {
  const u = (x % PATCH_STEP_PX) / PATCH_STEP_PX;
  const v = (y % PATCH_STEP_PX) / PATCH_STEP_PX;
  const at =
    floor(y / PATCH_STEP_PX) * PATCH_COLUMNS + floor(x / PATCH_STEP_PX);
  return (
    ((values[at] ?? 0) * (1 - u) + (values[at + 1] ?? 0) * u) * (1 - v) +
    ((values[at + PATCH_COLUMNS] ?? 0) * (1 - u) +
      (values[at + PATCH_COLUMNS + 1] ?? 0) * u) *
      v
  );
}

/** Ground cover, light from the north-west and contour lines, pixel by pixel. */
export function drawRelief(
  sheet: Sheet,
  { meadow, forest, shade, contoursM }: ReliefStyle,
): void {
  const { pen, zoom, box, pixelM } = sheet;
  if (!isModelled(box)) {
    pen.fillStyle = `rgb(${meadow.join()})`;
    return pen.fillRect(0, 0, TILE_PX, TILE_PX);
  }
  const { size, heightsM, risesEast, risesSouth } = surfaceOf(sheet);
  const { left, top, right, bottom } = MODEL_BOX;
  const patches = patchiness(sheet);
  const intervalM = contoursM[zoom] ?? 0;
  const exaggeration = 1.25 * 1.22 ** max(10 - zoom, 0);
  const rgba = new Uint8ClampedArray(4 * TILE_PX ** 2).fill(255);

  for (let y = 0; y < size; y++) {
    const rowM = box.top + y * pixelM;
    for (let x = 0; x < size; x++) {
      const at = y * size + x;
      const columnM = box.left + x * pixelM;
      const presence = unit(
        min(rowM - top, bottom - rowM, columnM - left, right - columnM) /
          EDGE_M,
      );
      const heightM = heightsM[at] ?? 0;
      const east = risesEast[at] ?? 0;
      const south = risesSouth[at] ?? 0;
      const rise = sqrt(east * east + south * south);
      const patch = patchAt(patches, x, y);

      const snowy = presence * unit((heightM - 1300) / 800);
      const belowTreeLine = unit(
        (TREE_LINE_M + 170 * patch - heightM) / (pixelM * (rise + 0.3)),
      );
      const uncleared = unit(
        (rise - 0.17 + 0.3 * patch) / (0.004 + pixelM / 1500),
      );
      const wooded = presence * belowTreeLine * uncleared;

      const light =
        (1 + exaggeration * 0.72 * (east + south)) /
        sqrt(1 + (exaggeration * rise) ** 2);
      const dimness = unit((1.3 - light) / 1.45);
      const shaded = presence * dimness * sqrt(dimness) * (0.7 + 0.3 * snowy);

      let inked = 0;
      if (intervalM > 0) {
        const nearest = round(heightM / intervalM);
        const perPixelM = rise * pixelM + 1e-6;
        const offPx = abs(heightM - nearest * intervalM) / perPixelM;
        // Thin lines give way where they would run together.
        inked =
          nearest % INDEX_CONTOUR === 0
            ? 0.62 * unit(1.05 - offPx)
            : 0.36 * unit(0.9 - offPx) * unit(intervalM / perPixelM / 2 - 0.7);
        inked *= presence;
      }

      for (let channel = 0; channel < 3; channel++) {
        let value = meadow[channel] ?? 0;
        value += ((SNOW[channel] ?? 0) - value) * snowy;
        value += ((forest[channel] ?? 0) - value) * wooded;
        value *= 1 - shaded * (1 - (shade[channel] ?? 0) / 255);
        rgba[4 * at + channel] =
          value + ((CONTOUR[channel] ?? 0) - value) * inked;
      }
    }
  }
  putPixels(sheet, rgba);
}
