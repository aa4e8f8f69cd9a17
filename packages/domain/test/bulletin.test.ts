import fc from "fast-check";
import { aspectArcs, ASPECTS, getFreshness, leadingProblems } from "../src";

describe.each([
  [
    "in winter",
    "2027-01-07T08:00+01:00",
    "2027-01-07T17:00+01:00",
    "2027-01-06T17:00+01:00",
  ],
  [
    "when summer time starts",
    "2027-03-28T08:00+02:00",
    "2027-03-28T17:00+02:00",
    "2027-03-27T17:00+01:00",
  ],
  [
    "when summer time ends",
    "2026-10-25T08:00+01:00",
    "2026-10-25T17:00+01:00",
    "2026-10-24T17:00+02:00",
  ],
])("freshness %s", (_, ...times) => {
  const [updateMs, endMs, issuedMs] = times.map((time) => Date.parse(time));
  const validity = {
    nextUpdate: new Date(updateMs).toISOString(),
    validUntil: new Date(endMs).toISOString(),
  };

  it("is current until the next update", () => {
    expect(getFreshness(validity, issuedMs)).toBe("current");
    expect(getFreshness(validity, updateMs - 1)).toBe("current");
  });

  it("is due from the next update to its end", () => {
    expect(getFreshness(validity, updateMs)).toBe("updateDue");
    expect(getFreshness(validity, endMs - 1)).toBe("updateDue");
  });

  it("is outdated from its end", () => {
    expect(getFreshness(validity, endMs)).toBe("outdated");
  });
});

describe("aspect arcs", () => {
  it("run through north", () => {
    expect(aspectArcs(["N", "NE", "E", "W", "NW"])).toEqual([
      ["W", "NW", "N", "NE", "E"],
    ]);
  });

  it("hold every stated aspect once, in any order", () => {
    fc.assert(
      fc.property(fc.shuffledSubarray([...ASPECTS]), (aspects) => {
        expect(aspectArcs(aspects).flat().sort()).toEqual([...aspects].sort());
      }),
      { seed: 2 },
    );
  });
});

describe("leading problems", () => {
  const problem = (type, level, aspects, above = null) => ({
    type,
    rating: { level },
    period: "allDay",
    aspects,
    band: above && { above, below: null },
  });

  it.each([
    [1, ["wind_slab", "wet_snow"]],
    [2, ["wind_slab", "wet_snow"]],
    [3, ["wet_snow", "wind_slab"]],
  ])(
    "keep a slab at 2 beside wet snow at %i, the higher first",
    (wetLevel, types) => {
      const leading = leadingProblems([
        problem("wet_snow", wetLevel, ["S"]),
        problem("wind_slab", 2, ["N"]),
      ]);
      expect(leading.map(({ type }) => type)).toEqual(types);
    },
  );

  it("cover the slopes of every problem at the same level", () => {
    const slab = problem("wind_slab", 3, ["E"], 2400);
    expect(
      leadingProblems([slab, problem("new_snow", 3, ["N"], 2000)]),
    ).toMatchObject([{ aspects: ["N", "E"], band: { above: 2000 } }]);
    expect(leadingProblems([slab, problem("new_snow", 3, [])])).toMatchObject([
      { aspects: [], band: null },
    ]);
  });
});
