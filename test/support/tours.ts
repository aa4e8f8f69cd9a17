// Tracks of our own, for Jest and the browser tests.
import { METRES_PER_DEGREE_LAT } from "@lavina/domain";

export const DAVOS = { lat: 46.76, lon: 9.84 };

/** A straight line to the north that climbs steadily. By default 2 km, from 2000 m to 2600 m. */
export function climb({
  from = DAVOS,
  points = 21,
  stepM = 100,
  eleM = (index) => 2000 + 30 * index,
} = {}) {
  return Array.from({ length: points }, (_, index) => ({
    lat: from.lat + (index * stepM) / METRES_PER_DEGREE_LAT,
    lon: from.lon,
    eleM: eleM(index),
  }));
}

/** Flat and high, but for a north face of 36° and then a south face of 41° across the test track. */
export function getTwoCruxTerrain({ northM }) {
  if (northM >= 200 && northM < 400)
    return { elevationM: 3100 - 0.75 * northM, slopeDeg: 36, aspectDeg: 0 };
  if (northM >= 1000 && northM < 1300)
    return { elevationM: 1950 + 0.85 * northM, slopeDeg: 41, aspectDeg: 180 };
  const elevationM = northM < 200 ? 2950 : northM < 1000 ? 2800 : 3055;
  return { elevationM, slopeDeg: 10, aspectDeg: 0 };
}

function tags(tag, points) {
  return points
    .map(
      ({ lat, lon, eleM }) =>
        `<${tag} lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${eleM === null ? "" : `<ele>${eleM}</ele>`}</${tag}>`,
    )
    .join("");
}

export function gpx({
  name = "Testhorn",
  segments = [climb()],
  route = null,
} = {}) {
  const track = segments.map(
    (points) => `<trkseg>${tags("trkpt", points)}</trkseg>`,
  );
  return `<?xml version="1.0"?><gpx version="1.1">${route ? `<rte>${tags("rtept", route)}</rte>` : ""}<trk>${name ? `<name>${name}</name>` : ""}${track.join("")}</trk></gpx>`;
}
