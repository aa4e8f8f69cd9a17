import {
  bboxContains,
  type BBox,
  type MultiPolygon,
  type Position,
  type TopoCountry,
} from "@lavina/domain";
import simplify from "simplify-js";
import { feature, mesh } from "topojson-client";
import { areasOf, readAtlas, shapeOf, swiss, type Area } from "./swiss";

export type Countries = {
  outlines: Record<TopoCountry, MultiPolygon>;
  /** Every land border in the world. */
  borders: Position[][];
};

const ISO_NUMBERS = { CH: "756", FR: "250", AT: "040" };
/** Leaves out overseas France. */
const EUROPE: BBox = [-10, 40, 20, 55];
const TOLERANCE_DEG = 0.0006;

function simplified(line: Position[]): Position[] {
  return simplify(
    line.map(([x, y]) => ({ x, y })),
    TOLERANCE_DEG,
    true,
  ).map(({ x, y }) => [x, y]);
}

function nearestIndex(ring: Position[], [lon, lat]: Position): number {
  const distances = ring.map((point) =>
    Math.hypot(point[0] - lon, point[1] - lat),
  );
  return distances.indexOf(Math.min(...distances));
}

/** The two atlases differ by up to 2 km, which would leave gaps between the topo maps. */
function withExactSwissBorder(
  arcs: Position[][],
  swissArcs: number[],
): Position[][] {
  const ring = shapeOf(swiss, areasOf("country")).coordinates[0]?.[0] ?? [];
  const exactArcs = new Map<number, Position[]>();
  const corners = new Map<string, Position | undefined>();
  for (const signedIndex of swissArcs) {
    const isReversed = signedIndex < 0;
    const index = isReversed ? ~signedIndex : signedIndex;
    const arc = arcs[index] ?? [];
    const ends = [...arc.slice(0, 1), ...arc.slice(-1)];
    if (isReversed) ends.reverse();
    const [from = 0, to = 0] = ends.map((end) => nearestIndex(ring, end));
    const stretch = simplified(
      [...ring, ...ring].slice(from, to + 1 + (to < from ? ring.length : 0)),
    );
    corners.set(String(ends[0]), ring[from]);
    exactArcs.set(index, isReversed ? stretch.reverse() : stretch);
  }
  return arcs.map(
    (arc, index) =>
      exactArcs.get(index) ??
      arc.map((point, at) =>
        at === 0 || at === arc.length - 1
          ? (corners.get(String(point)) ?? point)
          : point,
      ),
  );
}

export function readCountries(): Countries {
  const atlas = readAtlas<"countries">(
    require.resolve("world-atlas/countries-50m.json"),
  );
  const areaOf = (country: TopoCountry): Area =>
    atlas.objects.countries.geometries.find(
      ({ id }) => id === ISO_NUMBERS[country],
    ) as Area;
  const arcs = feature(atlas, {
    type: "MultiLineString",
    arcs: atlas.arcs.map((_, index) => [index]),
  }).geometry.coordinates as Position[][];
  const world = {
    ...atlas,
    transform: undefined,
    arcs: withExactSwissBorder(arcs, areaOf("CH").arcs.flat(2)),
  };

  const rounded = (degrees: number): number => Number(degrees.toFixed(4));
  const outlineOf = (country: TopoCountry): MultiPolygon => ({
    type: "MultiPolygon",
    coordinates: shapeOf(world, [areaOf(country)])
      .coordinates.filter((rings) =>
        rings.flat().every(([lon, lat]) => bboxContains(EUROPE, { lat, lon })),
      )
      .map((rings) =>
        rings.map((ring) =>
          ring.map(([lon, lat]) => [rounded(lon), rounded(lat)]),
        ),
      ),
  });
  return {
    outlines: { CH: outlineOf("CH"), FR: outlineOf("FR"), AT: outlineOf("AT") },
    borders: mesh(world, world.objects.countries, (a, b) => a !== b)
      .coordinates as Position[][],
  };
}
