import { getOutlookRating } from "@lavina/domain";
import { bulletin, rating, weatherPeriod } from "../../../test/support/caaml";
import { readForecast } from "../../../test/support/issues";

const TEXTS = {
  weatherReview: { comment: "It snowed." },
  weatherForecast: { comment: "It clears." },
};
const BELOW_REGION = { elevationM: null, reasonForNull: "BELOW_REGION" };

const readWeather = (...weather) =>
  readForecast(bulletin({ ...TEXTS, customData: { CH: { weather } } }));
const readPeriod = async (fields) =>
  (await readWeather(weatherPeriod(fields))).weatherPeriods[0];

it("sorts the periods, and tells the forecast from the past", async () => {
  const { weatherPeriods } = await readWeather(
    weatherPeriod({}, "2027-01-07T16:00:00Z"),
    weatherPeriod({}, "2027-01-05T16:00:00Z"),
    weatherPeriod({}, "2027-01-06T16:00:00Z"),
  );
  expect(weatherPeriods).toMatchObject([
    { endsAt: "2027-01-05T16:00:00.000Z", isForecast: false },
    { endsAt: "2027-01-06T16:00:00.000Z", isForecast: false },
    { endsAt: "2027-01-07T16:00:00.000Z", isForecast: true },
  ]);
});

it("reads absent new snow as unknown, not as zero", async () => {
  const newSnow = [{ elevationM: 1500, snowCm: 0 }, { elevationM: 2500 }];
  expect((await readPeriod({ newSnow })).newSnow).toMatchObject([
    { elevationM: 2500, snowCm: null },
    { elevationM: 1500, snowCm: 0 },
  ]);
});

it("keeps rain beside new snow", async () => {
  const newSnow = [{ elevationM: 1500, snowCm: 5, precipitationType: "rain" }];
  expect((await readPeriod({ newSnow })).newSnow).toEqual([
    { elevationM: 1500, snowCm: 5, precipitation: "rain" },
  ]);
});

it("reads the wind with the forecaster's emphasis", async () => {
  const wind = { speedKmh: 53, direction: "NW", highlight: "medium" };
  expect((await readPeriod({ wind })).wind).toEqual({
    speedKmh: 53,
    direction: "NW",
    isHighlighted: true,
  });
});

it.each([
  [[-7, -1.5, -3], { valueC: -1.5, elevationM: 2000 }],
  [["warm", null, -3], { valueC: -3, elevationM: 2000 }],
  [[], null],
])("reduces the temperatures %j to their maximum", async (values, expected) => {
  const temperatures = values.map((valueC) => ({ valueC, elevationM: 2000 }));
  const period = await readPeriod({ timeSeries: { temperatures } });
  expect(period.maxTemperature).toEqual(expected);
});

it.each([
  [[BELOW_REGION, { elevationM: 1660 }, { elevationM: 1500 }], 1660],
  [[BELOW_REGION, BELOW_REGION], "belowRegion"],
  [[{ elevationM: null }, null], null],
])("reduces the snowfall limits %j to %s", async (snowfallLimit, expected) => {
  const period = await readPeriod({ timeSeries: { snowfallLimit } });
  expect(period.maxSnowfallLimitM).toBe(expected);
});

it("keeps the two weather texts apart when there are no figures", async () => {
  expect(await readWeather()).toMatchObject({
    weatherReview: [{ text: "It snowed." }],
    weatherForecast: [{ text: "It clears." }],
  });
});

it("drops only the text that the figures replace", async () => {
  expect(await readWeather(weatherPeriod())).toMatchObject({
    weatherReview: [{ text: "It snowed." }],
    weatherForecast: [],
  });
});

it("keeps the level when the weather is unreadable", async () => {
  expect(await readWeather("cloudy")).toMatchObject({
    dangerLevel: 3,
    weatherPeriods: [],
  });
});

it("takes the outlook of an evening issue from the day after tomorrow", async () => {
  const dangerRatingEvolution = [
    { date: "2027-01-07", dangerRating: rating(3) },
    { date: "2027-01-08", dangerRating: rating(4, "all_day", "minus") },
  ];
  const forecast = await readForecast(
    bulletin({ customData: { CH: { dangerRatingEvolution } } }),
  );
  expect(getOutlookRating(forecast)).toEqual({
    level: 4,
    subdivision: "minus",
  });
});
