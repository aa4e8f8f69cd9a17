import type { LatLon, MapCamera, Position, Rating } from "@lavina/domain";
import type { ComponentType } from "react";

export type TileOverlay = {
  /** An overlay never changes: under a new key it is replaced, and loads its tiles again. */
  key: string;
  /** With `{z}`, `{x}` and `{y}`. A missing "file:" tile stays clear, and a failed "https:" one is retried. */
  urlTemplate: string;
  /** The same for as long as the key is. */
  zIndex: number;
  tileSizePx: number;
};

export type MapPolygon = {
  /** A polygon never changes: under a new key it is replaced. */
  key: string;
  /** The outer ring, and then the holes. */
  rings: Position[][];
  zIndex: number;
  color: string;
  border?: { color: string; widthPt: number };
};

export type MapLine = {
  points: LatLon[];
  color: string;
  widthPt: number;
  isDashed?: boolean;
};

export type MapSymbol =
  | { kind: "position" | "oldPosition" | "pressed" | "start" | "end" }
  | { kind: "numbered"; number: number }
  | { kind: "level"; rating: Rating };

export type MapMarker = MapSymbol & {
  /** Also its test id. */
  id: string;
  point: LatLon;
  /** Makes it a button on an interactive map. `label` is for screen readers. */
  action?: { label: string; onPress: () => void };
};

export type MapCircle = { centre: LatLon; radiusM: number; color: string };

export type MapViewProps = {
  /** The map goes there whenever this is a new object. In between, the user moves it freely. */
  camera: MapCamera;
  minZoom: number;
  maxZoom: number;
  isInteractive: boolean;
  // Tiles and polygons are stacked together, by `zIndex`.
  tiles: TileOverlay[];
  polygons: MapPolygon[];
  // Each of these kinds is drawn over the one before, and later items over earlier ones.
  circles: MapCircle[];
  lines: MapLine[];
  markers: MapMarker[];
  /** Called when the map has come to rest. */
  onCameraChange: (camera: MapCamera) => void;
  onLongPress?: (point: LatLon) => void;
};

/** `Map` is null in a build that has no key for the map view. */
export type MapViewService = { Map: ComponentType<MapViewProps> | null };
