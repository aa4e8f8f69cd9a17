import {
  dayCourse,
  groupByText,
  joinRegions,
  ratingDuring,
} from "@lavina/domain";
import fc from "fast-check";
import {
  bulletin,
  feature,
  problem,
  rating,
} from "../../../test/support/caaml";
import { createInstituteClient } from "../src";

beforeEach(() =>
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-01-07T05:00:00Z")),
);

function serving(reply, features = [feature({ id: "CH-1111" })]) {
  const fetch = async (url) =>
    Response.json(url.includes("caaml") ? reply : { features }, {
      headers: { ETag: '"a"' },
    });
  return createInstituteClient({ baseUrl: "http://institute.test/", fetch });
}
const read = (...bulletins) => serving({ bulletins }).getIssue("en");
const readRegion = async (fields) => (await read(bulletin(fields))).regions[0];
const readProblem = async (fields) =>
  (await readRegion({ avalancheProblems: [problem("wind_slab", 3, fields)] }))
    .problemDetails[0];
const other = [{ regionID: "CH-2222", name: "Nebental" }];

describe("the headline", () => {
  it("is the later level when that is higher, without the morning's subdivision or slopes", async () => {
    const region = await readRegion({
      dangerRatings: [rating(2, "all_day", "minus"), rating(3, "later")],
      avalancheProblems: [
        problem("wind_slab", 2, {
          aspects: ["N"],
          elevation: { lowerBound: "2400" },
        }),
        problem("wet_snow", 3, { validTimePeriod: "later", aspects: ["S"] }),
      ],
    });
    expect(region).toMatchObject({
      dangerLevel: 3,
      subdivision: null,
      aspects: ["S"],
      elevationMin: null,
    });
    expect(dayCourse(region)).toMatchObject({
      earlier: { level: 2, subdivision: "minus" },
      later: { level: 3 },
    });
  });

  it.each([2, 3])("keeps an all-day 3− against a later %i", async (later) => {
    const region = await readRegion({
      dangerRatings: [rating(later, "later"), rating(3, "all_day", "minus")],
    });
    expect(region).toMatchObject({ dangerLevel: 3, subdivision: "minus" });
    expect(ratingDuring(region, "later").level).toBe(3);
    expect(dayCourse(region)).toBeNull();
  });

  it("takes its slopes from the problem at its level, wherever that is listed", async () => {
    const region = await readRegion({
      dangerRatings: [rating(4, "all_day", "minus")],
      avalancheProblems: [
        problem("wet_snow", 2, {
          aspects: ["S"],
          elevation: { upperBound: 2400 },
        }),
        problem("new_snow", 4, {
          aspects: ["NW", "N"],
          elevation: { lowerBound: 1800 },
        }),
      ],
    });
    expect(region).toMatchObject({ aspects: ["N", "NW"], elevationMin: 1800 });
    expect(region.problemDetails[0].rating.level).toBe(2);
  });

  it("is the highest level of any set of ratings", () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(
          fc.tuple(
            fc.integer({ min: 1, max: 5 }),
            fc.constantFrom("all_day", "earlier", "later"),
          ),
          { minLength: 1 },
        ),
        async (ratings) => {
          const region = await readRegion({
            dangerRatings: ratings.map((entry) => rating(...entry)),
          });
          expect(region.dangerLevel).toBe(
            Math.max(...ratings.map(([level]) => level)),
          );
        },
      ),
      { seed: 1, numRuns: 50 },
    ));
});

describe("levels are never guessed", () => {
  it.each([
    ["no_rating", "noRating"],
    ["no_snow", "noSnow"],
    ["extreme", "unreadable"],
  ])(
    "leaves a region rated %s without a level, and reads the others",
    async (word, reason) => {
      const issue = await read(
        bulletin({ dangerRatings: [rating(word)] }),
        bulletin({ regions: other }),
        null,
      );
      expect(issue.regions.map((region) => region.id)).toEqual(["CH-2222"]);
      expect(issue.unrated).toEqual([
        { id: "CH-1111", name: "Hochtal", reason },
      ]);
    },
  );

  it("does not fall back on the morning's level when the later one is unreadable", async () => {
    const issue = await read(
      bulletin({ dangerRatings: [rating(1), rating("?", "later")] }),
      bulletin({ regions: other }),
    );
    expect(issue.unrated[0].reason).toBe("unreadable");
  });

  it("tells an empty reply from one with nothing readable", async () => {
    expect(await read()).toMatchObject({ validity: null, regions: [] });
    await expect(read({}, bulletin({ validTime: null }))).rejects.toMatchObject(
      { reason: "badReply" },
    );
  });
});

describe("problems", () => {
  it.each([
    [
      { lowerBound: 2200, upperBound: null },
      { above: 2200, below: null },
    ],
    [{ upperBound: "2400" }, { above: null, below: 2400 }],
    [
      { lowerBound: "treeline", upperBound: "2800" },
      { above: "treeline", below: 2800 },
    ],
    [
      { lowerBound: 0, upperBound: null },
      { above: null, below: null },
    ],
    [{}, null],
    [null, null],
    [undefined, null],
  ])("reads the elevation %j", async (elevation, band) => {
    expect((await readProblem({ elevation })).band).toEqual(band);
  });

  it.each([[null], [[]], [undefined], [["N", "up"]]])(
    "takes the aspects %j as unstated",
    async (aspects) => {
      expect((await readProblem({ aspects })).aspects).toEqual([]);
    },
  );

  it("keeps the text of an unknown type", async () => {
    expect(
      await readProblem({ problemType: "ice_fall", comment: "Ice." }),
    ).toMatchObject({ type: "other", text: [{ text: "Ice." }] });
  });

  it("gives a shared text once", async () => {
    const region = await readRegion({
      avalancheProblems: ["wet_snow", "gliding_snow"].map((type) =>
        problem(type, 3, { comment: "Thaw." }),
      ),
    });
    expect(groupByText(region.problemDetails)).toHaveLength(1);
  });

  it("turns HTML into plain blocks", async () => {
    const comment =
      '<h2 contenteditable="false">Wind</h2><ul><li>5&nbsp;km/h &amp; <b>more</b></li></ul>One<br/> two\nthree<script>x()</script>';
    expect((await readProblem({ comment })).text.map(Object.values)).toEqual([
      ["subheading", "Wind"],
      ["listItem", "5\u00A0km/h & more"],
      ["paragraph", "One"],
      ["paragraph", "two"],
      ["paragraph", "three"],
    ]);
  });
});

describe("times", () => {
  it.each([
    [null, "2027-01-06T16:00:00.000Z"],
    [undefined, "2027-01-06T16:00:00.000Z"],
    ["2027-01-06T15:26:17.19922Z", "2027-01-06T15:26:17.199Z"],
    ["2027-01-06T15:26:17.123456789Z", "2027-01-06T15:26:17.123Z"],
    ["2027-01-06T15:00:00.000+00:00", "2027-01-06T15:00:00.000Z"],
  ])("reads the publication time %s", async (publicationTime, issuedAt) => {
    expect((await readRegion({ publicationTime })).issuedAt).toBe(issuedAt);
  });

  it("prefers the bulletin valid now, and will ask for the whole reply again", async () => {
    const tomorrow = bulletin({
      publicationTime: "2027-01-06T17:00:00Z",
      nextUpdate: "2027-01-08T07:00:00Z",
      validTime: {
        startTime: "2027-01-07T16:00:00Z",
        endTime: "2027-01-08T16:00:00Z",
      },
      dangerRatings: [rating(1)],
    });
    for (const bulletins of [
      [tomorrow, bulletin()],
      [bulletin(), tomorrow],
    ]) {
      expect(await read(...bulletins)).toMatchObject({
        etag: null,
        regions: [{ dangerLevel: 3 }],
        validity: { validUntil: "2027-01-07T16:00:00.000Z" },
      });
    }
  });

  it("sorts the trend by Swiss day and keeps its gaps", async () => {
    const dangerRatingEvolution = [
      { date: "2027-01-07", dangerRating: rating(3) },
      { date: "2027-01-05T23:00:00Z" },
    ];
    expect(
      (await readRegion({ customData: { CH: { dangerRatingEvolution } } }))
        .trend,
    ).toEqual([
      { day: "2027-01-06", rating: null },
      { day: "2027-01-07", rating: { level: 3, subdivision: null } },
    ]);
  });
});

describe("regions", () => {
  it.each([{ id: "CH-1111" }, { sector_id: 1111, sector_name: "Other name" }])(
    "joins the shape %j by id, under the bulletin's name",
    async (properties) => {
      const client = serving({ bulletins: [bulletin()] }, [
        feature(properties),
        {},
      ]);
      const { shapes } = await client.getRegionShapes();
      expect(joinRegions(await client.getIssue("en"), shapes)).toMatchObject([
        { id: "CH-1111", name: "Hochtal", polygon: { type: "MultiPolygon" } },
      ]);
    },
  );

  it("reads the GeoJSON form of a reply", async () => {
    const { regions } = await serving({
      features: [{ properties: bulletin() }],
    }).getIssue("en");
    expect(regions[0].dangerLevel).toBe(3);
  });
});
