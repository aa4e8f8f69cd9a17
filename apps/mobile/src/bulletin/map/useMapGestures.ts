import { useState } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Size } from "../../hooks";
import {
  fromView,
  MAX_ZOOM,
  panBy,
  WHOLE_COUNTRY,
  zoomAbout,
  type Camera,
  type Point,
} from "./camera";

const DOUBLE_TAP_GAP_MS = 220;
const DOUBLE_TAP_ZOOM = 2.5;
const TAP_SLOP = 12;
const DRAG_SLOP = 8;

type MapGestureOptions = {
  view: Size;
  extent: Size;
  /** Leaves drags that start up or down to the page. */
  isInScrollingPage: boolean;
  onTap: (point: Point) => void;
};

type MapGestures = {
  camera: Camera;
  gesture: ComposedGesture;
  liveStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  zoomBy: (factor: number) => void;
};

/** During a gesture the drawn picture is only transformed. It is drawn anew, sharp, on release. */
export function useMapGestures({
  view,
  extent,
  isInScrollingPage,
  onTap,
}: MapGestureOptions): MapGestures {
  const [camera, setCamera] = useState(WHOLE_COUNTRY);
  const live = useSharedValue(WHOLE_COUNTRY);

  const centred = (x: number, y: number): Point => {
    "worklet";
    return { x: x - view.width / 2, y: y - view.height / 2 };
  };
  const redraw = (): void => {
    "worklet";
    scheduleOnRN(setCamera, live.get());
  };
  function zoomBy(factor: number, focus: Point = { x: 0, y: 0 }): void {
    const next = zoomAbout(camera, factor, focus, extent);
    live.set(next);
    setCamera(next);
  }

  const pinch = Gesture.Pinch()
    .onChange((event) =>
      live.set(
        zoomAbout(
          live.get(),
          event.scaleChange,
          centred(event.focalX, event.focalY),
          extent,
        ),
      ),
    )
    .onEnd(redraw);
  const pan = Gesture.Pan()
    .enabled(camera.zoom > 1)
    .averageTouches(true)
    .onChange((event) =>
      live.set(
        panBy(live.get(), { x: event.changeX, y: event.changeY }, extent),
      ),
    )
    .onEnd(redraw);
  if (isInScrollingPage)
    pan
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP]);

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_GAP_MS)
    .maxDistance(2 * TAP_SLOP)
    .onStart(({ x, y }) =>
      zoomBy(camera.zoom < MAX_ZOOM ? DOUBLE_TAP_ZOOM : 0, centred(x, y)),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => onTap(fromView(centred(x, y), camera)));

  const liveStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, zoom } = live.get();
    const scale = zoom / camera.zoom;
    return {
      transform: [
        { translateX: x - camera.x * scale },
        { translateY: y - camera.y * scale },
        { scale },
      ],
    };
  });

  const gesture = Gesture.Race(
    Gesture.Simultaneous(pinch, pan),
    Gesture.Exclusive(doubleTap, tap),
  );
  return { camera, gesture, liveStyle, zoomBy };
}
