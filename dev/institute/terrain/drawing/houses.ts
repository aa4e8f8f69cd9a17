import { towns } from "../../geography/landmarks";
import { riverLinesIn } from "../land/courses";
import { FINEST_ZOOM } from "../land/pyramid";
import { sampleSurface } from "../land/surface";
import { createMemo } from "../memo";
import {
  boxOfPoints,
  contains,
  distanceM,
  grown,
  overlaps,
  toPoint,
  type Point,
} from "../plane";
import { noiseAt, randomAt } from "../random";
import { trace, type Sheet } from "./sheet";

const FIRST_ZOOM = 12;
const PLOT_M = 42;
const STEEPEST_PLOT = 0.2;

const sites = towns.map((town) => {
  const radiusM = 220 * 1.45 ** (12 - town.minZoom);
  const centre = toPoint(town);
  return {
    name: town.name,
    centre,
    radiusM,
    box: grown(boxOfPoints([centre]), radiusM),
  };
});
const villages = createMemo<Point[][]>(100);

/** Outlines of houses on the gentle ground of a town, thinning out from its centre. */
function housesAround(centre: Point, radiusM: number): Point[][] {
  const houses: Point[][] = [];
  const banks = riverLinesIn(grown(boxOfPoints([centre]), radiusM), 0).flat();
  const plots = Math.floor(radiusM / PLOT_M);
  for (let row = -plots; row <= plots; row++)
    for (let column = -plots; column <= plots; column++) {
      const [chance = 0, east = 0, south = 0, size = 0] = [0, 1, 2, 3].map(
        (salt) => randomAt(column, row, (centre.x | 0) + salt),
      );
      const x = centre.x + (column + 0.55 * east) * PLOT_M;
      const y = centre.y + (row + 0.55 * south) * PLOT_M;
      if (
        chance >
        (1 - Math.hypot(column, row) / plots) * (1 + 0.7 * noiseAt(x, y, 350))
      )
        continue;
      if (banks.some((bank) => distanceM(bank, { x, y }) < 0.8 * PLOT_M))
        continue;
      const ground = sampleSurface(
        { first: { x, y }, stepM: 0, size: 1 },
        FINEST_ZOOM,
      );
      const [riseEast, riseSouth] = [
        ground.risesEast[0] ?? 0,
        ground.risesSouth[0] ?? 0,
      ];
      if (Math.hypot(riseEast, riseSouth) > STEEPEST_PLOT) continue;
      const facing = Math.atan2(riseSouth, riseEast);
      const cornerM = 8 + 9 * size ** 2;
      houses.push(
        [1, Math.PI - 1, Math.PI + 1, -1].map((corner) => ({
          x: x + cornerM * Math.cos(facing + corner),
          y: y + cornerM * Math.sin(facing + corner),
        })),
      );
    }
  return houses;
}

export function drawHouses(sheet: Sheet, color: string): void {
  if (sheet.zoom < FIRST_ZOOM) return;
  const near = grown(sheet.box, PLOT_M);
  const houses = sites
    .filter(({ box }) => overlaps(box, near))
    .flatMap(({ name, centre, radiusM }) =>
      villages(name, () => housesAround(centre, radiusM)),
    );
  trace(
    sheet,
    houses.filter((corners) =>
      corners.some((corner) => contains(near, corner)),
    ),
  );
  sheet.pen.fillStyle = color;
  sheet.pen.fill();
}
