import { slopeClassOf } from "@lavina/domain";
import { SlopeColors } from "@lavina/mobile/src/constants";
import { putPixels, surfaceOf, type Sheet } from "./sheet";

const ALPHA = "84";
const DEGREES = Array.from({ length: 90 }, (_, degrees) => degrees);

/** Gentlest first, so that a steeper class paints over it. */
const CLASSES = Object.entries(SlopeColors).map(([slopeClass, color]) => {
  const fromDeg = DEGREES.findIndex(
    (degrees) => slopeClassOf(degrees) === slopeClass,
  );
  return {
    leastRise: Math.tan((fromDeg * Math.PI) / 180),
    rgba: parseInt(color.slice(1) + ALPHA, 16),
  };
});

export function drawSlope(sheet: Sheet): void {
  const { size, risesEast, risesSouth } = surfaceOf(sheet);
  const pixels = new DataView(new ArrayBuffer(4 * size * size));
  for (const { leastRise, rgba } of CLASSES)
    for (let at = 0; at < size * size; at++) {
      const east = risesEast[at] ?? 0;
      const south = risesSouth[at] ?? 0;
      if (east * east + south * south >= leastRise * leastRise)
        pixels.setUint32(4 * at, rgba);
    }
  putPixels(sheet, pixels.buffer);
}
