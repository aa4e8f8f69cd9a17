import {
  bboxOfShape,
  innerPoint,
  type BBox,
  type MapCamera,
  type MultiPolygon,
} from "@lavina/domain";
import { PAINT_MIN_ZOOM } from "../bulletin/tilePainter";

/** A box around the region whose centre lies well inside it, so that the chip names this region. */
export function getRegionFrame(polygon: MultiPolygon): BBox {
  const [west, south, east, north] = bboxOfShape(polygon);
  const { lat, lon } = innerPoint(polygon);
  const halfWidth = Math.max(lon - west, east - lon);
  const halfHeight = Math.max(lat - south, north - lat);
  return [lon - halfWidth, lat - halfHeight, lon + halfWidth, lat + halfHeight];
}

/** The middle of the region, close enough for its slopes to be painted. */
export function getRegionCloseUp(polygon: MultiPolygon): MapCamera {
  const { lat, lon } = innerPoint(polygon);
  return { lat, lon, zoom: PAINT_MIN_ZOOM };
}
