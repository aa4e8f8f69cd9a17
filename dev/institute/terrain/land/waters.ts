import type { Position } from "@lavina/domain";
import simplify from "simplify-js";
import lakeData from "../../geography/lakes.json";
import {
  areasOf,
  readAtlas,
  shapeOf,
  swiss,
  type Area,
} from "../../geography/swiss";
import { lazy } from "../memo";
import {
  boxOfPoints,
  distanceM,
  MODEL_BOX,
  overlaps,
  pixelSizeM,
  toPoint,
  toPoints,
  type Box,
  type Point,
} from "../plane";
import { noiseAt } from "../random";
import { coursesAlong, spotAt, winding } from "./courses";
import { boxOfWindow, type Patch } from "./patch";

type Ring = { points: Point[]; box: Box };
/** Water is where a point lies inside an odd number of the rings. */
type Water = {
  levelM: number;
  rings: Ring[];
  box: Box;
  edges: [Point, Point][];
};

const SHORE_WIDTH_M = 300;
const WHOLE_WORLD: Position[] = [
  [-180, 85.1],
  [180, 85.1],
  [180, -85.1],
  [-180, -85.1],
  [-180, 85.1],
];

function waterOf(levelM: number, outlines: Point[][]): Water {
  const edges: Water["edges"] = [];
  for (const points of outlines)
    points.forEach((from, index) => {
      const to = points[index + 1] ?? from;
      const isNorth = from.y < MODEL_BOX.top && to.y < MODEL_BOX.top;
      const isSouth = from.y > MODEL_BOX.bottom && to.y > MODEL_BOX.bottom;
      if (!isNorth && !isSouth) edges.push([from, to]);
    });
  const rings = outlines.map((points) => ({
    points,
    box: boxOfPoints(points),
  }));
  return { levelM, rings, edges, box: boxOfPoints(outlines.flat()) };
}

function outlineAround(axis: Point[], widthM: number): Point[] {
  const line = winding(
    axis.map((point) => spotAt(point, 0)),
    widthM / 10,
    0,
  );
  const bank = (side: number): Point[] =>
    line.map((point, index) => {
      const [from, to] = [line[index - 1] ?? point, line[index + 1] ?? point];
      const taper = Math.sqrt(1 - ((2 * index) / (line.length - 1) - 1) ** 4);
      const bays =
        1 + 0.25 * noiseAt(point.x + side * widthM, point.y, 1.5 * widthM);
      const reach = (side * taper * bays * widthM) / 2 / distanceM(from, to);
      return {
        x: point.x + (to.y - from.y) * reach,
        y: point.y - (to.x - from.x) * reach,
      };
    });
  return [...bank(1), ...bank(-1).reverse()];
}

/** A coast that crosses the date line runs on eastward, instead of back across the map. */
function unwrapped(ring: Position[]): Position[] {
  const crosses =
    ring.some(([lon]) => lon > 170) && ring.some(([lon]) => lon < -170);
  return crosses
    ? ring.map(([lon, lat]) => [lon < -160 ? lon + 360 : lon, lat])
    : ring;
}

function sea(): Water {
  const atlas = readAtlas<"land">(require.resolve("world-atlas/land-50m.json"));
  const coasts = shapeOf(atlas, atlas.objects.land.geometries as Area[])
    .coordinates.flat()
    .filter((ring) => ring.every(([, lat]) => lat > -60));
  return waterOf(0, [WHOLE_WORLD, ...coasts.map(unwrapped)].map(toPoints));
}

export const waters = lazy((): Water[] => {
  const levelsM: Record<string, number> = lakeData.levelsM;
  const rounded = (ring: Position[]): Point[] =>
    winding(
      toPoints(ring).map((point) => spotAt(point, 0)),
      250,
      0.03,
    );
  return [
    sea(),
    ...areasOf("lakes").map((lake) =>
      waterOf(
        levelsM[String(lake.id)] ?? 0,
        shapeOf(swiss, [lake]).coordinates.flat().map(rounded),
      ),
    ),
    ...lakeData.sketched.map(({ levelM, widthM, axis }) =>
      waterOf(levelM, [
        outlineAround(
          axis.map(([lat = 0, lon = 0]) => toPoint({ lat, lon })),
          widthM,
        ),
      ]),
    ),
  ];
});

export const shores = lazy(() =>
  waters().flatMap(({ rings, levelM }) =>
    rings
      .filter(
        ({ box, points }) =>
          overlaps(box, MODEL_BOX) && points.length > WHOLE_WORLD.length,
      )
      .flatMap(({ points }) =>
        coursesAlong(
          simplify(points, SHORE_WIDTH_M / 6).map((point) =>
            spotAt(point, levelM),
          ),
          SHORE_WIDTH_M,
        ),
      )
      .filter(({ box }) => overlaps(box, MODEL_BOX)),
  ),
);

/** Sets every cell under water to the water's level. */
export function flood(patch: Patch): void {
  const { zoom, column, row, size, heightsM, ruggedness } = patch;
  const cellM = pixelSizeM(zoom);
  const box = boxOfWindow(patch);
  for (const water of waters()) {
    if (!overlaps(water.box, box)) continue;
    const edges = water.edges.filter(
      ({ 0: a, 1: b }) =>
        (a.y > box.top || b.y > box.top) &&
        (a.y < box.bottom || b.y < box.bottom),
    );
    for (let line = 0; line < size; line++) {
      const y = (row + line + 0.5) * cellM;
      const crossings: number[] = [];
      for (const { 0: a, 1: b } of edges) {
        if (a.y > y === b.y > y) continue;
        const x = a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y);
        crossings.push(
          line * size +
            Math.min(Math.max(Math.round(x / cellM) - column, 0), size),
        );
      }
      crossings.sort((a, b) => a - b);
      for (let pair = 0; pair + 1 < crossings.length; pair += 2) {
        if (crossings[pair] === crossings[pair + 1]) continue;
        heightsM.fill(water.levelM, crossings[pair], crossings[pair + 1]);
        ruggedness.fill(0, crossings[pair], crossings[pair + 1]);
      }
    }
  }
}
