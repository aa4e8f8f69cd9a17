import { MARKER_SIZE_PT, MarkerSymbol } from "@lavina/mobile/src/map";
import type { MapMarker } from "@lavina/mobile/src/providers";
import * as L from "leaflet";
import { useEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";

/** Leaflet adds a marker's pixel row to its z-index. */
const Z_INDEX_STEP = 10_000;

type MarkerProps = { map: L.Map; marker: MapMarker; index: number };

export function Marker({ map, marker, index }: MarkerProps): ReactNode {
  const [element] = useState(() => document.createElement("div"));
  const { id, point, action } = marker;

  useEffect(() => {
    const layer = L.marker([point.lat, point.lon], {
      interactive: false,
      keyboard: false,
      zIndexOffset: index * Z_INDEX_STEP,
      icon: L.divIcon({
        html: element,
        className: "map-marker",
        iconSize: [MARKER_SIZE_PT, MARKER_SIZE_PT],
      }),
    }).addTo(map);
    return () => void layer.remove();
  }, [map, element, point.lat, point.lon, index]);

  const symbol = <MarkerSymbol symbol={marker} />;
  return createPortal(
    action ? (
      <button
        data-testid={id}
        aria-label={action.label}
        onClick={() => action.onPress()}
      >
        {symbol}
      </button>
    ) : (
      <div data-testid={id} aria-hidden>
        {symbol}
      </div>
    ),
    element,
  );
}
