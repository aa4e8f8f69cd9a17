import { viewPointOf } from "@lavina/domain";
import { DAVOS } from "../../../../../test/support/tours";
import { spreadMarkers } from "../map/spreadMarkers";

const camera = { ...DAVOS, zoom: 12 };
const size = { width: 288, height: 256 };
const END = { id: "tour-end", kind: "end", point: DAVOS };

/** Spreads `count` markers that all lie on the track's end. */
function spreadFromEnd(count) {
  const markers = Array.from({ length: count }, (_, index) => ({
    id: `crux-${index + 1}`,
    point: DAVOS,
  }));
  return spreadMarkers(
    markers,
    { trackPoints: [DAVOS], markers: [END] },
    { camera, size },
  );
}

it("lets no marker overlap another, or the track's end", () => {
  const points = [END, ...spreadFromEnd(14)].map(({ point }) =>
    viewPointOf(camera, size, point),
  );
  const spacingsPt = points.flatMap((a, index) =>
    points.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
  );
  expect(Math.min(...spacingsPt)).toBeGreaterThan(26);
});

it("leaves out the last markers where there is no room for all", () => {
  expect(spreadFromEnd(14).map(({ id }) => id)).toEqual(
    [1, 2, 3, 4, 5, 6].map((number) => `crux-${number}`),
  );
});
