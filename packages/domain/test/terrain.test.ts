import fc from "fast-check";
import {
  bboxInView,
  cameraFraming,
  coordinateAt,
  slopeClassOf,
  viewPointOf,
} from "../src";

const SEED = { seed: 5 };
const PHONE = { width: 390, height: 780 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const cameras = fc.record({
  lat: between(43, 49),
  lon: between(4, 17),
  zoom: between(6, 16),
});

it.each([
  [0, "under30"],
  [29.9, "under30"],
  [30, "from30"],
  [34.9, "from30"],
  [35, "from35"],
  [39.9, "from35"],
  [40, "from40"],
  [90, "from40"],
])("puts %d° into the class %s", (slopeDeg, slopeClass) => {
  expect(slopeClassOf(slopeDeg)).toBe(slopeClass);
});

it("shows the whole world in 256 points at zoom 0", () => {
  expect(
    bboxInView({ lat: 0, lon: 0, zoom: 0 }, { width: 256, height: 256 }),
  ).toEqual([-180, expect.closeTo(-85.051), 180, expect.closeTo(85.051)]);
});

it("turns a point into a coordinate and back", () => {
  const points = fc.record({ x: between(0, 390), y: between(0, 780) });
  fc.assert(
    fc.property(cameras, points, (camera, { x, y }) => {
      const coordinate = coordinateAt(camera, PHONE, { x, y });
      expect(viewPointOf(camera, PHONE, coordinate)).toEqual({
        x: expect.closeTo(x, 4),
        y: expect.closeTo(y, 4),
      });
    }),
    SEED,
  );
});

it("frames a box in the middle, touching two sides of the view", () => {
  const span = between(0.01, 2);
  fc.assert(
    fc.property(cameras, span, span, ({ lat, lon }, across, up) => {
      const camera = cameraFraming(
        [lon, lat, lon + across, lat + up],
        PHONE,
        22,
      );
      const low = viewPointOf(camera, PHONE, { lat, lon });
      const high = viewPointOf(camera, PHONE, {
        lat: lat + up,
        lon: lon + across,
      });
      expect(Math.min(low.x, high.y)).toBeCloseTo(0, 4);
      expect(low.x + high.x).toBeCloseTo(PHONE.width, 4);
      expect(low.y + high.y).toBeCloseTo(PHONE.height, 4);
    }),
    SEED,
  );
});

it("frames a single point at the closest zoom allowed", () => {
  expect(cameraFraming([9.8, 46.7, 9.8, 46.7], PHONE, 15)).toEqual({
    lat: expect.closeTo(46.7, 8),
    lon: 9.8,
    zoom: 15,
  });
});
