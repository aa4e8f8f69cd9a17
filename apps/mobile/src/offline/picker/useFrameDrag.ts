import type { ViewPoint } from "@lavina/domain";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Frame } from "./frame";

/** The quote follows a drag in steps of this length, which spares the JS thread most frames. */
const REPORT_DISTANCE_PT = 12;
const ORIGIN = { x: 0, y: 0 };

export type Drag = {
  /** The frame before the drag. */
  frame: Frame;
  /** Where the finger went down, in the coordinates of the gesture's view. */
  start: ViewPoint;
  offset: ViewPoint;
};

/** Sets `frame` on the UI thread to the result of the worklet `getFrame`. */
export function useFrameDrag(
  frame: SharedValue<Frame>,
  getFrame: (drag: Drag) => Frame,
  onChange: (frame: Frame) => void,
): PanGesture {
  const begin = useSharedValue<
    (Omit<Drag, "offset"> & { screenPoint: ViewPoint }) | null
  >(null);
  const reportedOffset = useSharedValue(ORIGIN);
  return Gesture.Pan()
    .maxPointers(1)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      const screenPoint = { x: absoluteX, y: absoluteY };
      begin.set({ frame: frame.get(), start: { x, y }, screenPoint });
      reportedOffset.set(ORIGIN);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const drag = begin.get();
      if (!drag) return;
      // The event's own translation omits the distance before the gesture's activation.
      const offset = {
        x: absoluteX - drag.screenPoint.x,
        y: absoluteY - drag.screenPoint.y,
      };
      const next = getFrame({ ...drag, offset });
      frame.set(next);
      const { x, y } = reportedOffset.get();
      if (Math.hypot(offset.x - x, offset.y - y) < REPORT_DISTANCE_PT) return;
      reportedOffset.set(offset);
      scheduleOnRN(onChange, next);
    })
    .onEnd(() => {
      scheduleOnRN(onChange, frame.get());
    });
}
