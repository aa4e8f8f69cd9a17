import { innerPoint, shapeContains } from "@lavina/domain";
import { createInstituteClient } from "@lavina/institute";
import { readdirSync } from "node:fs";
import { startInstitute } from "../../dev/institute";
import { recording, recordingPath } from "../support/recordings";

let institute, client;
beforeAll(async () => {
  institute = await startInstitute();
  institute.recordings.regions = recording(
    "bulletins/regions/CH_micro-regions.geojson.json",
  );
  client = createInstituteClient({ baseUrl: institute.url });
});
afterAll(() => institute.close());

function serve(text) {
  institute.recordings.bulletin = text;
  return client.getIssue("en");
}
const iso = (time) => time && new Date(time).toISOString();

it.each(Object.entries(JSON.parse(recording("bulletins/expected.json"))))(
  "reads every region of %s",
  async (file, expected) => {
    const { regions, validity } = await serve(recording(`bulletins/${file}`));
    expect(validity).toEqual({
      issuedAt: iso(expected.publicationTime ?? expected.startTime),
      validFrom: iso(expected.startTime),
      validUntil: iso(expected.endTime),
      nextUpdate: iso(expected.nextUpdate),
    });
    expect(regions.map(({ id }) => id).sort()).toEqual(
      Object.keys(expected.regions).sort(),
    );

    const shapeIds = (await client.getRegionShapes()).shapes.map(
      ({ id }) => id,
    );
    for (const region of regions) {
      const { firstProblem, ...headline } = expected.regions[region.id];
      const levelDuring = (period) =>
        region.ratings.find((rating) => rating.period === period)?.level ??
        null;
      const [{ aspects, band }] = region.problemDetails;
      expect({
        level: region.dangerLevel,
        subdivision: region.subdivision,
        allDay: levelDuring("allDay"),
        later: levelDuring("later"),
        problems: region.problems,
      }).toEqual(headline);
      expect([...aspects].sort()).toEqual(firstProblem.aspects.sort());
      expect([band?.above ?? null, band?.below ?? null]).toEqual([
        firstProblem.lowerBound || null,
        firstProblem.upperBound,
      ]);
      expect(shapeIds).toContain(region.id);
    }
  },
);

it.each(readdirSync(recordingPath("bulletins/single")))(
  "reads the single bulletin %s",
  async (file) => {
    const feature = JSON.parse(recording(`bulletins/single/${file}`));
    const { regions } = await serve(JSON.stringify({ features: [feature] }));
    expect(regions).toHaveLength(feature.properties.regions.length);
    expect(regions[0].problems).toEqual(
      feature.properties.avalancheProblems.map(
        (problem) => problem.problemType,
      ),
    );
  },
);

it("finds a point inside every real region, CH-1234 among them", async () => {
  const { shapes } = await client.getRegionShapes();
  expect(
    shapes.filter(({ polygon }) => shapeContains(polygon, innerPoint(polygon))),
  ).toHaveLength(149);
});
