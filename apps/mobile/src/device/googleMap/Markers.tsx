import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import { getSymbolKey, MARKER_SIZE_PT, MarkerSymbol } from "../../map";
import type { MapMarker } from "../../providers";
import { toLatLng } from "./shapes";

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_STYLE = { width: MARKER_SIZE_PT, height: MARKER_SIZE_PT };
const SNAPSHOT_DELAY_MS = 500;

type SymbolMarkerProps = { marker: MapMarker; zIndex: number };

function SymbolMarker({ marker, zIndex }: SymbolMarkerProps): ReactNode {
  // A marker shows a snapshot of its view, and taking one in every frame drains the battery.
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const { action } = marker;
  return (
    <Marker
      testID={marker.id}
      coordinate={toLatLng(marker.point)}
      anchor={CENTRE_ANCHOR}
      tappable={action !== undefined}
      accessibilityLabel={action?.label}
      onPress={() => action?.onPress()}
      tracksViewChanges={!isDrawn}
      zIndex={zIndex}
    >
      <View collapsable={false} style={MARKER_STYLE}>
        <MarkerSymbol symbol={marker} />
      </View>
    </Marker>
  );
}

type MarkersProps = { markers: MapMarker[] };

/**
 * The key omits the coordinate, since remounting a marker on each GPS fix makes it flicker. It
 * includes the index, since Android reads a marker's `zIndex` only at mount.
 */
export function Markers({ markers }: MarkersProps): ReactNode {
  return markers.map((marker, index) => (
    <SymbolMarker
      key={`${marker.id}/${getSymbolKey(marker)}/${index}`}
      marker={marker}
      zIndex={index}
    />
  ));
}
