import fc from "fast-check";
import { square } from "../../../test/support/caaml";
import {
  createAnalyzedTour,
  createRegion,
} from "../../../test/support/terrain";
import {
  blankSamples,
  bordersIdOf,
  byDanger,
  createLocator,
  dangerOnTheWay,
  regionsAlong,
} from "../src";

const SEEDED = { seed: 7, numRuns: 300 };

describe("a tour's regions", () => {
  const REGIONS = [
    createRegion("unrated", 1, null),
    createRegion("3−", 2, { dangerLevel: 3, subdivision: "minus" }),
    createRegion("2+", 3, { dangerLevel: 2, subdivision: "plus" }),
    createRegion("3", 4, { dangerLevel: 3, subdivision: null }),
    createRegion("4−", 5, { dangerLevel: 4, subdivision: "minus" }),
    createRegion("3+", 6, { dangerLevel: 3, subdivision: "plus" }),
  ];

  function getDanger(fromLon, toLon, currentRegions = REGIONS) {
    const line = [fromLon, toLon].map((lon) => ({
      lat: 46.5,
      lon,
      eleM: null,
    }));
    return dangerOnTheWay(
      createAnalyzedTour([line], { regions: REGIONS }).crossing,
      new Map(currentRegions.map((region) => [region.id, region])),
    );
  }

  it("sort by level and subdivision, with unrated ones last", () => {
    expect(
      REGIONS.toSorted(byDanger)
        .map(({ id }) => id)
        .join(" "),
    ).toBe("4− 3+ 3 3− 2+ unrated");
  });

  it("include those between a route's two points", () => {
    expect(getDanger(4.9, 6.1)).toMatchObject({
      highest: { dangerLevel: 4 },
      hasGap: false,
    });
  });

  it("include one that the track enters by 20 m", () => {
    expect(getDanger(4.99, 5.00026).highest.dangerLevel).toBe(4);
  });

  it.each([
    ["abroad", 6.9, 7.1, REGIONS],
    ["in an unrated region", 1.9, 2.1, REGIONS],
    ["in a region that is gone", 2.1, 2.2, []],
  ])("leave a gap %s", (_, fromLon, toLon, currentRegions) => {
    expect(getDanger(fromLon, toLon, currentRegions).hasGap).toBe(true);
  });
});

describe("borders", () => {
  it("tells redrawn and renumbered borders from the same ones", () => {
    const ids = [
      createRegion("A", 8),
      createRegion("A", 8),
      createRegion("A", 8.001),
      createRegion("B", 8),
    ].map((one) => bordersIdOf([one]));
    expect(ids.map((id) => ids.indexOf(id))).toEqual([0, 0, 2, 3]);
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
