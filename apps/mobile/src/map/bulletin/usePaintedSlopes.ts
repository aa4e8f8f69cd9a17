import { getTileKey, SECOND_MS, type Tile } from "@lavina/domain";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useIsInView } from "../../hooks";
import { useServices, type MapViewProps } from "../../providers";
import { getZIndex } from "../plan/stack";
import type { Viewport } from "../plan/viewport";
import { useMapStore } from "../store";
import type { PaintSpec } from "./paintSpec";
import { IMAGE_SIDE_PX } from "./png";
import { getImageTemplate, NO_IMAGE, type GridZooms } from "./tilePainter";
import { planUnknownGround, type PaintedTiles } from "./unknownGround";

/** An overlay sees new images only when it is mounted anew, which is done at most this often. */
const RELOAD_INTERVAL_MS = 300;
/** How long a new overlay is given to load its files before it replaces the old one. */
const LOAD_TIME_MS = 200;
const RETRY_DELAY_MS = 15 * SECOND_MS;

/** The images that an overlay finds when it is mounted. */
type Snapshot = { template: string; painted: PaintedTiles; revision: number };

const EMPTY_SNAPSHOT: Snapshot = {
  template: "",
  painted: new Map(),
  revision: 0,
};

function addTiles(
  last: Snapshot,
  template: string,
  tiles: [string, GridZooms][],
): Snapshot {
  const { painted } = last.template === template ? last : EMPTY_SNAPSHOT;
  const hasChanged = tiles.some(
    ([key, zooms]) => (painted.get(key) ?? NO_IMAGE) !== zooms,
  );
  return hasChanged
    ? {
        template,
        painted: new Map([...painted, ...tiles]),
        revision: last.revision + 1,
      }
    : last;
}

function usePaintProgress(
  spec: PaintSpec | null,
  viewport: Viewport | null,
): Snapshot {
  const { painter, server, downloads } = useMapStore();
  const isInView = useIsInView();
  const { status } = useStore(server);
  const grids = useStore(downloads.wallet, (wallet) => wallet.downloadedGrids);
  const [snapshot, setSnapshot] = useState(EMPTY_SNAPSHOT);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!spec || !viewport || !isInView) return;
    const template = getImageTemplate(spec);
    const controller = new AbortController();
    const { signal } = controller;
    const unpublished: [string, GridZooms][] = [];
    const onTile = (tile: Tile, gridZooms: GridZooms): void =>
      void unpublished.push([getTileKey(tile), gridZooms]);
    function publishTiles(): void {
      const tiles = unpublished.splice(0);
      setSnapshot((last) => addTiles(last, template, tiles));
    }

    const publishTimer = setInterval(publishTiles, RELOAD_INTERVAL_MS);
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    void painter
      .paintView({ spec, viewport, signal, onTile })
      .then((isComplete) => {
        if (signal.aborted) return;
        clearInterval(publishTimer);
        publishTiles();
        if (!isComplete && status !== "disconnected")
          retryTimer = setTimeout(
            () => setAttemptCount(attemptCount + 1),
            RETRY_DELAY_MS,
          );
      });
    return () => {
      controller.abort();
      clearInterval(publishTimer);
      clearTimeout(retryTimer);
    };
  }, [painter, spec, viewport, isInView, status, grids, attemptCount]);

  return snapshot;
}

/** The painted slopes in view, and grey wherever there is no image yet. Nothing without a `spec`. */
export function usePaintedSlopes(
  spec: PaintSpec | null,
  viewport: Viewport | null,
): Pick<MapViewProps, "tiles" | "polygons"> | null {
  const { cacheFiles } = useServices();
  const latest = usePaintProgress(spec, viewport);
  const [loaded, setLoaded] = useState(latest);
  useEffect(() => {
    const timer = setTimeout(() => setLoaded(latest), LOAD_TIME_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  return useMemo(() => {
    if (!spec || !viewport) return null;
    const template = getImageTemplate(spec);
    const urlTemplate = cacheFiles.urlOf(template);
    const { painted } = loaded.template === template ? loaded : EMPTY_SNAPSHOT;
    return {
      tiles: [...new Set([loaded, latest])]
        .filter((snapshot) => snapshot.template === template)
        .map(({ revision }) => ({
          key: `${urlTemplate}#${revision}`,
          urlTemplate,
          zIndex: getZIndex("bulletin"),
          tileSizePx: IMAGE_SIDE_PX,
        })),
      polygons: planUnknownGround(painted, viewport),
    };
  }, [cacheFiles, spec, viewport, loaded, latest]);
}
