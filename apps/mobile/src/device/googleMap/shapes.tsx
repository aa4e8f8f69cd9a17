import type { LatLon } from "@lavina/domain";
import { memo, type ReactNode } from "react";
import { Platform } from "react-native";
import { Circle, Polygon, Polyline, type LatLng } from "react-native-maps";
import type { MapPolygon, MapViewProps } from "../../providers";

// Every shape is keyed by its content: when a map is shown again, Android brings its shapes back
// as they were first mounted.

/** Leaves a gap above each tile overlay, which iOS uses while mounting it. */
export const Z_INDEX_STEP = 10;
const CIRCLE_Z_INDEX = 1000;
const FIRST_LINE_Z_INDEX = CIRCLE_Z_INDEX + 1;
/** Metres on iOS. Pixels on Android, where round caps turn the dashes into dots. */
const DASH_PATTERN = Platform.select({ ios: [50, 50], default: [1, 14] });

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

type FilledPolygonProps = { polygon: MapPolygon };

/** On Android, `zIndex` takes effect only with patches/react-native-maps. */
const FilledPolygon = memo(function FilledPolygon({
  polygon: { rings, zIndex, color, border },
}: FilledPolygonProps): ReactNode {
  const [outerRing = [], ...holes] = rings.map((ring) =>
    ring.map(([lon, lat]) => toLatLng({ lat, lon })),
  );
  return (
    <Polygon
      coordinates={outerRing}
      holes={holes}
      fillColor={color}
      strokeColor={border?.color ?? "transparent"}
      strokeWidth={border?.widthPt ?? 0}
      zIndex={zIndex * Z_INDEX_STEP}
    />
  );
});

/**
 * Sorted by key, since a new bulletin lists its regions in another order, and iOS never draws a
 * polygon again that React has moved (`didRemoveFromMap` in RNMapsGooglePolygonView.mm).
 */
export function Polygons({
  polygons,
}: Pick<MapViewProps, "polygons">): ReactNode {
  return [...polygons]
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map((polygon) => <FilledPolygon key={polygon.key} polygon={polygon} />);
}

export function Circles({ circles }: Pick<MapViewProps, "circles">): ReactNode {
  return circles.map(({ centre, radiusM, color }) => (
    <Circle
      key={[centre.lat, centre.lon, radiusM, color].join()}
      center={toLatLng(centre)}
      radius={radiusM}
      fillColor={color}
      strokeColor="transparent"
      strokeWidth={0}
      zIndex={CIRCLE_Z_INDEX}
    />
  ));
}

/** Memoised, since a tour has hundreds of lines and each fix renders the map again. */
export const Lines = memo(function Lines({
  lines,
}: Pick<MapViewProps, "lines">): ReactNode {
  return lines.map(({ points, color, widthPt, isDashed }, index) => (
    <Polyline
      key={JSON.stringify([
        index,
        color,
        widthPt,
        isDashed,
        points.length,
        points[0],
        points.at(-1),
      ])}
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={widthPt}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      lineCap="round"
      lineJoin="round"
      zIndex={FIRST_LINE_Z_INDEX + index}
    />
  ));
});
