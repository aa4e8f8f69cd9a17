import fc from "fast-check";
import { createForecast } from "../../../test/support/terrain";
import {
  ASPECTS,
  createSlopeClassifier,
  listNoZoneMatches,
  matchSlope,
  matchSteepFace,
  UNKNOWN_SECTOR,
} from "../src";

const STEEP_NORTH = { slopeDeg: 35, aspect: "N", elevationM: 2500 };
const SOUTH_SECTOR = ASPECTS.indexOf("S");
const AFTERNOON_WET_SNOW = {
  type: "wet_snow",
  period: "later",
  rating: { level: 2, subdivision: null },
  aspects: [],
  band: null,
};

function getKinds(cellFields, ...problems) {
  return matchSlope(createForecast(...problems), {
    ...STEEP_NORTH,
    ...cellFields,
  }).map(({ kind }) => kind);
}

describe("matchSlope", () => {
  it("names the problem, its level and its time of day", () => {
    const forecast = createForecast({ period: "later" });
    expect(matchSlope(forecast, STEEP_NORTH)).toMatchObject([
      { problem: { type: "wind_slab" }, rating: { level: 3 }, period: "later" },
    ]);
  });

  it.each([
    [29.9, []],
    [30, ["named"]],
  ])("at %d° gives %j", (slopeDeg, expected) => {
    expect(getKinds({ slopeDeg }, {})).toEqual(expected);
  });

  it.each([
    ["N", ["named"]],
    ["NE", ["borderline"]],
    ["NW", ["borderline"]],
    ["E", []],
    ["W", []],
  ])("under a north problem, aspect %s gives %j", (aspect, expected) => {
    expect(getKinds({ aspect }, {})).toEqual(expected);
  });

  it.each([
    [1599, []],
    [1600, ["borderline"]],
    [1799, ["borderline"]],
    [1800, ["named"]],
    [2400, ["named"]],
    [2401, ["borderline"]],
    [2600, ["borderline"]],
    [2601, []],
  ])("in a band of 1800–2400 m, %i m gives %j", (elevationM, expected) => {
    const band = { above: 1800, below: 2400 };
    expect(getKinds({ elevationM }, { band })).toEqual(expected);
  });

  it.each([
    ["no band", null],
    ["no bounds", { above: null, below: null }],
    ["above the treeline", { above: "treeline", below: null }],
    ["from the treeline to a height", { above: "treeline", below: 2400 }],
    ["crossed bounds", { above: 2800, below: 1500 }],
  ])("with stated aspects, %s means all elevations", (_, band) => {
    for (const elevationM of [300, 2100, 4500])
      expect(getKinds({ elevationM }, { band })).toEqual(["named"]);
  });

  it("with a stated band, no aspects means all aspects", () => {
    expect(getKinds({ aspect: "S" }, { aspects: [] })).toEqual(["named"]);
  });

  it("needs the aspect and the elevation of one and the same problem", () => {
    const sunny = { aspects: ["S"], band: { above: null, below: 1800 } };
    expect(getKinds({ aspect: "S", elevationM: 2500 }, {}, sunny)).toEqual([]);
  });

  it("lists a lower problem without a zone last, as secondary", () => {
    const forecast = createForecast(AFTERNOON_WET_SNOW, { aspects: ["NE"] });
    expect(matchSlope(forecast, STEEP_NORTH)).toMatchObject([
      { kind: "borderline", isSecondary: false },
      { kind: "noZone", isSecondary: true },
    ]);
  });

  it("lists the higher of two named problems first", () => {
    const lower = { rating: { level: 2, subdivision: null } };
    const matches = matchSlope(createForecast(lower, {}), STEEP_NORTH);
    expect(matches.map(({ rating }) => rating.level)).toEqual([3, 2]);
  });

  it("counts a level that no problem explains on all steep slopes", () => {
    const forecast = createForecast({ rating: { level: 2 }, aspects: ["S"] });
    expect(matchSlope(forecast, STEEP_NORTH)).toMatchObject([
      { kind: "noZone", problem: null, rating: { level: 3 } },
    ]);
  });
});

describe("matchSteepFace", () => {
  it.each([
    ["reaches into the band", "N", { lowM: 1500, highM: 2200 }],
    ["has an unknown aspect", null, { lowM: 2500, highM: 2500 }],
    ["has an unknown elevation", "N", null],
  ])("names a face that %s", (_, aspect, elevation) => {
    expect(
      matchSteepFace(createForecast({}), { aspect, elevation }),
    ).toMatchObject([{ kind: "named" }]);
  });
});

it("listNoZoneMatches leaves out the problems that state a zone", () => {
  expect(
    listNoZoneMatches(createForecast({}, AFTERNOON_WET_SNOW)),
  ).toMatchObject([{ problem: { type: "wet_snow" } }]);
});

describe("createSlopeClassifier", () => {
  it("ignores a lower problem without a zone", () => {
    const forecast = createForecast({}, AFTERNOON_WET_SNOW);
    expect(createSlopeClassifier(forecast)(SOUTH_SECTOR, 2500)).toBeNull();
  });

  it("marks all steep ground where a top-level problem states no zone", () => {
    const wetSnow = { ...AFTERNOON_WET_SNOW, rating: { level: 3 } };
    const classify = createSlopeClassifier(createForecast({}, wetSnow));
    expect(classify(SOUTH_SECTOR, 900)).toBe("noZone");
  });

  it("shows a selected problem alone, even a secondary one", () => {
    const classify = createSlopeClassifier(
      createForecast({}, AFTERNOON_WET_SNOW),
      ({ type }) => type === "wet_snow",
    );
    expect(classify(0, 2500)).toBe("noZone");
  });

  it("always agrees with matchSlope", () => {
    const anyElevation = fc.integer({ min: 15, max: 30 }).map((n) => n * 100);
    const anyBound = fc.option(fc.oneof(anyElevation, fc.constant("treeline")));
    const anyProblem = fc.record({
      rating: fc.option(fc.record({ level: fc.constantFrom(2, 3) })),
      aspects: fc.subarray([...ASPECTS]),
      band: fc.option(fc.record({ above: anyBound, below: anyBound })),
    });
    fc.assert(
      fc.property(
        fc.array(anyProblem, { maxLength: 4 }),
        fc.integer({ min: 0, max: UNKNOWN_SECTOR }),
        anyElevation,
        (problems, sector, elevationM) => {
          const forecast = createForecast(...problems);
          const aspect = ASPECTS[sector] ?? null;
          const expected = matchSlope(forecast, {
            slopeDeg: 35,
            aspect,
            elevationM,
          }).find(({ isSecondary }) => !isSecondary);
          expect(createSlopeClassifier(forecast)(sector, elevationM)).toBe(
            expected?.kind ?? null,
          );
        },
      ),
      { seed: 7, numRuns: 1000 },
    );
  });
});
