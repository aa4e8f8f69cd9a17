import type { MapCamera } from "@lavina/domain";
import { useIsFocused } from "@react-navigation/native";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { PROVIDER_GOOGLE, type Camera } from "react-native-maps";
import type { MapViewProps } from "../../providers";
import { Markers } from "./Markers";
import { Circles, Lines, Polygons, toLatLng } from "./shapes";
import { Tiles } from "./Tiles";

function toCamera(camera: MapCamera): Camera {
  return { center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

type NativeMapProps = MapViewProps & {
  /** `camera`, or where the user has moved the map since that last changed. */
  currentCamera: MapCamera;
};

function NativeMap(props: NativeMapProps): ReactNode {
  const { camera, currentCamera, isInteractive, onCameraChange, onLongPress } =
    props;
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => toCamera(currentCamera));
  const [isReady, setReady] = useState(false);
  // On iOS a map becomes ready only once Google starts to draw its own tiles.
  const needsGoogleTiles = Platform.OS === "ios" && !isReady;

  const applyCamera = useEffectEvent(() =>
    map.current?.setCamera(toCamera(currentCamera)),
  );
  useEffect(() => {
    if (isReady) applyCamera();
  }, [isReady, camera]);

  // The event's region has no zoom, and its centre is not the camera's on Android.
  async function reportCamera(): Promise<void> {
    if (!isReady) return;
    // `getCamera` rejects if the view has been unmounted meanwhile.
    const atRest = await map.current?.getCamera().catch(() => undefined);
    if (atRest?.zoom === undefined) return;
    const { latitude: lat, longitude: lon } = atRest.center;
    onCameraChange({ lat, lon, zoom: atRest.zoom });
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { pointerEvents: isInteractive ? "auto" : "none" },
      ]}
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        mapType={needsGoogleTiles ? "standard" : "none"}
        userInterfaceStyle="light"
        initialCamera={initialCamera}
        minZoomLevel={props.minZoom}
        maxZoomLevel={props.maxZoom}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={() => void reportCamera()}
        onLongPress={({ nativeEvent: { coordinate } }) =>
          onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
      >
        {props.tiles.map((overlay) => (
          <Tiles key={overlay.key} overlay={overlay} maxZoom={props.maxZoom} />
        ))}
        <Polygons polygons={props.polygons} />
        <Circles circles={props.circles} />
        <Lines lines={props.lines} />
        <Markers markers={props.markers} />
      </MapView>
      {needsGoogleTiles && <View className="absolute inset-0 bg-ground" />}
    </View>
  );
}

/** Google's map view with none of Google's map: only our tiles and shapes. */
export function GoogleMap(props: MapViewProps): ReactNode {
  const isFocused = useIsFocused();
  const [lastMove, setLastMove] = useState<{
    from: MapCamera;
    to: MapCamera;
  }>();

  function handleCameraChange(camera: MapCamera): void {
    setLastMove({ from: props.camera, to: camera });
    props.onCameraChange(camera);
  }

  // Android detaches an unfocused screen, and a MapView detached before `onMapReady` never draws
  // an overlay again (`savedFeatures` in MapView.java). So each focus mounts a new one.
  if (Platform.OS === "android" && !isFocused) return null;
  return (
    <NativeMap
      {...props}
      currentCamera={
        lastMove?.from === props.camera ? lastMove.to : props.camera
      }
      onCameraChange={handleCameraChange}
    />
  );
}
