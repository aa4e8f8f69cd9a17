import {
  bboxOfPositions,
  innerPoint,
  lonShrink,
  METRES_PER_DEGREE_LAT,
  type LatLon,
  type MultiPolygon,
  type RegionShape,
} from "@lavina/domain";
import type { Size } from "../../hooks";
import { toView, WHOLE_COUNTRY, type Camera, type Point } from "./camera";

const MARGIN = 6;

/** `anchor` is where a label has most room, and `clearance` how far the nearest border is from it. */
export type Outline = {
  id: string;
  polygon: MultiPolygon;
  path: string;
  anchor: Point;
  clearance: number;
};

/** The country fitted into a view, before any zoom. */
export type FittedMap = {
  extent: Size;
  outlines: Outline[];
  project: (place: LatLon) => Point;
  unproject: (point: Point) => LatLon;
  pathOf: (shape: MultiPolygon, camera?: Camera) => string;
};

export function fitMap(shapes: RegionShape[], view: Size): FittedMap {
  const [west, south, east, north] = bboxOfPositions(
    shapes.flatMap((shape) => shape.polygon.coordinates.flat(2)),
  );
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const shrink = lonShrink(centre.lat);
  const perLat = Math.min(
    (view.width - 2 * MARGIN) / ((east - west) * shrink),
    (view.height - 2 * MARGIN) / (north - south),
  );
  const perLon = perLat * shrink;

  const project = ({ lat, lon }: LatLon): Point => ({
    x: (lon - centre.lon) * perLon,
    y: (centre.lat - lat) * perLat,
  });
  const vertex = ({ x, y }: Point): string =>
    `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
  const pathOf = (shape: MultiPolygon, camera = WHOLE_COUNTRY): string =>
    shape.coordinates
      .flat()
      .map(
        (ring) =>
          `M${ring.map(([lon, lat]) => vertex(toView(project({ lat, lon }), camera))).join("L")}z`,
      )
      .join("");

  return {
    extent: { width: (east - west) * perLon, height: (north - south) * perLat },
    outlines: shapes.map(({ id, polygon }) => {
      const inner = innerPoint(polygon);
      return {
        id,
        polygon,
        path: pathOf(polygon),
        anchor: project(inner),
        clearance: (inner.clearanceM / METRES_PER_DEGREE_LAT) * perLat,
      };
    }),
    project,
    unproject: ({ x, y }) => ({
      lon: centre.lon + x / perLon,
      lat: centre.lat - y / perLat,
    }),
    pathOf,
  };
}
