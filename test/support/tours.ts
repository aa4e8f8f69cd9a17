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
