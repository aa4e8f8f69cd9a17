import type { ViewSize } from "@lavina/domain";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from "react-native-gesture-handler";
import { FloatingShadow, Palettes, TestIds } from "../../constants";
import { edgesOf, keptInView, type Frame } from "./frame";

const HANDLE_SIZE = 48;
/** A slip of the finger does not replace the rectangle. */
const DRAW_SLOP = 12;
// Map tiles are light in both themes.
const { accent, ink, card } = Palettes.light;
const SHADE = { backgroundColor: ink, opacity: 0.3 };

const CORNERS = {
  nw: [Math.min, Math.min],
  ne: [Math.max, Math.min],
  sw: [Math.min, Math.max],
  se: [Math.max, Math.max],
} as const;

type FrameProps = {
  frame: Frame;
  size: ViewSize;
  onChange: (frame: Frame) => void;
};

/** A drag that keeps the first corner of the frame from `begin`, and moves the second. */
function useCornerDrag(
  { size, onChange }: FrameProps,
  begin: (x: number, y: number) => Frame,
): PanGesture {
  const start = useRef<{ frame: Frame; x: number; y: number } | null>(null);
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      start.current = { frame: begin(x, y), x: absoluteX, y: absoluteY };
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (!start.current) return;
      const {
        frame: [fixed, moved],
        x,
        y,
      } = start.current;
      onChange([
        fixed,
        keptInView(
          { x: moved.x + absoluteX - x, y: moved.y + absoluteY - y },
          size,
        ),
      ]);
    });
}

function Handle({
  corner,
  ...props
}: FrameProps & { corner: keyof typeof CORNERS }): ReactNode {
  const {
    frame: [a, b],
    size,
  } = props;
  const [pickX, pickY] = CORNERS[corner];
  const own = { x: pickX(a.x, b.x), y: pickY(a.y, b.y) };
  const opposite = { x: a.x + b.x - own.x, y: a.y + b.y - own.y };
  const drag = useCornerDrag(props, () => [opposite, own]).minDistance(0);
  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        testID={`${TestIds.drawLayer}-${corner}`}
        className="absolute z-10 items-center justify-center"
        style={{
          width: HANDLE_SIZE,
          height: HANDLE_SIZE,
          left: (size.width - HANDLE_SIZE) / 2 + own.x,
          top: (size.height - HANDLE_SIZE) / 2 + own.y,
        }}
      >
        <View
          className="h-[24px] w-[24px] rounded-full border-[3px]"
          style={[
            FloatingShadow,
            { borderColor: accent, backgroundColor: card },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

function DrawSurface(props: FrameProps): ReactNode {
  const { size } = props;
  const drag = useCornerDrag(props, (x, y) => {
    const point = { x: x - size.width / 2, y: y - size.height / 2 };
    return [keptInView(point, size), point];
  }).minDistance(DRAW_SLOP);
  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        testID={TestIds.drawLayer}
        className="absolute inset-0"
      />
    </GestureDetector>
  );
}

/** The rectangle, as views above the map: a native polygon would not follow the finger on iOS. */
export function FrameLayer({
  isDrawing,
  ...props
}: FrameProps & { isDrawing: boolean }): ReactNode {
  const { left, top, right, bottom } = edgesOf(props.frame, props.size);
  const height = bottom - top;
  return (
    <>
      <View className="pointer-events-none absolute inset-0">
        <View
          className="absolute inset-x-0 top-0"
          style={[SHADE, { height: top }]}
        />
        <View
          className="absolute inset-x-0 bottom-0"
          style={[SHADE, { top: bottom }]}
        />
        <View
          className="absolute left-0"
          style={[SHADE, { top, height, width: left }]}
        />
        <View
          className="absolute right-0"
          style={[SHADE, { top, height, left: right }]}
        />
        <View
          className="absolute border-2"
          style={{
            left,
            top,
            height,
            width: right - left,
            borderColor: accent,
          }}
        />
      </View>
      {isDrawing && <DrawSurface {...props} />}
      {(["nw", "ne", "sw", "se"] as const).map((corner) => (
        <Handle key={corner} corner={corner} {...props} />
      ))}
    </>
  );
}
