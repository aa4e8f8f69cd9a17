import { createLocator, type MapCamera, type ViewSize } from "@lavina/domain";
import { useMemo } from "react";
import { useLocale } from "../../providers";
import { mapsInView } from "../plan/credit";
import type { MapSources } from "../plan/sources";

/** "Swiss topo 1:25,000 · Base map" */
export function useMapNames(
  { catalogue, countries, layers }: MapSources,
  camera: MapCamera,
  size: ViewSize,
): string | null {
  const { t, format } = useLocale();
  const topoAt = useMemo(
    () =>
      catalogue &&
      createLocator(
        catalogue.topoMaps.filter(
          ({ country }) =>
            layers.includes("topo") && countries.includes(country),
        ),
      ),
    [catalogue, countries, layers],
  );
  return useMemo(
    () =>
      topoAt &&
      mapsInView(topoAt, camera, size)
        .map((map) =>
          map
            ? `${map.name} 1:${format.number(map.scale)}`
            : t("map.layers.base"),
        )
        .join(" · "),
    [topoAt, camera, size, t, format],
  );
}
