import fc from "fast-check";
import { bulletin, problem, rating, square } from "../../../test/support/caaml";
import { readIssue } from "../../../test/support/issues";
import {
  getForecastAreas,
  getLabelPoints,
  groupForecasts,
  joinRegions,
  mergeRegions,
  mergeShapes,
  shapeContains,
  summarizeForecast,
} from "../src";

const CELL_DEG = 0.25;
const GRID_SIZE = 5;

function getCellCorner(index) {
  return {
    lon: 8 + (index % GRID_SIZE) * CELL_DEG,
    lat: 46 + Math.floor(index / GRID_SIZE) * CELL_DEG,
  };
}

function createCell(index) {
  const { lon, lat } = getCellCorner(index);
  const ring = square(lon, lat, CELL_DEG);
  // Rings may run either way.
  return {
    type: "MultiPolygon",
    coordinates: [[index % 3 ? ring : ring.reverse()]],
  };
}

/** One bulletin for each region, as in v5. The regions' ids are their indices. */
function createIssue(...fieldsByRegion) {
  return readIssue(
    ...fieldsByRegion.map((fields, index) =>
      bulletin({ regions: [{ regionID: `${index}`, name: "" }], ...fields }),
    ),
  );
}

describe("groupForecasts", () => {
  const slab = (fields) => ({
    avalancheProblems: [problem("wind_slab", 3, fields)],
  });
  async function groupIds(...fieldsByRegion) {
    const { regions } = await createIssue(...fieldsByRegion);
    return groupForecasts(regions).map(({ regionIds }) => regionIds);
  }

  it("joins regions that differ only in their general texts", async () => {
    const other = { ...slab(), snowpackStructure: { comment: "Thin." } };
    expect(await groupIds(slab(), other)).toEqual([["0", "1"]]);
  });

  it.each([
    ["text", slab({ comment: "Drifts are large." })],
    ["aspects", slab({ aspects: ["N"] })],
    ["elevation", slab({ elevation: { lowerBound: "2000" } })],
    [
      "subdivision",
      { ...slab(), dangerRatings: [rating(3, "all_day", "minus")] },
    ],
    [
      "later rating",
      { ...slab(), dangerRatings: [rating(3), rating(2, "later")] },
    ],
  ])("separates regions that differ in their %s", async (_, other) => {
    expect(await groupIds(slab(), other)).toEqual([["0"], ["1"]]);
  });

  it("orders groups by level and subdivision", async () => {
    const ratings = [
      rating(2, "all_day", "plus"),
      rating(3, "all_day", "plus"),
      rating(3, "all_day", "minus"),
    ];
    expect(
      await groupIds(...ratings.map((one) => ({ dangerRatings: [one] }))),
    ).toEqual([["1"], ["2"], ["0"]]);
  });
});

describe("mergeShapes", () => {
  const cellIndices = [...Array(GRID_SIZE ** 2).keys()];

  it("covers exactly the merged shapes", () => {
    fc.assert(
      fc.property(fc.subarray(cellIndices), (indices) => {
        const merged = mergeShapes(indices.map(createCell));
        const covered = cellIndices.filter((index) => {
          const { lon, lat } = getCellCorner(index);
          return shapeContains(merged, { lon: lon + 0.1, lat: lat + 0.1 });
        });
        expect(covered).toEqual(indices);
      }),
      { seed: 14 },
    );
  });

  it("removes inner borders and keeps an enclave as a hole", () => {
    const { coordinates } = mergeShapes(
      [0, 1, 2, 5, 7, 10, 11, 12].map(createCell),
    );
    const edgeCounts = coordinates.map((rings) =>
      rings.map((ring) => ring.length - 1),
    );
    expect(edgeCounts).toEqual([[12, 4]]);
  });
});

it("gives each separate part of a forecast area a label point inside it", async () => {
  const issue = await createIssue({}, { dangerRatings: [rating(2)] }, {});
  const shapes = [0, 1, 2].map((index) => ({
    id: `${index}`,
    name: "",
    polygon: createCell(index),
  }));
  const [{ regions }] = getForecastAreas(joinRegions(issue, shapes));
  const labelledIds = getLabelPoints(mergeRegions(regions)).map(
    (point) => shapes.find(({ polygon }) => shapeContains(polygon, point)).id,
  );
  expect(labelledIds.sort()).toEqual(["0", "2"]);
});

describe("summarizeForecast", () => {
  async function summarizeSpringDay(period) {
    const { regions } = await createIssue({
      dangerRatings: [rating(2), rating(3, "later")],
      avalancheProblems: [
        problem("wind_slab", 2, { aspects: ["N"] }),
        problem("persistent_weak_layers", 2, { aspects: ["E"] }),
        problem("wet_snow", 3, { validTimePeriod: "later" }),
      ],
    });
    return summarizeForecast(regions[0], period);
  }

  it("has every problem at the period's level, with all their aspects", async () => {
    expect(await summarizeSpringDay("earlier")).toMatchObject({
      rating: { level: 2 },
      topProblems: [{ types: ["wind_slab", "persistent_weak_layers"] }],
      lowerProblems: [],
      aspects: ["N", "E"],
    });
  });

  it("does not lend a lower problem's aspects to one that states none", async () => {
    expect(await summarizeSpringDay("allDay")).toMatchObject({
      topProblems: [{ types: ["wet_snow"] }],
      aspects: [],
    });
  });
});
