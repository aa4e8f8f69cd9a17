import { MINUTE_MS } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { FRAME, type Plot } from "./plot";

const DRAG_SLOP = 8;
const DOT_SIZE = 12;

type ChartCursorProps = {
  plot: Plot;
  hour: number;
  onPickHour: (hour: number) => void;
};

/** Lies over a chart. A tap or a sideways drag moves it; a drag up or down is left to the page. */
export function ChartCursor({
  plot: { x, heights },
  hour,
  onPickHour,
}: ChartCursorProps): ReactNode {
  const gesture = useMemo(() => {
    const pick = (touch: { x: number }): void => onPickHour(x.invert(touch.x));
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
        .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
        .onStart(pick)
        .onUpdate(pick),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(DRAG_SLOP)
        .maxDuration(MINUTE_MS)
        .onStart(pick),
    );
  }, [x, onPickHour]);
  const centre = x(hour + 0.5);
  const y = heights[hour] ?? null;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0">
        <View
          className="absolute w-[1.5px] bg-ink"
          style={{
            left: centre - 0.75,
            top: FRAME.top - 4,
            height: FRAME.bottom - FRAME.top + 4,
          }}
        />
        {y !== null && (
          <View
            className="absolute rounded-full border-2 border-card bg-ink"
            style={{
              left: centre - DOT_SIZE / 2,
              top: y - DOT_SIZE / 2,
              width: DOT_SIZE,
              height: DOT_SIZE,
            }}
          />
        )}
      </View>
    </GestureDetector>
  );
}
