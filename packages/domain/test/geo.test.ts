import isInside from "@turf/boolean-point-in-polygon";
import fc from "fast-check";
import { square } from "../../../test/support/caaml";
import { createLocator, innerPoint, shapeContains } from "../src";

const shape = (...coordinates) => ({ type: "MultiPolygon", coordinates });
const ring = {
  id: "ring",
  polygon: shape([square(8, 46, 0.9), square(8.3, 46.3, 0.3)]),
};
const islands = {
  id: "islands",
  polygon: shape([square(8.3, 46.3, 0.3)], [square(9.5, 46, 0.2)]),
};

it("finds the area at a point, through holes and on islands, as Turf does", () => {
  const locate = createLocator([
    ring,
    islands,
    { id: "shapeless", polygon: null },
  ]);
  const offset = fc
    .integer({ min: 0, max: 200 })
    .map((step) => step / 100 - 0.105);
  fc.assert(
    fc.property(offset, offset, (east, north) => {
      const [lon, lat] = [8 + east, 46 + north];
      expect(locate({ lon, lat })).toBe(
        [ring, islands].find((area) => isInside([lon, lat], area.polygon)) ??
          null,
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});

it("puts the inner point inside a shape whose centroid is not", () => {
  expect(shapeContains(ring.polygon, { lon: 8.45, lat: 46.45 })).toBe(false);
  expect(shapeContains(ring.polygon, innerPoint(ring.polygon))).toBe(true);
});
