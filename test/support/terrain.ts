// Elevation grids and forecasts of our own, for tests of the terrain analysis and the slope rule.
import { GRID_SIDE_CELLS } from "@lavina/domain";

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
