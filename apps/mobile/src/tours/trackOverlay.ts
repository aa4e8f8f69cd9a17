import {
  bboxOfPoints,
  simplifyLine,
  stretchesWhere,
  trackLengthM,
  type BBox,
  type LatLon,
  type RatedSample,
  type Stretch,
} from "@lavina/domain";
import { Palettes } from "../constants";
import type { MapLine, MapMarker } from "../providers";
import type { Ground } from "./hooks";
import { SLOPE_PAINTS, UNKNOWN_SLOPE_COLOR } from "./slopeBands";

// The map is light in both themes.
const { ink, muted, accent, card } = Palettes.light;

const LINE_PT = 4.5;
const CASING_PT = 7;
const HALO_PT = 15;

/** Each line is a native view on a phone. */
const MAX_LINES_PER_COLOR = 80;
const FINEST_TOLERANCE_M = 2;
const TOLERANCE_PER_TRACK_M = 1 / 20_000;

export type TrackOverlay = {
  lines: MapLine[];
  markers: MapMarker[];
  bbox: BBox;
  hasUnknownSlope: boolean;
};

/** The track coloured by slope. Those of `rated` that are critical get a dark halo. */
export function trackOverlay(
  { track, samples }: Ground,
  rated: RatedSample[][] = [],
): TrackOverlay {
  const toleranceM = Math.max(
    FINEST_TOLERANCE_M,
    trackLengthM(track) * TOLERANCE_PER_TRACK_M,
  );
  const whole = track.map((points) => simplifyLine(points, toleranceM));
  const parts = (stretches: Stretch[]): LatLon[][] =>
    stretches.map(({ line }) => simplifyLine(line, toleranceM));
  const draw = (lines: LatLon[][], color: string, widthPt: number): MapLine[] =>
    lines.map((points) => ({ points, color, widthPt }));

  const knowsSlope = samples.some((segment) =>
    segment.some(({ slope }) => slope !== null),
  );
  const critical = stretchesWhere(
    rated,
    ({ isCritical }) => isCritical,
    MAX_LINES_PER_COLOR,
  );
  const lines = [
    draw(parts(critical), muted, HALO_PT),
    draw(whole, ink, CASING_PT),
    draw(whole, knowsSlope ? accent : UNKNOWN_SLOPE_COLOR, LINE_PT),
    ...(knowsSlope ? SLOPE_PAINTS : []).map(({ color, includes }) =>
      draw(
        parts(stretchesWhere(samples, includes, MAX_LINES_PER_COLOR)),
        color,
        LINE_PT,
      ),
    ),
  ].flat();

  const points = whole.flat();
  const markers = (["end", "start"] as const).flatMap((kind): MapMarker[] => {
    const point = points.at(kind === "start" ? 0 : -1);
    return point ? [{ id: `tour-${kind}`, kind, point }] : [];
  });
  const hasUnknownSlope = lines.some(
    ({ color }) => color === UNKNOWN_SLOPE_COLOR,
  );
  return { lines, markers, bbox: bboxOfPoints(points), hasUnknownSlope };
}
