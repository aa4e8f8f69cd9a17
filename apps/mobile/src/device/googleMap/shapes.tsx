import type { LatLon } from "@lavina/domain";
import { memo, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import {
  Circle,
  Marker,
  Polygon,
  Polyline,
  type LatLng,
} from "react-native-maps";
import type { MapMarker, MapViewProps } from "../../providers";

// Every shape is keyed by its content: when a map is shown again, Android brings its shapes back
// as they were first mounted.

const CIRCLE_Z_INDEX = 1;
const FIRST_LINE_Z_INDEX = 2;
const MIDDLE = { x: 0.5, y: 0.5 };
const DOT_DRAWN_AFTER_MS = 500;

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
  return lines.map(({ points, color, widthPt }, index) => (
    <Polyline
      key={JSON.stringify([
        index,
        color,
        widthPt,
        points.length,
        points[0],
        points.at(-1),
      ])}
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={widthPt}
      lineCap="round"
      lineJoin="round"
      zIndex={FIRST_LINE_Z_INDEX + index}
    />
  ));
});

type DotProps = { marker: MapMarker; zIndex: number };

function Dot({ marker, zIndex }: DotProps): ReactNode {
  // A marker shows a picture of its view, and taking that anew in every frame drains the battery.
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DOT_DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      testID={marker.id}
      coordinate={toLatLng(marker.point)}
      anchor={MIDDLE}
      tappable={false}
      tracksViewChanges={!isDrawn}
      zIndex={zIndex}
    >
      <View
        className="h-5 w-5 rounded-full border-[3px]"
        style={{ backgroundColor: marker.color, borderColor: marker.ringColor }}
      />
    </Marker>
  );
}

/** The key omits the coordinate, since remounting a marker on each GPS fix makes it flicker. */
export function Dots({ markers }: Pick<MapViewProps, "markers">): ReactNode {
  return markers.map((marker, index) => (
    <Dot
      key={[marker.id, marker.color, marker.ringColor].join()}
      marker={marker}
      zIndex={index}
    />
  ));
}
