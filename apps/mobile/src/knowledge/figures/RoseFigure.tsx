import { ASPECTS, type Aspect } from "@lavina/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { CompassRose, ElevationMountain } from "../../bulletin";
import { Text } from "../../components";
import { Palettes } from "../../constants";
import { useSize } from "../../hooks";
import { useIsCramped, useLocale } from "../../providers";
import { Marker } from "../Marker";
import { DRAWING_WIDTH, LegendRow, Pin } from "./drawing";
import { useArticleFormat } from "./useArticleFormat";

const MAX_PICTURE_SIZE = 160;
const GAP = 8;
const ZONE_ASPECTS: Aspect[] = ["NW", "N", "NE", "E"];
const ZONE_ABOVE_M = 2200;

/** In hundredths of a picture. */
type Spot = { x: number; y: number };
type Slope = {
  letter: string;
  aspect: Aspect;
  elevationM: number;
  onMountain: Spot;
};

const SLOPES: Slope[] = [
  { letter: "A", aspect: "NE", elevationM: 2800, onMountain: { x: 57, y: 29 } },
  { letter: "B", aspect: "S", elevationM: 2500, onMountain: { x: 43, y: 40 } },
  { letter: "C", aspect: "NW", elevationM: 1600, onMountain: { x: 50, y: 64 } },
];

function onRose({ aspect }: Slope): Spot {
  const angle = (ASPECTS.indexOf(aspect) / ASPECTS.length) * 2 * Math.PI;
  return { x: 50 + Math.sin(angle) * 22.5, y: 50 - Math.cos(angle) * 22.5 };
}

function matchOf({
  aspect,
  elevationM,
}: Slope): "both" | "elevation" | "aspect" {
  if (!ZONE_ASPECTS.includes(aspect)) return "elevation";
  return elevationM > ZONE_ABOVE_M ? "both" : "aspect";
}

type PinnedProps = {
  size: number;
  caption: string;
  spotOf: (slope: Slope) => Spot;
  children: ReactNode;
};

function Pinned({ size, caption, spotOf, children }: PinnedProps): ReactNode {
  return (
    <View
      className={`grow items-center gap-1 ${useIsCramped() ? "w-full" : "w-[40%]"}`}
    >
      <View aria-hidden>
        {children}
        <Svg
          width={size}
          height={size}
          viewBox="0 0 100 100"
          style={StyleSheet.absoluteFill}
        >
          {SLOPES.map((slope) => (
            <Pin
              key={slope.letter}
              {...spotOf(slope)}
              letter={slope.letter}
              radius={7.4}
              colors={Palettes.light}
            />
          ))}
        </Svg>
      </View>
      <Text variant="label" className="max-w-full text-center">
        {caption}
      </Text>
    </View>
  );
}

/** An example of a core zone, with three slopes held against it. */
export function RoseFigure(): ReactNode {
  const { t } = useLocale();
  const format = useArticleFormat();
  const [room, onLayout] = useSize();
  const size = Math.min(
    ((room?.width ?? DRAWING_WIDTH) - GAP) / 2,
    MAX_PICTURE_SIZE,
  );
  return (
    <>
      <View
        onLayout={onLayout}
        className="flex-row flex-wrap border-b border-line pb-3"
        style={{ gap: GAP }}
      >
        <Pinned
          size={size}
          spotOf={onRose}
          caption={ZONE_ASPECTS.map((aspect) =>
            t(`bulletin.compass.letters.${aspect}`),
          ).join(", ")}
        >
          <CompassRose aspects={ZONE_ASPECTS} size={size} />
        </Pinned>
        <Pinned
          size={size}
          spotOf={(slope) => slope.onMountain}
          caption={t("bulletin.zone.above", {
            bound: format.quantity("elevationM", ZONE_ABOVE_M),
          })}
        >
          <ElevationMountain
            band={{ above: ZONE_ABOVE_M, below: null }}
            size={size}
          />
        </Pinned>
      </View>
      {SLOPES.map((slope) => (
        <LegendRow
          key={slope.letter}
          symbol={<Marker label={slope.letter} />}
          title={t("knowledge.rose.slope", {
            aspect: t(`bulletin.compass.words.${slope.aspect}`),
            elevation: format.quantity("elevationM", slope.elevationM),
          })}
          detail={t(`knowledge.rose.matches.${matchOf(slope)}`)}
        />
      ))}
    </>
  );
}
