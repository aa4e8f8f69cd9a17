import { ACTIVITIES, readShareCode } from "@lavina/domain";
import { startInstitute } from "../../../dev/institute";
import { terrainAt } from "../../../dev/institute/terrain/model";
import { SAMPLE_CODES } from "../../../dev/institute/tours/codes";
import { climb, DAVOS } from "../../../test/support/tours";
import { createInstituteClient } from "../src";

describe("with the stand-in institute", () => {
  let institute, client;
  beforeEach(async () => {
    institute = await startInstitute();
    client = createInstituteClient({ baseUrl: institute.url });
  });
  afterEach(() => institute.close());

  it.each(ACTIVITIES)("the sample %s lies on the terrain", async (activity) => {
    const tour = await client.getSharedTour(
      readShareCode(SAMPLE_CODES[activity]),
    );
    expect(tour.activity).toBe(activity);
    expect(tour.segments[0].length).toBeGreaterThan(50);
    for (const point of tour.segments[0])
      expect(point.eleM).toBeCloseTo(terrainAt(point).elevationM, 0);
  });

  it("samples a route of two points every 10 m, and its shares agree with the samples", async () => {
    const { slopeShares, segments } = await client.getTrackTerrain([
      climb({ points: 2, stepM: 4995 }),
    ]);
    const shareOf = (...slopes) =>
      segments[0].filter(({ slope }) => slopes.includes(slope)).length / 500;
    expect(segments[0]).toHaveLength(500);
    expect(slopeShares).toEqual({
      over30: expect.closeTo(shareOf("from30", "from35", "from40"), 5),
      over35: expect.closeTo(shareOf("from35", "from40"), 5),
      over40: expect.closeTo(shareOf("from40"), 5),
      unknown: 0,
    });
  });

  it("calls a stretch outside the elevation model unknown, by its length", async () => {
    const lyngen = climb({
      from: { lat: 69.6, lon: 20 },
      points: 2,
      stepM: 6000,
    });
    const { slopeShares, segments } = await client.getTrackTerrain([
      climb(),
      lyngen,
    ]);
    expect(slopeShares.unknown).toBeCloseTo(0.75);
    expect(segments[1][0]).toMatchObject({
      eleM: null,
      slope: null,
      aspect: null,
    });
  });
});

describe("a reply about 100 m of track", () => {
  const SHARES = { over30: 0, over35: 0, over40: 0 };
  const row = ({
    lengthM = 10,
    eleM = 2000,
    slopeDeg = 10,
    aspectDeg = 0,
  } = {}) => [DAVOS.lon, DAVOS.lat, lengthM, eleM, slopeDeg, aspectDeg];
  const ask = (rows, slopeShares = SHARES) =>
    createInstituteClient({
      baseUrl: "http://institute.test",
      fetch: async () => Response.json({ slopeShares, segments: [rows] }),
    }).getTrackTerrain([climb({ points: 2 })]);
  const read = async (fields) =>
    (await ask(Array(10).fill(row(fields)))).segments[0][0];

  it.each([
    [{ slopeDeg: 29.9 }, { slope: "under30" }],
    [{ slopeDeg: 30 }, { slope: "from30" }],
    [{ slopeDeg: 40 }, { slope: "from40" }],
    [{ aspectDeg: 22 }, { aspect: "N" }],
    [{ aspectDeg: 23 }, { aspect: "NE" }],
    [{ aspectDeg: 90 }, { aspect: "E" }],
    [{ aspectDeg: 337 }, { aspect: "NW" }],
    [{ aspectDeg: 338 }, { aspect: "N" }],
    [{ aspectDeg: 360 }, { aspect: "N" }],
    [
      { eleM: -9999, slopeDeg: -9999, aspectDeg: -1 },
      { eleM: null, slope: null, aspect: null },
    ],
  ])("reads %j as %j", async (fields, sample) => {
    expect(await read(fields)).toMatchObject(sample);
  });

  it.each([
    ["has no samples", [], SHARES],
    ["leaves out part of it", Array(7).fill(row()), SHARES],
    ["takes steps of 50 m", Array(2).fill(row({ lengthM: 50 })), SHARES],
    [
      "gives shares in per cent",
      Array(10).fill(row()),
      { ...SHARES, over30: 24 },
    ],
    [
      "has more over 40° than over 30°",
      Array(10).fill(row()),
      { ...SHARES, over40: 0.1 },
    ],
  ])("is refused if it %s", async (_, rows, shares) => {
    await expect(ask(rows, shares)).rejects.toMatchObject({
      reason: "badReply",
    });
  });
});
