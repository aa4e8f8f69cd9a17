import { getProfilePoint, type RatedCrux } from "@lavina/domain";
import { memo, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  Path,
  Text as SvgText,
} from "react-native-svg";
import { usePatternId } from "../../bulletin";
import { Fonts, FontSizes, Palettes } from "../../constants";
import { useSize } from "../../hooks";
import { MARKER_SIZE_PT, MarkerSymbol } from "../../map";
import { useLocale, useTheme } from "../../providers";
import type { LoadedTour } from "../hooks";
import { useTrackLocation } from "../useTrackLocation";
import {
  getElevationRange,
  INSET_PT,
  layOutProfile,
  PIN_RADIUS_PT,
  type ProfileLayout,
} from "./profileLayout";

const HEIGHT_PT = 138;
const PLOT_HEIGHT_PT = 120;
const DISTANCE_ANCHORS = ["start", "middle", "end"] as const;
const AXIS_PT = 34;

/** With the default "evenodd", Android caches a clip path and ignores later changes to it. */
const CLIP_RULE = "nonzero";

type CruxPinsProps = Pick<ProfileLayout, "pins">;

function CruxPins({ pins }: CruxPinsProps): ReactNode {
  const { colors } = useTheme();
  return pins.map(({ number, x, target }) => (
    <G key={number}>
      <Path
        d={`M${x} ${PIN_RADIUS_PT}L${target.x} ${2.6 * PIN_RADIUS_PT}V${target.y}`}
        fill="none"
        stroke={colors.muted}
      />
      <Circle cx={x} cy={PIN_RADIUS_PT} r={PIN_RADIUS_PT} fill={colors.ink} />
      <SvgText
        x={x}
        y={PIN_RADIUS_PT + 5}
        textAnchor="middle"
        fill={colors.card}
        fontFamily={Fonts.display}
        fontSize={FontSizes.sm[0]}
      >
        {number}
      </SvgText>
    </G>
  ));
}

type DrawingProps = { layout: ProfileLayout; width: number; distanceM: number };

const Drawing = memo(function Drawing({
  layout,
  width,
  distanceM,
}: DrawingProps): ReactNode {
  const { format } = useLocale();
  const { colors } = useTheme();
  const id = usePatternId();
  const stroke = {
    d: layout.line,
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
  return (
    <Svg
      width={width}
      height={HEIGHT_PT}
      viewBox={`${-AXIS_PT} 0 ${width} ${HEIGHT_PT}`}
    >
      <Defs>
        <ClipPath id={`${id}area`}>
          <Path d={layout.area} />
        </ClipPath>
        {layout.slopePaints.map(({ color, columns }, index) => (
          <ClipPath key={color} id={`${id}paint${index}`}>
            <Path d={columns} />
          </ClipPath>
        ))}
      </Defs>
      {layout.gridLines.map(({ y, figure }) => (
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
      {/* Light in both themes: on a dark ground, borderline would stand out more than named. */}
      <Path d={layout.area} fill={Palettes.light.tint} />
      {layout.cruxPaints.map(({ color, columns }) => (
        <Path
          key={color}
          d={columns}
          fill={color}
          clipPath={`url(#${id}area)`}
          clipRule={CLIP_RULE}
        />
      ))}
      {layout.gapLines !== "" && (
        <Path
          d={layout.gapLines}
          stroke={Palettes.light.muted}
          strokeWidth={2}
          strokeDasharray="4 4"
        />
      )}
      <CruxPins pins={layout.pins} />
      <Path {...stroke} stroke={Palettes.light.ink} strokeWidth={5.5} />
      <Path {...stroke} stroke={Palettes.light.accent} />
      {layout.slopePaints.map(({ color }, index) => (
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
});

type ElevationProfileProps = { loaded: LoadedTour; cruxes: RatedCrux[] };

export function ElevationProfile({
  loaded,
  cruxes,
}: ElevationProfileProps): ReactNode {
  const { t, format } = useLocale();
  const { tour, sampledTrack } = loaded;
  const { profile } = sampledTrack;
  const [size, onLayout] = useSize();
  const progress = useTrackLocation(loaded)?.progress;
  const { lowM, highM } = useMemo(
    () => getElevationRange(profile.parts),
    [profile],
  );
  const layout = useMemo(
    () =>
      size &&
      layOutProfile(
        sampledTrack,
        cruxes,
        { width: size.width - AXIS_PT, height: PLOT_HEIGHT_PT },
        (eleM) => format.convert("elevationM", eleM),
      ),
    [sampledTrack, cruxes, size, format],
  );
  if (profile.parts.length === 0) return null;

  const point = progress && getProfilePoint(profile, progress.atM);
  const position = point && layout?.project(point);
  const label = [
    t("tours.profile", {
      low: format.quantity("elevationM", lowM),
      high: format.quantity("elevationM", highM),
    }),
    point && t("tours.way.position", { distance: format.distance(point.atM) }),
  ];
  return (
    <View
      accessible
      role="img"
      onLayout={onLayout}
      style={{ height: HEIGHT_PT }}
      aria-label={label.filter(Boolean).join(". ")}
    >
      {size && layout && (
        <Drawing
          layout={layout}
          width={size.width}
          distanceM={tour.distanceM}
        />
      )}
      {position && (
        <View
          className="absolute"
          style={{
            left: AXIS_PT + position.x - MARKER_SIZE_PT / 2,
            top: position.y - MARKER_SIZE_PT / 2,
          }}
        >
          <MarkerSymbol symbol={{ kind: "position" }} />
        </View>
      )}
    </View>
  );
}
