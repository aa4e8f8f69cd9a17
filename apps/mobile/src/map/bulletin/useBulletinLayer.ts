import type { ProblemType } from "@lavina/domain";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useBulletin, useIsBulletinOutdated } from "../../bulletin";
import type { MapViewProps } from "../../providers";
import type { Viewport } from "../plan/viewport";
import { useMapStore } from "../store";
import { getAreaPolygons } from "./forecastAreas";
import { planLevelLabels } from "./levelLabels";
import { createPaintSpec } from "./paintSpec";
import { PAINT_MIN_ZOOM } from "./tilePainter";
import { usePaintedSlopes } from "./usePaintedSlopes";

/** "expired" and "unrated": the layer is on, and has nothing that it may draw. */
export type BulletinLayerMode =
  "off" | "expired" | "unrated" | "areas" | "slopes";

type BulletinLayer = Partial<
  Pick<MapViewProps, "tiles" | "polygons" | "markers">
> & {
  mode: BulletinLayerMode;
  /** Overrides the user's choice while the layer is on. */
  showsSlope?: boolean;
};

function useMode(zoom: number): BulletinLayerMode {
  const isOn = useStore(useMapStore().view, ({ choices }) => choices.bulletin);
  const isOutdated = useIsBulletinOutdated();
  const { regions } = useBulletin();
  if (!isOn) return "off";
  if (isOutdated) return "expired";
  if (!regions.some(({ forecast, polygon }) => forecast && polygon))
    return "unrated";
  return zoom < PAINT_MIN_ZOOM ? "areas" : "slopes";
}

export function useBulletinLayer(
  viewport: Viewport | null,
  problemType: ProblemType | undefined,
): BulletinLayer {
  const { regions, regionAt } = useBulletin();
  const mode = useMode(viewport?.camera.zoom ?? PAINT_MIN_ZOOM);
  const isPainting = mode === "slopes";
  const spec = useMemo(
    () => (isPainting ? createPaintSpec(regions, problemType) : null),
    [isPainting, regions, problemType],
  );
  const slopes = usePaintedSlopes(spec, viewport);

  return useMemo(() => {
    if (mode === "off") return { mode };
    // Slope classes and danger levels share their colours, so they are never drawn together.
    if (mode === "areas" && viewport) {
      return {
        mode,
        showsSlope: false,
        polygons: getAreaPolygons(regions),
        markers: planLevelLabels(regions, regionAt, viewport),
      };
    }
    // Steep ground that the bulletin does not name must not look flat.
    return { mode, showsSlope: true, ...slopes };
  }, [mode, regions, regionAt, viewport, slopes]);
}
