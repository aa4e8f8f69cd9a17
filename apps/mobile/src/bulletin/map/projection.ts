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
import { toView, type Camera, type Point } from "./camera";

// Map units are fixed, so a region's path is the same for every view and zoom. One is 28 m.
const ORIGIN = { lat: 46.8, lon: 8.2 };
const UNITS_PER_DEGREE_LAT = 4000;
const UNITS_PER_DEGREE_LON = UNITS_PER_DEGREE_LAT * lonShrink(ORIGIN.lat);
export const UNITS_PER_METRE = UNITS_PER_DEGREE_LAT / METRES_PER_DEGREE_LAT;
const STEPS_PER_POINT = 8;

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

/** A launch formats thousands of positions, so the loop calls and allocates as little as it can. */
function formatPath(
  shape: MultiPolygon,
  camera: Camera,
  stepsPerUnit: number,
): string {
  const origin = toView(project({ lat: 0, lon: 0 }), camera);
  const xPerDegree = UNITS_PER_DEGREE_LON * camera.zoom;
  const yPerDegree = -UNITS_PER_DEGREE_LAT * camera.zoom;
  let path = "";
  for (const ring of shape.coordinates.flat()) {
    const values: number[] = [];
    for (const position of ring) {
      const x = origin.x + position[0] * xPerDegree;
      const y = origin.y + position[1] * yPerDegree;
      values.push(
        Math.round(x * stepsPerUnit) / stepsPerUnit,
        Math.round(y * stepsPerUnit) / stepsPerUnit,
      );
    }
    path += `M${values.join(" ")}z`;
  }
  return path;
}

/** An SVG path in whole map units. */
export const getMapPath = memoizeByIdentity((shape: MultiPolygon) =>
  formatPath(shape, { x: 0, y: 0, zoom: 1 }, 1),
);

/**
 * An SVG path in the view's points, which a pattern needs. Inside a scaled group, iOS leaves a
 * pattern unscaled and Android enlarges its few pixels: both give a flat tint.
 */
export function getViewPath(shape: MultiPolygon, camera: Camera): string {
  return formatPath(shape, camera, STEPS_PER_POINT);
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

export function getMergedPath(regions: Region[]): string {
  return getMapPath(mergeRegions(regions));
}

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
