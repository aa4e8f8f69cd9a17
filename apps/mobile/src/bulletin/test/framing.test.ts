import { fitCountry, focusRegions } from "../map/framing";

const VIEW = { width: 390, height: 844 };

function createRegion(lon, lat) {
  const ring = [
    [lon, lat],
    [lon + 0.2, lat],
    [lon + 0.2, lat + 0.1],
    [lon, lat],
  ];
  return { polygon: { type: "MultiPolygon", coordinates: [[ring]] } };
}

const ZERMATT = createRegion(7.6, 45.9);
const POSCHIAVO = createRegion(10, 46.3);
const FIT = fitCountry([ZERMATT, POSCHIAVO, createRegion(6, 47.7)], VIEW);

it("keeps the country vertically centred for far-apart regions", () => {
  expect(focusRegions([ZERMATT, POSCHIAVO], FIT, VIEW).y).toBe(0);
});

it("moves one southern region up towards the centre", () => {
  expect(focusRegions([ZERMATT], FIT, VIEW).y).toBeLessThan(-VIEW.height / 4);
});
