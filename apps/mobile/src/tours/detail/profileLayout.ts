import {
  findStretches,
  getProfilePoint,
  limitStretches,
  type ElevationRange,
  type ProfilePoint,
  type RatedCrux,
  type SampledTrack,
  type TrackRange,
  type ViewPoint,
} from "@lavina/domain";
import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import type { Size } from "../../hooks";
import { groupCruxesByColor } from "../cruxes/cruxColors";
import { selectCruxes } from "../cruxes/selectCruxes";
import { SLOPE_PAINTS } from "../slopeBands";

/** Room for the line's own width. */
export const INSET_PT = 4;
export const PIN_RADIUS_PT = 10;
const PIN_SPACING_PT = 2 * PIN_RADIUS_PT + 2;
/** A flat walk must not be stretched into a mountain. */
const MIN_SPAN_M = 200;
const MIN_COLUMN_PT = 2.5;
const MAX_COLUMN_COUNT = 150;

export type ProfileLayout = {
  line: string;
  area: string;
  /** The columns in which the line takes a slope's colour. */
  slopePaints: { color: string; columns: string }[];
  /** The columns in which the area takes a crux's colour. */
  cruxPaints: { color: string; columns: string }[];
  gapLines: string;
  /** Crux numbers in a row above the plot, each with a leader line to its `target`. */
  pins: { number: number; x: number; target: ViewPoint }[];
  gridLines: { y: number; figure: number }[];
  project(point: ProfilePoint): ViewPoint;
};

export function getElevationRange(parts: ProfilePoint[][]): ElevationRange {
  const range = { lowM: Infinity, highM: -Infinity };
  for (const { eleM } of parts.flat()) {
    if (eleM < range.lowM) range.lowM = eleM;
    if (eleM > range.highM) range.highM = eleM;
  }
  return range;
}

/** Moves ascending positions apart until the pins neither overlap nor leave `width`. */
function spreadPins(positions: number[], width: number): number[] {
  let previous = -Infinity;
  return positions.map((position, index) => {
    const laterCount = positions.length - 1 - index;
    previous = Math.min(
      Math.max(position, previous + PIN_SPACING_PT),
      width - PIN_RADIUS_PT - laterCount * PIN_SPACING_PT,
    );
    return previous;
  });
}

/** `toUnits` converts elevations, so that the grid falls on round figures in feet too. */
export function layOutProfile(
  { profile, samples, gaps }: SampledTrack,
  cruxes: RatedCrux[],
  { width, height }: Size,
  toUnits: (eleM: number) => number,
): ProfileLayout {
  const lengthM = samples.at(-1)?.toM ?? 0;
  const { lowM, highM } = getElevationRange(profile.parts);
  const spareM = Math.max(0, MIN_SPAN_M - (highM - lowM)) / 2;
  const top = 2 * INSET_PT + (cruxes.length > 0 ? PIN_SPACING_PT : 0);
  const x = scaleLinear([0, lengthM], [INSET_PT, width - INSET_PT]);
  const y = scaleLinear(
    [toUnits(lowM - spareM), toUnits(highM + spareM)],
    [height - 3 * INSET_PT, top],
  );
  const project: ProfileLayout["project"] = ({ atM, eleM }) => ({
    x: x(atM),
    y: y(toUnits(eleM)),
  });

  // One corner to a point of width, and more only where the line jumps.
  const corners = profile.parts.map((part) => {
    const kept: [number, number][] = [];
    for (const point of part) {
      const corner = project(point);
      const last = kept.at(-1);
      if (!last || corner.x - last[0] >= 1 || Math.abs(corner.y - last[1]) >= 3)
        kept.push([corner.x, corner.y]);
    }
    return kept;
  });

  function createColumns(ranges: TrackRange[]): string {
    let right = -Infinity;
    return ranges
      .map(({ fromM, toM }) => {
        const spare = Math.max(0, MIN_COLUMN_PT - (x(toM) - x(fromM))) / 2;
        // Overlapping columns would cancel out in a clip path; the outer ones include the caps.
        const left = Math.max(right, fromM === 0 ? 0 : x(fromM) - spare);
        right = toM >= lengthM ? width : x(toM) + spare;
        return `M${left.toFixed(1)} 0H${right.toFixed(1)}V${height}H${left.toFixed(1)}Z`;
      })
      .join("");
  }

  const targets = selectCruxes(cruxes, Math.floor(width / PIN_SPACING_PT))
    .sort((a, b) => a.number - b.number)
    .map(({ number, fromM, toM }) => {
      const atM = (fromM + toM) / 2;
      const point = getProfilePoint(profile, atM);
      return {
        number,
        target: point ? project(point) : { x: x(atM), y: height },
      };
    });
  const pinPositions = spreadPins(
    targets.map(({ target }) => target.x),
    width,
  );
  const gapPositions = new Set(gaps.map(({ atM }) => Math.round(x(atM))));
  const toArea = area().y0(height);

  return {
    line: corners.map((part) => line()(part)).join(""),
    area: corners.map((part) => toArea(part)).join(""),
    slopePaints: SLOPE_PAINTS.map(({ color, includes }) => ({
      color,
      columns: createColumns(
        limitStretches(findStretches(samples, includes), MAX_COLUMN_COUNT),
      ),
    })).filter(({ columns }) => columns !== ""),
    cruxPaints: groupCruxesByColor(cruxes).map((group) => ({
      color: group.color,
      columns: createColumns(group.cruxes),
    })),
    gapLines: Array.from(
      gapPositions,
      (gapX) => `M${gapX} ${top}V${height}`,
    ).join(""),
    pins: targets.map((pin, index) => ({
      ...pin,
      x: pinPositions[index] ?? 0,
    })),
    gridLines: y.ticks(3).map((figure) => ({ y: y(figure), figure })),
    project,
  };
}
