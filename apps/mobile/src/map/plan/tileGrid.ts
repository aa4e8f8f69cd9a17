import {
  bboxInView,
  latToTileY,
  lonToTileX,
  tileXToLon,
  tileYToLat,
  type BBox,
  type MapCamera,
  type ViewSize,
} from "@lavina/domain";

export type TileTest = (z: number, x: number, y: number) => boolean;

/** `right` and `bottom` are the first column and row beyond the block. */
type Block = { left: number; top: number; right: number; bottom: number };

function blockInView(camera: MapCamera, size: ViewSize, z: number): Block {
  const [west, south, east, north] = bboxInView(camera, size);
  return {
    left: Math.floor(lonToTileX(west, z)),
    top: Math.floor(latToTileY(north, z)),
    right: Math.ceil(lonToTileX(east, z)),
    bottom: Math.ceil(latToTileY(south, z)),
  };
}

/** Between two zoom levels a map view may draw either, so the tiles of both count. */
export function someTileInView(
  camera: MapCamera,
  size: ViewSize,
  test: TileTest,
): boolean {
  for (let z = Math.floor(camera.zoom); z <= Math.ceil(camera.zoom); z++) {
    const { left, top, right, bottom } = blockInView(camera, size, z);
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) if (test(z, x, y)) return true;
    }
  }
  return false;
}

/** The tiles in view that pass the test, merged into a few rectangles that do not overlap. */
export function rectanglesInView(
  camera: MapCamera,
  size: ViewSize,
  test: TileTest,
): BBox[] {
  const z = Math.ceil(camera.zoom);
  const view = blockInView(camera, size, z);
  const blocks: Block[] = [];
  for (let y = view.top; y < view.bottom; y++) {
    for (let x = view.left; x < view.right; x++) {
      const left = x;
      while (x < view.right && test(z, x, y)) x++;
      if (x === left) continue;
      const above = blocks.find(
        (block) =>
          block.bottom === y && block.left === left && block.right === x,
      );
      if (above) above.bottom++;
      else blocks.push({ left, top: y, right: x, bottom: y + 1 });
    }
  }
  return blocks.map(({ left, top, right, bottom }) => [
    tileXToLon(left, z),
    tileYToLat(bottom, z),
    tileXToLon(right, z),
    tileYToLat(top, z),
  ]);
}
