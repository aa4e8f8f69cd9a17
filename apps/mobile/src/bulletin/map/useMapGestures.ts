import { useState } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { acceptTap } from "../../components";
import type { Size } from "../../hooks";
import {
  fromView,
  MAX_ZOOM,
  panBy,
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
  /** Leaves drags that start up or down to the page, and has no double tap. */
  isInScrollingPage: boolean;
  getInitialCamera: () => Camera;
  onTap: (point: Point) => void;
};

type MapGestures = {
  camera: Camera;
  gesture: ComposedGesture;
  /** For the outer view: the gesture's camera. */
  liveStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** For the inner view: the inverse of `camera`. */
  drawnStyle: ViewStyle;
  zoomBy: (factor: number) => void;
};

/** During a gesture the drawn picture is only transformed. It is drawn anew, sharp, on release. */
export function useMapGestures({
  view,
  extent,
  isInScrollingPage,
  getInitialCamera,
  onTap,
}: MapGestureOptions): MapGestures {
  const [camera, setCamera] = useState(getInitialCamera);
  const live = useSharedValue(camera);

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
    .enabled(!isInScrollingPage)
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
    .onStart(({ x, y, absoluteX: pageX, absoluteY: pageY }) => {
      if (acceptTap({ timeMs: performance.now(), pageX, pageY }))
        onTap(fromView(centred(x, y), camera));
    });

  // Reanimated applies a React value a frame late, so `liveStyle` must not depend on `camera`.
  // The picture and `drawnStyle` change in one commit, and cancel each other out.
  const liveStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, zoom } = live.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  });
  const drawnStyle = {
    transform: [
      { scale: 1 / camera.zoom },
      { translateX: -camera.x },
      { translateY: -camera.y },
    ],
  };

  const gesture = Gesture.Race(
    Gesture.Simultaneous(pinch, pan),
    // A tap does not wait for the double tap to fail.
    Gesture.Simultaneous(doubleTap, tap),
  );
  return { camera, gesture, liveStyle, drawnStyle, zoomBy };
}
