import { measureTrack, readGpx } from "@lavina/domain";
import { readFileSync } from "node:fs";
import { recording, recordingPath } from "../support/recordings";

const files = Object.entries(JSON.parse(recording("gpx/expected.json")));
const read = (file) => readGpx(readFileSync(recordingPath(`gpx/${file}`)));
const pointsOf = (expected) => expected.trkPoints || expected.rtePoints;

function expectWithin(tolerance, actual, expected) {
  if (expected === null) return expect(actual).toBeNull();
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

it.each(files.filter(([, expected]) => pointsOf(expected) >= 2))(
  "reads and measures %s",
  (file, expected) => {
    const track = read(file);
    expect(track.name).toBe(expected.name);
    expect(track.segments).toHaveLength(expected.segments);
    expect(track.hasUnusedRoute).toBe(
      expected.trkPoints > 0 && expected.rtePoints > 0,
    );
    const points = track.segments.flat();
    expect(points).toHaveLength(pointsOf(expected));
    expect(points.filter(({ eleM }) => eleM !== null)).toHaveLength(
      expected.pointsWithElevation,
    );

    const { distanceM, maxEleM, ascentM, descentM } = measureTrack(track);
    const climb = expected.withoutFalseElevations ?? expected.threshold;
    expectWithin(expected.distanceM / 1000, distanceM, expected.distanceM);
    expectWithin(0.01, maxEleM, expected.highestM);
    expectWithin(1, ascentM, climb?.ascentM ?? null);
    expectWithin(1, descentM, climb?.descentM ?? null);
  },
);

it.each(files.filter(([, expected]) => pointsOf(expected) < 2))(
  "refuses %s",
  (file, expected) => {
    expect(() => read(file)).toThrow(
      expected.source ? "tooFewPoints" : "waypointsOnly",
    );
  },
);
