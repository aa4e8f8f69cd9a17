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
import { Hatching, useBulletin, usePatternId } from "../../bulletin";
import { Text } from "../../components";
import { Fonts, FontSizes, Palettes } from "../../constants";
import { useSize } from "../../hooks";
import { useLocale, useTheme } from "../../providers";
import type { RatedGround } from "../hooks";
import {
  elevationRange,
  profilePaths,
  type ProfilePaths,
} from "./profilePaths";

const HEIGHT_PT = 104;
const AXIS_PT = 34;
/** Added to a colour in hex. */
export const CRITICAL_ALPHA = "B3";

type DrawingProps = { paths: ProfilePaths; width: number };

function Drawing({ paths, width }: DrawingProps): ReactNode {
  const { format } = useLocale();
  const { colors } = useTheme();
  const isOutdated = useBulletin().freshness === "outdated";
  const id = usePatternId();
  const stroke = {
    d: paths.line,
    fill: "none",
    strokeWidth: 4,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
  const critical = { d: paths.criticalColumns, clipPath: `url(#${id}area)` };
  return (
    <Svg
      width={width}
      height={HEIGHT_PT}
      viewBox={`${-AXIS_PT} 0 ${width} ${HEIGHT_PT}`}
    >
      <Defs>
        <Hatching id={`${id}old`} size={6} color={colors.card} />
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
          <SvgText
            x={-AXIS_PT}
            y={y + 4}
            fill={colors.muted}
            fontFamily={Fonts.medium}
            fontSize={FontSizes.xs[0]}
          >
            {format.figure(figure)}
          </SvgText>
        </G>
      ))}
      <Path d={paths.area} fill={colors.tint} />
      {paths.criticalColumns !== "" && (
        <>
          <Path {...critical} fill={colors.muted + CRITICAL_ALPHA} />
          {isOutdated && <Path {...critical} fill={`url(#${id}old)`} />}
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
        { width: size.width - AXIS_PT, height: HEIGHT_PT },
        (eleM) => format.convert("elevationM", eleM),
      ),
    [parts, ground, size, format],
  );
  if (parts.length === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t("tours.profile", {
        low: format.quantity("elevationM", lowM),
        high: format.quantity("elevationM", highM),
      })}
    >
      <View onLayout={onLayout} style={{ height: HEIGHT_PT }}>
        {size && paths && <Drawing paths={paths} width={size.width} />}
      </View>
      <View
        className="flex-row justify-between"
        style={{ marginLeft: AXIS_PT }}
      >
        {[0, 0.5, 1].map((share) => (
          <Text key={share} variant="axis" tone="muted" className="px-1">
            {format.quantity("distanceM", tour.distanceM * share)}
          </Text>
        ))}
      </View>
    </View>
  );
}
