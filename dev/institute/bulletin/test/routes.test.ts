import { groupForecasts } from "@lavina/domain";
import { createInstituteClient } from "@lavina/institute";
import { startInstitute } from "../..";
import { bulletin, feature } from "../../../../test/support/caaml";

describe("the sample", () => {
  let regions;
  beforeAll(async () => {
    const institute = await startInstitute();
    ({ regions } = await createInstituteClient({
      baseUrl: institute.url,
    }).getIssue("en"));
    institute.close();
  });

  it("has eight forecasts", () => {
    expect(groupForecasts(regions)).toHaveLength(8);
  });

  it("has a wet problem with no zone", () => {
    expect(regions.flatMap((region) => region.problemDetails)).toContainEqual(
      expect.objectContaining({
        type: "gliding_snow",
        aspects: [],
        band: null,
      }),
    );
  });

  it.each([
    ["no figures", (periods) => periods.length === 0],
    ["unknown new snow", ([period]) => period?.newSnow[0].snowCm === null],
    ["no temperature", ([period]) => period?.maxTemperature === null],
  ])("has a region whose weather has %s", (_, hasGap) => {
    expect(regions.some((region) => hasGap(region.weatherPeriods))).toBe(true);
  });
});

describe("with a live URL", () => {
  let upstream, institute, client;
  beforeEach(async () => {
    upstream = await startInstitute();
    institute = await startInstitute(0, `${upstream.url}/`);
    client = createInstituteClient({ baseUrl: institute.url });
  });
  afterEach(() => {
    institute.close();
    upstream.close();
  });

  it("forwards the bulletin call", async () => {
    upstream.recordings.bulletin = JSON.stringify({ bulletins: [bulletin()] });
    expect((await client.getIssue("fr")).regions).toMatchObject([
      { name: "Hochtal" },
    ]);
    expect(upstream.requests).toEqual(["/api/bulletin/caaml/fr/json"]);
  });

  it("forwards the region call", async () => {
    upstream.recordings.regions = JSON.stringify({
      features: [feature({ sector_id: 1111 })],
    });
    expect((await client.getRegionShapes()).shapes).toMatchObject([
      { id: "CH-1111" },
    ]);
  });

  it("forwards no other call", async () => {
    await client.getLakes();
    expect(upstream.requests).toEqual([]);
  });

  it("answers with an error, not the sample, when that server is unreachable", async () => {
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    upstream.switches.fault = "reset";
    await expect(client.getIssue("en")).rejects.toMatchObject({
      reason: "serverError",
    });
  });
});
