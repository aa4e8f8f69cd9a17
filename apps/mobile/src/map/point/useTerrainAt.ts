import {
  AREA_MIN_ZOOM,
  GRID_MAX_ZOOM,
  GRID_SIDE_CELLS,
  locateCell,
  readCell,
  tileSideM,
  type FailureCause,
  type LatLon,
  type TerrainCell,
  type TerrainReading,
} from "@lavina/domain";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { createQuery } from "../../lib";
import { useServices } from "../../providers";
import { PAINT_MIN_ZOOM } from "../bulletin/tilePainter";
import type { Grids } from "../grids";
import { useMapStore } from "../store";

export type PointCell = Omit<TerrainCell, "aspectDeg"> & { sizeM: number };

export type KnownTerrain = {
  status: "known";
  /** From the institute's finer model once that has answered, and until then from `cell`. */
  reading: TerrainReading;
  /** The grid cell that the Bulletin layer paints. */
  cell: PointCell | null;
  isCellLoading: boolean;
};

export type TerrainAnswer =
  | { status: "loading" }
  | { status: "outside" }
  | { status: "failed"; cause: FailureCause }
  | KnownTerrain;

async function readFinestCell(
  grids: Grids,
  point: LatLon,
): Promise<PointCell | null> {
  for (let zoom = GRID_MAX_ZOOM; zoom >= AREA_MIN_ZOOM; zoom--) {
    const { tile, index } = locateCell(point, zoom);
    const grid = await grids.readGrid(tile);
    const cell = grid && readCell(grid, index);
    if (!cell) continue;
    // A coarser cell spans several slopes, which may face any way.
    const aspect = zoom >= PAINT_MIN_ZOOM ? cell.aspect : null;
    return {
      ...cell,
      aspect,
      sizeM: tileSideM(point.lat, zoom) / GRID_SIDE_CELLS,
    };
  }
  return null;
}

async function fetchFinestCell(
  grids: Grids,
  point: LatLon,
): Promise<PointCell | null> {
  const { tile } = locateCell(point, GRID_MAX_ZOOM);
  if (!(await grids.readGrid(tile))) await grids.fetchGrid(tile);
  return readFinestCell(grids, point);
}

/** A grid on the phone answers at once, and the institute refines that if it can be reached. */
export function useTerrainAt(point: LatLon): TerrainAnswer {
  const { institute, logger } = useServices();
  const { grids, server } = useMapStore();
  const recoveryCount = useStore(server, (state) => state.recoveryCount);

  // Each point has requests of its own, so a late answer cannot land on the next one.
  const queries = useMemo(
    () => ({
      model: createQuery<TerrainReading | null>({
        logger,
        fetchValue: (_, signal) => institute.getTerrainAt(point, { signal }),
      }),
      stored: createQuery({
        logger,
        fetchValue: () => readFinestCell(grids, point),
      }),
      fetched: createQuery({
        logger,
        fetchValue: () => fetchFinestCell(grids, point),
      }),
    }),
    [institute, logger, grids, point],
  );
  useEffect(() => {
    void queries.stored.refresh();
    return () => void queries.model.clear();
  }, [queries]);
  useEffect(() => {
    void queries.model.refresh();
    void queries.fetched.refresh();
  }, [queries, recoveryCount]);

  const model = useStore(queries.model);
  const stored = useStore(queries.stored);
  const fetched = useStore(queries.fetched);
  const cell = fetched.cached?.value ?? stored.cached?.value ?? null;
  const reading = model.cached?.value ?? cell;
  if (reading)
    return {
      status: "known",
      reading,
      cell,
      isCellLoading: !cell && fetched.isBusy,
    };
  if (model.cached) return { status: "outside" };
  return model.failure && !stored.isRefreshing
    ? { status: "failed", cause: model.failure }
    : { status: "loading" };
}
