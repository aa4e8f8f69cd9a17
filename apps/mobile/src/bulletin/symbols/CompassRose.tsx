import { ASPECTS, type Aspect } from "@lavina/domain";
import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { Fonts, Palettes } from "../../constants";
import { useLocale } from "../../providers";
import { SeeTextMark } from "./SeeTextMark";

const { accent, card, ink, line } = Palettes.light;
const ALL_LETTERS_FROM_SIZE = 80;

function pointAt(sector: number, radius: number): [number, number] {
  const angle = (sector * Math.PI) / 4;
  return [Math.sin(angle) * radius, -Math.cos(angle) * radius];
}

type CompassRoseProps = {
  aspects: readonly Aspect[];
  size: number;
  /** A slope's own aspect, which gets a dot. */
  markedAspect?: Aspect | null;
};

/** Dark sectors are the critical ones, on white in both themes. With none stated, it refers to the text. */
export function CompassRose({
  aspects,
  size,
  markedAspect,
}: CompassRoseProps): ReactNode {
  const { t } = useLocale();
  const isLarge = size >= ALL_LETTERS_FROM_SIZE;
  const [radius, centreY, fontSize] = isLarge ? [32, 0, 13] : [32, 9, 23];
  const letters: Aspect[] = isLarge ? ["N", "E", "S", "W"] : ["N"];
  const sectors = (isCritical: boolean): string =>
    ASPECTS.map((aspect, sector) =>
      aspects.includes(aspect) === isCritical
        ? `M0 0L${pointAt(sector - 0.5, radius).join(" ")}A${radius} ${radius} 0 0 1 ${pointAt(sector + 0.5, radius).join(" ")}z`
        : "",
    ).join("");
  const mark =
    markedAspect && pointAt(ASPECTS.indexOf(markedAspect), radius * 0.68);

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`-50 ${-50 - centreY} 100 100`}
    >
      <Circle cy={-centreY} r={50} fill={card} />
      {aspects.length === 0 ? (
        <SeeTextMark
          x={0}
          y={0}
          outline={`M0 ${-radius}a${radius} ${radius} 0 0 1 0 ${2 * radius}a${radius} ${radius} 0 0 1 0 ${-2 * radius}`}
        />
      ) : (
        <G stroke={card} strokeWidth={2} strokeLinejoin="round">
          <Path d={sectors(false)} fill={line} />
          <Path d={sectors(true)} fill={ink} />
        </G>
      )}
      {mark && (
        <Circle
          cx={mark[0]}
          cy={mark[1]}
          r={8}
          fill={accent}
          stroke={card}
          strokeWidth={4}
        />
      )}
      {letters.map((aspect) => {
        const [x, y] = pointAt(
          ASPECTS.indexOf(aspect),
          radius + fontSize * 0.6,
        );
        return (
          <Text
            key={aspect}
            x={x}
            y={y + fontSize * 0.36}
            fontSize={fontSize}
            fontFamily={Fonts.semibold}
            fill={ink}
            textAnchor="middle"
          >
            {t(`bulletin.compass.letters.${aspect}`)}
          </Text>
        );
      })}
    </Svg>
  );
}
