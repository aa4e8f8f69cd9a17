import {
  stretchesWhere,
  type ProfilePoint,
  type RatedSample,
} from "@lavina/domain";
import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import type { Size } from "../../hooks";
import type { RatedGround } from "../hooks";
import { SLOPE_PAINTS } from "../slopeBands";

/** Room for the line's own width. */
export const INSET_PT = 4;
/** A flat walk must not be stretched into a mountain. */
const MIN_SPAN_M = 200;
const MIN_STRETCH_PT = 2.5;
const MAX_STRETCHES = 150;

export type ProfilePaths = {
  line: string;
  area: string;
  /** The columns in which the line takes a slope's colour. */
  paints: { color: string; columns: string }[];
  criticalColumns: string;
  gridLines: { y: number; figure: number }[];
};

/** `toUnits` converts elevations, so that the grid falls on round figures in feet too. */
export function profilePaths(
  parts: ProfilePoint[][],
  { segments, total }: RatedGround,
  { width, height }: Size,
  toUnits: (eleM: number) => number,
): ProfilePaths {
  const { lowM, highM } = elevationRange(parts);
  const spareM = Math.max(0, MIN_SPAN_M - (highM - lowM)) / 2;
  const x = scaleLinear([0, total.lengthM], [INSET_PT, width - INSET_PT]);
  const y = scaleLinear(
    [toUnits(lowM - spareM), toUnits(highM + spareM)],
    [height - 3 * INSET_PT, 2 * INSET_PT],
  );

  // One corner to a point of width, and more only where the line jumps.
  const corners = parts.map((part) => {
    const kept: [number, number][] = [];
    for (const point of part) {
      const [atX, atY] = [x(point.atM), y(toUnits(point.eleM))];
      const last = kept.at(-1);
      if (!last || atX - last[0] >= 1 || Math.abs(atY - last[1]) >= 3)
        kept.push([atX, atY]);
    }
    return kept;
  });

  function columnsWhere(isWanted: (sample: RatedSample) => boolean): string {
    let right = -Infinity;
    return stretchesWhere(segments, isWanted, MAX_STRETCHES)
      .map(({ fromM, toM }) => {
        const spare = Math.max(0, MIN_STRETCH_PT - (x(toM) - x(fromM))) / 2;
        // Overlapping columns would cancel out in a clip path; the outer ones include the caps.
        const left = Math.max(right, fromM === 0 ? 0 : x(fromM) - spare);
        right = toM >= total.lengthM ? width : x(toM) + spare;
        return `M${left.toFixed(1)} 0H${right.toFixed(1)}V${height}H${left.toFixed(1)}Z`;
      })
      .join("");
  }

  const toArea = area().y0(height);
  return {
    line: corners.map((part) => line()(part)).join(""),
    area: corners.map((part) => toArea(part)).join(""),
    paints: SLOPE_PAINTS.map(({ color, includes }) => ({
      color,
      columns: columnsWhere(includes),
    })).filter(({ columns }) => columns !== ""),
    criticalColumns: columnsWhere(({ isCritical }) => isCritical),
    gridLines: y.ticks(3).map((figure) => ({ y: y(figure), figure })),
  };
}

export function elevationRange(parts: ProfilePoint[][]): {
  lowM: number;
  highM: number;
} {
  const range = { lowM: Infinity, highM: -Infinity };
  for (const { eleM } of parts.flat()) {
    if (eleM < range.lowM) range.lowM = eleM;
    if (eleM > range.highM) range.highM = eleM;
  }
  return range;
}
