import { createSampledTrack, trackLengthM } from "@lavina/domain";
import { createTrackTerrain } from "../../../../../test/support/terrain";
import { climb } from "../../../../../test/support/tours";
import { Palettes, SlopeColors } from "../../constants";
import { createTrackOverlay } from "../map/trackOverlay";
import { UNKNOWN_SLOPE_COLOR } from "../slopeBands";

function getLines(track, getSlope) {
  const { segments } = createTrackTerrain(track, (index) => ({
    slope: getSlope(index),
  }));
  return createTrackOverlay(
    createSampledTrack(track, segments, trackLengthM(track)),
  ).lines;
}

it("never draws unknown slope in the colour of gentle ground", () => {
  expect(getLines([climb()], () => null).map(({ color }) => color)).toEqual([
    Palettes.light.ink,
    UNKNOWN_SLOPE_COLOR,
  ]);
});

it("draws one steep sample on top, where it lies", () => {
  const top = getLines([climb({ points: 2, stepM: 995 })], (index) =>
    index === 50 ? "from40" : "under30",
  ).at(-1);
  expect(top.color).toBe(SlopeColors.from40);
  expect(top.points[0].lat).toBeCloseTo(climb({ stepM: 497.5 })[1].lat, 6);
});

it("draws only a dashed line across a gap", () => {
  const track = [climb(), climb({ from: { lat: 46.9, lon: 9.9 } })];
  const linesAcross = getLines(track, () => "from35").filter(
    ({ points }) => points[0].lat < 46.8 && points.at(-1).lat > 46.8,
  );
  expect(linesAcross).toMatchObject([{ isDashed: true }]);
});

it.each([
  ["200 km of ever-changing slope", [climb({ points: 2000 })]],
  [
    "3,000 steep segments",
    Array.from({ length: 3000 }, (_, index) =>
      climb({ from: { lat: 46, lon: 7 + index / 500 }, points: 2, stepM: 20 }),
    ),
  ],
])("draws %s with at most 250 lines", (_, track) => {
  const lines = getLines(track, (index) =>
    (index * index) % 97 < 9 ? "from40" : "under30",
  );
  expect(lines.length).toBeLessThanOrEqual(250);
});
