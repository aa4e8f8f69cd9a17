import { getSnowInterval, sumNewSnow } from "../src";

/** One period for each amount, of which the last is the forecast. */
function createForecast(...amountsCm) {
  const weatherPeriods = amountsCm.map((snowCm, index) => ({
    endsAt: `2027-01-0${index + 5}T16:00:00.000Z`,
    isForecast: index === amountsCm.length - 1,
    newSnow: [{ elevationM: 2500, snowCm }],
  }));
  return { weatherPeriods };
}

it.each([
  ["past", 31],
  ["forecast", 5],
])("sums the %s periods alone", (span, snowCm) => {
  expect(sumNewSnow(createForecast(3, 28, 5), span)).toEqual([
    { elevationM: 2500, snowCm },
  ]);
});

it("has no sum if one day is unknown", () => {
  expect(sumNewSnow(createForecast(null, 28, 5), "past")[0].snowCm).toBeNull();
});

it("does not pass one past day off as two", () => {
  expect(sumNewSnow(createForecast(28, 5), "past")).toEqual([]);
});

it("gives the interval that the past figures cover", () => {
  expect(getSnowInterval([createForecast(0, 0, 0)], "past")).toEqual({
    startsAt: "2027-01-04T16:00:00.000Z",
    endsAt: "2027-01-06T16:00:00.000Z",
  });
});

it("has no interval if every figure is unknown", () => {
  expect(getSnowInterval([createForecast(1, 2, null)], "forecast")).toBeNull();
});
