import { MODEL_BOX } from "../plane";
import { patchiness } from "./patchiness";
import { putPixels, surfaceOf, type Sheet } from "./sheet";
import { DIMNESS_STEPS, TINT_STEPS, type ReliefStyle } from "./styles";

const { abs, max, min, sqrt } = Math;

/** Every fifth contour line is stronger, and carries its height. */
export const INDEX_CONTOUR = 5;
/** The relief fades out over this distance from the model's edge. */
export const EDGE_M = 35_000;
const TREE_LINE_M = 1930;
const SNOW_LINE_M = 1700;
/** Flatter ground is mostly cleared for fields. */
const FIELD_RISE = 0.13;

/** Clamps to 0..1 without a branch. */
const unit = (value: number): number => (abs(value) - abs(value - 1) + 1) / 2;

/** Ground cover, light from the north-west and contour lines, pixel by pixel. */
export function drawRelief(
  sheet: Sheet,
  { palette, contoursM }: ReliefStyle,
): void {
  const { zoom, box, pixelM } = sheet;
  const { size, heightsM, risesEast, risesSouth } = surfaceOf(sheet);
  const patches = patchiness(sheet);
  const intervalM = contoursM[zoom] ?? 0;
  const exaggeration = 1.4 * 1.38 ** max(9 - zoom, 0);
  const fieldEdge = 0.003 + pixelM / 1500 + (pixelM / 450) ** 2;
  const [tints, dimnesses] = [TINT_STEPS, DIMNESS_STEPS];
  const fading = (startM: number, fromM: number, toM: number): Float32Array =>
    new Float32Array(size).map((_, pixel) =>
      unit(
        min(startM + pixel * pixelM - fromM, toM - startM - pixel * pixelM) /
          EDGE_M,
      ),
    );
  const columnPresence = fading(box.left, MODEL_BOX.left, MODEL_BOX.right);
  const rowPresence = fading(box.top, MODEL_BOX.top, MODEL_BOX.bottom);
  const pixels = new Int32Array(size * size);

  for (let y = 0; y < size; y++)
    for (let x = 0; x < size; x++) {
      const at = y * size + x;
      const presence = (rowPresence[y] ?? 0) * (columnPresence[x] ?? 0);
      const heightM = heightsM[at] ?? 0;
      const east = risesEast[at] ?? 0;
      const south = risesSouth[at] ?? 0;
      const rise = sqrt(east * east + south * south);
      const patch = patches[at] ?? 0;

      const snowy = presence * unit(0.5 + (heightM - SNOW_LINE_M) / 800);
      const belowTreeLine = unit(
        (TREE_LINE_M + 240 * patch - heightM) / (pixelM * (rise + 0.3)),
      );
      const uncleared = unit(
        0.5 + (rise - FIELD_RISE + 0.45 * patch) / fieldEdge,
      );
      const wooded = presence * belowTreeLine * uncleared + (1 - presence) / 2;

      const scale = presence * exaggeration;
      const light =
        (1 + scale * 0.72 * (east + south)) /
        sqrt(1 + scale * scale * rise * rise);
      const dimness = unit(0.92 - 0.65 * light);

      let inked = 0;
      if (intervalM > 0 && rise > 0.002) {
        const nearest = (heightM / intervalM + 0.5) | 0;
        const pixelsPerM = 1 / (rise * pixelM);
        const offPx = abs(heightM - nearest * intervalM) * pixelsPerM;
        // Thin lines give way where they would run together.
        inked =
          nearest % INDEX_CONTOUR === 0
            ? unit(1.05 - offPx)
            : 0.56 *
              unit(0.9 - offPx) *
              unit((intervalM * pixelsPerM) / 2 - 0.7);
      }

      let color = (presence * inked * (tints - 1) + 0.5) | 0;
      color = color * tints + ((snowy * (tints - 1) + 0.5) | 0);
      color = color * tints + ((wooded * (tints - 1) + 0.4) | 0);
      pixels[at] =
        palette[color * dimnesses + ((dimness * (dimnesses - 1) + 0.5) | 0)] ??
        0;
    }
  putPixels(sheet, pixels.buffer);
}
