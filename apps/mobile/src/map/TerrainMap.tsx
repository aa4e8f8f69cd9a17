import {
  cameraFraming,
  type BBox,
  type LatLon,
  type MapCamera,
  type ViewSize,
} from "@lavina/domain";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { TestIds } from "../constants";
import { useSize } from "../hooks";
import { useServices, type MapLine, type MapMarker } from "../providers";
import { planOverlays } from "./plan/overlays";
import { planZoomRange } from "./plan/zoom";
import { useMapStore } from "./store";
import { useMapSources } from "./useMapSources";

type TerrainMapProps = {
  frame?: BBox | null;
  initialCamera?: MapCamera;
  lines?: MapLine[];
  markers?: MapMarker[];
  isInteractive?: boolean;
  isPlain?: boolean;
  onCameraChange?: (camera: MapCamera, size: ViewSize) => void;
  onLongPress?: (point: LatLon) => void;
};

function Surface({
  size,
  frame,
  initialCamera,
  lines = [],
  markers = [],
  isInteractive = true,
  isPlain = false,
  onCameraChange,
  onLongPress,
}: TerrainMapProps & { size: ViewSize }): ReactNode {
  const { Map } = useServices().mapView;
  const store = useMapStore();
  const sources = useMapSources(isPlain);
  const [target] = useState(() =>
    frame
      ? cameraFraming(
          frame,
          { width: size.width - 48, height: size.height - 48 },
          15,
        )
      : (initialCamera ?? store.view.getState().camera),
  );
  const [camera, setCamera] = useState(target);
  useEffect(() => onCameraChange?.(camera, size), [camera, size]);
  return (
    Map && (
      <Map
        camera={target}
        {...planZoomRange(sources, camera, size)}
        isInteractive={isInteractive}
        tiles={planOverlays(sources, camera, size)}
        rectangles={[]}
        circles={[]}
        lines={lines}
        markers={markers}
        onCameraChange={setCamera}
        onLongPress={onLongPress}
      />
    )
  );
}

export function TerrainMap(props: TerrainMapProps): ReactNode {
  const [size, onLayout] = useSize();
  return (
    <View testID={TestIds.terrainMap} onLayout={onLayout} className="flex-1">
      {size && <Surface {...props} size={size} />}
    </View>
  );
}
