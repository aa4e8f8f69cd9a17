import {
  bboxOfPositions,
  type MultiPolygon,
  type Position,
} from "@lavina/domain";
import simplify from "simplify-js";
import { feature } from "topojson-client";
import lakeData from "../../geography/lakes.json";
import { areasOf, readAtlas, shapeOf, swiss } from "../../geography/swiss";
import { lazy } from "../memo";
import {
  boxOfPoints,
  contains,
  distanceM,
  MODEL_BOX,
  overlaps,
  pixelSizeM,
  grown,
  thinnedOutside,
  boxOfBBox,
  toPoint,
  toPoints,
  type Box,
  type Point,
} from "../plane";
import { noiseAt } from "../random";
import { coursesAlong, spotAt, winding } from "./courses";
import { boxOfWindow, type Patch } from "./patch";

type Ring = { box: Box; points: () => Point[] };
/** Water is where a point lies inside an odd number of the rings. */
type Water = { levelM: number; rings: Ring[] };

const AROUND_MODEL = grown(MODEL_BOX, 10_000);
const SHORE_WIDTH_M = 300;
const ANTARCTIC_LAT = -60;
const WHOLE_WORLD: Position[] = [
  [-180, 85.1],
  [180, 85.1],
  [180, -85.1],
  [-180, -85.1],
  [-180, 85.1],
];

function lakeOf(levelM: number, outlines: Point[][]): Water {
  return {
    levelM,
    rings: outlines.map((points) => ({
      box: boxOfPoints(points),
      points: () => points,
    })),
  };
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
  const [west, , east] = bboxOfPositions(ring);
  return east - west > 340
    ? ring.map(([lon, lat]) => [lon < -160 ? lon + 360 : lon, lat])
    : ring;
}

function sea(): Water {
  const atlas = readAtlas<"land">(require.resolve("world-atlas/land-50m.json"));
  const coasts = feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) =>
      (geometry as MultiPolygon).coordinates.flat(),
    )
    .filter((ring) => ring.every((position) => position[1] > ANTARCTIC_LAT));
  const rings = [WHOLE_WORLD, ...coasts.map(unwrapped)].map((ring) => ({
    box: boxOfBBox(bboxOfPositions(ring)),
    points: lazy(() => toPoints(ring)),
  }));
  return { levelM: 0, rings };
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
      lakeOf(
        levelsM[String(lake.id)] ?? 0,
        shapeOf(swiss, [lake]).coordinates.flat().map(rounded),
      ),
    ),
    ...lakeData.sketched.map(({ levelM, widthM, axis }) =>
      lakeOf(levelM, [
        outlineAround(
          axis.map(([lat = 0, lon = 0]) => toPoint({ lat, lon })),
          widthM,
        ),
      ]),
    ),
  ];
});

const modelledWaters = lazy(() =>
  waters().map(({ levelM, rings }) => {
    const outlines = rings
      .filter(({ box }) => overlaps(box, AROUND_MODEL))
      .map(({ points }) => thinnedOutside(points(), AROUND_MODEL));
    const edges = outlines.flatMap((points) =>
      points.map((a, index) => ({ a, b: points[index + 1] ?? a })),
    );
    return { levelM, outlines, edges, box: boxOfPoints(outlines.flat()) };
  }),
);

export const shores = lazy(() =>
  modelledWaters().flatMap(({ outlines, levelM }) =>
    outlines
      .flatMap((points) =>
        coursesAlong(
          simplify(points, SHORE_WIDTH_M / 3).map((point) =>
            spotAt(point, levelM),
          ),
          SHORE_WIDTH_M,
        ),
      )
      .filter(({ spots }) => spots.some((spot) => contains(MODEL_BOX, spot))),
  ),
);

/** Sets every cell under water to the water's level. */
export function flood(patch: Patch): void {
  const { zoom, column, row, size, heightsM, ruggedness } = patch;
  const cellM = pixelSizeM(zoom);
  const box = boxOfWindow(patch);
  for (const water of modelledWaters()) {
    if (!overlaps(water.box, box)) continue;
    const edges = water.edges.filter(
      ({ a, b }) =>
        (a.y > box.top || b.y > box.top) &&
        (a.y < box.bottom || b.y < box.bottom),
    );
    for (let line = 0; line < size; line++) {
      const y = (row + line + 0.5) * cellM;
      const crossings: number[] = [];
      for (const { a, b } of edges) {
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
