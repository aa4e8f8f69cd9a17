import {
  bboxInView,
  listTiles,
  tilesOfBBox,
  type BBox,
  type MapCamera,
  type Tile,
  type ViewSize,
} from "@lavina/domain";

export type Viewport = { camera: MapCamera; size: ViewSize };

/** Between two zoom levels a map view may draw either, so the tiles of both count. */
export function listTilesInView({ camera, size }: Viewport): Tile[] {
  const { zoom } = camera;
  return listTiles(
    tilesOfBBox(bboxInView(camera, size), Math.floor(zoom), Math.ceil(zoom)),
  );
}

/** The view and one screen beyond each edge, which is as far as one drag can go. */
export function getSurroundings({ camera, size }: Viewport): BBox {
  return bboxInView(camera, { width: 3 * size.width, height: 3 * size.height });
}
