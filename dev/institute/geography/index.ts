import {
  lonShrink,
  type LatLon,
  type MultiPolygon,
  type RegionShape,
} from "@lavina/domain";
import simplify from "simplify-js";
import places from "./places.json";
import { areasOf, shapeOf, swiss, type Area, type Swiss } from "./swiss";

/** `part` is the part of the country, which is the first digit of an SLF region id. */
export type Place = LatLon & { name: string; part: number };
export type SampleRegion = RegionShape & Place;

export const PARTS = { valais: 4, grisons: 5, ticino: 6, jura: 8, plateau: 9 };

const KM_PER_DEGREE = 111.2;
const JURA_REACH_KM = 12;
/** In the topology's own steps of about 8 m. It leaves about as many points as SLF's regions have. */
const REGION_TOLERANCE = 25;

const JURA = places.filter((place) => place.part === PARTS.jura);
const ALPS = places.filter((place) => place.part !== PARTS.jura);
const LOWLANDS: Place[] = [
  { name: "Plateau romand", lat: 46.6, lon: 6.6, part: PARTS.plateau },
  { name: "Berner Mittelland", lat: 47.0, lon: 7.45, part: PARTS.plateau },
  { name: "Nordwestschweiz", lat: 47.45, lon: 7.65, part: PARTS.plateau },
  { name: "Östliches Mittelland", lat: 47.45, lon: 8.7, part: PARTS.plateau },
];

/** Arcs are simplified rather than rings, so that neighbours keep one border. */
function simplified(topology: Swiss): Swiss {
  const arcs = topology.arcs.map((deltas) => {
    let [x, y] = [0, 0];
    const points = simplify(
      deltas.map(([dx = 0, dy = 0]) => ({ x: (x += dx), y: (y += dy) })),
      REGION_TOLERANCE,
    );
    return points.map((point, index) => [
      point.x - (points[index - 1]?.x ?? 0),
      point.y - (points[index - 1]?.y ?? 0),
    ]);
  });
  return { ...topology, arcs };
}

function distanceKm(a: LatLon, b: LatLon): number {
  return (
    Math.hypot(a.lat - b.lat, (a.lon - b.lon) * lonShrink(a.lat)) *
    KM_PER_DEGREE
  );
}

function nearest(candidates: Place[], point: LatLon): Place {
  return candidates.reduce((best, next) =>
    distanceKm(next, point) < distanceKm(best, point) ? next : best,
  );
}

function placeFor(point: LatLon): Place {
  if (
    point.lon > 6.78 &&
    point.lat < 47.33 &&
    point.lat < 46.52 + 0.335 * (point.lon - 6.85)
  )
    return nearest(ALPS, point);
  const inJura = nearest(JURA, point);
  return distanceKm(inJura, point) <= JURA_REACH_KM
    ? inJura
    : nearest(LOWLANDS, point);
}

function centreOf(shape: MultiPolygon): LatLon {
  const points = shape.coordinates.flat(2);
  const mean = (axis: 0 | 1): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { lon: mean(0), lat: mean(1) };
}

const coarse = simplified(swiss);

/** Each municipality goes to the nearest named place, and those of one place merge into a region. */
function makeRegions(): SampleRegion[] {
  const members = new Map<Place, Area[]>(
    [...places, ...LOWLANDS].map((place) => [place, []]),
  );
  for (const area of areasOf("municipalities"))
    members.get(placeFor(centreOf(shapeOf(swiss, [area]))))?.push(area);
  return [...members].flatMap(([place, areas], index) =>
    areas.length > 0
      ? [
          {
            ...place,
            id: `CH-${place.part * 1000 + index + 1}`,
            polygon: shapeOf(coarse, areas),
          },
        ]
      : [],
  );
}

export const sampleRegions = makeRegions();
export const overviewLakes = areasOf("lakes").map((lake) =>
  shapeOf(coarse, [lake]),
);
