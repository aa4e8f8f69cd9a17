import { convertToLv95 } from "../src";

const toDegrees = (degrees, minutes, seconds) =>
  degrees + minutes / 60 + seconds / 3600;

it("reproduces swisstopo's published example", () => {
  const point = { lat: toDegrees(46, 2, 38.87), lon: toDegrees(8, 43, 49.79) };
  expect(convertToLv95(point)).toEqual({
    eastM: expect.closeTo(2_699_999.76, 2),
    northM: expect.closeTo(1_099_999.97, 2),
  });
});

it("puts Bern's old observatory at the grid's origin", () => {
  expect(convertToLv95({ lat: 46.951083, lon: 7.438632 })).toEqual({
    eastM: expect.closeTo(2_600_000, 0),
    northM: expect.closeTo(1_200_000, 0),
  });
});

it.each([
  ["Innsbruck", 47.27, 11.39],
  ["Briançon", 44.9, 6.64],
])("has no coordinates for %s", (_, lat, lon) => {
  expect(convertToLv95({ lat, lon })).toBeNull();
});
