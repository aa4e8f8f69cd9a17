import type { OfflineArea } from "@lavina/domain";
import type { Locale } from "../../providers";

export function statusText(
  area: OfflineArea,
  progress: number,
  { t, format }: Locale,
): string {
  return t(`offline.status.${area.isLost ? "lost" : area.status}`, {
    percent: format.percent(progress),
  });
}

export function layersText(
  { layers, maxZoom }: OfflineArea,
  { t }: Locale,
): string {
  const names = layers.map((layer) => t(`offline.layers.${layer}`)).join(", ");
  return t("offline.areas.layers", { names, zoom: maxZoom });
}
