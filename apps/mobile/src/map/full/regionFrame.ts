import {
  bboxOfShape,
  innerPoint,
  shapeContains,
  type BBox,
  type MapCamera,
  type MultiPolygon,
} from "@lavina/domain";
import { PAINT_MIN_ZOOM } from "../bulletin/tilePainter";

/** The camera's centre lies up to this share of a frame's size south of the frame's centre. */
const CENTRE_MARGIN_SHARE = 0.06;

/** A box around the region whose centre lies well inside it, so that the chip names this region. */
export function getRegionFrame(polygon: MultiPolygon): BBox {
  const bbox = bboxOfShape(polygon);
  const [west, south, east, north] = bbox;
  const marginDeg = CENTRE_MARGIN_SHARE * Math.max(east - west, north - south);
  const isCentreInside = [0, marginDeg].every((offset) =>
    shapeContains(polygon, {
      lat: (south + north) / 2 - offset,
      lon: (west + east) / 2,
    }),
  );
  if (isCentreInside) return bbox;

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
