import {
  analyzeTour,
  createLocator,
  joinRegions,
  newTour,
  packSamples,
  packTrack,
  readGpx,
  sampledLengthM,
  unpackTrack,
} from "@lavina/domain";
import { createInstituteClient } from "@lavina/institute";
import { readdirSync, readFileSync } from "node:fs";
import { startInstitute } from "../../dev/institute";
import { recording, recordingPath } from "../support/recordings";

const files = [
  ...Object.entries(JSON.parse(recording("gpx/expected.json")))
    .filter(([, { distanceM }]) => distanceM > 0)
    .map(([file]) => `gpx/${file}`),
  ...readdirSync(recordingPath("terrain/ski-routes"))
    .filter((file) => file.endsWith(".gpx"))
    .map((file) => `terrain/ski-routes/${file}`),
];

let institute, client, regions;
beforeAll(async () => {
  institute = await startInstitute();
  Object.assign(institute.recordings, {
    regions: recording("bulletins/regions/CH_micro-regions.geojson.json"),
    bulletin: recording("bulletins/issues/2026-03-27-en.json"),
  });
  client = createInstituteClient({ baseUrl: institute.url });
  const { shapes } = await client.getRegionShapes();
  regions = joinRegions(await client.getIssue("en"), shapes);
});
afterAll(() => institute.close());

async function importFile(file) {
  const { segments } = readGpx(readFileSync(recordingPath(file)));
  const imported = newTour(segments, { name: file });
  const track = unpackTrack(packTrack(imported.track));
  const terrain = await client.getTrackTerrain(track);
  const borders = { id: "", regionAt: createLocator(regions) };
  return {
    terrain,
    tour: analyzeTour(imported.tour, { track, terrain, borders }),
  };
}

it.each(files)("%s is sampled whole", async (file) => {
  const { tour, terrain } = await importFile(file);
  expect(packSamples(terrain.segments).length).toBeLessThan(tour.distanceM);
  // Up to a tenth of a recording at one point a second is jitter.
  expect(sampledLengthM(terrain.segments) / tour.distanceM).toBeGreaterThan(
    0.89,
  );
});

it("keeps a track's own ascent despite two false elevations", async () => {
  const file = "swisstopo-tschierv-sent.gpx";
  const expected = JSON.parse(recording("gpx/expected.json"))[file];
  const { tour } = await importFile(`gpx/${file}`);
  expect(tour.heights.ascentM).toBeCloseTo(
    expected.withoutFalseElevations.ascentM,
    -1,
  );
});

describe("incomplete files", () => {
  it.each([
    "part-elevation",
    "descent-without-elevation",
    "stray-zero",
    "twice",
  ])("%s.gpx gives the complete tour's figures", async (name) => {
    const { tour } = await importFile(`gpx/incomplete/${name}.gpx`);
    expect(tour).toMatchObject({
      distanceM: expect.closeTo(4400, -2),
      heights: {
        ascentM: expect.closeTo(811, -1.5),
        descentM: expect.closeTo(480, -1.5),
        maxEleM: expect.closeTo(2516, -1),
      },
    });
  });

  it("gap.gpx has a gap", async () => {
    const { tour } = await importFile("gpx/incomplete/gap.gpx");
    expect(tour.analysis.hasGaps).toBe(true);
  });
});
