import {
  analyzeTrackTerrain,
  createLocator,
  createSampledTrack,
  createSlopeClassifier,
  getCellSector,
  GRID_MAX_ZOOM,
  GRID_SIDE_CELLS,
  joinRegions,
  listTiles,
  locateCell,
  locateOnTrack,
  planTourGrids,
  rateCruxes,
  readCell,
  readGpx,
  sampledLengthM,
  thinTrack,
  tileXToLon,
  tileYToLat,
  trackLengthM,
  unpackCruxes,
} from "@lavina/domain";
import { createInstituteClient } from "@lavina/institute";
import { readFileSync } from "node:fs";
import { startInstitute } from "../../dev/institute";
import { loadRealTerrain } from "../support/realTerrain";
import { recording, recordingPath } from "../support/recordings";
import { createAnalyzedTour } from "../support/terrain";

/** Metres of each route with ground from 30° and from 35° within 40 m, by an independent tool. */
const EXPECTED_LENGTHS_M = {
  chuenihorn: { 30: 1900, 35: 330 },
  raetschenhorn: { 30: 950, 35: 380 },
  schollberg: { 30: 1150, 35: 610 },
  "sulzfluh-ascent": { 30: 1820, 35: 1230 },
};
const ROUTES = Object.keys(EXPECTED_LENGTHS_M);

const { getGrid, getPointSampledGrid, getTerrainAt } = loadRealTerrain();
const readRoute = (name) =>
  readGpx(readFileSync(recordingPath(`terrain/ski-routes/${name}.gpx`)))
    .segments;

describe.each(ROUTES)("%s", (route) => {
  function measureSteepM(minDeg, gridSource) {
    const samples = analyzeTrackTerrain(readRoute(route), gridSource).flat();
    return sampledLengthM([
      samples.filter(({ steepestNearbyDeg }) => steepestNearbyDeg >= minDeg),
    ]);
  }

  it.each([30, 35])(
    "has the expected length from %i° within 40 m",
    (minDeg) => {
      const expectedM = EXPECTED_LENGTHS_M[route][minDeg];
      const errorM = measureSteepM(minDeg, getPointSampledGrid) - expectedM;
      // One cell that just reaches `minDeg` decides on up to 80 m of track.
      expect(Math.abs(errorM)).toBeLessThan(Math.max(0.15 * expectedM, 100));
    },
  );

  it.each([30, 35])(
    "understates no length from %i° on the API's grids",
    (minDeg) => {
      expect(measureSteepM(minDeg, getGrid)).toBeGreaterThan(
        EXPECTED_LENGTHS_M[route][minDeg],
      );
    },
  );

  it("is followed up and down again through 10 m of GPS noise", () => {
    const [ascent] = readRoute(route);
    const track = [[...ascent, ...ascent.toReversed()]];
    const { samples } = createSampledTrack(track, null, trackLengthM(track));
    let progress = null;
    const errorsM = samples
      .filter((_, index) => index % 3 === 0)
      .map(({ lat, lon, fromM }, index) => {
        const fix = {
          lat: lat + 0.00009 * Math.sin(index * 1.7),
          lon: lon + 0.00013 * Math.cos(index * 2.9),
          accuracyM: 10,
          atMs: 0,
        };
        ({ progress } = locateOnTrack(samples, fix, progress));
        return progress.isReversed ? Infinity : Math.abs(progress.atM - fromM);
      });
    expect(Math.max(...errorsM)).toBeLessThan(150);
  });
});

it.each([
  ["inside tiles", [40, 90]],
  ["at tile edges", [0, GRID_SIDE_CELLS - 1]],
])(
  "%s, 95 %% of steep cells' aspects are within half a sector of Horn's method",
  (_, positions) => {
    const errorsDeg = [];
    for (const tile of listTiles(planTourGrids(ROUTES.flatMap(readRoute))))
      for (let index = 0; index < GRID_SIDE_CELLS ** 2; index++) {
        const column = index % GRID_SIDE_CELLS;
        const row = Math.floor(index / GRID_SIDE_CELLS);
        if (!positions.includes(column) && !positions.includes(row)) continue;
        const cell = readCell(getGrid(tile), index);
        if (!cell || cell.slopeDeg < 30) continue;
        const expected = getTerrainAt({
          lat: tileYToLat(tile.y + (row + 0.5) / GRID_SIDE_CELLS, tile.z),
          lon: tileXToLon(tile.x + (column + 0.5) / GRID_SIDE_CELLS, tile.z),
        });
        errorsDeg.push(
          Math.abs(((cell.aspectDeg - expected.aspectDeg + 540) % 360) - 180),
        );
      }
    errorsDeg.sort((a, b) => a - b);
    expect(errorsDeg[Math.floor(0.95 * errorsDeg.length)]).toBeLessThan(22.5);
  },
);

it.each(["2026-03-27", "2026-04-05", "2026-04-08"])(
  "on %s, each crux has the strongest colour that the map paints around it",
  async (day) => {
    const institute = await startInstitute();
    Object.assign(institute.recordings, {
      regions: recording("bulletins/regions/CH_micro-regions.geojson.json"),
      bulletin: recording(`bulletins/issues/${day}-en.json`),
    });
    const client = createInstituteClient({ baseUrl: institute.url });
    const { shapes } = await client.getRegionShapes();
    const regions = joinRegions(await client.getIssue("en"), shapes);
    await institute.close();
    const regionAt = createLocator(regions);

    function getPaintedKind(point) {
      const forecast = regionAt(point)?.forecast;
      const { tile, index } = locateCell(point, GRID_MAX_ZOOM);
      const grid = getGrid(tile);
      return (
        forecast &&
        createSlopeClassifier(forecast)(
          getCellSector(grid, index),
          grid.elevationsM[index],
        )
      );
    }

    for (const segments of ROUTES.map(readRoute)) {
      const { analysis, crossing, distanceM } = createAnalyzedTour(segments, {
        regions,
        getGrid,
      });
      const [samples] = analyzeTrackTerrain(thinTrack(segments), getGrid);
      const getIndex = (atM) => Math.round((atM / distanceM) * samples.length);
      const cruxes = rateCruxes(
        unpackCruxes(analysis.cruxes, crossing.regionIds),
        new Map(regions.map((region) => [region.id, region])),
      );
      expect(cruxes.length).toBeGreaterThan(3);
      for (const { fromM, toM, matches } of cruxes) {
        const paintedKinds = samples
          .slice(getIndex(fromM), getIndex(toM))
          .flatMap(({ steepCells }) => steepCells.map(getPaintedKind));
        expect(matches[0]?.kind).toBe(
          ["named", "noZone", "borderline"].find((kind) =>
            paintedKinds.includes(kind),
          ),
        );
      }
    }
  },
);
