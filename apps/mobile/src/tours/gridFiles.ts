import {
  getGridPath,
  getTourGridPath,
  listTiles,
  type AnalysisInputs,
  type ElevationGrid,
  type TileSet,
} from "@lavina/domain";
import { decodeGrid } from "@lavina/institute";
import pLimit from "p-limit";
import type { StoreContext } from "../lib";
import { downloadGrid } from "../map";

const PARALLEL_DOWNLOAD_COUNT = 3;

async function readGridFile(
  { tileFiles, logger }: StoreContext,
  path: string,
): Promise<ElevationGrid | null> {
  try {
    const bytes = await tileFiles.read(path);
    return bytes && decodeGrid(bytes);
  } catch (error) {
    logger.warn("Grid file read failed", error);
    return null;
  }
}

/** An offline area's grid serves until the tour has its own copy, which outlives the area. */
export async function readTourGrids(
  context: StoreContext,
  gridTiles: TileSet,
): Promise<Pick<AnalysisInputs, "getGrid" | "hasAllGrids">> {
  const grids = new Map<string, ElevationGrid>();
  let hasAllGrids = true;
  for (const tile of listTiles(gridTiles)) {
    const path = getTourGridPath(tile);
    const tourGrid = await readGridFile(context, path);
    if (!tourGrid) hasAllGrids = false;
    const grid = tourGrid ?? (await readGridFile(context, getGridPath(tile)));
    if (grid) grids.set(path, grid);
  }
  return {
    getGrid:
      grids.size > 0
        ? (tile) => grids.get(getTourGridPath(tile)) ?? null
        : null,
    hasAllGrids,
  };
}

/** All grid files have the same size, so only one is read. */
export async function measureTourGridBytes(
  { tileFiles }: StoreContext,
  gridTiles: TileSet,
): Promise<number> {
  const storedPaths: string[] = [];
  for (const path of listTiles(gridTiles).map(getTourGridPath))
    if (await tileFiles.exists(path)) storedPaths.push(path);
  const [firstPath] = storedPaths;
  const file = firstPath ? await tileFiles.read(firstPath) : null;
  return storedPaths.length * (file?.length ?? 0);
}

/** Skips the grids that are already stored, and starts no further one after a failure. */
export async function downloadTourGrids(
  context: StoreContext,
  gridTiles: TileSet,
  signal: AbortSignal,
): Promise<void> {
  const { institute, tileFiles } = context;
  const limit = pLimit(PARALLEL_DOWNLOAD_COUNT);
  await limit.map(listTiles(gridTiles), async (tile) => {
    const path = getTourGridPath(tile);
    if (await readGridFile(context, path)) return;
    try {
      await downloadGrid(institute, { tile, files: tileFiles, path, signal });
    } catch (error) {
      limit.clearQueue();
      throw error;
    }
  });
}
