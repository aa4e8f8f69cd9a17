import {
  fillTemplate,
  getAncestorTile,
  getTileKey,
  GRID_MAX_ZOOM,
  memoizeByIdentity,
  type ElevationGrid,
  type Tile,
} from "@lavina/domain";
import type { TileFiles } from "../../providers";
import type { FileCache } from "../fileCache";
import type { Grids } from "../grids";
import { classifyGrid } from "./classifyGrid";
import { drawTile } from "./drawTile";
import type { PaintSpec } from "./paintSpec";

export const PAINT_MIN_ZOOM = 13;
export const IMAGE_DIRECTORY = "bulletin";
/** The zoom that is recorded for a part of an image that has no grid. */
export const NO_GRID = 0;

/** For each of `listGridTiles(tile)`, the zoom of the grid that it was painted from. */
export type GridZooms = number[];

export const NO_IMAGE: GridZooms = [];

/**
 * Paints a tile from the grids on the phone, unless its cached image is as good.
 * Resolves to the same array for as long as the image is not written again.
 */
export type TilePainter = (tile: Tile) => Promise<GridZooms>;

export function getImageTemplate({
  forecastKey,
  problemType,
}: PaintSpec): string {
  return `${IMAGE_DIRECTORY}/${forecastKey}/${problemType ?? "all"}/{z}/{x}/{y}.png`;
}

/** The finest grids that cover a tile: four at zoom 13, and otherwise one. */
export function listGridTiles(tile: Tile): Tile[] {
  if (tile.z >= GRID_MAX_ZOOM) return [getAncestorTile(tile, GRID_MAX_ZOOM)];
  return [0, 1].flatMap((down) =>
    [0, 1].map((across) => ({
      z: GRID_MAX_ZOOM,
      x: 2 * tile.x + across,
      y: 2 * tile.y + down,
    })),
  );
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

type LoadedGrid = { tile: Tile; grid: ElevationGrid };
type Dependencies = { cacheFiles: TileFiles; cache: FileCache; grids: Grids };

/** The painter keeps the grids that it has loaded, so it is made anew for each view. */
export function createTilePainter(
  { cacheFiles, cache, grids }: Dependencies,
  spec: PaintSpec,
): TilePainter {
  const loadedByKey = new Map<string, LoadedGrid>();
  const classifyLoaded = memoizeByIdentity(({ tile, grid }: LoadedGrid) => ({
    tile,
    classes: classifyGrid(tile, grid, spec.regions),
  }));

  async function loadGrid(tile: Tile): Promise<LoadedGrid | undefined> {
    const key = getTileKey(tile);
    const grid = loadedByKey.has(key) ? null : await grids.readGrid(tile);
    if (grid) loadedByKey.set(key, { tile, grid });
    return loadedByKey.get(key);
  }

  async function paintTile(tile: Tile): Promise<GridZooms> {
    const path = fillTemplate(getImageTemplate(spec), tile);
    const gridTiles = listGridTiles(tile);
    const cachedZooms = (await cache.getTag(path)) ?? NO_IMAGE;
    if (gridTiles.every((_, index) => cachedZooms[index] === GRID_MAX_ZOOM))
      return cachedZooms;

    const sources: (LoadedGrid | undefined)[] = [];
    for (const gridTile of gridTiles) {
      // An area that ends at zoom 13 has no finer grids.
      sources.push(
        (await loadGrid(gridTile)) ??
          (await loadGrid(getAncestorTile(gridTile, PAINT_MIN_ZOOM))),
      );
    }
    const zooms = sources.map((source) => source?.tile.z ?? NO_GRID);
    if (zooms.every((zoom, index) => zoom <= (cachedZooms[index] ?? NO_GRID)))
      return cachedZooms;

    const coarsestFirst = sources
      .filter((source) => source !== undefined)
      .sort((a, b) => a.tile.z - b.tile.z);
    const classified = [...new Set(coarsestFirst)].map(classifyLoaded);
    await cacheFiles.write(path, drawTile(tile, classified));
    await cache.addFile(path, zooms);
    await yieldToEventLoop();
    return zooms;
  }

  return paintTile;
}
