import { MINUTE_MS } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { FRAME, type Plot } from "./plot";
import type { Cursor } from "./useCursor";

const DRAG_SLOP = 8;
const LINE = { top: FRAME.top - 4, height: FRAME.bottom - FRAME.top + 4 };
const ORIGIN = { position: "absolute", left: 0, top: 0 } as const;

type ChartCursorProps = { plot: Plot; cursor: Cursor };

/** Overlays a chart. A tap or a horizontal drag moves it; a vertical drag scrolls the page. */
export function ChartCursor({
  plot: { x, heights },
  cursor: { animatedHour, pickHour },
}: ChartCursorProps): ReactNode {
  const hourWidth = x(1) - x(0);
  const gesture = useMemo(() => {
    const handleTouch = (touch: { x: number }): void => {
      "worklet";
      pickHour((touch.x - FRAME.left) / hourWidth);
    };
    return Gesture.Race(
      Gesture.Pan()
        .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
        .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
        .onStart(handleTouch)
        .onUpdate(handleTouch),
      Gesture.Tap()
        .maxDistance(DRAG_SLOP)
        .maxDuration(MINUTE_MS)
        .onStart(handleTouch),
    );
  }, [hourWidth, pickHour]);

  const lineStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: FRAME.left + (animatedHour.get() + 0.5) * hourWidth },
    ],
  }));
  const dotStyle = useAnimatedStyle(() => {
    const y = heights[animatedHour.get()] ?? null;
    return { opacity: y === null ? 0 : 1, transform: [{ translateY: y ?? 0 }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0">
        <Animated.View style={[ORIGIN, lineStyle]}>
          <View
            className="absolute -left-[0.75px] w-[1.5px] bg-ink"
            style={LINE}
          />
          <Animated.View style={[ORIGIN, dotStyle]}>
            <View className="absolute -left-[6px] -top-[6px] h-[12px] w-[12px] rounded-full border-2 border-card bg-ink" />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
