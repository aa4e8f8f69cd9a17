import type { BBox, LatLon, MapCamera, Rating } from "@lavina/domain";
import type { ComponentType } from "react";

export type TileOverlay = {
  /** An overlay never changes: under a new key it is replaced, and loads its tiles again. */
  key: string;
  /** "https:" or "file:", with `{z}`, `{x}` and `{y}`. A missing tile stays clear. */
  urlTemplate: string;
  /** Its place in the stack, where 1 is the top. The same for as long as the key is. */
  depth: number;
  tileSizePx: number;
  maxZoom: number;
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
export type MapRectangle = { bbox: BBox; color: string };

export type MapViewProps = {
  /** The map goes there whenever this is a new object. In between, the user moves it freely. */
  camera: MapCamera;
  minZoom: number;
  maxZoom: number;
  isInteractive: boolean;
  // Each kind is drawn over the one before, and later lines over earlier ones.
  tiles: TileOverlay[];
  rectangles: MapRectangle[];
  circles: MapCircle[];
  lines: MapLine[];
  markers: MapMarker[];
  /** Called when the map has come to rest. */
  onCameraChange: (camera: MapCamera) => void;
  onLongPress?: (point: LatLon) => void;
};

/** `Map` is null in a build that has no key for the map view. */
export type MapViewService = { Map: ComponentType<MapViewProps> | null };
