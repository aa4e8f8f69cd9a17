import { peaks } from "../../geography/landmarks";
import { lazy } from "../memo";
import { contains, grown, pixelSizeM, toPoint } from "../plane";
import { noiseAt } from "../random";
import { coursesNear, rivers, type Spot } from "./courses";
import { crestAt } from "./crest";
import {
  SMALLEST_STREAM_KM2,
  streamsIn,
  WIDEST_STREAM_FLOOR_M,
} from "./drainage";
import { boxOfWindow, emptyPatch, type Patch, type Window } from "./patch";
import { shores } from "./waters";

const { ceil, floor, max, min, PI, sin, sqrt } = Math;

/** Finer zooms are eroded from this one. */
export const HILLSIDE_ZOOM = 10;
/** This far from a valley's floor, its side reaches the crest. */
const SIDE_M = 2750;
/** Deep valleys have wider sides, so that they rise no more than this. */
const STEEPEST_SIDE = 0.53;
const WIDEST_SIDE_M = 4800;

/** The share of a side over which it curves up from the floor. */
const FOOT = 0.05;
const GULLY_FREE_M = 380;
/** From one bench on a hillside up to the next. */
const BENCH_M = 560;
const LEAST_PEAK_SHARE = 0.05;
const WIDEST_PEAK_M = 4500;

/** Zoomed out, fewer and wider valleys read better than all of them. */
function coarseness(zoom: number): number {
  return 1.3 ** min(max(9 - zoom, 0), 5);
}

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
  const depthM = crestAt(from.x, from.y) - from.elevationM;
  const sideM = max(
    SIDE_M * coarseness(zoom),
    min(depthM / STEEPEST_SIDE, WIDEST_SIDE_M),
  );
  const reachM = sideM + floorWidthM / 2;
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
      const squaredOffset = (x - along * runX) ** 2 + (y - along * runY) ** 2;
      if (squaredOffset >= reachM * reachM) continue;
      const offsetM = sqrt(squaredOffset);
      const awayM = offsetM > floorWidthM / 2 ? offsetM - floorWidthM / 2 : 0;
      const away = awayM / sideM;
      const rise = ((1 + FOOT) * away * away) / (away + FOOT);
      const at = line * size + cell;
      const floorM =
        from.elevationM + along * (to.elevationM - from.elevationM);
      const heightM =
        floorM + ((crestsM[at] ?? 0) - floorM) * rise * (1.12 - 0.12 * rise);
      if (heightM < (heightsM[at] ?? 0)) heightsM[at] = heightM;
      if (awayM / GULLY_FREE_M < (ruggedness[at] ?? 0))
        ruggedness[at] = awayM / GULLY_FREE_M;
    }
  }
}

function eachCell(
  { zoom, column, row, size }: Window,
  visit: (at: number, x: number, y: number) => void,
): void {
  const cellM = pixelSizeM(zoom);
  for (let line = 0; line < size; line++)
    for (let cell = 0; cell < size; cell++)
      visit(
        line * size + cell,
        (column + cell + 0.5) * cellM,
        (row + line + 0.5) * cellM,
      );
}

/** Land rises from every river, stream and shore, and ridges are where two sides meet. */
function valleySides(window: Window): Patch {
  const patch = emptyPatch(window);
  eachCell(window, (at, x, y) => {
    patch.heightsM[at] = crestAt(x, y) * (0.99 + 0.05 * noiseAt(x, y, 2600));
  });
  const crestsM = patch.heightsM.slice();
  patch.ruggedness.fill(1);

  const scale = coarseness(window.zoom);
  const box = grown(boxOfWindow(window), max(SIDE_M * scale, WIDEST_SIDE_M));
  const streams = streamsIn(
    grown(box, WIDEST_STREAM_FLOOR_M),
    SMALLEST_STREAM_KM2 * scale ** 2,
  );
  for (const { spots, floorWidthM } of coursesNear(
    [rivers(), shores(), streams],
    box,
  ))
    spots.reduce((from, to) => {
      carve(patch, crestsM, from, to, floorWidthM);
      return to;
    });
  return patch;
}

/** A cone lifts the land to about the height of each real peak. */
const cones = peaks.map((peak) => {
  const top = toPoint(peak);
  const cellM = pixelSizeM(HILLSIDE_ZOOM);
  const cell = {
    zoom: HILLSIDE_ZOOM,
    column: floor(top.x / cellM),
    row: floor(top.y / cellM),
    size: 1,
  };
  const liftM = lazy(() =>
    max(
      peak.elevationM - (valleySides(cell).heightsM[0] ?? 0),
      LEAST_PEAK_SHARE * peak.elevationM,
    ),
  );
  return { top, liftM };
});

/** The large forms: valleys, peaks, and benches between steeper steps. */
export function hillsides(window: Window): Patch {
  const patch = valleySides(window);
  const { heightsM, ruggedness } = patch;
  const near = grown(boxOfWindow(window), WIDEST_PEAK_M);
  for (const { top, liftM } of cones.filter(({ top }) => contains(near, top))) {
    const radiusM = min(900 + 3 * liftM(), WIDEST_PEAK_M);
    eachCell(window, (at, x, y) => {
      const closeness = 1 - sqrt((x - top.x) ** 2 + (y - top.y) ** 2) / radiusM;
      if (closeness > 0)
        heightsM[at] =
          (heightsM[at] ?? 0) +
          liftM() * closeness ** 2 * (ruggedness[at] ?? 0);
    });
  }
  if (coarseness(window.zoom) > 1) return patch;

  eachCell(window, (at, x, y) => {
    const heightM = heightsM[at] ?? 0;
    const openness = ruggedness[at] ?? 0;
    const noise = noiseAt(y, x, 3400);
    const benchM =
      (BENCH_M / (2 * PI)) * sin((2 * PI * heightM) / BENCH_M + 2.2 * noise);
    heightsM[at] =
      heightM + 0.2 * openness * min(heightM / 2000, 1) ** 2 * benchM;
    ruggedness[at] = openness * (0.45 + heightM / 8000 + 0.2 * noise);
  });
  return patch;
}
