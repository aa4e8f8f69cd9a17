import { WEATHER_HOURS } from "@lavina/domain";
import { memo, type ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { useTheme } from "../../providers";
import {
  AxisLabel,
  FreezingMark,
  GapMark,
  NightMark,
  PastMark,
  type Box,
} from "./marks";
import { FRAME, type Plot } from "./plot";
import type { Span, TimeAxis } from "./timeAxis";
import { TimeLabels } from "./TimeLabels";

const LABEL_X = FRAME.left - 8;
const LABEL_HEIGHT = 12;

type ChartPictureProps = { plot: Plot; axis: TimeAxis };

/** All of a chart but the cursor, so that moving the cursor draws none of it again. */
export const ChartPicture = memo(function ChartPicture({
  plot: { x, ticks, freezing, paths, heights, loneHours, gaps },
  axis,
}: ChartPictureProps): ReactNode {
  const { colors } = useTheme();
  const right = x(WEATHER_HOURS);
  const boxOf = ({ from, to }: Span): Box => ({
    x: x(from),
    y: FRAME.top,
    width: x(to) - x(from),
    height: FRAME.bottom - FRAME.top,
  });
  const grid = [
    ...ticks.map(({ y }) => `M${FRAME.left} ${y}H${right}`),
    ...axis.days
      .slice(1)
      .map(({ from }) => `M${x(from)} ${FRAME.top}V${FRAME.bottom + 6}`),
  ];
  const labels = freezing
    ? [
        freezing,
        ...ticks.filter(({ y }) => Math.abs(y - freezing.y) >= LABEL_HEIGHT),
      ]
    : ticks;

  return (
    <Svg width={right + FRAME.rightMargin} height={FRAME.height}>
      {axis.nights.map((night) => (
        <NightMark key={night.from} {...boxOf(night)} />
      ))}
      <Path d={grid.join("")} stroke={colors.muted} strokeOpacity={0.25} />
      {gaps.map((gap) => (
        <GapMark key={gap.from} {...boxOf(gap)} />
      ))}
      {axis.pastHours > 0 && (
        <PastMark {...boxOf({ from: 0, to: axis.pastHours })} />
      )}
      {freezing && (
        <FreezingMark
          x={FRAME.left}
          y={freezing.y}
          width={right - FRAME.left}
          height={0}
        />
      )}
      {paths.area ? (
        <Path d={paths.area} fill={colors.accent} fillOpacity={0.14} />
      ) : null}
      {paths.bars ? <Path d={paths.bars} fill={colors.accent} /> : null}
      {paths.line ? (
        <Path
          d={paths.line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : null}
      {loneHours.map((hour) => (
        <Circle
          key={hour}
          cx={x(hour + 0.5)}
          cy={heights[hour] ?? undefined}
          r={2}
          fill={colors.accent}
        />
      ))}
      {labels.map((tick) => (
        <AxisLabel
          key={tick.label}
          anchor="end"
          isStrong={tick === freezing}
          x={LABEL_X}
          y={tick.y}
        >
          {tick.label}
        </AxisLabel>
      ))}
      <TimeLabels axis={axis} x={x} />
    </Svg>
  );
});
