import { blankSamples } from "@lavina/domain";
import { climb } from "../../../../../test/support/tours";
import { Palettes, SlopeColors } from "../../constants";
import { UNKNOWN_SLOPE_COLOR } from "../slopeBands";
import { trackOverlay } from "../trackOverlay";

const { ink, accent } = Palettes.light;

function linesOf(track, groundAt) {
  const samples = blankSamples(track).map((segment) =>
    segment.map((sample, index) => ({ ...sample, ...groundAt(index) })),
  );
  return trackOverlay({ track, samples }, samples).lines;
}

it("never draws unknown slope in the colour of gentle ground", () => {
  expect(linesOf([climb()], () => ({})).map(({ color }) => color)).toEqual([
    ink,
    UNKNOWN_SLOPE_COLOR,
  ]);
});

it("draws one steep sample on top, where it lies, and a halo under it if it is critical", () => {
  const lines = linesOf([climb({ points: 2, stepM: 995 })], (index) =>
    index === 50 ? { slope: "from40", isCritical: true } : { slope: "under30" },
  );
  const [halo, top] = [lines[0], lines.at(-1)];
  expect(top.color).toBe(SlopeColors.from40);
  expect(top.points[0].lat).toBeCloseTo(climb({ stepM: 497.5 })[1].lat, 6);
  expect(halo.points).toEqual(top.points);
  expect(halo.widthPt).toBeGreaterThan(3 * top.widthPt);
});

it("draws no line between segments", () => {
  const track = [climb(), climb({ from: { lat: 46.9, lon: 9.9 } })];
  const lines = linesOf(track, () => ({ slope: "under30" }));
  expect(lines.filter(({ color }) => color === accent)).toHaveLength(2);
});

it("draws 200 km of ever-changing slope with a few hundred lines", () => {
  const lines = linesOf([climb({ points: 2000 })], (index) =>
    (index * index) % 97 < 9
      ? { slope: "from40", isCritical: true }
      : { slope: "under30" },
  );
  expect(lines.length).toBeLessThan(400);
});
