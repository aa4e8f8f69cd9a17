import type { MapViewProps } from "@lavina/mobile/src/providers";
import * as L from "leaflet";
import "leaflet/dist/leaflet.css";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { onLongPress } from "./longPress";
import "./map.css";
import { Marker } from "./Marker";
import { circle, line, polygon, toLatLng } from "./shapes";
import { tileLayer } from "./tileLayer";

const TILE_PANE_Z_INDEX = 200;

function useLayers<Item>(
  map: L.Map | null,
  items: Item[],
  toLayer: (item: Item) => L.Layer,
): void {
  useEffect(() => {
    if (!map) return;
    const layers = items.map((item) => toLayer(item).addTo(map));
    return () => layers.forEach((layer) => layer.remove());
  }, [map, items, toLayer]);
}

type StackedProps<Item> = {
  map: L.Map | null;
  item: Item;
  toLayer: (item: Item, pane: string) => L.Layer;
};

/** As on iOS, a tile overlay or polygon keeps what it was mounted with. */
function Stacked<Item extends { zIndex: number }>({
  map,
  item,
  toLayer,
}: StackedProps<Item>): null {
  const [mounted] = useState(item);
  useEffect(() => {
    if (!map) return;
    const pane = `stack${mounted.zIndex}`;
    if (!map.getPane(pane))
      map.createPane(pane).style.zIndex =
        `${TILE_PANE_Z_INDEX + mounted.zIndex}`;
    const layer = toLayer(mounted, pane).addTo(map);
    return () => void layer.remove();
  }, [map, mounted, toLayer]);
  return null;
}

export function LeafletMap(props: MapViewProps): ReactNode {
  const { camera, minZoom, maxZoom, isInteractive } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const latestProps = useEffectEvent(() => props);

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    const created = L.map(element, {
      center: toLatLng(latestProps().camera),
      zoom: latestProps().camera.zoom,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      // A zoom animation swallows moves made during it, and a fade shows the layers beneath.
      zoomAnimation: false,
      fadeAnimation: false,
      bounceAtZoomLimits: false,
      boxZoom: false,
      keyboard: false,
      trackResize: false,
      worldCopyJump: true,
    });
    created.on("moveend", () => {
      const { lat, lng } = created.getCenter().wrap();
      latestProps().onCameraChange({ lat, lon: lng, zoom: created.getZoom() });
    });
    onLongPress(created, (point) => latestProps().onLongPress?.(point));
    const resizing = new ResizeObserver(
      () => element.clientWidth > 0 && created.invalidateSize(),
    );
    resizing.observe(element);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  // Leaflet's setters would also move the camera, which is for the app to decide.
  useEffect(() => {
    if (map) L.setOptions(map, { minZoom, maxZoom });
  }, [map, minZoom, maxZoom]);
  useEffect(() => {
    map?.setView(toLatLng(camera), camera.zoom, { animate: false });
  }, [map, camera]);

  useLayers(map, props.circles, circle);
  useLayers(map, props.lines, line);

  return (
    <div
      ref={container}
      className="map-view"
      style={{ pointerEvents: isInteractive ? "auto" : "none" }}
    >
      {props.tiles.map((overlay) => (
        <Stacked
          key={overlay.key}
          map={map}
          item={overlay}
          toLayer={tileLayer}
        />
      ))}
      {props.polygons.map((item) => (
        <Stacked key={item.key} map={map} item={item} toLayer={polygon} />
      ))}
      {map &&
        props.markers.map((marker, index) => (
          <Marker key={marker.id} map={map} marker={marker} index={index} />
        ))}
    </div>
  );
}
