import { grown, overlaps, pixelSizeM } from "../plane";
import { noiseAt } from "../random";
import { rivers, type Spot } from "./courses";
import { crestAt } from "./crest";
import { streamsIn } from "./drainage";
import { boxOfWindow, emptyPatch, type Patch, type Window } from "./patch";
import { shores } from "./waters";

const { ceil, floor, max, min, sqrt } = Math;

/** This far from a valley's floor, its side reaches the crest. */
const SIDE_M = 2700;
const WIDEST_FLOOR_M = 2400;
/** The share of a side over which it curves up from the floor. */
const FOOT = 0.05;
const GULLY_FREE_M = 550;

/** Lowers the patch to the valley around one straight piece of river. */
function carve(
  patch: Patch,
  crestsM: Float32Array,
  from: Spot,
  to: Spot,
  floorWidthM: number,
): void {
  const { zoom, column, row, size, heightsM, ruggedness } = patch;
  const cellM = pixelSizeM(zoom);
  const reachM = SIDE_M + floorWidthM / 2;
  const west = max(floor((min(from.x, to.x) - reachM) / cellM) - column, 0);
  const east = min(ceil((max(from.x, to.x) + reachM) / cellM) - column, size);
  const north = max(floor((min(from.y, to.y) - reachM) / cellM) - row, 0);
  const south = min(ceil((max(from.y, to.y) + reachM) / cellM) - row, size);
  const runX = to.x - from.x;
  const runY = to.y - from.y;
  const perSquaredLength = 1 / (runX * runX + runY * runY || 1);

  for (let line = north; line < south; line++) {
    const y = (row + line + 0.5) * cellM - from.y;
    for (let cell = west; cell < east; cell++) {
      const x = (column + cell + 0.5) * cellM - from.x;
      const projected = (x * runX + y * runY) * perSquaredLength;
      const along = projected < 0 ? 0 : projected > 1 ? 1 : projected;
      const offsetM = sqrt((x - along * runX) ** 2 + (y - along * runY) ** 2);
      if (offsetM >= reachM) continue;
      const awayM = offsetM > floorWidthM / 2 ? offsetM - floorWidthM / 2 : 0;
      const away = awayM / SIDE_M;
      const rise = ((1 + FOOT) * away * away) / (away + FOOT);
      const at = line * size + cell;
      const floorM =
        from.elevationM + along * (to.elevationM - from.elevationM);
      const heightM =
        floorM + ((crestsM[at] ?? 0) - floorM) * rise * (1.2 - 0.2 * rise);
      if (heightM < (heightsM[at] ?? 0)) heightsM[at] = heightM;
      if (awayM / GULLY_FREE_M < (ruggedness[at] ?? 0))
        ruggedness[at] = awayM / GULLY_FREE_M;
    }
  }
}

/** The large forms: land rises from every river, stream and shore, and ridges are where two sides meet. */
export function hillsides(window: Window): Patch {
  const patch = emptyPatch(window);
  const { zoom, column, row, size, heightsM, ruggedness } = patch;
  const cellM = pixelSizeM(zoom);
  const xOf = (at: number): number => (column + (at % size) + 0.5) * cellM;
  const yOf = (at: number): number => (row + floor(at / size) + 0.5) * cellM;

  const crestsM = heightsM.map(
    (_, at) =>
      crestAt(xOf(at), yOf(at)) *
      (1.1 + 0.06 * noiseAt(xOf(at), yOf(at), 3100)),
  );
  heightsM.set(crestsM);
  ruggedness.fill(1);

  const box = boxOfWindow(window);
  const near = grown(box, SIDE_M + WIDEST_FLOOR_M / 2);
  for (const courses of [rivers(), shores(), streamsIn(near)])
    for (const course of courses)
      if (overlaps(course.box, near))
        course.spots.reduce((from, to) => {
          carve(patch, crestsM, from, to, course.floorWidthM);
          return to;
        });

  ruggedness.forEach((openness, at) => {
    const rockiness =
      0.4 + (heightsM[at] ?? 0) / 7000 + 0.3 * noiseAt(xOf(at), yOf(at), 2300);
    ruggedness[at] = openness * rockiness;
  });
  return patch;
}
