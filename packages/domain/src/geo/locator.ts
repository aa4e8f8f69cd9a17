import {
  bboxContains,
  bboxOfPositions,
  bboxOfShape,
  shapeContains,
  type BBox,
  type LatLon,
  type MultiPolygon,
  type Position,
} from "./shapes";

const GRID_CELLS = 32;

export type Locator<Area> = (point: LatLon) => Area | null;

/** Finds the area at a point. A grid narrows each look-up to the few areas nearby. */
export function createLocator<Area extends { polygon: MultiPolygon | null }>(
  areas: Area[],
): Locator<Area> {
  type Entry = { area: Area; shape: MultiPolygon; box: BBox };
  const entries = areas.flatMap((area): Entry[] =>
    area.polygon
      ? [{ area, shape: area.polygon, box: bboxOfShape(area.polygon) }]
      : [],
  );
  const extent = bboxOfPositions(
    entries.flatMap(({ box }): Position[] => [
      [box[0], box[1]],
      [box[2], box[3]],
    ]),
  );
  const [west, south, east, north] = extent;
  const columnOf = (lon: number): number =>
    Math.floor(((lon - west) / (east - west)) * (GRID_CELLS - 1));
  const rowOf = (lat: number): number =>
    Math.floor(((lat - south) / (north - south)) * (GRID_CELLS - 1));

  const cells = Array.from({ length: GRID_CELLS ** 2 }, (): Entry[] => []);
  for (const entry of entries) {
    const { box } = entry;
    for (let row = rowOf(box[1]); row <= rowOf(box[3]); row++) {
      for (
        let column = columnOf(box[0]);
        column <= columnOf(box[2]);
        column++
      ) {
        cells[row * GRID_CELLS + column]?.push(entry);
      }
    }
  }

  return (point) => {
    if (!bboxContains(extent, point)) return null;
    const nearby =
      cells[rowOf(point.lat) * GRID_CELLS + columnOf(point.lon)] ?? [];
    for (const { area, shape, box } of nearby) {
      if (bboxContains(box, point) && shapeContains(shape, point)) return area;
    }
    return null;
  };
}
