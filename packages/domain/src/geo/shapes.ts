import polylabel from "polylabel";

export type LatLon = { lat: number; lon: number };
export type BBox = [west: number, south: number, east: number, north: number];
export type Position = [lon: number, lat: number];

/** GeoJSON: each polygon is an outer ring followed by its holes. */
export type MultiPolygon = {
  type: "MultiPolygon";
  coordinates: Position[][][];
};

export const METRES_PER_DEGREE_LAT = 111_200;
const INNER_POINT_PRECISION_M = 250;

/** How much shorter a degree of longitude is than one of latitude. */
export function lonShrink(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** On a flat earth, which is quick and close enough between neighbouring points. */
export function stepLengthM(from: LatLon, to: LatLon): number {
  const north = to.lat - from.lat;
  const east = (to.lon - from.lon) * lonShrink((from.lat + to.lat) / 2);
  return Math.sqrt(north * north + east * east) * METRES_PER_DEGREE_LAT;
}

function extendBBox(box: BBox, positions: Position[]): BBox {
  for (const position of positions) {
    const lon = position[0];
    const lat = position[1];
    if (lon < box[0]) box[0] = lon;
    if (lat < box[1]) box[1] = lat;
    if (lon > box[2]) box[2] = lon;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}

export function bboxOfPositions(positions: Position[]): BBox {
  return extendBBox([Infinity, Infinity, -Infinity, -Infinity], positions);
}

export function bboxOfShape(shape: MultiPolygon): BBox {
  const rings = shape.coordinates.flat();
  return rings.reduce(extendBBox, bboxOfPositions([]));
}

export function bboxContains(box: BBox, { lat, lon }: LatLon): boolean {
  return lon >= box[0] && lat >= box[1] && lon <= box[2] && lat <= box[3];
}

function ringContains(ring: Position[], lon: number, lat: number): boolean {
  let previous = ring[ring.length - 1];
  if (!previous) return false;
  let isInside = false;
  let isNorth = previous[1] > lat;
  for (const next of ring) {
    if (next[1] > lat !== isNorth) {
      isNorth = !isNorth;
      const along = (lat - next[1]) / (previous[1] - next[1]);
      if (lon < next[0] + along * (previous[0] - next[0])) isInside = !isInside;
    }
    previous = next;
  }
  return isInside;
}

export function shapeContains(
  shape: MultiPolygon,
  { lat, lon }: LatLon,
): boolean {
  for (const rings of shape.coordinates) {
    let isInside = false;
    for (const ring of rings) {
      if (ringContains(ring, lon, lat)) isInside = !isInside;
    }
    if (isInside) return true;
  }
  return false;
}

export type InnerPoint = LatLon & { clearanceM: number };

/** The point furthest from the shape's edge. A centroid can lie outside a bent valley. */
export function innerPoint(
  shape: MultiPolygon,
  precisionM = INNER_POINT_PRECISION_M,
): InnerPoint {
  const metresPerLon = lonShrink(bboxOfShape(shape)[1]) * METRES_PER_DEGREE_LAT;
  const toMetres = ([lon, lat]: Position): number[] => [
    lon * metresPerLon,
    lat * METRES_PER_DEGREE_LAT,
  ];
  const pole = shape.coordinates
    .map((rings) =>
      polylabel(
        rings.map((ring) => ring.map(toMetres)),
        precisionM,
      ),
    )
    .reduce((best, next) => (next.distance > best.distance ? next : best));
  return {
    lat: pole[1] / METRES_PER_DEGREE_LAT,
    lon: pole[0] / metresPerLon,
    clearanceM: pole.distance,
  };
}
