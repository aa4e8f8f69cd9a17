import type { MultiPolygon } from "@lavina/domain";
import type { MapLine } from "../../providers";
import { MapColors } from "../colors";

/** An ink line on a white one stands out on any tile. */
export function outlineOf({ coordinates }: MultiPolygon): MapLine[] {
  const rings = coordinates
    .flat()
    .map((ring) => ring.map(([lon, lat]) => ({ lat, lon })));
  return [
    ...rings.map((points) => ({ points, color: MapColors.halo, widthPt: 7 })),
    ...rings.map((points) => ({
      points,
      color: MapColors.outline,
      widthPt: 3,
    })),
  ];
}
