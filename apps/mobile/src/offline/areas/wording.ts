import { geodesicM, type BBox, type TileLayer } from "@lavina/domain";
import type { Locale } from "../../providers";

export const MAX_ZOOMS = [12, 13, 14, 15, 16] as const;

/** A shorter side could round to "0.0 km". */
const MIN_SIDE_IN_KM_M = 500;

/** What a map of this zoom is good for: "Shows single slopes". */
export function formatDetail(maxZoom: number, { t }: Locale): string {
  const zoom = MAX_ZOOMS.find((each) => each === maxZoom) ?? MAX_ZOOMS[0];
  return t(`offline.picker.detail.zoom${zoom}`);
}

/** "5.2 × 4.8 km" */
export function formatExtent(
  [west, south, east, north]: BBox,
  { format }: Locale,
): string {
  const corner = { lat: south, lon: west };
  const widthM = geodesicM(corner, { lat: south, lon: east });
  const heightM = geodesicM(corner, { lat: north, lon: west });
  if (Math.min(widthM, heightM) < MIN_SIDE_IN_KM_M)
    return `${format.distance(widthM)} × ${format.distance(heightM)}`;
  const width = format.figure(format.convert("distanceM", widthM), 1);
  return `${width} × ${format.quantity("distanceM", heightM)}`;
}

export function formatLayers(layers: TileLayer[], { t }: Locale): string {
  return layers.map((layer) => t(`map.layersInText.${layer}`)).join(", ");
}

/** "Davos", or "Davos and 2 more" for an `areaCount` of 3. */
export function formatNameAndCount(
  name: string,
  areaCount: number,
  { t }: Locale,
): string {
  return areaCount > 1
    ? t("offline.andMore", { name, number: areaCount - 1 })
    : name;
}
