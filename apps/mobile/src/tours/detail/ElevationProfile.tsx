import { elevationProfile, type Tour } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, {
  ClipPath,
  Defs,
  G,
  Line,
  Path,
  Text as SvgText,
} from "react-native-svg";
import { OutdatedHatching, usePatternId } from "../../bulletin";
import { Fonts, FontSizes, Palettes } from "../../constants";
import { useSize } from "../../hooks";
import { useLocale, useTheme } from "../../providers";
import type { RatedGround } from "../hooks";
import {
  elevationRange,
  INSET_PT,
  profilePaths,
  type ProfilePaths,
} from "./profilePaths";

const HEIGHT_PT = 122;
const PLOT_HEIGHT_PT = 104;
const DISTANCE_ANCHORS = ["start", "middle", "end"] as const;
const AXIS_PT = 34;
/** Added to a colour in hex. */
export const CRITICAL_ALPHA = "B3";

/** With the default "evenodd", Android caches a clip path and ignores later changes to it. */
const CLIP_RULE = "nonzero";

type DrawingProps = { paths: ProfilePaths; width: number; distanceM: number };

function Drawing({ paths, width, distanceM }: DrawingProps): ReactNode {
  const { format } = useLocale();
  const { colors } = useTheme();
  const id = usePatternId();
  const stroke = {
    d: paths.line,
    fill: "none",
    strokeWidth: 4,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
  const axis = {
    fill: colors.muted,
    fontFamily: Fonts.medium,
    fontSize: FontSizes.xs[0],
  };
  const critical = {
    d: paths.criticalColumns,
    clipPath: `url(#${id}area)`,
    clipRule: CLIP_RULE,
  } as const;
  return (
    <Svg
      width={width}
      height={HEIGHT_PT}
      viewBox={`${-AXIS_PT} 0 ${width} ${HEIGHT_PT}`}
    >
      <Defs>
        <ClipPath id={`${id}area`}>
          <Path d={paths.area} />
        </ClipPath>
        {paths.paints.map(({ color, columns }, index) => (
          <ClipPath key={color} id={`${id}paint${index}`}>
            <Path d={columns} />
          </ClipPath>
        ))}
      </Defs>
      {paths.gridLines.map(({ y, figure }) => (
        <G key={figure}>
          <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.line} />
          <SvgText x={-AXIS_PT} y={y + 4} {...axis}>
            {format.figure(figure)}
          </SvgText>
        </G>
      ))}
      {DISTANCE_ANCHORS.map((anchor, halves) => (
        <SvgText
          {...axis}
          key={anchor}
          textAnchor={anchor}
          x={INSET_PT + ((width - AXIS_PT - 2 * INSET_PT) * halves) / 2}
          y={HEIGHT_PT - 4}
        >
          {format.quantity("distanceM", (distanceM * halves) / 2)}
        </SvgText>
      ))}
      <Path d={paths.area} fill={colors.tint} />
      {paths.criticalColumns !== "" && (
        <>
          <Path {...critical} fill={colors.muted + CRITICAL_ALPHA} />
          <OutdatedHatching {...critical} size={6} color={colors.card} />
        </>
      )}
      <Path {...stroke} stroke={Palettes.light.ink} strokeWidth={5.5} />
      <Path {...stroke} stroke={colors.accent} />
      {paths.paints.map(({ color }, index) => (
        <Path
          {...stroke}
          key={color}
          stroke={color}
          clipPath={`url(#${id}paint${index})`}
          clipRule={CLIP_RULE}
        />
      ))}
    </Svg>
  );
}

type ElevationProfileProps = { tour: Tour; ground: RatedGround };

export function ElevationProfile({
  tour,
  ground,
}: ElevationProfileProps): ReactNode {
  const { t, format } = useLocale();
  const [size, onLayout] = useSize();
  const parts = useMemo(
    () => elevationProfile(ground.track, ground.samples),
    [ground.track, ground.samples],
  );
  const { lowM, highM } = useMemo(() => elevationRange(parts), [parts]);
  const paths = useMemo(
    () =>
      size &&
      profilePaths(
        parts,
        ground,
        { width: size.width - AXIS_PT, height: PLOT_HEIGHT_PT },
        (eleM) => format.convert("elevationM", eleM),
      ),
    [parts, ground, size, format],
  );
  if (parts.length === 0) return null;

  return (
    <View
      accessible
      role="img"
      onLayout={onLayout}
      style={{ height: HEIGHT_PT }}
      aria-label={t("tours.profile", {
        low: format.quantity("elevationM", lowM),
        high: format.quantity("elevationM", highM),
      })}
    >
      {size && paths && (
        <Drawing paths={paths} width={size.width} distanceM={tour.distanceM} />
      )}
    </View>
  );
}
