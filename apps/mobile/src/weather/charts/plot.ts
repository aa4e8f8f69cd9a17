import {
  WEATHER_HOURS,
  type HourlyValues,
  type WeatherMeasure,
} from "@lavina/domain";
import { scaleLinear, type ScaleLinear } from "d3-scale";
import { area, curveMonotoneX } from "d3-shape";
import type { Formatter } from "../../i18n";
import { inUserUnits, MEASURES } from "../measures";
import { spansOf, type Span } from "./timeAxis";

/** The same for all charts, so that their hours line up. */
export const FRAME = {
  left: 42,
  rightMargin: 14,
  top: 10,
  bottom: 74,
  height: 98,
};

const TICK_COUNT = 2.5;
const BAR_GAP_HOURS = 0.12;
/** A dry hour keeps a stub, which tells it from a missing one. */
const DRY_BAR = 1;
const SHORTEST_BAR = 3;

export type Plot = {
  /** From hours since the snapshot's start. */
  x: ScaleLinear<number, number>;
  ticks: { y: number; label: string }[];
  freezing: { y: number; label: string } | null;
  paths: { line?: string; area?: string; bars?: string };
  /** Where each hour's value is drawn. */
  heights: (number | null)[];
  /** Hours with a value but no neighbour for a line to reach. */
  loneHours: number[];
  gaps: Span[];
};

/** Always takes in zero: the ground for snow and wind, the freezing point for temperature. */
function extentOf(measure: WeatherMeasure, values: HourlyValues): number[] {
  const known = values.filter((value) => value !== null);
  const low = Math.min(0, ...known);
  const high = Math.max(0, ...known);
  const lacking = Math.max(0, MEASURES[measure].leastSpan - (high - low));
  return measure === "tempC"
    ? [low - lacking / 2, high + lacking / 2]
    : [low, high + lacking];
}

function pathsOf(
  measure: WeatherMeasure,
  heights: Plot["heights"],
  x: Plot["x"],
): Plot["paths"] {
  const { mark } = MEASURES[measure];
  if (mark === "bars") {
    const bars = heights.map((y, hour) => {
      if (y === null) return "";
      const least = y === FRAME.bottom ? DRY_BAR : SHORTEST_BAR;
      const top = Math.min(y, FRAME.bottom - least);
      return `M${x(hour + BAR_GAP_HOURS)},${FRAME.bottom}V${top}H${x(hour + 1 - BAR_GAP_HOURS)}V${FRAME.bottom}Z`;
    });
    return { bars: bars.join("") };
  }
  const shape = area<number | null>()
    .defined((y) => y !== null)
    .curve(curveMonotoneX)
    .x((_, hour) => x(hour + 0.5))
    .y0(FRAME.bottom)
    .y1(Number);
  return {
    line: shape.lineY1()(heights) ?? undefined,
    area: mark === "area" ? (shape(heights) ?? undefined) : undefined,
  };
}

export function plotOf(
  measure: WeatherMeasure,
  values: HourlyValues,
  width: number,
  format: Formatter,
): Plot {
  const shown = (value: number): number => inUserUnits(measure, value, format);
  const x = scaleLinear(
    [0, WEATHER_HOURS],
    [FRAME.left, width - FRAME.rightMargin],
  );
  const y = scaleLinear(extentOf(measure, values).map(shown), [
    FRAME.bottom,
    FRAME.top,
  ]).nice(TICK_COUNT);
  const ticks = y.ticks(TICK_COUNT);
  const decimals = ticks.every(Number.isInteger) ? 0 : 1;
  const heights = values.map((value) =>
    value === null ? null : y(shown(value)),
  );
  const stretches = spansOf(values.map((value) => value !== null));
  return {
    x,
    ticks: ticks.map((tick) => ({
      y: y(tick),
      label: format.figure(tick, decimals),
    })),
    freezing:
      measure === "tempC"
        ? { y: y(shown(0)), label: format.figure(shown(0)) }
        : null,
    paths: pathsOf(measure, heights, x),
    heights,
    loneHours: stretches
      .filter(({ value, from, to }) => value && to - from === 1)
      .map(({ from }) => from),
    gaps: stretches.filter(({ value }) => !value),
  };
}
