import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Text as SvgText, type TextProps } from "react-native-svg";
import { Flanked, Text } from "../../components";
import { Fonts, type Palette } from "../../constants";

/** About the room that the narrowest phone has, so that labels never shrink below their size. */
export const DRAWING_WIDTH = 260;

type DrawingProps = { height: number; label: string; children: ReactNode };

export function Drawing({ height, label, children }: DrawingProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full max-w-[400px] self-center"
    >
      <View style={{ aspectRatio: DRAWING_WIDTH / height }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${DRAWING_WIDTH} ${height}`}
        >
          {children}
        </Svg>
      </View>
    </View>
  );
}

export function Label(props: TextProps): ReactNode {
  return (
    <SvgText
      fontFamily={Fonts.medium}
      fontSize={12}
      textAnchor="middle"
      {...props}
    />
  );
}

type PinProps = {
  x: number;
  y: number;
  letter: string;
  colors: Palette;
  radius?: number;
};

/** Marks the place that a legend's `Marker` names. */
export function Pin({
  x,
  y,
  letter,
  colors,
  radius = 10,
}: PinProps): ReactNode {
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={radius / 6}
      />
      <Label
        x={x}
        y={y + radius * 0.45}
        fontSize={radius * 1.3}
        fontFamily={Fonts.semibold}
        fill={colors.card}
      >
        {letter}
      </Label>
    </>
  );
}

type LegendRowProps = {
  symbol: ReactNode;
  spokenSymbol?: string;
  title: string;
  detail: string;
};

export function LegendRow({
  symbol,
  spokenSymbol,
  title,
  detail,
}: LegendRowProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={[spokenSymbol, title, detail].filter(Boolean).join(", ")}
    >
      <Flanked leading={symbol}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </Flanked>
    </View>
  );
}
