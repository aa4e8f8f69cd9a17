import type { FailureCause, LatLon, TerrainReading } from "@lavina/domain";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { createQuery } from "../../lib";
import { useServices } from "../../providers";
import { useMapStore } from "../store";

export type TerrainAnswer =
  | { status: "loading" }
  | { status: "outside" }
  | { status: "failed"; cause: FailureCause }
  /** `cellSizeM` is given when the reading is from a downloaded grid. */
  | { status: "known"; reading: TerrainReading & { cellSizeM?: number } };

/** A downloaded grid answers at once, and the institute's finer model replaces it if it answers too. */
export function useTerrainAt(point: LatLon): TerrainAnswer {
  const { institute, logger } = useServices();
  const { heldTiles, reach } = useMapStore();
  const recoveries = useStore(reach, (state) => state.recoveries);

  // Each point has requests of its own, so a late answer cannot land on the next one.
  const queries = useMemo(
    () => ({
      model: createQuery<TerrainReading | null>({
        logger,
        fetchValue: (_, signal) => institute.getTerrainAt(point, { signal }),
      }),
      grid: createQuery({
        logger,
        fetchValue: async () => heldTiles.getState()?.terrainAt(point),
      }),
    }),
    [institute, logger, heldTiles, point],
  );
  useEffect(() => {
    void queries.grid.refresh();
    return () => void queries.model.clear();
  }, [queries]);
  useEffect(() => void queries.model.refresh(), [queries, recoveries]);

  const model = useStore(queries.model);
  const grid = useStore(queries.grid);
  const reading = model.cached?.value ?? grid.cached?.value;
  if (reading) return { status: "known", reading };
  if (model.cached) return { status: "outside" };
  return model.failure && !grid.isRefreshing
    ? { status: "failed", cause: model.failure }
    : { status: "loading" };
}
