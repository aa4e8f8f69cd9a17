import fc from "fast-check";
import { square } from "../../../test/support/caaml";
import {
  ASPECTS,
  blankSamples,
  bordersIdOf,
  bulletinOnTrack,
  createLocator,
  crossingOf,
  dangerOnTheWay,
  regionsAlong,
  SLOPE_CLASSES,
} from "../src";

const SEEDED = { seed: 7, numRuns: 300 };

const problem = (fields = {}) => ({
  type: "wind_slab",
  rating: { level: 3, subdivision: null },
  period: "allDay",
  aspects: ["N"],
  band: { above: 2200, below: null },
  ...fields,
});

/** One degree square, from `west` eastwards and from 46° northwards. */
const region = (id, west, forecast = {}) => ({
  id,
  name: id,
  polygon: { type: "MultiPolygon", coordinates: [[square(west, 46, 1)]] },
  forecast: forecast && {
    dangerLevel: 3,
    subdivision: null,
    problemDetails: [problem()],
    ...forecast,
  },
});

const sample = (fields = {}) => ({
  lat: 46.5,
  lon: 8.5,
  lengthM: 10,
  eleM: 2500,
  slope: "from30",
  aspect: "N",
  ...fields,
});

const lay = (samples, ...regions) =>
  bulletinOnTrack([samples], createLocator(regions));

function isCritical(sampleFields, ...problems) {
  const problemDetails = problems.map(problem);
  return (
    lay([sample(sampleFields)], region("A", 8, { problemDetails })).total
      .criticalM > 0
  );
}

describe("in or near a problem", () => {
  it.each([
    [["N"], ["N", "NE", "NW"]],
    [["NW"], ["N", "W", "NW"]],
    [["S"], ["SE", "S", "SW"]],
    [
      ["E", "W"],
      ["NE", "E", "SE", "SW", "W", "NW"],
    ],
    [
      ["N", "NE", "E", "NW"],
      ["N", "NE", "E", "SE", "W", "NW"],
    ],
    [[], ASPECTS],
  ])("the aspects %j reach %j", (aspects, reached) => {
    expect(
      ASPECTS.filter((aspect) => isCritical({ aspect }, { aspects })),
    ).toEqual(reached);
  });

  it.each([
    [2200, null, 1999, false],
    [2200, null, 2000, true],
    [2200, null, 4500, true],
    [null, 2400, 2600, true],
    [null, 2400, 2601, false],
    [null, 2400, 0, true],
    [1800, 2400, 1599, false],
    [1800, 2400, 1600, true],
    [1800, 2400, 2600, true],
    [1800, 2400, 2601, false],
  ])("above %s and below %s, at %i m: %s", (above, below, eleM, expected) => {
    expect(isCritical({ eleM }, { band: { above, below } })).toBe(expected);
  });

  it.each([
    ["no band", null],
    ["no bounds", { above: null, below: null }],
    ["above the treeline", { above: "treeline", below: null }],
    ["below the treeline", { above: null, below: "treeline" }],
    ["from the treeline to a height", { above: "treeline", below: 2400 }],
    ["crossed bounds", { above: 2800, below: 1500 }],
  ])("%s counts as all elevations", (_, band) => {
    for (const eleM of [300, 2100, 4500])
      expect(isCritical({ eleM }, { band })).toBe(true);
  });

  it("needs aspect and elevation of one and the same problem", () => {
    const sunny = { aspects: ["S"], band: { above: null, below: 1800 } };
    expect(isCritical({ aspect: "S", eleM: 2500 }, {}, sunny)).toBe(false);
    expect(isCritical({ aspect: "N", eleM: 1500 }, {}, sunny)).toBe(false);
    expect(isCritical({ aspect: "S", eleM: 1500 }, {}, sunny)).toBe(true);
  });

  it("counts a lesser problem that comes later in the day", () => {
    const thaw = {
      type: "wet_snow",
      period: "later",
      rating: { level: 2 },
      aspects: ["S"],
    };
    expect(isCritical({ aspect: "S" }, {}, thaw)).toBe(true);
  });

  it("counts all slopes under a level that no problem explains", () => {
    const sunnyAndLow = { aspect: "S", eleM: 900 };
    expect(isCritical(sunnyAndLow)).toBe(true);
    expect(isCritical(sunnyAndLow, { rating: { level: 2 } })).toBe(true);
    expect(isCritical(sunnyAndLow, { rating: null })).toBe(false);
  });

  it("counts a steep slope whose own aspect or elevation is unknown", () => {
    expect(isCritical({ aspect: null }, { aspects: ["S"] })).toBe(true);
    expect(isCritical({ eleM: null }, {})).toBe(true);
  });

  it("counts only slopes over 30°", () => {
    expect(SLOPE_CLASSES.map((slope) => isCritical({ slope }, {}))).toEqual([
      false,
      true,
      true,
      true,
    ]);
  });
});

describe("along a track", () => {
  it("adds up by length, and keeps unknown slope apart from flat", () => {
    const samples = [
      sample({ lengthM: 1 }),
      sample({ lengthM: 2, aspect: "S", slope: "from40" }),
      sample({ lengthM: 4, slope: "under30" }),
      sample({ lengthM: 8, slope: null }),
    ];
    expect(lay(samples, region("A", 8)).total).toEqual({
      lengthM: 15,
      steepM: 3,
      criticalM: 1,
      unknownM: 8,
      unratedM: 0,
    });
  });

  it("gives each region its own problems", () => {
    const sunny = region("B", 9, {
      problemDetails: [problem({ aspects: ["S"] })],
    });
    const { legs } = lay(
      [sample(), sample({ lon: 9.5 })],
      region("A", 8),
      sunny,
    );
    expect(legs).toMatchObject([
      { region: { id: "A" }, steepM: 10, criticalM: 10 },
      { region: { id: "B" }, steepM: 10, criticalM: 0 },
    ]);
  });

  const ROW = [
    region("unrated", 1, null),
    region("3−", 2, { subdivision: "minus" }),
    region("2+", 3, { dangerLevel: 2, subdivision: "plus" }),
    region("3", 4),
    region("4−", 5, { dangerLevel: 4, subdivision: "minus" }),
    region("3+", 6, { subdivision: "plus" }),
  ];

  it("lists every region, highest level first, and then what has no bulletin", () => {
    const { legs } = lay(
      [0, 1, 2, 3, 4, 5, 6].map((west) => sample({ lon: west + 0.5 })),
      ...ROW,
    );
    expect(legs.map((leg) => leg.region?.id ?? "abroad")).toEqual([
      "4−",
      "3+",
      "3",
      "3−",
      "2+",
      "unrated",
      "abroad",
    ]);
    expect(legs.slice(-2)).toMatchObject(
      Array(2).fill({ steepM: 10, unratedM: 10 }),
    );
  });

  const onTheWay = (fromLon, toLon, regions = ROW) =>
    dangerOnTheWay(
      crossingOf(
        [[fromLon, toLon].map((lon) => ({ lat: 46.5, lon }))],
        createLocator(ROW),
        "",
      ),
      new Map(regions.map((one) => [one.id, one])),
    );

  it("finds the highest level between a route's two points", () => {
    expect(onTheWay(4.9, 6.1)).toMatchObject({
      highest: { dangerLevel: 4 },
      hasGap: false,
    });
  });

  it("finds a region that the track enters by 20 m", () => {
    expect(onTheWay(4.99, 5.00026).highest.dangerLevel).toBe(4);
  });

  it("has a gap abroad, in an unrated region, and in a region that is gone", () => {
    expect(onTheWay(6.9, 7.1)).toMatchObject({
      highest: { subdivision: "plus" },
      hasGap: true,
    });
    expect(onTheWay(1.9, 2.1).hasGap).toBe(true);
    expect(onTheWay(2.1, 2.2, [])).toEqual({ highest: null, hasGap: true });
  });

  it("tells redrawn and renumbered borders from the same ones", () => {
    const ids = [
      region("A", 8),
      region("A", 8),
      region("A", 8.001),
      region("B", 8),
    ].map((one) => bordersIdOf([one]));
    expect(ids.map((id) => ids.indexOf(id))).toEqual([0, 0, 2, 3]);
  });
});

describe("for any bulletin and track", () => {
  const bound = fc.option(
    fc.oneof(fc.integer({ min: 800, max: 3400 }), fc.constant("treeline")),
  );
  const anyProblem = fc
    .record({
      aspects: fc.subarray([...ASPECTS]),
      band: fc.option(fc.record({ above: bound, below: bound })),
    })
    .map(problem);
  const anySample = fc
    .record({
      lon: fc.constantFrom(7.5, 8.5, 8.5, 9.5),
      lengthM: fc.integer({ min: 1, max: 10 }),
      eleM: fc.option(fc.integer({ min: 300, max: 4600 })),
      slope: fc.constantFrom(null, ...SLOPE_CLASSES),
      aspect: fc.constantFrom(null, ...ASPECTS),
    })
    .map(sample);
  const under = (samples, problemDetails) =>
    lay(samples, region("A", 8, { problemDetails }), region("B", 9, null));

  it("the regions' lengths add up to the whole", () => {
    fc.assert(
      fc.property(
        fc.array(anySample),
        fc.array(anyProblem),
        (samples, problems) => {
          const { legs, total } = under(samples, problems);
          for (const name of Object.keys(total))
            expect(legs.reduce((sum, leg) => sum + leg[name], 0)).toBe(
              total[name],
            );
          expect(total.criticalM).toBeLessThanOrEqual(total.steepM);
          expect(total.steepM + total.unknownM).toBeLessThanOrEqual(
            total.lengthM,
          );
        },
      ),
      SEEDED,
    );
  });

  it("another problem, or knowing less, never shortens the critical length", () => {
    fc.assert(
      fc.property(
        fc.array(anySample),
        anyProblem,
        anyProblem,
        (samples, first, second) => {
          const criticalM = (...inputs) => under(...inputs).total.criticalM;
          const vaguer = [
            criticalM(samples, [first, second]),
            criticalM(samples, []),
            criticalM(samples, [{ ...first, aspects: [] }]),
            criticalM(samples, [{ ...first, band: null }]),
            criticalM(
              samples.map((one) => ({ ...one, aspect: null })),
              [first],
            ),
            criticalM(
              samples.map((one) => ({ ...one, eleM: null })),
              [first],
            ),
          ];
          expect(Math.min(...vaguer)).toBeGreaterThanOrEqual(
            criticalM(samples, [first]),
          );
        },
      ),
      SEEDED,
    );
  });

  it("sharing look-ups finds the same regions as looking up each point", () => {
    const enclave = square(8.004, 46.004, 0.0005);
    const shape = (...rings) => ({ polygon: { coordinates: [rings] } });
    const regionAt = createLocator([
      shape(square(8, 46, 0.01), enclave),
      shape(enclave),
      shape([
        [8.01, 46],
        [8.02, 46.005],
        [8.01, 46.01],
        [8.01, 46],
      ]),
    ]);
    const offset = fc
      .integer({ min: -20, max: 150 })
      .map((steps) => steps / 1e4);
    const anyPoint = fc
      .tuple(offset, offset)
      .map(([y, x]) => ({ lat: 46 + y, lon: 8 + x }));
    fc.assert(
      fc.property(fc.array(anyPoint, { minLength: 2 }), (line) => {
        const points = blankSamples([line]).flat();
        const found = regionsAlong(points, regionAt);
        return points.every((point, index) => found[index] === regionAt(point));
      }),
      SEEDED,
    );
  });
});
