import type { FailureCause, LatLon, TerrainReading } from "@lavina/domain";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { createRemote } from "../../lib";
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
  const { institute } = useServices();
  const { heldTiles, reach } = useMapStore();
  const recoveries = useStore(reach, (state) => state.recoveries);

  // Each point has requests of its own, so a late answer cannot land on the next one.
  const remotes = useMemo(
    () => ({
      model: createRemote<TerrainReading | null>(null, (_, signal) =>
        institute.getTerrainAt(point, { signal }),
      ),
      grid: createRemote(null, async () =>
        heldTiles.getState()?.terrainAt(point),
      ),
    }),
    [institute, heldTiles, point],
  );
  useEffect(() => {
    void remotes.grid.refresh();
    return () => void remotes.model.clear();
  }, [remotes]);
  useEffect(() => void remotes.model.refresh(), [remotes, recoveries]);

  const model = useStore(remotes.model);
  const grid = useStore(remotes.grid);
  const reading = model.held?.value ?? grid.held?.value;
  if (reading) return { status: "known", reading };
  if (model.held) return { status: "outside" };
  return model.failure && !grid.isRefreshing
    ? { status: "failed", cause: model.failure }
    : { status: "loading" };
}
