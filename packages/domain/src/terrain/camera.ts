import {
  latToTileY,
  lonToTileX,
  tileXToLon,
  tileYToLat,
  type BBox,
  type LatLon,
} from "../geo";
import { tileSideM } from "../tiles";

/** Both map views draw a tile this wide at a whole zoom level. */
const TILE_SIZE_PT = 256;

/** Looks straight down, with north up. The zoom may be fractional. */
export type MapCamera = LatLon & { zoom: number };
export type ViewSize = { width: number; height: number };
/** In points from the view's top left corner. */
export type ViewPoint = { x: number; y: number };

export function getMetresPerPoint({ lat, zoom }: MapCamera): number {
  return tileSideM(lat, zoom) / TILE_SIZE_PT;
}

export function coordinateAt(
  { lat, lon, zoom }: MapCamera,
  { width, height }: ViewSize,
  { x, y }: ViewPoint,
): LatLon {
  const tileX = lonToTileX(lon, zoom) + (x - width / 2) / TILE_SIZE_PT;
  const tileY = latToTileY(lat, zoom) + (y - height / 2) / TILE_SIZE_PT;
  return { lat: tileYToLat(tileY, zoom), lon: tileXToLon(tileX, zoom) };
}

export function viewPointOf(
  camera: MapCamera,
  { width, height }: ViewSize,
  { lat, lon }: LatLon,
): ViewPoint {
  const { zoom } = camera;
  const tilesEast = lonToTileX(lon, zoom) - lonToTileX(camera.lon, zoom);
  const tilesSouth = latToTileY(lat, zoom) - latToTileY(camera.lat, zoom);
  return {
    x: width / 2 + tilesEast * TILE_SIZE_PT,
    y: height / 2 + tilesSouth * TILE_SIZE_PT,
  };
}

export function bboxInView(camera: MapCamera, size: ViewSize): BBox {
  const northWest = coordinateAt(camera, size, { x: 0, y: 0 });
  const southEast = coordinateAt(camera, size, {
    x: size.width,
    y: size.height,
  });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** The closest camera, up to `maxZoom`, that shows the whole box. */
export function cameraFraming(
  [west, south, east, north]: BBox,
  { width, height }: ViewSize,
  maxZoom: number,
): MapCamera {
  const top = latToTileY(north, 0);
  const bottom = latToTileY(south, 0);
  const worldSizePt = Math.min(
    Math.max(width, 1) / (lonToTileX(east, 0) - lonToTileX(west, 0)),
    Math.max(height, 1) / (bottom - top),
  );
  return {
    lat: tileYToLat((top + bottom) / 2, 0),
    lon: (west + east) / 2,
    zoom: Math.min(Math.log2(worldSizePt / TILE_SIZE_PT), maxZoom),
  };
}
