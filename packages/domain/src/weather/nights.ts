import type { LatLon } from "../geo";
import { DAY_MS, MINUTE_MS } from "../time";

type Night = { sunsetMs: number; sunriseMs: number };

const RADIANS = Math.PI / 180;
const J2000_NOON_MS = Date.UTC(2000, 0, 1, 12);
const AXIAL_TILT = 23.44 * RADIANS;
/** Refraction shows the sun's upper rim while its centre is still this far down. */
const SUNRISE_ALTITUDE = -0.833 * RADIANS;

/** The sunrise equation, for a day counted from 1 January 2000. Good to a few minutes. */
function sunTimes({ lat, lon }: LatLon, day: number): Night {
  const meanNoon = day - lon / 360;
  const anomaly = (357.529 + 0.98560028 * meanNoon) * RADIANS;
  const longitude =
    (280.459 + 0.98564736 * meanNoon + 1.915 * Math.sin(anomaly)) * RADIANS;
  const noonMs =
    J2000_NOON_MS +
    meanNoon * DAY_MS +
    (7.66 * Math.sin(anomaly) - 9.87 * Math.sin(2 * longitude)) * MINUTE_MS;
  const declination = Math.asin(Math.sin(longitude) * Math.sin(AXIAL_TILT));
  const cosHourAngle =
    (Math.sin(SUNRISE_ALTITUDE) -
      Math.sin(lat * RADIANS) * Math.sin(declination)) /
    (Math.cos(lat * RADIANS) * Math.cos(declination));
  // Beyond ±1 lie the polar night and the midnight sun.
  const hourAngle = Math.acos(Math.max(-1, Math.min(1, cosHourAngle)));
  const halfDayMs = (hourAngle / (2 * Math.PI)) * DAY_MS;
  return { sunriseMs: noonMs - halfDayMs, sunsetMs: noonMs + halfDayMs };
}

/** The nights at a point with a flat horizon, cut to the given period. */
export function nightsBetween(
  point: LatLon,
  fromMs: number,
  toMs: number,
): Night[] {
  const firstDay = Math.floor((fromMs - J2000_NOON_MS) / DAY_MS) - 1;
  const length = Math.ceil((toMs - fromMs) / DAY_MS) + 3;
  return Array.from({ length }, (_, index) => ({
    sunsetMs: Math.max(fromMs, sunTimes(point, firstDay + index).sunsetMs),
    sunriseMs: Math.min(toMs, sunTimes(point, firstDay + index + 1).sunriseMs),
  })).filter(({ sunsetMs, sunriseMs }) => sunsetMs < sunriseMs);
}
