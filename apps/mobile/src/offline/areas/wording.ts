import type { OfflineArea } from "@lavina/domain";
import type { Locale } from "../../providers";
import { tilesText } from "../../shop";

export function statusText(
  area: OfflineArea,
  progress: number,
  { t, format }: Locale,
): string {
  return t(`offline.status.${area.isLost ? "lost" : area.status}`, {
    percent: format.percent(progress),
  });
}

export function layersText(area: OfflineArea, locale: Locale): string {
  const { t } = locale;
  return t("offline.areas.layers", {
    tiles: tilesText(area.tileCount, locale),
    zoom: area.maxZoom,
    names: area.layers.map((layer) => t(`offline.layers.${layer}`)).join(", "),
  });
}
