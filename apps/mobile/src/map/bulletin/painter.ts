import {
  bboxInView,
  getTileBBox,
  GRID_MAX_ZOOM,
  latToTileY,
  lonToTileX,
  overlapsBBox,
  type Tile,
} from "@lavina/domain";
import pLimit from "p-limit";
import type { StoreContext } from "../../lib";
import type { FileCache } from "../fileCache";
import type { Grids } from "../grids";
import { listTilesInView, type Viewport } from "../plan/viewport";
import type { PaintSpec } from "./paintSpec";
import {
  createTilePainter,
  IMAGE_DIRECTORY,
  listGridTiles,
  NO_IMAGE,
  type GridZooms,
} from "./tilePainter";

const FETCH_CONCURRENCY = 6;

type PaintRequest = {
  spec: PaintSpec;
  viewport: Viewport;
  signal: AbortSignal;
  /** Called with the state of a tile's image: once, and again if fetched grids have improved it. */
  onTile: (tile: Tile, gridZooms: GridZooms) => void;
};

export type Painter = {
  /** Resolves to whether every tile in view is painted from the finest grids. Never rejects. */
  paintView(request: PaintRequest): Promise<boolean>;
};

function listTilesFromCentre(viewport: Viewport): Tile[] {
  const { lat, lon } = viewport.camera;
  const getDistance = ({ z, x, y }: Tile): number =>
    Math.hypot(x + 0.5 - lonToTileX(lon, z), y + 0.5 - latToTileY(lat, z)) /
    2 ** z;
  return listTilesInView(viewport).sort(
    (a, b) => getDistance(a) - getDistance(b),
  );
}

/** Writes the Bulletin layer's images to the cache directory. */
export function createPainter(
  { cacheFiles, connectivity, logger }: StoreContext,
  cache: FileCache,
  grids: Grids,
): Painter {
  // An image and its tag must be written together, whichever map asks.
  const runSerially = pLimit(1);
  const limitFetches = pLimit(FETCH_CONCURRENCY);

  async function paintTiles({
    spec,
    viewport,
    signal,
    onTile,
  }: PaintRequest): Promise<boolean> {
    const paintTile = createTilePainter({ cacheFiles, cache, grids }, spec);
    const viewBBox = bboxInView(viewport.camera, viewport.size);

    /** Resolves to the grids in view that the tile's image still lacks. */
    async function updateTile(tile: Tile): Promise<Tile[]> {
      if (signal.aborted) return [];
      const gridZooms = await paintTile(tile);
      onTile(tile, gridZooms);
      return listGridTiles(tile).filter(
        (gridTile, index) =>
          gridZooms[index] !== GRID_MAX_ZOOM &&
          overlapsBBox(getTileBBox(gridTile), viewBBox),
      );
    }

    let fetchError: unknown;
    async function fetchGrid(gridTile: Tile): Promise<void> {
      if (signal.aborted) return;
      await grids
        .fetchGrid(gridTile)
        .catch((error: unknown) => (fetchError = error));
    }

    async function completeTile(tile: Tile): Promise<boolean> {
      const missingGrids = await runSerially(updateTile, tile);
      if (missingGrids.length === 0) return true;
      if (!connectivity.isConnected()) return false;
      await limitFetches.map(missingGrids, fetchGrid);
      return (await runSerially(updateTile, tile)).length === 0;
    }

    await runSerially(() =>
      cache.pruneDirectory(IMAGE_DIRECTORY, spec.forecastKey),
    );
    let paintError: unknown;
    const results = await Promise.all(
      listTilesFromCentre(viewport).map((tile) =>
        completeTile(tile).catch((error: unknown) => {
          paintError = error;
          // An image that was reported earlier is now purged or truncated.
          onTile(tile, NO_IMAGE);
        }),
      ),
    );
    if (fetchError) logger.warn("Grid download failed", fetchError);
    if (paintError) throw paintError;
    return results.every(Boolean);
  }

  return {
    async paintView(request) {
      try {
        return await paintTiles(request);
      } catch (error) {
        logger.error("Painting the Bulletin layer failed", error);
        return false;
      } finally {
        await cache.saveIndex();
      }
    },
  };
}
