import {
  bboxOfPoints,
  findSampleIndex,
  findStretches,
  getStretchLine,
  joinSegments,
  limitStretches,
  simplifyLine,
  trackLengthM,
  type BBox,
  type LatLon,
  type PositionedSample,
  type RatedCrux,
  type SampledTrack,
  type Stretch,
  type TrackRange,
} from "@lavina/domain";
import { Palettes } from "../../constants";
import type { MapLine, MapMarker } from "../../providers";
import { SLOPE_PAINTS, UNKNOWN_SLOPE_COLOR } from "../slopeBands";

// The map is light in both themes.
const { ink, accent, card } = Palettes.light;

const LINE_PT = 4.5;
const CASING_PT = 7;
const GAP_PT = 2.5;
const HALO_PT = 17;

// Each line and each marker is a native view on a phone.
const MAX_LINES_PER_COLOR = 40;
export const MAX_CRUX_MARKER_COUNT = 50;

const FINEST_TOLERANCE_M = 2;
const TOLERANCE_PER_TRACK_M = 1 / 20_000;

type LineStyle = Omit<MapLine, "points">;

function simplifyForTrack(
  line: LatLon[],
  samples: PositionedSample[],
): LatLon[] {
  const toleranceM = (samples.at(-1)?.toM ?? 0) * TOLERANCE_PER_TRACK_M;
  return simplifyLine(line, Math.max(FINEST_TOLERANCE_M, toleranceM));
}

function styleLines(lines: LatLon[][], style: LineStyle): MapLine[] {
  return lines.map((points) => ({ ...style, points }));
}

function drawStretches(
  samples: PositionedSample[],
  stretches: Stretch[],
  style: LineStyle,
): MapLine[] {
  const lines = limitStretches(stretches, MAX_LINES_PER_COLOR).map((stretch) =>
    simplifyForTrack(getStretchLine(samples, stretch), samples),
  );
  return styleLines(lines, style);
}

function selectLongestLines(lines: LatLon[][]): LatLon[][] {
  return lines
    .map((line) => ({ line, lengthM: trackLengthM([line]) }))
    .sort((a, b) => b.lengthM - a.lengthM)
    .slice(0, MAX_LINES_PER_COLOR)
    .map(({ line }) => line);
}

export type TrackOverlay = {
  lines: MapLine[];
  markers: MapMarker[];
  bbox: BBox;
  hasUnknownSlope: boolean;
};

/** The track coloured by slope, with its gaps dashed. */
export function createTrackOverlay({
  track,
  samples,
  gaps,
}: SampledTrack): TrackOverlay {
  const parts = joinSegments(track).map((line) =>
    simplifyForTrack(line, samples),
  );
  const points = parts.flat();
  const solidParts = selectLongestLines(parts);
  const jumps = gaps.flatMap(({ isJump, from, to }) =>
    isJump ? [[from, to]] : [],
  );
  const hasSlope = samples.some(({ slope }) => slope !== null);

  const lines = [
    // One dashed line under the whole track shows wherever no solid part covers it.
    styleLines(parts.length > 1 ? [points] : [], {
      color: ink,
      widthPt: GAP_PT,
      isDashed: true,
    }),
    styleLines(solidParts, { color: ink, widthPt: CASING_PT }),
    styleLines(solidParts, {
      color: hasSlope ? accent : UNKNOWN_SLOPE_COLOR,
      widthPt: LINE_PT,
    }),
    ...(hasSlope ? SLOPE_PAINTS : []).map(({ color, includes }) =>
      drawStretches(samples, findStretches(samples, includes), {
        color,
        widthPt: LINE_PT,
      }),
    ),
    styleLines(selectLongestLines(jumps), {
      color: card,
      widthPt: GAP_PT,
      isDashed: true,
    }),
  ].flat();

  const markers = (["end", "start"] as const).flatMap((kind): MapMarker[] => {
    const point = points.at(kind === "start" ? 0 : -1);
    return point ? [{ id: `tour-${kind}`, kind, point }] : [];
  });
  const hasUnknownSlope = lines.some(
    ({ color }) => color === UNKNOWN_SLOPE_COLOR,
  );
  return { lines, markers, bbox: bboxOfPoints(points), hasUnknownSlope };
}

/** Stored ranges are rounded to metres, so their ends are looked up a metre inside. */
export function findStretch(
  samples: PositionedSample[],
  { fromM, toM }: TrackRange,
): Stretch {
  return {
    fromM,
    toM,
    startIndex: findSampleIndex(samples, fromM + 1),
    endIndex: findSampleIndex(samples, toM - 1),
  };
}

/** Wide lines, to be drawn under the track. */
export function createHalos(
  samples: PositionedSample[],
  ranges: TrackRange[],
  color: string,
): MapLine[] {
  const stretches = ranges.map((range) => findStretch(samples, range));
  return drawStretches(samples, stretches, { color, widthPt: HALO_PT });
}

/** By default it stands where the crux begins, so the passes of an out-and-back track don't overlap. */
export function createCruxMarker(
  samples: PositionedSample[],
  { number, fromM }: RatedCrux,
  atM = fromM,
): MapMarker {
  const { lat = 0, lon = 0 } = samples[findSampleIndex(samples, atM)] ?? {};
  return {
    id: `crux-${number}`,
    kind: "numbered",
    number,
    point: { lat, lon },
  };
}
