import {
  blankSamples,
  lonShrink,
  METRES_PER_DEGREE_LAT,
  trackLengthM,
  type Activity,
  type LatLon,
  type TrackPoint,
} from "@lavina/domain";
import { ascentsNear } from "../terrain/ascents";
import { terrainAt } from "../terrain/model";
import { rounded, trackTerrain } from "./trackTerrain";

type SampleTour = { name: string; points: TrackPoint[] };

const DAVOS = { lat: 46.76, lon: 9.84 };
const TOGGENBURG = { lat: 47.18, lon: 9.27 };
const ENGADINE = { lat: 46.52, lon: 9.82 };

const TURN_M = 30;
const TURNS_RAD = [-0.4, -0.2, 0, 0.2, 0.4];
const DROP_PER_TURN_M = 12;
const EASY_SLOPE_DEG = 26;
const MAX_TURNS = 80;

/** Of the nearest routes, the one that best fits a wish, whatever the landscape is like. */
function ascent(
  place: LatLon,
  kind: "ski" | "snowshoe",
  wish: { lengthM: number; over30: number },
): LatLon[] {
  const misfit = (line: LatLon[]): number =>
    Math.abs(trackLengthM([line]) / wish.lengthM - 1) +
    Math.abs(trackTerrain([line]).slopeShares.over30 - wish.over30) * 3;
  return ascentsNear(place, kind)
    .slice(0, 6)
    .reduce((best, next) => (misfit(next) < misfit(best) ? next : best));
}

/** Carries on over the summit, and skis down the far side until the ground levels out. */
function traverse(wayUp: LatLon[]): LatLon[] {
  const line = [...wayUp];
  const [start] = line;
  let at = line.at(-1);
  if (!start || !at) return line;
  const heightOf = (point: LatLon): number => terrainAt(point)?.elevationM ?? 0;
  const stepDeg = TURN_M / METRES_PER_DEGREE_LAT;
  let heading = Math.atan2(at.lon - start.lon, at.lat - start.lat);

  for (let turn = 0; turn < MAX_TURNS; turn++) {
    const from: LatLon = at;
    const next = TURNS_RAD.map((change) => {
      const bearing = heading + change;
      const point = {
        lat: from.lat + stepDeg * Math.cos(bearing),
        lon: from.lon + (stepDeg * Math.sin(bearing)) / lonShrink(from.lat),
      };
      const dropM = heightOf(from) - heightOf(point);
      const excessDeg = Math.max(
        0,
        (terrainAt(point)?.slopeDeg ?? 0) - EASY_SLOPE_DEG,
      );
      const misfit =
        Math.abs(dropM - DROP_PER_TURN_M) +
        2 * excessDeg +
        6 * Math.abs(change);
      return { bearing, point, dropM, misfit };
    }).reduce((best, other) => (other.misfit < best.misfit ? other : best));
    if (next.dropM < -DROP_PER_TURN_M / 4) break;
    line.push((at = next.point));
    heading = next.bearing;
  }
  return line;
}

const PLANS = {
  skiTour: {
    name: "Grauhorn traverse",
    line: () => traverse(ascent(DAVOS, "ski", { lengthM: 3200, over30: 0.22 })),
  },
  snowshoe: {
    name: "Tannenalp",
    line: () => ascent(TOGGENBURG, "snowshoe", { lengthM: 2600, over30: 0 }),
  },
  freeride: {
    name: "Piz Sumbriva descent",
    line: () =>
      ascent(ENGADINE, "ski", { lengthM: 3000, over30: 0.5 }).reverse(),
  },
  gpx: {
    name: "Firnstock",
    line: () => ascent(DAVOS, "ski", { lengthM: 5000, over30: 0.2 }),
  },
};

/** An invented tour on the generated terrain, with a point every 20 m as a planner would export it. */
export function sampleTour(kind: Activity | "gpx"): SampleTour {
  const { name, line } = PLANS[kind];
  const points = blankSamples([line()])
    .flat()
    .filter((_, index) => index % 2 === 0)
    .map(({ lat, lon }) => {
      const point = { lat: rounded(lat, 6), lon: rounded(lon, 6) };
      const ground = terrainAt(point);
      return { ...point, eleM: ground && rounded(ground.elevationM, 1) };
    });
  return { name, points };
}
