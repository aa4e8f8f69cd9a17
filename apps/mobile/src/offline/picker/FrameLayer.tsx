import type { ViewSize } from "@lavina/domain";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { FloatingShadow, Palettes, TestIds } from "../../constants";
import { moveCorner, spanFrame, type Corner, type Frame } from "./frame";
import { useFrameDrag, type Drag } from "./useFrameDrag";

const HANDLE_SIZE_PT = 48;
/** Reaches the edge of any screen. */
const SHADE_WIDTH_PT = 1400;
// Map tiles are light in both themes.
const { accent, ink, card } = Palettes.light;

const CORNERS: Record<string, Corner> = {
  nw: { xEdge: "left", yEdge: "top" },
  ne: { xEdge: "right", yEdge: "top" },
  sw: { xEdge: "left", yEdge: "bottom" },
  se: { xEdge: "right", yEdge: "bottom" },
};

const styles = StyleSheet.create({
  rectangle: { position: "absolute", pointerEvents: "none" },
  shade: {
    position: "absolute",
    inset: -SHADE_WIDTH_PT,
    borderWidth: SHADE_WIDTH_PT,
    borderColor: `${ink}4D`,
  },
  outline: { flex: 1, borderWidth: 2, borderColor: accent },
  handle: {
    position: "absolute",
    zIndex: 10,
    width: HANDLE_SIZE_PT,
    height: HANDLE_SIZE_PT,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: { ...FloatingShadow, borderColor: accent, backgroundColor: card },
});

type DragTargetProps = {
  frame: SharedValue<Frame>;
  size: ViewSize;
  onChange: (frame: Frame) => void;
};

type HandleProps = DragTargetProps & { id: string; corner: Corner };

function Handle({ id, corner, frame, size, onChange }: HandleProps): ReactNode {
  function getFrame(drag: Drag): Frame {
    "worklet";
    return moveCorner(drag.frame, corner, drag.offset, size);
  }
  const gesture = useFrameDrag(frame, getFrame, onChange).minDistance(0);
  const position = useAnimatedStyle(() => ({
    left: (size.width - HANDLE_SIZE_PT) / 2 + frame.get()[corner.xEdge],
    top: (size.height - HANDLE_SIZE_PT) / 2 + frame.get()[corner.yEdge],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={`${TestIds.drawLayer}-${id}`}
        style={[styles.handle, position]}
      >
        <View
          className="h-[24px] w-[24px] rounded-full border-[3px]"
          style={styles.knob}
        />
      </Animated.View>
    </GestureDetector>
  );
}

function DrawSurface({ frame, size, onChange }: DragTargetProps): ReactNode {
  function getFrame({ frame: previous, start, offset }: Drag): Frame {
    "worklet";
    const from = { x: start.x - size.width / 2, y: start.y - size.height / 2 };
    const to = { x: from.x + offset.x, y: from.y + offset.y };
    return spanFrame(from, to, size) ?? previous;
  }
  return (
    <GestureDetector gesture={useFrameDrag(frame, getFrame, onChange)}>
      <View
        collapsable={false}
        testID={TestIds.drawLayer}
        className="absolute inset-0"
      />
    </GestureDetector>
  );
}

type FrameLayerProps = Omit<DragTargetProps, "frame"> & {
  initialFrame: Frame;
  isDrawing: boolean;
};

/** The rectangle, as views above the map: a native polygon would not follow the finger on iOS. */
export const FrameLayer = memo(function FrameLayer({
  initialFrame,
  size,
  isDrawing,
  onChange,
}: FrameLayerProps): ReactNode {
  const frame = useSharedValue(initialFrame);
  const bounds = useAnimatedStyle(() => {
    const { left, top, right, bottom } = frame.get();
    return {
      left: size.width / 2 + left,
      top: size.height / 2 + top,
      width: right - left,
      height: bottom - top,
    };
  });
  const dragProps = { frame, size, onChange };
  return (
    <>
      <Animated.View style={[styles.rectangle, bounds]}>
        <View style={styles.shade} />
        <View style={styles.outline} />
      </Animated.View>
      {isDrawing && <DrawSurface {...dragProps} />}
      {Object.entries(CORNERS).map(([id, corner]) => (
        <Handle key={id} id={id} corner={corner} {...dragProps} />
      ))}
    </>
  );
});
