import {
  bboxOfPoints,
  cameraFraming,
  unpackTrack,
  viewPointOf,
} from "@lavina/domain";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useTheme } from "../../providers";

const SIZE = { width: 80, height: 80 };
const INNER_SIZE = { width: 58, height: 58 };
const CLOSEST_ZOOM = 22;

type TrackShapeProps = { outline: string };

/** The track from above, with north at the top and a ring at the start. */
export const TrackShape = memo(function TrackShape({
  outline,
}: TrackShapeProps): ReactNode {
  const { colors } = useTheme();
  const segments = unpackTrack(outline);
  const bbox = bboxOfPoints(segments.flat());
  const camera = cameraFraming(bbox, INNER_SIZE, CLOSEST_ZOOM);
  const lines = segments.map((points) =>
    points.map((point) => viewPointOf(camera, SIZE, point)),
  );
  const path = lines
    .flatMap((line) =>
      line.map(
        ({ x, y }, index) =>
          `${index ? "L" : "M"}${x.toFixed(1)} ${y.toFixed(1)}`,
      ),
    )
    .join("");
  const start = lines[0]?.[0];
  return (
    <View aria-hidden className="rounded-xl bg-tint" style={SIZE}>
      {start && (
        <Svg {...SIZE}>
          <Path
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={start.x}
            cy={start.y}
            r={4}
            fill={colors.card}
            stroke={colors.ink}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
});
