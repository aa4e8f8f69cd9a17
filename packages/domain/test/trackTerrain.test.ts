import {
  createAnalyzedTour,
  createForecast,
  createRegion,
  createTerrain,
  createTrackTerrain,
} from "../../../test/support/terrain";
import { climb, DAVOS } from "../../../test/support/tours";
import {
  analyzeTrackTerrain,
  hasTile,
  listCruxAspects,
  planTourGrids,
  rateCruxes,
  tileXToLon,
  unpackCruxes,
} from "../src";

/** 1 km to the north. */
const TRACK = [climb({ points: 11 })];
const FLAT = { elevationM: 2300, slopeDeg: 5 };
const WEST_PROBLEM = createForecast({ aspects: ["W"] });

/** Flat, but for a west face of 38° that starts `offsetM` east of the track, 400 to 600 m along it. */
function createWestFace(offsetM) {
  return createTerrain(({ eastM, northM }) => ({
    elevationM: 2300 + 0.8 * Math.max(0, eastM - offsetM),
    slopeDeg: eastM > offsetM && northM > 400 && northM < 600 ? 38 : 5,
  }));
}

function getCruxes(inputs, regions = [createRegion("A", 9)], track = TRACK) {
  const { analysis, crossing } = createAnalyzedTour(track, {
    ...inputs,
    regions,
  });
  return rateCruxes(
    unpackCruxes(analysis.cruxes, crossing.regionIds),
    new Map(regions.map((region) => [region.id, region])),
  );
}

/** North-facing samples, which are in `slope` within the index ranges. */
function createSteepSamples(slope, ranges, track = TRACK) {
  return createTrackTerrain(track, (index) => ({
    slope: ranges.some(([from, to]) => index >= from && index < to)
      ? slope
      : "under30",
    aspect: "N",
    eleM: 2500,
  }));
}

describe("analyzeTrackTerrain", () => {
  it.each([
    [25, 38],
    [45, 5],
  ])("with a steep face %i m away, finds %i° nearby", (offsetM, expected) => {
    const [samples] = analyzeTrackTerrain(TRACK, createWestFace(offsetM));
    expect(samples[50].steepestNearbyDeg).toBe(expected);
  });

  it("gives the aspect under the line", () => {
    const [samples] = analyzeTrackTerrain(TRACK, createWestFace(-100));
    expect(samples[50].aspectDeg).toBe(270);
  });

  it("gives null without a grid", () => {
    const [samples] = analyzeTrackTerrain(TRACK, () => null);
    expect(samples[0]).toMatchObject({
      aspectDeg: null,
      steepestNearbyDeg: null,
    });
  });

  it("gives null if a nearby cell has no data", () => {
    const getGrid = createTerrain(({ eastM }) => (eastM > 20 ? null : FLAT));
    expect(
      analyzeTrackTerrain(TRACK, getGrid)[0][0].steepestNearbyDeg,
    ).toBeNull();
  });

  describe("15 m west of a tile's edge", () => {
    const EAST_X = 8640;
    const from = { lat: DAVOS.lat, lon: tileXToLon(EAST_X, 14) - 0.0002 };
    const track = [climb({ from, points: 2 })];
    const getFlatGrid = createTerrain(() => FLAT);
    const getSteepGrid = createTerrain(() => ({ ...FLAT, slopeDeg: 44 }));

    it.each([
      ["reads the next tile", getSteepGrid, 44],
      ["gives null without the next tile", () => null, null],
    ])("%s", (_, getEastGrid, expected) => {
      const [samples] = analyzeTrackTerrain(track, (tile) =>
        tile.x < EAST_X ? getFlatGrid(tile) : getEastGrid(tile),
      );
      expect(samples[0].steepestNearbyDeg).toBe(expected);
    });

    it("plans every grid that the analysis reads", () => {
      const getGrid = jest.fn(() => null);
      analyzeTrackTerrain(track, getGrid);
      const isPlanned = ([tile]) => hasTile(planTourGrids(track), tile);
      expect(getGrid.mock.calls.map(isPlanned)).toEqual([true, true]);
    });
  });
});

it("plans no grids for thousands of scattered segments", () => {
  const segments = Array.from({ length: 3000 }, (_, index) =>
    climb({ from: { lat: 46, lon: index / 20 }, points: 2, stepM: 10 }),
  );
  expect(planTourGrids(segments)).toEqual([]);
});

describe("cruxes", () => {
  it("include steep ground beside a flat track", () => {
    expect(getCruxes({ getGrid: createWestFace(20) })).toMatchObject([
      { steepestDeg: 38, placement: "beside", isLowerBound: false },
    ]);
  });

  it("take the aspect of the steep cells, not of the line", () => {
    const terrain = createSteepSamples("from30", []);
    const [crux] = getCruxes({ terrain, getGrid: createWestFace(20) });
    expect(listCruxAspects(crux)).toEqual(["W"]);
  });

  it.each([
    ["from30", "steeperBeside"],
    ["from35", "on"],
  ])("with %s under the line and 38° beside it are %s", (slope, expected) => {
    const terrain = createSteepSamples(slope, [[45, 50]]);
    const [crux] = getCruxes({ terrain, getGrid: createWestFace(20) });
    expect(crux.placement).toBe(expected);
  });

  it("come from the institute's samples alone without grids, as lower bounds", () => {
    const terrain = createSteepSamples("from35", [[10, 20]]);
    expect(getCruxes({ terrain })).toMatchObject([
      { steepestDeg: 35, isLowerBound: true, matches: [{ kind: "named" }] },
    ]);
  });

  it("bridge short breaks, and are numbered in walking order", () => {
    const terrain = createSteepSamples("from30", [
      [10, 20],
      [24, 30],
      [40, 50],
    ]);
    const ranges = getCruxes({ terrain }).map(({ number, fromM, toM }) => [
      number,
      Math.round(fromM / 100),
      Math.round(toM / 100),
    ]);
    expect(ranges).toEqual([
      [1, 1, 3],
      [2, 4, 5],
    ]);
  });

  it("end at a gap", () => {
    const track = [...TRACK, climb({ from: { lat: 46.9, lon: 9.9 } })];
    const terrain = createSteepSamples("from30", [[0, Infinity]], track);
    expect(getCruxes({ terrain }, undefined, track)).toHaveLength(2);
  });

  it("leave out a lower problem that states no zone", () => {
    const wetSnow = {
      type: "wet_snow",
      rating: { level: 2 },
      aspects: [],
      band: null,
    };
    const region = createRegion("A", 9, createForecast({}, wetSnow));
    const [crux] = getCruxes({ getGrid: createWestFace(20) }, [region]);
    expect(crux.matches).toEqual([]);
  });

  describe("across a border 10 m east of the track", () => {
    const BORDER_LON = DAVOS.lon + 0.00013;
    const home = createRegion("home", BORDER_LON - 1);
    const getGrid = createWestFace(20);

    it("match the neighbouring region's forecast", () => {
      const neighbour = createRegion("neighbour", BORDER_LON, WEST_PROBLEM);
      const [crux] = getCruxes({ getGrid }, [home, neighbour]);
      expect(crux.matches).toMatchObject([{ kind: "named" }]);
    });

    it("have no forecast abroad", () => {
      expect(getCruxes({ getGrid }, [home])[0].coverage).toBe("none");
    });
  });
});

describe("a crux in two regions with the same problem", () => {
  it.each([
    ["names it once, at the higher level", ["N"], ["named 3"]],
    [
      "keeps a higher level that is only borderline",
      ["NE"],
      ["named 2", "borderline 3"],
    ],
  ])("%s", (_, level3Aspects, expected) => {
    const regions = [
      createRegion("A", 9, {
        ...createForecast({ rating: { level: 2, subdivision: null } }),
        dangerLevel: 2,
        ratings: [{ level: 2, subdivision: null, period: "allDay" }],
      }),
      createRegion("B", 10, createForecast({ aspects: level3Aspects })),
    ];
    const faces = regions.map(({ id }) => ({
      regionId: id,
      aspect: "N",
      elevation: { lowM: 2500, highM: 2600 },
    }));
    const [{ matches }] = rateCruxes(
      [{ faces }],
      new Map(regions.map((region) => [region.id, region])),
    );
    expect(
      matches.map(({ kind, rating }) => `${kind} ${rating.level}`),
    ).toEqual(expected);
  });
});
