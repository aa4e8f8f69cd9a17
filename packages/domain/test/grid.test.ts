import fc from "fast-check";
import { createGrid } from "../../../test/support/terrain";
import {
  ASPECTS,
  getCellSector,
  GRID_SIDE_CELLS,
  locateCell,
  readCell,
  tileXToLon,
  tileYToLat,
  UNKNOWN_SECTOR,
} from "../src";

const LAST = GRID_SIDE_CELLS - 1;
const getIndex = (column, row) => row * GRID_SIDE_CELLS + column;
const CORNERS_EDGES_AND_CENTRE = [0, 64, LAST].flatMap((row) =>
  [0, 64, LAST].map((column) => getIndex(column, row)),
);

/** A plane that falls 10 m a cell towards `aspectDeg`. */
function getPlaneCell(aspectDeg, column, row) {
  const radians = (aspectDeg * Math.PI) / 180;
  const downhillCells = column * Math.sin(radians) - row * Math.cos(radians);
  return { elevationM: 3000 - 10 * downhillCells, slopeDeg: 37 };
}

describe("readCell", () => {
  it("gives a cell's elevation and slope", () => {
    const grid = createGrid((column, row) => ({
      elevationM: 2000 + column,
      slopeDeg: row % 90,
    }));
    expect(readCell(grid, getIndex(5, 33))).toMatchObject({
      elevationM: 2005,
      slopeDeg: 33,
    });
  });

  it.each(ASPECTS.map((aspect, sector) => [aspect, sector * 45]))(
    "finds the aspect %s inside a tile, on its edges and in its corners",
    (aspect, aspectDeg) => {
      const grid = createGrid((...cell) => getPlaneCell(aspectDeg, ...cell));
      for (const index of CORNERS_EDGES_AND_CENTRE)
        expect(readCell(grid, index).aspect).toBe(aspect);
    },
  );

  it("gives null where there is no data", () => {
    expect(
      readCell(
        createGrid(() => null),
        0,
      ),
    ).toBeNull();
  });

  it("does not take missing data for a cliff", () => {
    const grid = createGrid((column, row) =>
      column > 64 ? null : getPlaneCell(270, column, row),
    );
    expect(readCell(grid, getIndex(64, 64)).aspectDeg).toBe(270);
  });

  it("gives level ground no aspect", () => {
    const grid = createGrid(() => ({ elevationM: 2000, slopeDeg: 0 }));
    expect(readCell(grid, 0)).toMatchObject({ aspectDeg: null, aspect: null });
  });
});

it("getCellSector always agrees with aspectDeg", () => {
  const anyElevations = fc.array(
    fc.option(fc.integer({ min: 2000, max: 2030 }), { freq: 10 }),
    { minLength: 61, maxLength: 61 },
  );
  fc.assert(
    fc.property(anyElevations, (elevationsM) => {
      const grid = createGrid((column, row) => {
        const elevationM = elevationsM[(column * row + column) % 61];
        return elevationM && { elevationM, slopeDeg: 35 };
      });
      return grid.slopesDeg.every((_, index) => {
        const cell = readCell(grid, index);
        if (!cell) return true;
        const expected =
          cell.aspectDeg === null
            ? UNKNOWN_SECTOR
            : Math.round(cell.aspectDeg / 45) % 8;
        return getCellSector(grid, index) === expected;
      });
    }),
    { seed: 7, numRuns: 10 },
  );
});

it("locateCell counts columns from the west and rows from the north", () => {
  const point = {
    lon: tileXToLon(8639 + 3.5 / GRID_SIDE_CELLS, 14),
    lat: tileYToLat(5776 + 100.5 / GRID_SIDE_CELLS, 14),
  };
  expect(locateCell(point, 14)).toEqual({
    tile: { z: 14, x: 8639, y: 5776 },
    index: getIndex(3, 100),
  });
});
