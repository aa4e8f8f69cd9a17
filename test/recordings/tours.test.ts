import {
  bulletinOnTrack,
  createLocator,
  crossingOf,
  dangerOnTheWay,
  joinRegions,
  newTour,
  packSamples,
  packTrack,
  readGpx,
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

it.each(files)(
  "%s is sampled whole, and its card agrees with its detail",
  async (file) => {
    const { segments } = readGpx(readFileSync(recordingPath(file)));
    const { tour, track } = newTour(segments, { name: file });
    const terrain = await client.getTrackTerrain(unpackTrack(packTrack(track)));
    expect(packSamples(terrain.segments).length).toBeLessThan(tour.distanceM);

    const regionAt = createLocator(regions);
    const { legs, total } = bulletinOnTrack(terrain.segments, regionAt);
    // Up to a tenth of a recording at one point a second is jitter.
    expect(total.lengthM / tour.distanceM).toBeGreaterThan(0.89);
    expect(
      dangerOnTheWay(
        crossingOf(track, regionAt, ""),
        new Map(regions.map((region) => [region.id, region])),
      ),
    ).toEqual({
      highest: legs[0].region?.forecast ?? null,
      hasGap: total.unratedM > 0,
    });
  },
);
