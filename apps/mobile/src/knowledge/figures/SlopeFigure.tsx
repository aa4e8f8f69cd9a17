import { SLOPE_CLASSES, slopeClassOf, type SlopeClass } from "@lavina/domain";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Path, Rect } from "react-native-svg";
import { Fonts, Palettes, SlopeColors } from "../../constants";
import { useLocale, useTheme } from "../../providers";
import { Drawing, DRAWING_WIDTH, Label, LegendRow } from "./drawing";

const BASE_Y = 168;
const FOOT_Y = BASE_Y - 14;
const MAP = { y: BASE_Y + 22, height: 26 };
const CONTOUR_INTERVAL = 9;

/** Under 30° the map is clear, so it takes the colour of paper in both themes. */
const FILLS: Record<SlopeClass, string> = {
  under30: Palettes.light.ground,
  ...SlopeColors,
};

const STRETCHES = [
  { width: 78, angleDeg: 16 },
  { width: 52, angleDeg: 32 },
  { width: 48, angleDeg: 37 },
  { width: 44, angleDeg: 45 },
  { width: 38, angleDeg: 12 },
];

type Segment = {
  x: number;
  y: number;
  width: number;
  rise: number;
  angleDeg: number;
};

/** The profile is drawn at its true angles. */
const PROFILE = STRETCHES.reduce<Segment[]>((segments, { width, angleDeg }) => {
  const last = segments.at(-1);
  const start = last
    ? { x: last.x + last.width, y: last.y - last.rise }
    : { x: 0, y: FOOT_Y };
  const rise = width * Math.tan((angleDeg * Math.PI) / 180);
  return [...segments, { ...start, width, rise, angleDeg }];
}, []);

const SURFACE = `M0 ${FOOT_Y}${PROFILE.map(({ width, rise }) => `l${width} ${-rise}`).join("")}`;

/** A line wherever the profile has climbed one more interval. */
function contours({ x, y, width, rise }: Segment): string {
  let path = "";
  for (let up = y % CONTOUR_INTERVAL; up < rise; up += CONTOUR_INTERVAL)
    path += `M${x + (up / rise) * width} ${MAP.y}q3 ${MAP.height / 2} 0 ${MAP.height}`;
  return path;
}

export function SlopeFigure(): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <>
      <Drawing
        height={MAP.y + MAP.height + 1}
        label={t("knowledge.slope.label")}
      >
        <Path d={`${SURFACE}V0H0z`} fill={colors.tint} />
        {PROFILE.map(({ x, y, width, rise, angleDeg }) => {
          const slopeClass = slopeClassOf(angleDeg);
          return (
            <Fragment key={x}>
              <Path
                d={`M${x} ${y}l${width} ${-rise}V${BASE_Y}H${x}zM${x} ${MAP.y}h${width}v${MAP.height}H${x}z`}
                fill={FILLS[slopeClass]}
              />
              <Label
                x={x + width / 2}
                y={BASE_Y - 6}
                fontFamily={Fonts.display}
                fontSize={15}
                fill={slopeClass === "from40" ? "white" : "black"}
              >
                {`${angleDeg}°`}
              </Label>
            </Fragment>
          );
        })}
        <Path
          d={SURFACE}
          fill="none"
          stroke={colors.ink}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path
          d={PROFILE.map(contours).join("")}
          fill="none"
          stroke={Palettes.light.ink}
          strokeOpacity={0.55}
          strokeWidth={0.8}
        />
        <Rect
          x={0.5}
          {...MAP}
          width={DRAWING_WIDTH - 1}
          fill="none"
          stroke={colors.line}
        />
        <Label x={8} y={18} textAnchor="start" fill={colors.muted}>
          {t("knowledge.slope.fromSide")}
        </Label>
        <Label x={8} y={MAP.y - 5} textAnchor="start" fill={colors.muted}>
          {t("knowledge.slope.onMap")}
        </Label>
      </Drawing>
      {SLOPE_CLASSES.map((slopeClass) => (
        <LegendRow
          key={slopeClass}
          symbol={
            <View
              className="h-[30px] w-[30px] rounded-lg border border-black/20"
              style={{ backgroundColor: FILLS[slopeClass] }}
            />
          }
          title={t(`map.slopeClass.${slopeClass}`)}
          detail={t(`knowledge.slope.name.${slopeClass}`)}
        />
      ))}
    </>
  );
}
