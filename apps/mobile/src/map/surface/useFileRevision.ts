import { collectTiles, getDownloadedLayers } from "@lavina/domain";
import { useEffect, useMemo, useState } from "react";
import { useIsInView } from "../../hooks";
import type { MapSources } from "../plan/sources";
import { listTilesInView, type Viewport } from "../plan/viewport";
import { useMapStore } from "../store";

/**
 * A number that rises when files in view are added or removed. It is null until those files have
 * been checked for the first time, and while one of their tiles lacks its slope file.
 */
export function useFileRevision(
  { downloaded }: MapSources,
  viewport: Viewport,
): number | null {
  const { downloads } = useMapStore();
  const isInView = useIsInView();
  const tiles = useMemo(() => listTilesInView(viewport), [viewport]);

  const [loaded, setLoaded] = useState({ downloaded, revision: 0 });
  const hasChanged = tiles.some(
    (tile) =>
      getDownloadedLayers(downloaded, tile).join() !==
      getDownloadedLayers(loaded.downloaded, tile).join(),
  );
  if (hasChanged) setLoaded({ downloaded, revision: loaded.revision + 1 });

  const [hasSlopeFiles, setHasSlopeFiles] = useState(false);
  useEffect(() => {
    if (!isInView) return;
    let isCurrent = true;
    void downloads.checkTiles(collectTiles(tiles)).then((missing) => {
      if (isCurrent)
        setHasSlopeFiles(missing.every(({ kind }) => kind !== "slope"));
    });
    return () => void (isCurrent = false);
  }, [downloads, tiles, downloaded, isInView]);

  return hasSlopeFiles ? loaded.revision : null;
}
