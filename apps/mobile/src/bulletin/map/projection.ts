import {
  bboxOfPositions,
  bboxOfShape,
  lonShrink,
  memoizeByIdentity,
  mergeRegions,
  METRES_PER_DEGREE_LAT,
  type BBox,
  type LatLon,
  type MultiPolygon,
  type Position,
  type Region,
} from "@lavina/domain";
import type { Size } from "../../hooks";
import type { Camera, Point } from "./camera";

// Map units are fixed, so a region's path is the same for every view and zoom. One is 28 m.
const ORIGIN = { lat: 46.8, lon: 8.2 };
const UNITS_PER_DEGREE_LAT = 4000;
const UNITS_PER_DEGREE_LON = UNITS_PER_DEGREE_LAT * lonShrink(ORIGIN.lat);
export const UNITS_PER_METRE = UNITS_PER_DEGREE_LAT / METRES_PER_DEGREE_LAT;

/** A rectangle around its centre. */
export type Box = Point & Size;

export function project({ lat, lon }: LatLon): Point {
  return {
    x: (lon - ORIGIN.lon) * UNITS_PER_DEGREE_LON,
    y: (ORIGIN.lat - lat) * UNITS_PER_DEGREE_LAT,
  };
}

export function unproject({ x, y }: Point): LatLon {
  return {
    lon: ORIGIN.lon + x / UNITS_PER_DEGREE_LON,
    lat: ORIGIN.lat - y / UNITS_PER_DEGREE_LAT,
  };
}

function formatPath(
  shape: MultiPolygon,
  formatPoint: (point: Point) => string,
): string {
  const formatPosition = (position: Position): string =>
    formatPoint(project({ lon: position[0], lat: position[1] }));
  return shape.coordinates
    .flat()
    .map((ring) => `M${ring.map(formatPosition).join("L")}z`)
    .join("");
}

/** An SVG path in map units. */
export const getMapPath = memoizeByIdentity((shape: MultiPolygon) =>
  formatPath(shape, ({ x, y }) => `${Math.round(x)} ${Math.round(y)}`),
);

/**
 * An SVG path in the view's points, which a pattern needs. Inside a scaled group, iOS leaves a
 * pattern unscaled and Android enlarges its few pixels: both give a flat tint.
 */
export function getViewPath(shape: MultiPolygon, camera: Camera): string {
  const round = (value: number): number => Math.round(value * 8) / 8;
  return formatPath(
    shape,
    ({ x, y }) =>
      `${round(x * camera.zoom + camera.x)} ${round(y * camera.zoom + camera.y)}`,
  );
}

export function formatTransform({ x, y, zoom }: Camera): string {
  return `translate(${x} ${y}) scale(${zoom})`;
}

/** The props of an `Svg` whose origin is its centre. */
export function getSvgFrame({
  width,
  height,
}: Size): Size & { viewBox: string } {
  return {
    width,
    height,
    viewBox: `${-width / 2} ${-height / 2} ${width} ${height}`,
  };
}

export const getCountryPath = memoizeByIdentity((regions: Region[]) =>
  getMapPath(mergeRegions(regions)),
);

const getBBox = memoizeByIdentity(bboxOfShape);

function getCorners([west, south, east, north]: BBox): Position[] {
  return [
    [west, south],
    [east, north],
  ];
}

/** The bounding box of the regions that have a shape, in map units. */
export function getBounds(regions: Region[]): Box {
  const [west, south, east, north] = bboxOfPositions(
    regions.flatMap(({ polygon }) =>
      polygon ? getCorners(getBBox(polygon)) : [],
    ),
  );
  return {
    ...project({ lat: (south + north) / 2, lon: (west + east) / 2 }),
    width: (east - west) * UNITS_PER_DEGREE_LON,
    height: (north - south) * UNITS_PER_DEGREE_LAT,
  };
}
