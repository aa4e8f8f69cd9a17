import type { LatLon } from "@lavina/domain";
import type {
  MapCircle,
  MapLine,
  MapPolygon,
} from "@lavina/mobile/src/providers";
import * as L from "leaflet";

/** Leaflet's panes, in the order in which it stacks them. */
const PANES = { fills: "overlayPane", lines: "shadowPane" };

export function toLatLng({ lat, lon }: LatLon): L.LatLngTuple {
  return [lat, lon];
}

function filled(fillColor: string, className: string): L.PathOptions {
  return {
    pane: PANES.fills,
    interactive: false,
    stroke: false,
    fillOpacity: 1,
    fillColor,
    className,
  };
}

export function polygon(
  { key, rings, color, border }: MapPolygon,
  pane: string,
): L.Layer {
  return L.polygon(
    rings.map((ring) => ring.map(([lon, lat]) => toLatLng({ lat, lon }))),
    {
      ...filled(color, `map-${key.split("/")[0]}`),
      pane,
      stroke: border !== undefined,
      color: border?.color,
      weight: border?.widthPt ?? 0,
    },
  );
}

export function circle({ centre, radiusM, color }: MapCircle): L.Layer {
  return L.circle(toLatLng(centre), {
    ...filled(color, "map-circle"),
    radius: radiusM,
  });
}

export function line({ points, color, widthPt, isDashed }: MapLine): L.Layer {
  return L.polyline(points.map(toLatLng), {
    pane: PANES.lines,
    interactive: false,
    color,
    weight: widthPt,
    dashArray: isDashed ? [1, 2 * widthPt] : undefined,
    className: "map-line",
  });
}
