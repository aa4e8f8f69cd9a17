import type { LatLon } from "@lavina/domain";
import { memo, type ReactNode } from "react";
import { Platform } from "react-native";
import { Circle, Polygon, Polyline, type LatLng } from "react-native-maps";
import type { MapViewProps } from "../../providers";

// Every shape is keyed by its content: when a map is shown again, Android brings its shapes back
// as they were first mounted.

const CIRCLE_Z_INDEX = 1;
const FIRST_LINE_Z_INDEX = 2;
/** Metres on iOS. Pixels on Android, where round caps turn the dashes into dots. */
const DASH_PATTERN = Platform.select({ ios: [50, 50], default: [1, 14] });

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function Rectangles({
  rectangles,
}: Pick<MapViewProps, "rectangles">): ReactNode {
  return rectangles.map(({ bbox: [west, south, east, north], color }) => (
    <Polygon
      key={[west, south, east, north, color].join()}
      coordinates={[
        { lat: north, lon: west },
        { lat: north, lon: east },
        { lat: south, lon: east },
        { lat: south, lon: west },
      ].map(toLatLng)}
      fillColor={color}
      strokeColor="transparent"
      strokeWidth={0}
    />
  ));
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
