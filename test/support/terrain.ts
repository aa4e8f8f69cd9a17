// Elevation grids and forecasts of our own, for tests of the terrain analysis and the slope rule.
import {
  analyzeTour,
  blankSamples,
  createLocator,
  GRID_SIDE_CELLS,
  lonShrink,
  METRES_PER_DEGREE_LAT,
  newTour,
  tileXToLon,
  tileYToLat,
} from "@lavina/domain";
import { square } from "./caaml";
import { DAVOS } from "./tours";

/** `getCell(column, row)` returns `{ elevationM, slopeDeg }`, or null for no data. */
export function createGrid(getCell) {
  const elevationsM = new Int16Array(GRID_SIDE_CELLS ** 2);
  const slopesDeg = new Uint8Array(GRID_SIDE_CELLS ** 2);
  for (let index = 0; index < elevationsM.length; index++) {
    const cell = getCell(
      index % GRID_SIDE_CELLS,
      Math.floor(index / GRID_SIDE_CELLS),
    );
    elevationsM[index] = cell ? Math.round(cell.elevationM) : -32768;
    slopesDeg[index] = cell ? cell.slopeDeg : 255;
  }
  return { elevationsM, slopesDeg };
}

export function encodeGrid({ elevationsM, slopesDeg }) {
  return Buffer.concat([
    Buffer.from("LVG1"),
    Buffer.from(elevationsM.buffer),
    slopesDeg,
  ]);
}

/** By default, wind slab at level 3 on north slopes above 2200 m. */
export function createProblem(fields = {}) {
  return {
    type: "wind_slab",
    rating: { level: 3, subdivision: null },
    period: "allDay",
    aspects: ["N"],
    band: { above: 2200, below: null },
    ...fields,
  };
}

/** A forecast at level 3, with one problem for each argument. */
export function createForecast(...problemFields) {
  return {
    dangerLevel: 3,
    subdivision: null,
    ratings: [{ level: 3, subdivision: null, period: "allDay" }],
    problemDetails: problemFields.map(createProblem),
  };
}

/** One degree square, from `west` eastwards and from 46° northwards. */
export function createRegion(id, west, forecast = createForecast({})) {
  const polygon = {
    type: "MultiPolygon",
    coordinates: [[square(west, 46, 1)]],
  };
  return { id, name: id, polygon, forecast };
}

/** A `getGrid` for the terrain that `getCell({ eastM, northM })` gives, relative to `DAVOS`. */
export function createTerrain(getCell) {
  return ({ z, x, y }) =>
    createGrid((column, row) => {
      const lat = tileYToLat(y + (row + 0.5) / GRID_SIDE_CELLS, z);
      const lon = tileXToLon(x + (column + 0.5) / GRID_SIDE_CELLS, z);
      return getCell({
        northM: (lat - DAVOS.lat) * METRES_PER_DEGREE_LAT,
        eastM: (lon - DAVOS.lon) * METRES_PER_DEGREE_LAT * lonShrink(lat),
      });
    });
}

/** The institute's reply for a track. `getFields(index)` gives a sample's slope, aspect and elevation. */
export function createTrackTerrain(track, getFields) {
  return {
    slopeShares: { over30: 0, over35: 0, over40: 0, unknown: 0 },
    segments: blankSamples(track).map((samples) =>
      samples.map((sample, index) => ({ ...sample, ...getFields(index) })),
    ),
  };
}

/** Imports and analyzes a track. By default, nothing is known of its terrain or regions. */
export function createAnalyzedTour(segments, { regions, ...inputs } = {}) {
  const { tour, track } = newTour(segments, { name: "Testhorn" });
  return analyzeTour(tour, {
    track,
    terrain: null,
    getGrid: null,
    borders: regions ? { id: "", regionAt: createLocator(regions) } : null,
    ...inputs,
  });
}
