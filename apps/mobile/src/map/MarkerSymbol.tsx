import { ratingLabel } from "@lavina/domain";
import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect, Text } from "react-native-svg";
import { Fonts, Palettes } from "../constants";
import type { MapSymbol } from "../providers";

/** A marker is a square of this size, centred on its point. */
export const MARKER_SIZE_PT = 48;

// The map is light in both themes.
const { accent, card, ink } = Palettes.light;

type DiscProps = { radius: number; color: string };

function Disc({ radius, color }: DiscProps): ReactNode {
  return (
    <>
      <Circle r={radius + 3.5} fill={ink} opacity={0.22} />
      <Circle r={radius + 2.5} fill={card} />
      <Circle r={radius} fill={color} />
    </>
  );
}

type LabelProps = { text: string; color: string };

function Label({ text, color }: LabelProps): ReactNode {
  return (
    <Text
      y={5.8}
      fontSize={16}
      fontFamily={Fonts.display}
      fill={color}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

function renderShapes(symbol: MapSymbol): ReactNode {
  switch (symbol.kind) {
    case "position":
      return <Disc radius={8} color={accent} />;
    case "oldPosition":
      return <Disc radius={8} color={Palettes.dark.muted} />;
    case "pressed": {
      // Open in the middle, so that the colour of the pressed slope stays visible.
      const reticle =
        "M0-11a11 11 0 1 0 0 22a11 11 0 1 0 0-22zM0-18V-7M0 18V7M-18 0H-7M18 0H7";
      return (
        <>
          <Path d={reticle} fill="none" stroke={card} strokeWidth={6.5} />
          <Path d={reticle} fill="none" stroke={ink} strokeWidth={2.5} />
        </>
      );
    }
    case "start":
      return (
        <>
          <Disc radius={10} color={ink} />
          <Path d="M-3.2-5.4L5.6 0-3.2 5.4z" fill={card} />
        </>
      );
    case "end":
      return (
        <>
          <Disc radius={8} color={ink} />
          <Rect x={-3.2} y={-3.2} width={6.4} height={6.4} fill={card} />
        </>
      );
    case "numbered":
      return (
        <>
          <Disc radius={12} color={ink} />
          <Label text={`${symbol.number}`} color={card} />
        </>
      );
    case "level":
      return (
        <>
          <Rect
            x={-16}
            y={-12}
            width={32}
            height={24}
            rx={12}
            fill={card}
            stroke={ink}
            strokeWidth={1.5}
          />
          <Label text={ratingLabel(symbol.rating)} color="black" />
        </>
      );
  }
}

/** Changes whenever the picture does. */
export function getSymbolKey(symbol: MapSymbol): string {
  if (symbol.kind === "numbered") return `numbered/${symbol.number}`;
  if (symbol.kind === "level") return `level/${ratingLabel(symbol.rating)}`;
  return symbol.kind;
}

type MarkerSymbolProps = { symbol: MapSymbol };

/** The picture of a marker, for every map view. */
export function MarkerSymbol({ symbol }: MarkerSymbolProps): ReactNode {
  const half = MARKER_SIZE_PT / 2;
  return (
    <Svg
      width={MARKER_SIZE_PT}
      height={MARKER_SIZE_PT}
      viewBox={`${-half} ${-half} ${MARKER_SIZE_PT} ${MARKER_SIZE_PT}`}
      strokeLinecap="round"
    >
      {renderShapes(symbol)}
    </Svg>
  );
}
