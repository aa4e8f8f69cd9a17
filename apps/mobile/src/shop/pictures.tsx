import { curveBasisClosed, lineRadial } from "d3-shape";
import { useId, type ReactNode } from "react";
import { View } from "react-native";
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";
import { Palettes } from "../constants";
import { useTheme } from "../providers";

const CONTOUR_POINTS = 28;

/** Rings around a summit, with ridges that shift a little from one to the next. */
const CONTOURS = Array.from({ length: 13 }, (_, ring) =>
  lineRadial().curve(curveBasisClosed)(
    Array.from({ length: CONTOUR_POINTS }, (_, point): [number, number] => {
      const angle = (2 * Math.PI * point) / CONTOUR_POINTS;
      const ridges =
        0.17 * Math.sin(3 * angle + ring / 5) +
        0.08 * Math.sin(7 * angle - ring / 4);
      return [angle, (9 + 12 * ring) * (1 + ridges)];
    }),
  ),
);

/** Dark in both themes, behind white text. */
export function ContourBackdrop(): ReactNode {
  const id = `dusk${useId().replace(/\W/g, "")}`;
  return (
    <View
      aria-hidden
      className="absolute inset-0"
      style={{ backgroundColor: Palettes.light.ink }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 358 132"
        preserveAspectRatio="xMaxYMid slice"
      >
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.3" stopColor={Palettes.light.ink} />
            <Stop offset="1" stopColor={Palettes.dark.water} />
          </LinearGradient>
        </Defs>
        <Rect width={358} height={132} fill={`url(#${id})`} />
        <G
          transform="translate(308 38)"
          fill="none"
          stroke={Palettes.light.water}
        >
          {CONTOURS.map((path, ring) => (
            <Path
              key={ring}
              d={path ?? ""}
              strokeWidth={ring % 4 === 0 ? 1.3 : 0.7}
              strokeOpacity={0.42 * (1 - ring / CONTOURS.length)}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const MOSAIC_SIZE = 64;
const SHADES = [0.3, 0.65, 1, 0.65, 0.85, 0.3, 0.5];

type TileMosaicProps = { side: number };

/** A square of tiles, larger for the larger pack. */
export function TileMosaic({ side }: TileMosaicProps): ReactNode {
  const { colors } = useTheme();
  const step = Math.min(14, MOSAIC_SIZE / side);
  const margin = (MOSAIC_SIZE - step * side) / 2 + 1;
  return (
    <Svg aria-hidden width={MOSAIC_SIZE} height={MOSAIC_SIZE}>
      {Array.from({ length: side * side }, (_, index) => (
        <Rect
          key={index}
          x={margin + (index % side) * step}
          y={margin + Math.floor(index / side) * step}
          width={step - 2}
          height={step - 2}
          rx={2}
          fill={colors.accent}
          opacity={
            SHADES[
              (index * index + index * side + Math.floor(index / 2)) %
                SHADES.length
            ]
          }
        />
      ))}
    </Svg>
  );
}
