import { climb, DAVOS, gpx } from "../../../test/support/tours";
import { readGpx } from "../src";

const RECORDING = climb({ points: 40, stepM: 20 });
const NULL_ISLAND = { lat: 0, lon: 0, eleM: 0 };
/** About 3 km east of the recording. */
const FAR_POINT = { lat: DAVOS.lat, lon: DAVOS.lon + 0.04, eleM: 2900 };

const readSegments = (...segments) => readGpx(Buffer.from(gpx({ segments })));
const readTracks = (...tracks) =>
  readGpx(
    Buffer.from(tracks.map((points) => gpx({ segments: [points] })).join("")),
  );
const insertPoints = (index, ...points) =>
  RECORDING.toSpliced(index, 0, ...points);

describe("stray fixes", () => {
  it.each([
    ["a first fix at 0,0", insertPoints(0, NULL_ISLAND)],
    ["a last fix at 0,0", insertPoints(40, NULL_ISLAND)],
    ["two fixes at 0,0 on the way", insertPoints(20, NULL_ISLAND, NULL_ISLAND)],
    ["a fix at 0,0 after the second point", insertPoints(2, NULL_ISLAND)],
    [
      "two stray fixes with good ones between them",
      insertPoints(20, FAR_POINT).toSpliced(23, 0, NULL_ISLAND),
    ],
    ["a spike of 3 km", insertPoints(20, FAR_POINT)],
  ])("drops %s", (_, points) => {
    expect(readSegments(points)).toMatchObject({
      segments: readSegments(RECORDING).segments,
      hasStrayFixes: true,
    });
  });

  it.each([
    ["a drawn track with legs of 12 km", climb({ points: 12, stepM: 12_000 })],
    ["a straight last leg to a summit", insertPoints(40, FAR_POINT)],
    ["a drawn detour", insertPoints(20, FAR_POINT, RECORDING[19])],
    [
      "both sides of a pause",
      [...RECORDING, ...climb({ from: FAR_POINT, stepM: 20 })],
    ],
  ])("keeps %s", (_, points) => {
    expect(readSegments(points).segments[0]).toHaveLength(points.length);
  });

  it("keeps every point of a route", () => {
    const file = gpx({ segments: [], route: insertPoints(20, FAR_POINT) });
    expect(readGpx(Buffer.from(file)).segments[0]).toHaveLength(41);
  });
});

describe("several tracks", () => {
  it("counts a repeated track once", () => {
    expect(readTracks(RECORDING, RECORDING)).toMatchObject({
      segments: { length: 1 },
      hasRepeatedTrack: true,
      hasSeveralTracks: false,
    });
  });

  it("keeps the copy that has elevations", () => {
    const bare = RECORDING.map((point) => ({ ...point, eleM: null }));
    expect(readTracks(bare, RECORDING).segments[0][0].eleM).toBe(2000);
  });

  it("keeps a way back along the same line, and reports it as a second track", () => {
    expect(readTracks(RECORDING, RECORDING.toReversed())).toMatchObject({
      segments: { length: 2 },
      hasRepeatedTrack: false,
      hasSeveralTracks: true,
    });
  });

  it("does not take the segments of one track for several tracks", () => {
    expect(readSegments(RECORDING, climb()).hasSeveralTracks).toBe(false);
  });
});
