import { Geodesic } from "geographiclib-geodesic";
import type { LatLon } from "../geo";

const { a: EQUATOR_RADIUS_M, f: FLATTENING } = Geodesic.WGS84;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
const RADIANS_PER_DEGREE = Math.PI / 180;
const SHORT_STEP_DEGREES = 0.05;

/** The horizontal distance on the WGS84 ellipsoid, to a millimetre. */
export function geodesicM(from: LatLon, to: LatLon): number {
  const dLat = to.lat - from.lat;
  const dLon = to.lon - from.lon;
  if (dLat * dLat + dLon * dLon > SHORT_STEP_DEGREES * SHORT_STEP_DEGREES) {
    return (
      Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon).s12 ?? NaN
    );
  }
  // Over a short step the ellipsoid is a plane, scaled by its two radii of curvature.
  const cosLat = Math.cos((from.lat + dLat / 2) * RADIANS_PER_DEGREE);
  const curvature = 1 - ECCENTRICITY_SQUARED * (1 - cosLat * cosLat);
  const north = (dLat * (1 - ECCENTRICITY_SQUARED)) / curvature;
  const east = dLon * cosLat;
  return (
    EQUATOR_RADIUS_M *
    RADIANS_PER_DEGREE *
    Math.sqrt((north * north + east * east) / curvature)
  );
}
