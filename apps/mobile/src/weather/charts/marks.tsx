import type { ReactNode } from "react";
import { Defs, Line, Rect, Text as SvgText } from "react-native-svg";
import { Hatching, usePatternId } from "../../bulletin";
import { Fonts, FontSizes } from "../../constants";
import { useTheme } from "../../providers";

// The marks that the charts and their legend share.

export type Box = { x: number; y: number; width: number; height: number };

const [FONT_SIZE] = FontSizes.xs;

type AxisLabelProps = {
  x: number;
  /** Of the text's middle. */
  y: number;
  anchor?: "start" | "middle" | "end";
  isStrong?: boolean;
  children: string;
};

export function AxisLabel({
  x,
  y,
  anchor = "middle",
  isStrong = false,
  children,
}: AxisLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y + FONT_SIZE / 3}
      textAnchor={anchor}
      fontSize={FONT_SIZE}
      fontFamily={isStrong ? Fonts.semibold : Fonts.medium}
      fill={isStrong ? colors.ink : colors.muted}
    >
      {children}
    </SvgText>
  );
}

export function NightMark(box: Box): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <Rect
      {...box}
      fill={isDark ? colors.ground : colors.line}
      fillOpacity={isDark ? 0.7 : 0.45}
    />
  );
}

export function PastMark(box: Box): ReactNode {
  const { colors } = useTheme();
  const id = usePatternId();
  return (
    <>
      <Defs>
        <Hatching id={id} size={6} color={colors.muted} />
      </Defs>
      <Rect {...box} fill={`url(#${id})`} opacity={0.7} />
    </>
  );
}

/** Covers the grid, since an empty stretch of it would read as zero. */
export function GapMark(box: Box): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        {...box}
        fill={colors.card}
        stroke={colors.muted}
        strokeDasharray="1.5 2.5"
      />
      {box.width >= FONT_SIZE && (
        <AxisLabel x={box.x + box.width / 2} y={box.y + box.height / 2}>
          ?
        </AxisLabel>
      )}
    </>
  );
}

export function FreezingMark({ x, y, width, height }: Box): ReactNode {
  const { colors } = useTheme();
  return (
    <Line
      x1={x}
      x2={x + width}
      y1={y + height / 2}
      y2={y + height / 2}
      stroke={colors.ink}
      strokeDasharray="5 3"
    />
  );
}
