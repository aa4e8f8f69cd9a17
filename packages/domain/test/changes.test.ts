import fc from "fast-check";
import { danger, problemFacts as problem } from "../../../test/support/issues";
import { ASPECTS, compareForecasts, PROBLEM_TYPES, SUBDIVISIONS } from "../src";

const compare = (previous, current) =>
  compareForecasts(danger(...previous), danger(...current));
const slab = (rating, fields) => problem("wind_slab", rating, fields);
const wetLater = (rating) => problem("wet_snow", rating, { period: "later" });

describe("ratings", () => {
  it("reports a wet rise before a dry fall under a constant highest level", () => {
    expect(
      compare([slab("3-"), wetLater("2")], [slab("2+"), wetLater("3")]),
    ).toMatchObject([
      { direction: "up", scope: "wet", period: "later", to: { level: 3 } },
      { direction: "down", scope: "dry", period: "allDay", to: { level: 2 } },
    ]);
  });

  it("reports a dry rise that wet snow hides in the region's level", () => {
    const wet = problem("wet_snow", "3");
    expect(compare([wet, slab("2=")], [slab("3-"), wet])).toMatchObject([
      { direction: "up", scope: "dry", from: { level: 2 }, to: { level: 3 } },
    ]);
  });

  it("reports a subdivision", () => {
    expect(compare([slab("3-")], [slab("3+")])).toMatchObject([
      { direction: "up", to: { subdivision: "plus" } },
    ]);
  });

  it("reports wet snow that now starts in the morning", () => {
    expect(
      compare(
        [slab("2"), wetLater("3")],
        [slab("2"), problem("wet_snow", "3")],
      ),
    ).toMatchObject([
      { direction: "up", scope: "region", period: "earlier" },
      { direction: "up", scope: "wet", period: "earlier", from: null },
    ]);
  });

  it("reports the region's level when the bulletin names no problem", () => {
    const [previous, current] = ["2", "3"].map((rating) => ({
      ...danger(slab(rating)),
      problemDetails: [],
    }));
    expect(compareForecasts(previous, current)).toMatchObject([
      { direction: "up", scope: "region" },
    ]);
  });

  it("leads with the rise to the higher level", () => {
    const [leading] = compare(
      [slab("3="), wetLater("1")],
      [slab("3+"), wetLater("2")],
    );
    expect(leading.scope).toBe("dry");
  });
});

describe("problems", () => {
  it("reports a gained problem before a fallen level", () => {
    expect(
      compare(
        [problem("new_snow", "3+")],
        [problem("persistent_weak_layers", "2=")],
      ),
    ).toMatchObject([
      { direction: "up", type: "problem", scope: "persistent_weak_layers" },
      { direction: "down", type: "rating" },
      { direction: "down", type: "problem", scope: "new_snow" },
    ]);
  });

  it("does not count 'no distinct problem' as gained", () => {
    expect(
      compare([slab("2")], [problem("no_distinct_avalanche_problem", "2")]),
    ).toMatchObject([{ direction: "down", scope: "wind_slab" }]);
  });
});

describe("zones", () => {
  it("reports gained and lost aspects apart", () => {
    expect(
      compare(
        [slab("3", { aspects: ["N", "E"] })],
        [slab("3", { aspects: ["N", "W"] })],
      ),
    ).toMatchObject([
      { direction: "up", changed: ["W"] },
      { direction: "down", changed: ["E"] },
    ]);
  });

  it("counts unstated aspects as all", () => {
    expect(
      compare([slab("3", { aspects: [...ASPECTS] })], [slab("3")]),
    ).toEqual([]);
  });

  it.each([
    [{ above: 2000 }, { above: 1800 }, "up"],
    [{ above: 2000 }, { above: 2200 }, "down"],
    [{ below: 2000 }, { below: 2200 }, "up"],
    [{ below: 2000 }, { below: 1800 }, "down"],
    [{ above: 2000 }, {}, "up"],
    [{}, { above: 2000 }, "down"],
    [{ above: "treeline" }, { above: 2000 }, "up"],
    [{ above: 2000 }, { above: "treeline" }, "up"],
  ])("reports the elevation from %j to %j as %s", (from, to, direction) => {
    expect(compare([slab("3", from)], [slab("3", to)])).toMatchObject([
      { type: "elevation", direction },
    ]);
  });

  it("reports one problem's zone that grew inside another's", () => {
    const snow = problem("new_snow", "3", { above: 1600 });
    expect(
      compare(
        [snow, slab("3", { above: 2400 })],
        [snow, slab("3", { above: 2000 })],
      ),
    ).toMatchObject([{ direction: "up", scope: "wind_slab" }]);
  });
});

describe("any two forecasts", () => {
  const anyBound = fc.constantFrom(null, 1800, 2200);
  const anyDanger = fc
    .array(
      fc.record({
        type: fc.constantFrom(...PROBLEM_TYPES),
        rating: fc.record({
          level: fc.integer({ min: 1, max: 5 }),
          subdivision: fc.constantFrom(...SUBDIVISIONS),
        }),
        period: fc.constantFrom("allDay", "later"),
        aspects: fc.subarray([...ASPECTS]),
        band: fc.option(fc.record({ above: anyBound, below: anyBound })),
      }),
      { minLength: 1, maxLength: 4 },
    )
    .map((problems) => danger(...problems));
  const check = (assertion) =>
    fc.assert(fc.property(anyDanger, anyDanger, assertion), { seed: 13 });
  const listDirections = (a, b) =>
    compareForecasts(a, b).map((change) => change.direction);

  it("have no change when they are equal, in any order of problems", () =>
    check((forecast) => {
      const problemDetails = [...forecast.problemDetails].reverse();
      expect(
        compareForecasts(forecast, { ...forecast, problemDetails }),
      ).toEqual([]);
    }));

  it("have their rises first", () =>
    check((a, b) => {
      expect(listDirections(a, b).join(" ")).not.toContain("down up");
    }));

  it("have as many rises one way as falls the other way", () =>
    check((a, b) => {
      const rises = listDirections(a, b).filter(
        (direction) => direction === "up",
      );
      const falls = listDirections(b, a).filter(
        (direction) => direction === "down",
      );
      expect(rises).toHaveLength(falls.length);
    }));
});
